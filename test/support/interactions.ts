import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTimers } from './render-app';

const FRAME_TIMEOUT_MS = 50;

/** Presses a control, and waits for the saves and animations that follow. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  // React commits a save or a sheet's mount when the first act() ends; the second runs the animations that follow.
  await advanceTimers(FRAME_TIMEOUT_MS);
  await advanceTimers();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function enterText(label: string | RegExp, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Saves a log from the detail screen. */
export async function logWords(amountText: string): Promise<void> {
  await pressButton('Log words');
  enterText('Number of words added', amountText);
  await pressButton(/^Save/);
}

import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTimers } from './render-app';

/** Presses a control, and waits for the saves and animations that follow. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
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

import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';

import { enterText, pressButton, pressControl } from '../support/interactions';
import { advanceTimers, restartApp } from '../support/render-app';
import { getExportedTexts, renderSnapshotEditor, SNAPSHOT_PATH } from '../support/snapshot-editor';

const getPreviewLabel = () => screen.getByLabelText(/^Preview/).props['aria-label'];
const getStoredStyle = (storage) => storage.getData().snapshotStyles[0];

test('a change shows in the preview before it is stored', async () => {
  const { storage } = await renderSnapshotEditor();
  enterText('Caption', 'Halfway');

  expect(getPreviewLabel()).toContain('Halfway');
  expect(getStoredStyle(storage)).toBeUndefined();
  await advanceTimers();
});

test('every change of one frame is applied and survives a restart', async () => {
  const services = await renderSnapshotEditor();
  act(() => {
    for (const name of ['Story', 'Forest']) fireEvent.press(screen.getByRole('radio', { name }));
    for (const name of ['Title', 'Chart']) fireEvent.press(screen.getByRole('checkbox', { name }));
    enterText('Caption', 'Halfway 🎉');
  });
  await advanceTimers();
  await restartApp(services, SNAPSHOT_PATH);

  for (const name of ['Story', 'Forest', 'Lime']) expect(screen.getByRole('radio', { name })).toBeChecked();
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Halfway 🎉');
  expect(getPreviewLabel()).toMatch(/^Preview, Halfway 🎉, 4%.*Progress line from 4 Jan to 5 Jan$/);
});

test('leaving the screen stores the last change at once', async () => {
  const { storage } = await renderSnapshotEditor();
  enterText('Caption', 'Halfway');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTimers(0);

  expect(getStoredStyle(storage).caption).toBe('Halfway');
  await advanceTimers();
});

test('moving the app to the background stores the last change at once', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { storage } = await renderSnapshotEditor();
  enterText('Caption', 'Halfway');
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  await advanceTimers(0);

  expect(getStoredStyle(storage).caption).toBe('Halfway');
  await advanceTimers();
});

test('a failed write is reported, keeps the change on screen and is retried on leaving', async () => {
  const { storage } = await renderSnapshotEditor();
  storage.failNextWrite();
  await pressControl('radio', 'Paper');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Paper' })).toBeChecked();

  await pressButton('Back');
  expect(getStoredStyle(storage).themeId).toBe('paper');
});

test('a caption over 100 characters stays in the field with a message, and the card shows 100', async () => {
  await renderSnapshotEditor();
  enterText('Caption', '🎉'.repeat(101));
  await advanceTimers();

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('🎉'.repeat(101));
  expect(screen.getByText('Only the first 100 characters are kept.')).toBeOnTheScreen();
  expect(getExportedTexts()).toContain('🎉'.repeat(100));
});

describe('the keyboard', () => {
  function emitKeyboardEvent(transition) {
    const eventName = `keyboard${Platform.select({ ios: 'Will', android: 'Did' })}${transition}`;
    return act(async () =>
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 508, height: 336 } }),
    );
  }

  test('hides the export buttons but not the preview', async () => {
    await renderSnapshotEditor();
    await emitKeyboardEvent('Show');
    expect(screen.getByLabelText(/^Preview/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();

    await emitKeyboardEvent('Hide');
    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });

  test('does not change the offset from which the padding under the controls was calculated', async () => {
    await renderSnapshotEditor();
    const getKeyboardOffset = () =>
      screen.UNSAFE_getAllByType(KeyboardAvoidingView).find(({ props }) => props.enabled).props
        .keyboardVerticalOffset;
    const initialOffset = getKeyboardOffset();

    await emitKeyboardEvent('Show');
    expect(getKeyboardOffset()).toBe(initialOffset);
    await emitKeyboardEvent('Hide');
  });
});

describe('the custom colour', () => {
  function adjustSlider(name, actionName, stepCount) {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1)
      fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
        nativeEvent: { actionName },
      });
  }

  async function openPicker(hexText) {
    const services = await renderSnapshotEditor();
    await pressControl('radio', 'Custom colour');
    enterText('Hex code', hexText);
    await advanceTimers();
    return services;
  }

  test('follows the slider actions of a screen reader', async () => {
    const { storage } = await openPicker('ff0000');
    adjustSlider('Hue', 'increment', 6);
    await advanceTimers();

    expect(screen.getByRole('adjustable', { name: 'Hue' })).toHaveAccessibilityValue({ text: '60 degrees' });
    expect(getStoredStyle(storage).accentHex).toBe('#FFFF00');
  });

  test('keeps its hue while the lightness passes through black', async () => {
    await openPicker('#003333');
    adjustSlider('Lightness', 'decrement', 3);
    adjustSlider('Lightness', 'increment', 2);
    await advanceTimers();

    expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('#003333');
  });

  test('rejects an invalid hex code with a message', async () => {
    const { storage } = await openPicker('#12');
    fireEvent(screen.getByLabelText('Hex code'), 'blur');

    expect(screen.getByText('Use a code like #FFB224.')).toBeOnTheScreen();
    expect(getStoredStyle(storage)).toBeUndefined();
  });

  test('is stored as chosen, with a note, when the card has to lighten it', async () => {
    const { storage } = await openPicker('#000000');

    expect(screen.getByText(/Shown lighter on this theme/)).toBeOnTheScreen();
    expect(getStoredStyle(storage).accentHex).toBe('#000000');
  });
});

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { buildProject } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { advanceTimers, renderApp } from '../support/render-app';

const DETAIL_PATH = '/projects/project-1';
const AMOUNT_LABEL = 'Number of words added';

function renderDetail() {
  return renderApp({ data: { projects: [buildProject()] }, today: '2027-01-08', path: DETAIL_PATH });
}

async function renderLogSheet() {
  await renderDetail();
  await pressButton('Log words');
}

/** Returns a function that presses Android's Back, which calls the newest listener first. */
function mockBackHandler() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async () => {
    act(() => void [...listeners].reverse().some((listener) => listener()));
    await advanceTimers();
  };
}

const queryMountedAmountInput = () => screen.queryByLabelText(AMOUNT_LABEL, { includeHiddenElements: true });

afterEach(() => jest.restoreAllMocks());

test('Android Back closes the sheet and stays on the screen', async () => {
  const pressBack = mockBackHandler();
  await renderLogSheet();

  await pressBack();

  expect(queryMountedAmountInput()).toBeNull();
  expect(screen).toHavePathname(DETAIL_PATH);
});

test('Android Back closes only the upper of two sheets', async () => {
  const pressBack = mockBackHandler();
  await renderLogSheet();
  enterText(AMOUNT_LABEL, '850');
  await pressControl('radio', 'Another day');

  await pressBack();

  expect(screen.queryByText('Date of this log')).toBeNull();
  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('850');
});

test('a sheet under another sheet is hidden from screen readers', async () => {
  await renderLogSheet();

  await pressControl('radio', 'Another day');

  expect(screen.queryByLabelText(AMOUNT_LABEL)).toBeNull();
});

test("the backdrop closes the sheet on a screen reader's activation", async () => {
  await renderLogSheet();

  fireEvent(screen.getByRole('button', { name: 'Close' }), 'accessibilityTap');
  await advanceTimers();

  expect(queryMountedAmountInput()).toBeNull();
});

test('a sheet whose screen unmounts before the opening animation starts is removed', async () => {
  await renderDetail();
  fireEvent.press(screen.getByRole('button', { name: 'Log words' }));
  while (!queryMountedAmountInput()) act(() => jest.advanceTimersToNextTimer());

  act(() => router.back());
  await advanceTimers();

  expect(queryMountedAmountInput()).toBeNull();
});

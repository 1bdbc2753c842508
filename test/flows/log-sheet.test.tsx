import { fireEvent, screen } from 'expo-router/testing-library';

import { buildLog, buildProject } from '../support/builders';
import { enterText, logWords, pressButton, pressControl } from '../support/interactions';
import { advanceTimers, renderApp, restartApp } from '../support/render-app';

const DETAIL_PATH = '/projects/project-1';
const AMOUNT_LABEL = 'Number of words added';

function renderDetail(logs = []) {
  return renderApp({ data: { projects: [buildProject()], logs }, today: '2027-01-08', path: DETAIL_PATH });
}

test('logging from home takes Log, the digits and Save', async () => {
  await renderApp({ data: { projects: [buildProject()] } });

  await pressButton('Log words for The Salt Orchard');
  enterText(AMOUNT_LABEL, '640');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /640 of 1,000 today$/ })).toBeOnTheScreen();
});

test('a log is still there after a restart', async () => {
  const services = await renderDetail();
  await logWords('1,200');

  await restartApp(services, DETAIL_PATH);

  expect(screen.getByText('1,200 / 50,000')).toBeOnTheScreen();
});

test('the live line gives the resulting total and whether it meets the goal', async () => {
  await renderDetail([buildLog('2027-01-04', 4_000)]);

  await pressButton('Log words');
  enterText(AMOUNT_LABEL, '1000');

  expect(screen.getByText("Total becomes 5,000 · meets today's goal")).toBeOnTheScreen();
});

test('an amount that is not an integer gets a message and is not stored', async () => {
  const { storage } = await renderDetail();

  await logWords('1.5');

  expect(screen.getByText('Enter a whole number of words, like 850.')).toBeOnTheScreen();
  expect(storage.getData().logs).toEqual([]);
});

test('the sign toggle stores a cut', async () => {
  const { storage } = await renderDetail([buildLog('2027-01-04', 4_000)]);

  await pressButton('Log words');
  enterText(AMOUNT_LABEL, '300');
  await pressControl('switch', 'Log a cut');
  await pressButton('Save a cut of 300 words');

  expect(storage.getData().logs[1]).toMatchObject({ delta: -300 });
});

test('a log stores the date from the calendar and the note', async () => {
  const { storage } = await renderDetail();

  await pressButton('Log words');
  enterText(AMOUNT_LABEL, '500');
  enterText('Note', 'Chapter 2');
  await pressControl('radio', 'Another day');
  await pressButton('Tuesday 5 January 2027');
  await pressButton('Save');

  expect(storage.getData().logs).toMatchObject([{ date: '2027-01-05', delta: 500, note: 'Chapter 2' }]);
});

test('the calendar disables dates before the start and after today', async () => {
  await renderDetail();

  await pressButton('Log words');
  await pressControl('radio', 'Another day');

  expect(screen.getByRole('button', { name: 'Sunday 3 January 2027' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Saturday 9 January 2027' })).toBeDisabled();
});

test('the mode is remembered after a restart', async () => {
  const services = await renderDetail();
  await pressButton('Log words');
  await pressControl('radio', 'New total');

  await restartApp(services, DETAIL_PATH);
  await pressButton('Log words');

  expect(screen.getByRole('radio', { name: 'New total' })).toBeChecked();
});

test('a failed write shows a message and keeps the input', async () => {
  const { storage } = await renderDetail();
  storage.failNextWrite();

  await logWords('850');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('850');
});

test('Save succeeds after a failed write', async () => {
  const { storage } = await renderDetail();
  storage.failNextWrite();
  await logWords('850');

  await pressButton('Save');

  expect(storage.getData().logs).toMatchObject([{ delta: 850 }]);
});

test('repeated taps on Save, during the write and while the sheet closes, store one log', async () => {
  const { storage } = await renderDetail();
  await pressButton('Log words');
  enterText(AMOUNT_LABEL, '850');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTimers(0);
  fireEvent.press(saveButton);
  await advanceTimers();

  expect(storage.getData().logs).toHaveLength(1);
});

test('Undo removes the saved log', async () => {
  const { storage } = await renderDetail();
  await logWords('850');

  await pressButton('Undo');

  expect(storage.getData().logs).toEqual([]);
});

test('a failed Undo reports the failure and stays available', async () => {
  const { storage } = await renderDetail();
  await logWords('850');
  storage.failNextWrite();

  await pressButton('Undo');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a log saved after midnight from a sheet opened before it is dated the new day', async () => {
  const { storage, clock } = await renderDetail();
  await pressButton('Log words');
  enterText(AMOUNT_LABEL, '850');

  clock.setDateTime('2027-01-09', '00:01');
  await pressButton('Save');

  expect(storage.getData().logs).toMatchObject([{ date: '2027-01-09' }]);
});

test('closing the sheet with a typed note asks first', async () => {
  await renderDetail();
  await pressButton('Log words');
  enterText('Note', 'Chapter 2');

  fireEvent(screen.getByLabelText('Note'), 'accessibilityEscape');
  await advanceTimers();

  // The dialog has its own native window, but in the element tree it is inside the screen that the sheet hides.
  expect(screen.getByText('Discard changes?', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('reaching the target shows the completion message and the celebration', async () => {
  await renderDetail([buildLog('2027-01-04', 49_900)]);

  await logWords('500');

  expect(screen.getByText('You did it!')).toBeOnTheScreen();
  expect(screen.getByTestId('confetti')).toBeOnTheScreen();
});

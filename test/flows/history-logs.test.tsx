import { fireEvent, screen } from 'expo-router/testing-library';

import { buildLog, buildProject } from '../support/builders';
import { enterText, logWords, pressButton } from '../support/interactions';
import { advanceTimers } from '../support/render-app';
import { listLogRowLabels, renderHistory } from '../support/render-history';

const LOGS = [buildLog('2027-01-04', 1_200, { note: 'Opening scene' }), buildLog('2027-01-06', -200)];
const ROW_LABELS = [
  'Wednesday 6 January 2027, 200 words cut, total 1,000',
  'Monday 4 January 2027, 1,200 words added, total 1,200, Opening scene',
];

async function runDeleteAction(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTimers();
}

test('the empty state logs the first words', async () => {
  await renderHistory({});
  expect(screen.getByText('No words logged yet')).toBeOnTheScreen();

  await logWords('850');

  expect(listLogRowLabels()).toEqual(['Thursday 7 January 2027, 850 words added, total 850']);
});

test.each([
  ['has not started', { startDate: '2027-01-20' }, /from 20 January/],
  ['is archived', { status: 'archived' }, /Restore this project/],
])('the empty state of a project that %s explains why logging is off', async (_, overrides, message) => {
  await renderHistory({ projects: [buildProject(overrides)] });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log words' })).toBeNull();
});

test('logs are listed newest first under their month', async () => {
  await renderHistory({ logs: LOGS });

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  expect(listLogRowLabels()).toEqual(ROW_LABELS);
});

test('editing a log updates the later totals and the chart', async () => {
  await renderHistory({ logs: LOGS });

  await pressButton(/Opening scene/);
  enterText('Number of words added', '2000');
  await pressButton('Save');

  expect(listLogRowLabels()[0]).toMatch(/total 1,800$/);
  expect(screen.getByLabelText(/^Total so far.*1,800 words written/)).toBeOnTheScreen();
});

test('the accessibility action deletes a log, and Undo restores it', async () => {
  await renderHistory({ logs: LOGS });

  await runDeleteAction(/200 words cut/);
  expect(listLogRowLabels()).toEqual([ROW_LABELS[1]]);

  await pressButton('Undo');
  expect(listLogRowLabels()).toEqual(ROW_LABELS);
});

test('deleting the only log from its sheet shows the empty state', async () => {
  await renderHistory({ logs: [LOGS[0]] });

  await pressButton(/Opening scene/);
  await pressButton('Delete');

  expect(screen.getByText('No words logged yet')).toBeOnTheScreen();
});

test('a deletion that would take the total below 0 is refused', async () => {
  await renderHistory({ logs: LOGS });

  await runDeleteAction(/Opening scene/);

  expect(screen.getByText("The total would be −200, and it can't go below 0.")).toBeOnTheScreen();
  expect(listLogRowLabels()).toEqual(ROW_LABELS);
});

test('a failed deletion is reported and keeps the log', async () => {
  const { storage } = await renderHistory({ logs: LOGS });
  storage.failNextWrite();

  await runDeleteAction(/200 words cut/);

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(listLogRowLabels()).toEqual(ROW_LABELS);
});

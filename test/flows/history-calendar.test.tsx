import { screen } from 'expo-router/testing-library';

import { buildLog, buildProject } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { listLogRowLabels, renderHistory } from '../support/render-history';

async function renderCalendar(projectOverrides = {}) {
  const project = buildProject({
    targetWords: 36_000,
    writingWeekdays: [1, 2, 3, 4, 5],
    ...projectOverrides,
  });
  const logs = [buildLog('2027-01-04', 700), buildLog('2027-01-04', 500), buildLog('2027-01-05', -200)];
  await renderHistory({ projects: [project], logs }, '2027-01-08');
  await pressButton('Calendar');
}

const getDay = (name: string | RegExp) => screen.getByRole('button', { name });

test('each day says how it went', async () => {
  await renderCalendar();

  expect(getDay('Monday 4 January 2027: Goal met, 1,200 of 1,000 words')).toBeEnabled();
  expect(getDay('Tuesday 5 January 2027: 200 words cut')).toBeEnabled();
  expect(getDay('Wednesday 6 January 2027: Missed, 0 of 1,030 words')).toBeEnabled();
  expect(getDay('Saturday 9 January 2027: Day off')).toBeDisabled();
});

test('the statistics cover the whole project', async () => {
  await renderCalendar();

  const labels = screen.getAllByRole('group', { name: /: / }).map(({ props }) => props['aria-label']);
  expect(labels).toEqual([
    'Average: 250 per writing day',
    'Best day: 1,200 words',
    'Longest streak: 2 days',
    'Goal met: 1 of 4 days',
    'Added: 1,200 words',
    'Cut: 200 words',
  ]);
});

test('tapping a day with logs shows them, and another can be added to it', async () => {
  await renderCalendar();

  await pressButton(/^Monday 4 January 2027:/);
  await pressButton('Add a log for 4 Jan');
  enterText('Number of words added', '50');
  await pressButton('Save');

  expect(listLogRowLabels()).toEqual([
    'Monday 4 January 2027, 50 words added, total 1,250',
    'Monday 4 January 2027, 500 words added, total 1,200',
    'Monday 4 January 2027, 700 words added, total 700',
  ]);
});

test('tapping a day without logs adds one on that date', async () => {
  await renderCalendar();

  await pressButton(/^Wednesday 6 January 2027:/);
  enterText('Number of words added', '1100');
  await pressButton('Save');

  expect(getDay('Wednesday 6 January 2027: Goal met, 1,100 of 1,030 words')).toBeSelected();
});

test('a day after the deadline accepts a log, and a day before the start does not', async () => {
  await renderCalendar({ deadline: '2027-01-06' });

  expect(getDay(/^Thursday 7 January 2027:/)).toBeEnabled();
  expect(getDay(/^Sunday 3 January 2027:/)).toBeDisabled();
});

test('an archived project shows its logs and accepts no new one', async () => {
  await renderCalendar({ status: 'archived' });

  await pressButton(/^Tuesday 5 January 2027:/);

  expect(listLogRowLabels()).toHaveLength(1);
  expect(screen.queryByRole('button', { name: /^Add a log/ })).toBeNull();
  expect(getDay(/^Wednesday 6 January 2027:/)).toBeDisabled();
});

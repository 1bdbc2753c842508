import { fireEvent, screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '@/domain/entities';

import { buildProject } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { buildDailyLogs } from '../support/progress-inputs';
import { renderHistory } from '../support/render-history';

const LOGS = buildDailyLogs('2027-01-04', [1_000, 2_500, -500, 1_000]);

const getBarChart = () => screen.getByRole('adjustable', { name: /^Words a/ });
const adjustBarChart = (actionName: string) =>
  fireEvent(getBarChart(), 'accessibilityAction', { nativeEvent: { actionName } });
const getForecastPath = () => screen.getByTestId('forecast-line', { includeHiddenElements: true }).props.d;

test('the whole project is the default range', async () => {
  await renderHistory({ logs: LOGS });

  expect(screen.getByRole('radio', { name: 'Whole project' })).toBeChecked();
  expect(getBarChart()).toHaveAccessibleName(/^Words a day, 4 January to 22 February\. 4,000 words/);
});

test('weeks follow the week start and can be paged within the project', async () => {
  await renderHistory({ logs: LOGS, settings: { ...DEFAULT_SETTINGS, weekStart: 7 } });

  await pressControl('radio', 'Week');
  expect(screen.getByRole('heading', { name: '3 – 9 Jan' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();

  await pressButton('Next week');
  expect(getBarChart()).toHaveAccessibleName('Words a day, 10 January to 16 January. No words logged.');
});

test('months can be paged up to the deadline', async () => {
  await renderHistory({ logs: LOGS });

  await pressControl('radio', 'Month');
  await pressButton('Next month');

  expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('switching to Week from a month that contains today shows the current week', async () => {
  await renderHistory({ logs: LOGS });
  await pressControl('radio', 'Month');
  await pressButton('Next month');
  await pressButton('Previous month');

  await pressControl('radio', 'Week');

  expect(screen.getByRole('heading', { name: '4 – 10 Jan' })).toBeOnTheScreen();
});

test('a screen reader steps through the days, starting at today', async () => {
  await renderHistory({ logs: LOGS });

  adjustBarChart('decrement');
  expect(getBarChart()).toHaveAccessibilityValue({ text: /^Today, 1,000 words/ });

  adjustBarChart('decrement');
  expect(getBarChart()).toHaveAccessibilityValue({
    text: 'Yesterday, −500 words, Goal 969, Total 3,000, Plan 3,000',
  });
});

test('changing the range clears the read-out', async () => {
  await renderHistory({ logs: LOGS });
  adjustBarChart('increment');

  await pressControl('radio', 'Week');

  expect(getBarChart()).toHaveAccessibilityValue({ text: 'No day selected' });
});

test('a long project says how its days are grouped', async () => {
  await renderHistory({ projects: [buildProject({ deadline: '2028-02-07' })], logs: LOGS });

  expect(screen.getByRole('heading', { name: 'Words a week' })).toBeOnTheScreen();
  expect(screen.getByText('Grouped by week')).toBeOnTheScreen();
});

test('the forecast continues the total line and names its date', async () => {
  await renderHistory({ logs: LOGS });

  expect(getForecastPath()).toMatch(/^M.+L/);
  expect(screen.getByText("At your recent pace you'll finish on 22 February.")).toBeOnTheScreen();
});

test('there is no forecast before three days of data', async () => {
  await renderHistory({ logs: LOGS.slice(0, 2) });

  expect(getForecastPath()).toBe('');
  expect(screen.queryByText(/recent pace/)).toBeNull();
});

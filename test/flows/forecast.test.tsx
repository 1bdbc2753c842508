import { screen } from 'expo-router/testing-library';

import { buildProject } from '../support/builders';
import { logWords } from '../support/interactions';
import { buildDailyLogs } from '../support/progress-inputs';
import { renderApp } from '../support/render-app';

function renderThirdDay() {
  const data = { projects: [buildProject()], logs: buildDailyLogs('2027-01-04', [1_250, 1_250]) };
  return renderApp({ data, today: '2027-01-06', path: '/projects/project-1' });
}

test('the detail screen has no forecast after 2 days of data', async () => {
  await renderThirdDay();
  expect(screen.queryByText(/recent pace/)).toBeNull();
});

test("the forecast appears once the third day's goal is met", async () => {
  await renderThirdDay();
  await logWords('1250');
  expect(screen.getByText("At your recent pace you'll finish on 12 February.")).toBeOnTheScreen();
});

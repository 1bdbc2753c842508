import { screen } from 'expo-router/testing-library';

import { addDaysToDate } from '@/domain/local-date';

import { logWords, pressButton, pressControl } from '../support/interactions';
import { buildMissedWeekInput } from '../support/progress-inputs';
import { renderApp, restartApp } from '../support/render-app';

const PATH = '/projects/project-1';

test('a 7-day window asks for 2,000 words a day, and for the base pace once the deficit is cleared', async () => {
  const { project, today } = buildMissedWeekInput();
  const services = await renderApp({ data: { projects: [project] }, today, path: PATH });

  await pressButton('Catch up');
  await pressControl('radio', 'Catch up in 7 days, +1,000 a day, then 1,000, 2,000 words a day');
  await pressButton('Confirm plan');

  for (let dayNumber = 1; dayNumber <= 7; dayNumber += 1) {
    expect(screen.getByLabelText("Today's goal: 0 of 2,000 words, 2,000 to go")).toBeOnTheScreen();
    await logWords('2000');
    services.clock.setDateTime(addDaysToDate(today, dayNumber));
    await restartApp(services, PATH);
  }

  expect(screen.getByLabelText("Today's goal: 0 of 1,000 words, 1,000 to go")).toBeOnTheScreen();
  expect(screen.getByText('On track')).toBeOnTheScreen();
  expect(services.storage.getData().catchUpPlans).toMatchObject([{ deficit: 7_000, active: false }]);
});

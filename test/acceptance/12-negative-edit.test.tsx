import { screen } from 'expo-router/testing-library';

import { buildLog, buildProject } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';

test('editing a log so that the total falls below the target makes a completed project active', async () => {
  const { storage } = await renderApp({
    data: {
      projects: [buildProject({ status: 'completed' })],
      logs: [buildLog('2027-01-04', 30_000), buildLog('2027-01-05', 20_000)],
    },
    today: '2027-01-06',
    path: '/projects/project-1',
  });
  expect(screen.getByText('100%')).toBeOnTheScreen();

  await pressButton('History');
  await pressButton(/20,000 words added/);
  enterText('Number of words added', '15000');
  await pressButton('Save');
  await pressButton('Back');

  expect(storage.getData().projects[0].status).toBe('active');
  expect(screen.getByText('90%')).toBeOnTheScreen();
  expect(screen.getByLabelText("Today's goal: 0 of 105 words, 105 to go")).toBeOnTheScreen();
});

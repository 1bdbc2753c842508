import { screen } from 'expo-router/testing-library';

import { buildMissedWeekInput } from '../support/progress-inputs';
import { renderApp } from '../support/render-app';

test('a missed week of a 70,000-word, 70-day project shows "Behind by 7,000" and Catch up', async () => {
  const { project, today } = buildMissedWeekInput();

  await renderApp({ data: { projects: [project] }, today, path: '/projects/project-1' });

  expect(screen.getByText('Behind by 7,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Catch up' })).toBeOnTheScreen();
});

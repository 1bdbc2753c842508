import { screen } from 'expo-router/testing-library';

import { buildLog, buildProject } from '../support/builders';
import { renderApp } from '../support/render-app';

test('an unmet project past its deadline shows "Deadline passed", no goal and Extend deadline', async () => {
  await renderApp({
    data: { projects: [buildProject()], logs: [buildLog('2027-01-04', 1_200)] },
    today: '2027-02-23',
    path: '/projects/project-1',
  });

  expect(screen.getByText('Deadline passed')).toBeOnTheScreen();
  expect(screen.getByText('—')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Extend deadline' })).toBeOnTheScreen();
  expect(screen.queryByText(/NaN|Infinity|∞/)).toBeNull();
});

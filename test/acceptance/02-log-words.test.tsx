import { screen } from 'expo-router/testing-library';

import { buildProject } from '../support/builders';
import { logWords } from '../support/interactions';
import { renderApp } from '../support/render-app';

test('logging 1,200 words shows 2.4% and marks the unchanged goal of 1,000 as met', async () => {
  await renderApp({ data: { projects: [buildProject()] }, path: '/projects/project-1' });

  await logWords('1200');

  expect(screen.getByText('2.4%')).toBeOnTheScreen();
  expect(screen.getByLabelText("Today's goal: 1,200 of 1,000 words, Goal met")).toBeOnTheScreen();
});

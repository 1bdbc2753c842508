import { screen } from 'expo-router/testing-library';

import { buildLog, buildProject } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/render-app';

test('a new total of 1,500 after 1,200 written stores a delta of 300', async () => {
  const { storage } = await renderApp({
    data: { projects: [buildProject()], logs: [buildLog('2027-01-04', 1_200)] },
    path: '/projects/project-1',
  });

  await pressButton('Log words');
  await pressControl('radio', 'New total');
  enterText('New total word count', '1500');
  await pressButton('Save');

  expect(storage.getData().logs.map((log) => log.delta)).toEqual([1_200, 300]);
  expect(screen.getByText('1,500 / 50,000')).toBeOnTheScreen();
});

import { screen } from 'expo-router/testing-library';

import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';

test('a deadline before the start date blocks Save with a field error', async () => {
  const { storage } = await renderApp({ path: '/new-project' });

  enterText('Title', 'The Salt Orchard');
  enterText('Target words', '50000');
  await pressButton(/^Start,/);
  await pressButton('Wednesday 20 January 2027');
  await pressButton(/^Deadline,/);
  await pressButton('Sunday 10 January 2027');
  await pressButton('Save project');

  expect(screen.getByText('The deadline must be after the start date.')).toBeOnTheScreen();
  expect(storage.getData().projects).toEqual([]);
});

import { screen } from 'expo-router/testing-library';

import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';

test('a first project of 50,000 words over 50 days has a daily goal of 1,000 and an empty donut', async () => {
  await renderApp();

  await pressButton('Create your first project');
  enterText('Title', 'The Salt Orchard');
  enterText('Target words', '50000');
  enterText('Length', '50');
  await pressButton('Save project');

  expect(screen.getByLabelText("Today's goal: 0 of 1,000 words, 1,000 to go")).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^0%, 0 of 50,000 words/ })).toBeOnTheScreen();
});

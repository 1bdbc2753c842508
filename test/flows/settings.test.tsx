import { screen } from 'expo-router/testing-library';

import { THEMES } from '@/theme';

import { createFakeStorage } from '../fakes/fake-storage';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp, restartApp } from '../support/render-app';

const DARK_TEXT_STYLE = { color: THEMES.dark.colors.text };

test('choosing the dark theme applies it at once', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle(DARK_TEXT_STYLE);
});

test('the cached theme applies while the database is unavailable', async () => {
  const services = await renderApp({ path: '/settings' });
  await pressControl('radio', 'Dark');
  const storage = createFakeStorage();
  storage.failNextLoad();

  await restartApp({ ...services, storage });

  expect(screen.getByText("Couldn't open your projects")).toHaveStyle(DARK_TEXT_STYLE);
});

test('the week start orders the weekdays of the project form', async () => {
  await renderApp({ path: '/settings' });
  await pressButton(/^Week starts on/);
  await pressControl('radio', 'Sunday');

  await pressButton('Back');
  await pressButton('Create your first project');

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
});

test('the default catch-up window is stored', async () => {
  const { storage } = await renderApp({ path: '/settings' });

  await pressButton('Catch-up window, 7 days');
  await pressControl('radio', '10 days');

  expect(storage.getData().settings.defaultCatchUpDays).toBe(10);
});

test('a failed write keeps the option sheet open with a message', async () => {
  const { storage } = await renderApp({ path: '/settings' });
  await pressButton(/^Week starts on/);
  storage.failNextWrite();

  await pressControl('radio', 'Sunday');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Monday' })).toBeChecked();
});

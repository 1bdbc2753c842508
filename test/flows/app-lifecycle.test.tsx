import { screen } from 'expo-router/testing-library';

import { NewerSchemaError } from '@/storage/storage';

import { createFakeStorage } from '../fakes/fake-storage';
import { createFakeSystem } from '../fakes/fake-system';
import { mockAppState } from '../support/app-foreground';
import { buildLog, buildProject } from '../support/builders';
import { pressButton } from '../support/interactions';
import { advanceTimers, renderApp } from '../support/render-app';

const DATA = { projects: [buildProject()], logs: [buildLog('2027-01-04', 1_000)] };

async function renderWithLoadError(error?: Error) {
  const storage = createFakeStorage(DATA);
  storage.failNextLoad(error);
  return renderApp({ services: { storage } });
}

test('Retry opens the projects after the database failed to open', async () => {
  await renderWithLoadError();
  expect(screen.getByText("Couldn't open your projects")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText('The Salt Orchard')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update and is not written', async () => {
  const { storage } = await renderWithLoadError(new NewerSchemaError(2, 1));

  expect(screen.getByText('Update Inkpace to continue')).toBeOnTheScreen();
  expect(storage.transactions).toEqual([]);
});

test('the goal turns over at midnight while the app is open', async () => {
  const { clock } = await renderApp({ data: DATA, path: '/projects/project-1' });

  clock.setDateTime('2027-01-05', '00:00');
  await advanceTimers(60_000);

  expect(screen.getByLabelText("Today's goal: 0 of 1,000 words, 1,000 to go")).toBeOnTheScreen();
});

test('the date is refreshed when the app returns to the foreground', async () => {
  const enterForeground = mockAppState();
  const { clock } = await renderApp({ data: DATA });

  clock.setDateTime('2027-01-06', '09:00');
  await enterForeground();

  expect(screen.getByText('Wednesday 6 January')).toBeOnTheScreen();
});

test.each(['/', '/settings'])(
  'Try again restores navigation from home after a render error, from a start at %s',
  async (path) => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const system = Object.defineProperty(createFakeSystem(), 'appVersion', {
      get() {
        throw new Error('appVersion is unavailable');
      },
    });
    await renderApp({ data: DATA, path, services: { system } });
    if (path === '/') await pressButton('Settings');
    consoleError.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Try again');
    await pressButton(/^The Salt Orchard/);

    expect(screen).toHavePathname('/projects/project-1');
  },
);

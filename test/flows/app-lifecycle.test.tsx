import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { NewerSchemaError } from '@/storage/storage';

import { createFakeStorage } from '../fakes/fake-storage';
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
  jest.mocked(AppState.addEventListener).mockClear();
  const { clock } = await renderApp({ data: DATA });

  clock.setDateTime('2027-01-06', '09:00');
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(screen.getByText('Wednesday 6 January')).toBeOnTheScreen();
});

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createFakeReminders } from '../fakes/fake-reminders';
import { buildProject } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { advanceTimers, renderApp } from '../support/render-app';

const LOG_PATH = '/projects/project-1?sheet=log';
const AMOUNT_LABEL = 'Number of words added';
const data = { projects: [buildProject(), buildProject({ id: 'project-2', title: 'Essays' })] };

async function tapReminder({ reminders }, path) {
  await act(async () => reminders.simulateTap(path));
  await advanceTimers();
}

async function saveLogAndGoBack() {
  enterText(AMOUNT_LABEL, '500');
  await pressButton('Save');
  await pressButton('Back');
}

it('opens the Log sheet above home on a cold start', async () => {
  const reminders = createFakeReminders();
  reminders.simulateTap(LOG_PATH);
  const { storage } = await renderApp({ data, services: { reminders } });
  await saveLogAndGoBack();
  expect(storage.getData().logs).toMatchObject([{ projectId: 'project-1', delta: 500 }]);
  expect(screen).toHavePathname('/');
});

it.each(['/', '/settings', '/projects/project-1', '/projects/project-2?sheet=log'])(
  'opens the Log sheet above home from %s',
  async (path) => {
    const services = await renderApp({ data, path });
    await tapReminder(services, LOG_PATH);
    await saveLogAndGoBack();
    expect(services.storage.getData().logs).toMatchObject([{ projectId: 'project-1', delta: 500 }]);
    expect(screen).toHavePathname('/');
  },
);

it.each(['/', '/settings'])(
  'shows the only home screen from %s when several projects are due',
  async (path) => {
    await tapReminder(await renderApp({ data, path }), '/');
    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  },
);

it("replaces another project's open Log sheet", async () => {
  const services = await renderApp({ data, path: '/projects/project-2' });
  await pressButton('Log words');
  await tapReminder(services, LOG_PATH);
  await saveLogAndGoBack();
  expect(services.storage.getData().logs).toMatchObject([{ projectId: 'project-1', delta: 500 }]);
});

it("keeps the input of the project's open Log sheet", async () => {
  const services = await renderApp({ data, path: '/projects/project-1' });
  await pressButton('Log words');
  enterText(AMOUNT_LABEL, '75');
  await tapReminder(services, LOG_PATH);
  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('75');
});

it('asks before leaving a form with unsaved changes', async () => {
  const services = await renderApp({ data, path: '/new-project' });
  enterText('Title', 'Draft');
  await tapReminder(services, '/');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft');
});

it('shows the not-found screen for a deleted project', async () => {
  await tapReminder(await renderApp(), LOG_PATH);
  expect(screen.getByText('Project not found')).toBeOnTheScreen();
});

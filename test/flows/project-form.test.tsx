import { screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '@/domain/entities';

import { buildCatchUpPlan, buildLog, buildProject } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/render-app';

async function renderEditForm(data = {}, today = '2027-01-11') {
  const services = await renderApp({
    data: { projects: [buildProject()], ...data },
    today,
    path: '/projects/project-1',
  });
  await pressButton('Edit');
  return services;
}

test('the daily goal follows the target, the length and the weekdays before saving', async () => {
  await renderApp({ path: '/new-project' });

  await pressControl('radio', '20,000');
  enterText('Length', '26');
  await pressControl('checkbox', 'Saturday');
  await pressControl('checkbox', 'Sunday');

  expect(screen.getByText('1,000 words a day')).toBeOnTheScreen();
  expect(screen.getByText('over 20 writing days')).toBeOnTheScreen();
});

test('choosing a deadline sets the length', async () => {
  await renderApp({ path: '/new-project' });

  await pressButton(/^Deadline,/);
  await pressButton('Next month');
  await pressButton('Monday 22 February 2027');

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('50');
});

test('saving an empty form shows an error for each required field', async () => {
  await renderApp({ path: '/new-project' });

  await pressButton('Save project');

  expect(screen.getByText('Give your project a title.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 1 to 10,000,000.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
});

test('an edit is stored and returns to the detail screen', async () => {
  await renderEditForm();

  enterText('Target words', '60000');
  await pressButton('Save project');

  expect(screen).toHavePathname('/projects/project-1');
  expect(screen.getByText('0 / 60,000')).toBeOnTheScreen();
});

test('a failed write shows a message and keeps the input', async () => {
  const { storage } = await renderEditForm();
  enterText('Title', 'North of the River');
  storage.failNextWrite();

  await pressButton('Save project');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('North of the River');
});

test('closing an unchanged form leaves without a question', async () => {
  await renderEditForm();

  await pressButton('Close');

  expect(screen).toHavePathname('/projects/project-1');
});

test('Keep editing cancels leaving a changed form', async () => {
  await renderEditForm();
  enterText('Title', 'North of the River');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('North of the River');
});

test('Discard leaves a changed form without saving', async () => {
  const { storage } = await renderEditForm();
  enterText('Title', 'North of the River');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen).toHavePathname('/projects/project-1');
  expect(storage.getData().projects).toMatchObject([{ title: 'The Salt Orchard' }]);
});

test('a schedule edit says that it ends the active catch-up plan, and ends it', async () => {
  const { storage } = await renderEditForm({ catchUpPlans: [buildCatchUpPlan()] });

  enterText('Length', '60');
  expect(screen.getByText(/ends your catch-up plan/)).toBeOnTheScreen();
  await pressButton('Save project');

  expect(storage.getData().catchUpPlans).toMatchObject([{ active: false, endedOn: '2027-01-11' }]);
});

test('a rename keeps the active catch-up plan', async () => {
  const { storage } = await renderEditForm({ catchUpPlans: [buildCatchUpPlan()] });

  enterText('Title', 'North of the River');
  await pressButton('Save project');

  expect(storage.getData().catchUpPlans).toMatchObject([{ active: true, endedOn: null }]);
});

test('Archive moves the project to the collapsed section of the home screen', async () => {
  await renderEditForm();

  await pressButton('Archive');

  expect(screen.getByRole('button', { name: 'Archived, 1 project' })).toBeCollapsed();
  expect(screen.queryByText('The Salt Orchard')).toBeNull();
});

test("undoing Archive makes the project the widget's chosen project again", async () => {
  const { storage } = await renderEditForm({
    settings: { ...DEFAULT_SETTINGS, widgetProjectId: 'project-1' },
  });
  await pressButton('Archive');

  await pressButton('Undo');

  expect(storage.getData()).toMatchObject({
    projects: [{ status: 'active' }],
    settings: { widgetProjectId: 'project-1' },
  });
});

test('cancelling the Delete confirmation keeps the project and its logs', async () => {
  const { storage } = await renderEditForm({ logs: [buildLog('2027-01-04', 500)] });

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(storage.getData().logs).toHaveLength(1);
});

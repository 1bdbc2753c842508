import { screen } from 'expo-router/testing-library';

import { buildLog, buildProject } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/render-app';

const WEEKDAYS_ONLY = [1, 2, 3, 4, 5];

function renderDetail(today, overrides = {}, logs = []) {
  return renderApp({
    data: { projects: [buildProject(overrides)], logs },
    today,
    path: '/projects/project-1',
  });
}

test('a project that has not started shows its first goal and disables logging', async () => {
  await renderDetail('2027-01-01');

  expect(screen.getByText('Your first goal is 1,000 words on Monday.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log words' })).toBeDisabled();
});

test('a day off shows the next goal and allows logging', async () => {
  await renderDetail('2027-01-09', {
    targetWords: 15_000,
    deadline: '2027-01-29',
    writingWeekdays: WEEKDAYS_ONLY,
  });

  expect(screen.getByText(/^Your next goal is 1,000 words on Monday/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log words' })).toBeEnabled();
});

test('a project without writing days left offers Extend deadline', async () => {
  await renderDetail('2027-02-20', { deadline: '2027-02-21', writingWeekdays: WEEKDAYS_ONLY });

  expect(screen.getByText('No writing days left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Extend deadline' })).toBeOnTheScreen();
});

test('extending a passed deadline gives a daily goal again', async () => {
  await renderDetail('2027-03-01', {}, [buildLog('2027-01-04', 42_000)]);

  await pressButton('Extend deadline');
  await pressControl('radio', '1 week');
  await pressButton('Save deadline');

  expect(screen.getByLabelText("Today's goal: 0 of 1,000 words, 1,000 to go")).toBeOnTheScreen();
});

test('restoring an archived project that met its target makes it completed', async () => {
  const { storage } = await renderDetail('2027-01-08', { status: 'archived' }, [
    buildLog('2027-01-04', 50_000),
  ]);

  await pressButton('Restore project');

  expect(storage.getData().projects).toMatchObject([{ status: 'completed' }]);
});

test('an unknown project id shows the not-found screen, which leads home', async () => {
  await renderApp({ path: '/projects/unknown' });
  expect(screen.getByText('Project not found')).toBeOnTheScreen();

  await pressButton('Go to projects');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('a completed project is listed under Finished', async () => {
  await renderApp({ data: { projects: [buildProject()], logs: [buildLog('2027-01-04', 50_000)] } });

  expect(screen.getByRole('heading', { name: 'Finished' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^The Salt Orchard, 100%/ })).toBeOnTheScreen();
});

test('expanding Archived lists the archived projects', async () => {
  await renderApp({ data: { projects: [buildProject({ status: 'archived' })] } });

  await pressButton('Archived, 1 project');

  expect(screen.getByText('The Salt Orchard')).toBeOnTheScreen();
});

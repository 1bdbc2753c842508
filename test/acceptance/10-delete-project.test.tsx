import { screen } from 'expo-router/testing-library';

import { buildCatchUpPlan, buildLog, buildProject } from '../support/builders';
import { pressButton } from '../support/interactions';
import { readWidgetState } from '../support/read-widget-state';
import { renderApp } from '../support/render-app';

async function openDeleteDialog() {
  const services = await renderApp({
    data: {
      projects: [buildProject()],
      logs: [buildLog('2027-01-04', 1_000)],
      catchUpPlans: [buildCatchUpPlan()],
    },
    today: '2027-01-11',
    path: '/projects/project-1',
  });
  await pressButton('Edit');
  await pressButton('Delete');
  return services;
}

describe('acceptance check 10: deleting a project', () => {
  it('empties the list, and deletes the logs and plans', async () => {
    const services = await openDeleteDialog();

    await pressButton('Delete project');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(services.storage.getData()).toMatchObject({ projects: [], logs: [], catchUpPlans: [] });
  });

  it('removes the state file on confirmation, so the widget shows its empty message', async () => {
    const services = await openDeleteDialog();
    expect(readWidgetState(services).projectId).toBe('project-1');

    await pressButton('Delete project');
    await pressButton('Settings');
    await pressButton(/^Home screen widget/);

    expect(readWidgetState(services)).toBeNull();
    expect(screen.getByText('Add a project in the app')).toBeOnTheScreen();
  });
});

import { screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { buildLog, buildProject } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { readWidgetState } from '../support/read-widget-state';
import { renderApp } from '../support/render-app';

const DATA = {
  projects: [
    buildProject(),
    buildProject({ id: 'project-2', title: 'Winter Essays' }),
    buildProject({ id: 'project-3', title: 'Field Notes', status: 'archived' }),
  ],
  logs: [buildLog('2027-01-04', 1_000)],
};

const renderWidgetScreen = (data = DATA) =>
  renderApp({ data, today: '2027-01-06', path: '/settings/widget' });
const getPreview = (sizeName) => within(screen.getByRole('img', { name: new RegExp(`^${sizeName} widget`) }));

describe('the Widget screen', () => {
  it("previews the small widget with today's goal", async () => {
    await renderWidgetScreen();

    for (const text of ['2%', '0 of 1,021 today', 'The Salt Orchard']) {
      expect(getPreview('Small').getByText(text)).toBeOnTheScreen();
    }
  });

  it('previews the medium widget with the pace and the Log link', async () => {
    await renderWidgetScreen();

    for (const text of ['1,000 / 50,000', '0 of 1,021', 'Behind by 1,000 words', 'Log']) {
      expect(getPreview('Medium').getByText(text)).toBeOnTheScreen();
    }
  });

  it('omits the Log link before the project starts', async () => {
    await renderWidgetScreen({ projects: [buildProject({ startDate: '2027-01-07' })] });

    expect(getPreview('Medium').queryByText('Log')).toBeNull();
  });

  it('offers Automatic and every project that is not archived', async () => {
    await renderWidgetScreen();

    await pressButton('Project, Automatic');

    expect(screen.getAllByRole('radio')).toEqual(
      ['Automatic', 'The Salt Orchard', 'Winter Essays'].map((name) => screen.getByRole('radio', { name })),
    );
  });

  it('applies the chosen project to the preview and the state file', async () => {
    const services = await renderWidgetScreen();

    await pressButton('Project, Automatic');
    await pressControl('radio', 'Winter Essays');

    expect(getPreview('Medium').getByText('Winter Essays')).toBeOnTheScreen();
    expect(readWidgetState(services).projectId).toBe('project-2');
  });

  it('reports a failed save and keeps the previous project', async () => {
    const services = await renderWidgetScreen();
    services.storage.failNextWrite();

    await pressButton('Project, Automatic');
    await pressControl('radio', 'Winter Essays');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(readWidgetState(services).projectId).toBe('project-1');
  });

  it('has no project choice without projects', async () => {
    await renderWidgetScreen({});

    expect(screen.queryByRole('button', { name: /^Project/ })).toBeNull();
  });

  it('gives the instructions of the current platform', async () => {
    await renderWidgetScreen();

    expect(screen.getByText(Platform.OS === 'ios' ? /Search for Inkpace/ : /Tap Widgets/)).toBeOnTheScreen();
  });
});

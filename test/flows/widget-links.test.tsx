import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildWidgetState } from '@/domain/widget-state';

import { buildProject } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { advanceTimers, renderApp } from '../support/render-app';

const PROJECT = buildProject();
const DATA = { projects: [PROJECT, buildProject({ id: 'project-2', title: 'Winter Essays' })] };
const { projectUrl, logUrl } = buildWidgetState({
  project: PROJECT,
  logs: [],
  catchUpPlans: [],
  today: '2027-01-04',
  dayEndHour: 0,
  updatedAt: PROJECT.updatedAt,
});

/** Starts the app at `path`, and returns a function that delivers a URL to it as the system does. */
async function startApp(path = '/', data = DATA) {
  const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await renderApp({ data, path });
  const [, listener] = addEventListener.mock.lastCall;
  return async (url) => {
    await act(() => listener({ url }));
    await advanceTimers(0);
    await advanceTimers();
  };
}

const queryAmountInput = () => screen.queryByLabelText('Number of words added');

describe.each([
  ['a cold start', (url, data = DATA) => renderApp({ data, path: url })],
  ['a warm start', async (url, data = DATA) => (await startApp('/', data))(url)],
])('a widget link on %s', (_description, openLink) => {
  it("opens the project's detail screen", async () => {
    await openLink(projectUrl);

    expect(screen.getByRole('heading', { name: 'The Salt Orchard' })).toBeOnTheScreen();
    expect(queryAmountInput()).toBeNull();
  });

  it('leaves the home screen as the only screen under the project', async () => {
    await openLink(projectUrl);

    act(() => router.back());
    await advanceTimers();

    expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('opens the Log sheet from the Log link', async () => {
    await openLink(logUrl);

    expect(queryAmountInput()).toBeOnTheScreen();
  });

  it('shows the not-found screen for a deleted project', async () => {
    await openLink(logUrl, {});

    expect(screen.getByText('Project not found')).toBeOnTheScreen();
  });
});

describe('a widget link while another screen is open', () => {
  it.each(['/projects/project-2', '/projects/project-1/edit', '/settings'])(
    'leads Back home from %s',
    async (path) => {
      const openLink = await startApp(path);

      await openLink(projectUrl);
      expect(screen.getByRole('heading', { name: 'The Salt Orchard' })).toBeOnTheScreen();
      await pressButton('Back');

      expect(screen).toHavePathname('/');
    },
  );

  it("keeps the text typed in the linked project's Log sheet", async () => {
    const openLink = await startApp('/projects/project-1');
    await pressButton('Log words');
    enterText('Number of words added', '300');

    await openLink(logUrl);

    expect(queryAmountInput()).toHaveDisplayValue('300');
  });

  it('asks before it discards the changes in an open form', async () => {
    const openLink = await startApp('/projects/project-2/edit');
    enterText('Title', 'Spring Essays');

    await openLink(projectUrl);
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring Essays');
  });

  it('opens the Log sheet again after a log was saved', async () => {
    const openLink = await startApp();
    await openLink(logUrl);
    enterText('Number of words added', '300');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'The Salt Orchard' })).toBeOnTheScreen();

    await openLink(logUrl);

    expect(queryAmountInput()).toHaveDisplayValue('');
  });
});

import { fireEvent, screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '@/domain/entities';

import { buildCatchUpPlan, buildLog } from '../support/builders';
import { logWords, pressButton, pressControl } from '../support/interactions';
import { buildDailyLogs, buildMissedWeekInput } from '../support/progress-inputs';
import { advanceTimers, renderApp } from '../support/render-app';

const { project, today: FIRST_PLAN_DATE } = buildMissedWeekInput();
const WARNING_TITLE = 'Over 3 times your original pace';

function renderProject({ today = FIRST_PLAN_DATE, path = '/projects/project-1', ...data } = {}) {
  return renderApp({ data: { projects: [project], ...data }, today, path });
}

async function openSheet(options = {}) {
  const services = await renderProject(options);
  await pressButton('Catch up');
  return { ...services, getStoredPlans: () => services.storage.getData().catchUpPlans };
}

describe('the Catch up sheet', () => {
  it('is not offered to a writer who is on plan', async () => {
    await renderProject({ today: project.startDate });
    expect(screen.queryByRole('button', { name: 'Catch up' })).toBeNull();
  });

  it('shows the deficit and both options', async () => {
    await openSheet();
    expect(screen.getByText("You're 7,000 words behind. Both plans finish by 14 March.")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Spread it out.*63 writing days.*1,112/ })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: /^Catch up in 7 days.*2,000/ })).toBeChecked();
    expect(screen.getByText('Back on plan by Sun 17 Jan')).toBeOnTheScreen();
  });

  it('starts at the default window from the settings', async () => {
    await openSheet({ settings: { ...DEFAULT_SETTINGS, defaultCatchUpDays: 14 } });
    expect(screen.getByRole('radio', { name: /^Catch up in 14 days.*1,500/ })).toBeChecked();
    expect(screen.getByRole('button', { name: 'More days' })).toBeDisabled();
  });

  it('selects the window and updates its numbers when the stepper is pressed', async () => {
    await openSheet();
    await pressControl('radio', /^Spread it out/);
    await pressButton('More days');
    expect(screen.getByRole('radio', { name: /^Catch up in 8 days, \+875 a day/ })).toBeChecked();
  });

  it('limits the window to the writing days left', async () => {
    await openSheet({ today: '2027-03-11' });
    expect(screen.getByRole('radio', { name: /^Catch up in 4 days/ })).toBeChecked();
  });

  it('offers only the spread option with 2 writing days left', async () => {
    await openSheet({ today: '2027-03-13' });
    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Spread it out/);
    expect(screen.getByText('A faster catch-up needs at least 3 writing days.')).toBeOnTheScreen();
  });

  it("says that today's words count toward today's goal", async () => {
    await openSheet({ logs: [buildLog(FIRST_PLAN_DATE, 500)] });
    expect(screen.getByText("Today's goal includes the 500 words you've already logged.")).toBeOnTheScreen();
  });

  it('stores nothing on Cancel', async () => {
    const { getStoredPlans } = await openSheet();
    await pressButton('Cancel');
    expect(screen.queryByText('Confirm plan')).toBeNull();
    expect(getStoredPlans()).toEqual([]);
  });

  it('replaces an active window with a spread plan', async () => {
    const { getStoredPlans } = await openSheet({ catchUpPlans: [buildCatchUpPlan()] });
    await pressControl('radio', /^Spread it out/);
    await pressButton('Confirm plan');
    expect(screen.getByText('Spread to 14 Mar · 1,112 a day')).toBeOnTheScreen();
    expect(getStoredPlans()).toMatchObject([{ active: false }, { windowDays: null, active: true }]);
  });

  it('stores one plan on a double tap', async () => {
    const { getStoredPlans } = await openSheet();
    fireEvent.press(screen.getByRole('button', { name: 'Confirm plan' }));
    await pressButton('Confirm plan');
    expect(getStoredPlans()).toHaveLength(1);
  });

  it('keeps the choice after a failed write, so that a retry stores it', async () => {
    const { storage, getStoredPlans } = await openSheet();
    await pressButton('Fewer days');
    storage.failNextWrite();
    await pressButton('Confirm plan');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    await pressButton('Confirm plan');
    expect(getStoredPlans()).toMatchObject([{ windowDays: 6 }]);
  });

  it('withdraws its options when the deadline passes while it is open', async () => {
    const { clock } = await openSheet({ today: project.deadline });
    clock.setDateTime('2027-03-15', '00:00');
    await advanceTimers(60_000);
    expect(screen.getByText('No writing days are left. Extend the deadline first.')).toBeOnTheScreen();
  });
});

describe('the pace warning', () => {
  const today = '2027-01-25';

  it('follows the selected option', async () => {
    await openSheet({ today });
    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
    await pressControl('radio', /^Spread it out/);
    expect(screen.queryByText(WARNING_TITLE)).toBeNull();
  });

  it('suggests the forecast date', async () => {
    await openSheet({ today, logs: buildDailyLogs(project.startDate, Array(21).fill(250)) });
    expect(screen.getByText('A deadline of 10 October would fit your recent pace.')).toBeOnTheScreen();
  });

  it('links to the edit screen', async () => {
    await openSheet({ today });
    await pressButton('Edit deadline');
    expect(screen).toHavePathname('/projects/project-1/edit');
  });
});

describe('the plan banner', () => {
  const catchUpPlans = [buildCatchUpPlan()];

  it('reports a cleared plan, and the active plan again after Undo', async () => {
    await renderProject({ catchUpPlans });
    await logWords('8000');
    expect(screen.getByText("You've caught up")).toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByText('Catch-up day 1 of 7 · 8,000 words to go')).toBeOnTheScreen();
  });

  it('offers to catch up again after a window ends with words left', async () => {
    await renderProject({ catchUpPlans, today: '2027-01-18', logs: [buildLog('2027-01-17', 12_000)] });
    expect(screen.getByText('Catch-up ended · 2,000 words left')).toBeOnTheScreen();
    await pressButton('Catch up again');
    expect(screen.getByRole('button', { name: 'Confirm plan' })).toBeOnTheScreen();
  });

  it.each([
    ['Catch-up day 2 of 7 · 7,000 words to go', '2027-01-12', 2_000],
    ["You've caught up", '2027-01-12', 8_000],
    ['Catch-up ended · 12,000 words left', '2027-01-18', 2_000],
  ])('has the line "%s" on the home card and in its label', async (text, today, delta) => {
    await renderProject({ catchUpPlans, today, logs: [buildLog(FIRST_PLAN_DATE, delta)], path: '/' });
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^The Salt Orchard,/ })).toHaveAccessibleName(text, {
      exact: false,
    });
  });
});

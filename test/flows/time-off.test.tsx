import { fireEvent, screen } from 'expo-router/testing-library';

import { buildCatchUpPlan, buildLog, buildProject } from '../support/builders';
import { enterText, pressButton } from '../support/interactions';
import { readWidgetState } from '../support/read-widget-state';
import { advanceTimers, renderApp } from '../support/render-app';

const path = '/projects/project-1';
const TEN_DAYS = { startDate: '2027-01-18', endDate: '2027-01-27' };

const renderProject = (overrides = {}, options = {}) =>
  renderApp({ data: { projects: [buildProject(overrides)] }, path, ...options });
const readTimeOff = ({ storage }) => storage.getData().projects[0].timeOff;

async function addJanuaryRange(...daysOfMonth) {
  await pressButton('Add time off');
  for (const dayOfMonth of daysOfMonth) await pressButton(new RegExp(` ${dayOfMonth} January 2027`));
  await pressButton(/^Add \d+ days? off/);
}

describe('Take time off', () => {
  it('shows the new goal before saving, then applies it to the screen and the widget', async () => {
    const services = await renderProject();
    await pressButton('Take time off');
    await addJanuaryRange(18, 27);
    expect(screen.getByText('1,250 words a day')).toBeOnTheScreen();
    expect(readTimeOff(services)).toEqual([]);

    await pressButton('Save time off');
    expect(readTimeOff(services)).toEqual([TEN_DAYS]);
    expect(screen.getByLabelText(/^Today's goal: 0 of 1,250 words/)).toBeOnTheScreen();
    expect(readWidgetState(services).todayGoal).toBe(1_250);
  });

  it('says before saving that a writer who is on track will be behind the new plan', async () => {
    const data = { projects: [buildProject()], logs: [buildLog('2027-01-04', 4_000)] };
    await renderApp({ data, today: '2027-01-08', path });
    await pressButton('Take time off');
    await addJanuaryRange(18, 27);
    expect(screen.getByText(/you'll be 1,000 words behind/)).toBeOnTheScreen();
  });

  it('takes today off with a single date', async () => {
    await renderProject();
    await pressButton('Take time off');
    await addJanuaryRange(4);
    await pressButton('Save time off');
    expect(screen.getByRole('heading', { name: 'Day off' })).toBeOnTheScreen();
  });

  it('restores the streak across past days', async () => {
    const logs = [buildLog('2027-01-04', 1_000), buildLog('2027-01-08', 1_000)];
    await renderApp({ data: { projects: [buildProject()], logs }, today: '2027-01-08', path });
    expect(screen.getByLabelText(/streak.* 1 day/i)).toBeOnTheScreen();
    await pressButton('Take time off');
    await addJanuaryRange(7, 5);
    await pressButton('Save time off');
    expect(screen.getByLabelText(/streak.* 2 days/i)).toBeOnTheScreen();
  });

  it('removes one of two overlapping ranges', async () => {
    const services = await renderProject({
      timeOff: [{ startDate: '2027-01-25', endDate: '2027-02-03' }, TEN_DAYS],
    });
    await pressButton('Take time off');
    await pressButton('Remove 25 Jan – 3 Feb');
    await pressButton('Save time off');
    expect(readTimeOff(services)).toEqual([TEN_DAYS]);
  });

  it('says that saving ends the catch-up plan, and ends it', async () => {
    const data = { projects: [buildProject()], catchUpPlans: [buildCatchUpPlan()] };
    const { storage } = await renderApp({ data, today: '2027-01-11', path });
    await pressButton('Take time off');
    expect(screen.queryByText(/ends your catch-up plan/)).toBeNull();
    await addJanuaryRange(20);
    expect(screen.getByText(/ends your catch-up plan/)).toBeOnTheScreen();

    await pressButton('Save and end catch-up plan');
    expect(storage.getData().catchUpPlans).toMatchObject([{ active: false, endedOn: '2027-01-11' }]);
  });

  it('refuses time off that leaves no writing day', async () => {
    await renderProject({ deadline: '2027-01-10' });
    await pressButton('Take time off');
    await addJanuaryRange(4, 10);
    expect(screen.getByText('Leave at least one writing day before the deadline.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save time off' })).toBeDisabled();
  });

  it('asks before it discards unsaved ranges', async () => {
    await renderProject();
    await pressButton('Take time off');
    await addJanuaryRange(18, 27);
    fireEvent(screen.getByLabelText('Time off'), 'accessibilityEscape');
    await advanceTimers();
    // In the element tree, the dialog is inside the screen that the sheet hides.
    expect(screen.getByText('Discard changes?', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('keeps the ranges after a failed write', async () => {
    const services = await renderProject();
    await pressButton('Take time off');
    await addJanuaryRange(18, 27);
    services.storage.failNextWrite();
    await pressButton('Save time off');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();

    await pressButton('Save time off');
    expect(readTimeOff(services)).toEqual([TEN_DAYS]);
  });

  it.each([
    ['an archived', { status: 'archived' }, '2027-01-04'],
    ['an overdue', {}, '2027-02-23'],
  ])('is not offered for %s project', async (_, overrides, today) => {
    await renderProject(overrides, { today });
    expect(screen.getByRole('button', { name: 'History' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take time off' })).toBeNull();
  });
});

describe('the project form', () => {
  it('creates a project with time off that was added before the deadline was set', async () => {
    const services = await renderApp({ path: '/new-project' });
    await addJanuaryRange(18, 27);
    enterText('Title', 'The Salt Orchard');
    enterText('Target words', '50000');
    enterText(/^Length/, '50');
    expect(screen.getByText('1,250 words a day')).toBeOnTheScreen();

    await pressButton('Save project');
    expect(readTimeOff(services)).toEqual([TEN_DAYS]);
  });

  it('removes stored time off', async () => {
    const services = await renderProject({ timeOff: [TEN_DAYS] }, { path: `${path}/edit` });
    await pressButton('Remove 18 – 27 Jan');
    await pressButton('Save project');
    expect(readTimeOff(services)).toEqual([]);
  });

  it('reports a lack of writing days before a save attempt', async () => {
    await renderProject({ deadline: '2027-01-10' }, { path: `${path}/edit` });
    await addJanuaryRange(4, 10);
    expect(screen.getByText('Leave at least one writing day before the deadline.')).toBeOnTheScreen();
  });
});

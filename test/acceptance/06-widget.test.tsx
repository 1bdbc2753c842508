import { buildLog, buildProject } from '../support/builders';
import { logWords } from '../support/interactions';
import { readWidgetState } from '../support/read-widget-state';
import { renderApp } from '../support/render-app';

const RENDER_OPTIONS = {
  data: { projects: [buildProject()], logs: [buildLog('2027-01-04', 1_000)] },
  today: '2027-01-06',
  path: '/projects/project-1',
};

const findTodayEntry = (services) =>
  readWidgetState(services).timelineEntries.find(({ date }) => date === '2027-01-06');

describe('acceptance check 6: the widget', () => {
  it("receives the donut, the planned arc and today's goal when the app opens", async () => {
    const services = await renderApp(RENDER_OPTIONS);

    expect(readWidgetState(services)).toMatchObject({
      title: 'The Salt Orchard',
      written: 1_000,
      target: 50_000,
      writtenFraction: 0.02,
      plannedByToday: 2_000,
      todayGoal: 1_021,
      todayLogged: 0,
    });
    expect(findTodayEntry(services)).toMatchObject({
      plannedFraction: 0.04,
      paceText: 'Behind by 1,000 words',
    });
  });

  it('updates after words are logged in the app', async () => {
    const services = await renderApp(RENDER_OPTIONS);

    await logWords('1200');

    expect(readWidgetState(services)).toMatchObject({
      written: 2_200,
      writtenFraction: 0.044,
      todayGoal: 1_021,
      todayLogged: 1_200,
    });
    expect(findTodayEntry(services)).toMatchObject({
      goalHeading: 'Goal met',
      paceText: 'Ahead by 200 words',
    });
  });
});

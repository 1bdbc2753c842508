import { buildCatchUpPlan, buildLog, buildProject } from '../../test/support/builders';
import { calculateProgress } from './progress';
import { buildWidgetState } from './widget-state';

function buildState({ project = {}, logs = [], catchUpPlans = [], today = '2027-01-04' } = {}) {
  const updatedAt = `${today}T12:00:00.000Z`;
  return buildWidgetState({
    project: buildProject(project),
    logs,
    catchUpPlans,
    today,
    dayEndHour: 4,
    updatedAt,
  });
}

const findEntry = (state, date) => state.timelineEntries.find((entry) => entry.date === date);
const getDateRange = ({ timelineEntries }) => [timelineEntries[0].date, timelineEntries.at(-1).date];

describe('buildWidgetState', () => {
  it("holds today's values, the display text and the links", () => {
    expect(buildState({ logs: [buildLog('2027-01-05', 1_200)], today: '2027-01-05' })).toMatchObject({
      version: 1,
      projectId: 'project-1',
      title: 'The Salt Orchard',
      written: 1_200,
      target: 50_000,
      plannedByToday: 1_000,
      todayGoal: 1_021,
      todayLogged: 1_200,
      updatedAt: '2027-01-05T12:00:00.000Z',
      dayEndHour: 4,
      writtenFraction: 0.024,
      percentText: '2%',
      wordsText: '1,200 / 50,000',
      projectUrl: 'inkpace:///projects/project-1',
      logUrl: 'inkpace:///projects/project-1?sheet=log',
    });
  });

  it('holds the values of 6 January when the app was last open on 4 January', () => {
    const state = buildState({ logs: [buildLog('2027-01-04', 1_000)] });

    expect(findEntry(state, '2027-01-06')).toMatchObject({
      todayLogged: 0,
      plannedByToday: 2_000,
      plannedFraction: 0.04,
      todayGoal: 1_021,
    });
  });

  it('matches calculateProgress on every date, with days off, time off and a catch-up plan', () => {
    const input = {
      project: buildProject({
        writingWeekdays: [1, 2, 3, 4, 5],
        timeOff: [{ startDate: '2027-01-14', endDate: '2027-01-19' }],
      }),
      logs: [buildLog('2027-01-10', 300), buildLog('2027-01-11', 700)],
      catchUpPlans: [buildCatchUpPlan()],
      today: '2027-01-11',
    };
    const { timelineEntries } = buildState(input);

    expect(timelineEntries).toHaveLength(45);
    for (const entry of timelineEntries) {
      const { plannedByToday, todayGoal, todayLogged } = calculateProgress({ ...input, today: entry.date });
      expect(entry).toMatchObject({ plannedByToday, todayGoal: todayGoal ?? 0, todayLogged });
    }
  });

  it.each([
    ['the day after the deadline', {}, '2027-01-04', ['2027-01-03', '2027-02-23']],
    ['tomorrow when the deadline has passed', {}, '2027-03-01', ['2027-02-28', '2027-03-02']],
    ['120 days ahead at most', { deadline: '2030-01-01' }, '2027-01-04', ['2027-01-03', '2027-05-04']],
  ])('has entries from yesterday through %s', (_description, project, today, expectedRange) => {
    expect(getDateRange(buildState({ project, today }))).toEqual(expectedRange);
  });

  it.each([
    ['is after the deadline', {}, [], true],
    ['is completed', { deadline: '2030-01-01' }, [buildLog('2027-01-04', 50_000)], true],
    ['is in progress', { deadline: '2030-01-01' }, [], false],
  ])('sets isLastEntryFinal when the last entry %s', (_description, project, logs, expected) => {
    expect(buildState({ project, logs }).isLastEntryFinal).toBe(expected);
  });

  it('writes a null goal as 0', () => {
    const state = buildState({ today: '2027-03-01' });

    expect([state.todayGoal, findEntry(state, '2027-03-01').todayGoal]).toEqual([0, 0]);
  });

  it('clamps writtenFraction to 1 but not the percentage', () => {
    expect(buildState({ logs: [buildLog('2027-01-04', 52_100)] })).toMatchObject({
      writtenFraction: 1,
      percentText: '104%',
    });
  });

  it('disables logging before the start date', () => {
    const state = buildState();

    expect([findEntry(state, '2027-01-03').canLog, findEntry(state, '2027-01-04').canLog]).toEqual([
      false,
      true,
    ]);
  });
});

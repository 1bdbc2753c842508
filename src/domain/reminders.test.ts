import fc from 'fast-check';

import { buildCatchUpPlan, buildLog, buildProject } from '../../test/support/builders';
import {
  buildInput,
  buildMissedWeekInput,
  progressInputArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/support/progress-inputs';
import { addDaysToDate, listDatesInRange } from './local-date';
import { formatCount } from './number-format';
import { buildReminders } from './reminders';
import { calculateProgress } from './progress';
import { isWritingDay } from './writing-days';

const buildDateTime = (date, hour = 12, minute = 0) => ({ date, hour, minute, second: 0 });
const buildProjectData = (overrides = {}, logs = []) =>
  buildInput({ project: buildProject(overrides), logs });
const listReminders = (overrides = {}) =>
  buildReminders({
    projects: [buildProjectData()],
    now: buildDateTime('2027-01-04'),
    dayEndHour: 0,
    reminderTime: '19:30',
    ...overrides,
  });
const listDates = (overrides) => listReminders(overrides).map(({ date }) => date);

describe('the schedule', () => {
  it('has one reminder on each of the next 14 days', () => {
    expect(listDates({})).toEqual(listDatesInRange('2027-01-04', '2027-01-17'));
  });

  it('starts tomorrow from the reminder minute on', () => {
    expect(listDates({ now: buildDateTime('2027-01-04', 19, 29) })[0]).toBe('2027-01-04');
    expect(listDates({ now: buildDateTime('2027-01-04', 19, 30) })).toEqual(
      listDatesInRange('2027-01-05', '2027-01-18'),
    );
  });

  it('skips weekdays off and time off', () => {
    const timeOff = [{ startDate: '2027-01-06', endDate: '2027-01-13' }];
    const projects = [buildProjectData({ writingWeekdays: [1, 2, 3, 4, 5], timeOff })];
    expect(listDates({ projects })).toEqual(['2027-01-04', '2027-01-05', '2027-01-14', '2027-01-15']);
  });

  it('skips today once the goal is met', () => {
    expect(listDates({ projects: [buildProjectData({}, [buildLog('2027-01-04', 1_000)])] })[0]).toBe(
      '2027-01-05',
    );
  });

  it('covers only the days from the start date through the deadline', () => {
    const projects = [buildProjectData({ startDate: '2027-01-08', deadline: '2027-01-09' })];
    expect(listDates({ projects })).toEqual(['2027-01-08', '2027-01-09']);
  });

  it.each([
    ['a finished', buildProjectData({ status: 'completed' }, [buildLog('2027-01-04', 50_000)])],
    ['an archived', buildProjectData({ status: 'archived' })],
  ])('is empty for %s project', (_, projectData) => {
    expect(listReminders({ projects: [projectData] })).toEqual([]);
  });
});

describe('the notification', () => {
  it('names the goal and opens the Log sheet', () => {
    expect(listReminders()[0]).toEqual({
      date: '2027-01-04',
      hour: 19,
      minute: 30,
      title: 'Time to write',
      body: '1,000 words today for The Salt Orchard',
      path: '/projects/project-1?sheet=log',
    });
  });

  it('names the goal that a later day has if nothing more is logged', () => {
    expect(listReminders()[2].body).toBe('1,042 words today for The Salt Orchard');
  });

  it('adds the words to go after a partial log', () => {
    const projects = [buildProjectData({}, [buildLog('2027-01-04', 600)])];
    expect(listReminders({ projects })[0].body).toBe('1,000 words today for The Salt Orchard · 400 to go');
  });

  it('names the catch-up goal', () => {
    const projects = [buildMissedWeekInput({ catchUpPlans: [buildCatchUpPlan()] })];
    expect(listReminders({ projects, now: buildDateTime('2027-01-11') })[0].body).toBe(
      '2,000 words today for The Salt Orchard',
    );
  });

  it('names the remaining words after a cut reopens a finished project', () => {
    const projects = [buildProjectData({}, [buildLog('2027-01-04', 50_000), buildLog('2027-01-05', -1)])];
    expect(listReminders({ projects, now: buildDateTime('2027-01-05') })[0].body).toBe(
      '1 word today for The Salt Orchard',
    );
  });
});

describe('several projects', () => {
  const essays = buildProjectData({
    id: 'essays',
    title: 'Essays',
    targetWords: 5_000,
    writingWeekdays: [1],
  });

  it('share one reminder that opens home', () => {
    const reminders = listReminders({ projects: [buildProjectData(), essays] });
    expect(reminders).toHaveLength(14);
    expect(reminders[0]).toMatchObject({
      body: '1,000 words today for The Salt Orchard\n625 words today for Essays',
      path: '/',
    });
  });

  it('open the Log sheet on a day when only one is due', () => {
    expect(listReminders({ projects: [essays, buildProjectData()] })[1].path).toBe(
      '/projects/project-1?sheet=log',
    );
  });

  it('are counted after the third', () => {
    const projects = ['A', 'B', 'C', 'D', 'E'].map((title) => buildProjectData({ id: title, title }));
    expect(listReminders({ projects })[0].body.split('\n').slice(2)).toEqual([
      '1,000 words today for C',
      'and 2 more projects',
    ]);
  });
});

describe('a day that ends at 4:00', () => {
  const projects = [buildProjectData({ deadline: '2027-01-05', targetWords: 2_000 })];

  it('gives a 1:00 reminder the goal of the previous date', () => {
    expect(listReminders({ projects, dayEndHour: 4, reminderTime: '01:00' })).toMatchObject([
      { date: '2027-01-05', body: '1,000 words today for The Salt Orchard' },
      { date: '2027-01-06', body: '2,000 words today for The Salt Orchard' },
    ]);
  });

  it('gives a 4:00 reminder the goal of its own date', () => {
    expect(listDates({ projects, dayEndHour: 4, reminderTime: '04:00' })).toEqual(['2027-01-05']);
  });

  it('does not schedule the previous evening after midnight', () => {
    expect(listDates({ projects, dayEndHour: 4, now: buildDateTime('2027-01-05', 1) })).toEqual([
      '2027-01-05',
    ]);
  });
});

it('schedules only future reminders, each for a writing day and with its goal', () => {
  fc.assert(
    fc.property(
      progressInputArbitrary,
      fc.nat(23),
      fc.nat(23),
      fc.nat(6),
      (input, currentHour, reminderHour, dayEndHour) => {
        const now = buildDateTime(input.today, currentHour);
        const reminderTime = `${String(reminderHour).padStart(2, '0')}:00`;
        for (const { date, hour, body } of buildReminders({
          projects: [input],
          now,
          dayEndHour,
          reminderTime,
        })) {
          const goalDate = addDaysToDate(date, hour < dayEndHour ? -1 : 0);
          const { todayGoal, wordsToGo } = calculateProgress({ ...input, today: goalDate });
          expect(date > now.date || (date === now.date && hour > currentHour)).toBe(true);
          expect(isWritingDay(input.project, goalDate)).toBe(true);
          expect(body).toContain(`${formatCount(todayGoal || wordsToGo, 'word')} today`);
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});

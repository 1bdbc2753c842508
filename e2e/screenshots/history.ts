import type { Page } from '@playwright/test';

import { addDaysToDate } from '@/domain/local-date';

import {
  buildSampleProject,
  combineProjects,
  type SampleProjectOptions,
} from '../../dev/sample-data/builders';
import { buildDemoData } from '../../dev/sample-data/demo-data';
import { buildExtremeData } from '../../dev/sample-data/extreme-data';
import { buildLongHistory } from '../../dev/sample-data/long-history';
import { DEFAULT_TODAY } from '../support/open-app';
import type { Scenario } from '../support/scenarios';
import { dragByTouch } from '../support/touch';

function getSampleOptions(elapsedDayCount: number, options: Partial<SampleProjectOptions>) {
  const project = buildSampleProject({
    id: 'sample',
    title: 'North of the River',
    targetWords: 50_000,
    startDate: addDaysToDate(DEFAULT_TODAY, -elapsedDayCount),
    dayCount: 50,
    ...options,
  });
  return { data: combineProjects([project]), path: '/projects/sample/history' };
}

const listVariedDeltas = (dayCount: number, meanDelta: number) =>
  Array.from({ length: dayCount }, (_, index) =>
    index % 11 === 5 ? 0 : Math.round(meanDelta * (1 + 0.6 * Math.sin(index * 1.7) * Math.cos(index / 9))),
  );

const getDemoOptions = (projectId: string) => ({
  data: buildDemoData,
  path: `/projects/${projectId}/history`,
});

const BEHIND_PROJECT = getDemoOptions('salt-orchard');
const EXTREME_PROJECT = { data: buildExtremeData, path: '/projects/largest/history' };
const WEEKDAY_PROJECT = getSampleOptions(24, {
  targetWords: 40_000,
  dayCount: 60,
  writingWeekdays: [1, 2, 3, 4, 5],
  dailyDeltas: [
    950, 1_120, 700, 0, 0, 0, 0, 1_300, 1_010, 420, 1_240, 1_150, 600, 0, 1_080, -650, 0, 1_460, 310, 0, 0,
    1_520, 880, 1_210, 540,
  ],
});
const getLongOptions = (yearCount: number) => ({
  data: (today: string) => buildLongHistory({ today, logCount: 10_000, yearCount }),
  path: '/projects/long-history/history',
});

const selectRange = (name: string) => (page: Page) => page.getByRole('radio', { name }).click();
const openCalendar = (page: Page) => page.getByRole('button', { name: 'Calendar' }).click();
const getLogRow = (page: Page, index: number) => page.getByRole('button', { name: /, total / }).nth(index);

async function selectChartBuckets(page: Page) {
  await dragByTouch(page, page.getByRole('slider').first(), { startRatio: 0.15, deltaX: 40 });
  await dragByTouch(page, page.getByRole('slider').last(), { startRatio: 0.6, deltaX: 40 });
}

export const scenarios: Scenario[] = [
  { name: 'empty', ...getSampleOptions(2, {}) },
  { name: 'not-started', ...getSampleOptions(-10, {}) },
  { name: 'first-log', ...getSampleOptions(0, { dailyDeltas: [1_200] }) },
  { name: 'whole-project', ...BEHIND_PROJECT },
  { name: 'days-off', ...WEEKDAY_PROJECT },
  { name: 'week', ...WEEKDAY_PROJECT, steps: selectRange('Week') },
  { name: 'month', ...WEEKDAY_PROJECT, steps: selectRange('Month') },
  {
    name: '400-days',
    ...getSampleOptions(250, {
      targetWords: 180_000,
      dayCount: 400,
      dailyDeltas: listVariedDeltas(251, 520),
    }),
  },
  { name: '10-years', ...getLongOptions(10) },
  { name: '30-years', ...getLongOptions(30) },
  { name: 'read-out', ...BEHIND_PROJECT, steps: selectChartBuckets },
  {
    name: 'swiped-row',
    ...BEHIND_PROJECT,
    steps: async (page) => {
      await getLogRow(page, 0).scrollIntoViewIfNeeded();
      await dragByTouch(page, getLogRow(page, 1), { startRatio: 0.8, deltaX: -90 });
    },
  },
  { name: 'completed', ...getDemoOptions('night-ferry') },
  { name: 'overdue', ...getSampleOptions(54, { dailyDeltas: listVariedDeltas(52, 880) }) },
  { name: 'extreme-numbers', ...EXTREME_PROJECT },
  { name: 'extreme-read-out', ...EXTREME_PROJECT, steps: selectChartBuckets },
  { name: 'calendar', ...WEEKDAY_PROJECT, steps: openCalendar },
  {
    name: 'calendar-day-logs',
    ...BEHIND_PROJECT,
    steps: async (page) => {
      await openCalendar(page);
      await page.getByRole('button', { name: /^Tuesday 12 January 2027:/ }).click();
    },
  },
  { name: 'calendar-extreme-numbers', ...EXTREME_PROJECT, steps: openCalendar },
];

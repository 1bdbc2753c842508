import type { Page } from '@playwright/test';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/entities';
import { addDaysToDate } from '@/domain/local-date';

import { buildSampleProject, combineProjects } from '../../dev/sample-data/builders';
import { buildDemoData } from '../../dev/sample-data/demo-data';
import { buildExtremeData } from '../../dev/sample-data/extreme-data';
import type { Scenario } from '../support/scenarios';

const path = '/projects/salt-orchard';

function createDemoBuilder(settings: Partial<Settings>) {
  return (today: string) => ({ ...buildDemoData(today), settings: { ...DEFAULT_SETTINGS, ...settings } });
}

/** Builds a project with two ranges of time off and an active catch-up plan. */
function buildTimeOffData(today: string) {
  const getDate = (dayOffset: number) => addDaysToDate(today, dayOffset);
  const projectData = buildSampleProject({
    id: 'salt-orchard',
    title: 'The Salt Orchard',
    targetWords: 80_000,
    startDate: getDate(-30),
    dayCount: 90,
    dailyDeltas: Array(8).fill(1_500),
  });
  const timeOff = [
    { startDate: getDate(-22), endDate: getDate(-12) },
    { startDate: getDate(31), endDate: getDate(31) },
  ];
  const plan = {
    id: 'plan',
    projectId: 'salt-orchard',
    createdOn: today,
    deficit: 7_000,
    windowDays: 7,
    active: true,
    endedOn: null,
  };
  return combineProjects([
    { ...projectData, project: { ...projectData.project, timeOff }, catchUpPlans: [plan] },
  ]);
}

/** Returns steps that click the buttons with `names`, in order. */
function clickButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).click();
  };
}

const SELECT_RANGE = ['Take time off', 'Add time off', '20 January 2027', '26 January 2027'];

export const scenarios: Scenario[] = [
  {
    name: 'time-off-action',
    data: buildDemoData,
    path,
    steps: (page) => page.getByRole('button', { name: 'Take time off' }).scrollIntoViewIfNeeded(),
  },
  { name: 'time-off-empty', data: buildDemoData, path, steps: clickButtons('Take time off') },
  { name: 'time-off-calendar', data: buildDemoData, path, steps: clickButtons(...SELECT_RANGE) },
  {
    name: 'time-off-ends-plan',
    data: buildTimeOffData,
    path,
    steps: clickButtons(...SELECT_RANGE, 'Add 7 days off'),
  },
  {
    name: 'time-off-field',
    data: buildTimeOffData,
    path: `${path}/edit`,
    steps: (page) => page.getByRole('status').scrollIntoViewIfNeeded(),
  },
  { name: 'day-end-log', data: createDemoBuilder({ dayEndHour: 4 }), hour: 1, path: `${path}?sheet=log` },
  {
    name: 'day-end-options',
    data: createDemoBuilder({ dayEndHour: 4 }),
    path: '/settings',
    steps: clickButtons(/^My day ends at/),
  },
  { name: 'reminder-off', data: buildDemoData, path: '/settings', steps: clickButtons(/^Daily reminder/) },
  {
    name: 'reminder-many-projects',
    data: (today) => ({
      ...buildExtremeData(today),
      settings: { ...DEFAULT_SETTINGS, reminderTime: '07:45' },
    }),
    path: '/settings',
    steps: clickButtons(/^Daily reminder/),
  },
  {
    name: 'reminder-denied',
    data: buildDemoData,
    deniedPermissions: ['notifications'],
    path: '/settings',
    steps: clickButtons(/^Daily reminder/, 'Turn on reminder'),
  },
];

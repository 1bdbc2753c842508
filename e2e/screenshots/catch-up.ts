import type { Page } from '@playwright/test';

import type { CatchUpPlan } from '@/domain/entities';
import { addDaysToDate } from '@/domain/local-date';

import { buildSampleProject, combineProjects } from '../../dev/sample-data/builders';
import { buildExtremeData } from '../../dev/sample-data/extreme-data';
import { waitForStableScreen } from '../support/open-app';
import type { Scenario } from '../support/scenarios';

const PROJECT_ID = 'north-river';
const path = `/projects/${PROJECT_ID}`;

interface DataOptions {
  dayCount?: number;
  /** One delta per day after the missed week. Today is the day of the last one. */
  laterDeltas?: number[];
  plan?: Pick<CatchUpPlan, 'windowDays'>;
}

/** Builds 20 days at the planned 1,000 words, a missed week, and then `laterDeltas`. */
function createDataBuilder({ dayCount = 70, laterDeltas = [0], plan }: DataOptions = {}) {
  return (today: string) => {
    const createdOn = addDaysToDate(today, 1 - laterDeltas.length);
    const projectData = buildSampleProject({
      id: PROJECT_ID,
      title: 'North of the River',
      targetWords: dayCount * 1_000,
      startDate: addDaysToDate(createdOn, -27),
      dayCount,
      dailyDeltas: [...Array(20).fill(1_000), ...Array(7).fill(0), ...laterDeltas],
    });
    const planFields = {
      id: 'plan',
      projectId: PROJECT_ID,
      createdOn,
      deficit: 7_000,
      active: true,
      endedOn: null,
    };
    return combineProjects([{ ...projectData, catchUpPlans: plan ? [{ ...planFields, ...plan }] : [] }]);
  };
}

function openSheet(page: Page) {
  return page.getByRole('button', { name: 'Catch up', exact: true }).click();
}

const plan = { windowDays: 7 };
const activeData = createDataBuilder({ plan, laterDeltas: [2_000, 2_000, 1_800] });

export const scenarios: Scenario[] = [
  { name: 'sheet', data: createDataBuilder(), path, steps: openSheet },
  {
    name: 'sheet-spread',
    data: activeData,
    path,
    steps: async (page) => {
      await openSheet(page);
      await waitForStableScreen(page);
      await page.getByRole('radio', { name: /Spread it out/ }).click();
    },
  },
  { name: 'sheet-warning', data: createDataBuilder({ dayCount: 30 }), path, steps: openSheet },
  { name: 'sheet-spread-only', data: createDataBuilder({ dayCount: 29 }), path, steps: openSheet },
  { name: 'sheet-large-numbers', data: buildExtremeData, path: '/projects/largest', steps: openSheet },
  { name: 'window-active', data: activeData, path },
  { name: 'spread-active', data: createDataBuilder({ plan: { windowDays: null } }), path },
  { name: 'cleared', data: createDataBuilder({ plan, laterDeltas: Array(7).fill(2_000) }), path },
  { name: 'expired', data: createDataBuilder({ plan, laterDeltas: [...Array(7).fill(1_700), 0] }), path },
  { name: 'home', data: activeData, path: '/' },
];

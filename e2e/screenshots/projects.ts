import { expect, type Page } from '@playwright/test';

import { buildDemoData } from '../../dev/sample-data/demo-data';
import { buildExtremeData } from '../../dev/sample-data/extreme-data';
import { buildLog, buildProject } from '../../test/support/builders';
import type { Scenario } from '../support/scenarios';

const DETAIL_PATH = '/projects/project-1';
const DEMO_PATH = '/projects/salt-orchard';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function enterAmount(page: Page, amountText: string) {
  await clickButton(page, 'Log words');
  // The input takes focus once the sheet is open; filling it earlier scrolls the sheet's container.
  await expect(page.getByLabel('Number of words added')).toBeFocused();
  await page.keyboard.type(amountText);
}

function buildPhaseScenario(name: string, today: string, overrides = {}): Scenario {
  const logs = today < '2027-01-05' ? [] : [buildLog('2027-01-04', 9_400), buildLog('2027-01-05', 12_100)];
  return { name, today, path: DETAIL_PATH, data: { projects: [buildProject(overrides)], logs } };
}

export const scenarios: Scenario[] = [
  { name: 'home-empty' },
  { name: 'home', data: buildDemoData },
  { name: 'home-extreme', data: buildExtremeData },
  {
    name: 'home-archived',
    data: buildDemoData,
    steps: async (page) => {
      await clickButton(page, /^Archived/);
      await page
        .getByRole('button', { name: /Archived$/ })
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
  { name: 'detail', data: buildDemoData, path: DEMO_PATH },
  { name: 'detail-goal-met', data: buildDemoData, path: '/projects/winter-essays' },
  { name: 'detail-day-off', data: buildDemoData, path: '/projects/coast-letters' },
  { name: 'detail-completed', data: buildDemoData, path: '/projects/night-ferry' },
  { name: 'detail-archived', data: buildDemoData, path: '/projects/field-notes' },
  { name: 'detail-extreme', data: buildExtremeData, path: '/projects/largest' },
  buildPhaseScenario('detail-first-day', '2027-01-04'),
  buildPhaseScenario('detail-not-started', '2026-12-20'),
  buildPhaseScenario('detail-deadline-passed', '2027-03-01'),
  buildPhaseScenario('detail-no-days-left', '2027-02-20', {
    deadline: '2027-02-21',
    writingWeekdays: [1, 2, 3, 4, 5],
  }),
  {
    ...buildPhaseScenario('extend-deadline', '2027-03-01'),
    steps: (page) => clickButton(page, 'Extend deadline'),
  },
  { name: 'not-found', path: '/projects/unknown' },
  { name: 'form-new', path: '/new-project' },
  { name: 'form-errors', path: '/new-project', steps: (page) => clickButton(page, 'Save project') },
  { name: 'form-edit', data: buildDemoData, path: `${DEMO_PATH}/edit` },
  { name: 'form-extreme', data: buildExtremeData, path: '/projects/largest/edit' },
  {
    name: 'form-calendar',
    data: buildDemoData,
    path: `${DEMO_PATH}/edit`,
    steps: (page) => clickButton(page, /^Deadline/),
  },
  {
    name: 'form-delete',
    data: buildDemoData,
    path: `${DEMO_PATH}/edit`,
    steps: (page) => clickButton(page, 'Delete'),
  },
  { name: 'log', data: buildDemoData, path: DEMO_PATH, steps: (page) => enterAmount(page, '850') },
  { name: 'log-invalid', data: buildDemoData, path: DEMO_PATH, steps: (page) => enterAmount(page, 'abc') },
  {
    name: 'log-cut-extreme',
    data: buildExtremeData,
    path: '/projects/largest',
    steps: async (page) => {
      await enterAmount(page, '1234567');
      await page.getByRole('switch', { name: 'Log a cut' }).click();
    },
  },
  {
    name: 'log-earlier-total',
    data: buildDemoData,
    path: DEMO_PATH,
    steps: async (page) => {
      await enterAmount(page, '31000');
      await page.getByRole('radio', { name: 'New total' }).click();
      await page.getByRole('radio', { name: 'Yesterday' }).click();
    },
  },
  {
    name: 'log-edit',
    data: buildDemoData,
    path: `${DEMO_PATH}/history`,
    steps: (page) => page.getByText('Morning session').click(),
  },
  {
    name: 'log-write-failure',
    data: buildDemoData,
    path: DEMO_PATH,
    steps: async (page) => {
      await enterAmount(page, '850');
      await page.evaluate(() => window.previewControls.failNextWrite());
      await clickButton(page, 'Save');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'form-discard',
    data: buildDemoData,
    path: `${DEMO_PATH}/edit`,
    steps: async (page) => {
      await page.getByLabel('Title').fill('North of the River');
      await clickButton(page, 'Close');
    },
  },
  {
    name: 'log-saved',
    data: buildDemoData,
    path: DEMO_PATH,
    steps: async (page) => {
      await enterAmount(page, '850');
      await clickButton(page, 'Save');
      await page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
  {
    name: 'load-failed',
    steps: async (page) => {
      await page.evaluate(() => window.previewControls.failNextLoad());
      await page.reload();
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
];

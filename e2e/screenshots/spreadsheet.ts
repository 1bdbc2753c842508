import type { Page } from '@playwright/test';

import { buildDemoData } from '../../dev/sample-data/demo-data';
import { buildExtremeData } from '../../dev/sample-data/extreme-data';
import { buildLog, buildProject } from '../../test/support/builders';
import type { Scenario } from '../support/scenarios';

const path = '/settings/import-history';

const PROJECT_WITH_LOGS = {
  projects: [buildProject({ startingWords: 6_000 })],
  logs: [buildLog('2027-01-05', 1_150), buildLog('2027-01-07', 400)],
};

const MIXED_ROWS = [
  'Date,Words,Note',
  '2026-12-30,1320,"The ferry scene, second try"',
  '2027-01-05,1150,',
  '2027-01-06,-240,Cut the dream',
  '2027-01-07,980,',
  '2027-01-08,about 900,',
  '2027-03-01,500,',
];

const SIMPLE_ROWS = ['Date,Words', '2027-01-08,1320', '2027-01-09,1150', '2027-01-10,1710'];

async function previewRows(page: Page, lines: string[], ...buttonNames: (string | RegExp)[]) {
  await page.getByRole('textbox', { name: 'Pasted rows' }).fill(lines.join('\n'));
  for (const name of ['Preview pasted rows', ...buttonNames])
    await page.getByRole('button', { name }).click();
}

export const scenarios: Scenario[] = [
  { name: 'no-project', path },
  { name: 'source', data: buildDemoData, path },
  {
    name: 'question',
    data: buildDemoData,
    path,
    steps: (page) => previewRows(page, ['Date,Words', '01/11/2026,900', '02/11/2026,700']),
  },
  { name: 'invalid', data: buildDemoData, path, steps: (page) => previewRows(page, ['Chapter one']) },
  {
    name: 'preview',
    data: { projects: [buildProject()] },
    path,
    steps: (page) => previewRows(page, SIMPLE_ROWS),
  },
  { name: 'preview-choices', data: PROJECT_WITH_LOGS, path, steps: (page) => previewRows(page, MIXED_ROWS) },
  {
    name: 'preview-unreadable',
    data: PROJECT_WITH_LOGS,
    path,
    async steps(page) {
      await previewRows(page, MIXED_ROWS);
      await page.getByRole('radio', { name: '2 unreadable' }).click();
      await page.getByText('Line 7').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'preview-extreme',
    data: buildExtremeData,
    path,
    steps: (page) => previewRows(page, ['Date,Daily words,Note', `2026-01-02,9999999,${'W'.repeat(250)}`]),
  },
  {
    name: 'result',
    data: { projects: [buildProject()] },
    path,
    steps: (page) => previewRows(page, SIMPLE_ROWS, 'Import 3 logs'),
  },
];

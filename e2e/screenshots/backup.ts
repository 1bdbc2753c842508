import type { Page } from '@playwright/test';

import { serializeBackup } from '@/domain/backup/backup-format';

import { buildDemoData } from '../../dev/sample-data/demo-data';
import { buildExtremeData } from '../../dev/sample-data/extreme-data';
import { DEFAULT_TODAY } from '../support/open-app';
import { pickFile } from '../support/pick-file';
import type { Scenario } from '../support/scenarios';

const DEMO_DATA = buildDemoData(DEFAULT_TODAY);
const EARLIER_BACKUP = serializeBackup({
  exportedAt: '2027-01-11T12:00:00.000Z',
  data: { ...DEMO_DATA, logs: DEMO_DATA.logs.filter((log) => log.date <= '2027-01-11') },
});
const EXTREME_BACKUP = serializeBackup({
  exportedAt: '2026-12-28T12:00:00.000Z',
  data: buildExtremeData(DEFAULT_TODAY),
});

async function openImportSheet(page: Page, content: string) {
  await pickFile(page, /^Import (a )?backup$/, 'backup.json', content);
  await page.getByRole('dialog').waitFor();
}

async function importExtremeBackup(page: Page) {
  await openImportSheet(page, EXTREME_BACKUP);
  await page.getByRole('button', { name: 'Replace my data' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

const settingsOptions = { data: DEMO_DATA, path: '/settings' };

export const scenarios: Scenario[] = [
  { name: 'import-into-empty-app', steps: (page) => openImportSheet(page, EARLIER_BACKUP) },
  { name: 'import-preview', ...settingsOptions, steps: (page) => openImportSheet(page, EARLIER_BACKUP) },
  {
    name: 'import-invalid-record',
    ...settingsOptions,
    steps: (page) =>
      openImportSheet(page, EARLIER_BACKUP.replace('"date":"2027-01-11"', '"date":"2027-02-30"')),
  },
  {
    name: 'import-write-failure',
    ...settingsOptions,
    async steps(page) {
      await openImportSheet(page, EARLIER_BACKUP);
      await page.evaluate(() => window.previewControls.failNextWrite());
      await page.getByRole('button', { name: 'Replace my data' }).click();
      await page.getByText('Nothing was replaced.').waitFor();
    },
  },
  {
    name: 'restore-row',
    ...settingsOptions,
    async steps(page) {
      await page.getByRole('button', { name: 'Export backup' }).click();
      await importExtremeBackup(page);
      await page.getByText(/^Inkpace \d/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'restore-preview-extreme',
    ...settingsOptions,
    async steps(page) {
      await importExtremeBackup(page);
      await page.getByRole('button', { name: 'Restore earlier data' }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
];

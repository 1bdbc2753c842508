import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { buildDemoData } from '../dev/sample-data/demo-data';
import { buildLongHistory } from '../dev/sample-data/long-history';
import { BACKUP_V1_TEXT } from '../test/support/backup-fixture';
import { DEFAULT_TODAY, openApp, reloadApp } from './support/open-app';
import { pickFile } from './support/pick-file';
import { expect, test } from './support/test';

async function exportBackupText(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export backup' }).click();
  return readFile(await (await download).path(), 'utf8');
}

function readTables(backupText: string) {
  const { projects, logs, catchUpPlans, snapshotStyles, settings } = JSON.parse(backupText);
  return { projects, logs, catchUpPlans, snapshotStyles, settings };
}

test('an export of 10,000 logs, a reset and an import give identical data', async ({ page }) => {
  const data = buildLongHistory({ today: DEFAULT_TODAY, logCount: 10_000, yearCount: 10 });
  await openApp(page, { data, path: '/settings' });
  const backupText = await exportBackupText(page);
  expect(readTables(backupText)).toEqual(data);

  await page.evaluate(() => window.previewControls.reset());
  await page.goto('/');
  await reloadApp(page, { today: DEFAULT_TODAY });
  await expect(page.getByText('No projects yet')).toBeVisible();

  await pickFile(page, 'Import a backup', 'backup.json', backupText);
  await expect(page.getByText('1 project · 10,000 logs')).toBeVisible();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('Backup imported')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Settings' }).click();
  await reloadApp(page);

  expect(readTables(await exportBackupText(page))).toEqual(data);
});

test('the data that an import replaced can be restored after a restart', async ({ page }) => {
  await openApp(page, { data: buildDemoData, path: '/settings' });
  const expectedTables = readTables(await exportBackupText(page));
  await pickFile(page, 'Import backup', 'backup.json', BACKUP_V1_TEXT);
  await page.getByRole('button', { name: 'Replace my data' }).click();
  await expect(page.getByText('Backup imported')).toBeVisible();
  await reloadApp(page);

  await page.getByRole('button', { name: 'Restore earlier data' }).click();
  await page.getByRole('button', { name: 'Replace my data' }).click();
  await expect(page.getByText('Earlier data restored')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  expect(readTables(await exportBackupText(page))).toEqual(expectedTables);
});

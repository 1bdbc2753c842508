import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { addDaysToDate } from '@/domain/local-date';

import { buildLog, buildProject } from '../test/support/builders';

import { openApp, reloadApp } from './support/open-app';
import { pickFile } from './support/pick-file';
import { expect, test } from './support/test';

function chooseFile(page: Page, text: string) {
  return pickFile(page, 'Choose a file', 'history.csv', text);
}

async function exportLogs(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export logs as CSV' }).click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}

test('an exported file imports back to the same logs', async ({ page, context }) => {
  const logs = [
    buildLog('2027-01-04', 1_200, { note: '=SUM(A1), "Café"' }),
    buildLog('2027-01-05', -80, { note: "'Tis cut" }),
  ];
  await openApp(page, { data: { projects: [buildProject()], logs }, path: '/settings' });
  const exportedText = await exportLogs(page);
  await page.close();

  const emptyPage = await context.newPage();
  await openApp(emptyPage, { data: { projects: [buildProject()] }, path: '/settings' });
  await emptyPage.getByRole('button', { name: 'Import from a spreadsheet' }).click();
  await chooseFile(emptyPage, exportedText);
  await emptyPage.getByRole('button', { name: 'Import 2 logs' }).click();
  await emptyPage.getByRole('button', { name: 'Done' }).click();

  expect(await exportLogs(emptyPage)).toBe(exportedText);
});

test('10,000 imported rows survive a restart, and a second import adds nothing', async ({ page }) => {
  const lines = Array.from(
    { length: 10_000 },
    (_, index) => `${addDaysToDate('1999-01-01', index)};${3 * (index + 1)}`,
  );
  const text = ['Date;Total so far', ...lines].join('\r\n');

  await openApp(page, { data: { projects: [buildProject()] }, path: '/settings/import-history' });
  await chooseFile(page, text);
  await page.getByRole('button', { name: 'Import 10,000 logs' }).click();
  await expect(page.getByText('The Salt Orchard is now at 30,000 words.')).toBeVisible();

  await reloadApp(page);
  await chooseFile(page, text);
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

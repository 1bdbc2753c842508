import { readFile, writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { addDaysToDate } from '@/domain/local-date';

import { buildLog, buildProject } from '../test/support/builders';

import { openApp, reloadApp } from './support/open-app';
import { expect, test } from './support/test';

async function chooseFile(page: Page, filePath: string) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose a file/ }).click();
  await (await fileChooserPromise).setFiles(filePath);
}

async function exportLogs(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export logs as CSV' }).click();
  return (await downloadPromise).path();
}

test('an exported file imports back to the same logs', async ({ page, context }) => {
  const logs = [
    buildLog('2027-01-04', 1_200, { note: '=SUM(A1), "Café"' }),
    buildLog('2027-01-05', -80, { note: "'Tis cut" }),
  ];
  await openApp(page, { data: { projects: [buildProject()], logs }, path: '/settings' });
  const exportedPath = await exportLogs(page);
  await page.close();

  const emptyPage = await context.newPage();
  await openApp(emptyPage, { data: { projects: [buildProject()] }, path: '/settings' });
  await emptyPage.getByRole('button', { name: 'Import from a spreadsheet' }).click();
  await chooseFile(emptyPage, exportedPath);
  await emptyPage.getByRole('button', { name: 'Import 2 logs' }).click();
  await emptyPage.getByRole('button', { name: 'Done' }).click();

  expect(await readFile(await exportLogs(emptyPage), 'utf8')).toBe(await readFile(exportedPath, 'utf8'));
});

test('10,000 imported rows survive a restart, and a second import adds nothing', async ({
  page,
}, testInfo) => {
  const filePath = testInfo.outputPath('totals.csv');
  const lines = Array.from(
    { length: 10_000 },
    (_, index) => `${addDaysToDate('1999-01-01', index)};${3 * (index + 1)}`,
  );
  await writeFile(filePath, ['Date;Total so far', ...lines].join('\r\n'));

  await openApp(page, { data: { projects: [buildProject()] }, path: '/settings/import-history' });
  await chooseFile(page, filePath);
  await page.getByRole('button', { name: 'Import 10,000 logs' }).click();
  await expect(page.getByText('The Salt Orchard is now at 30,000 words.')).toBeVisible();

  await reloadApp(page);
  await chooseFile(page, filePath);
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

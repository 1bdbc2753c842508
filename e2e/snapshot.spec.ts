import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { buildDemoData } from '../dev/sample-data/demo-data';
import { buildExtremeData } from '../dev/sample-data/extreme-data';
import { openApp } from './support/open-app';
import { expect, test } from './support/test';

const EDITOR_OPTIONS = { data: buildDemoData, path: '/projects/salt-orchard/snapshot' };

async function shareImage(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const download = await downloadPromise;
  const bytes = await readFile(await download.path());
  // The IHDR chunk follows the 8-byte signature, and has the width and height at offsets 16 and 20.
  return {
    fileName: download.suggestedFilename(),
    signature: bytes.toString('latin1', 1, 4),
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
  };
}

test.describe('at a fractional pixel ratio', () => {
  test.use({ deviceScaleFactor: 2.625 });

  test('Share produces a PNG of the exact size of each format', async ({ page }) => {
    await openApp(page, EDITOR_OPTIONS);
    const expectedFile = { fileName: 'The Salt Orchard 2027-01-14.png', signature: 'PNG', width: 1080 };
    expect(await shareImage(page)).toEqual({ ...expectedFile, height: 1080 });

    await page.getByRole('radio', { name: 'Story' }).click();
    expect(await shareImage(page)).toEqual({ ...expectedFile, height: 1920 });
  });
});

test.describe('at pixel ratio 1', () => {
  test.use({ deviceScaleFactor: 1 });

  test('the fullest story keeps its text clear of the top and bottom 250 pixels', async ({ page }) => {
    await openApp(page, { data: buildExtremeData, path: '/projects/unbroken-title/snapshot' });
    await page.getByRole('radio', { name: 'Story' }).click();
    await page.getByRole('checkbox', { name: 'Chart' }).click();
    await page.getByLabel('Caption').fill('塩'.repeat(100));

    const exportCard = page.getByTestId('export-card');
    const titleBox = await exportCard.getByText(/^W+$/).boundingBox();
    const captionBox = await exportCard.getByText(/^塩+$/).boundingBox();
    const { y: cardTop } = await exportCard.locator('> div').boundingBox();
    expect(titleBox.y - cardTop).toBeGreaterThanOrEqual(250);
    expect(captionBox.y + captionBox.height - cardTop).toBeLessThanOrEqual(1920 - 250);
  });
});

async function dragLightnessSlider(page: Page, offsetX: number, offsetY: number) {
  await openApp(page, EDITOR_OPTIONS);
  await page.getByRole('radio', { name: 'Custom colour' }).click();
  const slider = page.getByRole('slider', { name: 'Lightness' });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 8 });
  await page.mouse.up();
}

test('dragging a slider changes the custom colour', async ({ page }) => {
  await dragLightnessSlider(page, 130, 0);
  await expect(page.getByLabel('Hex code')).toHaveValue('#FFFFFF');
});

test('a mostly vertical drag that starts on a slider leaves the colour unchanged', async ({ page }) => {
  await dragLightnessSlider(page, 24, -48);
  await expect(page.getByLabel('Hex code')).toHaveValue('#FFB224');
});

import { expect, type Page } from '@playwright/test';

import type { StoredData } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';

import type { PreviewSeed } from '../../dev/preview/window-globals';
import { combineProjects } from '../../dev/sample-data/builders';
import type { PreviewPermission } from '../../dev/stand-ins/preview-controls';

/** A Thursday. */
export const DEFAULT_TODAY = '2027-01-14';

const LAUNCH_TIMEOUT_MS = 90_000;

/** The status bar and home indicator of the iPhone of each width. */
const SAFE_AREA_INSETS_BY_WIDTH: Record<number, { top: number; bottom: number }> = {
  320: { top: 20, bottom: 0 },
  390: { top: 47, bottom: 34 },
  430: { top: 59, bottom: 34 },
};

export interface OpenAppOptions {
  /** Rows, or a function that builds them for `today`, such as `buildDemoData`. */
  data?: Partial<StoredData> | ((today: LocalDate) => Partial<StoredData>);
  today?: LocalDate;
  hour?: number;
  path?: string;
  deniedPermissions?: readonly PreviewPermission[];
}

async function waitForApp(page: Page) {
  await expect(page.locator('#root')).toContainText(/\S/, { timeout: LAUNCH_TIMEOUT_MS, useInnerText: true });
}

async function emulateSafeArea(page: Page) {
  const session = await page.context().newCDPSession(page);
  const insets = SAFE_AREA_INSETS_BY_WIDTH[page.viewportSize()?.width ?? 0] ?? {};
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Opens the app with the given stored state and waits for its first screen. Call it once for each page. */
export async function openApp(page: Page, options: OpenAppOptions = {}) {
  const { data = {}, today = DEFAULT_TODAY, hour = 12, path = '/', deniedPermissions = [] } = options;
  const pendingSeeds: PreviewSeed[] = [
    {
      data: { ...combineProjects([]), ...(typeof data === 'function' ? data(today) : data) },
      clockOverride: { date: today, hour },
      deniedPermissions,
    },
  ];
  await page.exposeFunction('takePreviewSeed', () => pendingSeeds.pop() ?? null);
  await emulateSafeArea(page);
  await page.goto(path);
  await waitForApp(page);
}

/** Restarts the app on what it has stored, optionally on another date. */
export async function reloadApp(
  page: Page,
  { today, hour = 12 }: Pick<OpenAppOptions, 'today' | 'hour'> = {},
) {
  if (today)
    await page.evaluate((clock) => window.previewControls.setClockOverride(clock), { date: today, hour });
  await page.reload();
  await waitForApp(page);
}

/** Waits until two consecutive screenshots are equal. Reanimated's animations are not CSS animations. */
export async function waitForStableScreen(page: Page) {
  let previousImage: Buffer = Buffer.alloc(0);
  async function isUnchanged() {
    const image = await page.screenshot({ scale: 'css' });
    const isEqual = image.equals(previousImage);
    previousImage = image;
    return isEqual;
  }
  await expect.poll(isUnchanged, { message: 'The screen is still changing', intervals: [250] }).toBe(true);
}

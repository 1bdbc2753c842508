import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { openApp, waitForStableScreen, type OpenAppOptions } from './open-app';

const SCENARIO_DIRECTORY = path.resolve(__dirname, '../screenshots');

/** One state of a screen. Each file in e2e/screenshots exports a `scenarios` array. */
export interface Scenario extends OpenAppOptions {
  name: string;
  steps?: (page: Page) => Promise<unknown>;
}

/** Returns the scenarios of every file, each named `<file name>/<scenario name>`. */
export function loadScenarios(): Scenario[] {
  const requireModule = createRequire(__filename);
  return readdirSync(SCENARIO_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName) => {
      const { scenarios } = requireModule(path.join(SCENARIO_DIRECTORY, fileName));
      return scenarios.map((scenario) => ({
        ...scenario,
        name: `${path.parse(fileName).name}/${scenario.name}`,
      }));
    });
}

export async function showScenario(page: Page, scenario: Scenario) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, scenario);
  await scenario.steps?.(page);
  await waitForStableScreen(page);
}

import path from 'node:path';

import { loadScenarios, showScenario } from './support/scenarios';
import { test } from './support/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots');
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

for (const scenario of loadScenarios()) {
  for (const viewport of VIEWPORTS) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const imageName = `${scenario.name}-${viewport.width}-${colorScheme}`;

      test(imageName, async ({ page }) => {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await showScenario(page, scenario);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${imageName}.png`) });
      });
    }
  }
}

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { loadScenarios, showScenario } from './support/scenarios';
import { expect, test } from './support/test';

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=slider]';

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

function findSmallControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => element.checkVisibility())
        .map(({ ariaLabel, offsetWidth, offsetHeight }) => ({ ariaLabel, offsetWidth, offsetHeight }))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize),
    TOUCH_TARGET_SIZE,
  );
}

for (const scenario of loadScenarios()) {
  test(`${scenario.name} is accessible`, async ({ page }) => {
    await showScenario(page, scenario);

    expect.soft(await findSeriousViolations(page)).toEqual([]);
    expect.soft(await findSmallControls(page)).toEqual([]);
  });
}

import AxeBuilder from '@axe-core/playwright';

import { loadScenarios, showScenario } from './support/scenarios';
import { expect, test } from './support/test';

for (const scenario of loadScenarios()) {
  test(`${scenario.name} has no serious accessibility violation`, async ({ page }) => {
    await showScenario(page, scenario);

    const { violations } = await new AxeBuilder({ page }).analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
    expect(seriousViolations).toEqual([]);
  });
}

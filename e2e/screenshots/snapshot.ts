import type { Page } from '@playwright/test';

import { buildDemoData } from '../../dev/sample-data/demo-data';
import { buildExtremeData } from '../../dev/sample-data/extreme-data';
import type { Scenario } from '../support/scenarios';

const EDITOR_OPTIONS = { data: buildDemoData, path: '/projects/salt-orchard/snapshot' };
const LONG_CAPTION =
  'Three years, two rewrites and far too much coffee ☕ but the ending finally works 🎉 終わりが見えてきた!';

async function selectOptions(page: Page, names: string[]) {
  for (const name of names) await page.getByRole('radio', { name, exact: true }).click();
}

export const scenarios: Scenario[] = [
  { name: 'editor', ...EDITOR_OPTIONS },
  {
    name: 'large-story',
    ...EDITOR_OPTIONS,
    steps: async (page) => {
      await selectOptions(page, ['Story', 'Midnight']);
      await page.getByRole('checkbox', { name: 'Chart' }).click();
      await page.getByRole('switch', { name: 'Large preview' }).click();
    },
  },
  {
    name: 'custom-colour',
    ...EDITOR_OPTIONS,
    steps: async (page) => {
      await selectOptions(page, ['Paper', 'Custom colour']);
      await page.getByRole('slider', { name: 'Hue' }).click();
    },
  },
  {
    name: 'longest-text',
    data: buildExtremeData,
    path: '/projects/largest/snapshot',
    steps: async (page) => {
      await selectOptions(page, ['Story', 'Ember']);
      await page.getByLabel('Caption').fill(LONG_CAPTION);
    },
  },
  {
    name: 'permission-denied',
    ...EDITOR_OPTIONS,
    deniedPermissions: ['photos'],
    steps: (page) => page.getByRole('button', { name: 'Save to photos' }).click(),
  },
];

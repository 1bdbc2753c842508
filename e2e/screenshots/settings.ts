import { buildDemoData } from '../../dev/sample-data/demo-data';
import type { Scenario } from '../support/scenarios';

export const scenarios: Scenario[] = [
  { name: 'settings', data: buildDemoData, path: '/settings' },
  {
    name: 'catch-up-window',
    path: '/settings',
    steps: (page) => page.getByRole('button', { name: /^Catch-up window/ }).click(),
  },
];

import { buildDemoData } from '../dev/sample-data/demo-data';
import { openApp, reloadApp, waitForStableScreen } from './support/open-app';
import { expect, test } from './support/test';

test('a catch-up window is stored only on Confirm, and continues the next day', async ({ page }) => {
  await openApp(page, { data: buildDemoData, path: '/projects/salt-orchard' });
  const catchUpButton = page.getByRole('button', { name: 'Catch up', exact: true });

  await catchUpButton.click();
  await waitForStableScreen(page);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('Confirm plan')).toHaveCount(0);
  await expect(page.getByText(/^Catch-up day/)).toHaveCount(0);

  await catchUpButton.click();
  await waitForStableScreen(page);
  await page.getByRole('button', { name: 'Fewer days' }).click();
  await page.getByRole('button', { name: 'Confirm plan' }).click();
  await expect(page.getByText(/^Catch-up day 1 of 6/).last()).toBeVisible();

  await reloadApp(page, { today: '2027-01-15' });
  await expect(page.getByText(/^Catch-up day 2 of 6/).last()).toBeVisible();
});

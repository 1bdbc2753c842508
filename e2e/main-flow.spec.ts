import { buildProject } from '../test/support/builders';
import { openApp, reloadApp } from './support/open-app';
import { expect, test } from './support/test';

test('a new project and its log survive a reload', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Create your first project' }).tap();
  await page.getByLabel('Title').fill('The Salt Orchard');
  await page.getByRole('radio', { name: '50,000' }).tap();
  await page.getByLabel('Length').fill('50');
  await page.getByRole('button', { name: 'Save project' }).tap();

  await page.getByRole('button', { name: 'Log words', exact: true }).tap();
  await expect(page.getByLabel('Number of words added')).toBeFocused();
  await page.keyboard.type('1200');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByText('2.4%')).toBeVisible();
  await reloadApp(page);

  await expect(page.getByLabel("Today's goal: 1,200 of 1,000 words, Goal met")).toBeVisible();
});

test('a tap on the backdrop closes the Log sheet, which reopens empty', async ({ page }) => {
  await openApp(page, { data: { projects: [buildProject()] }, path: '/projects/project-1' });
  const logButton = page.getByRole('button', { name: 'Log words', exact: true });
  const amountInput = page.getByLabel('Number of words added');
  await logButton.tap();
  await expect(amountInput).toBeFocused();
  await page.keyboard.type('12');

  await page.touchscreen.tap(195, 120);
  await expect(amountInput).toBeHidden();
  await logButton.tap();

  await expect(amountInput).toHaveValue('');
});

test('a tap on the backdrop asks before it discards a typed note', async ({ page }) => {
  await openApp(page, { data: { projects: [buildProject()] }, path: '/projects/project-1?sheet=log' });
  await expect(page.getByLabel('Number of words added')).toBeFocused();
  await page.getByLabel('Note').fill('Chapter 2');

  await page.touchscreen.tap(195, 120);
  await page.getByRole('button', { name: 'Keep editing' }).tap();

  await expect(page.getByLabel('Note')).toHaveValue('Chapter 2');
});

test('the closing Log sheet does not compare a saved total with itself', async ({ page }) => {
  await openApp(page, { data: { projects: [buildProject()] }, path: '/projects/project-1?sheet=log' });
  await page.getByRole('radio', { name: 'New total' }).tap();
  await page.getByLabel('New total word count').fill('1500');
  // The sheet is on screen for only a few frames after the save.
  const sheetTexts = await page.getByRole('dialog').evaluateHandle((sheet) => {
    const texts = [sheet.textContent];
    const observer = new MutationObserver(() => texts.push(sheet.textContent));
    observer.observe(sheet, { subtree: true, childList: true, characterData: true });
    return texts;
  });

  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  expect((await sheetTexts.jsonValue()).join()).not.toContain('Your total is unchanged');
});

test('Save scrolls to an error below the visible part of the project form', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 420 });
  await openApp(page, { path: '/new-project' });
  await page.getByLabel('Title').fill('The Salt Orchard');
  await page.getByLabel('Target words').fill('50000');

  await page.getByRole('button', { name: 'Save project' }).tap();

  await expect(page.getByText('Choose a date.')).toBeInViewport({ ratio: 1 });
});

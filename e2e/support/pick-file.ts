import type { Page } from '@playwright/test';

/** Presses the button named `buttonName` and gives its file picker a file with `content`. */
export async function pickFile(page: Page, buttonName: string | RegExp, fileName: string, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (
    await fileChooser
  ).setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

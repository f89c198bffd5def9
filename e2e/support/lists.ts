import type { Page } from '@playwright/test';

/** Uploads the lines as Excel saves Unicode text. */
export async function chooseFile(page: Page, lines: string[], name = 'list.txt'): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).tap(),
  ]);
  const buffer = Buffer.from(`\uFEFF${lines.join('\r\n')}`, 'utf16le');
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer });
}

export async function pasteList(page: Page, lines: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Paste' }).tap();
  await page.getByRole('textbox', { name: 'List' }).fill(lines.join('\n'));
  await page.getByRole('button', { name: 'Preview' }).tap();
}

export async function setColumn(page: Page, heading: string, holds: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${heading}`) }).tap();
  await page.getByRole('radio', { name: holds, exact: true }).tap();
}

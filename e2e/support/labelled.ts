import type { Locator, Page } from '@playwright/test';

export function button(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Taps each of these buttons in turn. */
export async function press(page: Page | Locator, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(page, name).tap();
}

export function field(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

export function errorBeside(page: Page, label: string): Locator {
  return field(page, label).locator('..').getByRole('alert');
}

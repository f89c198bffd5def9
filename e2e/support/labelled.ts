import type { Locator, Page } from '@playwright/test';

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

export function errorBeside(page: Page, label: string): Locator {
  return field(page, label).locator('..').getByRole('alert');
}

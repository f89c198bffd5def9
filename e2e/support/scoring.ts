import type { Locator, Page } from '@playwright/test';
import { button } from './labelled';

/** The tile for `level` among the five that `group` names: a pillar, a detail or a player. */
export function band(page: Page, group: string, level: number): Locator {
  return page
    .getByRole('radiogroup', { name: group, exact: true })
    .getByRole('radio', { name: `${level},` });
}

export async function closeEarly(page: Page): Promise<void> {
  await button(page, 'Staff and options').tap();
  await button(page, /Close early/).tap();
  await button(page, 'Close now').tap();
}

import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';

async function chooseFile(page: Page, lines: string[]): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (a|another) file/ }).tap(),
  ]);
  const buffer = Buffer.from(`\uFEFF${lines.join('\r\n')}`, 'utf16le');
  await chooser.setFiles({ name: 'squad.txt', mimeType: 'text/plain', buffer });
}

const squad = [
  'Player\tBorn\tParent e-mail\tPosition',
  'Léo Müller\t04/03/2010\tmum@example.org\tProp',
  'Kofi Boateng\t05/06/2009\t\tWing',
];

test('a squad list is previewed, asks about its dates, and imports once', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, '/admin?tab=players');
  const dayFirst = page.getByRole('radio', { name: 'Day first' });
  await page.getByRole('button', { name: 'Import squad' }).tap();

  await chooseFile(page, [...squad, 'Rory Quinn\t31/02/2010\t\tLock']);
  await expect(page.getByRole('alert').filter({ hasText: 'Row 4' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Fix the file first' })).toBeDisabled();

  await chooseFile(page, squad);
  await expect(page.getByRole('button', { name: 'Say how the dates are written' })).toBeDisabled();
  await dayFirst.tap();
  await expect(page.getByText('4 Mar 2010 · Prop')).toBeVisible();
  await expect(page.getByText('Parent e-mail: left out')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 2 players' }).tap();
  await expect(page.getByRole('checkbox', { name: 'Léo Müller' })).toBeVisible();

  await page.getByRole('button', { name: 'Import squad' }).tap();
  await chooseFile(page, squad);
  await dayFirst.tap();
  await expect(page.getByRole('button', { name: 'Nobody new to import' })).toBeDisabled();
  expect(await club.read((rows) => rows.all('players'))).toMatchObject([
    { email: null },
    { email: null },
  ]);
});

test('a file over the limit is refused before it is sent', async ({ club, phoneOf }) => {
  const page = await phoneOf(club.admin, '/admin/import');
  await chooseFile(page, ['x'.repeat(1024 * 1024)]);
  await expect(page.getByRole('alert')).toContainText('limit of 2 MB');
});

import { issueLink } from '@gainline/api/accounts/one-time-links';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { expect, PASSWORD, test } from './support/fixtures';
import { button, field } from './support/labelled';
import { band, closeEarly } from './support/scoring';

test('a newcomer goes from the set-up link to a sealed evaluation and a scored match', async ({
  club,
  newDevice,
}) => {
  const page = await newDevice();
  await page.goto(await issueLink(club.services, null));
  const answers = {
    'Program name': 'Valley RFC',
    'First team': 'Colts',
    'Your name': 'Bo Lane',
    'E-mail': 'bo@example.org',
    Password: PASSWORD,
  };
  for (const [name, answer] of Object.entries(answers))
    await page.getByRole('textbox', { name }).fill(answer);
  await button(page, 'Create program').tap();

  await page.getByRole('tab', { name: 'Players' }).tap();
  await button(page, 'Add player').tap();
  await field(page, 'Name').fill('Noor Haddad');
  await field(page, 'Date of birth').fill('2010-05-06');
  await button(page, 'Save player').tap();
  await button(page, /Noor Haddad/).tap();

  await button(page, 'New evaluation').tap();
  await button(page, 'Open evaluation').tap();
  for (const { name } of defaultPillars) await band(page, name, 4).tap();
  await button(page, 'Submit my scores').tap();
  await closeEarly(page);
  await button(page, 'Seal evaluation').tap();
  await button(page, 'Seal').tap();
  await expect(page.getByText('Sealed · read-only')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page).toHaveURL(/\/players\/.+/);
  await expect(page.getByText('Strong under pressure').locator('visible=true')).not.toHaveCount(0);

  await page.getByRole('tab', { name: 'Calendar' }).tap();
  await button(page, 'New event').tap();
  await page.getByRole('radio', { name: 'Match' }).tap();
  await field(page, 'Opponent').fill('Oakmere');
  await button(page, 'Save event').tap();
  await button(page, /^Colts v Oakmere/).tap();
  await button(page, 'Open match command').tap();
  for (const name of ['Start', 'Try for us', 'Conversion for us']) await button(page, name).tap();
  await expect(page.getByTestId('score-us')).toHaveText('7');
  await expect(page.getByTestId('queue-badge')).toContainText('All synced');
});

import { submitting } from '@gainline/api/testing/evaluation-steps';
import { windowsOfRound } from '@gainline/shared/evaluation/round';
import { inOneTap } from '@gainline/shared/protocol/command';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/fixtures';
import { button } from './support/labelled';
import { closeEarly } from './support/scoring';

const names = Array.from({ length: 30 }, (_, index) => `Player ${index + 10}`);

const usualBand = (player: number, pillar: number): number => 1 + ((player + pillar) % 5);

/** Opens the round from the Evaluate tab, and scores and submits it pillar by pillar. */
async function scoreSquad(page: Page, bandFor = usualBand): Promise<void> {
  await button(page, /Winter round/).tap();
  for (const [pillar, { name }] of defaultPillars.entries()) {
    if (pillar > 0) await button(page, 'Next pillar').tap();
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
    for (const [player, playerName] of names.entries()) {
      // Finding 360 tiles by role would take most of the test's time.
      const tile = `[aria-label="${playerName}"] > [aria-label^="${bandFor(player, pillar)},"]`;
      await page.locator(tile).tap();
    }
    await expect(page.getByText('30 of 30 scored')).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'Submit 30 complete').tap();
  await expect(button(page, 'All submitted')).toBeVisible();
}

test('three coaches score a squad of 30, one offline until after the close, and the lead seals it', async ({
  club,
  phoneOf,
}) => {
  test.setTimeout(300_000);
  const [joMarsh, amirKhan] = [await club.addCoach('Jo Marsh'), await club.addCoach('Amir Khan')];
  for (const name of names) await club.addPlayer(name);

  const alex = await phoneOf(club.admin, '/evaluate');
  await expect(alex.getByText('No evaluations yet')).toBeVisible();
  await button(alex, 'New round').tap();
  await alex.getByRole('textbox', { name: 'Name' }).fill('Winter round');
  await expectAccessible(alex);
  await button(alex, 'Open for 30 players').tap();
  await expect(alex.getByText('0 of 30 scored')).toBeVisible();
  const roundId = alex.url().split('/').at(-1) ?? '';
  const round = () => club.read((rows) => windowsOfRound(rows, roundId));
  await expect.poll(round).toHaveLength(30);
  await button(alex, 'Back').tap();

  const amir = await phoneOf(amirKhan, '/evaluate');
  await goOffline(amir);
  let taps = 0;
  await alex.exposeFunction('countTap', () => taps++);
  await alex.evaluate("addEventListener('pointerdown', () => countTap(), true)");
  const amirsBand = (player: number, pillar: number): number =>
    player === 0 && pillar === 0 ? 4 : usualBand(player, pillar);
  await Promise.all([scoreSquad(alex), scoreSquad(amir, amirsBand)]);
  expect(taps).toBeGreaterThan(180);
  expect(taps).toBeLessThanOrEqual(200);
  test.info().annotations.push({ type: 'taps', description: String(taps) });

  const josScores = (await round()).map(({ id }, player) =>
    submitting(
      id,
      defaultPillars.map((_, pillar) => usualBand(player, pillar)),
    ),
  );
  await club.run(joMarsh, inOneTap(josScores));
  await closeEarly(alex);
  await expect(button(alex, /Player 11 2 of 3 submitted/)).toBeVisible();
  await button(alex, 'Seal 30 agreed').tap();
  await expect(alex.getByRole('dialog')).toContainText('not submitted by Amir Khan');
  await button(alex, 'Not yet').tap();

  await goOnline(amir);
  await expect(button(alex, 'Seal 29 agreed')).toBeVisible({ timeout: 30_000 });
  await expect(button(alex, /Player 11 3 of 3 submitted · 1 arrived late/)).toBeVisible();
  await expectAccessible(alex);
  await alex.getByRole('tab', { name: 'Staff agreement' }).tap();
  await expect(alex.getByRole('heading', { name: 'Strong agreement' })).toBeVisible();
  await expect(alex.getByText('Two or more apart on 1 of 30 players.')).toBeVisible();
  await expectAccessible(alex);

  await alex.getByRole('tab', { name: 'Players' }).tap();
  await button(alex, 'Seal 29 agreed').tap();
  await button(alex, 'Seal').tap();
  await button(alex, /Player 10 Staff differ on Skills/).tap();
  await expect(alex.getByText('3 bands apart')).toBeVisible();
  await expect(button(alex, 'Skills, final band: 2')).toBeVisible();
  await button(alex, 'Seal evaluation').tap();
  await button(alex, 'Seal').tap();
  await button(alex, 'Back').tap();
  await button(alex, 'Publish 30').tap();
  await button(alex, 'Publish').tap();

  await expect
    .poll(async () => (await round()).filter(({ status }) => status === 'published'))
    .toHaveLength(30);
  const seals = await club.read((rows) => rows.all('seals'));
  expect(seals.map(({ basedOn }) => basedOn.length)).toEqual(names.map(() => 3));
  await expect(amir.getByRole('heading', { name: 'Published · 30' })).toBeVisible();
});

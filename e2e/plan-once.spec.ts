import { evaluate } from '@gainline/api/pathway/testing/pathway-club';
import type { Locator, Page } from '@playwright/test';
import { middayZone } from './support/coach-week';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/fixtures';
import { button, field } from './support/labelled';
import { addEvent } from './support/schedule';

const inSheet = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test('six weeks come from one plan in under 30 taps, and its drills reach another team', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, '/calendar', middayZone());
  let taps = 0;
  const tap = (target: Locator) => (taps++, target.tap());
  const type = (label: string, text: string) => (taps++, field(page, label).fill(text));

  await goOffline(page);
  await tap(button(page, 'New event'));
  await tap(page.getByRole('checkbox', { name: 'Repeat weekly' }));
  await tap(button(page, 'Save event'));
  await tap(button(page, /^U18 training/));
  await tap(button(page, 'Plan session'));
  await tap(button(page, 'Add block'));
  await type('Block name', 'Games');
  await tap(inSheet(page, 'Add block'));
  for (const [name, equipment] of [
    ['Rats and rabbits', '4 balls, cones'],
    ['Corner ball', '6 balls, bibs'],
  ] as const) {
    await tap(button(page, 'Add drill to Games'));
    await type('Drill name', name);
    await type('Coaching points', `Eyes up in ${name}`);
    await type('Equipment', equipment);
    await tap(page.getByRole('checkbox', { name: 'Skills' }));
    await tap(inSheet(page, 'Add drill'));
  }
  await expect(page.getByTestId('equipment').last()).toContainText('6 ballsConesBibs');
  await tap(button(page, 'Use for later trainings'));
  await tap(page.getByRole('checkbox', { name: 'All 5' }));
  await expectAccessible(page);
  await tap(button(page, 'Copy to 5 trainings'));
  await button(page, 'Undo').tap();
  await button(page, 'Use for later trainings').tap();
  await page.getByRole('checkbox', { name: 'All 5' }).tap();
  await button(page, 'Copy to 5 trainings').tap();
  await goOnline(page);

  const planned = () =>
    club.read((rows) => rows.all('sessions').map(({ blocks }) => blocks[0]?.drills.length));
  await expect.poll(planned).toEqual([2, 2, 2, 2, 2, 2]);
  expect(taps).toBeLessThan(30);

  const teamId = await club.addTeam('U8', [club.admin]);
  const jo = await club.addCoach('Jo Marsh', [teamId]);
  await evaluate(club, await club.addPlayer('Tom Reilly', { teamId }), 'A good term.');
  const [first, second] = [await addEvent(club, { teamId }), await addEvent(club, { teamId })];
  const other = await phoneOf(jo, `/session/${first}`);
  await expect(other.getByText('Skills · average band 4.0')).toBeVisible();
  await button(other, /^Add Corner ball/).tap();
  await button(other, 'Add drill to Skills').tap();
  await field(other, 'Drill name').fill('Rat');
  await expectAccessible(other);
  await inSheet(other, /^Use Rats and rabbits/).tap();
  await expect(field(other, 'Coaching points')).toHaveValue('Eyes up in Rats and rabbits');
  await expect(field(other, 'Equipment')).toHaveValue('4 balls, cones');
  await inSheet(other, 'Add drill').tap();
  await field(other, 'Title').fill('Evasion');
  await button(other, 'Save session').tap();
  await expect(button(other, 'Saved')).toBeVisible();

  await other.goto(`/session/${second}`);
  await button(other, 'Copy a previous session').tap();
  await expectAccessible(other);
  await inSheet(other, /^Evasion/).tap();
  await expect(other.getByText('20 of 60 min')).toBeVisible();
  await button(other, 'Save session').tap();
  await expect(button(other, 'Saved')).toBeVisible();
  await other.goto(`/event/${second}`);
  await expect(other.getByText('Evasion', { exact: true })).toBeVisible();
});

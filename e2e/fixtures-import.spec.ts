import { expect, expectAccessible, goOffline, goOnline, test } from './support/fixtures';
import { button } from './support/labelled';
import { chooseFile, pasteList } from './support/lists';

const year = new Date().getFullYear() + 1;
const league = (secondDay: number) => [
  'Round,Date,Location,Home Team,Away Team',
  `1,19/03/${year} 10:30,Top field,Kilbride,Ardmore`,
  `1,19/03/${year} 10:30,The Meadow,Dunlea,Rathmoy`,
  `2,${secondDay}/04/${year} 14:00,The Meadow,Dunlea,Kilbride`,
  `2,16/04/${year} 14:00,Quay Road,Ardmore,Rathmoy`,
];

test("a coach imports a league's list twice, and families follow it in their own calendar", async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(await club.addCoach('Jo Marsh'), '/calendar');
  const openPreview = async (give: () => Promise<void>) => {
    await button(page, 'Import fixtures').tap();
    await give();
    await expect(button(page, 'Answer the question first')).toBeDisabled();
    await page.getByRole('radio', { name: 'Kilbride' }).tap();
  };

  await openPreview(() => chooseFile(page, league(16)));
  await expect(page.getByText('Left out: 2 fixtures of other teams.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'v Dunlea' })).toContainText('Away · The Meadow');
  await button(page, 'Add 2 fixtures').tap();
  await expect(page.getByText('Added 2 fixtures')).toBeVisible();
  const first = await club.read((rows) =>
    rows
      .all('events')
      .map(({ id }) => id)
      .sort(),
  );

  await openPreview(() => pasteList(page, league(23)));
  await expect(page.getByText('Already in the calendar')).toBeVisible();
  await expect(page.getByText(/^Moves from \w+ 16 Apr/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'It is a separate match').tap();
  await expect(button(page, 'Add 1 fixture')).toBeEnabled();
  await button(page, 'It is the same match').tap();
  await button(page, 'Change 1 fixture').tap();

  await button(page, 'Calendar feed').tap();
  await goOffline(page);
  await button(page, 'Turn on feed').tap();
  await expect(page.getByText('when this device next syncs')).toBeVisible();
  await expectAccessible(page);
  await goOnline(page);
  await expect(page.getByText('when this device next syncs')).toHaveCount(0);

  const link = await page.getByTestId('feed-link').innerText();
  const feed = await (await fetch(link)).text();
  const valuesOf = (name: string) => feed.match(new RegExp(`(?<=^${name}:).*`, 'gm')) ?? [];
  expect(valuesOf('UID').sort()).toEqual(first);
  expect(valuesOf('SUMMARY')).toEqual(['U18 v Ardmore (H)', 'U18 v Dunlea (A)']);
  expect(valuesOf('DTSTART')[1]).toContain(`${year}0423T`);

  await button(page, 'Replace link').tap();
  await expect(button(page, 'Cancel')).toBeVisible();
  await button(page, 'Replace link').tap();
  await expect.poll(async () => (await fetch(link)).status).toBe(404);
  expect((await fetch(await page.getByTestId('feed-link').innerText())).status).toBe(200);
});

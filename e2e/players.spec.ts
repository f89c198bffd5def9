import { addSeal } from '@gainline/api/testing/player-record';
import { editPlayer } from '@gainline/shared/people/player-commands';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/fixtures';
import { restart } from './support/restart';

test('a coach adds a first player offline, and bad input is explained beside its field', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, '/players');
  await expect(page.getByText('No players yet')).toBeVisible();
  await expectAccessible(page);
  await goOffline(page);

  await page.getByRole('button', { name: 'Add player' }).tap();
  await page.getByLabel('Date of birth').fill('2999-01-01');
  await page.getByLabel('E-mail (optional)').fill('noor at home');
  await page.getByRole('button', { name: 'Save player' }).tap();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([
    "Enter the player's name.",
    'The date of birth is in the future.',
    'Enter an e-mail address, like name@example.org.',
  ]);
  await expect(page.getByLabel('E-mail (optional)')).toHaveValue('noor at home');
  await expectAccessible(page);

  await page.getByLabel('Name', { exact: true }).fill('Noor Haddad');
  await page.getByLabel('Date of birth').fill('2010-05-06');
  await page.getByLabel('E-mail (optional)').fill(' ');
  await page.getByRole('button', { name: 'Save player' }).tap();
  await expect(page.getByRole('button', { name: /Noor Haddad/ })).toBeVisible();
  await restart(page);
  await expect(page.getByRole('button', { name: /Noor Haddad/ })).toBeVisible();

  await goOnline(page);
  await expect
    .poll(() => club.read((rows) => rows.all('players')))
    .toMatchObject([{ name: 'Noor Haddad', dob: '2010-05-06', email: null, position: null }]);
});

test("the list finds names whatever the accents, and shows each latest seal's average", async ({
  club,
  phoneOf,
}) => {
  const leo = await club.addPlayer('Léo Müller', { position: 'Fly-half' });
  await club.addPlayer('Søren Holm');
  await addSeal(club, leo, [1, 1, 1, 1, 1, 1]);
  await addSeal(club, leo, [4, 3, 3, 4, 4, 5]);
  const page = await phoneOf(club.admin, '/players');
  const search = page.getByRole('searchbox', { name: 'Search players' });
  await expect(page.getByRole('button', { name: /Søren Holm.*Not evaluated yet/ })).toBeVisible();
  await expectAccessible(page);

  await search.fill('MULLER leo');
  await expect(page.getByRole('button', { name: /Léo Müller.*Pillar average 3.8/ })).toBeVisible();
  await expect(page.getByText('Søren Holm')).toBeHidden();
  await search.fill('nobody');
  await expect(page.getByText('No player found')).toBeVisible();
});

test("an edit leaves alone a colleague's change that arrived while the form was open", async ({
  club,
  phoneOf,
}) => {
  const id = await club.addPlayer('Tom Reily', { position: 'Wing' });
  const stored = () => club.read((rows) => rows.get('players', id));
  const page = await phoneOf(club.admin, `/players/${id}`);
  await page.getByRole('button', { name: 'Details and sharing' }).tap();
  await page.getByRole('button', { name: 'Edit details' }).tap();
  await page.getByLabel('Name', { exact: true }).fill('Tom Reilly');

  const tom = (await stored())!;
  await club.run(await club.addCoach('Jo Marsh'), editPlayer(tom, { ...tom, position: 'Centre' }));
  await expect(page.getByText(/^Centre · /)).toBeVisible();
  await page.getByRole('button', { name: 'Save player' }).tap();

  await expect.poll(stored).toMatchObject({ name: 'Tom Reilly', position: 'Centre' });
});

test('an archived player leaves the list, and can be found and brought back', async ({
  club,
  phoneOf,
}) => {
  await club.addPlayer('Kofi Boateng');
  await club.addPlayer('Rory Quinn');
  const page = await phoneOf(club.admin, '/players');
  const rory = page.getByRole('button', { name: /Rory Quinn/ });
  await rory.tap();
  await page.getByRole('button', { name: 'Details and sharing' }).tap();
  await page.getByRole('button', { name: 'Archive player' }).tap();
  await page.getByRole('button', { name: 'Archive', exact: true }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByRole('heading', { name: '1 player' })).toBeVisible();
  await expect(rory).toBeHidden();

  await page.getByRole('searchbox').fill('quinn');
  await expect(rory).toBeVisible();
  await page.getByRole('button', { name: 'Clear search' }).tap();
  await page.getByRole('tab', { name: 'Archived' }).tap();
  await rory.tap();
  await page.getByRole('button', { name: 'Bring back' }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByRole('heading', { name: '2 players' })).toBeVisible();
});

test('the squad grid sets players against pillars, and sorts by any of them', async ({
  club,
  phoneOf,
}) => {
  await addSeal(club, await club.addPlayer('Ana Silva'), [2, 5, 3, 3, 3, 3]);
  await addSeal(club, await club.addPlayer('Bea Jones'), [5, 2, 3, 3, 3, 3]);
  await club.addPlayer('Abi New');
  const page = await phoneOf(club.admin, '/players');
  await page.getByRole('button', { name: 'Squad grid' }).tap();
  const lines = page.getByRole('button', { name: /: (Skills \d|not evaluated)/ });
  await expect(lines).toHaveText([/^Abi New/, /^Ana Silva.*253333$/, /^Bea Jones.*523333$/]);
  await expect(page.getByRole('img', { name: 'Skills: squad mean 3.5' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Skills' }).tap();
  await expect(lines).toHaveText([/^Bea/, /^Ana/, /^Abi/]);
  await lines.first().tap();
  await expect(page.getByRole('heading', { name: 'Bea Jones', level: 1 })).toBeVisible();
});

import { expect, expectAccessible, test } from './support/fixtures';
import { chooseFile, pasteList, setColumn } from './support/lists';

const registrations = [
  'Name\tEmail\tChild\tBorn\tTeam\tRole',
  'Eva Müller\teva@example.org\tLéo Müller\t04/03/2016\tU10\tPlayer',
  'Ama Boateng\tama@example.org\tKofi Boateng\t05/06/2018\tU8\tPlayer',
  'Pat Quinn\tpat@example.org\tRory Quinn\t31/02/2018\tU8\tPlayer',
  'Jo Hall\tjo@example.org\tMere Hall\t01/02/2017\tU9\tPlayer',
  'Al Rao\tal@example.org\tAl Rao\t01/02/1980\tU8\tCoach',
];

test('one list sets up a club: it asks, is corrected, and imports once', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, '/admin?tab=players');
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const answer = async () => {
    await chooseFile(page, registrations);
    await expect(button('Answer the question first')).toBeDisabled();
    await page.getByRole('radio', { name: 'Child' }).tap();
    await page.getByRole('radio', { name: 'Day first' }).tap();
  };
  await button('Import squad').tap();
  await answer();

  await expect(button('Correct or untick 1 row')).toBeDisabled();
  await expectAccessible(page);
  await button('Correct').tap();
  await page.getByRole('textbox', { name: 'Date of birth' }).fill('28/02/2018');
  await button('Save row').tap();
  await page.getByRole('checkbox', { name: 'Mere Hall' }).tap();
  await expect(page.getByText('Al Rao is listed as "Coach"')).toBeVisible();
  await button('Import 3 players').tap();
  await expect(page.getByRole('dialog')).toContainText('does not have U10, U8 yet');
  await button('Create and import').tap();

  await expect(page.getByRole('heading', { name: /^U(8|10)$/ })).toHaveText(['U8', 'U10']);
  const players = await club.read((rows) => rows.all('players'));
  expect(players.map(({ name, dob, email }) => [name, dob, email]).sort()).toEqual([
    ['Kofi Boateng', '2018-06-05', null],
    ['Léo Müller', '2016-03-04', null],
    ['Rory Quinn', '2018-02-28', null],
  ]);

  await button('Import squad').tap();
  await answer();
  await page.getByRole('checkbox', { name: 'Row 4' }).tap();
  await expect(page.getByText('Already in U10')).toBeVisible();
  await expect(button('Import 1 player')).toBeEnabled();
});

test('a paste in another language is read once its columns are set, and its players are not added twice by hand', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, '/admin/import');
  await chooseFile(page, ['x'.repeat(1024 * 1024)]);
  await expect(page.getByRole('alert')).toContainText('limit of 2 MB');

  await pasteList(page, ['Nom\tPrénom\tNée le', 'Garnier\tZoé\t23/11/2010']);
  await expect(page.getByRole('alert')).toContainText('Say which column holds the name');
  await setColumn(page, 'Nom', 'Last name');
  await setColumn(page, 'Prénom', 'First name');
  await setColumn(page, 'Née le', 'Date of birth');
  await page.getByRole('button', { name: 'Import 1 player' }).tap();
  await expect(page.getByRole('checkbox', { name: 'Zoé Garnier' })).toBeVisible();

  await page.goto('/players');
  await expect(page.getByText('Zoé Garnier')).toBeVisible();
  await page.getByRole('button', { name: 'Add player' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('zoe garnier');
  await expect(page.getByText('already has a Zoé Garnier, born 23 Nov 2010')).toBeVisible();
});

import { expect, test } from 'vitest';
import { openClub } from '../testing/open-club';

const squad = [
  'Name,DOB,Email,Position',
  'Léo Müller-Ash,23/11/2009,LEO@example.org,Prop',
  'Kofi Boateng,04/03/2010,,Wing',
];

function upload(club, path, lines, more = {}) {
  const file = { teamId: club.teamId, base64: Buffer.from(lines.join('\n')).toString('base64') };
  return club.call('POST', `/api/admin/${path}`, club.admin.token, { ...file, ...more });
}

const playersOf = (club) =>
  club.read((rows) =>
    rows
      .all('players')
      .map((player) => ({ ...player, team: rows.get('teams', player.teamId).name }))
      .sort((a, b) => a.name.localeCompare(b.name)),
  );

test('a preview changes nothing, and importing again, even at once, makes no duplicates', async () => {
  const club = await openClub();
  expect((await upload(club, 'import/preview', squad)).body.rows).toHaveLength(2);
  expect(await playersOf(club)).toEqual([]);

  await Promise.all([upload(club, 'import', squad), upload(club, 'import', squad)]);
  const teamId = await club.addTeam('Seniors');
  const respelt = ['Name;Date of birth', 'leo muller ash;2009-11-23'];
  expect((await upload(club, 'import', respelt, { teamId })).body).toEqual({ added: 0 });
  expect(await playersOf(club)).toMatchObject([
    { name: 'Kofi Boateng', dob: '2010-03-04', email: null, pathwayShared: false },
    { name: 'Léo Müller-Ash', dob: '2009-11-23', email: 'leo@example.org', teamId: club.teamId },
  ]);
});

test('a name is known again where a letter such as ø was typed plainly', async () => {
  const club = await openClub();
  await club.addPlayer('Søren Łuczak', { dob: '2009-11-23' });
  const plainly = ['Name,DOB', 'Soren Luczak,2009-11-23'];
  expect((await upload(club, 'import', plainly)).body).toEqual({ added: 0 });
});

test('one file sets up a club, and creates only the teams that the admin agreed to', async () => {
  const club = await openClub();
  await club.addTeam('U12');
  const lines = [
    'Name,DOB,Team,Role',
    'Ana Hall,2014-05-02,u-12,Player',
    'Ben Hall,2012-05-02,U14 Boys,Player',
    'Cal Hall,2012-06-02,u14 boys,Player',
    'Dee Hall,1980-05-02,Committee,Volunteer',
  ];
  const { newTeams } = (await upload(club, 'import/preview', lines)).body;
  expect(newTeams).toEqual(['U14 Boys']);
  expect((await upload(club, 'import', lines)).status).toBe(409);

  const teamless = [...lines, 'Eve Hall,2012-07-02,,Player'];
  expect((await upload(club, 'import', teamless, { newTeams, teamId: undefined })).status).toBe(
    400,
  );
  expect(await playersOf(club)).toEqual([]);

  await upload(club, 'import', lines, { newTeams, teamId: undefined });
  expect((await playersOf(club)).map(({ team }) => team)).toEqual(['U12', 'U14 Boys', 'U14 Boys']);
  expect(await club.read((rows) => rows.all('teams'))).toHaveLength(3);
});

test('one bad row imports nobody', async () => {
  const club = await openClub();
  const reply = await upload(club, 'import', [...squad, 'Rory Quinn,31/02/2010,,']);
  expect(reply).toMatchObject({ status: 400, body: { message: expect.stringMatching(/Row 4/) } });
  expect(await playersOf(club)).toEqual([]);
});

test('ambiguous dates wait for the order, and a namesake is pointed out', async () => {
  const club = await openClub();
  const lines = ['Name,DOB', 'Kofi Boateng,04/03/2010'];
  expect((await upload(club, 'import', lines)).status).toBe(400);
  await upload(club, 'import', lines, { answers: { dateOrder: 'month-first' } });
  expect(await playersOf(club)).toMatchObject([{ dob: '2010-04-03' }]);
  const answers = { dateOrder: 'day-first' };
  expect((await upload(club, 'import/preview', lines, { answers })).body.rows).toMatchObject([
    { row: 2, notes: [expect.stringContaining('born 2010-04-03')] },
  ]);
});

test('a file over 2 MB is refused', async () => {
  const club = await openClub();
  const reply = await upload(club, 'import', ['x'.repeat(2 * 1024 * 1024 + 3)]);
  expect(reply.body).toMatchObject({ message: expect.stringContaining('2 MB') });
});

import { writing } from '@gainline/shared/protocol/command';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import {
  addSharedPlayer,
  evaluate,
  openWindow,
  score,
  seal,
} from '../pathway/testing/pathway-club';
import { openClub } from '../testing/open-club';
import type { TestClub } from '../testing/test-club';

type Reply = Awaited<ReturnType<TestClub['call']>>;

const squad = [
  'Name,DOB,Email,Position',
  'Léo Müller-Ash,23/11/2009,LEO@example.org,Prop',
  'Kofi Boateng,04/03/2010,,Wing',
];

function upload(club: TestClub, path: string, lines: string[], more = {}): Promise<Reply> {
  const file = { teamId: club.teamId, base64: Buffer.from(lines.join('\n')).toString('base64') };
  return club.call('POST', `/api/admin/${path}`, club.admin.token, { ...file, ...more });
}

const playersOf = (club: TestClub): Promise<readonly object[]> =>
  club.read((rows) => [...rows.all('players')].sort((a, b) => a.name.localeCompare(b.name)));

test('a preview changes nothing, and importing again, even at once, makes no duplicates', async () => {
  const club = await openClub();
  expect((await upload(club, 'import/preview', squad)).body).toMatchObject({ known: [] });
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
  await upload(club, 'import', lines, { dateOrder: 'month-first' });
  expect(await playersOf(club)).toMatchObject([{ dob: '2010-04-03' }]);
  const preview = await upload(club, 'import/preview', lines, { dateOrder: 'day-first' });
  expect(preview.body).toMatchObject({
    notes: [{ row: 2, message: expect.stringContaining('born 2010-04-03') }],
  });
});

test('a file over 2 MB is refused', async () => {
  const club = await openClub();
  const reply = await upload(club, 'import', ['x'.repeat(2 * 1024 * 1024 + 3)]);
  expect(reply.body).toMatchObject({ message: expect.stringContaining('2 MB') });
});

test('the CSV holds sealed evaluations only, and no text in it can run as a formula', async () => {
  const club = await openClub();
  const summaries = ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '\r=1', '＝1', 'a";=1\n=2'];
  const playerId = await club.addPlayer('=HYPERLINK("x")');
  for (const summary of summaries) await evaluate(club, playerId, summary);
  await score(club, club.admin, await openWindow(club, await club.addPlayer('Still Open')));

  const { body } = await club.call('GET', '/api/admin/evaluations.csv', club.admin.token);
  const lines = parse<Record<string, string>>(String(body), { bom: true, columns: true });
  expect(lines).toHaveLength(6 * summaries.length);
  expect(lines[0]).toMatchObject({
    Player: `'=HYPERLINK("x")`,
    'Final band': '4',
    'Default band': '3',
    Summary: "'=1+1",
  });
  expect(lines.flatMap(Object.values).filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
});

test("a player's file holds their records, with no draft and no score before the seal", async () => {
  const club = await openClub();
  const jo = await club.addCoach('Jo Marsh');
  const { id } = await addSharedPlayer(club);
  await evaluate(club, await club.addPlayer('Tom Reilly'), 'About Tom');
  const windowId = await openWindow(club, id, [club.admin, jo]);
  await score(club, jo, windowId, { comment: 'Submitted words' });
  await score(club, jo, windowId, { comment: 'Draft words' }, false);
  await score(club, club.admin, windowId, { comment: 'Draft words' }, false);
  const record = async (): Promise<string> =>
    JSON.stringify(await club.call('GET', `/api/admin/players/${id}/record`, club.admin.token));

  expect(await record()).not.toMatch(/Submitted words|Draft words/);
  const payload = { id: windowId, change: 'close' } as const;
  await club.run(club.admin, writing({ table: 'windows', op: 'update', payload }));
  expect(await record()).not.toMatch(/Submitted words|Draft words/);
  await seal(club, windowId);
  expect(await record()).toMatch(/noor@example\.org.*Submitted words/);
  expect(await record()).not.toMatch(/Draft words|Tom/);
});

test('erasing a player takes their evaluations and their sign-in', async () => {
  const club = await openClub();
  const { id, token } = await addSharedPlayer(club);
  await evaluate(club, id, 'Calm.');
  expect((await club.call('DELETE', `/api/admin/players/${id}`, club.admin.token)).status).toBe(
    200,
  );
  expect(await club.read((rows) => [...rows.all('players'), ...rows.all('seals')])).toEqual([]);
  expect((await club.call('GET', '/api/pathway', token)).status).toBe(401);
});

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

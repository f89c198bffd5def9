import { randomUUID } from 'node:crypto';
import { recordScore } from '@gainline/shared/match/live-commands';
import { tableNames } from '@gainline/shared/protocol/tables';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { syncRequest } from '../testing/api-client';
import { openGuardedClub, outsiders, type GuardedClub } from '../testing/guarded-club';
import { openSocket } from '../testing/sockets';

let guarded: GuardedClub;
beforeAll(async () => {
  guarded = await openGuardedClub();
  await guarded.club.listen();
  // Just after a restore is when the server takes the most from phones.
  const { db, now } = guarded.club.services;
  await db.updateTable('ledgers').set({ restoredAt: now() }).execute();
});
afterAll(() => guarded.club.close());

/** Every coach of a program reads these. The other tables belong to a team or a person. */
const programWide = [
  'programs',
  'users',
  'teams',
  'standards',
  'seasons',
  'fitnessTests',
  'libraryDrills',
];

/** Every way of writing the guarded row, a row beside it, or the row moved to the writer's team. */
function writesTo(row: object, ownTeamId: string) {
  const edits = {
    name: 'Mine',
    title: 'Mine',
    text: 'Mine',
    role: 'admin',
    read: true,
    published: true,
  };
  const changed = {
    ...row,
    ...edits,
    change: 'takeOver',
    basedOn: 0,
    updatedAt: guarded.club.clock.now(),
  };
  return [changed, { ...changed, id: randomUUID() }, { ...changed, teamId: ownTeamId }].flatMap(
    (payload) => ['insert', 'update', 'restore'].map((op) => ({ op, payload })),
  );
}

test.for(tableNames)('no outsider reads or writes a guarded row of %s', async (table) => {
  const { club, otherCoach, rival, rows, secrets, tokenOf, readRows } = guarded;
  const row = rows[table].find(({ coachIds }) => !coachIds?.includes(otherCoach.userId));
  const ownTeamId = rows.teams.find(({ id }) => id !== club.teamId).id;
  const sync = async (outsider, userId: string, writes = []) => {
    const stamp = club.clock.now() + 1000;
    const entries = writes.map((write) => ({ ...write, id: randomUUID(), table, stamp }));
    return club.call('POST', '/api/sync', await tokenOf(outsider), syncRequest(userId, entries));
  };
  const writes = writesTo(row, ownTeamId);

  for (const outsider of ['nobody', 'player']) {
    expect((await sync(outsider, club.admin.userId, writes)).status).toBe(401);
  }

  const pulled = (await sync('otherCoach', otherCoach.userId)).body.rows;
  const pulledByRival = (await sync('otherAdmin', rival.admin.userId)).body.rows;
  expect(JSON.stringify(pulled[table] ?? []).includes(row.id)).toBe(programWide.includes(table));
  expect(JSON.stringify([pulled, pulledByRival])).not.toMatch(secrets);
  expect(JSON.stringify(pulledByRival)).not.toContain(club.programId);

  const byRival = await sync('otherAdmin', rival.admin.userId, writes);
  const byColleague = await sync('otherCoach', otherCoach.userId, writes);
  expect([byRival.status, byColleague.status]).toEqual([200, 200]);
  expect(JSON.stringify([byRival, byColleague])).not.toMatch(secrets);
  if (!programWide.includes(table)) {
    const isEditOfNothing = ({ op, payload }) => op === 'update' && payload.id !== row.id;
    const verdicts = byColleague.body.verdicts.filter((_, at) => !isEditOfNothing(writes[at]));
    for (const verdict of verdicts) expect(verdict.code).toBe('forbidden');
  }
  expect(await readRows()).toEqual(rows);
  expect(club.faults).toEqual([]);
});

test.for([
  ['/', ['otherCoach', 'otherAdmin']],
  ['/pathway', ['player']],
  ['/live', outsiders],
  ['/elsewhere', []],
])(
  'an outsider at the socket %s hears nothing of the team, and changes nothing',
  async ([path, admitted]) => {
    const { club, matchId, player, tokenOf, readRows } = guarded;
    const { publicUrl } = club.services.settings;
    const before = await readRows();
    const { liveSlug } = before.matches[0];
    const sockets = await Promise.all(
      outsiders.map(async (outsider) =>
        openSocket(publicUrl + path, { token: await tokenOf(outsider), slug: matchId }),
      ),
    );
    const insiders = [
      await openSocket(publicUrl, { token: club.admin.token }),
      await openSocket(`${publicUrl}/pathway`, { token: player.token }),
    ];
    expect(outsiders.filter((_, index) => sockets[index].admitted)).toEqual(admitted);

    for (const { socket } of sockets) {
      for (const event of ['matchAction', 'report', 'changed', 'join']) {
        socket.emit(event, { liveSlug, matchId, type: 'try', side: 'them' }).emit(event, null);
      }
    }
    const follower = await openSocket(`${publicUrl}/live`, { slug: liveSlug });
    expect(await readRows()).toEqual(before);

    await club.clock.advance(60_000);
    await club.run(club.admin, recordScore(matchId, 'try', 'us'));
    await club.run(club.admin, () => [
      [{ table: 'players', op: 'update', payload: { id: player.id, position: path } }],
    ]);
    const score = {
      us: 5 * (await readRows()).matchActions.filter(({ type }) => type === 'try').length,
      them: 0,
    };
    await vi.waitFor(() => {
      for (const { heard } of insiders) expect(heard[0]?.[0]).toBe('changed');
      expect(follower.heard.at(-1)).toMatchObject(['report', { score }]);
    }, 20_000);
    // A team-mate's pathway shows the score, so the try nudges them. Another player's edit does not.
    const nudges = path === '/pathway' ? [['changed']] : [];
    await vi.waitFor(() => expect(sockets.flatMap(({ heard }) => heard)).toEqual(nudges), 20_000);
    expect(club.faults).toEqual([]);
  },
);

import { randomUUID } from 'node:crypto';
import { pathwaySchema, type Pathway } from '@gainline/shared/pathway/pathway';
import { writing, type Write } from '@gainline/shared/protocol/command';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { openClub } from '../testing/open-club';
import type { TestClub } from '../testing/test-club';
import {
  addSharedPlayer,
  allAt,
  evaluate,
  noor,
  openWindow,
  publish,
  score,
  seal,
  setSharing,
} from './testing/pathway-club';

const HOUR = 3_600_000;
const tom = { email: 'tom@example.org', dob: '1999-01-01' };

async function pathwayOf(club: TestClub, { token }: { token: string }): Promise<Pathway> {
  const { body } = await club.call('GET', '/api/pathway', token);
  expect(pathwaySchema.parse(body)).toEqual(body);
  return body as Pathway;
}

function newEvent(teamId: string, title: string, start: number, id = randomUUID()): Write {
  const event = { id, teamId, title, start, end: start + HOUR, location: null, cancelled: false };
  return { table: 'events', op: 'insert', payload: { ...event, type: 'match' } };
}

test('a player sees their own published evaluations, and nothing behind them', async () => {
  const club = await openClub();
  const jo = await club.addCoach('Jo Marsh');
  const player = await addSharedPlayer(club);
  const teammate = await addSharedPlayer(club, 'Tom Reilly', tom);
  await publish(club, await evaluate(club, teammate.id, 'SECRET about Tom'));
  await evaluate(club, player.id, 'SECRET not published');

  const id = await openWindow(club, player.id, [club.admin, jo]);
  const [pillar, sub] = [defaultPillars[0]!.key, defaultPillars[0]!.subAttributes[0]!.key];
  await score(club, jo, id, { comment: 'SECRET comment', subAttributes: { [sub]: 2 } });
  await score(club, club.admin, id, { subAttributes: { [sub]: 3 } });
  await seal(club, id, { summary: 'Calm.', overrideReasons: { [pillar]: 'SECRET reason' } });
  await publish(club, id);

  const pathway = await pathwayOf(club, player);
  expect(pathway.evaluations).toEqual([
    {
      id,
      standardVersion: 1,
      closedAt: expect.any(Number),
      sealedAt: expect.any(Number),
      finalBands: allAt(4),
      subAttributeBands: { [sub]: 3 },
      summary: 'Calm.',
      takes: [],
    },
  ]);
  expect(pathway.notifications).toMatchObject([{ refId: id, read: false }]);
  expect(JSON.stringify(pathway)).not.toMatch(
    new RegExp(`SECRET|Reilly|Marsh|${teammate.id}|${jo.userId}`),
  );
});

test("a player sees their team's events and their own minutes, with no teammate or live link", async () => {
  const club = await openClub();
  const player = await addSharedPlayer(club);
  const starter = await club.addPlayer('Tom Reilly');
  const seniors = await club.addTeam('Seniors', [club.admin]);
  const [id, now, liveSlug] = [randomUUID(), club.services.now(), 'ab'.repeat(16)];
  const sheet = [
    { playerId: starter, shirt: 10, starts: true },
    { playerId: player.id, shirt: 22, starts: false },
  ];
  await club.run(
    club.admin,
    writing(
      newEvent(club.teamId, 'Next week', now + 168 * HOUR),
      newEvent(seniors, "Another team's", now + 168 * HOUR),
      newEvent(club.teamId, 'Today', now, id),
      { table: 'matches', op: 'insert', payload: { id, eventId: id, opponent: 'Oak', liveSlug } },
      { table: 'matches', op: 'update', payload: { id, sheet } },
    ),
  );
  const seen = { lineup: [starter], sentOff: [] };
  for (const tap of [
    { type: 'clock', clockKind: 'start' },
    { type: 'try' },
    { type: 'sub', playerOffId: starter, playerOnId: player.id, seen },
    { type: 'clock', clockKind: 'end' },
  ] as const) {
    const payload = { ...tap, id: randomUUID(), matchId: id, atSec: 0, deviceId: id };
    await club.run(
      club.admin,
      writing({ table: 'matchActions', op: 'insert', payload: { ...payload, side: 'us' } }),
    );
    await club.clock.advance(HOUR / 6);
  }
  await club.clock.advance(HOUR);

  const pathway = await pathwayOf(club, player);
  expect(pathway.schedule.map(({ title }) => title)).toEqual(['Next week']);
  expect(pathway.matches).toMatchObject([
    { opponent: 'Oak', score: { us: 5, them: 0 }, played: { shirt: 22, minutes: 10 } },
  ]);
  expect(JSON.stringify(pathway)).not.toMatch(new RegExp(`Reilly|${starter}|${liveSlug}`));
});

test('with sharing off every route says only "Not shared", until it is on again', async () => {
  const club = await openClub();
  const player = await addSharedPlayer(club);
  const evaluationId = await evaluate(club, player.id, 'Calm.');
  await publish(club, evaluationId);
  await setSharing(club, player.id, null);

  const notShared = { status: 403, body: { code: 'notShared', message: 'Not shared' } };
  const body = { id: randomUUID(), evaluationId, text: 'Hi', dueDate: null, note: null, ids: [] };
  expect(await club.call('GET', '/api/pathway', player.token)).toEqual(notShared);
  for (const path of ['takes', 'goals', 'requests', 'read']) {
    expect(await club.call('POST', `/api/pathway/${path}`, player.token, body)).toEqual(notShared);
  }
  await setSharing(club, player.id, noor.email);
  expect((await pathwayOf(club, player)).evaluations).toHaveLength(1);
});

test.each([
  [{ email: 'new@example.org' }, 401],
  [{ dob: '2001-05-18' }, 401],
  [{ archived: true }, 403],
  [{ position: 'Wing' }, 200],
])('after a coach sets %o, the signed-in player gets %i', async (change, status) => {
  const club = await openClub();
  const { id, token } = await addSharedPlayer(club);
  await club.run(
    club.admin,
    writing({ table: 'players', op: 'update', payload: { id, ...change } }),
  );
  expect((await club.call('GET', '/api/pathway', token)).status).toBe(status);
});

test.each([
  ['takes', 10],
  ['goals', 5],
  ['requests', 1],
] as const)('%s are safe to resend, stay their own, and stop at %i', async (table, limit) => {
  const club = await openClub();
  const player = await addSharedPlayer(club);
  const teammate = await addSharedPlayer(club, 'Tom Reilly', tom);
  const evaluationId = await evaluate(club, player.id, 'Calm.');
  await publish(club, evaluationId);
  const send = async (id: string, token = player.token): Promise<number> => {
    const body = { id, evaluationId, text: 'Mine', dueDate: null, note: 'Mine' };
    const forged = { playerId: teammate.id, status: 'active' };
    return (await club.call('POST', `/api/pathway/${table}`, token, { ...body, ...forged })).status;
  };

  const first = randomUUID();
  expect(await Promise.all([send(first), send(first)])).toEqual([200, 200]);
  expect(await send(first, teammate.token)).toBe(409);
  const held = await club.read((rows) => rows.all(table));
  expect(held).toMatchObject([{ id: first, playerId: player.id }]);
  expect(held).not.toMatchObject([{ status: 'active' }]);

  for (let count = 1; count < limit; count++) expect(await send(randomUUID())).toBe(200);
  expect(await send(randomUUID())).toBe(409);
  expect(await send(first)).toBe(200);
});

test('a take holds 1,000 characters, and goes only on your own published evaluation', async () => {
  const club = await openClub();
  const player = await addSharedPlayer(club);
  const teammate = await addSharedPlayer(club, 'Tom Reilly', tom);
  const [own, theirs] = [
    await evaluate(club, player.id, ''),
    await evaluate(club, teammate.id, ''),
  ];
  await publish(club, theirs);
  const send = async (evaluationId: string, length: number): Promise<number> => {
    const take = { id: randomUUID(), evaluationId, text: 'a'.repeat(length) };
    return (await club.call('POST', '/api/pathway/takes', player.token, take)).status;
  };

  expect([await send(own, 5), await send(theirs, 5)]).toEqual([404, 404]);
  await publish(club, own);
  expect([await send(own, 1001), await send(own, 1000)]).toEqual([400, 200]);
});

test('a player hears that their goal was accepted, and can mark only their own news read', async () => {
  const club = await openClub();
  const player = await addSharedPlayer(club);
  const id = randomUUID();
  await club.call('POST', '/api/pathway/goals', player.token, { id, text: 'Kick', dueDate: null });
  const payload = { id, status: 'active' } as const;
  await club.run(club.admin, writing({ table: 'goals', op: 'update', payload }));

  const ids = await club.read((rows) => rows.all('notifications').map((each) => each.id));
  await club.call('POST', '/api/pathway/read', player.token, { ids });
  expect((await pathwayOf(club, player)).notifications).toMatchObject([{ refId: id, read: true }]);
  const read = await club.read((rows) => rows.all('notifications').filter((each) => each.read));
  expect(read.map(({ recipientId }) => recipientId)).toEqual([player.id]);
});

test("publishing, events, goals and erasure nudge the player's socket, which a coach's token cannot open", async () => {
  const club = await openClub();
  const player = await addSharedPlayer(club);
  const id = await evaluate(club, player.id, 'Calm.');
  const url = await club.listen();
  const connect = (token: string): ReturnType<typeof io> => {
    const socket = io(`${url}/pathway`, { transports: ['websocket'], auth: { token } });
    onTestFinished(() => void socket.close());
    return socket;
  };
  const next = (socket: ReturnType<typeof io>, event: string): Promise<unknown[]> =>
    new Promise((resolve) => socket.once(event, (...message) => resolve(message)));

  expect(await next(connect(club.admin.token), 'connect_error')).toEqual([expect.any(Error)]);
  const socket = connect(player.token);
  await next(socket, 'connect');
  const [message] = await Promise.all([next(socket, 'changed'), publish(club, id)]);
  expect(message).toEqual([]);
  const [eventId, goalId] = [randomUUID(), randomUUID()];
  const training = { id: eventId, teamId: club.teamId, type: 'training', title: 'Rucks' };
  for (const write of [
    {
      table: 'events',
      op: 'insert',
      payload: { ...training, start: 1, end: 2, location: null, cancelled: false },
    },
    { table: 'events', op: 'update', payload: { id: eventId, cancelled: true } },
    {
      table: 'goals',
      op: 'insert',
      payload: { id: goalId, playerId: player.id, text: 'Kick', dueDate: null },
    },
    { table: 'goals', op: 'update', payload: { id: goalId, status: 'achieved' } },
  ]) {
    await Promise.all([next(socket, 'changed'), club.run(club.admin, writing(write))]);
  }
  const erased = club.call('DELETE', `/api/admin/players/${player.id}`, club.admin.token);
  expect(await Promise.all([next(socket, 'changed'), erased])).toMatchObject([[], { status: 200 }]);
});

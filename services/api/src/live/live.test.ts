import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { recordClock, recordScore, recordSubs } from '@gainline/shared/match/live-commands';
import { replaceLiveLink } from '@gainline/shared/match/setup-commands';
import { writing } from '@gainline/shared/protocol/command';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connectPostgres } from '../db/open-database';
import { createServer } from '../http/server';
import { Workspace } from '../ledger/workspace';
import { openClub } from '../testing/open-club';
import { addTestMatch } from '../testing/test-match';

const HOUR = 3_600_000;
const soon = (check) => vi.waitFor(check, { timeout: 20_000 });

function connect(address, auth) {
  const socket = io(address, { auth, transports: ['websocket'], forceNew: true });
  onTestFinished(() => void socket.disconnect());
  const heard = { socket, reports: [], dismissed: false };
  socket.on('report', (report) => heard.reports.push(report));
  socket.on('disconnect', (reason) => (heard.dismissed = reason === 'io server disconnect'));
  return heard;
}

async function follow(server, slug) {
  const follower = connect(`${server}/live`, { slug });
  await soon(() => expect(follower.reports).not.toHaveLength(0));
  return follower;
}

test('a follower hears each score of that match, and of no other', async () => {
  const club = await openClub();
  const [match, other] = [await addTestMatch(club), await addTestMatch(club)];
  const { reports } = await follow(await club.listen(), match.slug);
  expect(reports[0]).toMatchObject({ opponent: 'Oakmere', status: 'scheduled' });

  await club.run(club.admin, recordScore(other.id, 'penalty', 'them'));
  await club.run(club.admin, recordScore(match.id, 'try', 'us'));
  await soon(() => expect(reports.at(-1)).toMatchObject({ score: { us: 5 }, status: 'live' }));
  expect(reports.filter(({ score }) => score.them > 0)).toEqual([]);
  expect(reports.at(-1).version).toBeGreaterThan(reports[0].version);
});

test('a child is only ever a shirt number, and no scorer or injury is named, in the page, the JSON and the socket', async () => {
  const club = await openClub();
  const child = await club.addPlayer('Ellis Morgan', { dob: '2009-01-10' });
  const adult = await club.addPlayer('Noor Haddad', { dob: '2009-01-09' });
  const match = await addTestMatch(club, { playerIds: [child, adult], starters: 1 });
  await club.run(club.admin, recordScore(match.id, 'try', 'us', adult));
  await club.run(
    club.admin,
    recordSubs(match.id, [{ playerOffId: child, playerOnId: adult, reason: 'head' }]),
  );

  const { reports } = await follow(await club.listen(), match.slug);
  expect(reports[0].subs).toEqual([{ time: '0:00', off: 'No. 1', on: 'No. 2 Noor Haddad' }]);
  expect(reports[0].scores).toEqual([
    { time: '0:00', name: 'Try', side: 'us', score: { us: 5, them: 0 } },
  ]);
  const page = await club.call('GET', `/live/${match.slug}`);
  const json = await club.call('GET', `/api/live/${match.slug}`);
  for (const sent of [page, json, reports].map((each) => JSON.stringify(each))) {
    expect(sent).toContain('Haddad');
    expect(sent).not.toMatch(new RegExp(`Ellis|Morgan|[Ii]njur|reason|2009-|${child}|${adult}`));
  }
});

test('a link stays with its match when another program copies the slug', async () => {
  const club = await openClub();
  const match = await addTestMatch(club);
  const rival = await club.addProgram('Rivals', 'Pat Rival');
  const copy = { id: randomUUID(), teamId: rival.teamId, title: 'Copy', opponent: 'Copycats' };
  await club.run(
    rival.admin,
    createEvent({ ...copy, type: 'match', start: 1, end: 2, location: null }),
  );
  await club.run(
    rival.admin,
    writing({ table: 'matches', op: 'update', payload: { id: copy.id, liveSlug: match.slug } }),
  );
  expect((await club.call('GET', `/api/live/${match.slug}`)).body.opponent).toBe('Oakmere');

  await club.run(club.admin, replaceLiveLink(match.id));
  expect((await club.call('GET', `/api/live/${match.slug}`)).status).toBe(404);
});

test('any number of followers joining cost one reading of the match', async () => {
  const club = await openClub();
  const match = await addTestMatch(club);
  const server = await club.listen();
  const read = vi.spyOn(Workspace.prototype, 'read');
  onTestFinished(() => read.mockRestore());
  await Promise.all(Array.from({ length: 50 }, () => follow(server, match.slug)));
  await club.call('GET', `/live/${match.slug}`);
  expect(read).toHaveBeenCalledTimes(1);
});

test('a replaced link stops working at once, for those already following too', async () => {
  const club = await openClub();
  const match = await addTestMatch(club);
  const server = await club.listen();
  const follower = await follow(server, match.slug);

  await club.run(club.admin, replaceLiveLink(match.id));
  await club.run(club.admin, recordScore(match.id, 'try', 'us'));
  const latecomer = connect(`${server}/live`, { slug: match.slug });
  await soon(() => expect([follower.dismissed, latecomer.dismissed]).toEqual([true, true]));
  expect([follower.reports.at(-1).score.us, latecomer.reports]).toEqual([0, []]);
  expect((await club.call('GET', `/live/${match.slug}`)).status).toBe(404);
  const slug = await club.read((rows) => rows.get('matches', match.id).liveSlug);
  expect((await club.call('GET', `/api/live/${slug}`)).body.score.us).toBe(5);
});

test.each([
  ['full time', 1, (id) => recordClock(id, 'end'), 25],
  ['the scheduled end, if nobody ended it', 1, (id) => recordScore(id, 'try', 'us'), 26],
  ['the last action, if that came later', 5, (id) => recordScore(id, 'try', 'us'), 29],
])('a link expires 24 hours after %s', async (_, tappedAt, command, expiresAt) => {
  const club = await openClub();
  const kickOff = club.clock.time;
  const match = await addTestMatch(club);
  club.clock.time = kickOff + tappedAt * HOUR;
  await club.run(club.admin, command(match.id));

  club.clock.time = kickOff + expiresAt * HOUR - 1;
  expect((await club.call('GET', `/live/${match.slug}`)).status).toBe(200);
  club.clock.time += 1;
  const { status, body } = await club.call('GET', `/live/${match.slug}`);
  expect([status, body.includes('expired'), body.includes('Oakmere')]).toEqual([410, true, false]);
  expect((await club.call('GET', `/api/live/${match.slug}`)).status).toBe(410);
});

test('a coach’s emit repeats the stored match, whatever it claims', async () => {
  const club = await openClub();
  const match = await addTestMatch(club);
  const server = await club.listen();
  const { reports } = await follow(server, match.slug);
  const { socket } = connect(server, { token: club.admin.token });
  const heardBefore = reports.length;
  socket.emit('matchAction', null);
  socket.emit('matchAction', { liveSlug: match.slug, score: { us: 99 } });
  await soon(() => expect(reports.length).toBeGreaterThan(heardBefore));
  expect(reports.at(-1).score).toEqual({ us: 0, them: 0 });
  expect(club.faults).toEqual([]);
});

test('the page keeps text as text, turns search engines away, and is under 30 kB before fonts', async () => {
  const club = await openClub();
  const match = await addTestMatch(club, { opponent: '"><b>Oak & Co' });
  const page = await club.app.inject(`/live/${match.slug}`);
  expect(page.body).not.toContain('<b>Oak');
  expect(page.headers['x-robots-tag']).toContain('noindex');

  const names = ['page.css', 'page.js', 'socket.io.js'];
  const assets = await Promise.all(names.map((name) => club.app.inject(`/live/assets/${name}`)));
  expect(assets.map((asset) => asset.statusCode)).toEqual([200, 200, 200]);
  const sizes = [page, ...assets].map(({ rawPayload }) => gzipSync(rawPayload).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(30_000);
});

// Only PostgreSQL can be shared between servers.
if (process.env.TEST_DATABASE_URL) {
  test('a try and a new link sent to one server reach a follower on another', async () => {
    const club = await openClub();
    const match = await addTestMatch(club);
    const database = connectPostgres(club.database.url);
    const other = await createServer({ ...club.services, ...database, commitListeners: new Set() });
    onTestFinished(() => other.close().then(() => database.db.destroy()));
    const follower = await follow(await other.listen({ port: 0, host: '127.0.0.1' }), match.slug);

    await club.run(club.admin, recordScore(match.id, 'try', 'us'));
    await soon(() => expect(follower.reports.at(-1).score.us).toBe(5));
    await club.run(club.admin, replaceLiveLink(match.id));
    await soon(() => expect(follower.dismissed).toBe(true));
  });
}

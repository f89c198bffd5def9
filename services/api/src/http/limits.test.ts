import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { writing } from '@gainline/shared/protocol/command';
import { syncLimits } from '@gainline/shared/protocol/limits';
import { PROTOCOL_VERSION } from '@gainline/shared/protocol/sync';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import { goodSignal, TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newPlayerEntry, syncRequest } from '../testing/api-client';
import { openClub } from '../testing/open-club';
import type { TestClub } from '../testing/test-club';

async function send(club: TestClub, payload: string | Buffer, headers = {}, url = '/api/sync') {
  const usual = { authorization: `Bearer ${club.admin.token}`, 'content-type': 'application/json' };
  const reply = await club.app.inject({
    method: 'POST',
    url,
    payload,
    headers: { ...usual, ...headers },
  });
  expect(club.faults).toEqual([]);
  return { status: reply.statusCode, ...reply.json() };
}

const requestWith = (club: TestClub, fields: object) =>
  JSON.stringify({ ...syncRequest(club.admin.userId), ...fields });

const GZIP = { 'content-encoding': 'gzip' };
const tooLarge = { status: 413, code: 'tooLarge' };

test('a body is measured after it is decompressed', async () => {
  const club = await openClub();
  const ofSize = (bytes: number) => gzipSync(requestWith(club, {}).padEnd(bytes));

  expect(await send(club, ofSize(syncLimits.bodyBytes), GZIP)).toMatchObject({ status: 200 });
  expect(await send(club, ofSize(syncLimits.bodyBytes + 1), GZIP)).toMatchObject(tooLarge);
  expect(await send(club, ofSize(256 * 1024 + 1), GZIP, '/api/sign-in')).toMatchObject(tooLarge);
});

test.each([
  ['is not JSON', '{"protocol":', {}, 400],
  ['is not gzip, though it says so', '{}', GZIP, 400],
  ['is gzip cut short', gzipSync('{"protocol":1}').subarray(0, 15), GZIP, 400],
  ['is not an object', 'null', {}, 400],
  ['sets a prototype', '{"__proto__":{}}', {}, 400],
  ['comes from a form', '{}', { 'content-type': 'text/plain' }, 415],
])('a body that %s is refused, and is no fault of the server', async (_, body, headers, status) => {
  expect(await send(await openClub(), body, headers)).toMatchObject({ status, code: 'invalid' });
});

test('deep nesting and a flood of values are refused, but brackets in text are just text', async () => {
  const club = await openClub();
  const entry = newPlayerEntry(club.teamId, `\\"${'['.repeat(70)}`);

  expect((await send(club, '['.repeat(1e6))).message).toBe('Nest at most 32 levels deep.');
  expect((await send(club, `[${'0,'.repeat(2e6)}0]`)).message).toMatch(/at most \d+ values/);
  expect((await send(club, requestWith(club, { groups: [[entry]] }))).verdicts).toMatchObject([
    { status: 'applied' },
  ]);
});

test('too many entries are refused before any is read', async () => {
  const club = await openClub();
  const tooMany = Array(syncLimits.entries + 1).fill(0);

  for (const fields of [{ groups: tooMany }, { groups: [tooMany] }, { unsent: tooMany }]) {
    expect(await send(club, requestWith(club, fields))).toMatchObject(tooLarge);
  }
});

test('text past its limit refuses its own entry, and the rest of the batch lands', async () => {
  const club = await openClub();
  const groups = ['x'.repeat(81), 'Kit\0', 'Kit Rao'].map((name) => [
    newPlayerEntry(club.teamId, name),
  ]);

  expect((await send(club, requestWith(club, { groups }))).verdicts).toMatchObject([
    { status: 'refused', message: 'Use at most 80 characters.' },
    { status: 'refused', code: 'invalid' },
    { status: 'applied' },
  ]);
});

test('an app of another version is told which side to update', async () => {
  const club = await openClub();
  const speaking = (protocol: number) => send(club, JSON.stringify({ protocol }));

  expect(await speaking(PROTOCOL_VERSION - 1)).toMatchObject({ status: 426, code: 'appTooOld' });
  expect(await speaking(PROTOCOL_VERSION + 1)).toMatchObject({ status: 426, code: 'serverTooOld' });
});

test('an app that is told to update keeps its outbox, and sends it once it has', async () => {
  const club = await openClub();
  const phone = await TestPhone.of(club, club.admin);
  await phone.tap(writing(newPlayerEntry(club.teamId, 'Kit Rao')));
  phone.network = (_, request) =>
    club.call('POST', '/api/sync', club.admin.token, { ...request, protocol: 1 });
  await phone.sync();
  expect(phone.engine.status).toMatchObject({ pending: 1, connection: { state: 'outdated' } });

  phone.network = goodSignal;
  await phone.sync();
  expect(await club.read((rows) => rows.all('players'))).toMatchObject([{ name: 'Kit Rao' }]);
});

test('an honest queue past both the entry and the size limit drains, with no refusal', async () => {
  const club = await openClub();
  const phone = await TestPhone.of(club, club.admin);
  const id = randomUUID();
  const event = { id, teamId: club.teamId, title: 'Training', start: 1, end: 2, location: null };
  await phone.tap(createEvent({ ...event, type: 'training' }));
  const drill = { id, name: 'Ruck', minutes: 5, points: '球'.repeat(1000), equipment: null };
  const blocks = Array(12).fill({ id, name: 'Contact', drills: Array(12).fill(drill) });
  const plan = { id, eventId: id, title: 'Plan', blocks, basedOn: 0 };
  for (let save = 0; save < 40; save++) {
    await phone.tap(writing({ table: 'sessions', op: 'insert', payload: plan }));
  }
  for (let tap = 0; tap < 25; tap++) {
    await phone.tap(() => Array.from({ length: 500 }, () => [newPlayerEntry(club.teamId, 'Kit')]));
  }
  expect(Buffer.byteLength(JSON.stringify(plan)) * 40).toBeGreaterThan(syncLimits.bodyBytes);

  await phone.sync();

  expect(phone.engine.status.pending).toBe(0);
  expect(phone.replies.filter((reply) => 'code' in reply)).toEqual([]);
  expect(await club.read((rows) => rows.all('players').length)).toBe(12_500);
});

test('a coach past the rate limit waits a minute and loses nothing, and others carry on', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const club = await openClub();
  const phone = await TestPhone.of(club, club.admin);
  for (let sent = 0; sent < syncLimits.requestsPerMinute; sent++) await send(club, '{');

  await phone.tap(writing(newPlayerEntry(club.teamId, 'Kit Rao')));
  await phone.sync();
  expect(phone.replies.at(-1)).toMatchObject({ code: 'tooFast' });
  expect(phone.engine.status.pending).toBe(1);
  const colleague = await TestPhone.of(club, await club.addCoach('Jo Marsh'));
  expect(colleague.engine.status.connection.state).toBe('online');

  vi.advanceTimersByTime(60_000);
  await phone.sync();
  expect(phone.engine.status.pending).toBe(0);
});

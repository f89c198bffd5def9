import { randomUUID } from 'node:crypto';
import { openClub } from '@gainline/api/testing/open-club';
import { TestPhone } from './testing/test-phone';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import {
  createEvent,
  editEvent,
  moveEventBy,
  moveEventToDay,
} from '@gainline/shared/schedule/event-commands';
import { dayOf, instantAt, timeOf } from '@gainline/shared/schedule/local-time';
import { saveSession } from '@gainline/shared/schedule/session-commands';

const HOUR = 3_600_000;

// London's clocks go forward on 28 March 2027 and back on 31 October.
beforeAll(() => void vi.stubEnv('TZ', 'Europe/London'));
afterAll(() => void vi.unstubAllEnvs());

async function phoneWithEvent(day, details = {}, [from, to] = ['18:30', '20:00']) {
  const club = await openClub();
  const phone = await TestPhone.of(club, club.admin);
  const id = randomUUID();
  const slot = { start: instantAt(day, from), end: instantAt(day, to) };
  const usual = { id, teamId: club.teamId, type: 'training', title: 'Training', location: null };
  await phone.tap(createEvent({ ...usual, ...slot, ...details }));
  await phone.sync();
  return { club, phone, id, seen: () => phone.rows.get('events', id) };
}

const inWords = ({ start, end }) => `${dayOf(start)} ${timeOf(start)}-${timeOf(end)}`;

test('a weekly repeat makes separate events at one local time across a clock change', async () => {
  const { club } = await phoneWithEvent('2027-03-16', { repeatUntil: '2027-03-30' });

  const events = await club.read((rows) => [...rows.all('events')]);
  events.sort((a, b) => a.start - b.start);
  expect(events.map(inWords)).toEqual([
    '2027-03-16 18:30-20:00',
    '2027-03-23 18:30-20:00',
    '2027-03-30 18:30-20:00',
  ]);
  expect(events[2].start - events[1].start).toBe((7 * 24 - 1) * HOUR);
});

test('a repeat stops at 52 weeks', async () => {
  const { phone } = await phoneWithEvent('2027-01-05', { repeatUntil: '2028-01-03' });
  expect(phone.rows.all('events')).toHaveLength(52);
  await expect(phoneWithEvent('2027-01-05', { repeatUntil: '2028-01-04' })).rejects.toThrow(
    'Repeat for at most 52 weeks.',
  );
});

test('a move keeps the local time when the clocks go back', async () => {
  const { phone, seen } = await phoneWithEvent('2027-10-30');
  const before = seen();

  await phone.tap(moveEventBy(before, 1));
  expect(inWords(seen())).toBe('2027-10-31 18:30-20:00');
  expect(seen().start - before.start).toBe(25 * HOUR);

  await phone.tap(moveEventToDay(seen(), '2027-02-01'));
  expect(inWords(seen())).toBe('2027-02-01 18:30-20:00');
});

test('an event moved into the skipped hour keeps its length', async () => {
  const { phone, seen } = await phoneWithEvent('2027-03-27', {}, ['01:30', '02:15']);
  await phone.tap(moveEventBy(seen(), 1));
  expect(inWords(seen())).toBe('2027-03-28 02:30-03:15');
});

test('a match is saved with its opponent, or not at all', async () => {
  const { club, id } = await phoneWithEvent('2027-01-16', { type: 'match', opponent: 'Oakmere' });
  expect(await club.read((rows) => rows.get('matches', id))).toMatchObject({ opponent: 'Oakmere' });
  await expect(phoneWithEvent('2027-01-16', { type: 'match' })).rejects.toThrow('opponent');
});

test('an edit that changes nothing queues nothing', async () => {
  const { phone, seen } = await phoneWithEvent('2027-01-12');
  await phone.tap(editEvent(seen(), { title: 'Training' }));
  expect(phone.engine.status.pending).toBe(0);
});

test('of two unseen changes the later stands, and the coach who lost is told', async () => {
  const { club, phone, id, seen } = await phoneWithEvent('2027-01-12');
  const colleague = await TestPhone.of(club, await club.addCoach('Jo Marsh'));

  await phone.tap(moveEventBy(seen(), 1));
  await phone.sync();
  colleague.skewMs = 1000;
  await colleague.tap(moveEventBy(colleague.rows.get('events', id), 2));
  await colleague.sync();
  await phone.sync();

  expect(seen()).toMatchObject({ start: instantAt('2027-01-14', '18:30') });
  expect(
    phone.rows
      .all('notifications')
      .map(({ kind }) => kind)
      .sort(),
  ).toEqual(['editReplaced', 'eventChanged']);
});

test('two coaches who plan one training end with one session', async () => {
  const { club, phone, id } = await phoneWithEvent('2027-01-12');
  const colleague = await TestPhone.of(club, await club.addCoach('Jo Marsh'));

  await phone.tap(saveSession(id, { title: 'Rucks', blocks: [] }, 0));
  await phone.sync();
  colleague.skewMs = 1000;
  await colleague.tap(saveSession(id, { title: 'Lineouts', blocks: [] }, 0));
  await colleague.sync();
  await phone.sync();

  expect(phone.rows.all('sessions')).toMatchObject([{ title: 'Lineouts' }]);
});

import { randomUUID } from 'node:crypto';
import { blankSheet } from '@gainline/shared/evaluation/score-sheet';
import { staffScoreId } from '@gainline/shared/evaluation/staff-score';
import { planAlerts } from '@gainline/shared/notifications/alert-plan';
import { markRead } from '@gainline/shared/notifications/mark-read';
import { inOneTap, writing } from '@gainline/shared/protocol/command';
import { cancelEvent, createEvent, editEvent } from '@gainline/shared/schedule/event-commands';
import { saveSession } from '@gainline/shared/schedule/session-commands';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { beforeEach, expect, test } from 'vitest';
import { write } from '../ledger/ledger';
import { openClub } from '../testing/open-club';
import { runDueWork } from '../timers';

const HOUR = 3_600_000;

let club, alex, jo, noor, bands, now;

beforeEach(async () => {
  club = await openClub();
  now = club.clock.now();
  club.services.now = () => now;
  [alex, jo] = [club.admin, await club.addCoach('Jo Marsh')];
  noor = await club.addPlayer('Noor Haddad');
  const { pillars } = await club.read((rows) => rows.all('standards')[0]);
  bands = Object.fromEntries(pillars.map(({ key }) => [key, 3]));
});

const heardBy = async ({ userId }) =>
  (await club.read((rows) => rows.all('notifications')))
    .filter(({ recipientId }) => recipientId === userId)
    .sort((a, b) => a.createdAt - b.createdAt);
const titlesFor = async (coach) => (await heardBy(coach)).map(({ title }) => title);

async function pass(ms) {
  now += ms;
  await runDueWork(club.services);
}

const opening = (fields) =>
  writing({
    table: 'windows',
    op: 'insert',
    payload: {
      playerId: noor,
      roundId: null,
      roundName: null,
      requestId: null,
      closesAt: now + 48 * HOUR,
      leadCoachId: alex.userId,
      raterIds: [alex.userId, jo.userId],
      standardVersion: 1,
      ...fields,
    },
  });

const steering = (id, change) =>
  writing({ table: 'windows', op: 'update', payload: { id, ...change } });

function submit(coach, windowId) {
  const id = staffScoreId(windowId, coach.userId);
  const payload = { id, windowId, sheet: { ...blankSheet, pillars: bands }, submitted: true };
  return club.run(coach, writing({ table: 'staffScores', op: 'insert', payload }));
}

async function openWindow(fields) {
  const id = randomUUID();
  await club.run(alex, opening({ id, ...fields }));
  return id;
}

async function sealWithoutJo() {
  const id = await openWindow();
  await submit(alex, id);
  await club.run(alex, steering(id, { change: 'close' }));
  const basedOn = await club.read((rows) =>
    rows.where('staffScores', 'windowId', id).map(({ submission }) => submission.id),
  );
  const seal = { id, playerId: noor, basedOn, finalBands: bands, overrideReasons: {}, summary: '' };
  await club.run(alex, writing({ table: 'seals', op: 'insert', payload: seal }));
  return id;
}

async function addEvent(fields) {
  const start = fields.start ?? now + 5 * HOUR;
  const event = { id: randomUUID(), teamId: club.teamId, type: 'training', location: null };
  await club.run(alex, createEvent({ ...event, start, end: start + HOUR, ...fields }));
  return club.read((rows) => rows.get('events', event.id));
}

test('a round of thirty is announced once at each step, and not to the coach who took it', async () => {
  const round = { roundId: randomUUID(), roundName: 'Winter round' };
  const windows = [];
  for (let count = 0; count < 30; count++) {
    windows.push({ ...round, id: randomUUID(), playerId: await club.addPlayer(`Player ${count}`) });
  }
  await club.run(alex, inOneTap(windows.slice(0, 20).map(opening)));
  await club.run(alex, inOneTap(windows.slice(20).map(opening)));
  for (const { id } of windows) await submit(alex, id);

  await pass(24 * HOUR - 1);
  expect(await titlesFor(jo)).toEqual(['Winter round is open for your scores']);
  await pass(1);
  await pass(HOUR);
  await pass(23 * HOUR);

  expect(await titlesFor(jo)).toEqual([
    'Winter round is open for your scores',
    'Winter round closes within a day and needs your scores',
  ]);
  expect(await heardBy(alex)).toMatchObject([
    { title: 'Winter round is ready to seal', refId: round.roundId, aboutPlayerId: null },
  ]);
});

test('a short window is recalled an hour before it closes, and again if it is extended', async () => {
  const id = await openWindow({ closesAt: now + 5 * HOUR });
  await pass(4 * HOUR - 1);
  expect(await heardBy(alex)).toEqual([]);
  await pass(1);
  await club.run(alex, steering(id, { change: 'extend', closesAt: now + 3 * HOUR }));
  await pass(2 * HOUR);
  const reminder = { kind: 'windowClosing', refId: id, aboutPlayerId: noor };
  expect(await heardBy(alex)).toMatchObject([reminder, reminder]);
});

test('a window with no scores is ready to seal only once a late one arrives', async () => {
  const id = await openWindow({ closesAt: now + HOUR });
  await pass(HOUR);
  expect(await titlesFor(alex)).toEqual([]);
  await submit(jo, id);
  expect(await titlesFor(alex)).toEqual(['Noor Haddad’s evaluation is ready to seal']);
});

test('a score that arrives after the seal is reported to its author and the lead', async () => {
  const id = await sealWithoutJo();
  await pass(HOUR);
  await submit(jo, id);

  expect(await titlesFor(alex)).toEqual([
    'Noor Haddad’s evaluation: scores from Jo Marsh arrived after the seal and do not count',
  ]);
  expect((await heardBy(jo)).at(-1)).toMatchObject({
    title: 'Noor Haddad’s evaluation: scores from you arrived after the seal and do not count',
    aboutPlayerId: noor,
  });
});

test('what a player sends reaches their own coaches, who can each mark it read', async () => {
  const outsider = await club.addCoach('Sam Oak', [await club.addTeam('U15')]);
  const sent = { playerId: noor, createdAt: now };
  const goal = { text: 'Kick off both feet', dueDate: null, proposedBy: 'player', removed: false };
  await write(club.services, club.programId, async (tx) => {
    tx.put({ table: 'goals', row: { ...sent, ...goal, id: randomUUID(), status: 'proposed' } });
    tx.put({
      table: 'requests',
      row: { ...sent, id: randomUUID(), note: null, status: 'pending' },
    });
  });
  expect((await titlesFor(alex)).sort()).toEqual([
    'Noor Haddad asked for an evaluation',
    'Noor Haddad proposed a goal',
  ]);
  expect(await heardBy(outsider)).toEqual([]);

  const phone = await TestPhone.of(club, jo);
  await phone.tap(markRead(phone.rows.all('notifications').map(({ id }) => id)));
  await phone.sync();
  expect(await heardBy(jo)).toMatchObject([{ read: true }, { read: true }]);
  expect(await heardBy(alex)).toMatchObject([{ read: false }, { read: false }]);
});

test('a take leads to the evaluation that it is about', async () => {
  const evaluationId = await sealWithoutJo();
  const row = { id: randomUUID(), playerId: noor, evaluationId, text: 'Fair', createdAt: now };
  await write(club.services, club.programId, async (tx) => tx.put({ table: 'takes', row }));
  expect(await heardBy(alex)).toMatchObject([
    { kind: 'take', refId: evaluationId, aboutPlayerId: noor },
  ]);
});

test('matches and sessions are announced an hour ahead, under the id that a phone schedules', async () => {
  await addEvent({ type: 'match', title: 'U18 v Oakmere', opponent: 'Oakmere' });
  await addEvent({ type: 'event', title: 'Club dinner' });
  await club.run(alex, cancelEvent(await addEvent({ title: 'Called off' })));
  const { rows } = await TestPhone.of(club, jo);
  const { schedule } = planAlerts({ rows, userId: jo.userId, now, muted: [], canSchedule: true });

  await pass(4 * HOUR - 1);
  expect(await titlesFor(jo)).toEqual(['Called off on Sat 9 Jan, 15:00 is cancelled']);
  await pass(1);
  await pass(60_000);
  expect(await heardBy(jo)).toMatchObject([
    { kind: 'eventChanged' },
    { id: schedule[0].id, title: 'U18 v Oakmere kicks off within the hour' },
  ]);
});

test('a session put in at the last minute is news only to the colleagues', async () => {
  await addEvent({ title: 'Kicking', start: now + HOUR / 2 });
  await pass(1);
  expect(await titlesFor(jo)).toEqual(['Kicking starts within the hour']);
  expect(await titlesFor(alex)).toEqual([]);
});

test('a coach hears when an edit that never saw theirs replaces it, and not otherwise', async () => {
  const seenByBoth = await addEvent({ title: 'Training' });
  await club.run(jo, editEvent(seenByBoth, { location: 'Pitch 2' }));
  await club.run(jo, saveSession(seenByBoth.id, { title: 'Rucks', blocks: [] }, 0));
  expect(await titlesFor(alex)).toEqual([]);

  await club.run(alex, editEvent(seenByBoth, { location: 'Gym' }));
  await pass(1000);
  await club.run(alex, saveSession(seenByBoth.id, { title: 'Mauls', blocks: [] }, 0));
  expect((await titlesFor(jo)).sort()).toEqual([
    'Event, Training. A later edit by Alex Reid replaced yours.',
    'Session plan, Rucks. A later edit by Alex Reid replaced yours.',
    'Training on Sat 9 Jan, 15:00 has moved to Gym',
  ]);
});

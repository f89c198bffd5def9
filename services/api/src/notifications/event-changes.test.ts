import { randomUUID } from 'node:crypto';
import {
  cancelEvent,
  createEvent,
  editEvent,
  moveEventToStart,
  reinstateEvent,
  setFlag,
} from '@gainline/shared/schedule/event-commands';
import { goodSignal, noSignal, TestPhone } from '@gainline/sync/testing/test-phone';
import { beforeEach, expect, test } from 'vitest';
import { addSharedPlayer } from '../pathway/testing/pathway-club';
import { newsFor } from '../testing/news';
import { openClub } from '../testing/open-club';
import { runDueWork } from '../timers';

const DAY = 24 * 3_600_000;
/** 18:00 in London, which is the club's zone. */
const START = Date.parse('2027-06-08T17:00Z');

let club, jo, noor, id;

const event = () => club.read((rows) => rows.get('events', id));
const change = async (command) => club.run(club.admin, command(await event()));

beforeEach(async () => {
  club = await openClub({ startAt: START - 30 * 60_000 });
  jo = await club.addCoach('Jo Marsh');
  noor = await addSharedPlayer(club);
  id = randomUUID();
  const details = { type: 'training', title: 'Training', location: 'Pitch 2' };
  await club.run(
    club.admin,
    createEvent({ ...details, id, teamId: club.teamId, start: START, end: START + 3_600_000 }),
  );
});

test.each([
  ['is cancelled', cancelEvent],
  ['is cancelled', (seen) => setFlag([seen], 'deleted', true)],
  ['has moved to Wed 9 Jun, 18:00', (seen) => moveEventToStart(seen, START + DAY)],
  ['has moved to Thu 8 Jul, 18:00', (seen) => moveEventToStart(seen, START + 30 * DAY)],
])(
  'colleagues and shared players hear that it %s, and its reminder goes',
  async (news, command) => {
    const child = await club.addPlayer('Tom Reilly');
    await runDueWork(club.services);
    const phone = await TestPhone.of(club, jo);
    const onPhone = () => phone.rows.all('notifications').map(({ title }) => title);
    expect(onPhone()).toEqual(['Training starts within the hour']);

    await change(command);
    await runDueWork(club.services);
    await phone.sync();
    const told = [`Training on Tue 8 Jun, 18:00 ${news}`];
    expect(onPhone()).toEqual(told);
    expect(await newsFor(club, noor.id)).toEqual(told);
    expect(await newsFor(club, club.admin.userId)).toEqual([]);
    expect(await newsFor(club, child)).toEqual([]);
  },
);

test('the reminder returns with the event', async () => {
  await runDueWork(club.services);
  const phone = await TestPhone.of(club, jo);
  await change(cancelEvent);
  await change(reinstateEvent);
  await runDueWork(club.services);
  await phone.sync();
  expect(
    phone.rows
      .all('notifications')
      .map(({ title }) => title)
      .sort(),
  ).toEqual([
    'Training on Tue 8 Jun, 18:00 is back on',
    'Training on Tue 8 Jun, 18:00 is cancelled',
    'Training starts within the hour',
  ]);
});

test('a new place is news, but notes and an undone offline move are not', async () => {
  const phone = await TestPhone.of(club, club.admin);
  phone.network = noSignal;
  for (const start of [START + DAY, START])
    await phone.tap(moveEventToStart(phone.rows.get('events', id), start));
  phone.network = goodSignal;
  await phone.sync();
  await change((seen) => editEvent(seen, { notes: 'Bring bibs' }));
  expect(await newsFor(club, jo.userId)).toEqual([]);
  await change((seen) => editEvent(seen, { location: 'The gym' }));
  expect(await newsFor(club, jo.userId)).toEqual([
    'Training on Tue 8 Jun, 18:00 has moved to The gym',
  ]);
});

test('a distant event is news only to follow up earlier news of it', async () => {
  for (const days of [8, 9]) await change((seen) => moveEventToStart(seen, START + days * DAY));
  expect((await newsFor(club, noor.id)).sort()).toEqual([
    'Training on Tue 8 Jun, 18:00 has moved to Wed 16 Jun, 18:00',
    'Training on Wed 16 Jun, 18:00 has moved to Thu 17 Jun, 18:00',
  ]);

  const distant = { ...(await event()), id: randomUUID() };
  await club.run(club.admin, createEvent(distant));
  await club.run(club.admin, cancelEvent(distant));
  expect(await newsFor(club, noor.id)).toHaveLength(2);
});

test('news of a cancellation outlasts a move of the cancelled event', async () => {
  await change(cancelEvent);
  await change((seen) => moveEventToStart(seen, START + 7 * DAY));
  expect(await newsFor(club, noor.id)).toEqual(['Training on Tue 8 Jun, 18:00 is cancelled']);
});

import { randomUUID } from 'node:crypto';
import { saveTeam } from '@gainline/api/admin/teams';
import { write } from '@gainline/api/ledger/ledger';
import { editPlayer, sharePathway, stopSharing } from '@gainline/shared/people/player-commands';
import { moveEventToStart } from '@gainline/shared/schedule/event-commands';
import { saveSession } from '@gainline/shared/schedule/session-commands';
import { expect, test } from 'vitest';
import { addEvent, MatchDay, MINUTE, syncAll } from '../testing/match-day';

const HOUR = 60 * MINUTE;
const YEAR = 365 * 24 * HOUR;

async function trainingDay() {
  const day = await MatchDay.open();
  const id = randomUUID();
  await day.tap(day.alex, addEvent(day.club, id, 'training'));
  await syncAll(day.alex, day.jo);
  return { day, id, alex: day.alex, jo: day.jo };
}

test('an edit made on a slow clock beats the edit that its coach had seen', async () => {
  const { day, id, alex, jo } = await trainingDay();
  const moveTo = (phone, hour) =>
    day.tap(phone, moveEventToStart(phone.rows.get('events', id), Date.UTC(2027, 0, 9, hour)));
  await moveTo(alex, 18);
  await syncAll(alex, jo);
  jo.skewMs = -HOUR;
  await moveTo(jo, 19);
  await syncAll(jo, alex);

  for (const { rows } of [alex, jo]) {
    expect(rows.get('events', id).start).toBe(Date.UTC(2027, 0, 9, 19));
  }
});

test("a phone set a year ahead does not outrank the next day's edit", async () => {
  const { day, id, alex, jo } = await trainingDay();
  alex.skewMs = YEAR;
  await day.tap(alex, saveSession(id, { title: 'Rucks', blocks: [] }, 0));
  await alex.sync();
  day.wait(24 * HOUR);
  await day.tap(jo, saveSession(id, { title: 'Line-outs', blocks: [] }, 0));
  await syncAll(jo, alex);

  expect(alex.rows.get('sessions', id).title).toBe('Line-outs');
  expect(alex.engine.now()).toBe(day.club.clock.time);
});

test('taps on a clock that jumped ahead keep their order and spacing', async () => {
  const day = await MatchDay.open();
  day.alex.skewMs = YEAR;
  await day.score(day.alex, 'try');
  day.wait(10 * MINUTE);
  await day.score(day.alex, 'penalty');
  await day.alex.sync();

  const ago = day
    .on(day.alex)
    .timeline.map(({ at }) => Math.round((day.club.clock.time - at) / MINUTE));
  expect(ago).toEqual([10, 0]);
});

test("a stale edit of a player's position does not turn sharing back on", async () => {
  const { club, jo } = await MatchDay.open();
  const email = 'noor@example.org';
  const id = await club.addPlayer('Noor Haddad', { dob: '2000-02-03', email });
  await club.run(club.admin, sharePathway(id, email));
  await jo.sync();
  await club.run(club.admin, stopSharing(id));
  const seen = jo.rows.get('players', id);
  await jo.tap(editPlayer(seen, { ...seen, position: 'Wing' }));
  await jo.sync();

  expect(jo.rows.get('players', id)).toMatchObject({ position: 'Wing', pathwayShared: false });
});

test("a team's rows leave and return with the coach, and their refused work is shown", async () => {
  const day = await MatchDay.open();
  const { club, jo } = day;
  const staff = (change) =>
    write(club.services, club.programId, (tx) => saveTeam(tx, club.teamId, change));
  await day.score(jo, 'try');
  await staff({ remove: [jo.coach.userId] });
  await jo.sync();
  await jo.restart();
  expect(jo.rows.all('players')).toEqual([]);
  expect(jo.engine.status.notices).toMatchObject([{ code: 'forbidden' }]);

  await staff({ add: [jo.coach.userId] });
  await jo.sync();
  await jo.engine.resend(jo.engine.status.notices[0]);
  await jo.sync();
  expect(jo.rows.all('players')).toHaveLength(3);
  expect(await day.stored()).toEqual({ points: 5, actions: 1 });
});

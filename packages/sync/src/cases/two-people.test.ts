import { randomUUID } from 'node:crypto';
import { isOpen } from '@gainline/shared/conflicts/conflict';
import {
  describeConflict,
  dismissConflict,
  putBack,
} from '@gainline/shared/conflicts/conflict-commands';
import { scoreOf, workingSheet } from '@gainline/shared/evaluation/my-score';
import { editDraft } from '@gainline/shared/evaluation/score-commands';
import { markPillar, OVERALL, writeComments } from '@gainline/shared/evaluation/sheet-edits';
import { recordScore, recordSub } from '@gainline/shared/match/live-commands';
import { changeShirt, pickPlayer, replaceLiveLink } from '@gainline/shared/match/setup-commands';
import { editPlayer } from '@gainline/shared/people/player-commands';
import { cancelEvent, editEvent } from '@gainline/shared/schedule/event-commands';
import { saveSession } from '@gainline/shared/schedule/session-commands';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { describe, expect, test } from 'vitest';
import { addEvent, MatchDay, MINUTE, syncAll } from '../testing/match-day';
import { scoringDay } from '../testing/scoring-day';
import { TestPhone } from '../testing/test-phone';

const conflictsOn = ({ rows }) => rows.all('conflicts').filter(isOpen);
const toldTo = (phone) => conflictsOn(phone).map((it) => describeConflict(phone.rows, it));

async function eventDay(type) {
  const day = await MatchDay.open();
  const id = randomUUID();
  await day.tap(day.alex, addEvent(day.club, id, type));
  await syncAll(day.alex, day.jo);
  const edit = (phone, changes) => day.tap(phone, editEvent(phone.rows.get('events', id), changes));
  return { day, id, edit, alex: day.alex, jo: day.jo, club: day.club };
}

const planOf = (name) => {
  const drill = { id: randomUUID(), name, minutes: 10, points: 'Low hips', equipment: null };
  return { title: name, blocks: [{ id: randomUUID(), name: 'Main', drills: [drill] }] };
};

describe.for(['earlier', 'later'])('when the %s edit arrives first', (first) => {
  const deliver = (earlier, later) =>
    first === 'earlier' ? syncAll(earlier, later) : syncAll(later, earlier);

  test("both coaches' picks stand, in shirts of their own", async () => {
    const { day, id, alex, jo } = await eventDay('match');
    const { 7: seven, 20: twenty, 21: late } = day.shirts;
    await day.tap(alex, pickPlayer(id, seven, 'starter'));
    await day.tap(alex, pickPlayer(id, twenty, 'bench'));
    await day.tap(alex, recordScore(id, 'try', 'us'));
    await day.tap(alex, recordSub(id, seven, twenty));
    await day.tap(jo, pickPlayer(id, late, 'starter'));
    await deliver(alex, jo);

    for (const phone of [alex, jo]) {
      const { sheet } = phone.rows.get('matches', id);
      expect(sheet.map(({ playerId }) => playerId).sort()).toEqual([seven, twenty, late].sort());
      expect(new Set(sheet.map(({ shirt }) => shirt)).size).toBe(3);
      expect(toldTo(phone)).toEqual([]);
    }
  });

  test("a coach's bands and comment on the web merge with one band on their phone", async () => {
    const { club, lead: web, id } = await scoringDay();
    const phone = await TestPhone.of(club, web.coach);
    const [changed, ...others] = defaultPillars.map(({ key }) => key);
    for (const key of [changed, ...others]) await web.tap(editDraft(id, markPillar(key, 3)));
    await web.tap(editDraft(id, writeComments({ [OVERALL]: 'A good month' })));
    club.clock.time += MINUTE;
    await phone.tap(editDraft(id, markPillar(changed, 5)));
    await deliver(web, phone);

    const sheetOn = ({ rows, coach }) => workingSheet(scoreOf(rows, id, coach.userId));
    const pillars = Object.fromEntries([[changed, 5], ...others.map((key) => [key, 3])]);
    for (const device of [web, phone]) {
      expect(sheetOn(device)).toMatchObject({ pillars, comment: 'A good month' });
    }
    await phone.tap(putBack(conflictsOn(phone)[0]));
    expect(sheetOn(phone).pillars[changed]).toBe(3);
  });

  test('an opponent stands or falls with its event, and goes back with it', async () => {
    const { id, edit, alex, jo } = await eventDay('match');
    const fixture = ({ rows }) => [rows.get('events', id).title, rows.get('matches', id).opponent];
    await edit(alex, { title: 'v Elm', opponent: 'Elm' });
    await edit(jo, { title: 'v Fenby', opponent: 'Fenby' });
    await deliver(alex, jo);

    expect([fixture(alex), toldTo(jo)]).toEqual([['v Fenby', 'Fenby'], []]);
    expect(toldTo(alex)).toMatchObject([
      { title: 'Event, v Elm', message: 'A later edit by Jo Marsh replaced yours.' },
    ]);
    await alex.tap(putBack(conflictsOn(alex)[0]));
    await syncAll(alex, jo);
    expect([fixture(jo), toldTo(alex), toldTo(jo)]).toEqual([['v Elm', 'Elm'], [], []]);
  });

  test.for(['a colleague', 'their own other device'])(
    'a plan that lost to %s can be read and put back',
    async (winner) => {
      const { day, id, alex, jo, club } = await eventDay('training');
      const other = winner === 'a colleague' ? jo : await TestPhone.of(club, alex.coach);
      const rucks = planOf('Rucks');
      await day.tap(alex, saveSession(id, planOf('First thoughts'), 0));
      await day.tap(alex, saveSession(id, rucks, alex.rows.get('sessions', id).updatedAt));
      await day.tap(other, saveSession(id, planOf('Mauls'), 0));
      await deliver(alex, other);

      expect(alex.rows.get('sessions', id).title).toBe('Mauls');
      expect(toldTo(alex)).toMatchObject([{ details: ['Rucks, 10 min', 'Low hips'] }]);
      await day.tap(alex, putBack(conflictsOn(alex)[0]));
      await syncAll(alex, other);
      expect(other.rows.get('sessions', id)).toMatchObject(rucks);
    },
  );

  test('a stale change of place does not call a cancelled training back on', async () => {
    const { day, id, edit, alex, jo } = await eventDay('training');
    await day.tap(alex, cancelEvent(alex.rows.get('events', id)));
    await edit(jo, { location: 'Gym' });
    await deliver(alex, jo);

    expect(jo.rows.get('events', id)).toMatchObject({ cancelled: true, location: 'Gym' });
    expect([toldTo(alex), toldTo(jo)]).toEqual([[], []]);
  });

  test('the later live link stands', async () => {
    const { day, id, alex, jo } = await eventDay('match');
    await day.tap(jo, replaceLiveLink(id));
    await day.tap(alex, replaceLiveLink(id));
    const { liveSlug } = alex.rows.get('matches', id);
    await deliver(jo, alex);

    expect(jo.rows.get('matches', id).liveSlug).toBe(liveSlug);
    expect(toldTo(jo)).toHaveLength(1);
  });

  test("a player's details merge by field, and only a clash is told", async () => {
    const day = await MatchDay.open();
    const { alex, jo } = day;
    const opened = alex.rows.get('players', day.shirts[7]);
    await day.tap(alex, editPlayer(opened, { ...opened, position: 'Wing', dob: '2011-01-01' }));
    await day.tap(jo, editPlayer(opened, { ...opened, position: 'Lock', name: 'Sev' }));
    await deliver(alex, jo);

    const merged = { name: 'Sev', position: 'Lock', dob: '2011-01-01' };
    expect(alex.rows.get('players', opened.id)).toMatchObject(merged);
    expect(toldTo(alex)).toMatchObject([{ details: ['Wing'] }]);
    await alex.tap(dismissConflict(conflictsOn(alex)[0]));
    await alex.sync();
    expect([toldTo(alex), alex.rows.get('players', opened.id).position]).toEqual([[], 'Lock']);
  });
});

test('an open form leaves alone what a colleague changed meanwhile, or else tells them', async () => {
  const { day, id, edit, alex, jo } = await eventDay('match');
  const opened = { ...alex.rows.get('events', id), opponent: 'Oakmere' };
  await edit(jo, { title: 'v Fenby', opponent: 'Fenby' });
  await syncAll(jo, alex);

  await day.tap(
    alex,
    editEvent(opened, { title: opened.title, opponent: 'Oakmere', location: 'Away' }),
  );
  await syncAll(alex, jo);
  expect(jo.rows.get('events', id)).toMatchObject({ title: 'v Fenby', location: 'Away' });
  expect([jo.rows.get('matches', id).opponent, toldTo(jo)]).toEqual(['Fenby', []]);

  const reopened = alex.rows.get('events', id);
  await edit(jo, { location: 'Pitch 2' });
  await syncAll(jo, alex);
  await day.tap(alex, editEvent(reopened, { location: 'Pitch 3' }));
  await syncAll(alex, jo);
  expect(toldTo(jo)).toMatchObject([{ details: expect.arrayContaining(['Pitch 2']) }]);
});

test("an admin's rename keeps a coach whom another admin added meanwhile", async () => {
  const { club, jo } = await MatchDay.open();
  await club.call('PATCH', `/api/admin/teams/${club.teamId}`, club.admin.token, { name: 'Colts' });

  expect(await club.read((rows) => rows.get('teams', club.teamId))).toMatchObject({
    name: 'Colts',
    coachIds: [club.admin.userId, jo.coach.userId],
  });
});

test('refused match actions keep their times when they are resent', async () => {
  const day = await MatchDay.open();
  const { club, jo } = day;
  const staff = (change) =>
    club.call('PATCH', `/api/admin/teams/${club.teamId}`, club.admin.token, {
      [change]: [jo.coach.userId],
    });
  const times = () => day.on(jo).timeline.map(({ action }) => [action.type, action.createdAt]);
  await day.score(jo, 'penalty');
  day.wait(6 * MINUTE);
  await day.score(jo, 'try');
  const tapped = times();
  await staff('remove');
  await jo.sync();
  await staff('add');
  day.wait(60 * MINUTE);
  await jo.sync();

  for (const notice of jo.engine.status.notices) await jo.engine.resend(notice);
  await jo.sync();

  expect(times()).toEqual(tapped);
  expect(await day.stored()).toMatchObject({ points: 8 });
});

test('whole rows that version 0.2.0 left unsent change only what their coach changed', async () => {
  const { day, id, alex, jo } = await eventDay('match');
  await day.tap(alex, pickPlayer(id, day.shirts[7], 'starter'));
  await day.tap(alex, cancelEvent(alex.rows.get('events', id)));
  await alex.sync();
  const { title, start, end, updatedAt: basedOn } = jo.rows.get('events', id);
  const sheet = [{ playerId: day.shirts[20], shirt: 1, starts: true }];
  const groups = [
    ['matches', { id, sheet }],
    ['events', { id, title, start, end, location: 'Gym', cancelled: false, basedOn }],
  ].map(([table, payload]) => [
    { id: randomUUID(), table, op: 'update', stamp: jo.engine.now() + 1, payload },
  ]);
  const key = `gainline/test/${jo.coach.userId}/outbox/1-old`;
  jo.storage.values.set(key, JSON.stringify({ groups, failuresBefore: 0 }));

  await jo.restart();
  await syncAll(jo, alex);

  expect(alex.rows.get('matches', id).sheet).toHaveLength(2);
  expect(alex.rows.get('events', id)).toMatchObject({ cancelled: true, location: 'Gym' });
});

test('dismissing a notice offline leaves what was added to it meanwhile', async () => {
  const day = await MatchDay.open();
  const { alex, jo } = day;
  const opened = alex.rows.get('players', day.shirts[7]);
  const edit = (phone, changes) => day.tap(phone, editPlayer(opened, { ...opened, ...changes }));
  await edit(alex, { position: 'Wing', dob: '2011-01-01' });
  await edit(jo, { position: 'Lock' });
  await syncAll(alex, jo);
  await day.tap(alex, dismissConflict(conflictsOn(alex)[0]));
  await edit(jo, { dob: '2012-02-02' });

  await syncAll(jo, alex);

  expect(toldTo(alex)).toMatchObject([{ details: ['2011-01-01'] }]);
});

test('a pick that was given another shirt is still its coach’s to be told of', async () => {
  const day = await MatchDay.open();
  const { alex, jo, matchId, club } = day;
  const tablet = await TestPhone.of(club, club.admin);
  await day.tap(jo, changeShirt(matchId, day.shirts[21], 9));
  await day.tap(alex, changeShirt(matchId, day.shirts[20], 9));
  await day.tap(tablet, pickPlayer(matchId, day.shirts[21], 'out'));

  await syncAll(jo, alex, tablet);

  expect(toldTo(jo)).toHaveLength(1);
});

import { randomUUID } from 'node:crypto';
import { erasePlayer } from '@gainline/api/admin/erase-player';
import { removeAccount } from '@gainline/api/admin/remove-account';
import { afterRestore } from '@gainline/api/backup/after-restore';
import { connectSqlite } from '@gainline/api/db/open-database';
import { write } from '@gainline/api/ledger/ledger';
import { termsFor } from '@gainline/api/testing/evaluation-steps';
import { closeWindows, openWindow } from '@gainline/shared/evaluation/window-commands';
import { recordScore } from '@gainline/shared/match/live-commands';
import { matchStateOf } from '@gainline/shared/match/match-state';
import { pickPlayer } from '@gainline/shared/match/setup-commands';
import { editEvent } from '@gainline/shared/schedule/event-commands';
import { beforeAll, expect, test, vi } from 'vitest';
import { addEvent, MatchDay, MINUTE, syncAll } from '../testing/match-day';
import { scoringDay, seal, storedScore, submit } from '../testing/scoring-day';

// These backups are SQLite's bytes.
beforeAll(() => void vi.stubEnv('TEST_DATABASE_URL', ''));

/** Gives a function that puts the server back as it is now, and signs the phones in again. */
function backUp(club) {
  const bytes = club.services.sqlite.serialize();
  return async (...phones) => {
    club.clock.time += MINUTE;
    Object.assign(club.services, connectSqlite(bytes));
    await afterRestore(club.services);
    for (const phone of phones) phone.coach = await club.signIn(phone.coach);
  };
}

test.each([
  ['alex', 'jo'],
  ['jo', 'alex'],
])(
  'a lost match comes back once, and an erased player does not, %s first',
  async (first, second) => {
    const day = await MatchDay.open();
    const { club, alex, jo, shirts } = day;
    const restore = backUp(club);
    const matchId = randomUUID();
    await day.tap(alex, addEvent(club, matchId, 'match'));
    await day.tap(alex, pickPlayer(matchId, shirts[7], 'starter'));
    await day.tap(alex, recordScore(matchId, 'try', 'us'));
    await syncAll(alex, jo);
    await day.tap(jo, recordScore(matchId, 'conversion', 'us'));
    await syncAll(jo, alex);
    await write(club.services, club.programId, (tx) => erasePlayer(tx, shirts[7]));
    await restore(alex, jo);
    await syncAll(day[first], day[second], day[first]);

    for (const { rows, engine } of [alex, jo]) {
      expect(matchStateOf(rows, matchId)).toMatchObject({ score: { us: 7 }, sheet: [] });
      expect(rows.where('matchActions', 'matchId', matchId)).toHaveLength(2);
      expect(rows.get('players', shirts[7])).toBeUndefined();
      expect(engine.status).toMatchObject({ pending: 0, notices: [] });
    }
  },
);

test('a lost seal comes back as recorded, and a score made meanwhile does not count', async () => {
  const { club, lead, jo, id } = await scoringDay();
  const restore = backUp(club);
  await lead.tap(submit(id, 3));
  await lead.tap(closeWindows([id]));
  await lead.tap(seal(id));
  await lead.sync();
  const sealed = lead.rows.get('seals', id);
  await restore(lead, jo);
  await jo.tap(submit(id, 5));
  await syncAll(jo, lead);

  expect(jo.rows.get('seals', id)).toEqual(sealed);
  expect(await storedScore(jo, id)).toMatchObject({
    submission: null,
    setAside: { reason: 'afterSeal' },
  });
  expect(jo.rows.get('windows', id).submittedBy).toEqual([lead.coach.userId]);
});

test('rows that were stored without their parents do not hold those parents back', async () => {
  const { club, alex, shirts } = await MatchDay.open();
  const restore = backUp(club);
  const id = randomUUID();
  await alex.tap(openWindow({ id, playerId: shirts[7], ...termsFor(club, [alex.coach]) }));
  await alex.tap(submit(id, 4));
  await alex.tap(addEvent(club, randomUUID(), 'match'));
  alex.storage.before = (call, [key]) => {
    if (call === 'set' && /cache\/(windows|events)/.test(key)) throw new Error('Killed');
  };
  await alex.sync();
  alex.storage.before = () => {};
  await alex.restart();
  await restore(alex);
  await alex.sync();

  expect(alex.engine.status.pending).toBe(0);
  expect((await storedScore(alex, id)).submission.sheet.comment).toBe('A 4 all round');
});

test('a device keeps the work of an account that a restore lost, unless it was removed', async () => {
  const { club, alex } = await MatchDay.open();
  const restore = backUp(club);
  const [sam, kim] = [await club.addCoach('Sam Okafor'), await club.addCoach('Kim Lowe')];
  await write(club.services, club.programId, (tx) => removeAccount(tx, kim.userId));
  await alex.sync();
  await restore(alex);
  await alex.sync();

  const userIds = [sam.userId, kim.userId];
  const { body } = await club.call('POST', '/api/removed-coaches', undefined, { userIds });
  expect(body).toEqual({ userIds: [kim.userId] });
});

test('a copy of an event from before its first edit raises no notice', async () => {
  const day = await MatchDay.open();
  const { club, alex, jo, matchId } = day;
  await day.tap(jo, editEvent(jo.rows.get('events', matchId), { location: 'Gym' }));
  await jo.sync();
  await backUp(club)(alex, jo);
  await syncAll(alex, jo);

  expect(alex.rows.get('events', matchId).location).toBe('Gym');
  expect(await club.read((rows) => rows.all('conflicts'))).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import {
  cancelWindows,
  closeWindows,
  takeOverWindows,
} from '@gainline/shared/evaluation/window-commands';
import { writing } from '@gainline/shared/protocol/command';
import { recordScore, recordSub } from '@gainline/shared/match/live-commands';
import { expect, test } from 'vitest';
import { addEvent, MINUTE, syncAll } from '../testing/match-day';
import { draft, scoringDay, seal, storedScore, submit } from '../testing/scoring-day';
import { goodSignal, losingReplies, TestPhone } from '../testing/test-phone';
import { saveTeamSheet } from '@gainline/shared/match/setup-commands';

const scoresOn = (phone, id) => phone.rows.where('staffScores', 'windowId', id);

async function scoreAndClose(lead, ids) {
  for (const id of ids) await lead.tap(submit(id, 3));
  await lead.tap(closeWindows(ids));
  await lead.sync();
}

test('an invalid sub is refused for good, and the try and score behind it land', async () => {
  const { club, jo, id } = await scoringDay();
  const [matchId, off, on] = [randomUUID(), await club.addPlayer('A'), await club.addPlayer('B')];
  const sheet = [off, on].map((playerId, at) => ({ playerId, shirt: at + 1, starts: at === 0 }));
  await club.run(club.admin, addEvent(club, matchId, 'match'));
  await club.run(club.admin, saveTeamSheet(matchId, sheet));
  await jo.sync();
  for (const tap of [
    recordSub(matchId, off, on),
    recordScore(matchId, 'try', 'us'),
    submit(id, 4),
  ]) {
    await jo.tap(tap);
  }
  // This phone would not queue an invalid sub, so it is spoiled on the way.
  jo.network = (deliver, request) => {
    request.groups = structuredClone(request.groups);
    if (request.groups[0]) request.groups[0][0].payload.seen.lineup = [];
    return deliver();
  };
  await syncAll(jo);

  expect(jo.engine.status).toMatchObject({ pending: 0, notices: [{ code: 'invalid' }] });
  expect(jo.requests.at(-1).groups).toEqual([]);
  expect(jo.rows.where('matchActions', 'matchId', matchId)).toMatchObject([{ type: 'try' }]);
  expect((await storedScore(jo, id)).submission).not.toBeNull();
});

test('an entry that makes the server throw is kept, and holds back only its own seal', async () => {
  const { club, lead, ids } = await scoringDay(2);
  const { schema } = club.services.db;
  await lead.tap(submit(ids[0], 3));
  await lead.sync();
  // No second score by one coach fits under this index.
  await schema.createIndex('trap').unique().on('staffScores').column('coachId').execute();
  await lead.tap(submit(ids[1], 3));
  await lead.tap(closeWindows(ids));
  await lead.tap(seal(...ids));
  await lead.sync();
  expect(club.faults).not.toEqual([]);
  expect(lead.engine.status).toMatchObject({ pending: 3, notices: [] });
  expect(await club.read((rows) => rows.all('seals'))).toMatchObject([{ id: ids[0] }]);

  await schema.dropIndex('trap').execute();
  await lead.sync();
  expect(await club.read((rows) => rows.all('seals'))).toHaveLength(2);
});

test("a draft's verdict never puts its band back over a later submission", async () => {
  const { jo, id } = await scoringDay();
  await jo.tap(draft(id, 3));
  const shown = new Set();
  jo.network = async (deliver) => {
    jo.network = goodSignal;
    await jo.tap(submit(id, 4));
    jo.engine.subscribe(() => shown.add(scoresOn(jo, id)[0].submission?.sheet.comment));
    return deliver();
  };
  await jo.sync();

  expect([...shown]).toEqual(['A 4 all round']);
  expect((await storedScore(jo, id)).submission.sheet.comment).toBe('A 4 all round');
});

test('a coach with two devices has one score: the later one', async () => {
  const { club, lead, jo, id } = await scoringDay();
  const tablet = await TestPhone.of(club, jo.coach);
  await jo.tap(submit(id, 2));
  await jo.tap(draft(id, 1));
  club.clock.time += MINUTE;
  await tablet.tap(submit(id, 4));
  await lead.tap(submit(id, 5));
  await syncAll(tablet, jo);
  await lead.tap(closeWindows([id]));
  await lead.sync();
  await lead.tap(seal(id));
  await lead.sync();

  const { basedOn, defaultBands } = await club.read((rows) => rows.get('seals', id));
  expect(basedOn).toHaveLength(2);
  expect(new Set(Object.values(defaultBands))).toEqual(new Set([5]));
  expect(jo.engine.status.notices[0].message).toMatch(/submitted later scores/);
});

test("a tablet's stale draft leaves the submitted score alone", async () => {
  const { club, jo, id } = await scoringDay();
  const tablet = await TestPhone.of(club, jo.coach);
  await tablet.tap(draft(id, 2));
  club.clock.time += MINUTE;
  await jo.tap(submit(id, 4));
  await syncAll(jo, tablet);

  expect(scoresOn(tablet, id)[0].submission.sheet.comment).toBe('A 4 all round');
});

test('scores reach the lead when the window closes, and in no reply before', async () => {
  const { club, lead, jo, id } = await scoringDay();
  await jo.tap(submit(id, 4));
  await syncAll(jo, lead);
  expect(JSON.stringify(lead.replies)).not.toContain('all round');

  club.clock.time += 61 * MINUTE;
  await lead.sync();
  expect(scoresOn(lead, id)).toMatchObject([{ coachId: jo.coach.userId, draft: null }]);
});

test('a seal made offline on one of two scores is refused, and both are then shown', async () => {
  const { lead, jo, id } = await scoringDay();
  await lead.tap(submit(id, 3));
  await lead.tap(closeWindows([id]));
  await lead.tap(seal(id));
  await jo.tap(submit(id, 5));
  await syncAll(jo, lead);

  expect(lead.engine.status.notices).toMatchObject([{ code: 'outOfDate' }]);
  expect(lead.rows.all('seals')).toEqual([]);
  expect(scoresOn(lead, id)).toHaveLength(2);
});

test('a score from a coach who has read the others is kept and does not count', async () => {
  const { club, lead, jo, id } = await scoringDay();
  const tablet = await TestPhone.of(club, jo.coach);
  await club.run(lead.coach, submit(id, 3));
  await jo.tap(takeOverWindows([id]));
  await jo.tap(closeWindows([id]));
  await jo.sync();
  expect(scoresOn(jo, id)).toHaveLength(1);
  await tablet.tap(submit(id, 3));
  await tablet.sync();

  const kept = { submission: null, setAside: { reason: 'afterReveal' } };
  expect(await storedScore(jo, id)).toMatchObject(kept);
});

test('one stale seal in thirty stops none of the others', async () => {
  const { club, lead, jo, ids } = await scoringDay(30);
  await scoreAndClose(lead, ids);
  await lead.tap(seal(...ids));
  await jo.tap(submit(ids[11], 5));
  await syncAll(jo, lead);

  expect(await club.read((rows) => rows.all('seals'))).toHaveLength(29);
  expect(lead.engine.status).toMatchObject({ pending: 0, notices: [{ code: 'outOfDate' }] });
});

test('a counted score that is resent after the seal is a duplicate', async () => {
  const { lead, jo, id } = await scoringDay();
  await jo.tap(submit(id, 4));
  jo.network = losingReplies;
  await jo.sync();
  await scoreAndClose(lead, [id]);
  await lead.tap(seal(id));
  await lead.sync();
  jo.network = goodSignal;
  await jo.sync();

  expect(new Set(jo.replies.at(-1).verdicts.map(({ status }) => status))).toEqual(
    new Set(['duplicate']),
  );
  expect(await storedScore(jo, id)).toMatchObject({ submission: { late: false }, setAside: null });
});

test('a score that arrives after the seal is kept beside it, and both coaches hear', async () => {
  const { lead, jo, id } = await scoringDay();
  await jo.tap(submit(id, 5));
  await scoreAndClose(lead, [id]);
  await lead.tap(seal(id));
  await lead.sync();
  const sealed = lead.rows.get('seals', id);
  await syncAll(jo, lead);

  expect(jo.rows.get('seals', id)).toEqual(sealed);
  expect((await storedScore(jo, id)).setAside.sheet.comment).toBe('A 5 all round');
  for (const { rows } of [lead, jo]) {
    expect(JSON.stringify(rows.all('notifications'))).toContain('arrived after the seal');
  }
});

test("a player's export shows an admin no score of a cancelled duplicate while they can score", async () => {
  const { club, lead, jo, id } = await scoringDay();
  const twin = { ...lead.rows.get('windows', id), id: randomUUID() };
  await club.run(club.admin, writing({ table: 'windows', op: 'insert', payload: twin }));
  await jo.tap(submit(id, 4));
  await jo.sync();
  await club.run(club.admin, cancelWindows([id]));

  const { body } = await club.call(
    'GET',
    `/api/admin/players/${twin.playerId}/record`,
    club.admin.token,
  );
  expect(body.evaluations).toHaveLength(2);
  expect(JSON.stringify(body)).not.toContain('A 4 all round');
});

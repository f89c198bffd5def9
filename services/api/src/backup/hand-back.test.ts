import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { recordScore } from '@gainline/shared/match/live-commands';
import { pickPlayer } from '@gainline/shared/match/setup-commands';
import { editPlayer, setAlsoPlaysFor } from '@gainline/shared/people/player-commands';
import { addGoal, setGoalStatus } from '@gainline/shared/progress/development-commands';
import { standardId } from '@gainline/shared/standard/standard';
import { MatchDay, syncAll } from '@gainline/sync/testing/match-day';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, test } from 'vitest';
import { syncRequest } from '../testing/api-client';
import { backUp } from '../testing/back-up';
import { openWindowFor, submitting } from '../testing/evaluation-steps';
import { openClub } from '../testing/open-club';
import { addMatch } from '../testing/stock-club';
import { afterRestore, recoverIfBehindJournal } from './after-restore';

async function signInAgain(...phones: TestPhone[]): Promise<void> {
  for (const phone of phones) phone.coach = await phone.club.signIn(phone.coach);
  await syncAll(...phones);
}

const asSnapshot = async () => [];

test('a corrected date of birth comes back, beside an edit made since the restore', async () => {
  const day = await MatchDay.open();
  const { club, alex, jo } = day;
  const opened = alex.rows.get('players', day.shirts[7]);
  const restore = await backUp(club);
  await day.tap(alex, editPlayer(opened, { ...opened, dob: '2012-06-07' }));
  await alex.sync();
  await restore();
  await day.tap(jo, editPlayer(opened, { ...opened, position: 'Wing' }));

  await signInAgain(jo, alex);

  expect(jo.rows.get('players', opened.id)).toMatchObject({ dob: '2012-06-07', position: 'Wing' });
});

test.for(['at once', 'after a colleague has written more than was lost'])(
  'a server that starts on a snapshot gets its tries back from a phone that syncs %s',
  async (when) => {
    const day = await MatchDay.open();
    const { club, alex, jo } = day;
    const goBack = await backUp(club, asSnapshot);
    await day.score(alex, 'try');
    await alex.sync();
    await goBack();
    for (let goal = 0; when !== 'at once' && goal < 10; goal++) {
      await day.tap(jo, addGoal(day.shirts[7], { text: `Goal ${goal}`, dueDate: null }));
    }
    await jo.sync();

    await alex.sync();
    expect(alex.engine.status.connection.state).toBe('signedOut');
    expect(club.faults).toEqual([expect.stringContaining('lost commits')]);
    await signInAgain(alex, jo);

    expect([day.on(alex).score.us, day.on(jo).score.us]).toEqual([5, 5]);
  },
);

test('a server that starts behind its journal erases the player again before it serves', async () => {
  const club = await openClub();
  const kit = await club.addPlayer('Kit Rao');
  const goBack = await backUp(club, asSnapshot);
  await club.call('DELETE', `/api/admin/players/${kit}`, club.admin.token);
  await recoverIfBehindJournal(club.services);
  expect(club.faults).toEqual([]);

  await goBack();
  await recoverIfBehindJournal(club.services);

  expect(await club.read((rows) => rows.all('players'))).toEqual([]);
});

test('a made-up head signs nobody out', async () => {
  const club = await openClub();
  const request = { ...syncRequest(club.admin.userId), head: `${randomUUID()}.AAAAAAAAAAAA` };
  for (let time = 0; time < 2; time++) {
    const reply = await club.call('POST', '/api/sync', club.admin.token, request);
    expect(reply).toMatchObject({ status: 200, body: { rolledBack: true } });
  }
});

test('handing back gives a coach no power that they lacked', async () => {
  const club = await openClub();
  const jo = await club.addCoach('Jo Marsh');
  const windowId = await openWindowFor(club, 'Kit Rao', [club.admin, jo]);
  await club.run(club.admin, submitting(windowId, [2], { comment: 'Private' }));
  await addMatch(club);
  await (
    await backUp(club)
  )();
  const phone = await TestPhone.of(club, await club.signIn(jo));
  const [[window], [event], [standard]] = ['windows', 'events', 'standards'].map((table) =>
    phone.rows.all(table),
  );
  const bands = { defaultBands: {}, finalBands: {}, overrideReasons: {}, subAttributeMeans: {} };
  const seal = { ...window, ...bands, basedOn: [], summary: 'Forged', sealedAt: 1, publishedAt: 1 };
  const forgeries = [
    ['windows', { ...window, status: 'closed', revealedTo: [jo.userId] }],
    ['seals', { ...seal, sealedBy: jo.userId }],
    ['events', { ...event, id: randomUUID(), title: 'Forged', updatedBy: club.admin.userId }],
    ['standards', { ...standard, id: standardId(2), version: 2 }],
  ].map(([table, payload]) => ({ id: randomUUID(), table, op: 'restore', stamp: 1, payload }));

  const request = syncRequest(jo.userId, forgeries);
  const { body } = await club.call('POST', '/api/sync', phone.coach.token, request);

  expect(JSON.stringify(body)).not.toContain('Private');
  expect(body.rows.windows).toMatchObject([{ status: 'open', revealedTo: [] }]);
  expect([body.rows.seals, body.rows.standards.length]).toEqual([undefined, 1]);
  const forged = body.rows.events.find(({ title }) => title === 'Forged');
  expect(forged.updatedBy).toBe(jo.userId);
});

test('a coach whose account the backup lacks, and who is issued it again, finds their work', async () => {
  const club = await openClub();
  const matchId = await addMatch(club);
  const restore = await backUp(club);
  const details = { name: 'Jo Marsh', email: 'jo@example.org', role: 'coach' };
  const issue = async () => {
    const { token } = await club.signIn(club.admin);
    await club.call('POST', '/api/admin/accounts', token, { ...details, teamIds: [club.teamId] });
    const { accounts } = (await club.call('GET', '/api/admin/overview', token)).body;
    const userId = accounts.find(({ email }) => email === details.email).id;
    return club.signIn({ ...details, userId, programId: club.programId });
  };
  const phone = await TestPhone.of(club, await issue());
  await phone.tap(recordScore(matchId, 'try', 'us'));

  await restore();
  phone.coach = await issue();
  await phone.restart();
  await phone.sync();

  const actions = await club.read((rows) => rows.all('matchActions'));
  expect(actions.filter(({ type }) => type === 'try')).toHaveLength(1);
});

test('a player who stopped playing for a team does not return to it from an old copy', async () => {
  const club = await openClub();
  const seniors = await club.addTeam('Seniors');
  const restore = await backUp(club);
  const kit = await club.addPlayer('Kit Rao');
  await club.run(club.admin, setAlsoPlaysFor(kit, [seniors]));
  const stale = await TestPhone.of(club, club.admin);
  await club.run(club.admin, setAlsoPlaysFor(kit, [], [seniors]));

  await restore();
  await signInAgain(stale);

  expect(await club.read((rows) => rows.get('players', kit))).toMatchObject({ alsoPlaysFor: [] });
});

test('without its journal a restore is refused, unless the operator says that it is lost', async () => {
  const club = await openClub();
  rmSync(join(club.services.settings.dataFolder, 'journal.jsonl'));

  await expect(afterRestore(club.services)).rejects.toThrow('--without-journal');
  expect((await club.call('GET', '/api/admin/overview', club.admin.token)).status).toBe(200);

  await afterRestore(club.services, { withoutJournal: true });
  expect((await club.call('GET', '/api/admin/overview', club.admin.token)).status).toBe(401);
});

test('an unsigned match comes back with its team sheet, and a goal with its status', async () => {
  const club = await openClub();
  const playerId = await club.addPlayer('Kit Rao');
  const restore = await backUp(club);
  const matchId = await addMatch(club);
  await club.run(club.admin, pickPlayer(matchId, playerId, 'starter'));
  await club.run(club.admin, addGoal(playerId, { text: 'Pass', dueDate: null }));
  const [goal] = await club.read((rows) => rows.all('goals'));
  await club.run(club.admin, setGoalStatus(goal.id, 'achieved'));
  const phone = await TestPhone.of(club, club.admin);
  for (const [key, json] of phone.storage.values) {
    phone.storage.values.set(key, json.replaceAll(/,"signature":"[^"]*"/g, ''));
  }
  await phone.restart();

  await restore();
  await signInAgain(phone);

  expect(phone.rows.get('matches', matchId).sheet).toMatchObject([{ playerId }]);
  expect(phone.rows.get('goals', goal.id).status).toBe('achieved');
  expect(phone.engine.status).toMatchObject({ pending: 0, notices: [] });
});

import { randomUUID } from 'node:crypto';
import { write } from '@gainline/api/ledger/ledger';
import { submitting, termsFor } from '@gainline/api/testing/evaluation-steps';
import { openClub } from '@gainline/api/testing/open-club';
import { openWindow } from '@gainline/shared/evaluation/window-commands';
import { pickPlayer } from '@gainline/shared/match/setup-commands';
import { setAlsoPlaysFor, setArchived } from '@gainline/shared/people/player-commands';
import { playerName, squadOf } from '@gainline/shared/people/squad';
import { addGoal } from '@gainline/shared/progress/development-commands';
import { tableNames } from '@gainline/shared/protocol/tables';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import { expect, test } from 'vitest';
import { TestPhone } from '../testing/test-phone';

/** Noor plays for Alex's team. Jo coaches the seniors, who have a match. */
async function twoTeams() {
  const club = await openClub();
  const [seniors, matchId] = [await club.addTeam('Seniors'), randomUUID()];
  const noor = await club.addPlayer('Noor Haddad', { dob: '2008-02-03' });
  await club.run(club.admin, addGoal(noor, { text: 'Tackle low', dueDate: null }));
  const jo = await TestPhone.of(club, await club.addCoach('Jo Marsh', [seniors]));
  const slot = { start: club.clock.time, end: club.clock.time + 1, location: null };
  const match = { id: matchId, teamId: seniors, type: 'match', title: 'v Elm', opponent: 'Elm' };
  await jo.tap(createEvent({ ...slot, ...match }));
  await jo.sync();
  const lend = (plays) =>
    club.run(club.admin, setAlsoPlaysFor(noor, plays ? [seniors] : [], plays ? [] : [seniors]));
  return { club, seniors, matchId, noor, jo, lend };
}

test("the second team's coach picks and evaluates the player, and afterwards keeps only the name", async () => {
  const { club, seniors, matchId, noor, jo, lend } = await twoTeams();
  await lend(true);
  await jo.sync();
  expect(squadOf(jo.rows, seniors)).toMatchObject([{ id: noor }]);
  expect(jo.rows.all('goals')).toMatchObject([{ text: 'Tackle low' }]);

  const windowId = randomUUID();
  await jo.tap(pickPlayer(matchId, noor, 'starter'));
  await jo.tap(openWindow({ id: windowId, playerId: noor, ...termsFor(club, [jo.coach]) }));
  await jo.tap(submitting(windowId, [4]));
  await jo.sync();
  expect(jo.engine.status).toMatchObject({ pending: 0, notices: [] });

  await lend(false);
  await jo.sync();
  await jo.restart();
  expect(playerName(jo.rows, jo.rows.get('matches', matchId).sheet[0].playerId)).toBe(
    'Noor Haddad',
  );
  expect([...jo.storage.values.values()].join()).not.toMatch(/2008-02-03|Tackle low/);
  const naming = tableNames.filter((table) => JSON.stringify(jo.rows.all(table)).includes(noor));
  expect(naming).toEqual(['formerPlayers', 'matches']);
  expect(jo.replies.slice(1).some(({ fresh }) => fresh)).toBe(false);
  const window = await club.read((rows) => rows.get('windows', windowId));
  expect(window.leadCoachId).toBe(club.admin.userId);
});

test('a pick made offline stands although the player has since gone back', async () => {
  const { matchId, noor, jo, lend } = await twoTeams();
  await lend(true);
  await jo.sync();
  await jo.tap(pickPlayer(matchId, noor, 'starter'));
  await lend(false);
  await jo.sync();

  expect(jo.rows.get('matches', matchId).sheet).toMatchObject([{ playerId: noor }]);
});

test("a coach picks nobody of another team, and only the home team's says who else may", async () => {
  const { club, seniors, matchId, noor, jo, lend } = await twoTeams();
  await expect(club.run(jo.coach, pickPlayer(matchId, noor, 'starter'))).rejects.toThrow(
    'a team that you do not coach',
  );
  await expect(club.run(jo.coach, setAlsoPlaysFor(noor, [seniors]))).rejects.toThrow(
    'You do not coach this team.',
  );
  await lend(true);
  const third = setAlsoPlaysFor(noor, [await club.addTeam('Sevens')]);
  await expect(club.run(jo.coach, third)).rejects.toThrow('home team');
});

test('an admin sets it without coaching either team', async () => {
  const { club, seniors, jo } = await twoTeams();
  const teamId = await club.addTeam('U16');
  const kit = await club.addPlayer('Kit Rao', { teamId }, await club.addCoach('Sam Ito', [teamId]));
  const change = { playerIds: [kit], teamId: seniors, plays: true };
  await club.call('POST', '/api/admin/players/also-plays-for', club.admin.token, change);
  await jo.sync();

  expect(squadOf(jo.rows, seniors)).toMatchObject([{ name: 'Kit Rao' }]);
});

test('a refused team sheet stays in sight when one of its players is erased', async () => {
  const { club, seniors, matchId, noor, jo, lend } = await twoTeams();
  const { token } = club.admin;
  await lend(true);
  await jo.sync();
  await jo.tap(pickPlayer(matchId, noor, 'starter'));
  await club.call('PATCH', `/api/admin/teams/${seniors}`, token, { remove: [jo.coach.userId] });
  await jo.sync();

  await club.call('DELETE', `/api/admin/players/${noor}`, token);
  await jo.sync();

  expect(jo.engine.status.notices).toMatchObject([{ entries: [{ table: 'matches' }] }]);
});

test.for(['is lent no longer', 'moves'])(
  'what was typed about a player who %s leaves the phone, and refused work stays',
  async (how) => {
    const { club, seniors, matchId, noor, jo, lend } = await twoTeams();
    const moveTo = (teamId) =>
      write(club.services, club.programId, async (tx) => {
        const player = await tx.read((rows) => rows.get('players', noor));
        tx.put({ table: 'players', row: { ...player, teamId } });
      });
    await (how === 'moves' ? moveTo(seniors) : lend(true));
    await jo.sync();
    const windowId = randomUUID();
    await jo.tap(openWindow({ id: windowId, playerId: noor, ...termsFor(club, [jo.coach]) }));
    const { notes } = jo.engine;
    await notes.set(`typed-comments-${windowId}`, { overall: 'Flinches' });
    await notes.set(`seal-choices-${windowId}`, { summary: 'Not ready' });
    await notes.set(`no-suspension/${matchId}`, []);
    await notes.set('calendar-view', 'month');
    await jo.sync();
    expect(notes.names()).toHaveLength(4);

    await jo.tap(setArchived(noor, true));
    await (how === 'moves' ? moveTo(club.teamId) : lend(false));
    await jo.sync();
    await jo.restart();

    expect([...jo.storage.values.values()].join()).not.toMatch(/Flinches|Not ready/);
    expect(jo.engine.notes.names().sort()).toEqual(['calendar-view', `no-suspension/${matchId}`]);
    expect(jo.engine.status.notices).toMatchObject([{ code: 'forbidden' }]);
  },
);

test('a score leaves with its player, although a kill came before its window was stored', async () => {
  const { club, noor, jo, lend } = await twoTeams();
  await lend(true);
  await jo.sync();
  const id = randomUUID();
  await jo.tap(openWindow({ id, playerId: noor, ...termsFor(club, [jo.coach]) }));
  await jo.tap(submitting(id, [4]));
  jo.storage.before = (call, [key]) => {
    if (call === 'set' && key.includes('cache/windows')) throw new Error('Killed');
  };
  await jo.sync();
  jo.storage.before = () => {};
  await lend(false);

  await jo.restart();
  expect(jo.rows.all('staffScores')).toHaveLength(1);
  await jo.sync();

  expect(jo.rows.all('staffScores')).toEqual([]);
});

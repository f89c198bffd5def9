import { randomUUID } from 'node:crypto';
import { recordClock, recordScore, recordSub } from '@gainline/shared/match/live-commands';
import { pickPlayer } from '@gainline/shared/match/setup-commands';
import { markAllHere, markPlayer } from '@gainline/shared/register/register-commands';
import { nextAgeGrade, staying } from '@gainline/shared/season/new-season';
import { seasonsOf, teamNameIn } from '@gainline/shared/season/season';
import { seasonCsv } from '@gainline/shared/season/season-csv';
import { teamSeason } from '@gainline/shared/season/team-season';
import { playerSeason } from '@gainline/shared/season/totals';
import { expect, test } from 'vitest';
import { addSharedPlayer } from '../pathway/testing/pathway-club';
import { openClub } from '../testing/open-club';
import { addSeal, addWindow } from '../testing/player-record';
import { addMatch } from '../testing/stock-club';

const MINUTE = 60_000;

async function twoAgeGrades() {
  const club = await openClub();
  const [u18, u17] = [club.teamId, await club.addTeam('U17')];
  const jo = await club.addCoach('Jo Marsh', [u17]);
  const noor = await addSharedPlayer(club);
  const kai = await club.addPlayer('Kai Rees', { teamId: u17 }, jo);
  const season = { id: randomUUID(), follows: null, name: '2027', endingName: '2026' };
  const start = (details: object) =>
    club.call('POST', '/api/admin/seasons', club.admin.token, {
      ...season,
      startsAt: club.clock.time,
      moves: [],
      ...details,
    });
  const everything = () =>
    club.read((rows) => [rows.all('teams'), rows.all('players'), rows.all('seasons')]);
  return { club, u17, u18, jo, noor, kai, season, start, everything };
}

test('a new season moves every team at the same moment, and only once', async () => {
  const { club, u17, u18, jo, noor, kai, start, everything } = await twoAgeGrades();
  const moves = [
    { teamId: u17, playersTo: u18, coachesTo: u18, archive: true },
    { teamId: u18, playersTo: null, coachesTo: null, archive: false },
  ];
  expect((await start({ moves })).status).toBe(200);
  const started = await everything();
  await club.read((rows) => {
    expect(rows.get('players', kai)).toMatchObject({ teamId: u18, archived: false });
    expect(rows.get('players', noor.id)).toMatchObject({ archived: true, pathwayShared: false });
    expect(rows.get('teams', u18)).toMatchObject({ coachIds: [jo.userId] });
    expect(rows.get('teams', u17)).toMatchObject({ coachIds: [], archived: true });
  });

  expect((await start({ moves })).status).toBe(200);
  expect((await start({ moves, id: randomUUID() })).body.message).toMatch(/just been started/);
  const back = { playerIds: [kai], teamId: u17 };
  expect((await club.call('POST', '/api/admin/players/move', club.admin.token, back)).status).toBe(
    409,
  );
  expect(await everything()).toEqual(started);
});

test('a refusal anywhere leaves everything as it was', async () => {
  const { club, u17, u18, noor, start, everything } = await twoAgeGrades();
  await addWindow(club, noor.id);
  const before = await everything();
  const coachless = [
    { teamId: u17, playersTo: u18, coachesTo: u18, archive: false },
    { ...staying(u18), playersTo: u17 },
  ];
  for (const [details, reason] of [
    [{ moves: coachless }, /a coach first/],
    [{ moves: [{ ...staying(u17), archive: true }] }, /with players in it/],
    [{ moves: [{ ...staying(u17), playersTo: randomUUID() }] }, /This team/],
    [{ startsAt: club.clock.time + MINUTE }, /future/],
  ]) {
    expect((await start(details)).body.message).toMatch(reason);
    expect(await everything()).toEqual(before);
  }
});

test('an old season keeps its totals and its team’s name, and the new one starts from nothing', async () => {
  const { club, u17, u18, noor, start } = await twoAgeGrades();
  const sub = await club.addPlayer('=Sam "Sub" Stone');
  const matchId = await addMatch(club);
  await addSeal(club, noor.id, [2, 2, 2, 2, 2, 2]);
  for (const [minutes, command] of [
    [0, pickPlayer(matchId, noor.id, 'starter')],
    [0, pickPlayer(matchId, sub, 'bench')],
    [0, markAllHere(matchId)],
    [0, markPlayer(matchId, sub, false)],
    [0, recordClock(matchId, 'start')],
    [10, recordScore(matchId, 'try', 'us', noor.id)],
    [1, recordScore(matchId, 'conversion', 'us', noor.id)],
    [19, recordSub(matchId, noor.id, sub)],
    [0.1, recordClock(matchId, 'end')],
  ]) {
    club.clock.time += minutes * MINUTE;
    await club.run(club.admin, command);
  }
  await addSeal(club, noor.id, [3, 3, 3, 2, 2, 2]);
  club.clock.time += MINUTE;
  await start({ moves: [{ ...staying(u18), playersTo: u17 }] });
  await club.call('PATCH', `/api/admin/teams/${u18}`, club.admin.token, { name: 'Colts' });

  const { csv, now, across } = await club.read((rows) => {
    const [latest, old = latest] = seasonsOf(rows);
    return {
      csv: seasonCsv(old.name, teamNameIn(rows, old, u18), teamSeason(rows, u18, old).lines),
      now: teamSeason(rows, u18, latest),
      across: playerSeason(rows, noor.id, old).totals,
    };
  });
  expect(csv.split('\r\n').slice(1)).toEqual([
    `"2026","U18","'=Sam ""Sub"" Stone",1,0,0,0,0,0,0,0,0,1,0,`,
    '"2026","U18","Noor Haddad",1,30,1,7,1,1,0,0,1,1,100,0.5',
    '',
  ]);
  expect(across).toMatchObject({ appearances: 1, minutes: 30, points: 7 });
  expect(now).toEqual({ matches: [], lines: [] });
});

test('an age grade is offered the next one of its own kind', () => {
  const teams = ['U14', 'U14 Girls', 'U15 girls', 'U15', 'Seniors'].map((name) => ({ name }));
  const next = teams.map((team) => nextAgeGrade(team, teams)?.name);
  expect(next).toEqual(['U15', 'U15 girls', undefined, undefined, undefined]);
});

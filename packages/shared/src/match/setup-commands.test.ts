import { expect, it } from 'vitest';
import { newPlayer } from '../people/player';
import { defaultMatchFormat } from '../people/team';
import { writing } from '../protocol/command';
import { derivedId } from '../protocol/derived-id';
import { recordClock } from './live-commands';
import {
  changeShirt,
  pickPlayer,
  lastTeamSheet,
  replaceLiveLink,
  saveTeamSheet,
  setMatchFormat,
} from './setup-commands';
import { withPlayer } from './team-sheet';
import { at, fullSheet, matchId, shirt, teamId, Touchline } from './testing/touchline';

const sevens = { playersASide: 7, halfMinutes: 7, sinBinMinutes: 2 };
const place = (player: number, number: number) => ({
  playerId: shirt(player),
  shirt: number,
  starts: true,
});

it.each([
  [[place(1, 1), place(2, 1)], 'same shirt number'],
  [[place(1, 1), place(1, 2)], 'on the team sheet twice'],
  [[place(1, 100)], 'from 1 to 99'],
  [fullSheet.map((each) => ({ ...each, starts: true })), 'Only 15 players can start'],
])('refuses a team sheet that cannot be right (%#)', (sheet, reason) => {
  expect(() => new Touchline('a').tap(at(-5), saveTeamSheet(matchId, sheet))).toThrow(reason);
});

it('keeps the later team sheet when an earlier one arrives after it', () => {
  const server = new Touchline('server');
  server.tap(at(-90), saveTeamSheet(matchId, [place(1, 1)]));
  expect(server.state.sheet).toHaveLength(23);
});

it('numbers starters from 1 and the bench on from the starters', () => {
  const sheet = withPlayer([place(1, 1), place(3, 3)], shirt(2), true, defaultMatchFormat);
  expect(withPlayer(sheet, shirt(4), false, sevens).map((p) => p.shirt)).toEqual([1, 3, 2, 8]);
});

it('swaps shirts when a player takes one that is worn', () => {
  const phone = new Touchline('a');
  phone.tap(at(-5), changeShirt(matchId, shirt(1), 2));
  expect(phone.state.sheet.slice(0, 2)).toEqual([place(1, 2), place(2, 1)]);
});

it('lets a sheet be trimmed, but not grown, after the format has shrunk', () => {
  const phone = new Touchline('a');
  phone.tap(at(-9), setMatchFormat(matchId, sevens));
  phone.tap(at(-8), pickPlayer(matchId, shirt(15), 'bench'));
  phone.tap(at(-7), pickPlayer(matchId, shirt(14), 'out'));
  expect(phone.state.lineup).toHaveLength(13);
  expect(() => phone.tap(at(-6), pickPlayer(matchId, shirt(14), 'starter'))).toThrow('Only 7');
});

it('offers the last match’s sheet, without players who have left', () => {
  const phone = new Touchline('a');
  const [unpicked, next] = [derivedId('unpicked'), derivedId('next')];
  phone.schedule(unpicked, at(5000), 'Harbour');
  phone.schedule(next, at(10_000), 'Fenwick');
  for (const number of [1, 2]) {
    const details = { name: 'Sam', dob: '2009-01-01', email: null, position: null };
    const player = newPlayer({ ...details, id: shirt(number), teamId });
    phone.rows.set('players', player.id, { ...player, archived: number === 2 });
  }
  expect(lastTeamSheet(phone.rows, next)).toEqual({ opponent: 'Oakmere', sheet: [place(1, 1)] });
  expect(lastTeamSheet(phone.rows, matchId)).toBeUndefined();
});

it('follows the team’s format until the first action, and keeps its own from then on', () => {
  const phone = new Touchline('a');
  phone.tap(at(-5), setMatchFormat(matchId, sevens));
  expect(phone.rows.get('teams', teamId)?.format).toEqual(sevens);
  phone.tap(at(0), recordClock(matchId, 'start'));
  const payload = { id: teamId, format: defaultMatchFormat };
  phone.tap(at(500), writing({ table: 'teams', op: 'update', payload }));
  expect(phone.state.format).toEqual(sevens);

  phone.tap(at(501), setMatchFormat(matchId, { ...sevens, halfMinutes: 10 }));
  expect(phone.state.format.halfMinutes).toBe(10);
  expect(phone.rows.get('teams', teamId)?.format).toEqual(defaultMatchFormat);
});

it('replaces the live link and nothing else', () => {
  const phone = new Touchline('a');
  const before = phone.rows.get('matches', matchId);
  phone.tap(at(1), replaceLiveLink(matchId));
  const after = phone.rows.get('matches', matchId);
  expect(after?.liveSlug).not.toBe(before?.liveSlug);
  expect(after?.sheet).toEqual(before?.sheet);
});

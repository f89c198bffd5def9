import { expect, it } from 'vitest';
import { newPlayer } from '../people/player';
import { derivedId } from '../protocol/derived-id';
import { recordClock } from './live-commands';
import { formatPresets } from './format';
import { formatOf } from './match';
import { slotsOf } from './positions';
import {
  changeShirt,
  fillSlot,
  pickPlayer,
  lastTeamSheet,
  replaceLiveLink,
  saveTeamSheet,
  setMatchFormat,
} from './setup-commands';
import { at, fullSheet, matchId, shirt, teamId, Touchline } from './testing/touchline';

const sevens = formatPresets.Sevens;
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

it('gives a starter the shirt of their position, and swaps players between slots', () => {
  const phone = new Touchline('a');
  phone.tap(at(-9), saveTeamSheet(matchId, []));
  for (const [index, position] of ['Fly half', 'Tighthead', 'Winger', 'Prop', null].entries()) {
    const details = { name: 'Sam', dob: '2009-01-01', email: null, position };
    phone.rows.set('players', shirt(index), newPlayer({ ...details, id: shirt(index), teamId }));
    phone.tap(at(-8, index), pickPlayer(matchId, shirt(index), 'starter'));
  }
  phone.tap(at(-7), pickPlayer(matchId, shirt(5), 'bench'));
  const shirts = () =>
    [0, 1, 2, 3, 4, 5].map((n) => phone.state.sheet.find((p) => p.playerId === shirt(n))?.shirt);
  expect(shirts()).toEqual([10, 3, 11, 1, 2, 16]);
  phone.tap(at(-6), fillSlot(matchId, 10, shirt(5)));
  phone.tap(at(-5), fillSlot(matchId, 15, shirt(2)));
  expect(shirts()).toEqual([16, 3, 15, 1, 2, 10]);
});

it('swaps shirts when a player takes one that is worn, and leaves both in their positions', () => {
  const phone = new Touchline('a');
  phone.tap(at(-5), changeShirt(matchId, shirt(1), 2));
  expect(slotsOf(phone.state.sheet, 15).slice(0, 2)).toMatchObject([
    { place: place(1, 2) },
    { place: place(2, 1) },
  ]);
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
  expect(lastTeamSheet(phone.rows, next)).toEqual({
    opponent: 'Oakmere',
    sheet: [place(1, 1)],
    leftOut: [],
  });
  expect(lastTeamSheet(phone.rows, matchId)).toBeUndefined();
});

it('changes one match’s format alone, or the team’s too, and never that of a match begun', () => {
  const phone = new Touchline('a');
  const [cup, next] = [derivedId('cup'), derivedId('next')];
  for (const id of [cup, next]) phone.schedule(id, at(5000), 'Harbour');
  const sides = () =>
    [matchId, cup, next].map(
      (id) => formatOf(phone.rows, phone.rows.get('matches', id)).playersASide,
    );
  phone.tap(at(-5), setMatchFormat(cup, sevens));
  expect(sides()).toEqual([15, 7, 15]);
  phone.tap(at(0), recordClock(matchId, 'start'));
  phone.tap(at(500), setMatchFormat(cup, formatPresets.Tens, { asTeamDefault: true }));
  expect(sides()).toEqual([15, 10, 10]);
});

it('replaces the live link and nothing else', () => {
  const phone = new Touchline('a');
  const before = phone.rows.get('matches', matchId);
  phone.tap(at(1), replaceLiveLink(matchId));
  const after = phone.rows.get('matches', matchId);
  expect(after?.liveSlug).not.toBe(before?.liveSlug);
  expect(after?.sheet).toEqual(before?.sheet);
});

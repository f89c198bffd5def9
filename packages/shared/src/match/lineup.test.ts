import { beforeEach, expect, it } from 'vitest';
import { recordCard, recordClock, recordSub } from './live-commands';
import { sinBin } from './match-state';
import { minutesPlayed } from './minutes';
import { at, faultsOf, matchId, merged, shirt, Touchline } from './testing/touchline';
import { addMissed, undoPlay } from './timeline-commands';

const sub = (off: number, on: number) => recordSub(matchId, shirt(off), shirt(on));
const yellow = (number: number) => recordCard(matchId, 'yellowCard', 'us', shirt(number));
const red = (number: number) => recordCard(matchId, 'redCard', 'us', shirt(number));

let a: Touchline;
let b: Touchline;

beforeEach(() => {
  a = new Touchline('a');
  a.tap(at(0), recordClock(matchId, 'start'));
  b = new Touchline('b').hear(a);
});

const isOn = (phone: Touchline, number: number) => phone.state.lineup.includes(shirt(number));
const minutesOf = (number: number, now: number) => minutesPlayed(a.state, now)[number - 1]?.minutes;

it('refuses an impossible sub at the tap, with the reason', () => {
  expect(() => a.tap(at(1), sub(16, 17))).toThrow('coming off is not in the lineup');
  expect(() => a.tap(at(1), sub(1, 2))).toThrow('already in the lineup');
  expect(() => a.tap(at(1), sub(1, 40))).toThrow('not on the team sheet');
  expect(a.actions).toHaveLength(1);
});

it('counts a double-tapped sub once, without a complaint', () => {
  a.tap(at(1), sub(1, 16));
  expect(a.tap(at(1) + 100, sub(1, 16))).toBe('');
});

it('lets a player come back on, and adds up both spells', () => {
  a.tap(at(10), sub(7, 20));
  a.tap(at(25), sub(20, 7));
  expect([minutesOf(7, at(30)), minutesOf(20, at(30))]).toEqual([15, 15]);
});

it('counts a sub at 42:00 in the first half and the next at 41:00 in the second, in that order', () => {
  a.tap(at(42), sub(7, 20));
  a.tap(at(43), recordClock(matchId, 'halfTime'));
  a.tap(at(53), recordClock(matchId, 'resume'));
  a.tap(at(54), sub(20, 21));
  expect(faultsOf(a)).toEqual([]);
  expect([isOn(a, 20), isOn(a, 21), minutesOf(20, at(60))]).toEqual([false, true, 2]);
});

it('keeps the earlier of two offline subs for one player, in either order of arrival', () => {
  a.tap(at(10), sub(7, 20));
  b.tap(at(12), sub(7, 21));
  for (const server of [merged(a, b), merged(b, a)]) {
    expect(server.actions).toHaveLength(3);
    expect([isOn(server, 20), isOn(server, 21)]).toEqual([true, false]);
    expect(faultsOf(server)).toEqual(['sub: notInLineup']);
  }
});

it('takes the same sub from two phones as one', () => {
  a.tap(at(10), sub(7, 20));
  b.tap(at(10, 9), sub(7, 20));
  expect(faultsOf(merged(a, b))).toEqual([]);
});

it('shows a sub as not counting once the one it built on is undone', () => {
  const first = a.tap(at(10), sub(7, 20));
  a.tap(at(20), sub(20, 21));
  a.tap(at(21), undoPlay(matchId, first));
  expect(faultsOf(a)).toEqual(['sub: undone', 'sub: notInLineup']);
  expect(isOn(a, 7)).toBe(true);
});

it('checks a missed sub against the lineup of its time', () => {
  a.tap(at(20), sub(7, 20));
  const missed = (off: number, on: number) =>
    addMissed(
      matchId,
      { type: 'sub', side: 'us', playerOffId: shirt(off), playerOnId: shirt(on) },
      { half: 1, atSec: 600 },
    );
  expect(() => a.tap(at(30), missed(20, 21))).toThrow('not in the lineup');
  a.tap(at(30), missed(1, 16));
  expect([minutesOf(1, at(30)), minutesOf(16, at(30))]).toEqual([10, 20]);
});

it('counts a yellow card down in playing time, and gives no minutes for it', () => {
  a.tap(at(35), yellow(7));
  a.tap(at(40), recordClock(matchId, 'halfTime'));
  expect(sinBin(a.state, at(49)).map((card) => card.leftMs)).toEqual([5 * 60_000]);
  a.tap(at(50), recordClock(matchId, 'resume'));
  expect(sinBin(a.state, at(55))).toEqual([]);
  expect([isOn(a, 7), minutesOf(7, at(60)), minutesOf(8, at(60))]).toEqual([true, 40, 50]);
});

it('lets a player who was sent off be replaced, but not come on again', () => {
  a.tap(at(10), yellow(3));
  a.tap(at(12), red(3));
  expect([isOn(a, 3), sinBin(a.state, at(13))]).toEqual([true, []]);
  a.tap(at(32), sub(3, 18));
  expect(() => a.tap(at(35), sub(18, 3))).toThrow('sent off cannot come on');
  expect(() => a.tap(at(35), yellow(3))).toThrow('already been sent off');
  expect([minutesOf(3, at(40)), minutesOf(18, at(40))]).toEqual([10, 8]);
});

it('times the opponents’ yellow cards too', () => {
  a.tap(at(10), recordCard(matchId, 'yellowCard', 'them'));
  expect(sinBin(a.state, at(14))).toMatchObject([{ side: 'them', leftMs: 6 * 60_000 }]);
});

it('marks those who have played under half the match', () => {
  a.tap(at(39), sub(7, 20));
  const under = minutesPlayed(a.state, at(80)).filter((player) => player.underHalf);
  expect(under.map((player) => player.shirt)).toEqual([7, 16, 17, 18, 19, 21, 22, 23]);
});

import { beforeEach, expect, it } from 'vitest';
import { bloodBin, cardAgainstSub, sinBin } from './countdowns';
import { defaultMatchFormat } from './format';
import { recordCard, recordClock, recordSub, recordSubs } from './live-commands';
import { playerLines } from './player-lines';
import { pickPlayer, setMatchFormat } from './setup-commands';
import { at, faultsOf, matchId, merged, shirt, Touchline } from './testing/touchline';
import { addMissed, latestPlays, undoPlay } from './timeline-commands';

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
const minutesOf = (number: number, now: number) => playerLines(a.state, now)[number - 1]?.minutes;

it('refuses an impossible sub at the tap, with the reason', () => {
  expect(() => a.tap(at(1), sub(16, 17))).toThrow('coming off is not in the lineup');
  expect(() => a.tap(at(1), sub(1, 2))).toThrow('already in the lineup');
  expect(() => a.tap(at(1), sub(1, 40))).toThrow('not on the team sheet');
  expect(a.actions).toHaveLength(1);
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
      { period: 1, atSec: 600 },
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

it('sends a player off for a second yellow', () => {
  a.tap(at(5), yellow(7));
  a.tap(at(20), yellow(7));
  expect([sinBin(a.state, at(21)), minutesOf(7, at(40)), a.state.sentOff]).toEqual([
    [],
    10,
    [shirt(7)],
  ]);
});

it('takes a card as one where only one phone names the player, and as two for two players', () => {
  const c = new Touchline('c').hear(a);
  a.tap(at(10), recordCard(matchId, 'yellowCard', 'us'));
  b.tap(at(10, 10), yellow(7));
  c.tap(at(10, 20), yellow(8));
  expect(merged(a, b).state.cards).toMatchObject([{ playerId: shirt(7) }]);
  expect(merged(a, b, c).state.cards).toHaveLength(2);
});

it('questions replacing a carded player, until a format lets a red card be replaced', () => {
  a.tap(at(10), red(3));
  const isQuestioned = (minute: number) => Boolean(cardAgainstSub(a.state, shirt(3), at(minute)));
  expect(isQuestioned(35)).toBe(true);
  a.tap(at(11), setMatchFormat(matchId, { ...defaultMatchFormat, redCardMinutes: 20 }));
  expect([isQuestioned(29), isQuestioned(30)]).toEqual([true, false]);
});

it('lets players go off with no replacement, and as many join the short side', () => {
  const join = (...numbers: number[]) =>
    recordSubs(
      matchId,
      numbers.map((n) => ({ playerOnId: shirt(n) })),
    );
  expect(() => a.tap(at(5), join(16))).toThrow('not short');
  a.tap(at(10), recordSubs(matchId, [{ playerOffId: shirt(1) }, { playerOffId: shirt(2) }]));
  expect(latestPlays(a.state)).toHaveLength(2);
  expect(() => a.tap(at(15), join(16, 17, 18))).toThrow('not short');
  a.tap(at(20), join(16, 17));
  expect([faultsOf(a), minutesOf(1, at(30)), minutesOf(17, at(30))]).toEqual([[], 10, 10]);
});

it('counts blood down in real time, through half time, until the player returns', () => {
  a.tap(
    at(38),
    recordSubs(matchId, [{ playerOffId: shirt(1), playerOnId: shirt(16), reason: 'blood' }]),
  );
  a.tap(at(40), recordClock(matchId, 'halfTime'));
  expect(bloodBin(a.state, at(48))).toMatchObject([{ leftMs: 5 * 60_000 }]);
  a.tap(at(49), sub(16, 1));
  expect(bloodBin(a.state, at(50))).toEqual([]);
});

it('bars a return after a head injury, and keeps what an unaware phone recorded', () => {
  b.tap(at(10), sub(1, 17));
  a.tap(
    at(10, 5),
    recordSubs(matchId, [{ playerOffId: shirt(1), playerOnId: shirt(16), reason: 'head' }]),
  );
  expect(() => a.tap(at(20), sub(2, 1))).toThrow('cannot play again today');
  b.tap(at(20), sub(2, 1));
  expect(playerLines(a.hear(b).state, at(30))[0]).toMatchObject({ minutes: 20, injury: 'head' });
});

it('keeps a player who came on in the record, whatever is done to the sheet', () => {
  a.tap(at(10), sub(1, 16));
  expect(() => a.tap(at(11), pickPlayer(matchId, shirt(16), 'out'))).toThrow(
    'must stay on the sheet',
  );
  expect(() => a.tap(at(11), pickPlayer(matchId, shirt(1), 'bench'))).toThrow(
    'sub at 10:00 impossible',
  );

  b.tap(at(11), pickPlayer(matchId, shirt(16), 'out'));
  b.hear(a).tap(at(30), sub(16, 17));
  expect(playerLines(b.state, at(40)).at(-1)).toMatchObject({ playerId: shirt(16), minutes: 20 });
});

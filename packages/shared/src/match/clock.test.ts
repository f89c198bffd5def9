import { expect, it } from 'vitest';
import { clockText, displaySeconds, readClock } from './clock';
import { correctClock, recordClock, recordScore } from './live-commands';
import { at, faultsOf, matchId, merged, Touchline, twoPhones } from './testing/touchline';
import { addMissed, likePlayNear, undoPlay } from './timeline-commands';
import { playName } from './wording';

const start = recordClock(matchId, 'start');
const pause = recordClock(matchId, 'pause');
const halfTime = recordClock(matchId, 'halfTime');
const resume = recordClock(matchId, 'resume');
const penalty = { type: 'penalty', side: 'us' } as const;

const shown = (phone: Touchline, now: number) =>
  clockText(displaySeconds(readClock(phone.state.clock, now)));
const story = ({ state }: Touchline) =>
  state.timeline.map((entry) => `${clockText(displaySeconds(entry))} ${playName(entry)}`);

function inSecondHalf(): Touchline {
  const phone = new Touchline('a');
  phone.tap(at(0), start);
  phone.tap(at(43), halfTime);
  phone.tap(at(53), resume);
  return phone;
}

it('runs, pauses, and stops at full time', () => {
  const phone = new Touchline('a');
  expect([phone.state.status, shown(phone, at(5))]).toEqual(['scheduled', '0:00']);
  phone.tap(at(0), start);
  phone.tap(at(10), pause);
  expect([phone.state.status, shown(phone, at(14))]).toEqual(['live', '10:00']);
  phone.tap(at(15), resume);
  phone.tap(at(20, 9), recordClock(matchId, 'end'));
  expect([phone.state.status, shown(phone, at(99))]).toEqual(['finished', '15:09']);
});

it('restarts the display at the half length, while playing time runs on', () => {
  const phone = inSecondHalf();
  expect(shown(phone, at(54))).toBe('41:00');
  expect(readClock(phone.state.clock, at(54)).playedMs).toBe(44 * 60_000);
});

it('is started by a score before kick-off', () => {
  const phone = new Touchline('a');
  phone.tap(at(3), recordScore(matchId, 'try', 'us'));
  expect([phone.state.status, shown(phone, at(4))]).toEqual(['live', '1:00']);
  expect(phone.tap(at(5), start)).toBe('');
});

it('is corrected without reordering anything or changing playing time', () => {
  const phone = new Touchline('a');
  phone.tap(at(0), start);
  phone.tap(at(10), recordScore(matchId, 'try', 'us'));
  phone.tap(at(11), correctClock(matchId, 300));
  phone.tap(at(12), recordScore(matchId, 'penalty', 'us'));
  expect(story(phone).slice(1)).toEqual(['10:00 Try', '5:00 Clock corrected', '6:00 Penalty']);
  expect(readClock(phone.state.clock, at(12)).playedMs).toBe(12 * 60_000);
});

it('is one clock when both coaches start it, and one Undo takes back both taps', () => {
  const [a, b] = twoPhones();
  const kickOff = a.tap(at(0), start);
  b.tap(at(0, 4), start);
  expect(story(a.hear(b))).toEqual(['0:00 Kick-off']);
  a.tap(at(1), undoPlay(matchId, kickOff));
  expect(a.state.status).toBe('scheduled');
});

it('ignores a late start, and a half time called again in the second half', () => {
  const a = inSecondHalf();
  const b = new Touchline('b');
  b.tap(at(20), start);
  b.tap(at(55), halfTime);
  expect(shown(merged(b, a), at(56))).toBe('43:00');
  expect(faultsOf(merged(b, a))).toEqual(['clock: noEffect', 'clock: noEffect']);
});

it('stops for a second pause that another coach calls moments after the first ended', () => {
  const [a, b] = twoPhones();
  a.tap(at(0), start);
  a.tap(at(5), pause);
  a.tap(at(5, 5), resume);
  b.hear(a).tap(at(5, 15), pause);
  expect(shown(b, at(9))).toBe('5:10');
});

it('runs on as if nothing had happened once a mistaken full time is undone', () => {
  const phone = inSecondHalf();
  phone.tap(at(61), undoPlay(matchId, phone.tap(at(60), recordClock(matchId, 'end'))));
  expect([phone.state.status, shown(phone, at(62))]).toEqual(['live', '49:00']);
});

it('puts a missed action at 41:00 in the half that the coach names', () => {
  const phone = inSecondHalf();
  phone.tap(at(70), addMissed(matchId, penalty, { half: 2, atSec: 41 * 60 }));
  phone.tap(at(71), addMissed(matchId, { type: 'try', side: 'us' }, { half: 1, atSec: 41 * 60 }));
  expect(story(phone).slice(1)).toEqual([
    '41:00 Try',
    '43:00 Half time',
    '40:00 Clock resumed',
    '41:00 Penalty',
  ]);
});

it('puts an action from before a late start at kick-off', () => {
  const phone = new Touchline('a');
  phone.tap(at(10), start);
  phone.tap(at(10, 5), correctClock(matchId, 605));
  phone.tap(at(11), recordScore(matchId, 'try', 'us'));
  phone.tap(at(12), addMissed(matchId, penalty, { half: 1, atSec: 240 }));
  expect(story(phone).slice(2)).toEqual(['4:00 Penalty', '11:00 Try']);
});

it('refuses a missed action at a time that has not been played', () => {
  const add = (half: 1 | 2, minute: number) =>
    addMissed(matchId, penalty, { half, atSec: minute * 60 });
  expect(() => new Touchline('a').tap(at(0), add(1, 0))).toThrow('1st half has not started');
  expect(() => inSecondHalf().tap(at(60), add(2, 30))).toThrow('2nd half started at 40:00');
  expect(() => inSecondHalf().tap(at(60), add(2, 48))).toThrow('only reached 47:00');
});

it('points out a like play close by, but never merges an added one with it', () => {
  const [a, b] = twoPhones();
  a.tap(at(0), start);
  b.hear(a);
  a.tap(at(10), recordScore(matchId, 'penalty', 'us'));
  expect(likePlayNear(a.state, penalty, { half: 1, atSec: 540 })).toBeDefined();
  expect(likePlayNear(a.state, penalty, { half: 1, atSec: 240 })).toBeUndefined();
  b.tap(at(10, 5), addMissed(matchId, penalty, { half: 1, atSec: 600 }));
  expect(merged(a, b).state.score.us).toBe(6);
});

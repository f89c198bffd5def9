import { expect, it } from 'vitest';
import type { Command } from '../protocol/command';
import { clockText, displaySeconds, readClock } from './clock';
import {
  correctClock,
  insertBreak,
  movePeriodStart,
  playExtraTime,
  setPeriodEnd,
  startPeriodAtScore,
} from './clock-commands';
import { sinBin } from './countdowns';
import { defaultMatchFormat } from './format';
import { recordCard, recordClock, recordScore, recordSub } from './live-commands';
import { linkExpiresAt } from './live-link';
import { playerLines } from './player-lines';
import { openQuestions } from './questions';
import { setMatchFormat } from './setup-commands';
import { at, faultsOf, matchId, merged, shirt, Touchline, twoPhones } from './testing/touchline';
import { addMissed, likePlayNear, redoPlay, stateWithout, undoPlay } from './timeline-commands';
import { clockChangeText, phaseName, playName } from './wording';

const start = recordClock(matchId, 'start');
const pause = recordClock(matchId, 'pause');
const halfTime = recordClock(matchId, 'halfTime');
const resume = recordClock(matchId, 'resume');
const end = recordClock(matchId, 'end');
const ourTry = recordScore(matchId, 'try', 'us');
const correct = (minute: number) => correctClock(matchId, minute * 60);
const penalty = { type: 'penalty', side: 'us' } as const;

const shown = (phone: Touchline, now: number) =>
  clockText(displaySeconds(readClock(phone.state.clock, now)));
const story = ({ state }: Touchline) =>
  state.timeline.map((entry) => `${clockText(displaySeconds(entry))} ${playName(state, entry)}`);
const minutes = ({ state }: Touchline, now = at(999), number = 1) =>
  playerLines(state, now)[number - 1]?.minutes;
const questions = ({ state }: Touchline, now = at(999)) =>
  openQuestions(state, now).map(({ kind }) => kind);

/** One phone's taps, each at its minute of real time. */
function tapped(...taps: [number, Command][]): Touchline {
  const phone = new Touchline('a');
  for (const [minute, command] of taps) phone.tap(at(minute), command);
  return phone;
}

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
  expect(minutes(phone, at(54))).toBe(44);
});

it('is started by a score before kick-off', () => {
  const phone = new Touchline('a');
  phone.tap(at(3), recordScore(matchId, 'try', 'us'));
  expect([phone.state.status, shown(phone, at(4))]).toEqual(['live', '1:00']);
  expect(phone.tap(at(5), start)).toBe('');
});

it.each<[string, [number, Command][]]>([
  [
    'left running, corrected and ended',
    [
      [0, start],
      [40, halfTime],
      [50, resume],
      [135, correct(80)],
      [135.1, end],
    ],
  ],
  [
    'left running with no half time',
    [
      [0, start],
      [125, correct(80)],
      [125.1, end],
    ],
  ],
  [
    'never ended',
    [
      [0, start],
      [40, halfTime],
      [50, resume],
    ],
  ],
  [
    'ended with no half time',
    [
      [0, start],
      [90, end],
    ],
  ],
  [
    'stopped 10 minutes late for half time',
    [
      [0, start],
      [50, halfTime],
      [51, resume],
      [91, end],
    ],
  ],
  [
    'restarted 15 minutes late',
    [
      [0, start],
      [40, halfTime],
      [65, resume],
      [65.1, correct(55)],
      [90, end],
    ],
  ],
  [
    'started by a try at 12:00',
    [
      [12, ourTry],
      [13, correct(13)],
      [40, halfTime],
      [50, resume],
      [90, end],
    ],
  ],
  [
    'resumed late from a pause',
    [
      [0, start],
      [10, pause],
      [20, resume],
      [21, correct(19)],
      [42, halfTime],
      [50, resume],
      [90, end],
    ],
  ],
  [
    'caught up in the second half',
    [
      [65, start],
      [65.1, correct(40)],
      [65.2, halfTime],
      [65.3, resume],
      [65.4, correct(55)],
      [90.4, end],
    ],
  ],
  [
    'moved to its real kick-off',
    [
      [9, start],
      [40, halfTime],
      [50, resume],
      [90, end],
      [99, movePeriodStart(matchId, 1, -540)],
    ],
  ],
  [
    'started early',
    [
      [-4, start],
      [40, halfTime],
      [50, resume],
      [90, end],
      [99, movePeriodStart(matchId, 1, 240)],
    ],
  ],
])('gives 80 minutes for a clock %s', (_, taps) => {
  expect(minutes(tapped(...taps))).toBe(80);
});

it('moves scores and sin bins with a correction', () => {
  const lateStart = tapped([12, ourTry], [13, correct(13)]);
  expect(story(lateStart)[0]).toBe('12:00 Try');

  const stoppage = tapped(
    [0, start],
    [20, recordCard(matchId, 'yellowCard', 'us', shirt(1))],
    [27, correct(22)],
  );
  expect(story(stoppage)[1]).toBe('20:00 Yellow card');
  expect(sinBin(stoppage.state, at(27))).toMatchObject([{ leftMs: 8 * 60_000 }]);
});

it('takes a rough correction from the spell that caused it, and moves no earlier play', () => {
  const sub = recordSub(matchId, shirt(1), shirt(16));
  const leftRunning = tapped([0, start], [30, sub], [41, ourTry], [60, correct(40)]);
  const resumedLate = tapped([0, start], [5, sub], [10, pause], [15, resume], [16, correct(17)]);
  expect([minutes(leftRunning, at(60)), minutes(resumedLate, at(16))]).toEqual([30, 6]);
});

it('counts a forgotten clock up to its last incident, and asks until a coach says when it ended', () => {
  const phone = tapped([0, start], [40, halfTime], [50, resume], [93, ourTry]);
  expect([minutes(phone, at(98)), questions(phone, at(98))]).toEqual([88, []]);
  expect([minutes(phone), questions(phone), shown(phone, at(135))]).toEqual([
    83,
    ['periodEnded'],
    '125:00',
  ]);
  phone.tap(at(135), setPeriodEnd(matchId, { period: 2, atSec: 91 * 60 }));
  expect([minutes(phone), questions(phone), phone.state.status]).toEqual([91, [], 'finished']);
});

it('puts in a forgotten break once, though two coaches do it', () => {
  const a = tapped([0, start], [70, recordSub(matchId, shirt(1), shirt(16))], [90, end]);
  const b = new Touchline('b').hear(a);
  const repair = insertBreak(matchId, { period: 1, atSec: 2400 }, 600);
  a.tap(at(95), repair);
  b.tap(at(99), repair);
  a.hear(b);
  expect([minutes(a), minutes(a, at(999), 16), a.state.periods.length]).toEqual([60, 20, 2]);
});

it('asks whether the next period has started after a score in the break', () => {
  const phone = tapped(
    [0, start],
    [39.5, ourTry],
    [40, halfTime],
    [41, recordScore(matchId, 'conversion', 'us')],
  );
  expect(questions(phone)).toEqual([]);
  phone.tap(at(55), ourTry);
  expect([phone.state.score.us, questions(phone)]).toEqual([12, ['periodStarted']]);
  phone.tap(at(56), startPeriodAtScore(matchId));
  phone.tap(at(57), correct(47));
  expect(story(phone).slice(4, 6)).toEqual(['40:00 2nd half starts', '45:00 Try']);
});

it('asks still after full time, and then counts the half that nobody started', () => {
  const phone = tapped([0, start], [40, halfTime], [55, ourTry], [90, end]);
  expect([minutes(phone), questions(phone)]).toEqual([40, ['periodStarted']]);
  phone.tap(at(200), startPeriodAtScore(matchId));
  expect([minutes(phone), questions(phone), phone.state.status]).toEqual([75, [], 'finished']);
  phone.tap(at(201), movePeriodStart(matchId, 2, -5 * 60));
  expect(minutes(phone)).toBe(80);
  expect(story(phone).slice(2, 5)).toContain('45:00 Try');

  const abandoned = tapped([0, start], [40, halfTime], [45, end], [46, ourTry]);
  expect(questions(abandoned)).toEqual([]);
});

it('does not reopen the live link when a period is put right a week later', () => {
  const phone = tapped([0, start], [40, halfTime], [50, resume], [99, end]);
  const expiry = () => linkExpiresAt(phone.state, { end: at(100) });
  phone.tap(at(7 * 24 * 60), setPeriodEnd(matchId, { period: 2, atSec: 82 * 60 }));
  expect([expiry(), shown(phone, at(99_999))]).toEqual([at(99 + 24 * 60), '82:00']);
});

it('keeps running when the score that started it is undone, until it is reset', () => {
  const phone = new Touchline('a');
  const tryId = phone.tap(at(0), ourTry);
  const penaltyId = phone.tap(at(4), recordScore(matchId, 'penalty', 'us'));
  phone.tap(at(10), undoPlay(matchId, tryId));
  expect([shown(phone, at(10)), phone.state.score.us]).toEqual(['10:00', 3]);
  phone.tap(at(11), undoPlay(matchId, penaltyId));
  phone.tap(at(12), recordClock(matchId, 'reset'));
  phone.tap(at(30), start);
  expect(shown(phone, at(31))).toBe('1:00');
});

it('is not held back by a pause that its phone forgot, but is by one that it ended', () => {
  const a = tapped([0, start]);
  const [b, c] = [new Touchline('b').hear(a), new Touchline('c').hear(a)];
  b.tap(at(10), pause);
  c.tap(at(10), pause);
  c.tap(at(13), resume);
  a.tap(at(40), halfTime);
  expect([minutes(merged(a, b)), minutes(merged(a, c))]).toEqual([40, 37]);
});

it('plays quarters and extra time, and ignores a phone that is a period behind', () => {
  const a = tapped(
    [-9, setMatchFormat(matchId, { ...defaultMatchFormat, periods: 4, halfMinutes: 10 })],
    [0, start],
  );
  const b = new Touchline('b').hear(a);
  const phases = [10, 22, 34].flatMap((minute) =>
    [halfTime, resume].map(
      (command, index) => (a.tap(at(minute + 2 * index), command), phaseName(a.state.clock)),
    ),
  );
  expect(phases).toEqual([
    'Quarter time',
    '2nd quarter',
    'Half time',
    '3rd quarter',
    'Quarter time',
    '4th quarter',
  ]);
  b.tap(at(15), halfTime);
  a.hear(b).tap(at(46), end);
  a.tap(at(50), playExtraTime(matchId));
  expect([phaseName(a.state.clock), shown(a, at(53)), minutes(a, at(53))]).toEqual([
    'Extra time 1',
    '43:00',
    43,
  ]);
});

it('says what undoing a clock action will do, and can redo it', () => {
  const phone = tapped([0, start], [40, halfTime], [50, resume], [90, end]);
  const { state } = phone;
  const [kickOff, , , fullTime] = state.timeline;
  const warning = (entry) => clockChangeText(state, stateWithout(state, entry), at(335));
  expect(warning(fullTime)).toContain('live, in the 2nd half, with the clock running from 325:00');
  expect(warning(kickOff)).toContain('from 80 to 0 minutes');
  phone.tap(at(335), undoPlay(matchId, kickOff.action.id));
  phone.tap(at(336), redoPlay(matchId, kickOff.action.id));
  expect(phone.state.timeline).toEqual(state.timeline);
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
  phone.tap(at(70), addMissed(matchId, penalty, { period: 2, atSec: 41 * 60 }));
  phone.tap(at(71), addMissed(matchId, { type: 'try', side: 'us' }, { period: 1, atSec: 41 * 60 }));
  expect(story(phone).slice(1)).toEqual([
    '41:00 Try',
    '43:00 Half time',
    '40:00 2nd half starts',
    '41:00 Penalty',
  ]);
});

it('puts an action from before a late start at its time', () => {
  const phone = new Touchline('a');
  phone.tap(at(10), start);
  phone.tap(at(10, 5), correctClock(matchId, 605));
  phone.tap(at(11), recordScore(matchId, 'try', 'us'));
  phone.tap(at(12), addMissed(matchId, penalty, { period: 1, atSec: 240 }));
  expect(story(phone).slice(1)).toEqual(['4:00 Penalty', '10:05 Clock corrected', '11:00 Try']);
});

it('refuses a missed action at a time that has not been played', () => {
  const add = (period: number, minute: number) =>
    addMissed(matchId, penalty, { period, atSec: minute * 60 });
  expect(() => new Touchline('a').tap(at(0), add(1, 0))).toThrow('1st half has not started');
  expect(() => inSecondHalf().tap(at(60), add(2, 30))).toThrow('2nd half started at 40:00');
  expect(() => inSecondHalf().tap(at(60), add(2, 48))).toThrow('only reached 47:00');
  expect(() => inSecondHalf().tap(at(60), add(1, 500))).toThrow('1st half ended at 43:00');
});

it('points out a like play close by, and pairs an added one with a colleague’s', () => {
  const [a, b] = twoPhones();
  a.tap(at(0), start);
  b.hear(a);
  a.tap(at(10), recordScore(matchId, 'penalty', 'us'));
  expect(likePlayNear(a.state, penalty, { period: 1, atSec: 540 })).toBeDefined();
  expect(likePlayNear(a.state, penalty, { period: 1, atSec: 240 })).toBeUndefined();
  b.tap(at(10, 5), addMissed(matchId, penalty, { period: 1, atSec: 600 }));
  expect(merged(a, b).state.score.us).toBe(3);
});

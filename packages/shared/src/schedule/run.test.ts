import { expect, test } from 'vitest';
import { hasBegun, movedBack, movedOn, paused, placeOf, resumed } from './run';
import { runSchema, timeLeft, withExtraMinute } from './run';

const MINUTE = 60_000;
const [jog, game, stretch] = [
  { id: 'jog', minutes: 5 },
  { id: 'game', minutes: 20 },
  { id: 'stretch', minutes: 5 },
];
const blocks = [{ drills: [jog] }, { drills: [] }, { drills: [game, stretch] }];
const startedAt = (minute) => resumed(placeOf(blocks, undefined, 0).run, minute * MINUTE);
const next = (run, minute) => movedOn(placeOf(blocks, run, minute * MINUTE), minute * MINUTE);
const minutesLeft = (run, minute) => timeLeft(run, jog, minute * MINUTE).leftMs / MINUTE;

test('paused time does not count', () => {
  const stopped = paused(startedAt(0), MINUTE);
  expect(minutesLeft(stopped, 30)).toBe(4);
  expect(minutesLeft(resumed(stopped, 30 * MINUTE), 31)).toBe(3);
});

test('+1 minute adds one, and leaves a whole one to a drill that has overrun', () => {
  expect(minutesLeft(withExtraMinute(startedAt(0), jog, MINUTE), 1)).toBe(5);
  expect(minutesLeft(withExtraMinute(startedAt(0), jog, 8 * MINUTE), 8)).toBe(1);
});

test('a clock that is set back adds no time', () => {
  expect(minutesLeft(startedAt(10), 0)).toBe(5);
});

test('the next drill may lie beyond an empty block, and the last ends the run', () => {
  expect(placeOf(blocks, startedAt(0), 0)).toMatchObject({ next: game, number: 1, count: 3 });
  expect(placeOf(blocks, next(next(next(startedAt(0), 5), 25), 30), 30 * MINUTE)).toBeUndefined();
});

test('Previous takes a drill up where it was left', () => {
  const skipped = next(withExtraMinute(startedAt(0), jog, 0), 2);
  expect(minutesLeft(movedBack(skipped, jog, 3 * MINUTE), 3)).toBe(4);
});

test.each([
  ['a Previous by mistake takes the drill up again', 17, 18, 8],
  ['a Next by mistake gives the drill its whole time', 6, 9, 20],
])('Next after %s', (_, backAt, onAt, left) => {
  const run = next(movedBack(next(startedAt(0), 5), jog, backAt * MINUTE), onAt);
  expect(timeLeft(run, game, onAt * MINUTE).leftMs).toBe(left * MINUTE);
});

test.each([
  ['the next', [jog, stretch], 'stretch'],
  ['its replacement', [jog, { id: 'touch', minutes: 9 }, stretch], 'touch'],
  ['the next, when earlier ones went too', [stretch], 'stretch'],
  ['the end, when it was the last', [jog], undefined],
])('a run whose drill is removed goes on to %s', (_, drills, expected) => {
  expect(placeOf([{ drills }], next(startedAt(0), 5), 6 * MINUTE)?.drill.id).toBe(expected);
});

test.each([
  ['running', next(startedAt(0), 5), 85],
  ['paused', paused(next(startedAt(0), 5), 6 * MINUTE), 66],
  ['finished', next(next(next(startedAt(0), 1), 2), 3), 63],
  [
    'by 0.2.0',
    runSchema.parse({ drillId: 'jog', addedMinutes: 0, spentMs: 0, runningSince: 0 }),
    65,
  ],
])('a run that was left %s starts afresh an hour later', (_, run, lastMinute) => {
  const isFresh = (place) => place !== undefined && !hasBegun(place);
  expect(isFresh(placeOf(blocks, run, lastMinute * MINUTE))).toBe(false);
  expect(isFresh(placeOf(blocks, run, (lastMinute + 1) * MINUTE))).toBe(true);
});

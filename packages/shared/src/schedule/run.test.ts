import { expect, test } from 'vitest';
import { hasBegun, paused, placeOf, resumed, runFrom, timeLeft, withExtraMinute } from './run';

const MINUTE = 60_000;
const [jog, game] = [
  { id: 'jog', minutes: 5 },
  { id: 'game', minutes: 20 },
];
const blocks = [{ drills: [jog] }, { drills: [] }, { drills: [game] }];
const minutesLeft = (run, minute) => timeLeft(run, jog, minute * MINUTE).leftMs / MINUTE;

test('paused time does not count', () => {
  const stopped = paused(runFrom(jog, 0), MINUTE);
  expect(minutesLeft(stopped, 30)).toBe(4);
  expect(minutesLeft(resumed(stopped, 30 * MINUTE), 31)).toBe(3);
});

test('+1 minute adds one, and leaves a whole one to a drill that has overrun', () => {
  expect(minutesLeft(withExtraMinute(runFrom(jog, 0), jog, MINUTE), 1)).toBe(5);
  expect(minutesLeft(withExtraMinute(runFrom(jog, 0), jog, 8 * MINUTE), 8)).toBe(1);
});

test('a clock that is set back adds no time', () => {
  expect(minutesLeft(runFrom(jog, 10 * MINUTE), 0)).toBe(5);
});

test('the next drill may lie beyond an empty block, and the last ends the run', () => {
  expect(placeOf(blocks, runFrom(jog, 0))).toMatchObject({ next: game, number: 1, count: 2 });
  expect(placeOf(blocks, runFrom(undefined, 0))).toBeUndefined();
});

test('a run whose drill has left the plan waits at the first', () => {
  const place = placeOf(blocks, runFrom({ id: 'gone' }, 0));
  expect(place.drill).toBe(jog);
  expect(hasBegun(place)).toBe(false);
});

import { expect, test } from 'vitest';
import { replayLines } from './replay-lines';

const event = (minute, type, more = {}) => ({ minute, type, side: 'us', ...more });
const line = (events, expected) => JSON.stringify({ id: 'm', starters: [1, 2], events, expected });

async function replay(...lines) {
  const [results, notes] = [[], []];
  const failed = await replayLines(lines, {
    result: (text) => results.push(JSON.parse(text)),
    note: (text) => notes.push(text),
  });
  return { failed, results, notes };
}

test('an awkward match comes out as it was played', async () => {
  const { failed, results, notes } = await replay(
    line([
      event(0, 'conversion', { shirt: 1 }),
      event(0, 'try', { shirt: 2 }),
      event(9, 'try'),
      event(9, 'conversion'),
      event(9, 'try'),
      event(11, 'conversion'),
      event(20, 'try'),
      event(24, 'conversion'),
      event(26, 'missedKick', { kick: 'penalty', shirt: 1 }),
      event(30, 'redCard', { shirt: 2 }),
      event(31, 'yellowCard', { shirt: 40 }),
      event(40, 'try', { side: 'them' }),
      event(42, 'conversion', { side: 'them' }),
      event(50, 'sub', { off: 2, on: 17 }),
      event(50, 'sub', { off: 1, on: 16 }),
      event(50, 'sub', { off: 16, on: 1 }),
      event(104, 'penaltyTry', { side: 'them' }),
    ]),
  );
  const players = {
    1: { minutes: 104, points: 2 },
    2: { minutes: 30, points: 5 },
    16: { minutes: 0, points: 0 },
    17: { minutes: 54, points: 0 },
  };
  expect(results).toEqual([{ id: 'm', us: 28, them: 14, lineup: [1, 17], players }]);
  expect(notes).toEqual(['1 matches, 0 failed, 1 conversions added from the timeline']);
  expect(failed).toBe(0);
});

test('a match that runs long after its last event gives all its minutes', async () => {
  const { results } = await replay(
    JSON.stringify({ id: 'm', starters: [1], length: 93, events: [] }),
  );
  expect(results[0].players).toEqual({ 1: { minutes: 93, points: 0 } });
});

test('bad lines and missed results are named, and stop no other line', async () => {
  const { failed, results, notes } = await replay(
    '{"id": ',
    '',
    line([event(5, 'scrum')]),
    line([event(5, 'try')], {
      us: 7,
      them: 0,
      lineup: [2, 1],
      players: { 1: { minutes: 79, points: 0 }, 2: { minutes: 78, points: 0 } },
    }),
    line([event(5, 'sub', { off: 9, on: 20 })]),
  );
  expect([failed, results.length]).toEqual([3, 2]);
  expect(notes.slice(0, -1)).toEqual([
    expect.stringContaining('Line 1: cannot be replayed'),
    expect.stringMatching(/^Line 3: .*events\[0\]\.type/s),
    'Line 4: expected us 7 but got 5',
    expect.stringContaining('Line 4: expected shirt 2'),
    expect.stringContaining('Line 5: the app refused the sub at minute 5'),
  ]);
});

import { tableNames } from '@gainline/shared/protocol/tables';
import { expect, test } from 'vitest';
import { foundClub } from './club';
import { FEWEST_FAULTS, FEWEST_TAPS, runSeed } from './run';

const club = await foundClub();
const SEEDS_IN_TEST = 100;

test('the same seed tells the same story, and another seed a different one', async () => {
  const { trace } = await runSeed(7, club);

  expect((await runSeed(7, club)).trace).toEqual(trace);
  expect((await runSeed(8, club)).trace).not.toEqual(trace);
});

test('nothing is lost or duplicated in the first runs, which write to every table', async () => {
  const written = new Set();
  for (let seed = 1; seed <= SEEDS_IN_TEST; seed++) {
    const { violations, taps, faults, tables } = await runSeed(seed, club);
    expect(violations, `npm run simulate -- --from ${seed} --runs 1`).toEqual([]);
    expect(taps).toBeGreaterThanOrEqual(FEWEST_TAPS);
    expect(faults).toBeGreaterThanOrEqual(FEWEST_FAULTS);
    for (const table of tables) written.add(table);
  }
  expect(tableNames.filter((table) => !written.has(table))).toEqual([]);
}, 600_000);

import { expect, test } from 'vitest';
import { foundClub } from './club';
import { FEWEST_FAULTS, FEWEST_TAPS, runSeed } from './run';

const club = await foundClub();
const SEEDS_IN_TEST = 25;

test('the same seed tells the same story, and another seed a different one', async () => {
  const { trace } = await runSeed(7, club);

  expect((await runSeed(7, club)).trace).toEqual(trace);
  expect((await runSeed(8, club)).trace).not.toEqual(trace);
});

test.each([1, 26, 51, 76, 101, 126, 151, 176])(
  'nothing is lost or duplicated in the runs from seed %i',
  async (from) => {
    for (let seed = from; seed < from + SEEDS_IN_TEST; seed++) {
      const { violations, taps, faults } = await runSeed(seed, club);
      expect(violations, `npm run simulate -- --from ${seed} --runs 1`).toEqual([]);
      expect(taps).toBeGreaterThanOrEqual(FEWEST_TAPS);
      expect(faults).toBeGreaterThanOrEqual(FEWEST_FAULTS);
    }
  },
);

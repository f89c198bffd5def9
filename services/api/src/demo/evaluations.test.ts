import { mean } from '@gainline/shared/evaluation/statistics';
import { expect, test } from 'vitest';
import { Workspace } from '../ledger/workspace';
import { openClub } from '../testing/open-club';
import { addDemoEvaluations } from './evaluations';
import { foundDemoClub } from './people';

test('every demo player gains a band between two seals, and the odd pillar slips', async () => {
  const { services } = await openClub();
  const demo = await foundDemoClub(services, 'unused');
  await addDemoEvaluations(demo);

  const gains = await new Workspace(services.db, demo.programId).read((rows) =>
    rows.all('players').map(({ id }) => {
      const seals = rows.all('seals').filter(({ playerId }) => playerId === id);
      const [first, second] = seals.sort((a, b) => a.sealedAt - b.sealedAt);
      return Object.entries(first.finalBands).map(([key, band]) => second.finalBands[key] - band);
    }),
  );

  expect(gains.filter((pillars) => Math.max(...pillars) < 1)).toEqual([]);
  expect(gains.flat()).toContain(-1);
  expect(mean(gains.flat())).toBeLessThan(0.7);
});

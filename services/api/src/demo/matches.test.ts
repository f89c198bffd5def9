import { matchStateOf } from '@gainline/shared/match/match-state';
import { expect, test } from 'vitest';
import { Workspace } from '../ledger/workspace';
import { openClub } from '../testing/open-club';
import { addDemoMatches } from './matches';
import { foundDemoClub } from './people';

test('the demo has a played season and one match in its second half, and all of it counts', async () => {
  const { services } = await openClub();
  const demo = await foundDemoClub(services, 'unused');
  await addDemoMatches(demo);

  const states = await new Workspace(services.db, demo.programId).read((rows) =>
    rows.all('matches').map(({ id }) => matchStateOf(rows, id)),
  );
  expect(states.filter(({ status }) => status === 'live')).toMatchObject([
    { clock: { period: 2 } },
  ]);
  expect(states.filter(({ status }) => status === 'finished')).toHaveLength(36);
  expect(states.flatMap(({ timeline }) => timeline).filter(({ fault }) => fault)).toEqual([]);
});

import { syncLimits } from '@gainline/shared/protocol/limits';
import { expect, onTestFinished, test } from 'vitest';
import { Workspace } from '../ledger/workspace';
import { setUp } from '../testing/api-client';
import { buildCommandFirst, Gainline } from '../testing/gainline-process';
import { HeavyRequests } from '../testing/heavy-requests';
import { openClub } from '../testing/open-club';
import { openTestDatabase } from '../testing/test-database';

const MINUTES = 60_000;

buildCommandFirst();

async function underSmallHeap() {
  const database = await openTestDatabase();
  onTestFinished(() => database.drop());
  const gainline = await Gainline.install({
    NODE_OPTIONS: '--max-old-space-size=512',
    ...(database.url && { DATABASE_URL: database.url }),
  });
  const server = await gainline.serve();
  return new HeavyRequests(server.url, await setUp(server));
}

const kindsOf = (statuses) => [statuses.length, ...new Set(statuses)];

test(
  'huge records and lists are refused, and many conflicts keep few notices',
  async () => {
    const heavy = await underSmallHeap();

    expect([await heavy.scoreSheetWith(1e5), await heavy.scoreSheetWith(1e6)]).toEqual([413, 413]);
    expect(kindsOf(await heavy.faultyLists(2, 300_000))).toEqual([2, 'refused']);
    expect(kindsOf(await heavy.longSeenLists(300))).toEqual([301, 'applied']);
    expect(kindsOf(await heavy.conflictingEdits(500))).toEqual([501, 'applied']);

    const [{ rows }] = await heavy.pullAll();
    expect(rows.conflicts).toHaveLength(2 * 20);
  },
  5 * MINUTES,
);

test(
  '1,500 full plans are pulled in pages of bounded size, and can all be rewritten',
  async () => {
    const heavy = await underSmallHeap();
    const ids = await heavy.fullPlans(1500);

    const plansByPage = (await heavy.pullAll()).map(({ rows }) => rows.sessions?.length ?? 0);

    const bytesInPlan = 144 * 1280;
    expect(Math.max(...plansByPage)).toBeLessThan(syncLimits.bytesInPage / bytesInPlan + 1);
    expect(plansByPage.reduce((sum, count) => sum + count)).toBe(1500);
    expect(kindsOf(await heavy.emptyPlans(ids))).toEqual([1500, 'applied']);
  },
  10 * MINUTES,
);

test(
  '12,000 rows are handed back',
  async () => {
    const heavy = await underSmallHeap();
    await heavy.newPlayers(syncLimits.entries);

    expect(kindsOf(await heavy.handBackPlayers())).toEqual([syncLimits.entries, 'duplicate']);
  },
  5 * MINUTES,
);

test('code that never stops asking for rows is stopped', async () => {
  const club = await openClub();
  let runs = 0;

  const endless = new Workspace(club.services.db, club.programId).read((rows) =>
    rows.get('players', `player-${++runs}`),
  );

  await expect(endless).rejects.toThrow('Rows were still missing after 32 runs.');
});

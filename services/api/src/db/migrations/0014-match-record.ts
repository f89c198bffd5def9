import { inBatches } from '../batches';
import { tableWith, type Migration } from './migration';

type Db = Parameters<Migration>[0];

const addedToFormats = {
  periods: 2,
  extraTimeMinutes: 10,
  redCardMinutes: 0,
  kicks: true,
  halfGameRule: false,
};

async function fillInFormats(db: Db, table: string): Promise<void> {
  const stored = await db
    .selectFrom(table)
    .select('format')
    .distinct()
    .where('format', 'is not', null)
    .execute();
  for (const { format } of stored) {
    const filled = JSON.stringify({ ...addedToFormats, ...JSON.parse(String(format)) });
    await db.updateTable(table).set({ format: filled }).where('format', '=', format).execute();
  }
}

/** Of two matches that already share a slug, it goes to the one that was changed first. */
async function createLiveLinks(db: Db): Promise<void> {
  await tableWith(db, 'liveLinks', { slug: 'text', programId: 'text', matchId: 'text' })
    .addPrimaryKeyConstraint('liveLinks_key', ['slug'])
    .execute();
  const links = await db
    .selectFrom('matches')
    .select(['liveSlug as slug', 'programId', 'id as matchId'])
    .orderBy('updatedAt')
    .execute();
  await inBatches(links, (batch) =>
    db
      .insertInto('liveLinks')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  await db.schema.dropIndex('matches_by_liveSlug').execute();
}

export const addMatchRecord: Migration = async (db) => {
  const columns = {
    playerId: 'text',
    reason: 'text',
    kick: 'text',
    result: 'text',
    period: 'integer',
    startedAt: 'bigint',
    seenIds: 'text',
  } as const;
  for (const [name, type] of Object.entries(columns)) {
    await db.schema.alterTable('matchActions').addColumn(name, type).execute();
  }
  for (const table of ['teams', 'matches']) await fillInFormats(db, table);
  await createLiveLinks(db);
};

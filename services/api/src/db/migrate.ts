import { sql } from 'kysely';
import { createAccounts } from './migrations/0001-accounts';
import { createPeople } from './migrations/0002-people';
import { createSchedule } from './migrations/0003-schedule';
import { createMatches } from './migrations/0004-matches';
import { createEvaluations } from './migrations/0005-evaluations';
import { createPathway } from './migrations/0006-pathway';
import { moveViewResets } from './migrations/0007-view-resets';
import { addJournalTime } from './migrations/0008-journal-time';
import { createAwaitedMoves } from './migrations/0009-awaited-moves';
import { addTablePolicies } from './migrations/0010-table-policies';
import { addEventDetails } from './migrations/0011-event-details';
import { addEvidence } from './migrations/0012-evidence';
import { createLibraryDrills } from './migrations/0013-library-drills';
import { addMatchRecord } from './migrations/0014-match-record';
import { addSquadSeason } from './migrations/0015-squad-season';
import { createFeeds } from './migrations/0016-feeds';
import { mendText } from './migrations/0017-well-formed-text';
import { addUnseenEdits } from './migrations/0018-unseen-edits';
import type { Migration } from './migrations/migration';
import type { Database } from './open-database';
import { indexReferences } from './reference-indexes';
import { untyped } from './schema';

/** The database's format version is the number of these that it has had. Only ever append. */
const migrations: Migration[] = [
  createAccounts,
  createPeople,
  createSchedule,
  createMatches,
  createEvaluations,
  createPathway,
  moveViewResets,
  addJournalTime,
  createAwaitedMoves,
  addTablePolicies,
  addEventDetails,
  addEvidence,
  createLibraryDrills,
  addMatchRecord,
  addSquadSeason,
  createFeeds,
  mendText,
  addUnseenEdits,
];

const MIGRATION_LOCK = 1823;

/** All in one transaction, which Kysely's own migrator does not give on SQLite. */
export async function migrate({ db, pool }: Database): Promise<void> {
  await untyped(db)
    .transaction()
    .execute(async (tx) => {
      if (pool) await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
      await tx.schema
        .createTable('formatVersions')
        .ifNotExists()
        .addColumn('version', 'integer', (column) => column.primaryKey())
        .execute();

      const stored = (await tx.selectFrom('formatVersions').select('version').execute()).length;
      if (stored > migrations.length) {
        throw new Error(
          `This database is in format ${stored}, and this Gainline knows up to ${migrations.length}. ` +
            'Nothing was changed. Run a newer Gainline.',
        );
      }
      for (const [index, migration] of migrations.entries()) {
        if (index < stored) continue;
        await migration(tx, pool ? 'postgres' : 'sqlite');
        await tx
          .insertInto('formatVersions')
          .values({ version: index + 1 })
          .execute();
      }
      if (stored < migrations.length) await indexReferences(tx);
    });
}

import { sql } from 'kysely';
import { createSyncedTable, type Migration } from './migration';

export const addSquadSeason: Migration = async (db) => {
  await createSyncedTable(
    db,
    'welfareRecords',
    {
      playerId: 'text',
      kind: 'text',
      startedOn: 'text',
      until: 'text?',
      recordedBy: 'text',
      createdAt: 'bigint',
      clearedOn: 'text?',
      clearedBy: 'text?',
      withdrawnBy: 'text?',
    },
    { playerId: 'players' },
  );
  await createSyncedTable(
    db,
    'registers',
    { eventId: 'text', roll: 'text', marks: 'text', answers: 'text' },
    { eventId: 'events' },
  );
  await createSyncedTable(db, 'fitnessTests', { name: 'text', unit: 'text', better: 'text' });
  await createSyncedTable(db, 'seasons', { name: 'text', startsAt: 'bigint', teamNames: 'text' });

  for (const [column, type] of [
    ['createdAt', 'bigint'],
    ['removed', 'integer'],
  ] as const) {
    await db.schema
      .alterTable('testResults')
      .addColumn(column, type, (added) => added.notNull().defaultTo(0))
      .execute();
  }
  // The order of arrival is all that is known of old results, and it sorts before any real time.
  await db
    .updateTable('testResults')
    .set({ createdAt: sql.ref('seq') })
    .execute();

  await db.schema.alterTable('teams').addColumn('archived', 'integer').execute();
  for (const column of ['colour', 'standDownDays']) {
    await db.schema.alterTable('programs').addColumn(column, 'text').execute();
  }
};

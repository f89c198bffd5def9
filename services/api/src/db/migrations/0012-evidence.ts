import { sql } from 'kysely';
import { createIndex, createSyncedTable, type Migration } from './migration';

export const addEvidence: Migration = async (db) => {
  await db.schema.alterTable('windows').addColumn('teamName', 'text').execute();
  await sql`update "windows" set "teamName" = (
    select "teams"."name" from "players"
    join "teams" on "teams"."programId" = "players"."programId" and "teams"."id" = "players"."teamId"
    where "players"."programId" = "windows"."programId" and "players"."id" = "windows"."playerId"
  )`.execute(db);
  await createIndex(db, 'windows', ['programId', 'roundId']);

  await db.schema.alterTable('goals').addColumn('pillarKey', 'text').execute();
  await db.schema
    .alterTable('goals')
    .addColumn('removed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();

  const written = {
    playerId: 'text',
    coachId: 'text',
    text: 'text',
    createdAt: 'bigint',
    removed: 'integer',
  } as const;
  await createSyncedTable(
    db,
    'observations',
    { ...written, pillarKey: 'text' },
    { playerId: 'players' },
  );
  await createSyncedTable(
    db,
    'replies',
    { ...written, takeId: 'text' },
    { playerId: 'players', takeId: 'takes' },
  );
};

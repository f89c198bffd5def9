import { sql } from 'kysely';
import { createIndex, createSyncedTable, type Migration } from './migration';

const sealContent = {
  playerId: 'text',
  standardVersion: 'integer',
  basedOn: 'text',
  defaultBands: 'text',
  finalBands: 'text',
  overrideReasons: 'text',
  subAttributeMeans: 'text',
  summary: 'text',
  sealedAt: 'bigint',
  sealedBy: 'text',
} as const;

const REFUSAL = "'A sealed evaluation cannot be changed.'";

const contentChanged = ['id', ...Object.keys(sealContent)]
  .map((column) => `old."${column}" is distinct from new."${column}"`)
  .join(' or ');

const playerNotErased = `not exists (select 1 from "absentRows" where "programId" = old."programId"
  and "tableName" = 'players' and "id" = old."playerId" and "code" = 'erased')`;

const sealGuards = {
  sqlite: [
    `create trigger seals_stay before update on seals when ${contentChanged}
     begin select raise(abort, ${REFUSAL}); end`,
    `create trigger seals_remain before delete on seals when ${playerNotErased}
     begin select raise(abort, ${REFUSAL}); end`,
  ],
  postgres: [
    `create function guard_seal() returns trigger language plpgsql as $$ begin
       if tg_op = 'DELETE' then
         if ${playerNotErased} then raise exception ${REFUSAL}; end if;
         return old;
       end if;
       if ${contentChanged} then raise exception ${REFUSAL}; end if;
       return new;
     end $$`,
    'create trigger seals_stay before update or delete on seals for each row execute function guard_seal()',
  ],
};

export const createEvaluations: Migration = async (db, dialect) => {
  await createSyncedTable(db, 'standards', {
    version: 'integer',
    pillars: 'text',
    publishedAt: 'bigint',
  });

  await createSyncedTable(
    db,
    'windows',
    {
      playerId: 'text',
      roundId: 'text?',
      roundName: 'text?',
      requestId: 'text?',
      standardVersion: 'integer',
      status: 'text',
      opensAt: 'bigint',
      closesAt: 'bigint',
      openedBy: 'text',
      leadCoachId: 'text',
      raterIds: 'text',
      submittedBy: 'text',
      revealedTo: 'text',
      updatedAt: 'bigint',
    },
    { playerId: 'players' },
  );
  await createIndex(db, 'windows', ['programId', 'status', 'closesAt']);

  await createSyncedTable(
    db,
    'staffScores',
    { windowId: 'text', coachId: 'text', draft: 'text?', submission: 'text?', setAside: 'text?' },
    { windowId: 'windows', coachId: 'users' },
  );
  await db.schema
    .createIndex('staffScores_one_a_coach')
    .unique()
    .on('staffScores')
    .columns(['programId', 'windowId', 'coachId'])
    .execute();

  await createSyncedTable(
    db,
    'seals',
    { ...sealContent, publishedAt: 'bigint?' },
    { id: 'windows', playerId: 'players', sealedBy: 'users' },
  );
  for (const guard of sealGuards[dialect]) await sql.raw(guard).execute(db);
};

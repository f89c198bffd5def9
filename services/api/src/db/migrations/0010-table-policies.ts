import { derivedId } from '@gainline/shared/protocol/derived-id';
import { sql } from 'kysely';
import { inBatches } from '../batches';
import type { AnyRecord } from '../schema';
import { createSyncedTable, tableWith, type Migration } from './migration';

type Db = Parameters<Migration>[0];

async function addRevisions(db: Db): Promise<void> {
  for (const { name, columns } of await db.introspection.getTables()) {
    const has = (column: string): boolean => columns.some((each) => each.name === column);
    if (!has('seq') || has('revisions')) continue;
    await db.schema.alterTable(name).addColumn('revisions', 'text').execute();
  }
  const revisions = sql`'[{"part":"whole","at":' || "updatedAt" || ',"by":"' || "updatedBy" ||
    '","ids":["' || "updatedAt" || '"]}]'`;
  for (const table of ['events', 'sessions']) {
    await db.updateTable(table).set({ revisions }).execute();
  }
}

/** A sheet's one stamp becomes the stamp of each of its places. */
async function stampPlaces(db: Db): Promise<void> {
  const matches = await db.selectFrom('matches').selectAll().where('sheet', '!=', '[]').execute();
  for (const { programId, id, sheet, sheetUpdatedAt: at } of matches) {
    const revisions = JSON.parse(String(sheet)).map(({ playerId }: { playerId: string }) => {
      return { part: `sheet.${playerId.slice(-12)}`, at, by: null, ids: [String(at)] };
    });
    await db
      .updateTable('matches')
      .set({ revisions: JSON.stringify(revisions) })
      .where('programId', '=', programId)
      .where('id', '=', id)
      .execute();
  }
  await db.schema.alterTable('matches').dropColumn('sheetUpdatedAt').execute();
}

async function moveAwaitedEdits(db: Db): Promise<void> {
  await tableWith(db, 'awaitedEdits', { programId: 'text', id: 'text', part: 'text', edit: 'text' })
    .addPrimaryKeyConstraint('awaitedEdits_key', ['programId', 'id', 'part'])
    .execute();
  const moves = await db.selectFrom('awaitedMoves').selectAll().execute();
  const links = await db
    .selectFrom('replacedLinks')
    .selectAll()
    .where('matchId', 'not in', db.selectFrom('matches').select('id'))
    .where('replacedBy', 'not in', db.selectFrom('replacedLinks').select('slug'))
    .execute();
  const awaited = (table: string, part: string, of: AnyRecord, id: unknown, value: unknown) => ({
    programId: of.programId,
    id,
    part: `${table}.${part}`,
    edit: JSON.stringify({ table, id, part, value }),
  });
  const edits = [
    ...moves.map((move) => awaited('players', 'teamId', move, move.playerId, move.teamId)),
    ...links.map((link) => awaited('matches', 'liveSlug', link, link.matchId, link.replacedBy)),
  ];
  await inBatches(edits, (batch) =>
    db
      .insertInto('awaitedEdits')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  for (const table of ['awaitedMoves', 'replacedLinks']) await db.schema.dropTable(table).execute();
}

/** Players who had already moved get their names back on their old teams' sheets. */
async function addFormerPlayers(db: Db): Promise<void> {
  const columns = { teamId: 'text', playerId: 'text', name: 'text' } as const;
  await createSyncedTable(db, 'formerPlayers', columns, { teamId: 'teams', playerId: 'players' });
  for (const ledger of await db.selectFrom('ledgers').selectAll().execute()) {
    const { programId } = ledger;
    const read = (table: string) =>
      db.selectFrom(table).selectAll().where('programId', '=', programId).execute();
    const players = new Map((await read('players')).map((player) => [player.id, player]));
    const teamIds = new Map((await read('events')).map(({ id, teamId }) => [id, String(teamId)]));
    const rows = new Map<string, AnyRecord>();
    let counter = Number(ledger.counter);
    for (const match of await read('matches')) {
      const teamId = teamIds.get(match.eventId) ?? '';
      for (const { playerId } of JSON.parse(String(match.sheet))) {
        const player = players.get(playerId);
        if (!player || player.teamId === teamId) continue;
        const id = derivedId('formerPlayer', teamId, playerId);
        rows.set(id, { programId, id, seq: ++counter, teamId, playerId, name: player.name });
      }
    }
    await inBatches([...rows.values()], (batch) =>
      db.insertInto('formerPlayers').values(batch).execute(),
    );
    const seqs = { ...JSON.parse(String(ledger.tableSeqs)), formerPlayers: counter };
    await db
      .updateTable('ledgers')
      .set({ counter, ...(rows.size > 0 && { tableSeqs: JSON.stringify(seqs) }) })
      .where('programId', '=', programId)
      .execute();
  }
}

export const addTablePolicies: Migration = async (db) => {
  await addRevisions(db);
  await moveAwaitedEdits(db);
  await addFormerPlayers(db);
  await stampPlaces(db);
  await db.schema
    .alterTable('players')
    .addColumn('alsoPlaysFor', 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();
  for (const column of ['signingKey', 'commitId']) {
    await db.schema.alterTable('ledgers').addColumn(column, 'text').execute();
  }
  await db.schema
    .alterTable('ledgers')
    .addColumn('removalSeq', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();

  await tableWith(db, 'commits', { programId: 'text', id: 'text' })
    .addPrimaryKeyConstraint('commits_key', ['programId', 'id'])
    .execute();
  await tableWith(db, 'removals', {
    programId: 'text',
    userId: 'text',
    seq: 'bigint',
    tableName: 'text',
    id: 'text',
  })
    .addPrimaryKeyConstraint('removals_key', ['programId', 'userId', 'seq'])
    .execute();
  await createSyncedTable(
    db,
    'conflicts',
    {
      coachId: 'text',
      rowId: 'text',
      playerId: 'text?',
      teamId: 'text?',
      winnerId: 'text?',
      lost: 'text',
      createdAt: 'bigint',
    },
    { playerId: 'players', teamId: 'teams' },
  );
  await db.schema
    .createIndex('conflicts_by_rowId')
    .on('conflicts')
    .columns(['programId', 'rowId'])
    .execute();
};

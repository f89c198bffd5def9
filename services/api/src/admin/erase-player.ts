import { groupBy } from '@gainline/shared/collections/group-by';
import type { Match } from '@gainline/shared/match/match';
import type { RowReader, RowRef } from '@gainline/shared/protocol/rows';
import { tableNames, tableOf } from '@gainline/shared/protocol/tables';
import { endSignInsOf } from '../accounts/sign-ins';
import { noteInJournal } from '../backup/journal';
import { inBatches } from '../db/batches';
import { untyped } from '../db/schema';
import type { Reaction } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import { markAbsent } from '../sync/absent-rows';

function withDescendants(rows: RowReader, ref: RowRef): RowRef[] {
  const children = tableNames
    .filter((table) => tableOf(table).parent?.table === ref.table)
    .flatMap((table) =>
      rows.where(table, tableOf(table).parent!.key, ref.id).map(({ id }) => ({ table, id })),
    );
  return [ref, ...children.flatMap((child) => withDescendants(rows, child))];
}

/** A starter who was replaced leaves a nameless place, or their substitute would never have played. */
async function takeOffSheet(tx: Transaction, match: Match, playerIds: string[]): Promise<void> {
  if (!match.sheet.some(({ playerId }) => playerIds.includes(playerId))) return;
  const actions = await tx.read((rows) => rows.where('matchActions', 'matchId', match.id));
  const replaced = actions.flatMap(({ type, playerOffId }) => (type === 'sub' ? playerOffId : []));
  const sheet = match.sheet.filter(
    ({ playerId, starts }) =>
      !playerIds.includes(playerId) || (starts && replaced.includes(playerId)),
  );
  if (sheet.length < match.sheet.length) tx.put({ table: 'matches', row: { ...match, sheet } });
}

async function deleteRows(tx: Transaction, refs: RowRef[]): Promise<void> {
  const byTable = groupBy(refs, ({ table }) => table);
  for (const table of [...tableNames].reverse()) {
    await inBatches(byTable.get(table)?.map(({ id }) => id) ?? [], (ids) =>
      untyped(tx.db)
        .deleteFrom(table)
        .where('programId', '=', tx.programId)
        .where('id', 'in', ids)
        .execute(),
    );
  }
}

export async function markErased(tx: Transaction, refs: RowRef[]): Promise<void> {
  for (const ref of refs) await markAbsent(tx, ref, 'erased');
}

/** An erasure without its entry in the journal. Returns the rows that went. */
export async function deletePlayer(tx: Transaction, playerId: string): Promise<RowRef[]> {
  await tx.flush();
  const notifications = await tx.db
    .selectFrom('notifications')
    .select(['id', 'recipientId'])
    .where('programId', '=', tx.programId)
    .where((is) => is('recipientId', '=', playerId).or('aboutPlayerId', '=', playerId))
    .execute();
  const { owned, coachIds } = await tx.read((rows) => {
    const player = rows.get('players', playerId);
    return {
      owned: withDescendants(rows, { table: 'players', id: playerId }),
      coachIds: (player && rows.get('teams', player.teamId)?.coachIds) ?? [],
    };
  });
  const refs = [
    ...owned,
    ...notifications.map(({ id }): RowRef => ({ table: 'notifications', id })),
  ];

  // The database lets a seal go only once its player is marked as erased.
  await markErased(tx, refs);
  await deleteRows(tx, refs);
  await endSignInsOf(tx.db, { programId: tx.programId, subjectId: playerId, kind: 'player' });
  for (const match of await tx.read((rows) => rows.all('matches'))) {
    await takeOffSheet(tx, match, [playerId]);
  }
  // A pull names no deleted rows, so whoever held one must start afresh.
  const recipients = notifications.map(({ recipientId }) => recipientId);
  tx.resetViews(new Set([...coachIds, ...recipients.filter((id) => id !== playerId)]));
  return refs;
}

/**
 * Deletes a player and all that is held about them, for good. Match actions stay, so no score
 * changes. `tx.read` may still show the deleted rows until the transaction ends.
 */
export async function erasePlayer(tx: Transaction, playerId: string): Promise<void> {
  noteInJournal(tx, { kind: 'playerErased', playerId, rows: await deletePlayer(tx, playerId) });
}

/** A phone that has not heard of an erasure may still send a team sheet with that player on it. */
export const keepErasedOffSheets: Reaction = async (tx, changes) => {
  const matchIds = changes.flatMap(({ table, before, after }) =>
    table === 'matches' && after.sheet.length > 0 && after.sheet !== before?.sheet ? after.id : [],
  );
  if (matchIds.length === 0) return;
  const erased = await tx.db
    .selectFrom('absentRows')
    .select('id')
    .where('programId', '=', tx.programId)
    .where('tableName', '=', 'players')
    .where('code', '=', 'erased')
    .execute();
  const erasedIds = erased.map(({ id }) => id);
  const matches = await tx.read((rows) =>
    [...new Set(matchIds)].flatMap((id) => rows.get('matches', id) ?? []),
  );
  for (const match of matches) await takeOffSheet(tx, match, erasedIds);
};

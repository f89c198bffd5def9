import { relocate, requireTeam } from '../admin/teams';
import { inBatches } from '../db/batches';
import type { Reaction } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import { withdrawNewsOfLostPlayers } from '../notifications/withdraw';

export async function awaitMove(tx: Transaction, playerId: string, teamId: string): Promise<void> {
  await tx.db
    .insertInto('awaitedMoves')
    .values({ programId: tx.programId, playerId, teamId })
    .onConflict((conflict) => conflict.columns(['programId', 'playerId']).doUpdateSet({ teamId }))
    .execute();
}

/**
 * A phone that never heard of a move hands the player back into their old team. They move on
 * before the commit, with the evaluations that came with them, so that team never sees them.
 */
export const keepPlayersMoved: Reaction = async (tx, changes) => {
  if (tx.ledger.restoredAt === null) return;
  const added = changes.filter(({ table, before }) => table === 'players' && !before);
  const addedIds = added.map(({ after }) => after.id);
  const moves = await inBatches(addedIds, (playerIds) =>
    tx.db
      .deleteFrom('awaitedMoves')
      .where('programId', '=', tx.programId)
      .where('playerId', 'in', playerIds)
      .returningAll()
      .execute(),
  );
  for (const { playerId, teamId } of moves) {
    const player = await tx.read((rows) => rows.get('players', playerId));
    if (player) await relocate(tx, player, await requireTeam(tx, teamId));
  }
  if (moves.length > 0) await withdrawNewsOfLostPlayers(tx);
};

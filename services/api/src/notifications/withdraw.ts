import { inBatches } from '../db/batches';
import type { Transaction } from '../ledger/transaction';

/**
 * Deletes each coach's notifications about players whom they no longer coach. The change that
 * cost them the player also makes their devices pull afresh, which clears the copies there.
 */
export async function withdrawNewsOfLostPlayers(tx: Transaction): Promise<void> {
  await tx.flush();
  const named = await tx.db
    .selectFrom('notifications')
    .select(['id', 'recipientId', 'aboutPlayerId'])
    .where('programId', '=', tx.programId)
    .whereRef('aboutPlayerId', '!=', 'recipientId')
    .execute();
  const lost = await tx.read((rows) =>
    named.flatMap(({ id, recipientId, aboutPlayerId }) => {
      const player = rows.get('players', aboutPlayerId ?? '');
      return player && rows.get('teams', player.teamId)?.coachIds.includes(recipientId) ? [] : id;
    }),
  );
  await inBatches(lost, (ids) =>
    tx.db
      .deleteFrom('notifications')
      .where('programId', '=', tx.programId)
      .where('id', 'in', ids)
      .execute(),
  );
}

import type { Message } from '@gainline/shared/notifications/message';
import { endSignInsOf } from '../accounts/sign-ins';
import type { Reaction } from '../ledger/ledger';
import type { Change } from '../ledger/workspace';
import { localPushGateway } from '../notifications/push-gateway';
import { sharedPlayer } from './sharing';

/** A title can show on a locked phone, so it says what happened and none of its content. */
function newsIn({ table, before, after }: Change): string | undefined {
  if (table === 'seals' && after.publishedAt !== null && !before?.publishedAt) {
    return 'Your coach published a new evaluation';
  }
  if (table === 'replies' && !before) return 'Your coach replied to your take';
  if (table === 'goals' && after.status !== before?.status) {
    if (!before && after.status === 'active') return 'Your coach set you a goal';
    if (before?.status === 'proposed') {
      return `Your coach ${after.status === 'declined' ? 'declined' : 'accepted'} your goal`;
    }
  }
  if (table === 'requests' && before && after.status !== before.status) {
    if (after.status === 'pending')
      return 'Your evaluation was cancelled. Your request still stands';
    return `Your coach ${after.status === 'declined' ? 'declined' : 'accepted'} your request for an evaluation`;
  }
  return undefined;
}

function messageFor(change: Change): Message[] {
  const [title, row] = [newsIn(change), change.after];
  if (!title || !('playerId' in row) || !row.playerId) return [];
  const about = { recipientId: row.playerId, aboutPlayerId: row.playerId, refId: row.id };
  // A request can be accepted more than once, if its evaluation is cancelled in between.
  const occasion = change.table === 'requests' ? change.cause?.entry.id : title;
  return [{ ...about, kind: 'published', key: `${row.id}/${occasion}`, title }];
}

export const reactForPlayers: Reaction = async (tx, changes) => {
  for (const { table, before, after } of changes) {
    if (
      table === 'players' &&
      before &&
      (before.email !== after.email || before.dob !== after.dob)
    ) {
      await endSignInsOf(tx.db, { programId: tx.programId, subjectId: after.id, kind: 'player' });
    }
  }

  // Rows handed back after a restore were news the first time round.
  const messages = changes.filter(({ cause }) => cause?.entry.op !== 'restore').flatMap(messageFor);
  const forShared = await tx.read((rows) =>
    messages.filter(({ recipientId }) => sharedPlayer(rows, recipientId, tx.now)),
  );
  await localPushGateway(tx).send(forShared);
};

import { describeConflict } from '@gainline/shared/conflicts/conflict-commands';
import type { Message } from '@gainline/shared/notifications/message';
import { displayName } from '@gainline/shared/people/squad';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { ownersOf } from '@gainline/shared/protocol/scope';
import { newsOfScore, newsOfWindow } from '../evaluation/news';
import type { Reaction } from '../ledger/ledger';
import type { Change } from '../ledger/workspace';
import { localPushGateway } from './push-gateway';

type ChangeTo<Name extends Change['table']> = Extract<Change, { table: Name }>;

function ofPlayer(
  rows: RowReader,
  { table, before, after, cause }: ChangeTo<'requests' | 'goals' | 'takes'>,
  { kind, refId, deed }: Pick<Message, 'kind' | 'refId'> & { deed: string },
): Message[] {
  const staff = ownersOf(rows, table, after) ?? [];
  return staff
    .filter((id) => id !== cause?.userId)
    .map((recipientId) => ({
      recipientId,
      kind,
      key: before ? `${after.id}/${cause?.entry.id}` : after.id,
      refId,
      title: `${displayName(rows, after.playerId)} ${deed}`,
      aboutPlayerId: after.playerId,
    }));
}

function ofConflict(rows: RowReader, { before, after }: ChangeTo<'conflicts'>): Message[] {
  if (before) return [];
  const { id: refId, coachId: recipientId, playerId: aboutPlayerId } = after;
  const { title, message } = describeConflict(rows, after);
  return [
    {
      recipientId,
      kind: 'editReplaced',
      key: refId,
      refId,
      title: `${title}. ${message}`,
      aboutPlayerId,
    },
  ];
}

function newsOf(rows: RowReader, change: Change, now: number): Message[] {
  switch (change.table) {
    case 'windows':
      return newsOfWindow(rows, change, now);
    case 'staffScores':
      return newsOfScore(rows, change);
    case 'conflicts':
      return ofConflict(rows, change);
    case 'requests': {
      const { status, playerId: refId } = change.after;
      const deed = change.before ? 'is still waiting for an evaluation' : 'asked for an evaluation';
      return status === 'pending' ? ofPlayer(rows, change, { kind: 'request', refId, deed }) : [];
    }
    case 'goals': {
      const { status, playerId: refId } = change.after;
      const news = { kind: 'goalProposed', refId, deed: 'proposed a goal' } as const;
      return status === 'proposed' && !change.before ? ofPlayer(rows, change, news) : [];
    }
    case 'takes': {
      const refId = change.after.evaluationId;
      return ofPlayer(rows, change, { kind: 'take', refId, deed: 'added a take on an evaluation' });
    }
    default:
      return [];
  }
}

/** A coach who has left the team hears no more of it. */
function toCurrentStaff(rows: RowReader, change: Change, messages: Message[]): Message[] {
  if (messages.length === 0) return messages;
  const staff = ownersOf(rows, change.table, change.after) ?? [];
  return messages.filter(({ recipientId }) => staff.includes(recipientId));
}

export const notifyCoaches: Reaction = async (tx, changes) => {
  // Rows handed back after a restore were news the first time round.
  const fresh = changes.filter(({ cause }) => cause?.entry.op !== 'restore');
  const messages = await tx.read((rows) =>
    fresh.flatMap((change) => toCurrentStaff(rows, change, newsOf(rows, change, tx.now))),
  );
  await localPushGateway(tx).send(messages);
};

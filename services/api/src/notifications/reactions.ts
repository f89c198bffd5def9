import { describeConflict } from '@gainline/shared/conflicts/conflict-commands';
import { coachName } from '@gainline/shared/evaluation/staff-names';
import type { SetAsideReason } from '@gainline/shared/evaluation/staff-score';
import { statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { Message } from '@gainline/shared/notifications/message';
import { playerName, subjectOf } from '@gainline/shared/notifications/subject';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { ownersOf } from '@gainline/shared/protocol/scope';
import type { Reaction } from '../ledger/ledger';
import type { Change } from '../ledger/workspace';
import { localPushGateway } from './push-gateway';

type ChangeTo<Name extends Change['table']> = Extract<Change, { table: Name }>;

const isReadyToSeal = ({ status, submittedBy }: EvaluationWindow): boolean =>
  status === 'closed' && submittedBy.length > 0;

function ofWindow(
  rows: RowReader,
  { before, after, cause }: ChangeTo<'windows'>,
  now: number,
): Message[] {
  // Work done offline arrives in one go, so the window may already have moved on.
  const window = rows.get('windows', after.id) ?? after;
  const tell = (recipientIds: string[], occasion: 'Opened' | 'ToSeal', news: string): Message[] =>
    recipientIds
      .filter((recipientId) => recipientId !== cause?.userId)
      .map((recipientId) => {
        const { scope, name, ...about } = subjectOf(rows, window);
        const title = `${name} ${news}`;
        return { ...about, recipientId, kind: `${scope}${occasion}`, key: about.refId, title };
      });

  if (statusAt(window, now) === 'open') {
    const newRaters = window.raterIds.filter((id) => !before?.raterIds.includes(id));
    return tell(newRaters, 'Opened', 'is open for your scores');
  }
  const leadKnew = before && isReadyToSeal(before) && before.leadCoachId === after.leadCoachId;
  return isReadyToSeal(after) && isReadyToSeal(window) && !leadKnew
    ? tell([window.leadCoachId], 'ToSeal', 'is ready to seal')
    : [];
}

const whySetAside: Record<SetAsideReason, string> = {
  afterSeal: 'arrived after the seal',
  afterReveal: 'came after you were shown the others',
  changedAfterClose: 'were changed after the close',
  cancelled: 'arrived after it was cancelled',
};

function ofScore(rows: RowReader, { before, after }: ChangeTo<'staffScores'>): Message[] {
  const { setAside, coachId, windowId } = after;
  if (!setAside || setAside.at === before?.setAside?.at) return [];
  const window = rows.get('windows', windowId);
  if (!window) return [];

  const { scope, name, ...about } = subjectOf(rows, window);
  const tell = (recipientId: string, whose: string): Message => ({
    ...about,
    recipientId,
    kind: `${scope}ScoreSetAside`,
    key: `${about.refId}/${coachId}/${setAside.reason}`,
    title: `${name}: scores from ${whose} ${whySetAside[setAside.reason]} and do not count`,
  });
  const leadHears = setAside.reason === 'afterSeal' && window.leadCoachId !== coachId;
  return [
    tell(coachId, 'you'),
    ...(leadHears ? [tell(window.leadCoachId, coachName(rows, coachId))] : []),
  ];
}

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
      title: `${playerName(rows, after.playerId)} ${deed}`,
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
      return ofWindow(rows, change, now);
    case 'staffScores':
      return ofScore(rows, change);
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

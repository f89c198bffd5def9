import { duplicateOf } from '@gainline/shared/evaluation/duplicates';
import { coachName } from '@gainline/shared/evaluation/staff-names';
import type { SetAsideReason } from '@gainline/shared/evaluation/staff-score';
import { isFinished, statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import { dutyOf } from '@gainline/shared/evaluation/workload';
import type { Message } from '@gainline/shared/notifications/message';
import { subjectOf } from '@gainline/shared/notifications/subject';
import type { RowReader } from '@gainline/shared/protocol/rows';
import type { Change } from '../ledger/workspace';

type WindowChange = Extract<Change, { table: 'windows' }>;

interface News {
  to: readonly string[];
  occasion: 'Opened' | 'Changed' | 'ToSeal' | 'ScoreSetAside';
  /** Tells one occasion from the next. A round's windows share it, so a coach hears once. */
  key?: string;
  title(name: string): string;
}

function messages(rows: RowReader, window: EvaluationWindow, news: News): Message[] {
  const { scope, name, ...about } = subjectOf(rows, window);
  return news.to.map((recipientId) => ({
    ...about,
    recipientId,
    kind: `${scope}${news.occasion}`,
    key: news.key ? `${about.refId}/${news.key}` : about.refId,
    title: news.title(name),
  }));
}

/** News of only part of a round is about the player, or says that it is about some of them. */
function ofThose(
  rows: RowReader,
  window: EvaluationWindow,
  isAlike: (other: EvaluationWindow) => boolean,
  news: News,
): Message[] {
  const round = window.roundId ? rows.where('windows', 'roundId', window.roundId) : [];
  const standing = round.filter((other) => isAlike(other) || other.status !== 'cancelled');
  const alike = round.filter(isAlike).length;
  if (alike === standing.length) return messages(rows, window, news);
  if (alike === 1) return messages(rows, { ...window, roundId: null }, news);
  return messages(rows, window, {
    ...news,
    title: (name) => `${news.title(name)} for some players`,
  });
}

const isReadyToSeal = ({ status, submittedBy }: EvaluationWindow): boolean =>
  status === 'closed' && submittedBy.length > 0;

function ofProgress(
  rows: RowReader,
  window: EvaluationWindow,
  { before, after }: WindowChange,
  now: number,
): Message[] {
  if (statusAt(window, now) === 'open') {
    const to = window.raterIds.filter((id) => !before?.raterIds.includes(id));
    return messages(rows, window, {
      to,
      occasion: 'Opened',
      title: (name) => `${name} is open for your scores`,
    });
  }
  const isNews =
    isReadyToSeal(after) && isReadyToSeal(window) && !(before && isReadyToSeal(before));
  const to = isNews ? [window.leadCoachId] : [];
  return messages(rows, window, {
    to,
    occasion: 'ToSeal',
    title: (name) => `${name} is ready to seal`,
  });
}

function ofSteering(
  rows: RowReader,
  window: EvaluationWindow,
  { before, after, cause }: WindowChange,
  now: number,
): Message[] {
  if (!before) return [];
  const { leadCoachId, raterIds, closesAt, updatedAt } = after;
  const tell = (
    to: string[],
    key: string,
    isAlike: (other: EvaluationWindow) => boolean,
    title: News['title'],
  ) => ofThose(rows, window, isAlike, { to, occasion: 'Changed', key, title });

  if (after.status === 'cancelled' && before.status !== 'cancelled') {
    const isAlike = (other: EvaluationWindow) => other.status === 'cancelled';
    return tell(raterIds, `cancelled/${updatedAt}`, isAlike, (name) => `${name} was cancelled`);
  }
  if (isFinished(window)) return [];
  if (closesAt > before.closesAt) {
    const isAlike = (other: EvaluationWindow) => other.closesAt >= closesAt;
    return tell(raterIds, `extended/${closesAt}`, isAlike, (name) => `${name} was extended`);
  }
  if (leadCoachId === before.leadCoachId) return [];
  // Children's seals are often never published, and a move hands over every season's.
  const heirs = dutyOf(rows, window, leadCoachId, now) === 'done' ? [] : [leadCoachId];
  const isAlike = (other: EvaluationWindow) => other.leadCoachId === leadCoachId;
  const key = `lead/${leadCoachId}/${cause?.entry.stamp ?? updatedAt}`;
  const [was, is] = [coachName(rows, before.leadCoachId), coachName(rows, leadCoachId)];
  return [
    ...tell([before.leadCoachId], key, isAlike, (name) => `${name}: ${is} has taken over as lead`),
    ...tell(heirs, key, isAlike, (name) => `${name}: you now lead in place of ${was}`),
  ];
}

/** Both leads hear, even the one whose own write made the duplicate. */
function ofDuplicate(rows: RowReader, window: EvaluationWindow): Message[] {
  const other = window.status === 'cancelled' ? undefined : duplicateOf(rows, window);
  if (!other) return [];
  const tell = (own: EvaluationWindow, { roundId, id, openedBy }: EvaluationWindow): Message[] =>
    messages(rows, own, {
      to: [own.leadCoachId],
      occasion: 'Changed',
      key: `duplicate/${roundId ?? id}`,
      title: (name) =>
        `${name} overlaps one that ${coachName(rows, openedBy)} opened. Cancel one of the two`,
    });
  return [...tell(window, other), ...tell(other, window)];
}

export function newsOfWindow(rows: RowReader, change: WindowChange, now: number): Message[] {
  // Work done offline arrives in one go, so the window may already have moved on.
  const window = rows.get('windows', change.after.id) ?? change.after;
  const news = [...ofProgress(rows, window, change, now), ...ofSteering(rows, window, change, now)];
  return [
    ...news.filter(({ recipientId }) => recipientId !== change.cause?.userId),
    ...(change.before ? [] : ofDuplicate(rows, window)),
  ];
}

const whySetAside: Record<SetAsideReason, string> = {
  afterSeal: 'arrived after the seal',
  afterReveal: 'came after you were shown the others',
  changedAfterClose: 'were changed after the close',
  cancelled: 'arrived after it was cancelled',
};

export function newsOfScore(
  rows: RowReader,
  { before, after }: Extract<Change, { table: 'staffScores' }>,
): Message[] {
  const { setAside, coachId, windowId } = after;
  if (!setAside || setAside.at === before?.setAside?.at) return [];
  const window = rows.get('windows', windowId);
  if (!window) return [];

  const tell = (recipientId: string, whose: string): Message[] =>
    messages(rows, window, {
      to: [recipientId],
      occasion: 'ScoreSetAside',
      key: `${coachId}/${setAside.reason}`,
      title: (name) =>
        `${name}: scores from ${whose} ${whySetAside[setAside.reason]} and do not count`,
    });
  const leadHears = setAside.reason === 'afterSeal' && window.leadCoachId !== coachId;
  return [
    ...tell(coachId, 'you'),
    ...(leadHears ? tell(window.leadCoachId, coachName(rows, coachId)) : []),
  ];
}

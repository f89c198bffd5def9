import { millisecondsInDay } from 'date-fns/constants';
import { groupBy } from '../collections/group-by';
import { mayScore } from '../evaluation/may-score';
import { roundInWords, windowsOfRound } from '../evaluation/round';
import { isSealed, statusAt, type EvaluationWindow } from '../evaluation/window';
import { displayName } from '../people/squad';
import type { RowReader } from '../protocol/rows';
import { priorities, type AgendaItem } from './agenda-item';
import { counted, daysUntil } from './when';

/** The window that closes first out of each round, and every window that is in none. */
function oneForEachRound(windows: EvaluationWindow[]): EvaluationWindow[] {
  const byClosing = [...windows].sort((a, b) => a.closesAt - b.closesAt);
  const rounds = groupBy(byClosing, ({ id, roundId }) => roundId ?? id);
  return [...rounds.values()].flatMap((round) => round.slice(0, 1));
}

function rowFor(
  rows: RowReader,
  verb: string,
  { id, roundId, roundName, playerId, closesAt }: EvaluationWindow,
): Pick<AgendaItem, 'refId' | 'title' | 'dueAt' | 'path'> {
  return {
    refId: roundId ?? id,
    title: `${verb} ${roundName ? roundInWords(roundName) : displayName(rows, playerId)}`,
    dueAt: closesAt,
    path: roundId ? `/round/${roundId}` : `/evaluation/${id}`,
  };
}

export function itemsToScore(rows: RowReader, userId: string, now: number): AgendaItem[] {
  const isMine = ({ raterIds }: EvaluationWindow): boolean => raterIds.includes(userId);
  const isDone = ({ submittedBy }: EvaluationWindow): boolean => submittedBy.includes(userId);
  const due = rows
    .all('windows')
    .filter((each) => statusAt(each, now) === 'open' && each.closesAt <= now + millisecondsInDay)
    .filter((each) => !isDone(each) && mayScore(rows, each, userId));

  return oneForEachRound(due).map((window) => {
    const mine = window.roundId ? windowsOfRound(rows, window.roundId).filter(isMine) : undefined;
    const progress = mine
      ? `${mine.filter(isDone).length} of ${mine.length} done`
      : 'Not submitted';
    const day = daysUntil(window.closesAt, now) === 0 ? 'today' : 'tomorrow';
    return {
      ...rowFor(rows, 'Score', window),
      type: 'score',
      priority: priorities.toScore,
      reason: `${progress} · closes ${day}`,
    };
  });
}

function sealingProgress(rows: RowReader, window: EvaluationWindow): string {
  if (window.roundId) {
    const round = windowsOfRound(rows, window.roundId);
    return `${round.filter(isSealed).length} of ${round.length} sealed`;
  }
  const scores = window.submittedBy.length;
  if (scores === 0) return 'Closed with no scores';
  return `${counted(scores, 'staff score')} ${scores === 1 ? 'is' : 'are'} in`;
}

export function itemsToSeal(rows: RowReader, userId: string, now: number): AgendaItem[] {
  const closed = rows
    .all('windows')
    .filter((each) => each.leadCoachId === userId && statusAt(each, now) === 'closed');
  return oneForEachRound(closed).map((window) => ({
    ...rowFor(rows, 'Seal', window),
    type: 'seal',
    priority: priorities.toSeal,
    reason: sealingProgress(rows, window),
  }));
}

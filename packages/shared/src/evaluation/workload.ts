import { millisecondsInDay } from 'date-fns/constants';
import { groupBy } from '../collections/group-by';
import { displayName } from '../people/squad';
import type { RowReader } from '../protocol/rows';
import { owesScore } from './may-score';
import { nextDeadline, tallyOf } from './round';
import { statusAt, type EvaluationWindow } from './window';

/** In the order that a coach should take them. */
const duties = ['score', 'seal', 'publish', 'wait', 'done'] as const;
export type Duty = (typeof duties)[number];

/** A seal that its player cannot read yet stops asking to be published after this long. */
const PUBLISH_PROMPT_MS = 30 * millisecondsInDay;

/** A round or a single evaluation, with the most pressing thing that it asks of a coach. */
export interface Job {
  id: string;
  isRound: boolean;
  title: string;
  teamName: string | null;
  duty: Duty;
  windows: EvaluationWindow[];
  /** The windows that ask for `duty`. */
  due: EvaluationWindow[];
  closesAt: number;
  /** How many of the windows this coach was asked to score, and has submitted. */
  mine: { asked: number; submitted: number };
}

export function dutyOf(
  rows: RowReader,
  window: EvaluationWindow,
  userId: string,
  now: number,
): Duty {
  const leads = window.leadCoachId === userId;
  if (owesScore(rows, window, userId, now)) return 'score';
  switch (statusAt(window, now)) {
    case 'open':
      return 'wait';
    case 'closed':
      return leads ? 'seal' : 'wait';
    case 'sealed': {
      const isRecent = now - (rows.get('seals', window.id)?.sealedAt ?? 0) < PUBLISH_PROMPT_MS;
      const isShared = rows.get('players', window.playerId)?.pathwayShared;
      return leads && (isShared || isRecent) ? 'publish' : 'done';
    }
    default:
      return 'done';
  }
}

/** What closes first comes first within each duty. Finished work is listed newest first. */
export function workloadOf(rows: RowReader, userId: string, now: number): Job[] {
  const standing = rows.all('windows').filter(({ status }) => status !== 'cancelled');
  const jobs = [...groupBy(standing, ({ id, roundId }) => roundId ?? id)].flatMap(
    ([id, windows]): Job[] => {
      const byDuty = groupBy(windows, (window) => dutyOf(rows, window, userId, now));
      const duty = duties.find((each) => byDuty.has(each)) ?? 'done';
      const due = byDuty.get(duty) ?? [];
      return due.slice(0, 1).map(({ roundId, roundName, playerId, teamName }) => ({
        id,
        isRound: roundId !== null,
        title: roundName ?? displayName(rows, playerId),
        teamName,
        duty,
        windows,
        due,
        closesAt: nextDeadline(due, now) ?? Math.min(...due.map(({ closesAt }) => closesAt)),
        mine: tallyOf(windows, userId),
      }));
    },
  );
  return jobs.sort(
    (a, b) =>
      duties.indexOf(a.duty) - duties.indexOf(b.duty) ||
      (a.duty === 'done' ? b.closesAt - a.closesAt : a.closesAt - b.closesAt),
  );
}

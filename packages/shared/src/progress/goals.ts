import { revisionOf } from '../protocol/revision';
import type { Row, RowReader } from '../protocol/rows';

const MOST_YEARS_AHEAD = 5;

/** A player's goals, newest first, without those that were removed. */
export function goalsOf(rows: RowReader, playerId: string): Row<'goals'>[] {
  return rows
    .where('goals', 'playerId', playerId)
    .filter(({ removed }) => !removed)
    .sort((a, b) => b.createdAt - a.createdAt);
}

/** The goals that are active, or were achieved after `since`. */
export function goalsWorkedOn(rows: RowReader, playerId: string, since = 0): Row<'goals'>[] {
  return goalsOf(rows, playerId).filter(
    (goal) =>
      goal.status === 'active' ||
      (goal.status === 'achieved' && (revisionOf(goal, 'status')?.at ?? goal.createdAt) >= since),
  );
}

/** What is wrong with setting this due date today, if anything. */
export function dueDateProblem(
  dueDate: string | null | undefined,
  today: string,
): string | undefined {
  if (!dueDate) return undefined;
  if (dueDate < today) return 'Choose today or a later day.';
  const years = Number(dueDate.slice(0, 4)) - Number(today.slice(0, 4));
  return years > MOST_YEARS_AHEAD ? `Choose a day within ${MOST_YEARS_AHEAD} years.` : undefined;
}

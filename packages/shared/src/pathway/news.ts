import { targetOf } from '../notifications/kinds';
import type { Pathway } from './pathway';

/** The screen that a player's notification opens. */
export function pathToNews(
  { evaluations, goals }: Pathway,
  { kind, refId }: Pathway['notifications'][number],
): string {
  if (kind === 'scheduleChanged') return targetOf({ kind, refId });
  const evaluation = evaluations.find(
    ({ id, takes }) =>
      id === refId || takes.some(({ replies }) => replies.some((reply) => reply.id === refId)),
  );
  if (evaluation) return `/pathway/evaluation/${evaluation.id}`;
  return `/pathway?tab=${goals.some(({ id }) => id === refId) ? 'goals' : 'evaluations'}`;
}

/** The unread notifications that arrived between two readings of a pathway. */
export function newsSince(before: Pathway, after: Pathway): Pathway['notifications'] {
  const seen = new Set(before.notifications.map(({ id }) => id));
  return after.notifications.filter(({ id, read }) => !read && !seen.has(id));
}

import type { MatchAction } from '@gainline/shared/match/action';
import { isAdded } from '@gainline/shared/match/log';
import type { TimelineEntry } from '@gainline/shared/match/timeline';
import type { MatchDay } from '@/hooks/match/use-match-day';

function authorsOf({ rows }: MatchDay, taps: readonly MatchAction[]): string {
  const names = taps.map(({ coachId }) => rows.get('users', coachId)?.name ?? 'a coach');
  return [...new Set(names)].join(' and ');
}

/** Who recorded the play, and what became of their taps. */
export function provenance(day: MatchDay, { action, standing, undone }: TimelineEntry): string {
  const recorded = `${isAdded(action) ? 'Added' : 'Recorded'} by`;
  if (standing.length === 0) return `${recorded} ${authorsOf(day, undone)}`;
  const by = `${recorded} ${authorsOf(day, standing)}`;
  if (undone.length > 0) {
    return `${by}. The tap by ${authorsOf(day, undone)} was undone, but this one stands.`;
  }
  return standing.length > 1 ? `${by} on ${standing.length} phones, counted once` : by;
}

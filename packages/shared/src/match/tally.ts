import { isScore, points, type Score } from './scoring';
import { entriesByTap, type TimelineEntry } from './timeline';

/** Gives the kick to the first of the tries that its taps name which can still take one. */
function attachKick(
  kick: TimelineEntry,
  outcome: 'made' | 'missed',
  byTap: ReadonlyMap<string, TimelineEntry>,
): void {
  const tries = kick.standing
    .flatMap((tap) => byTap.get(tap.targetActionId ?? '') ?? [])
    .filter(
      ({ action, fault }) => action.type === 'try' && action.side === kick.action.side && !fault,
    );
  const itsTry = tries.find((named) => !named.conversion);
  if (itsTry) itsTry.conversion = outcome;
  else kick.fault = tries.length > 0 ? 'alreadyConverted' : 'tryUndone';
}

/** Pairs each conversion with its try, marks those that do not count, and adds up the score. */
export function tallyScore(timeline: readonly TimelineEntry[]): Score {
  const byTap = entriesByTap(timeline);
  const standing = timeline.filter(({ fault }) => !fault);
  for (const entry of standing) {
    if (entry.action.type === 'conversion') attachKick(entry, 'made', byTap);
  }
  for (const entry of standing) {
    if (entry.action.kick === 'conversion') attachKick(entry, 'missed', byTap);
  }

  const score = { us: 0, them: 0 };
  for (const entry of standing) {
    const { type, side } = entry.action;
    if (entry.fault || !isScore(type)) continue;
    score[side] += points[type];
    entry.scoreAfter = { ...score };
  }
  return score;
}

/** The result that a coach entered last. It counts only where no score was recorded. */
export function enteredResult(timeline: readonly TimelineEntry[]): TimelineEntry | undefined {
  const results = timeline.filter(({ action, fault }) => action.result && !fault);
  const hasScores = timeline.some((entry) => entry.scoreAfter);
  const latest = hasScores ? undefined : results.pop();
  for (const other of results) other.fault = hasScores ? 'hasScores' : 'replaced';
  return latest;
}

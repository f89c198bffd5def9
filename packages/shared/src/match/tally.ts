import { isScore, points, type Score } from './scoring';
import { entriesByTap, type TimelineEntry } from './timeline';

/** Pairs each conversion with its try, marks those that do not count, and adds up the score. */
export function tallyScore(timeline: readonly TimelineEntry[]): Score {
  const byTap = entriesByTap(timeline);
  const score = { us: 0, them: 0 };

  for (const entry of timeline) {
    const { type, side } = entry.action;
    if (entry.fault || !isScore(type)) continue;
    if (type === 'conversion') {
      const standingTries = entry.standing
        .flatMap((tap) => byTap.get(tap.targetActionId ?? '') ?? [])
        .filter(({ action, fault }) => action.type === 'try' && action.side === side && !fault);
      const itsTry = standingTries.find((named) => !named.converted);
      if (!itsTry) {
        entry.fault = standingTries.length > 0 ? 'alreadyConverted' : 'tryUndone';
        continue;
      }
      itsTry.converted = true;
    }
    score[side] += points[type];
    entry.scoreAfter = { ...score };
  }
  return score;
}

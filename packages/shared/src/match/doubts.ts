import { entryOf } from '../collections/group-by';
import { isKickAfterTry } from './action';
import type { Log } from './log';
import { couldBeOne, likenessOf } from './plays';
import { isCard, isScore } from './scoring';
import type { TimelineEntry } from './timeline';

const DOUBT_WITHIN_MS = 5 * 60_000;

/** Two plays from different phones that both count, and may be one event. */
export interface Doubt {
  earlier: TimelineEntry;
  later: TimelineEntry;
  /** A coach has said that they are two. */
  answered: boolean;
}

function doubtOver(like: TimelineEntry[], index: number, log: Log): Doubt[] {
  const [before, earlier, later, after] = [-2, -1, 0, 1].map((step) => like[index + step]);
  if (!earlier || !later || later.at - earlier.at > DOUBT_WITHIN_MS) return [];
  const pairs = earlier.standing.flatMap((a) => later.standing.map((b) => [a, b] as const));
  if (!pairs.every(([a, b]) => couldBeOne(a, b, log))) return [];
  if (later.standing.some((tap) => log.countingOf(tap)?.type === 'countBoth')) {
    return [{ earlier, later, answered: true }];
  }

  const phones = pairs.flat().map(({ deviceId }) => deviceId);
  const isSecondOne = (other: TimelineEntry | undefined): boolean =>
    other !== undefined &&
    Math.max(other.at, later.at) - Math.min(other.at, earlier.at) <= DOUBT_WITHIN_MS &&
    other.standing.some(({ deviceId }) => phones.includes(deviceId));
  const isSettled = pairs.some(([a, b]) => log.hadSeen(a, b)) || [before, after].some(isSecondOne);
  return isSettled ? [] : [{ earlier, later, answered: false }];
}

/** A conversion follows its try, and the lineup shows up a sub that was recorded twice. */
export function findDoubts(timeline: readonly TimelineEntry[], log: Log): Doubt[] {
  const alike = new Map<string, TimelineEntry[]>();
  for (const entry of timeline) {
    const { action, fault } = entry;
    if (fault || isKickAfterTry(action) || !(isScore(action.type) || isCard(action.type))) continue;
    entryOf(alike, likenessOf(action), () => []).push(entry);
  }
  return [...alike.values()].flatMap((like) => like.flatMap((_, i) => doubtOver(like, i, log)));
}

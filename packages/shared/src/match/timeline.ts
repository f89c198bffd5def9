import { isIncident, isKickAfterTry, type MatchAction } from './action';
import { periodStartMs, type MatchFormat } from './format';
import { byStamp, isAdded, type Log } from './log';
import { elapsedAt, instantOf, type Period } from './period';
import { pairTaps, tapsOf, UNSEEN_WITHIN_MS, type Play } from './plays';
import type { Score } from './scoring';
import type { SubFault, SubReason } from './substitution';
import type { Timekeeper } from './timekeeper';

/** Why a play is in the timeline but does not count. */
export type Fault =
  | SubFault
  | 'undone'
  | 'tryUndone'
  | 'alreadyConverted'
  | 'alreadySentOff'
  | 'noEffect'
  | 'replaced'
  | 'hasScores';

/** A place in the match. */
export interface Moment {
  /** When it happened: the tap's stamp or, for an added action, the instant it was put at. */
  at: number;
  period: number;
  /** Playing time since the period's kick-off. */
  elapsedMs: number;
}

export interface TimelineEntry extends Play, Moment {
  displayMs: number;
  /** Who scored, kicked or was carded. */
  playerId?: string;
  reason?: SubReason;
  fault?: Fault;
  /** The undos that a redo would take back. */
  undoIds: string[];
  /** On a try that has had its kick. */
  conversion?: 'made' | 'missed';
  /** On a score that counts. */
  scoreAfter?: Score;
}

export function entriesByTap(entries: readonly TimelineEntry[]): Map<string, TimelineEntry> {
  return new Map(entries.flatMap((entry) => tapsOf(entry).map((tap) => [tap.id, entry] as const)));
}

function momentAt(periods: readonly Period[], at: number): Moment {
  const period = Math.max(1, periods.filter(({ from }) => from <= at).length);
  const played = periods[period - 1];
  return { at, period, elapsedMs: played && at >= played.from ? elapsedAt(played, at) : 0 };
}

/** Where that time on the clock falls. One that was never played moves to the nearest that was. */
export function momentShowing(
  { periods, format }: { periods: readonly Period[]; format: MatchFormat },
  time: { period: number; atSec: number },
  now: number,
): Moment {
  const played = periods[time.period - 1];
  if (!played) return momentAt(periods, now);
  const named = Math.max(0, time.atSec * 1000 - periodStartMs(format, time.period));
  const elapsedMs = Math.min(named, elapsedAt(played, now));
  return { at: Math.min(instantOf(played, elapsedMs), now), period: time.period, elapsedMs };
}

/** A kick-off or a final whistle stays at the edge of its period, wherever repairs move that. */
function clockMoment(tap: MatchAction, periods: readonly Period[]): Moment {
  const { id, clockKind, period: named, createdAt } = tap;
  for (const [index, played] of periods.entries()) {
    const period = index + 1;
    if (played.openedBy === id || (clockKind === 'setStart' && named === period)) {
      return { at: played.from, period, elapsedMs: 0 };
    }
    const setsEnd = clockKind === 'setEnd' && named === period && played.to < Infinity;
    if (played.closedBy === id || setsEnd) {
      return { at: played.to, period, elapsedMs: elapsedAt(played, played.to) };
    }
  }
  return momentAt(periods, createdAt);
}

/** A clock tap that only repeats another phone's joins it, so that one Undo takes back both. */
function clockPlays(log: Log, idle: ReadonlySet<string>): Play[] {
  const plays: Play[] = [];
  let lastChange: Play | undefined;
  for (const tap of log.taps.filter(({ type }) => !isIncident(type))) {
    const stands = log.stands(tap);
    const earlier = stands ? idle.has(tap.id) && lastChange : plays[plays.length - 1];
    const repeats =
      earlier &&
      tap.clockKind &&
      earlier.action.clockKind === tap.clockKind &&
      earlier.action.deviceId !== tap.deviceId &&
      tap.createdAt - earlier.action.createdAt <= UNSEEN_WITHIN_MS;
    const play = repeats ? earlier : { action: tap, standing: [], undone: [] };
    (stands ? play.standing : play.undone).push(tap);
    if (repeats) continue;
    plays.push(play);
    if (stands && !idle.has(tap.id)) lastChange = play;
  }
  return plays;
}

const gravestFirst: SubReason[] = ['head', 'injury', 'blood'];

/** Gives each play its place in the match. Which of them count is decided later. */
export function buildTimeline(log: Log, keeper: Timekeeper, format: MatchFormat): TimelineEntry[] {
  const { periods, idle } = keeper;
  const moments = new Map<string, Moment>();
  function place(tap: MatchAction): Moment {
    const { type, half = 1, period = half, atSec, createdAt, targetActionId = '' } = tap;
    if (type === 'clock') return clockMoment(tap, periods);
    if (!isAdded(tap)) return momentAt(periods, createdAt);
    const itsTry = isKickAfterTry(tap) && moments.get(targetActionId);
    return itsTry || momentShowing({ periods, format }, { period, atSec }, createdAt);
  }
  const momentOf = (tap: MatchAction): Moment => moments.get(tap.id) ?? place(tap);
  for (const tap of log.taps) moments.set(tap.id, place(tap));

  function entryFor(play: Play): TimelineEntry {
    const { action, standing, undone } = play;
    const moment = momentOf(action);
    const taps = standing.length > 0 ? standing : undone;
    return {
      ...play,
      ...moment,
      displayMs: periodStartMs(format, moment.period) + moment.elapsedMs,
      playerId: log.playerOf(taps),
      reason: gravestFirst.find((reason) => taps.some((tap) => tap.reason === reason)),
      fault: standing.length === 0 ? 'undone' : idle.has(action.id) ? 'noEffect' : undefined,
      undoIds: [...new Set(undone.flatMap((tap) => log.undosOf(tap)))],
    };
  }

  const incidents = log.taps.filter(({ type }) => isIncident(type));
  return [...pairTaps(incidents, log, (tap) => momentOf(tap).at), ...clockPlays(log, idle)]
    .map(entryFor)
    .sort(
      (a, b) =>
        a.period - b.period ||
        a.elapsedMs - b.elapsedMs ||
        a.at - b.at ||
        byStamp(a.action, b.action),
    );
}

import {
  changesClock,
  clockAfter,
  clockBeforeKickOff,
  instantShowing,
  momentAt,
  readClock,
  type Clock,
  type Moment,
} from './clock';
import { byStamp, tapsOf, TWIN_WINDOW_MS, type Play } from './plays';
import { isScore, type Score } from './scoring';
import type { SubFault } from './substitution';

/** Why a play is in the timeline but does not count. */
export type Fault =
  SubFault | 'undone' | 'tryUndone' | 'alreadyConverted' | 'alreadySentOff' | 'noEffect';

export interface TimelineEntry extends Play, Moment {
  /** When it happened: the tap's stamp or, for an added action, the instant it was put at. */
  at: number;
  fault?: Fault;
  /** On a try whose conversion counts. */
  converted?: true;
  /** On a score that counts. */
  scoreAfter?: Score;
}

function entryAt(play: Play, at: number, moment: Moment): TimelineEntry {
  return { ...play, ...moment, at, ...(play.standing.length === 0 && { fault: 'undone' }) };
}

function repeats({ action }: Play, earlier: Play): boolean {
  return (
    action.clockKind === earlier.action.clockKind &&
    action.createdAt - earlier.action.createdAt <= TWIN_WINDOW_MS
  );
}

/** Runs the clock through the live taps, and reads each one's time from it. */
function timeLivePlays(
  plays: readonly Play[],
  halfMinutes: number,
): { entries: TimelineEntry[]; history: Clock[] } {
  const entries: TimelineEntry[] = [];
  const history: Clock[] = [];
  let clock = clockBeforeKickOff;
  let lastChange: TimelineEntry | undefined;

  for (const play of plays) {
    const { type, clockKind, createdAt: stamp, atSec } = play.action;
    const stands = play.standing.length > 0;
    const kind = isScore(type) ? 'start' : clockKind;
    const changes = stands && kind !== undefined && changesClock(clock, kind);
    if (changes) history.push((clock = clockAfter(clock, { kind, stamp, atSec }, halfMinutes)));

    const entry = entryAt(play, stamp, readClock(clock, stamp));
    if (clockKind && changes) lastChange = entry;
    else if (clockKind && stands) {
      if (lastChange && repeats(play, lastChange)) {
        lastChange.standing = [...lastChange.standing, play.action];
        continue;
      }
      entry.fault = 'noEffect';
    }
    entries.push(entry);
  }
  return { entries, history };
}

export function entriesByTap(entries: readonly TimelineEntry[]): Map<string, TimelineEntry> {
  return new Map(entries.flatMap((entry) => tapsOf(entry).map((tap) => [tap.id, entry] as const)));
}

function timeAddedPlay(play: Play, history: readonly Clock[]): TimelineEntry {
  const { half = 1, atSec, createdAt } = play.action;
  const displayMs = atSec * 1000;
  const at = Math.min(instantShowing(history, half, displayMs) ?? createdAt, createdAt);
  return entryAt(play, at, { half, displayMs, playedMs: momentAt(history, at).playedMs });
}

/** Gives each play its time and its place in the match. Which of them count is decided later. */
export function timePlays(
  plays: readonly Play[],
  halfMinutes: number,
): { timeline: TimelineEntry[]; clockHistory: Clock[] } {
  const live = plays.filter((play) => !play.action.half);
  const { entries, history } = timeLivePlays(live, halfMinutes);
  const added = plays.filter((play) => play.action.half).map((p) => timeAddedPlay(p, history));
  const timeline = [...entries, ...added];

  const byTap = entriesByTap(timeline);
  for (const entry of added) {
    const itsTry = byTap.get(entry.action.targetActionId ?? '');
    if (!itsTry) continue;
    const { at, half, playedMs, displayMs } = itsTry;
    Object.assign(entry, { at, half, playedMs, displayMs });
  }

  timeline.sort((a, b) => a.at - b.at || byStamp(a.action, b.action));
  return { timeline, clockHistory: history };
}

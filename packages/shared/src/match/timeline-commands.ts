import { Refusal, type Command } from '../protocol/command';
import { clockText, displaySeconds, instantShowing, readClock, type Half } from './clock';
import { followLineup } from './lineup';
import { checkedIncident, type Incident } from './live-commands';
import { awaitsConversion, type MatchState } from './match-state';
import { likenessOf } from './plays';
import { tapping, type TapFields } from './tap';
import { startersOf } from './team-sheet';
import { entriesByTap, type TimelineEntry } from './timeline';
import { halfNames } from './wording';

/** A time on the match clock, in a named half. */
export interface MatchTime {
  half: Half;
  atSec: number;
}

function entryWith(state: MatchState, actionId: string): TimelineEntry {
  const entry = entriesByTap(state.timeline).get(actionId);
  if (!entry) throw new Refusal('That is no longer in the timeline.');
  return entry;
}

function undoOf({ standing }: TimelineEntry): TapFields | undefined {
  const [first, ...twins] = standing;
  if (!first) return undefined;
  const twinIds = twins.map((twin) => twin.id);
  const undo = { type: 'undo', side: first.side, targetActionId: first.id } as const;
  return twinIds.length > 0 ? { ...undo, twinIds } : undo;
}

/** Undoes the play that this action recorded: every tap of it that this phone can see. */
export function undoPlay(matchId: string, actionId: string): Command {
  return tapping(matchId, ({ state }) => undoOf(entryWith(state, actionId)));
}

/** For a button that moves on to the play before, which a double tap would undo as well. */
export function undoLatestPlay(matchId: string, actionId: string): Command {
  return tapping(matchId, ({ state, justTapped }) =>
    justTapped?.type === 'undo' ? undefined : undoOf(entryWith(state, actionId)),
  );
}

/** The same sub cannot happen twice, and a repeated clock tap changes nothing. */
export function canCountBoth({ action, standing }: TimelineEntry): boolean {
  return standing.length > 1 && action.type !== 'sub' && action.type !== 'clock';
}

/** Makes the last of the taps that were taken as one play count on its own. */
export function countBoth(matchId: string, actionId: string): Command {
  return tapping(matchId, ({ state, justTapped }) => {
    const entry = entryWith(state, actionId);
    const last = entry.standing[entry.standing.length - 1];
    if (!last || !canCountBoth(entry) || justTapped?.type === 'countBoth') return undefined;
    return { type: 'countBoth', side: last.side, targetActionId: last.id };
  });
}

/** Adds a conversion to its try, at the try's time. */
export function addConversion(matchId: string, tryId: string): Command {
  return tapping(matchId, ({ state, justTapped }) => {
    if (justTapped?.type === 'conversion' && justTapped.targetActionId === tryId) return undefined;
    const entry = entryWith(state, tryId);
    if (!awaitsConversion(entry)) {
      throw new Refusal('Only a try that stands and has no conversion can be converted.');
    }
    const { half, action } = entry;
    const atSec = displaySeconds(entry);
    return { type: 'conversion', side: action.side, targetActionId: tryId, half, atSec };
  });
}

/** Why nothing can be added at this time, if that is so. */
export function missedTimeProblem(
  { clock, clockHistory }: MatchState,
  { half, atSec }: MatchTime,
  now: number,
): string | undefined {
  const states = clockHistory.filter((past) => past.half === half && past.phase === 'running');
  if (states.length === 0) return `The ${halfNames[half]} has not started.`;
  const earliest = Math.min(...states.map(displaySeconds));
  if (atSec < earliest) return `The ${halfNames[half]} started at ${clockText(earliest)}.`;
  const inPlay = clock.half === half && (clock.phase === 'running' || clock.phase === 'paused');
  const shown = displaySeconds(readClock(clock, now));
  return inPlay && atSec > shown ? `The clock has only reached ${clockText(shown)}.` : undefined;
}

/** The lineup as it stood at that time. */
export function pitchAt(
  state: MatchState,
  { half, atSec }: MatchTime,
): ReturnType<typeof followLineup> {
  const at = instantShowing(state.clockHistory, half, atSec * 1000) ?? Infinity;
  const before = state.timeline.filter((entry) => entry.at <= at && !entry.fault);
  return followLineup(before, startersOf(state.sheet), state.format.sinBinMinutes);
}

const CLOSE_BY_SECONDS = 120;

/** A play that may be the very one that the coach is about to add. */
export function likePlayNear(
  state: MatchState,
  incident: Incident,
  { half, atSec }: MatchTime,
): TimelineEntry | undefined {
  return state.timeline.find(
    (entry) =>
      !entry.fault &&
      entry.half === half &&
      likenessOf(entry.action) === likenessOf(incident) &&
      Math.abs(displaySeconds(entry) - atSec) <= CLOSE_BY_SECONDS,
  );
}

export function addMissed(matchId: string, incident: Incident, time: MatchTime): Command {
  return tapping(matchId, ({ state, now, justTapped }) => {
    const sameTime = justTapped?.half === time.half && justTapped.atSec === time.atSec;
    if (sameTime && likenessOf(justTapped) === likenessOf(incident)) return undefined;
    const problem = missedTimeProblem(state, time, now);
    if (problem) throw new Refusal(problem);
    return { ...checkedIncident(incident, state.sheet, pitchAt(state, time)), ...time };
  });
}

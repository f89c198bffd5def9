import { Refusal, type Command } from '../protocol/command';
import { checkMayHaveComeOn } from '../welfare/selection';
import { canNamePlayer, isKickAfterTry, type ActionType, type MatchAction } from './action';
import { clockText, displaySeconds } from './clock';
import { clockTimeProblem, type MatchTime } from './clock-commands';
import { awaitsConversion } from './countdowns';
import { gamesOfDay, headInjuredIn } from './festival';
import { periodLengthMs, periodStartMs } from './format';
import { followLineup } from './lineup';
import { checkedIncident, checkSelected, type Incident } from './live-commands';
import { foldMatch, type MatchState } from './match-state';
import { elapsedAt } from './period';
import { likenessOf, UNSEEN_WITHIN_MS } from './plays';
import { tapping, type TapFields } from './tap';
import { startersOf } from './team-sheet';
import { entriesByTap, momentShowing, type TimelineEntry } from './timeline';
import { periodName } from './wording';

function entryWith(state: MatchState, actionId: string): TimelineEntry {
  const entry = entriesByTap(state.timeline).get(actionId);
  if (!entry) throw new Refusal('That is no longer in the timeline.');
  return entry;
}

function amendment(type: ActionType, ids: readonly string[]): TapFields | undefined {
  const [targetActionId, ...twinIds] = ids;
  if (!targetActionId) return undefined;
  return { type, side: 'us', targetActionId, ...(twinIds.length > 0 && { twinIds }) };
}

const idsOf = (taps: readonly MatchAction[]): string[] => taps.map(({ id }) => id);

/** What Match Command's Undo takes back: the latest tap that counts, which can be several subs. */
export function latestPlays({ timeline }: MatchState): TimelineEntry[] {
  const counting = timeline.filter((entry) => !entry.fault);
  const last = [...counting].sort((a, b) => a.action.createdAt - b.action.createdAt).pop();
  if (last?.action.type !== 'sub') return last ? [last] : [];
  const { createdAt, deviceId } = last.action;
  return counting.filter(
    ({ action }) => action.createdAt === createdAt && action.deviceId === deviceId,
  );
}

/** Undoes the plays that these actions recorded: every tap of each that this phone can see. */
export function undoPlay(matchId: string, ...actionIds: string[]): Command {
  return tapping(matchId, ({ state }) =>
    actionIds.flatMap((id) => amendment('undo', idsOf(entryWith(state, id).standing)) ?? []),
  );
}

export function redoPlay(matchId: string, actionId: string): Command {
  return tapping(matchId, ({ state }) => {
    const { standing, undoIds } = entryWith(state, actionId);
    return standing.length > 0 ? undefined : amendment('redo', undoIds);
  });
}

/** The match as it would be with that play undone. */
export function stateWithout(state: MatchState, { standing }: TimelineEntry): MatchState {
  return foldMatch({ ...state, actions: state.actions.filter((tap) => !standing.includes(tap)) });
}

/** The same sub cannot happen twice, and a repeated clock tap changes nothing. */
export function canCountBoth({ action, standing }: TimelineEntry): boolean {
  return standing.length > 1 && action.type !== 'sub' && action.type !== 'clock';
}

/** The taps, and the kicks that followed them if they are tries. */
function withTheirKicks({ actions }: MatchState, taps: readonly MatchAction[]): string[] {
  const ids = idsOf(taps);
  const kicks = actions.filter((a) => isKickAfterTry(a) && ids.includes(a.targetActionId ?? ''));
  return [...ids, ...idsOf(kicks)];
}

/** Makes the last tap of a play count on its own, or answers that a doubted play is a second one. */
export function countBoth(matchId: string, actionId: string): Command {
  return tapping(matchId, ({ state }) => {
    const entry = entryWith(state, actionId);
    const isDoubted = state.doubts.some(({ later, answered }) => later === entry && !answered);
    if (!(isDoubted || canCountBoth(entry))) return undefined;
    if (isDoubted) return amendment('countBoth', [entry.action.id]);
    return amendment('countBoth', withTheirKicks(state, entry.standing.slice(-1)));
  });
}

/** Takes a doubted play as the same event as the one before it. */
export function countOnce(matchId: string, actionId: string): Command {
  return tapping(matchId, ({ state }) => {
    const entry = entryWith(state, actionId);
    const doubt = state.doubts.find(({ later }) => later === entry);
    const taps = doubt ? [...doubt.earlier.standing, ...entry.standing] : [];
    return amendment('countOnce', withTheirKicks(state, taps));
  });
}

/** Sets who scored, kicked or was carded. With no player it takes the name off. */
export function namePlayer(matchId: string, actionId: string, playerId?: string): Command {
  return tapping(matchId, ({ state }) => {
    const entry = entryWith(state, actionId);
    if (!canNamePlayer(entry.action)) throw new Refusal('This has no player to name.');
    checkSelected(state, playerId);
    if (entry.playerId === playerId) return undefined;
    return { type: 'namePlayer', side: 'us', targetActionId: actionId, playerId };
  });
}

/** Adds a conversion, or a miss, to its try, at the try's time. */
export function addConversion(
  matchId: string,
  tryId: string,
  { missed = false, playerId }: { missed?: boolean; playerId?: string } = {},
): Command {
  return tapping(matchId, ({ state }) => {
    const entry = entryWith(state, tryId);
    if (!awaitsConversion(entry)) {
      throw new Refusal('Only a try that stands and has had no kick can be converted.');
    }
    checkSelected(state, playerId);
    const kick = missed
      ? ({ type: 'missedKick', kick: 'conversion' } as const)
      : ({ type: 'conversion' } as const);
    const time = { period: entry.period, atSec: displaySeconds(entry) };
    return { ...kick, ...time, side: entry.action.side, targetActionId: tryId, playerId };
  });
}

/** Why nothing can be added at this time, if that is so. */
export function missedTimeProblem(
  state: MatchState,
  time: MatchTime,
  now: number,
): string | undefined {
  const { format } = state;
  const period = state.periods[time.period - 1];
  const problem = clockTimeProblem(state, time);
  if (problem || !period) return problem;
  const isOver = period.to < Infinity;
  const ranMs = elapsedAt(period, now);
  const lastMs = isOver ? Math.max(ranMs, periodLengthMs(format, time.period)) : ranMs;
  const [ran = 0, last = 0] = [ranMs, lastMs].map((ms) =>
    displaySeconds({ displayMs: periodStartMs(format, time.period) + ms }),
  );
  if (time.atSec <= last) return undefined;
  return isOver
    ? `The ${periodName(time.period, format.periods)} ended at ${clockText(ran)}.`
    : `The clock has only reached ${clockText(ran)}.`;
}

/** A play that may be the very one that the coach is about to add. */
export function likePlayNear(
  state: MatchState,
  incident: Incident,
  { period, atSec }: MatchTime,
): TimelineEntry | undefined {
  return state.timeline.find(
    (entry) =>
      !entry.fault &&
      entry.period === period &&
      likenessOf(entry.action) === likenessOf(incident) &&
      Math.abs(entry.displayMs - atSec * 1000) <= UNSEEN_WITHIN_MS,
  );
}

export function addMissed(matchId: string, incident: Incident, time: MatchTime): Command {
  return tapping(matchId, ({ rows, state, now }) => {
    const problem = missedTimeProblem(state, time, now);
    if (problem) throw new Refusal(problem);

    const { at } = momentShowing(state, time, now);
    const before = state.timeline.filter((entry) => entry.at <= at && !entry.fault);
    const pitch = {
      ...followLineup(
        before.map((entry) => ({ ...entry })),
        startersOf(state.sheet),
        state,
      ),
      playersASide: state.format.playersASide,
      headInjured: headInjuredIn(gamesOfDay(rows, matchId), at),
    };
    const tap = checkedIncident(incident, state, pitch);
    if (tap.playerOnId) checkMayHaveComeOn(rows, matchId, tap.playerOnId, at);
    return { ...tap, ...time };
  });
}

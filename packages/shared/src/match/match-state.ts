import type { MatchFormat } from '../people/team';
import type { RowReader } from '../protocol/rows';
import { clockBeforeKickOff, readClock, type Clock } from './clock';
import { followLineup, type Personnel, type Suspension } from './lineup';
import { formatOf, type Match } from './match';
import type { MatchAction } from './match-action';
import { playsOf } from './plays';
import type { Score, Side } from './scoring';
import { tallyScore } from './tally';
import { startersOf, type TeamSheet } from './team-sheet';
import { timePlays, type TimelineEntry } from './timeline';

export type MatchStatus = 'scheduled' | 'live' | 'halftime' | 'finished';

export interface MatchLog {
  sheet: TeamSheet;
  format: MatchFormat;
  actions: readonly MatchAction[];
}

/** All that follows from a log. Whatever moves with the clock is read from it with a time. */
export interface MatchState extends Personnel {
  sheet: TeamSheet;
  format: MatchFormat;
  score: Score;
  status: MatchStatus;
  clock: Clock;
  /** Every state that the clock has been in since kick-off. */
  clockHistory: Clock[];
  /** Earliest first, with what does not count. */
  timeline: TimelineEntry[];
  /** The latest stamp in the log, or 0. */
  lastActionAt: number;
}

/** The same actions give the same match, in any order and with any repeats. */
export function foldMatch({ sheet, format, actions }: MatchLog): MatchState {
  const { timeline, clockHistory } = timePlays(playsOf(actions), format.halfMinutes);
  const clock = clockHistory[clockHistory.length - 1] ?? clockBeforeKickOff;
  return {
    sheet,
    format,
    score: tallyScore(timeline),
    ...followLineup(timeline, startersOf(sheet), format.sinBinMinutes),
    status: clock.phase === 'running' || clock.phase === 'paused' ? 'live' : clock.phase,
    clock,
    clockHistory,
    timeline,
    lastActionAt: actions.reduce((latest, action) => Math.max(latest, action.createdAt), 0),
  };
}

const lastFolds = new WeakMap<Match, { actions: MatchLog['actions']; state: MatchState }>();

/** The same object until the match changes, so a tap and the screen behind it share one fold. */
export function matchStateOf(rows: RowReader, matchId: string): MatchState | undefined {
  const match = rows.get('matches', matchId);
  if (!match) return undefined;
  const actions = rows.where('matchActions', 'matchId', matchId);
  const format = formatOf(rows, match);
  const last = lastFolds.get(match);
  if (last?.actions === actions && last.state.format === format) return last.state;
  const state = foldMatch({ sheet: match.sheet, format, actions });
  lastFolds.set(match, { actions, state });
  return state;
}

const CONVERSION_WINDOW_MS = 120_000;

/** The try that the side's conversion button would convert now, and the playing time left. */
export function openConversion(
  state: MatchState,
  side: Side,
  now: number,
): { entry: TimelineEntry; leftMs: number } | undefined {
  const entry = state.timeline.filter((e) => e.action.side === side && awaitsConversion(e)).pop();
  if (!entry) return undefined;
  const leftMs = entry.playedMs + CONVERSION_WINDOW_MS - readClock(state.clock, now).playedMs;
  return leftMs >= 0 ? { entry, leftMs } : undefined;
}

export function awaitsConversion(entry: TimelineEntry): boolean {
  return entry.action.type === 'try' && !entry.fault && !entry.converted;
}

/** The yellow cards still being served, each with the playing time left. */
export function sinBin(state: MatchState, now: number): (Suspension & { leftMs: number })[] {
  if (state.status === 'finished') return [];
  const { playedMs } = readClock(state.clock, now);
  return state.cards
    .filter((card) => card.type === 'yellowCard' && !state.sentOff.includes(card.playerId ?? ''))
    .map((card) => ({ ...card, leftMs: card.toMs - playedMs }))
    .filter((card) => card.leftMs > 0);
}

/** What Match Command's Undo takes back: the latest tap that counts. */
export function latestPlay(state: MatchState): TimelineEntry | undefined {
  return state.timeline
    .filter((entry) => !entry.fault)
    .sort((a, b) => a.action.createdAt - b.action.createdAt)
    .pop();
}

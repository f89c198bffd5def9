import type { RowReader } from '../protocol/rows';
import type { EnteredResult, MatchAction } from './action';
import type { Clock, Phase } from './clock';
import { findDoubts, type Doubt } from './doubts';
import type { MatchFormat } from './format';
import { followLineup, type Personnel } from './lineup';
import { Log } from './log';
import { formatOf, type Match } from './match';
import { timePeriods, type TimedPeriod } from './playing-time';
import type { Score } from './scoring';
import { enteredResult, tallyScore } from './tally';
import { startersOf, type TeamSheet } from './team-sheet';
import { Timekeeper } from './timekeeper';
import { buildTimeline, type TimelineEntry } from './timeline';

export type MatchStatus = 'scheduled' | 'live' | 'halftime' | 'finished';

export interface MatchLog {
  sheet: TeamSheet;
  format: MatchFormat;
  actions: readonly MatchAction[];
}

/** All that follows from a log. Whatever moves with the clock is read from it with a time. */
export interface MatchState extends MatchLog, Personnel {
  score: Score;
  /** Set where a coach entered the result in place of recording the match. */
  result: EnteredResult | undefined;
  status: MatchStatus;
  clock: Clock;
  periods: TimedPeriod[];
  /** Earliest first, with what does not count. */
  timeline: TimelineEntry[];
  doubts: Doubt[];
  /** The latest stamp in the log, or 0. */
  lastActionAt: number;
}

const statuses: Record<Phase, MatchStatus> = {
  scheduled: 'scheduled',
  running: 'live',
  paused: 'live',
  break: 'halftime',
  finished: 'finished',
};

/** The same actions give the same match, in any order and with any repeats. */
export function foldMatch({ sheet, format, actions }: MatchLog): MatchState {
  const log = new Log(actions);
  const keeper = new Timekeeper(log, format);
  const timeline = buildTimeline(log, keeper, format);
  const tallied = tallyScore(timeline);
  const entered = enteredResult(timeline);
  if (entered) keeper.finish(entered.at);

  const { clock } = keeper;
  const periods = timePeriods(keeper.periods, timeline, clock, format);
  const result = entered?.action.result;
  return {
    sheet,
    format,
    actions: log.actions,
    score: result ? { us: result.us, them: result.them } : tallied,
    result,
    ...followLineup(timeline, startersOf(sheet), { format, periods }),
    status: statuses[clock.phase],
    clock,
    periods,
    timeline,
    doubts: findDoubts(timeline, log),
    lastActionAt: log.actions[log.actions.length - 1]?.createdAt ?? 0,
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

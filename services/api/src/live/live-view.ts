import { clockText, displaySeconds, type Clock } from '@gainline/shared/match/clock';
import { linkExpiresAt } from '@gainline/shared/match/live-link';
import { matchStateOf } from '@gainline/shared/match/match-state';
import type { Score, Side } from '@gainline/shared/match/scoring';
import { shirtOf } from '@gainline/shared/match/team-sheet';
import { phaseName, tapName } from '@gainline/shared/match/wording';
import { isAdult } from '@gainline/shared/people/age';
import { programOf } from '@gainline/shared/people/program';
import { teamIdsOf } from '@gainline/shared/people/squad';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { isOn } from '@gainline/shared/schedule/team-events';

const timeOf = (displayMs: number): string => clockText(displaySeconds({ displayMs }));

/** All that the public learns of a match. It holds no id, scorer, injury or name of anyone under 18. */
export interface LiveView {
  club: string;
  team: string;
  opponent: string;
  score: Score;
  status: 'scheduled' | 'live' | 'halftime' | 'finished' | 'cancelled';
  statusText: string;
  /** Null where the match was not timed. */
  clock: (Pick<Clock, 'displayMs' | 'since'> & { running: boolean }) | null;
  scores: { time: string; name: string; side: Side; score: Score }[];
  subs: { time: string; off: string | null; on: string | null }[];
  kickOff: number;
  lastHeardAt: number | null;
  expiresAt: number;
}

export function liveViewOf(rows: RowReader, matchId: string, now: number): LiveView | undefined {
  const match = rows.get('matches', matchId);
  const event = rows.get('events', matchId);
  const state = matchStateOf(rows, matchId);
  const program = programOf(rows);
  const team = event && rows.get('teams', event.teamId);
  if (!match || !event || !state || !team || !program) return undefined;

  const publicName = (playerId: string | undefined): string | null => {
    if (!playerId) return null;
    const shirt = shirtOf(state.sheet, playerId);
    const number = shirt ? `No. ${shirt}` : 'A player';
    const player = rows.get('players', playerId);
    const named =
      shirt &&
      player &&
      teamIdsOf(player).includes(team.id) &&
      isAdult(player, program.timeZone, now);
    return named ? `${number} ${player.name}` : number;
  };

  const { clock, status, lastActionAt } = state;
  const cancelled = !isOn(rows, event) && status === 'scheduled';
  const counting = state.timeline.filter(({ fault }) => !fault);
  const { displayMs, since, phase } = clock;
  return {
    club: program.name,
    team: team.name,
    opponent: match.opponent,
    score: state.score,
    status: cancelled ? 'cancelled' : status,
    statusText: cancelled ? 'Cancelled' : state.result?.walkover ? 'Walkover' : phaseName(clock),
    clock: state.periods.length > 0 ? { running: phase === 'running', displayMs, since } : null,
    scores: counting.flatMap(({ action, scoreAfter, displayMs }) =>
      scoreAfter
        ? { time: timeOf(displayMs), name: tapName(action), side: action.side, score: scoreAfter }
        : [],
    ),
    subs: counting.flatMap(({ action: { type, playerOffId, playerOnId }, displayMs }) =>
      type === 'sub'
        ? { time: timeOf(displayMs), off: publicName(playerOffId), on: publicName(playerOnId) }
        : [],
    ),
    kickOff: event.start,
    lastHeardAt: lastActionAt || null,
    expiresAt: linkExpiresAt(state, event),
  };
}

import { clockText, displaySeconds, type Clock } from '@gainline/shared/match/clock';
import { matchStateOf } from '@gainline/shared/match/match-state';
import type { Score } from '@gainline/shared/match/scoring';
import { shirtOf } from '@gainline/shared/match/team-sheet';
import { phaseName } from '@gainline/shared/match/wording';
import { isAdult } from '@gainline/shared/people/age';
import { programOf } from '@gainline/shared/people/program';
import type { RowReader } from '@gainline/shared/protocol/rows';

const LINGER_MS = 24 * 3_600_000;

/** All that the public learns of a match. It holds no ids, and no name of anyone under 18. */
export interface LiveView {
  team: string;
  opponent: string;
  score: Score;
  status: 'scheduled' | 'live' | 'halftime' | 'finished' | 'cancelled';
  statusText: string;
  clock: Pick<Clock, 'displayMs' | 'since'> & { running: boolean };
  subs: { time: string; off: string; on: string }[];
  kickOff: number;
  lastHeardAt: number | null;
  expiresAt: number;
}

export function liveViewOf(rows: RowReader, matchId: string, now: number): LiveView | undefined {
  const match = rows.get('matches', matchId);
  const event = rows.get('events', matchId);
  const state = matchStateOf(rows, matchId);
  const timeZone = programOf(rows)?.timeZone;
  const team = event && rows.get('teams', event.teamId);
  if (!match || !event || !state || !team || !timeZone) return undefined;

  const publicName = (playerId: string): string => {
    const shirt = shirtOf(state.sheet, playerId);
    const number = shirt ? `No. ${shirt}` : 'A player';
    const player = rows.get('players', playerId);
    const named = shirt && player?.teamId === team.id && isAdult(player.dob, timeZone, now);
    return named ? `${number} ${player.name}` : number;
  };

  const { clock, status, lastActionAt } = state;
  const cancelled = event.cancelled && status === 'scheduled';
  const over = status === 'finished' ? clock.since : Math.max(event.end, lastActionAt);
  return {
    team: team.name,
    opponent: match.opponent,
    score: state.score,
    status: cancelled ? 'cancelled' : status,
    statusText: cancelled ? 'Cancelled' : phaseName(clock),
    clock: { running: clock.phase === 'running', displayMs: clock.displayMs, since: clock.since },
    subs: state.timeline.flatMap((entry) => {
      const { playerOffId, playerOnId } = entry.action;
      if (entry.fault || !playerOffId || !playerOnId) return [];
      const time = clockText(displaySeconds(entry));
      return { time, off: publicName(playerOffId), on: publicName(playerOnId) };
    }),
    kickOff: event.start,
    lastHeardAt: lastActionAt || null,
    expiresAt: over + LINGER_MS,
  };
}

import type { RowReader } from '../protocol/rows';
import type { CalendarEvent } from '../schedule/event';
import { dayAfter, dayOf, instantAt } from '../schedule/local-time';
import { isOn } from '../schedule/team-events';
import { matchStateOf, type MatchState } from './match-state';

export interface Game {
  event: CalendarEvent;
  state: MatchState;
}

/** The team's matches on the day of this one, in order and including it. */
export function gamesOfDay(rows: RowReader, matchId: string): Game[] {
  const own = rows.get('events', matchId);
  if (!own) return [];
  const day = dayOf(own.start);
  const [from, to] = [instantAt(day, '00:00'), instantAt(dayAfter(day, 1), '00:00')];
  return rows
    .where('events', 'teamId', own.teamId)
    .filter(
      (event) => event.start >= from && event.start < to && (isOn(rows, event) || event === own),
    )
    .sort((a, b) => a.start - b.start)
    .flatMap((event) => {
      const state = matchStateOf(rows, event.id);
      return state ? { event, state } : [];
    });
}

/** Who has come off with a head injury in any of these games, up to that instant. */
export function headInjuredIn(games: readonly Game[], until = Infinity): string[] {
  const injuries = games.flatMap(({ state }) => state.injuries);
  const heads = injuries.filter(({ reason, at }) => reason === 'head' && at <= until);
  return [...new Set(heads.map(({ playerId }) => playerId))];
}

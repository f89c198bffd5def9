import { Refusal, type Command, type Write } from '../protocol/command';
import { derivedId } from '../protocol/derived-id';
import type { RowReader } from '../protocol/rows';
import { createEvent } from '../schedule/event-commands';
import { MINUTE_MS } from '../schedule/local-time';
import { matchDate } from '../welfare/selection';
import { statusOn } from '../welfare/status';
import { gamesOfDay, headInjuredIn, type Game } from './festival';
import { NO_SUCH_MATCH, stateIn } from './tap';

/** The team's next game of the same day that is still to be played. */
export function laterGame(rows: RowReader, matchId: string): Game | undefined {
  const games = gamesOfDay(rows, matchId);
  const after = games.slice(games.findIndex(({ event }) => event.id === matchId) + 1);
  return after.find(({ state }) => state.status !== 'finished');
}

/** Gives the next game this one's format and squad, less those who may not play again today. */
function squadWrite(rows: RowReader, matchId: string, nextId: string): Write {
  const { sheet, format } = stateIn({ rows }, matchId);
  const games = gamesOfDay(rows, matchId);
  const out = [...headInjuredIn(games), ...games.flatMap(({ state }) => state.sentOff)];
  const day = matchDate(rows, matchId);
  const fit = sheet.filter(
    ({ playerId }) => !out.includes(playerId) && !statusOn(rows, playerId, day),
  );
  const payload = { id: nextId, sheet: fit, format: rows.get('matches', nextId)?.format ?? format };
  return { table: 'matches', op: 'update', payload };
}

/** For a game that is already in the calendar. One that has its own team sheet keeps it. */
export function bringSquad(matchId: string, nextId: string): Command {
  return ({ rows }) =>
    stateIn({ rows }, nextId).sheet.length > 0 ? [] : [[squadWrite(rows, matchId, nextId)]];
}

/** The same on every phone, so two coaches who both add the next game record one match. */
export function nextGameId(rows: RowReader, matchId: string, opponent: string): string {
  const onToday = gamesOfDay(rows, matchId).map(({ event }) => event.id);
  let id = derivedId('nextGame', matchId, opponent.trim().toLowerCase());
  // One that has since been called off or moved to another day is not this game.
  while (rows.get('events', id) && !onToday.includes(id)) id = derivedId('nextGame', id);
  return id;
}

/** Adds a game that starts now, at the same ground. */
export function addNextGame(matchId: string, opponent: string): Command {
  return (context) => {
    const { rows, stamp } = context;
    const event = rows.get('events', matchId);
    const team = event && rows.get('teams', event.teamId);
    if (!event || !team) throw new Refusal(NO_SUCH_MATCH);
    const nextId = nextGameId(rows, matchId, opponent);
    if (rows.get('matches', nextId)) return [];

    const { periods, halfMinutes } = stateIn(context, matchId).format;
    const start = Math.max(stamp, event.start + MINUTE_MS);
    const fixture = createEvent({
      id: nextId,
      teamId: team.id,
      type: 'match',
      title: [...`${team.name} v ${opponent}`].slice(0, 60).join(''),
      opponent,
      start,
      end: start + periods * halfMinutes * MINUTE_MS,
      location: event.location,
      venue: event.venue,
    });
    return [[...fixture(context).flat(), squadWrite(rows, matchId, nextId)]];
  };
}

import type { MatchFormat } from '../people/team';
import { Refusal, type Command, type TapContext, type Write } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import { formatOf, type Match } from './match';
import { NO_SUCH_MATCH } from './tap';
import { shirtOf, startersOf, withPlayer, type SheetPlace, type TeamSheet } from './team-sheet';

/** Made on the phone from a random uuid, so the link works before any sync. */
function newSlug({ newId }: Pick<TapContext, 'newId'>): string {
  return newId().replaceAll('-', '');
}

/** The match that goes with a new match event. Put it after the event's insert, in its group. */
export function newMatchWrite(
  context: Pick<TapContext, 'newId'>,
  eventId: string,
  opponent: string,
): Write {
  const payload = { id: eventId, eventId, opponent, liveSlug: newSlug(context) };
  return { table: 'matches', op: 'insert', payload };
}

function matchIn(rows: RowReader, matchId: string): Match {
  const match = rows.get('matches', matchId);
  if (!match) throw new Refusal(NO_SUCH_MATCH);
  return match;
}

function editingSheet(
  matchId: string,
  edit: (sheet: TeamSheet, format: MatchFormat) => TeamSheet,
): Command {
  return ({ rows }) => {
    const match = matchIn(rows, matchId);
    const format = formatOf(rows, match);
    const sheet = [...edit(match.sheet, format)];
    if (sheet.length === match.sheet.length && sheet.every((p, i) => p === match.sheet[i]))
      return [];
    // A sheet picked before the format shrank can be over the limit, and must stay editable.
    const starters = startersOf(sheet).length;
    if (starters > Math.max(format.playersASide, startersOf(match.sheet).length)) {
      throw new Refusal(`Only ${format.playersASide} players can start this match.`);
    }
    return [[{ table: 'matches', op: 'update', payload: { id: matchId, sheet } }]];
  };
}

export function saveTeamSheet(matchId: string, sheet: TeamSheet): Command {
  return editingSheet(matchId, () => sheet);
}

export type SheetRole = 'starter' | 'bench' | 'out';

export function pickPlayer(matchId: string, playerId: string, role: SheetRole): Command {
  return editingSheet(matchId, (sheet, format) => {
    if (role === 'out') return sheet.filter((place) => place.playerId !== playerId);
    const starts = role === 'starter';
    const picked = sheet.some((place) => place.playerId === playerId && place.starts === starts);
    return picked ? sheet : withPlayer(sheet, playerId, starts, format);
  });
}

/** Whoever has that shirt takes this player's old one. */
export function changeShirt(matchId: string, playerId: string, shirt: number): Command {
  return editingSheet(matchId, (sheet) => {
    const old = shirtOf(sheet, playerId);
    if (old === undefined) throw new Refusal('That player is not on the team sheet.');
    return sheet.map((place) => {
      if (place.playerId === playerId) return { ...place, shirt };
      return place.shirt === shirt ? { ...place, shirt: old } : place;
    });
  });
}

/** The sheet of the team's latest earlier match that has one, less the players who have left. */
export function lastTeamSheet(
  rows: RowReader,
  matchId: string,
): { opponent: string; sheet: SheetPlace[] } | undefined {
  const event = rows.get('events', matchId);
  if (!event) return undefined;
  const last = rows
    .where('events', 'teamId', event.teamId)
    .filter((other) => other.start < event.start && !other.cancelled)
    .sort((a, b) => b.start - a.start)
    .map((other) => rows.get('matches', other.id))
    .find((match) => match?.sheet.length);
  const isInSquad = ({ playerId }: SheetPlace): boolean =>
    rows.get('players', playerId)?.archived === false;
  return last && { opponent: last.opponent, sheet: last.sheet.filter(isInSquad) };
}

/** Before its first action a match follows its team, so this sets the team's. Later, its own. */
export function setMatchFormat(matchId: string, format: MatchFormat): Command {
  return ({ rows }) => {
    const teamId = rows.get('events', matchId)?.teamId;
    return matchIn(rows, matchId).format || !teamId
      ? [[{ table: 'matches', op: 'update', payload: { id: matchId, format } }]]
      : [[{ table: 'teams', op: 'update', payload: { id: teamId, format } }]];
  };
}

/** The old link stops working once this reaches the server. */
export function replaceLiveLink(matchId: string): Command {
  return (context) => [
    [{ table: 'matches', op: 'update', payload: { id: matchId, liveSlug: newSlug(context) } }],
  ];
}

import { playerName, teamIdsOf } from '../people/squad';
import { changedFields } from '../protocol/changed-fields';
import { Refusal, type Command, type TapContext, type Write } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import { isOn } from '../schedule/team-events';
import { checkMayBePicked, matchDate } from '../welfare/selection';
import { statusOn } from '../welfare/status';
import type { WelfareRecord } from '../welfare/welfare-record';
import { clockText, displaySeconds } from './clock';
import type { MatchFormat } from './format';
import { foldMatch, type MatchState } from './match-state';
import { playersInRecord } from './player-lines';
import { bestSlot, slotsOf, type Slot } from './positions';
import { stateIn } from './tap';
import { freeShirt, shirtOf, startersOf, type SheetPlace, type TeamSheet } from './team-sheet';
import { entriesByTap } from './timeline';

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

/** What has been recorded must still be possible with the new sheet. */
function checkAgainstRecord(rows: RowReader, state: MatchState, sheet: TeamSheet): void {
  const nameOf = (playerId?: string): string => playerName(rows, playerId) ?? 'That player';
  for (const playerId of playersInRecord(state)) {
    if (shirtOf(state.sheet, playerId) && !shirtOf(sheet, playerId)) {
      throw new Refusal(
        `${nameOf(playerId)} is in this match’s timeline, so must stay on the sheet. Undo their subs, scores and cards first.`,
      );
    }
  }
  const after = entriesByTap(foldMatch({ ...state, sheet }).timeline);
  const broken = state.timeline.find(({ action, fault }) => !fault && after.get(action.id)?.fault);
  if (broken) {
    const time = clockText(displaySeconds(broken));
    throw new Refusal(
      `That would make the sub at ${time} impossible. Undo it in the timeline first.`,
    );
  }
}

/** Refuses a sheet that may not take the place of the match's present one. */
export function checkTeamSheet(rows: RowReader, matchId: string, sheet: TeamSheet): void {
  const state = stateIn({ rows }, matchId);
  const { sheet: old, format } = state;
  // A sheet picked before the format shrank can be over the limit, and must stay editable.
  if (startersOf(sheet).length > Math.max(format.playersASide, startersOf(old).length)) {
    throw new Refusal(`Only ${format.playersASide} players can start this match.`);
  }
  for (const { playerId, starts } of sheet) {
    const before = old.find((place) => place.playerId === playerId);
    if (!before || (starts && !before.starts)) checkMayBePicked(rows, matchId, playerId);
  }
  checkAgainstRecord(rows, state, sheet);
}

function editingSheet(
  matchId: string,
  edit: (sheet: TeamSheet, slots: Slot[], format: MatchFormat, rows: RowReader) => TeamSheet,
): Command {
  return ({ rows }) => {
    const { sheet: old, format } = stateIn({ rows }, matchId);
    const sheet = [...edit(old, slotsOf(old, format.playersASide), format, rows)];
    if (sheet.length === old.length && sheet.every((place, index) => place === old[index]))
      return [];
    checkTeamSheet(rows, matchId, sheet);
    return [[{ table: 'matches', op: 'update', payload: { id: matchId, sheet } }]];
  };
}

export function saveTeamSheet(matchId: string, sheet: TeamSheet): Command {
  return editingSheet(matchId, () => sheet);
}

const without = (sheet: TeamSheet, playerId: string): SheetPlace[] =>
  sheet.filter((place) => place.playerId !== playerId);

function starter(playerId: string, slot: number, shirt: number): SheetPlace {
  return { playerId, shirt, starts: true, ...(shirt !== slot && slot <= 15 && { slot }) };
}

export type SheetRole = 'starter' | 'bench' | 'out';

/** A starter gets the free slot that suits their position, and its shirt. */
export function pickPlayer(matchId: string, playerId: string, role: SheetRole): Command {
  return editingSheet(matchId, (sheet, slots, { playersASide }, rows) => {
    const others = without(sheet, playerId);
    const starts = role === 'starter';
    if (role === 'out') return others;
    if (sheet.some((place) => place.playerId === playerId && place.starts === starts)) return sheet;
    if (!starts)
      return [...others, { playerId, shirt: freeShirt(others, playersASide + 1), starts }];
    const slot =
      bestSlot(slots, rows.get('players', playerId)?.position)?.number ?? slots.length + 1;
    return [...others, starter(playerId, slot, freeShirt(others, slot))];
  });
}

/** Whoever had the slot takes this player's old place, or is left out if they had none. */
export function fillSlot(matchId: string, number: number, playerId: string): Command {
  return editingSheet(matchId, (sheet, slots) => {
    const holder = slots[number - 1]?.place;
    if (holder?.playerId === playerId) return sheet;
    const own = sheet.find((place) => place.playerId === playerId);
    const others = sheet.filter((place) => place !== holder && place !== own);
    const swapped = holder && own ? [{ ...own, playerId: holder.playerId }] : [];
    return [
      ...others,
      ...swapped,
      starter(playerId, number, holder?.shirt ?? freeShirt(others, number)),
    ];
  });
}

/** Whoever has that shirt takes this player's old one. Both keep their positions. */
export function changeShirt(matchId: string, playerId: string, shirt: number): Command {
  return editingSheet(matchId, (sheet, slots) => {
    const old = shirtOf(sheet, playerId);
    if (old === undefined) throw new Refusal('That player is not on the team sheet.');
    const wearing = (place: SheetPlace, number: number): SheetPlace => {
      const slot = slots.find((each) => each.place === place);
      return slot ? starter(place.playerId, slot.number, number) : { ...place, shirt: number };
    };
    return sheet.map((place) => {
      if (place.playerId === playerId) return wearing(place, shirt);
      return place.shirt === shirt ? wearing(place, old) : place;
    });
  });
}

/** The sheet of the team's latest earlier match that has one, less those who have left or are unavailable. */
export function lastTeamSheet(
  rows: RowReader,
  matchId: string,
): { opponent: string; sheet: SheetPlace[]; leftOut: WelfareRecord[] } | undefined {
  const event = rows.get('events', matchId);
  if (!event) return undefined;
  const last = rows
    .where('events', 'teamId', event.teamId)
    .filter((other) => other.start < event.start && isOn(rows, other))
    .sort((a, b) => b.start - a.start)
    .map((other) => rows.get('matches', other.id))
    .find((match) => match?.sheet.length);
  const isInSquad = ({ playerId }: SheetPlace): boolean => {
    const player = rows.get('players', playerId);
    return player?.archived === false && teamIdsOf(player).includes(event.teamId);
  };
  const day = matchDate(rows, matchId);
  const places = last?.sheet.filter(isInSquad) ?? [];
  const leftOut = places.flatMap(({ playerId }) => statusOn(rows, playerId, day) ?? []);
  const sheet = places.filter(({ playerId }) => !statusOn(rows, playerId, day));
  return last && { opponent: last.opponent, sheet, leftOut };
}

/**
 * It changes this match alone, unless it is also to be what the team's other fixtures start from.
 * `opened` is the format that the form began with. A colleague's change to the rest of it stays.
 */
export function setMatchFormat(
  matchId: string,
  edited: MatchFormat,
  { asTeamDefault = false, opened }: { asTeamDefault?: boolean; opened?: MatchFormat } = {},
): Command {
  return ({ rows }) => {
    const current = stateIn({ rows }, matchId).format;
    const seen = opened ?? current;
    const format = { ...current, ...changedFields(seen, edited) };
    const replacesUnseen = (Object.keys(format) as (keyof MatchFormat)[]).some(
      (field) => current[field] !== seen[field] && current[field] !== format[field],
    );
    const teamId = rows.get('events', matchId)?.teamId;
    const payload = { id: matchId, format };
    const writes: Write[] = [
      { table: 'matches', op: 'update', payload, opened: replacesUnseen ? null : undefined },
    ];
    if (asTeamDefault && teamId)
      writes.push({ table: 'teams', op: 'update', payload: { id: teamId, format } });
    return [writes];
  };
}

/** The old link stops working once this reaches the server. */
export function replaceLiveLink(matchId: string): Command {
  return (context) => [
    [{ table: 'matches', op: 'update', payload: { id: matchId, liveSlug: newSlug(context) } }],
  ];
}

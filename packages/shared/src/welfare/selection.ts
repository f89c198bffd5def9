import { matchStateOf } from '../match/match-state';
import { ADULT_AGE, ageOn } from '../people/age';
import { programDay } from '../people/player';
import { playerName } from '../people/squad';
import { Refusal } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import { activeSquadOf } from '../register/attendance';
import { recordsInForce, statusOn } from './status';
import { welfareLabels, type WelfareRecord } from './welfare-record';

export function matchDate(rows: RowReader, matchId: string): string {
  return programDay(rows, rows.get('events', matchId)?.start ?? 0);
}

/** A match that was brought forward may still have its old date in the calendar. */
export function dayPlayed(rows: RowReader, matchId: string): string {
  const firstPlay = matchStateOf(rows, matchId)?.timeline[0]?.at ?? Infinity;
  return programDay(rows, Math.min(rows.get('events', matchId)?.start ?? 0, firstPlay));
}

function refuse(rows: RowReader, playerId: string): never {
  const name = playerName(rows, playerId) ?? 'That player';
  throw new Refusal(`${name} is stood down, and cannot play until they have been cleared.`);
}

/** Once a match is over, whoever was hurt that day can still be put on its record. */
export function checkMayBePicked(rows: RowReader, matchId: string, playerId: string): void {
  const day = matchDate(rows, matchId);
  const bars = ({ kind, startedOn }: WelfareRecord): boolean =>
    kind === 'stoodDown' && (startedOn < day || matchStateOf(rows, matchId)?.status !== 'finished');
  if (recordsInForce(rows, playerId, day).some(bars)) refuse(rows, playerId);
}

export function checkMayComeOn(rows: RowReader, playerId: string, now: number): void {
  if (statusOn(rows, playerId, programDay(rows, now))?.kind === 'stoodDown') refuse(rows, playerId);
}

/** The stand-downs of the match's day that were known by that time, or date from an earlier day. */
function standDownsBy(
  rows: RowReader,
  matchId: string,
  playerId: string,
  time: number,
): WelfareRecord[] {
  const day = matchDate(rows, matchId);
  return recordsInForce(rows, playerId, day).filter(
    ({ kind, startedOn, createdAt }) =>
      kind === 'stoodDown' && (startedOn < day || createdAt < time),
  );
}

/** For a sub that is added afterwards, which may lie before the player's knock. */
export function checkMayHaveComeOn(
  rows: RowReader,
  matchId: string,
  playerId: string,
  time: number,
): void {
  if (standDownsBy(rows, matchId, playerId, time).length > 0) refuse(rows, playerId);
}

/** Most of an under-18 side are 18 by the spring, so it takes half of a side's own to be older. */
function isAdultSide(rows: RowReader, teamId: string, day: string): boolean {
  const own = activeSquadOf(rows, teamId).filter((player) => player.teamId === teamId);
  return (
    own.length > 0 && 2 * own.filter(({ dob }) => ageOn(day, dob) > ADULT_AGE).length >= own.length
  );
}

/** What a coach must be asked before picking this player, a sentence for each doubt. */
export function doubtsAbout(rows: RowReader, matchId: string, playerId: string): string[] {
  const [player, event] = [rows.get('players', playerId), rows.get('events', matchId)];
  if (!player || !event) return [];
  const day = matchDate(rows, matchId);
  const kinds = new Set(recordsInForce(rows, playerId, day).map(({ kind }) => kind));
  // No answer could allow it, and the pick itself says why.
  if (kinds.has('stoodDown')) return [];

  const doubts = [...kinds].map(
    (kind) => `${player.name} is ${welfareLabels[kind].toLowerCase()}.`,
  );
  const age = ageOn(day, player.dob);
  if (age < ADULT_AGE && isAdultSide(rows, event.teamId, day)) {
    doubts.push(
      `${player.name} is ${age}, and this is an adult side. Most unions must approve that first.`,
    );
  }
  return doubts;
}

/** The stand-downs that this match's team sheet or subs go against. */
export function breachesIn(rows: RowReader, matchId: string, playerId: string): WelfareRecord[] {
  if (rows.where('welfareRecords', 'playerId', playerId).length === 0) return [];
  const event = rows.get('events', matchId);
  const isPicked = rows.get('matches', matchId)?.sheet.some((place) => place.playerId === playerId);
  if (!event || !isPicked || event.cancelled) return [];

  const actions = rows.where('matchActions', 'matchId', matchId);
  // A knock during or after the match is no fault of its selection.
  const entries = [
    Math.min(event.start, ...actions.map(({ createdAt }) => createdAt)),
    ...actions.flatMap((it) => (it.playerOnId === playerId && !it.period ? it.createdAt : [])),
  ];
  return standDownsBy(rows, matchId, playerId, Math.max(...entries));
}

import { clockText, displaySeconds } from '@gainline/shared/match/clock';
import { shirtOf } from '@gainline/shared/match/team-sheet';
import type { TimelineEntry } from '@gainline/shared/match/timeline';
import { playName } from '@gainline/shared/match/wording';
import { playerName as nameOf } from '@gainline/shared/people/squad';
import type { MatchDay } from '@/hooks/match/use-match-day';

export function playerName({ rows }: MatchDay, playerId: string): string {
  return nameOf(rows, playerId) ?? 'Former player';
}

/** "7 Ellis Morgan". */
export function playerLabel(day: MatchDay, playerId: string): string {
  return [shirtOf(day.state.sheet, playerId), playerName(day, playerId)]
    .filter(Boolean)
    .join('\u00a0');
}

/** "7 Morgan". */
export function surnameLabel(day: MatchDay, playerId: string): string {
  return playerLabel(day, playerId).replace(/\u00a0.* /, '\u00a0');
}

/** "No. 7", for where there is little room. */
export function shirtLabel(day: MatchDay, playerId: string): string {
  const shirt = shirtOf(day.state.sheet, playerId);
  return shirt ? `No. ${shirt}` : playerName(day, playerId);
}

export function sideName(day: MatchDay, side: 'us' | 'them'): string {
  return side === 'us' ? 'Us' : day.match.opponent;
}

/** "No. 7", "No. 20 for No. 7" or "No. 7 off". It is empty where the play names nobody. */
export function playersText(day: MatchDay, entry: TimelineEntry, label = shirtLabel): string {
  const { type, playerOffId, playerOnId } = entry.action;
  if (type !== 'sub') return entry.playerId ? label(day, entry.playerId) : '';
  const [on, off] = [playerOnId, playerOffId].map((id) => id && label(day, id));
  if (on && off) return `${on} for ${off}`;
  return on ? `${on} on` : `${off} off`;
}

/** "Try · Us", "Yellow card · No. 7" or "Sub · No. 20 for No. 7". */
export function playTitle(day: MatchDay, entry: TimelineEntry, label = shirtLabel): string {
  const { type, side, result } = entry.action;
  const name = playName(day.state, entry);
  if (result) return `${name} · ${result.us}–${result.them}`;
  if (type === 'clock') return name;
  return `${name} · ${playersText(day, entry, label) || sideName(day, side)}`;
}

export function playTime(entry: TimelineEntry): string {
  return clockText(displaySeconds(entry));
}

/** Rounded up, so that it reaches 0:00 as the time runs out. */
export function countdownText(leftMs: number): string {
  return clockText(Math.ceil(leftMs / 1000));
}

export function needsText(minutes: number): string {
  return `needs ${minutes} more min`;
}

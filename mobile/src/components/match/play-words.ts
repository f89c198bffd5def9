import { clockText, displaySeconds } from '@gainline/shared/match/clock';
import { shirtOf } from '@gainline/shared/match/team-sheet';
import type { TimelineEntry } from '@gainline/shared/match/timeline';
import { playName } from '@gainline/shared/match/wording';
import type { MatchDay } from '@/hooks/match/use-match-day';

export function playerName({ players }: MatchDay, playerId: string): string {
  return players.find((player) => player.id === playerId)?.name ?? 'Former player';
}

/** "7 Ellis Morgan". */
export function playerLabel(day: MatchDay, playerId: string): string {
  return [shirtOf(day.state.sheet, playerId), playerName(day, playerId)]
    .filter(Boolean)
    .join('\u00a0');
}

/** "No. 7", for where there is little room. */
export function shirtLabel(day: MatchDay, playerId: string): string {
  const shirt = shirtOf(day.state.sheet, playerId);
  return shirt ? `No. ${shirt}` : playerName(day, playerId);
}

export function sideName(day: MatchDay, side: 'us' | 'them'): string {
  return side === 'us' ? 'Us' : day.match.opponent;
}

/** "Try · Us", "Yellow card · No. 7" or "Sub · No. 20 for No. 7". */
export function playTitle(day: MatchDay, entry: TimelineEntry, label = shirtLabel): string {
  const { type, side, playerOffId, playerOnId } = entry.action;
  if (type === 'clock') return playName(entry);
  const named = [playerOnId, playerOffId].flatMap((id) => (id ? label(day, id) : []));
  return `${playName(entry)} · ${named.join(' for ') || sideName(day, side)}`;
}

export function playTime(entry: TimelineEntry): string {
  return clockText(displaySeconds(entry));
}

/** Rounded up, so that it reaches 0:00 as the time runs out. */
export function countdownText(leftMs: number): string {
  return clockText(Math.ceil(leftMs / 1000));
}

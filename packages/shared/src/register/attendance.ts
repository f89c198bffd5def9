import type { Player } from '../people/player';
import { squadOf } from '../people/squad';
import type { RowReader } from '../protocol/rows';
import { isOn } from '../schedule/team-events';
import type { Register } from './register';

/** Whether each player who has been accounted for was there. */
export function presenceIn(register: Register | undefined): Map<string, boolean> {
  return new Map([
    ...(register?.roll ?? []).map((playerId) => [playerId, true] as const),
    ...(register?.marks ?? []).map(({ playerId, here }) => [playerId, here] as const),
  ]);
}

export function answerOf(register: Register | undefined, playerId: string): boolean | undefined {
  return register?.answers.find((answer) => answer.playerId === playerId)?.available;
}

/** The register's answers with this one in it. Null takes it out. */
export function withAnswer(
  { answers }: Register,
  playerId: string,
  available: boolean | null,
): Register['answers'] {
  const others = answers.filter((answer) => answer.playerId !== playerId);
  return available === null ? others : [...others, { playerId, available }];
}

export function activeSquadOf(rows: RowReader, teamId: string): Player[] {
  return squadOf(rows, teamId).filter(({ archived }) => !archived);
}

export interface Attendance {
  attended: number;
  /** The registers that account for the player. */
  of: number;
}

/** Over the chosen events of all the player's teams, bar those that were called off. */
export function attendanceOf(
  rows: RowReader,
  playerId: string,
  isCounted: (event: { start: number; teamId: string }) => boolean,
): Attendance {
  const naming = new Set([
    ...rows.where('registers', 'roll', playerId),
    ...rows.where('registers', 'marks', playerId),
  ]);
  const counted = [...naming].filter(({ eventId }) => {
    const event = rows.get('events', eventId);
    return event && isOn(rows, event) && isCounted(event);
  });
  const missed = counted.filter(({ marks }) =>
    marks.some((mark) => mark.playerId === playerId && !mark.here),
  );
  return { attended: counted.length - missed.length, of: counted.length };
}

export function percentOf({ attended, of }: Attendance): number | undefined {
  return of > 0 ? Math.round((100 * attended) / of) : undefined;
}

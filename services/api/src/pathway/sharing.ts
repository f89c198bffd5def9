import { NOT_SHARED } from '@gainline/shared/pathway/pathway';
import { isAdult } from '@gainline/shared/people/age';
import type { Player } from '@gainline/shared/people/player';
import { programOf } from '@gainline/shared/people/program';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { Problem } from '../http/problem';

/** The player, while their pathway is open to them. Age is checked whatever the flag says. */
export function sharedPlayer(rows: RowReader, playerId: string, now: number): Player | undefined {
  const [player, program] = [rows.get('players', playerId), programOf(rows)];
  if (!player?.pathwayShared || player.archived || !program) return undefined;
  return isAdult(player, program.timeZone, now) ? player : undefined;
}

export function requireShared(rows: RowReader, playerId: string, now: number): Player {
  const player = sharedPlayer(rows, playerId, now);
  if (!player) throw new Problem(403, NOT_SHARED, 'Not shared');
  return player;
}

import type { Goal } from '@gainline/shared/pathway/goal';
import { dayIn } from '@gainline/shared/people/age';
import { programOf } from '@gainline/shared/people/program';
import { goalsOf } from '@gainline/shared/progress/goals';
import { progressAt, type Progress } from '@gainline/shared/progress/record';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { identityLine } from '@/components/players/identity-line';

export interface Report extends Progress {
  programName: string;
  playerName: string;
  identity: string;
  sealedByName: string | undefined;
  /** What the player is working on now. */
  goals: Goal[];
  /** The seal was made on this device and the server has yet to accept it. */
  pending: boolean;
}

export function reportOf(rows: RowReader, sealId: string, pending: boolean): Report | undefined {
  const seal = rows.get('seals', sealId);
  const progress = seal && progressAt(rows, seal);
  const player = seal && rows.get('players', seal.playerId);
  const program = programOf(rows);
  if (!progress || !player || !program) return undefined;

  const teamName = rows.get('windows', sealId)?.teamName;
  const closedOn = dayIn(program.timeZone, progress.seal.closedAt);
  return {
    ...progress,
    pending,
    goals: goalsOf(rows, player.id).filter(({ status }) => status === 'active'),
    programName: program.name,
    playerName: player.name,
    identity: identityLine(player, teamName ? { name: teamName } : undefined, closedOn),
    sealedByName: rows.get('users', seal.sealedBy)?.name,
  };
}

import type { Seal } from '../evaluation/seal';
import { mean } from '../evaluation/statistics';
import type { RowReader } from '../protocol/rows';
import type { Pillar } from '../standard/pillar';
import { standardOf } from '../standard/standard';

/** An evaluation dates from when its scoring closed, however long it then waited for its seal. */
export interface DatedSeal extends Seal {
  closedAt: number;
}

export function dated(rows: RowReader, seal: Seal): DatedSeal {
  return { ...seal, closedAt: rows.get('windows', seal.id)?.closesAt ?? seal.sealedAt };
}

/** A player's seals, newest first. */
export function sealsOf(rows: RowReader, playerId: string): DatedSeal[] {
  return rows
    .where('seals', 'playerId', playerId)
    .map((seal) => dated(rows, seal))
    .sort((a, b) => b.closedAt - a.closedAt || b.sealedAt - a.sealedAt || a.id.localeCompare(b.id));
}

export function pillarAverage({ finalBands }: Seal): number {
  return mean(Object.values(finalBands));
}

/** A seal in the words of the Standard that it was scored on, with the seal before it. */
export interface Progress {
  seal: DatedSeal;
  earlier: DatedSeal | undefined;
  pillars: Pillar[];
}

export function progressAt(rows: RowReader, seal: Seal): Progress | undefined {
  const seals = sealsOf(rows, seal.playerId);
  const earlier = seals[seals.findIndex(({ id }) => id === seal.id) + 1];
  const pillars = standardOf(rows, seal.standardVersion)?.pillars;
  return pillars && { seal: dated(rows, seal), earlier, pillars };
}

import type { Seal } from '../evaluation/seal';
import { mean } from '../evaluation/statistics';
import type { RowReader } from '../protocol/rows';
import type { Pillar } from '../standard/pillar';
import { standardOf } from '../standard/standard';

/** A player's seals, newest first. */
export function sealsOf(rows: RowReader, playerId: string): Seal[] {
  return [...rows.where('seals', 'playerId', playerId)].sort(
    (a, b) => b.sealedAt - a.sealedAt || a.id.localeCompare(b.id),
  );
}

export function pillarAverage({ finalBands }: Seal): number {
  return mean(Object.values(finalBands));
}

/** A seal in the words of the Standard that it was scored on, with the seal before it. */
export interface Progress {
  seal: Seal;
  earlier: Seal | undefined;
  pillars: Pillar[];
}

export function progressAt(rows: RowReader, seal: Seal): Progress | undefined {
  const seals = sealsOf(rows, seal.playerId);
  const earlier = seals[seals.findIndex(({ id }) => id === seal.id) + 1];
  const pillars = standardOf(rows, seal.standardVersion)?.pillars;
  return pillars && { seal, earlier, pillars };
}

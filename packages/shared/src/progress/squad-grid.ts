import { meanBand } from '../evaluation/band-means';
import type { Seal } from '../evaluation/seal';
import type { Player } from '../people/player';
import { byName } from '../people/player-search';
import type { RowReader } from '../protocol/rows';
import { pillarAverage, sealsOf } from './record';

export interface GridLine {
  player: Player;
  latest: Seal | undefined;
}

/** A pillar's key never starts with an underscore, so these cannot be mistaken for one. */
export const BY_NAME = '_name';
export const BY_AVERAGE = '_average';

/** A team's players with their latest seals. Bands sort highest first, and the unscored last. */
export function squadGrid(rows: RowReader, teamId: string, sortBy: string): GridLine[] {
  const rank = ({ latest }: GridLine): number => {
    if (!latest || sortBy === BY_NAME) return 0;
    return sortBy === BY_AVERAGE ? pillarAverage(latest) : (latest.finalBands[sortBy] ?? 0);
  };
  return rows
    .where('players', 'teamId', teamId)
    .filter(({ archived }) => !archived)
    .map((player) => ({ player, latest: sealsOf(rows, player.id)[0] }))
    .sort((a, b) => rank(b) - rank(a) || byName(a.player, b.player));
}

export function squadMean(lines: readonly GridLine[], pillarKey: string): number | null {
  return meanBand(lines.map(({ latest }) => latest?.finalBands[pillarKey]));
}

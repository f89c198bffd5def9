import { meanBand } from '../evaluation/band-means';
import type { Seal } from '../evaluation/seal';
import type { Player } from '../people/player';
import { byName } from '../people/player-search';
import { squadOf } from '../people/squad';
import type { RowReader } from '../protocol/rows';
import type { Pillar } from '../standard/pillar';
import { currentStandard } from '../standard/standard';
import { pillarAverage, sealsOf } from './record';

export interface GridLine {
  player: Player;
  latest: Seal | undefined;
  earlier: Seal | undefined;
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
  return squadOf(rows, teamId)
    .filter(({ archived }) => !archived)
    .map((player) => {
      const [latest, earlier] = sealsOf(rows, player.id);
      return { player, latest, earlier };
    })
    .sort((a, b) => rank(b) - rank(a) || byName(a.player, b.player));
}

export function squadMean(lines: readonly GridLine[], pillarKey: string): number | null {
  return meanBand(lines.map(({ latest }) => latest?.finalBands[pillarKey]));
}

/** Bands that the player gained on a pillar since their evaluation before. */
export function changeOn({ latest, earlier }: GridLine, pillarKey: string): number | undefined {
  const [now, before] = [latest?.finalBands[pillarKey], earlier?.finalBands[pillarKey]];
  return now && before && now - before;
}

/** Over the players who have two evaluations, so that a newcomer does not read as a fall. */
export function squadChange(lines: readonly GridLine[], pillarKey: string): number | null {
  return meanBand(lines.map((line) => changeOn(line, pillarKey)));
}

export interface WeakestPillar {
  pillar: Pillar;
  mean: number;
  lowestBand: number;
  /** Those in the lowest band that anyone has on it. */
  players: Player[];
}

/** The pillar with the lowest mean over a squad's latest seals, once there are any. */
export function weakestPillar(rows: RowReader, teamId: string): WeakestPillar | undefined {
  const lines = squadGrid(rows, teamId, BY_NAME);
  const [weakest] = (currentStandard(rows)?.pillars ?? [])
    .flatMap((pillar) => {
      const mean = squadMean(lines, pillar.key);
      return mean === null ? [] : { pillar, mean };
    })
    .sort((a, b) => a.mean - b.mean);
  if (!weakest) return undefined;

  const bandOf = ({ latest }: GridLine) => latest?.finalBands[weakest.pillar.key] ?? Infinity;
  const lowestBand = Math.min(...lines.map(bandOf));
  const players = lines.filter((line) => bandOf(line) === lowestBand).map(({ player }) => player);
  return { ...weakest, lowestBand, players };
}

import { mean, sum } from './statistics';

/**
 * Krippendorff's alpha for ordinal ratings: 1 is full agreement and 0 is what chance would give.
 * A unit holds the ratings that one thing received, and counts only if it has two or more.
 * Null when those ratings never vary, since chance would then agree fully too.
 */
export function ordinalAlpha(units: number[][]): number | null {
  const pairable = units.filter((unit) => unit.length > 1);
  const sorted = pairable.flat().sort((a, b) => a - b);
  if (sorted[0] === sorted.at(-1)) return null;

  // The ordinal distance between two values is the squared gap between their mid-ranks.
  const midRanks = new Map(
    [...new Set(sorted)].map((value) => [
      value,
      (sorted.indexOf(value) + sorted.lastIndexOf(value)) / 2,
    ]),
  );
  const disagreement = (values: number[]): number =>
    values.length * sampleVariance(values.map((value) => midRanks.get(value)!));

  return 1 - sum(pairable.map(disagreement)) / disagreement(sorted);
}

function sampleVariance(values: number[]): number {
  const centre = mean(values);
  return sum(values.map((value) => (value - centre) ** 2)) / (values.length - 1);
}

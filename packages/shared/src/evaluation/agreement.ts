import { groupBy } from '../collections/group-by';
import { ordinalAlpha } from './ordinal-alpha';
import { WIDE_GAP } from './review';
import { mean } from './statistics';

/** One coach's submitted band for one player on one pillar. "Not observed" is no rating. */
export interface Rating {
  coachId: string;
  playerId: string;
  pillarKey: string;
  band: number;
}

export interface PillarAgreement {
  pillarKey: string;
  /** How many bands apart two coaches are on the same player, on average. */
  meanGap: number;
  players: number;
  /** Players on whom the staff were two or more bands apart. */
  wideGaps: number;
  words: string;
}

export interface CoachLeaning {
  coachId: string;
  /** Bands above (+) or below (−) the others' mean. Null with too few bands in common. */
  offset: number | null;
  comparisons: number;
  words: string;
}

interface Verdict {
  level: 'strong' | 'fair' | 'weak' | 'narrow';
  headline: string;
  words: string;
}

export type Agreement =
  | { kind: 'too-little-data'; words: string }
  | (Verdict & {
      kind: 'measured';
      /** Null when everyone gave the same band everywhere. */
      alpha: number | null;
      players: number;
      /** The pillar that the staff read most differently comes first. */
      pillars: PillarAgreement[];
      /** The most generous coach comes first. */
      coaches: CoachLeaning[];
    });

const MIN_PLAYERS = 5;
const MIN_UNITS = 20;
const MIN_COMPARISONS = 10;
const NOTICEABLE_OFFSET = 0.25;
const SLIGHT_GAP = 0.2;
// Krippendorff's thresholds for reliable and for tentative conclusions.
const STRONG_ALPHA = 0.8;
const FAIR_ALPHA = 0.667;

/** What two or more coaches gave the same player on the same pillar. */
type Unit = Rating[];

/** Describes how alike the staff scored a round. It adjusts no score. */
export function measureAgreement(ratings: Rating[]): Agreement {
  const units = [
    ...groupBy(ratings, (rating) => `${rating.playerId} ${rating.pillarKey}`).values(),
  ].filter((unit) => unit.length > 1);
  const players = new Set(units.flat().map(({ playerId }) => playerId)).size;
  if (players < MIN_PLAYERS || units.length < MIN_UNITS) {
    return { kind: 'too-little-data', words: explainShortfall(players) };
  }

  const alpha = ordinalAlpha(units.map(bandsOf));
  const coachIds = [...new Set(ratings.map(({ coachId }) => coachId))].sort();
  return {
    kind: 'measured',
    alpha,
    players,
    ...verdictOn(alpha, mean(units.map(meanGapIn))),
    pillars: [...groupBy(units, (unit) => unit[0]!.pillarKey)]
      .map(([pillarKey, ofPillar]) => comparePillar(pillarKey, ofPillar))
      .sort((a, b) => b.meanGap - a.meanGap || a.pillarKey.localeCompare(b.pillarKey)),
    coaches: coachIds
      .map((coachId) => compareCoach(coachId, units))
      .sort((a, b) => (b.offset ?? -Infinity) - (a.offset ?? -Infinity) || 0),
  };
}

function explainShortfall(players: number): string {
  return players < MIN_PLAYERS
    ? `Too few scores to measure agreement. It takes ${MIN_PLAYERS} players scored by two or more coaches, and this round has ${players}.`
    : 'Too few scores to measure agreement. Too many pillars were seen by only one coach, or by none.';
}

function verdictOn(alpha: number | null, meanGap: number): Verdict {
  if (alpha === null) {
    return {
      level: 'narrow',
      headline: 'The same band throughout',
      words:
        'The staff gave one band to every player on every pillar, so the scores cannot show whether they read the Standard alike.',
    };
  }
  if (alpha >= STRONG_ALPHA) {
    return {
      level: 'strong',
      headline: 'Strong agreement',
      words: 'The staff read the Standard alike. A band means much the same whoever gave it.',
    };
  }
  if (alpha >= FAIR_ALPHA) {
    return {
      level: 'fair',
      headline: 'Fair agreement',
      words:
        'The staff mostly read the Standard alike. Talk through the pillars where they differ.',
    };
  }
  // Alpha is low when nearly all bands are the same, however seldom the staff differ.
  if (meanGap < SLIGHT_GAP) {
    return {
      level: 'narrow',
      headline: 'Close, on a narrow range',
      words:
        'The staff seldom differed, but nearly every score was the same band, so the scores say little about how they tell players apart.',
    };
  }
  return {
    level: 'weak',
    headline: 'Low agreement',
    words:
      'A band depends a good deal on who gave it. Read the descriptors together and score a few players as a group before the next round.',
  };
}

function comparePillar(pillarKey: string, units: Unit[]): PillarAgreement {
  const meanGap = tidy(mean(units.map(meanGapIn)));
  const wideGaps = units.filter((unit) => Math.max(...gapsIn(unit)) >= WIDE_GAP).length;
  const average =
    meanGap === 0
      ? 'The staff gave the same bands.'
      : `${Math.max(meanGap, 0.1).toFixed(1)} bands apart on average.`;
  const wide = wideGaps > 0 ? ` Two or more apart on ${wideGaps} of ${units.length} players.` : '';
  return { pillarKey, meanGap, players: units.length, wideGaps, words: average + wide };
}

function compareCoach(coachId: string, units: Unit[]): CoachLeaning {
  const offsets = units.flatMap((unit) => {
    const own = unit.find((rating) => rating.coachId === coachId);
    return own ? [own.band - mean(bandsOf(unit.filter((rating) => rating !== own)))] : [];
  });
  const offset = offsets.length < MIN_COMPARISONS ? null : tidy(mean(offsets));
  return { coachId, offset, comparisons: offsets.length, words: describeOffset(offset) };
}

function describeOffset(offset: number | null): string {
  if (offset === null) return 'Too few scores in common with the others to compare.';
  const distance = Math.abs(offset);
  if (distance < NOTICEABLE_OFFSET) return 'Scores in line with the others on average.';
  return `Scores ${distance.toFixed(1)} bands ${offset > 0 ? 'above' : 'below'} the others on average.`;
}

const bandsOf = (unit: Unit): number[] => unit.map(({ band }) => band);

const gapsIn = (unit: Unit): number[] =>
  unit.flatMap((one, index) => unit.slice(index + 1).map(({ band }) => Math.abs(one.band - band)));

const meanGapIn = (unit: Unit): number => mean(gapsIn(unit));

/** Drops floating-point dust, which would let the order of the ratings break a tie. */
const tidy = (value: number): number => Math.round(value * 1e6) / 1e6 || 0;

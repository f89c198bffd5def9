export const sides = ['us', 'them'] as const;
export type Side = (typeof sides)[number];
export type Score = Record<Side, number>;

export const scoreTypes = ['try', 'conversion', 'penalty', 'dropGoal', 'penaltyTry'] as const;
export type ScoreType = (typeof scoreTypes)[number];

export const kickTypes = ['conversion', 'penalty', 'dropGoal'] as const;
export type KickType = (typeof kickTypes)[number];

export const cardTypes = ['yellowCard', 'redCard'] as const;
export type CardType = (typeof cardTypes)[number];

export const points: Record<ScoreType, number> = {
  try: 5,
  conversion: 2,
  penalty: 3,
  dropGoal: 3,
  penaltyTry: 7,
};

export function isScore(type: string): type is ScoreType {
  return type in points;
}

export function isCard(type: string): type is CardType {
  return type === 'yellowCard' || type === 'redCard';
}

export function isKick(type: string): type is KickType {
  return (kickTypes as readonly string[]).includes(type);
}

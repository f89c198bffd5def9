import { z } from 'zod';

function between(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const periodCounts = [1, 2, 4] as const;

/** Four quarters, and as many periods of extra time. */
export const MAX_PERIODS = 8;

/** The defaults fill in formats stored before 0.3. */
export const matchFormatSchema = z.object({
  playersASide: between(4, 15),
  periods: z.literal(periodCounts).default(2),
  /** The length of each period, be it a half, a quarter or the whole game. */
  halfMinutes: between(1, 60),
  /** The length of a period of extra time, or 0 where there is none. */
  extraTimeMinutes: between(0, 20).default(10),
  sinBinMinutes: between(1, 20),
  /** After this long a player who was sent off may be replaced, or 0 for never. */
  redCardMinutes: between(0, 40).default(0),
  kicks: z.boolean().default(true),
  halfGameRule: z.boolean().default(false),
});
export type MatchFormat = z.infer<typeof matchFormatSchema>;

export const defaultMatchFormat: MatchFormat = {
  playersASide: 15,
  periods: 2,
  halfMinutes: 40,
  extraTimeMinutes: 10,
  sinBinMinutes: 10,
  redCardMinutes: 0,
  kicks: true,
  halfGameRule: false,
};

function shortSided(playersASide: number, halfMinutes: number): MatchFormat {
  const changes = { playersASide, halfMinutes, extraTimeMinutes: 5, sinBinMinutes: 2 };
  return { ...defaultMatchFormat, ...changes };
}

function ageGrade(playersASide: number, halfMinutes: number, sinBinMinutes = 5): MatchFormat {
  const changes = { playersASide, halfMinutes, sinBinMinutes, kicks: playersASide === 15 };
  return { ...defaultMatchFormat, ...changes, extraTimeMinutes: 0, halfGameRule: true };
}

/** Starting points to edit. The age grades follow England's, and other unions differ. */
export const formatPresets: Record<string, MatchFormat> = {
  XVs: defaultMatchFormat,
  Tens: shortSided(10, 10),
  Sevens: shortSided(7, 7),
  U7: ageGrade(4, 10),
  U8: ageGrade(6, 10),
  U9: ageGrade(7, 15),
  U10: ageGrade(8, 15),
  U11: ageGrade(9, 20),
  U12: ageGrade(12, 20),
  U13: ageGrade(13, 25),
  U14: ageGrade(15, 25),
  U15: ageGrade(15, 30, 6),
  'U16 to U18': ageGrade(15, 35, 7),
};

export function periodLengthMs(format: MatchFormat, period: number): number {
  return (period > format.periods ? format.extraTimeMinutes : format.halfMinutes) * 60_000;
}

/** What the clock shows as the period starts, however long the earlier ones ran. */
export function periodStartMs(format: MatchFormat, period: number): number {
  const regular = Math.min(period - 1, format.periods);
  const extra = period - 1 - regular;
  return (regular * format.halfMinutes + extra * format.extraTimeMinutes) * 60_000;
}

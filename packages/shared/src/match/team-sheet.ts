import { z } from 'zod';
import { id } from '../protocol/fields';

export const MAX_SHEET_PLAYERS = 60;

const SHIRT_RANGE = 'Enter a shirt number from 1 to 99.';
export const shirtSchema = z.int(SHIRT_RANGE).min(1, SHIRT_RANGE).max(99, SHIRT_RANGE);

const placeSchema = z.object({
  playerId: id,
  shirt: shirtSchema,
  starts: z.boolean(),
  /** A starter's place in the side, where that is not their shirt number. */
  slot: z.int().min(1).max(15).optional(),
});
export type SheetPlace = z.infer<typeof placeSchema>;

const allDiffer = (values: unknown[]): boolean => new Set(values).size === values.length;

export const teamSheetSchema = z
  .array(placeSchema)
  .max(MAX_SHEET_PLAYERS, `A team sheet holds at most ${MAX_SHEET_PLAYERS} players.`)
  .refine(
    (sheet) => allDiffer(sheet.map((place) => place.playerId)),
    'A player is on the team sheet twice.',
  )
  .refine(
    (sheet) => allDiffer(sheet.map((place) => place.shirt)),
    'Two players have the same shirt number.',
  );
export type TeamSheet = readonly SheetPlace[];

export function startersOf(sheet: TeamSheet): string[] {
  return sheet.filter((place) => place.starts).map((place) => place.playerId);
}

export function shirtOf(sheet: TeamSheet, playerId: string | undefined): number | undefined {
  return sheet.find((place) => place.playerId === playerId)?.shirt;
}

/** The lowest shirt from `first` on that nobody wears. */
export function freeShirt(sheet: TeamSheet, first: number): number {
  let shirt = first;
  while (sheet.some((place) => place.shirt === shirt)) shirt = (shirt % 99) + 1;
  return shirt;
}

/** Two offline coaches can give out one shirt. Whoever got it second takes the next that is free. */
export function withDistinctShirts(sheet: SheetPlace[]): SheetPlace[] {
  const taken = new Set(sheet.map(({ shirt }) => shirt));
  return sheet.map((place, index) => {
    if (sheet.findIndex(({ shirt }) => shirt === place.shirt) === index) return place;
    let { shirt } = place;
    while (taken.has(shirt)) shirt = (shirt % 99) + 1;
    taken.add(shirt);
    return { ...place, shirt };
  });
}

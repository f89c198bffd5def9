import { z } from 'zod';
import { record, text } from '../protocol/fields';
import { MAX_SUB_ATTRIBUTES, PILLAR_COUNT, type Pillar } from '../standard/pillar';

export const NOT_OBSERVED = 'notObserved';

export const bandLevel = z.int().min(1).max(5);

export const COMMENT_LIMIT = 2000;

/** Something kept for each pillar or sub-attribute, by its key in the standard. */
export function byKey<Value extends z.ZodType>(value: Value): z.ZodRecord<z.ZodString, Value> {
  return record(z.string().max(40), value, PILLAR_COUNT * MAX_SUB_ATTRIBUTES);
}

/** One coach's view of one player. */
export const scoreSheetSchema = z.object({
  pillars: byKey(z.union([bandLevel, z.literal(NOT_OBSERVED)])),
  subAttributes: byKey(bandLevel),
  pillarComments: byKey(text(COMMENT_LIMIT)),
  comment: text(COMMENT_LIMIT),
});
export type ScoreSheet = z.infer<typeof scoreSheetSchema>;

export const blankSheet: ScoreSheet = {
  pillars: {},
  subAttributes: {},
  pillarComments: {},
  comment: '',
};

export function unscoredPillars(sheet: ScoreSheet, pillars: readonly Pillar[]): Pillar[] {
  return pillars.filter(({ key }) => !Object.hasOwn(sheet.pillars, key));
}

export function fitsStandard(sheet: ScoreSheet, pillars: readonly Pillar[]): boolean {
  const pillarKeys = new Set(pillars.map(({ key }) => key));
  const subKeys = new Set(pillars.flatMap((pillar) => pillar.subAttributes.map(({ key }) => key)));
  return (
    Object.keys({ ...sheet.pillars, ...sheet.pillarComments }).every((key) =>
      pillarKeys.has(key),
    ) && Object.keys(sheet.subAttributes).every((key) => subKeys.has(key))
  );
}

import { z } from 'zod';
import { requiredText } from '../protocol/fields';

export const PILLAR_COUNT = 6;
export const BAND_COUNT = 5;
export const MAX_SUB_ATTRIBUTES = 8;
export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 30;
export const MAX_DESCRIPTOR_LENGTH = 400;

export const keySchema = z
  .string()
  .regex(
    /^[a-z][a-z0-9-]{0,39}$/,
    'A key starts with a letter and has up to 40 lower-case letters, digits and hyphens.',
  );

const countsUpFromOne = (numbers: number[]): boolean =>
  numbers.every((number, index) => number === index + 1);

export const bandSchema = z.object({
  level: z.int().min(1).max(BAND_COUNT),
  label: requiredText(MAX_LABEL_LENGTH, 'Give the band a label.'),
  descriptor: requiredText(MAX_DESCRIPTOR_LENGTH, 'Describe what a coach sees at this band.'),
});

const FIVE_BANDS = 'There must be five bands, in order from 1 to 5.';
const SIX_PILLARS = 'The Standard must have six pillars, in order from 1 to 6.';

const bandsSchema = z
  .array(bandSchema)
  .max(BAND_COUNT, FIVE_BANDS)
  .refine(
    (bands) => bands.length === BAND_COUNT && countsUpFromOne(bands.map(({ level }) => level)),
    FIVE_BANDS,
  );

export const subAttributeSchema = z.object({
  key: keySchema,
  pillarKey: keySchema,
  name: requiredText(MAX_NAME_LENGTH, 'Give the sub-attribute a name.'),
  bands: bandsSchema,
});

export const pillarSchema = z
  .object({
    key: keySchema,
    name: requiredText(MAX_NAME_LENGTH, 'Give the pillar a name.'),
    order: z.int().min(1).max(PILLAR_COUNT),
    bands: bandsSchema,
    subAttributes: z
      .array(subAttributeSchema)
      .max(MAX_SUB_ATTRIBUTES, `A pillar can have at most ${MAX_SUB_ATTRIBUTES} sub-attributes.`),
  })
  .refine(({ key, subAttributes }) => subAttributes.every(({ pillarKey }) => pillarKey === key), {
    message: 'A sub-attribute must belong to the pillar that lists it.',
    path: ['subAttributes'],
  });

/** Keys are unique across pillars and sub-attributes together, so a key alone names a rubric. */
export const pillarsSchema = z
  .array(pillarSchema)
  .max(PILLAR_COUNT, SIX_PILLARS)
  .refine(
    (pillars) =>
      pillars.length === PILLAR_COUNT && countsUpFromOne(pillars.map(({ order }) => order)),
    SIX_PILLARS,
  )
  .superRefine((pillars, context) => {
    const taken = new Set<string>();
    const claim = (key: string, path: (string | number)[]): void => {
      if (taken.has(key)) {
        context.addIssue({ code: 'custom', path, message: `The key "${key}" is used twice.` });
      }
      taken.add(key);
    };
    pillars.forEach((pillar, pillarIndex) => {
      claim(pillar.key, [pillarIndex, 'key']);
      pillar.subAttributes.forEach(({ key }, index) =>
        claim(key, [pillarIndex, 'subAttributes', index, 'key']),
      );
    });
  });

export type Band = z.infer<typeof bandSchema>;
export type SubAttribute = z.infer<typeof subAttributeSchema>;
export type Pillar = z.infer<typeof pillarSchema>;

import { z } from 'zod';
import { pillarsSchema } from './pillar';

/** Checked on publishing only, since a stored version can never be corrected. */
export const publishablePillarsSchema = pillarsSchema.superRefine((pillars, context) => {
  const refuseRepeats = (rubrics: { name: string }[], path: PropertyKey[], message: string) => {
    const names = rubrics.map(({ name }) => name.trim().toLowerCase());
    for (const [index, name] of names.entries()) {
      if (name && names.indexOf(name) < index) {
        context.addIssue({ code: 'custom', path: [...path, index, 'name'], message });
      }
    }
  };
  refuseRepeats(pillars, [], 'Another pillar has this name.');
  for (const [index, { subAttributes }] of pillars.entries()) {
    refuseRepeats(subAttributes, [index, 'subAttributes'], 'This pillar has another of this name.');
  }
});

/** An admin's edited Standard, with the version that the editing started from. */
export const publicationSchema = z.object({
  basedOn: z.int().min(1),
  pillars: publishablePillarsSchema,
});

export const publishedSchema = z.object({ version: z.int() });

import { z } from 'zod';
import { id, requiredText } from '../protocol/fields';
import type { RowReader } from '../protocol/rows';
import type { Table } from '../protocol/table';

export const programColours = [
  'green',
  'navy',
  'blue',
  'teal',
  'purple',
  'maroon',
  'red',
  'amber',
  'black',
] as const;
export type ProgramColour = (typeof programColours)[number];

const DAYS_RANGE = 'Enter a whole number from 1 to 365.';
const days = z.int(DAYS_RANGE).min(1, DAYS_RANGE).max(365, DAYS_RANGE);

/** The least days from a suspected concussion to each stage of the return. */
export const standDownDaysSchema = z
  .object({ nonContact: days, contact: days, play: days })
  .refine(
    ({ nonContact, contact, play }) => nonContact <= contact && contact <= play,
    'Each stage must come no sooner than the one before it.',
  );
export type StandDownDays = z.infer<typeof standDownDaysSchema>;

export const programSchema = z.object({
  id,
  name: requiredText(80, 'Enter the name of your program.'),
  timeZone: z.string().max(64),
  standardVersion: z.int().min(1),
  demo: z.boolean(),
  colour: z.enum(programColours).optional(),
  standDownDays: standDownDaysSchema.optional(),
});
export type Program = z.infer<typeof programSchema>;

export const programs = {
  row: programSchema,
  version: 2,
  references: {},
  scope: { program: true },
  merge: [],
  wording: { noun: 'Program' },
} satisfies Table<Program>;

export function programOf(rows: RowReader): Program | undefined {
  return rows.all('programs')[0];
}

declare module '../protocol/rows' {
  interface RowTypes {
    programs: Program;
  }
}

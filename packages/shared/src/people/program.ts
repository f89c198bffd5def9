import { z } from 'zod';
import { id, requiredText } from '../protocol/fields';
import type { RowReader } from '../protocol/rows';
import type { Table } from '../protocol/table';

export const programSchema = z.object({
  id,
  name: requiredText(80, 'Enter the name of your program.'),
  timeZone: z.string().max(64),
  standardVersion: z.int().min(1),
  demo: z.boolean(),
});
export type Program = z.infer<typeof programSchema>;

export const programs = {
  row: programSchema,
  version: 1,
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

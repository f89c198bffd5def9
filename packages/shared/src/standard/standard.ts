import { z } from 'zod';
import { programOf } from '../people/program';
import { id, instant } from '../protocol/fields';
import type { RowReader } from '../protocol/rows';
import type { Table } from '../protocol/table';
import { pillarsSchema } from './pillar';

/** One version of the program's standard. It never changes: an edit makes the next version. */
const standardSchema = z.object({
  id,
  version: z.int().min(1),
  pillars: pillarsSchema,
  publishedAt: instant,
});
export type Standard = z.infer<typeof standardSchema>;

export function standardId(version: number): string {
  return `00000000-0000-4000-8000-${String(version).padStart(12, '0')}`;
}

export function standardOf(rows: RowReader, version: number): Standard | undefined {
  return rows.get('standards', standardId(version));
}

/** The program's current version or, until that has been fetched, the latest one held before it. */
export function currentStandard(rows: RowReader): Standard | undefined {
  const wanted = programOf(rows)?.standardVersion ?? Infinity;
  return rows
    .all('standards')
    .filter(({ version }) => version <= wanted)
    .sort((a, b) => b.version - a.version)[0];
}

export const standards = {
  row: standardSchema,
  version: 1,
  references: {},
  scope: { program: true },
  merge: [],
  wording: { noun: 'Version of the Standard' },
} satisfies Table<Standard>;

declare module '../protocol/rows' {
  interface RowTypes {
    standards: Standard;
  }
}

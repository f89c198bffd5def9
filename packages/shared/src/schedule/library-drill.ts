import { z } from 'zod';
import { derivedId } from '../protocol/derived-id';
import { instant } from '../protocol/fields';
import { apply } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';
import { fold } from '../text/matcher';
import { drillSchema } from './session';

/** Two drills are one in the library if their names differ only in case, accents or spacing. */
export function drillKey(name: string): string {
  return fold(name).trim().replace(/\s+/g, ' ');
}

export function libraryId(name: string): string {
  return derivedId('drill', drillKey(name));
}

const entrySchema = drillSchema.extend({ removed: z.boolean() });

const libraryDrillSchema = entrySchema.extend({ updatedAt: instant });
export type LibraryDrill = z.infer<typeof libraryDrillSchema>;

/** The latest saved form of each drill. Sessions keep their own copies, so none is lost to another. */
export const libraryDrills = {
  row: libraryDrillSchema,
  version: 1,
  references: {},
  scope: { program: true },
  merge: [],
  wording: {
    noun: 'Library drill',
    describe: ({ name, removed }: LibraryDrill) =>
      words([removed ? 'Remove from the library' : 'Library drill', name]),
  },
  idOf: ({ name }: LibraryDrill) => libraryId(name),
  insert: rule(entrySchema, (drill, { stamp }, current: LibraryDrill | undefined) =>
    current && current.updatedAt > stamp
      ? apply()
      : apply({ table: 'libraryDrills', row: { ...drill, updatedAt: stamp } }),
  ),
} satisfies Table<LibraryDrill>;

declare module '../protocol/rows' {
  interface RowTypes {
    libraryDrills: LibraryDrill;
  }
}

import { z } from 'zod';
import { dateOrderSchema, MAX_ROSTER_BYTES, rosterSchema } from '../people/roster';
import { id } from '../protocol/fields';

export const FILE_TOO_LARGE = 'The file is larger than the limit of 2 MB.';

export const squadFileSchema = z.object({
  base64: z.string().max(4 * Math.ceil(MAX_ROSTER_BYTES / 3), FILE_TOO_LARGE),
  dateOrder: dateOrderSchema.optional(),
});
export type SquadFile = z.infer<typeof squadFileSchema>;

export const squadImportSchema = squadFileSchema.extend({ teamId: id });
export type SquadImport = z.infer<typeof squadImportSchema>;

export const squadPreviewSchema = rosterSchema.extend({
  /** Rows whose name and date of birth the program already holds. They are left as they are. */
  known: z.array(z.object({ row: z.int(), teamName: z.string(), archived: z.boolean() })),
});
export type SquadPreview = z.infer<typeof squadPreviewSchema>;

export const squadImportedSchema = z.object({ added: z.int() });

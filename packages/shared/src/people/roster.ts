import { z } from 'zod';

export const MAX_ROSTER_BYTES = 2 * 1024 * 1024;

export const dateOrderSchema = z.enum(['day-first', 'month-first']);

const columnSchema = z.object({
  heading: z.string(),
  readAs: z.enum(['name', 'firstName', 'lastName', 'dob', 'email', 'position', 'ignored']),
});

const playerSchema = z.object({
  row: z.int(),
  name: z.string(),
  dob: z.iso.date(),
  email: z.string().nullable(),
  position: z.string().nullable(),
});

/** Rows count from 1, as in a spreadsheet. A remark on the whole file has no row. */
const remarkSchema = z.object({ row: z.int().nullable(), message: z.string() });

/** How a squad list was read. It may be imported only when it has no problems. */
export const rosterSchema = z.object({
  columns: z.array(columnSchema),
  players: z.array(playerSchema),
  problems: z.array(remarkSchema),
  /** What was left out or read in a way the admin should see. Notes stop nothing. */
  notes: z.array(remarkSchema),
  /** The admin must say whether the day or the month comes first. A problem explains why. */
  needsDateOrder: z.boolean(),
});

export type DateOrder = z.infer<typeof dateOrderSchema>;
export type Roster = z.infer<typeof rosterSchema>;
export type RosterColumn = z.infer<typeof columnSchema>;
export type RosterPlayer = z.infer<typeof playerSchema>;
export type RosterRemark = z.infer<typeof remarkSchema>;

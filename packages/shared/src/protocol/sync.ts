import { z } from 'zod';
import { id, instant } from './fields';
import { syncLimits } from './limits';
import { unpackList } from './packed-list';
import { ancestry, partName } from './revision';
import type { Row, TableName } from './rows';
import { tableNames } from './tables';

/** An app and a server sync only if they speak the same version. */
export const PROTOCOL_VERSION = 3;

/** The part of an outbox entry that never changes. Its rule checks the rest of the payload. */
export const entrySchema = z.object({
  id,
  table: z.enum(tableNames),
  op: z.enum(['insert', 'update', 'restore']),
  stamp: z.int().min(0),
  payload: z.looseObject({ id }),
  /** The parts of the row that the author changed, each with the edits to it that they had seen. */
  seen: z
    .array(z.object({ part: partName, ids: ancestry }))
    .max(syncLimits.partsInEntry)
    .optional(),
});
export type Entry = z.infer<typeof entrySchema>;

const counter = z.int().min(0);

/** How far a device has read the program's changes. Devices only store it and send it back. */
export const cursorSchema = z.object({
  since: counter,
  page: z
    .object({
      upTo: counter,
      table: z.enum(tableNames),
      below: counter.nullable(),
      /** About this many rows were still to come, which spares counting them for every page. */
      left: counter.optional(),
    })
    .optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const syncRequestSchema = z.object({
  protocol: z.int(),
  userId: id,
  /** The device's clock as it sends, read the way it stamps its taps. */
  stamp: z.int().min(0),
  /** That clock's time at the last reply. */
  heardAt: z.int().min(0).optional(),
  /** How far the device keeps that clock ahead of the server's, until a match ends. */
  lead: z.int().optional(),
  epoch: id.nullable(),
  /** From the last reply. A server that does not know it has lost rows. */
  head: z.string().max(80).nullish(),
  cursor: cursorSchema.nullable(),
  pageSize: z.int().min(1).max(syncLimits.rowsInPage),
  /** The lanes in which the device holds writes to a redacted table that it is not sending now. */
  unsent: z.array(id).max(syncLimits.entries),
  /** Rows that the device's notes and notices name. The reply says which of them were erased. */
  mentioned: z.array(id).max(syncLimits.mentionedIds).optional(),
  /** Checked one by one, so that a malformed entry refuses its own group and no other. */
  groups: z
    .array(z.array(z.looseObject({ id })).min(1).max(syncLimits.entriesInGroup))
    .max(syncLimits.entries),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const verdictSchema = z.object({
  id,
  status: z.enum(['applied', 'duplicate', 'superseded', 'refused', 'later']),
  code: z.string().optional(),
  message: z.string().optional(),
  /** Set where the entry's row is not sent back, since the device can work it out. */
  signature: z.string().optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

export type RowsByTable = { [Name in TableName]?: Row<Name>[] };

const listOf = <Item extends z.ZodType>(item: Item) => z.preprocess(unpackList, z.array(item));

export const syncReplySchema = z.object({
  /** Changes when the server is restored from a backup. */
  epoch: id,
  /** The server's latest commit. No row in this reply is later. */
  head: z.string().nullable(),
  /** The server has lost rows that this device may hold. Nothing else in the reply then counts. */
  rolledBack: z.boolean(),
  time: instant,
  /** The server's clock has gone back since the device's last reply. */
  clockSetBack: z.boolean().optional(),
  /** The latest stamp that the server has stored, of those that were not in its future. */
  latestStamp: instant,
  verdicts: listOf(verdictSchema),
  /** Rows that were erased or are no longer the user's. All that hangs from them goes too. */
  removed: z.array(z.object({ table: z.string(), id })),
  erased: z.array(id).optional(),
  /** By table. The device checks them one by one, so that an unreadable row harms only itself. */
  rows: z.record(z.string(), listOf(z.custom<object>((row) => row instanceof Object))),
  cursor: cursorSchema,
  /** This page starts everything the user may see. Rows that do not come again are dropped. */
  fresh: z.boolean(),
  /** About this many rows are still to be pulled. Zero once the device has caught up. */
  remaining: counter,
});
export type SyncReply = Omit<z.infer<typeof syncReplySchema>, 'rows'> & { rows: RowsByTable };

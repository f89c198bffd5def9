import { z } from 'zod';
import { id, instant } from './fields';
import { syncLimits } from './limits';
import { unpackList } from './packed-list';
import type { Row, TableName } from './rows';
import { tableNames, tableOf } from './tables';

/** An app and a server sync only if they speak the same version. */
export const PROTOCOL_VERSION = 2;

/** The part of an outbox entry that never changes. Its rule checks the rest of the payload. */
export const entrySchema = z.object({
  id,
  table: z.enum(tableNames),
  op: z.enum(['insert', 'update', 'restore']),
  stamp: z.int().min(0),
  payload: z.looseObject({ id }),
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
  epoch: id.nullable(),
  cursor: cursorSchema.nullable(),
  pageSize: z.int().min(1).max(syncLimits.rowsInPage),
  /** Windows for which the device holds scores that this request does not carry. */
  unsentWindowIds: z.array(id).max(syncLimits.entries),
  /** Checked one by one, so that a malformed entry refuses its own group and no other. */
  groups: z.array(z.array(z.looseObject({ id })).min(1).max(syncLimits.entriesInGroup)),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const verdictSchema = z.object({
  id,
  status: z.enum(['applied', 'duplicate', 'superseded', 'refused', 'later']),
  code: z.string().optional(),
  message: z.string().optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

export type RowsByTable = { [Name in TableName]?: Row<Name>[] };

const listOf = <Item extends z.ZodType>(item: Item) => z.preprocess(unpackList, z.array(item));

const rowsByTableSchema = z.object(
  Object.fromEntries(tableNames.map((name) => [name, listOf(tableOf(name).row).optional()])),
) as z.ZodType<RowsByTable>;

export const syncReplySchema = z.object({
  /** Changes when the server is restored from a backup. Nothing else in that reply then counts. */
  epoch: id,
  time: instant,
  /** No row carries a later stamp. */
  latestStamp: instant,
  verdicts: listOf(verdictSchema),
  rows: rowsByTableSchema,
  cursor: cursorSchema,
  /** This page starts everything the user may see. Rows that do not come again are dropped. */
  fresh: z.boolean(),
  /** About this many rows are still to be pulled. Zero once the device has caught up. */
  remaining: counter,
});
export type SyncReply = z.infer<typeof syncReplySchema>;

import type { Loss } from './revise';
import type { RowRef, TableName, TableRow } from './rows';

export type RefusalCode =
  /** The write is malformed, or breaks a rule of the game. */
  | 'invalid'
  | 'forbidden'
  /** What the coach saw had changed by the time the write arrived. */
  | 'outOfDate'
  | 'sealed'
  | 'erased'
  /** It builds on a write that was itself refused. */
  | 'orphaned';

/** What a rule makes of one write. */
export type Outcome =
  | { status: 'applied'; changes: TableRow[]; losses?: Loss[] }
  | { status: 'superseded'; message: string }
  | { status: 'refused'; code: RefusalCode; message: string }
  | { status: 'later'; missing: RowRef };

export const apply = (...changes: TableRow[]): Outcome => ({ status: 'applied', changes });

export const supersede = (message: string): Outcome => ({ status: 'superseded', message });

export const refuse = (code: RefusalCode, message: string): Outcome => ({
  status: 'refused',
  code,
  message,
});

export const waitFor = (table: TableName, id: string): Outcome => ({
  status: 'later',
  missing: { table, id },
});

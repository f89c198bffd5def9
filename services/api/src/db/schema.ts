import type { RefusalCode } from '@gainline/shared/protocol/outcome';
import type { Row, TableName } from '@gainline/shared/protocol/rows';
import type { Kysely } from 'kysely';

/** Booleans are stored as 0 or 1 and nested values as JSON text, alike on both databases. */
type Column<Value> = Value extends boolean
  ? number
  : Value extends object
    ? string
    : Value extends undefined
      ? null
      : Value;

type Synced<Name extends TableName> = { [Key in keyof Row<Name>]-?: Column<Row<Name>[Key]> } & {
  programId: string;
  /** The program's counter when the row last changed. */
  seq: number;
};

export type Schema = { [Name in TableName]: Synced<Name> } & {
  ledgers: {
    programId: string;
    epoch: string;
    restoredAt: number | null;
    counter: number;
    latestStamp: number;
    journalledAt: number;
    tableSeqs: string;
  };
  /** The counter at which what a user may see last changed. */
  viewResets: { programId: string; userId: string; counter: number };
  receipts: {
    userId: string;
    entryId: string;
    status: 'applied' | 'superseded' | 'refused';
    code: string | null;
    message: string | null;
  };
  /** Rows that will never arrive, so that what waits for them is refused rather than kept waiting. */
  absentRows: { programId: string; tableName: TableName; id: string; code: RefusalCode };
  /** Live links that must never work again. */
  replacedLinks: { programId: string; matchId: string; slug: string; replacedBy: string };
  /** The teams of moved players whom a restored backup lacked, for when a phone hands them back. */
  awaitedMoves: { programId: string; playerId: string; teamId: string };
  accounts: { userId: string; programId: string; email: string; passwordHash: string | null };
  signIns: {
    tokenHash: string;
    programId: string;
    subjectId: string;
    kind: 'coach' | 'player';
    expiresAt: number;
  };
  /** A link with no user sets up a program. One with a user sets that user's password. */
  oneTimeLinks: { tokenHash: string; userId: string | null; expiresAt: number };
  attempts: { key: string; count: number; resetsAt: number };
  playerCodes: {
    keyHash: string;
    codeHash: string | null;
    ticketHash: string | null;
    expiresAt: number;
  };
};

export type Db = Kysely<Schema>;

export type AnyRecord = Record<string, unknown>;
export type AnySchema = Record<string, AnyRecord>;

/** For queries that are built alike for every synced table. */
export function untyped(db: Db): Kysely<AnySchema> {
  return db as unknown as Kysely<AnySchema>;
}

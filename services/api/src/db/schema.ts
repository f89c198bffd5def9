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

type Synced<Name extends TableName> = {
  [Key in Exclude<keyof Row<Name>, 'signature'>]-?: Column<Row<Name>[Key]>;
} & {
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
    removalSeq: number;
    commitId: string | null;
    signingKey: string | null;
  };
  /** A device that has seen a commit which is not here proves that the database went back. */
  commits: { programId: string; id: string };
  /** Rows that have left a coach's view. */
  removals: { programId: string; userId: string; seq: number; tableName: TableName; id: string };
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
  /** Journalled edits to rows that a restored backup lacked, for when a phone hands them back. */
  awaitedEdits: { programId: string; id: string; part: string; edit: string };
  /** Every slug that a match has had. */
  liveLinks: { slug: string; programId: string; matchId: string };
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

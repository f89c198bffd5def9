import { syncLimits } from '@gainline/shared/protocol/limits';
import type { Row, RowRef, TableName } from '@gainline/shared/protocol/rows';
import type { Cursor, RowsByTable, SyncReply } from '@gainline/shared/protocol/sync';
import type { Viewer } from '@gainline/shared/protocol/table';
import { tableNames, tableOf, tablesOfHome } from '@gainline/shared/protocol/tables';
import type { Coach } from '../accounts/sign-ins';
import type { Database } from '../db/open-database';
import { prepared } from '../db/prepared';
import { bytesOf, decodeRows } from '../db/row-codec';
import type { AnyRecord, Db } from '../db/schema';
import type { CoachLedger, LedgerState } from '../ledger/ledger-state';
import { Workspace } from '../ledger/workspace';
import { startFor } from './search-start';
import { signatureOf } from './signatures';
import { seqOf, visibleRows, type Query, type Start } from './visibility';

/** A first page with this many rows ends after Home's tables, so Home need not wait. */
const ENOUGH_FOR_HOME = 300;

/** Spares an everyday pull a query for each table. */
const TOO_FEW_TO_MEASURE = 8;

export interface SeqRange {
  after: number;
  upTo: number;
}

interface PullRequest {
  viewer: Coach & Viewer;
  ledger: LedgerState;
  cursor: Cursor | null;
  pageSize: number;
  /** What this very request wrote. The device can work out some of those rows by itself. */
  ownWrites: SeqRange | undefined;
}

type Pulled = Pick<SyncReply, 'removed' | 'rows' | 'cursor' | 'fresh' | 'remaining'>;
type Page = NonNullable<Cursor['page']>;

/** A table's changes between `since` and `below`, apart from those in the range. */
interface Unread extends Coach, SeqRange {
  since: number;
  below: number;
}

const NO_RANGE: SeqRange = { after: 0, upTo: 0 };

function unreadRows(db: Db, unread: Unread, table: TableName, start: Start): Query {
  const seq = seqOf(table, start);
  return visibleRows(db, table, unread, unread.since, start)
    .where(seq, '<', unread.below)
    .where((is) => is(seq, '<=', unread.after).or(seq, '>', unread.upTo));
}

function newestRows(
  db: Db,
  unread: Unread & { limit: number },
  table: TableName,
  start: Start,
): Query {
  return (
    unreadRows(db, unread, table, start)
      .orderBy(`${table}.seq`, 'desc')
      // SQLite would plan the query anew for each bare value that it was given here.
      .limit(({ cast, val }) => cast<number>(val(unread.limit), 'integer'))
  );
}

const selectNewest = prepared(
  (db, unread: Unread & { limit: number }, table: TableName, start: Start) =>
    newestRows(db, unread, table, start).selectAll(table).$castTo<AnyRecord>(),
);

const selectSizes = prepared(
  (db, unread: Unread & { limit: number }, table: TableName, start: Start) =>
    newestRows(db, unread, table, start)
      .select(bytesOf(table).as('bytes'))
      .$castTo<{ bytes: number }>(),
);

/** The device's cursor, or null where it must start afresh. */
export function usableCursor(cursor: Cursor | null, ledger: CoachLedger): Cursor | null {
  if (!cursor) return null;
  const readUpTo = cursor.page?.upTo ?? cursor.since;
  return readUpTo < (ledger.viewResetAt ?? 0) ? null : cursor;
}

/** They come before the rows, of which any that has returned to the viewer is newer. */
async function removedSince(
  db: Db,
  { viewer, ledger }: PullRequest,
  since: number,
): Promise<RowRef[]> {
  if (ledger.removalSeq <= since) return [];
  return db
    .selectFrom('removals')
    .select(['tableName as table', 'id'])
    .where('programId', '=', viewer.programId)
    .where('userId', '=', viewer.userId)
    .where('seq', '>', since)
    .where('seq', '<=', ledger.counter)
    .execute();
}

async function rowsToSend(
  db: Db,
  { viewer, ledger }: PullRequest,
  table: TableName,
  records: AnyRecord[],
): Promise<Row[]> {
  const { redact } = tableOf(table).scope;
  const stored: Row[] = decodeRows(table, records);
  const shown = redact
    ? await new Workspace(db, viewer.programId).read((rows) =>
        stored.flatMap((row) => redact(row, rows, viewer) ?? []),
      )
    : stored;
  for (const row of shown) row.signature = signatureOf(ledger, table, row);
  return shown;
}

/** Reads the changes after the cursor, table by table and newest first, up to a page of them. */
export async function pull(database: Database, request: PullRequest): Promise<Pulled> {
  const { db } = database;
  const { viewer, ledger, cursor, pageSize, ownWrites } = request;
  const { programId, userId } = viewer;
  const since = cursor?.since ?? 0;
  const first: Page = cursor?.page ?? {
    upTo: ledger.counter,
    table: tableNames[0] as TableName,
    below: null,
  };
  const search = { since, counter: ledger.counter };
  const start = await startFor(database, viewer, { ...search, limit: pageSize });
  const rows: Partial<Record<TableName, Row[]>> = {};
  const removed = cursor && !cursor.page ? await removedSince(db, request, since) : [];
  const pulled = { removed, rows: rows as RowsByTable, fresh: cursor === null };

  const changedFrom = (table: TableName): TableName[] =>
    tableNames
      .slice(tableNames.indexOf(table))
      .filter((name) => (ledger.tableSeqs[name] ?? 0) > since);

  const unread = (table: TableName, page: Page): Unread => {
    const below = table === page.table ? page.below : null;
    const isSpared = ownWrites && tableOf(table).rowFromInsert;
    const spared = isSpared ? ownWrites : NO_RANGE;
    return { programId, userId, ...spared, since, below: below ?? Number.MAX_SAFE_INTEGER };
  };

  const countFrom = async (page: Page): Promise<number> => {
    const countStart = await startFor(database, viewer, search);
    let sum = 0;
    for (const table of changedFrom(page.table)) {
      const { count } = await unreadRows(db, unread(table, page), table, countStart)
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
      sum += count;
    }
    return sum;
  };

  let taken = 0;
  const endPageAt = async (table: TableName, below: number | null): Promise<Pulled> => {
    const page = { upTo: first.upTo, table, below };
    const left = Math.max(1, first.left ? first.left - taken : await countFrom(page));
    return { ...pulled, cursor: { since, page: { ...page, left } }, remaining: left };
  };

  let bytesLeft = syncLimits.bytesInPage;
  /** Asks for sizes first, since the rows themselves might not fit in memory. */
  const roomFor = async (table: TableName): Promise<number> => {
    const limit = pageSize - taken;
    if ((ledger.tableSeqs[table] ?? 0) - since <= TOO_FEW_TO_MEASURE) return limit;
    const sizes = await selectSizes(db, { ...unread(table, first), limit }, table, start);
    const last = sizes.findIndex(({ bytes }) => (bytesLeft -= bytes) <= 0);
    return last < 0 ? limit : last + 1;
  };

  for (const table of changedFrom(first.table)) {
    const homeIsReady = pulled.fresh && !tablesOfHome.includes(table) && taken >= ENOUGH_FOR_HOME;
    if (homeIsReady || taken === pageSize || bytesLeft <= 0) return endPageAt(table, null);

    const room = await roomFor(table);
    const wanted = { ...unread(table, first), limit: room + 1 };
    const records = await selectNewest(db, wanted, table, start);
    const fitting = records.slice(0, room);
    if (fitting.length > 0) rows[table] = await rowsToSend(db, request, table, fitting);
    taken += fitting.length;
    if (records.length > room) return endPageAt(table, Number(fitting.at(-1)?.seq));
  }
  // Rows that changed while the pages were being read are still to come.
  return { ...pulled, cursor: { since: first.upTo }, remaining: ledger.counter - first.upTo };
}

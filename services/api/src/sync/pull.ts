import type { Row, TableName } from '@gainline/shared/protocol/rows';
import type { Cursor, RowsByTable, SyncReply } from '@gainline/shared/protocol/sync';
import { tableNames, tableOf } from '@gainline/shared/protocol/tables';
import type { Db } from '../db/schema';
import type { LedgerState } from '../ledger/ledger-state';
import { rowFor, visibleRows, type Viewer } from './visibility';

/** A first page with this many rows ends before the history tables, so Home need not wait. */
const ENOUGH_FOR_HOME = 300;

export interface SeqRange {
  after: number;
  upTo: number;
}

interface PullRequest {
  viewer: Viewer;
  ledger: LedgerState;
  cursor: Cursor | null;
  pageSize: number;
  /** What this very request wrote. The device can work out some of those rows by itself. */
  ownWrites: SeqRange | undefined;
}

type Pulled = Pick<SyncReply, 'rows' | 'cursor' | 'fresh' | 'remaining'>;
type Page = NonNullable<Cursor['page']>;

/** The device's cursor, or null where it must start afresh. */
export function usableCursor(
  cursor: Cursor | null,
  ledger: LedgerState,
  userId: string,
): Cursor | null {
  if (!cursor) return null;
  const readUpTo = cursor.page?.upTo ?? cursor.since;
  return readUpTo < (ledger.viewResets[userId] ?? 0) || readUpTo > ledger.counter ? null : cursor;
}

/** Reads the changes after the cursor, table by table and newest first, up to a page of them. */
export async function pull(db: Db, request: PullRequest): Promise<Pulled> {
  const { viewer, ledger, cursor, pageSize, ownWrites } = request;
  const since = cursor?.since ?? 0;
  const start: Page = cursor?.page ?? { upTo: ledger.counter, table: 'programs', below: null };
  const rows: Partial<Record<TableName, Row[]>> = {};
  const pulled = { rows: rows as RowsByTable, fresh: cursor === null };

  const changedFrom = (first: TableName): TableName[] =>
    tableNames
      .slice(tableNames.indexOf(first))
      .filter((name) => (ledger.tableSeqs[name] ?? 0) > since);

  const unread = (table: TableName, page: Page): ReturnType<typeof visibleRows> => {
    const seq = `${table}.seq`;
    let query = visibleRows(db, table, viewer, since);
    if (table === page.table && page.below !== null) query = query.where(seq, '<', page.below);
    if (ownWrites && since > 0 && tableOf(table).rowFromInsert) {
      query = query.where((is) => is(seq, '<=', ownWrites.after).or(seq, '>', ownWrites.upTo));
    }
    return query;
  };

  const endPageAt = async (table: TableName, below: number | null): Promise<Pulled> => {
    const page = { upTo: start.upTo, table, below };
    let remaining = 0;
    for (const name of changedFrom(table)) {
      const counted = unread(name, page).select(({ fn }) => fn.countAll<number>().as('count'));
      remaining += (await counted.executeTakeFirstOrThrow()).count;
    }
    return { ...pulled, cursor: { since, page }, remaining: Math.max(1, remaining) };
  };

  let taken = 0;
  for (const table of changedFrom(start.table)) {
    const homeIsReady = pulled.fresh && tableOf(table).history && taken >= ENOUGH_FOR_HOME;
    if (homeIsReady || taken === pageSize) return endPageAt(table, null);

    const room = pageSize - taken;
    const query = unread(table, start).selectAll(table).orderBy(`${table}.seq`, 'desc');
    const records = await query.limit(room + 1).execute();
    const fitting = records.slice(0, room);
    if (fitting.length > 0) rows[table] = fitting.map((record) => rowFor(viewer, table, record));
    if (records.length > room) return endPageAt(table, Number(fitting.at(-1)?.seq));
    taken += fitting.length;
  }
  // Rows that changed while the pages were being read are still to come.
  return { ...pulled, cursor: { since: start.upTo }, remaining: ledger.counter - start.upTo };
}

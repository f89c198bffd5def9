import { entryOf } from '@gainline/shared/collections/group-by';
import type { Row, RowReader, TableName } from '@gainline/shared/protocol/rows';
import { useFromEngine } from './use-engine';

export function useRow<Name extends TableName>(
  table: Name,
  id: string | null | undefined,
): Row<Name> | undefined {
  return useFromEngine(({ rows }) => (id ? rows.get(table, id) : undefined));
}

export function useRowsUnder<Name extends TableName>(
  table: Name,
  parentId: string,
): readonly Row<Name>[] {
  return useFromEngine(({ rows }) => rows.under(table, parentId));
}

export function useAllRows<Name extends TableName>(table: Name): readonly Row<Name>[] {
  return useFromEngine(({ rows }) => rows.all(table));
}

interface Snapshot {
  lists: (readonly Row[])[];
  reader: RowReader;
}

const snapshots = new WeakMap<RowReader, Map<string, Snapshot>>();

function readerOf(rows: RowReader, tables: TableName[]): RowReader {
  if (!snapshots.has(rows)) snapshots.set(rows, new Map());
  const lists = tables.map((table) => rows.all(table));
  const make = (): Snapshot => ({
    lists,
    reader: { get: rows.get.bind(rows), under: rows.under.bind(rows), all: rows.all.bind(rows) },
  });
  const snapshot = entryOf(snapshots.get(rows) as Map<string, Snapshot>, tables.join(), make);
  if (snapshot.lists.some((list, index) => list !== lists[index])) Object.assign(snapshot, make());
  return snapshot.reader;
}

/** A reader for shared queries. It is a new object whenever one of these tables has changed. */
export function useRows(...tables: TableName[]): RowReader {
  return useFromEngine(({ rows }) => readerOf(rows, tables));
}

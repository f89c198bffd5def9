import type { Field, Row, RowReader, TableName } from '@gainline/shared/protocol/rows';
import { trackReads } from '@gainline/sync/track-reads';
import { useMemo } from 'react';
import { useEngine, useFromEngine } from './use-engine';

export function useRow<Name extends TableName>(
  table: Name,
  id: string | null | undefined,
): Row<Name> | undefined {
  return useFromEngine(({ rows }) => (id ? rows.get(table, id) : undefined));
}

export function useRowsWhere<Name extends TableName>(
  table: Name,
  field: Field<Name>,
  id: string,
): readonly Row<Name>[] {
  return useFromEngine(({ rows }) => rows.where(table, field, id));
}

export function useAllRows<Name extends TableName>(table: Name): readonly Row<Name>[] {
  return useFromEngine(({ rows }) => rows.all(table));
}

/** A reader for shared queries. It is a new object whenever a table that it read has changed. */
export function useRows(): RowReader {
  const { rows } = useEngine();
  const latestReader = useMemo(() => trackReads(rows), [rows]);
  return useFromEngine(latestReader);
}

import { idsIn, linksFrom } from './references';
import type { Row, RowReader, RowRef, TableName } from './rows';
import { tableOf } from './tables';

/** The rows through which a row, or the payload of a write, takes its scope. */
export function scopeRefsOf(table: TableName, fields: object): RowRef[] {
  const refs: RowRef[] = [];
  for (const link of linksFrom(table)) {
    if (link.inScope) for (const id of idsIn(fields, link)) refs.push({ table: link.table, id });
  }
  return refs;
}

/** The coaches whose row it is. Undefined where nothing narrows it, or its chain is not whole. */
export function ownersOf(rows: RowReader, table: TableName, fields: object): string[] | undefined {
  let owners: string[] | undefined;
  for (const ref of scopeRefsOf(table, fields)) {
    const parent = rows.get(ref.table, ref.id);
    const theirs = parent && ownersOf(rows, ref.table, parent);
    if (theirs) owners = owners ? [...new Set([...owners, ...theirs])] : theirs;
  }
  const { coach: field } = tableOf(table).scope;
  if (!field || !(field in fields)) return owners;
  return idsIn(fields, { field }).filter((coachId) => owners?.includes(coachId) ?? true);
}

/** The coaches whose devices hold the row, or some of it. */
export function readersOf(rows: RowReader, table: TableName, row: Row): string[] {
  const { program, redact } = tableOf(table).scope;
  if (program) return rows.all('users').map(({ id }) => id);
  const owners = ownersOf(rows, table, row) ?? [];
  return redact ? owners.filter((userId) => redact(row, rows, { userId, unsent: [] })) : owners;
}

export function mayName(rows: RowReader, userId: string, table: TableName, row: Row): boolean {
  const { program, nameableBy } = tableOf(table).scope;
  return Boolean(
    program ||
    ownersOf(rows, table, row)?.includes(userId) ||
    nameableBy?.(row, rows).includes(userId),
  );
}

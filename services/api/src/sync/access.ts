import { refuse, waitFor, type Outcome } from '@gainline/shared/protocol/outcome';
import { idsIn, linksFrom, type Link } from '@gainline/shared/protocol/references';
import type { Row, RowReader, TableName } from '@gainline/shared/protocol/rows';
import { mayName, ownersOf } from '@gainline/shared/protocol/scope';
import type { Entry } from '@gainline/shared/protocol/sync';

const notYours = refuse('forbidden', 'You do not coach this team.');

export function refuseOutOfScope(
  rows: RowReader,
  userId: string,
  table: TableName,
  fields: object,
): Outcome | undefined {
  return ownersOf(rows, table, fields)?.includes(userId) === false ? notYours : undefined;
}

/** Refuses an entry that its author may not make. It runs before the rule, so nothing leaks. */
export function forbid(entry: Entry, userId: string, rows: RowReader): Outcome | undefined {
  const { table, op, payload } = entry;
  const current = rows.get(table, payload.id);
  return (
    (current && refuseOutOfScope(rows, userId, table, current)) ??
    (op === 'update' ? undefined : refuseOutOfScope(rows, userId, table, payload))
  );
}

/** The ids that a row names and did not name before. */
export function newlyNamed(
  table: TableName,
  before: Row | undefined,
  after: Row,
): { link: Link; id: string }[] {
  const named = [];
  for (const link of linksFrom(table)) {
    const old = before ? idsIn(before, link) : [];
    for (const id of idsIn(after, link)) if (!old.includes(id)) named.push({ link, id });
  }
  return named;
}

/** A row waits for those that it cannot outlive. Given a coach, it names only what they may. */
export function checkNames(
  rows: RowReader,
  named: { link: Link; id: string }[],
  userId?: string,
): Outcome | undefined {
  for (const { link, id } of named) {
    const row = rows.get(link.table, id);
    if (!row && link.onErase === 'cascade') return waitFor(link.table, id);
    if (row && userId && !mayName(rows, userId, link.table, row)) {
      return refuse(
        'forbidden',
        'This names someone or something of a team that you do not coach.',
      );
    }
  }
  return undefined;
}

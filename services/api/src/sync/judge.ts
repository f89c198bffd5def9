import { entryFor } from '@gainline/shared/protocol/command';
import { decide, ownRowIn } from '@gainline/shared/protocol/decide';
import { derivedId } from '@gainline/shared/protocol/derived-id';
import { pick } from '@gainline/shared/protocol/merge';
import { apply, refuse, supersede, type Outcome } from '@gainline/shared/protocol/outcome';
import { changedParts, partsOf } from '@gainline/shared/protocol/revise';
import type { Row, RowReader } from '@gainline/shared/protocol/rows';
import type { Entry } from '@gainline/shared/protocol/sync';
import { readRow, tableOf } from '@gainline/shared/protocol/tables';
import { writeOfParts } from '@gainline/shared/protocol/write-of-parts';
import type { Transaction } from '../ledger/transaction';
import { checkNames, forbid, newlyNamed, refuseOutOfScope } from './access';
import { wasHeld } from './signatures';

/** `userId` is left out for a signed copy, which needs no permission. */
function checked(outcome: Outcome, entry: Entry, rows: RowReader, userId?: string): Outcome {
  const row = outcome.status === 'applied' && ownRowIn(outcome.changes, entry);
  if (!row) return outcome;
  const { table } = entry;
  return (
    checkNames(rows, newlyNamed(table, rows.get(table, row.id), row), userId) ??
    (userId ? refuseOutOfScope(rows, userId, table, row) : undefined) ??
    outcome
  );
}

/** An insert lacks what only edits set, such as a match's team sheet, so one edit follows it. */
function insertThenEdit(
  insert: Entry,
  held: Row,
  rows: RowReader,
  userId: string,
  now: number,
): Outcome {
  const { table } = insert;
  const inserted = decide(insert, rows, userId, now);
  const row = inserted.status === 'applied' && ownRowIn(inserted.changes, insert);
  if (!row) return inserted;
  const parts = partsOf(table, held);
  const lacking = changedParts(partsOf(table, row), parts);
  if (lacking.length === 0) return inserted;

  const get: RowReader['get'] = (name, id) =>
    (name === table && id === row.id ? row : rows.get(name, id)) as never;
  const author = { rows: { ...rows, get }, userId, stamp: insert.stamp };
  const edit = entryFor(
    writeOfParts(table, row, pick(parts, lacking)),
    derivedId(insert.id),
    author,
  );
  return decide(edit, author.rows, userId, now);
}

/** A copy that the server cannot vouch for gives its holder no more than ordinary writes. */
function judgeUnsigned(entry: Entry, rows: RowReader, userId: string, now: number): Outcome {
  const { table } = entry;
  const { insert, payloadFor, rowFromInsert, history, scope } = tableOf(table);
  const [held, current] = [readRow(table, entry.payload), rows.get(table, entry.payload.id)];
  if (!held) return refuse('invalid', 'The server cannot read this.');
  if (current) {
    const shown = scope.redact ? scope.redact(current, rows, { userId, unsent: [] }) : current;
    return shown && changedParts(partsOf(table, shown), partsOf(table, held)).length > 0
      ? supersede('The restored server has another version of this.')
      : apply();
  }
  if (!insert) return refuse('forbidden', 'The restored server cannot take this back.');
  const madeAt = (rowFromInsert && history?.dateOf(held, rows)) ?? Infinity;
  const payload = { ...(payloadFor?.(held) ?? held), id: held.id };
  const again: Entry = { ...entry, op: 'insert', payload, stamp: Math.min(madeAt, entry.stamp) };
  return checked(insertThenEdit(again, held, rows, userId, now), again, rows, userId);
}

/** What the server makes of one entry: its author's permissions, and then its table's rule. */
export function judge(
  entry: Entry,
  userId: string,
  rows: RowReader,
  { ledger, now }: Transaction,
): Outcome {
  if (entry.op !== 'restore') {
    return (
      forbid(entry, userId, rows) ?? checked(decide(entry, rows, userId, now), entry, rows, userId)
    );
  }
  if (wasHeld(ledger, entry.table, entry.payload)) {
    return checked(decide(entry, rows, userId, now), entry, rows);
  }
  const isReadable = tableOf(entry.table).scope.program;
  return (
    (isReadable ? undefined : forbid(entry, userId, rows)) ??
    judgeUnsigned(entry, rows, userId, now)
  );
}

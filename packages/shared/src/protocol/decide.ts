import { WHOLE } from './merge';
import { apply, refuse, waitFor, type Outcome } from './outcome';
import { applyEdits, changedParts, mergeCopies, partsOf } from './revise';
import { ancestryOf, revisionOf } from './revision';
import { tableRow, type Row, type RowReader, type TableRow } from './rows';
import { sameValue } from './same-value';
import { scopeRefsOf } from './scope';
import type { Entry } from './sync';
import type { RuleContext } from './table';
import { readRow, schemaOf, tableOf } from './tables';

function runRule(entry: Entry, context: RuleContext, current: Row | undefined): Outcome {
  const { insert, update, idOf } = tableOf(entry.table);
  if (entry.op === 'update' && update) {
    const { table, payload } = entry;
    return current ? update.run(payload, context, current) : waitFor(table, payload.id);
  }
  if (entry.op !== 'insert' || !insert) {
    return refuse('forbidden', 'This cannot be changed from the app.');
  }
  if (current && !idOf) return apply();
  const outcome = insert.run(entry.payload, context, current);
  if (outcome.status !== 'applied' || !idOf) return outcome;
  const isItsId = idOf(entry.payload as never, context.userId) === entry.payload.id;
  return isItsId ? outcome : refuse('invalid', 'This has another id than its content gives it.');
}

/** The entry's own row, among those that its rule changed. */
export function ownRowIn(changes: readonly TableRow[], { table, payload }: Entry): Row | undefined {
  return changes.find((change) => change.table === table && change.row.id === payload.id)?.row;
}

export function isMerged({ table, op }: Entry): boolean {
  const { merge, idOf } = tableOf(table);
  return merge.length > 0 && (op === 'update' || (op === 'insert' && idOf !== undefined));
}

function partsWritten({ table, payload }: Entry, current: Row | undefined, row: Row): string[] {
  const namesWhole = tableOf(table).merge.some(
    ({ fields, split }) => WHOLE in split(row) && fields.some((field) => field in payload),
  );
  const changed = changedParts(partsOf(table, current), partsOf(table, row));
  return [...new Set(namesWhole ? [WHOLE, ...changed] : changed)];
}

function contextOf(entry: Entry, rows: RowReader, userId: string, now: number): RuleContext {
  return { rows, userId, now, entryId: entry.id, stamp: entry.stamp };
}

/**
 * What a write changes in the rows as they stand, and the edits to those parts that its author
 * had seen. `opened` is the row as their form showed it, or null if it showed none.
 */
export function seenBy(
  entry: Entry,
  rows: RowReader,
  userId: string,
  opened?: Row | null,
): Entry['seen'] {
  if (!isMerged(entry)) return undefined;
  const current = rows.get(entry.table, entry.payload.id);
  const outcome = runRule(entry, contextOf(entry, rows, userId, entry.stamp), current);
  if (outcome.status !== 'applied') return undefined;
  const row = ownRowIn(outcome.changes, entry);
  return (row ? partsWritten(entry, current, row) : []).map((part) => ({
    part,
    ids: revisionOf(opened === undefined ? current : opened, part)?.ids ?? [],
  }));
}

/** Of the row that the rule proposes, takes only the parts that the author changed and won. */
function write(entry: Entry, context: RuleContext, current: Row | undefined): Outcome {
  const outcome = runRule(entry, context, current);
  if (outcome.status !== 'applied' || !isMerged(entry)) return outcome;
  const proposed = ownRowIn(outcome.changes, entry);
  if (!proposed) return outcome;

  const { table, id, stamp: at } = entry;
  const parts = partsOf(table, proposed);
  const known = { ...partsOf(table, current), ...parts };
  const seen =
    entry.seen ?? partsWritten(entry, current, proposed).map((part) => ({ part, ids: [] }));
  const edits = [...new Map(seen.map((each) => [each.part, each])).values()]
    .filter(({ part }) => Object.hasOwn(known, part) || revisionOf(current, part))
    .map(({ part, ids }) => ({
      value: parts[part] ?? null,
      revision: { part, at, by: context.userId, ids: ancestryOf(id, ids) },
    }));
  const { row, losses } = applyEdits(table, proposed, current, edits, context.now);
  const [issue] = schemaOf(table).safeParse(row).error?.issues ?? [];
  if (issue) return refuse('invalid', issue.message);
  const changes = outcome.changes.map((it) => (it.row === proposed ? tableRow(table, row) : it));
  return { status: 'applied', changes, losses };
}

/** Takes back a copy of a row. Only the server can tell whether it ever held that copy. */
function takeBack(entry: Entry, context: RuleContext, current: Row | undefined): Outcome {
  const { table } = entry;
  const held = readRow(table, entry.payload);
  if (!held) return refuse('invalid', 'The server cannot read this.');
  const { row, losses } = current
    ? mergeCopies(table, current, held, context.now)
    : { row: held, losses: [] };
  const outcome =
    tableOf(table).restore?.(row, { held, current }, context) ?? apply(tableRow(table, row));
  if (outcome.status !== 'applied') return outcome;
  const isNews = (change: TableRow): boolean =>
    !sameValue(change.row, context.rows.get(change.table, change.row.id));
  return { status: 'applied', changes: outcome.changes.filter(isNews), losses };
}

/** Runs the table's rule on one entry. The phone calls it at the tap, the server with authority. */
export function decide(entry: Entry, rows: RowReader, userId: string, now: number): Outcome {
  const current = rows.get(entry.table, entry.payload.id);
  const context = contextOf(entry, rows, userId, now);
  const outcome = (entry.op === 'restore' ? takeBack : write)(entry, context, current);
  if (outcome.status !== 'applied' || current) return outcome;
  const missing = scopeRefsOf(entry.table, entry.payload).find((it) => !rows.get(it.table, it.id));
  return missing ? waitFor(missing.table, missing.id) : outcome;
}

import { descendantsOf, linksTo, rowsNaming } from '@gainline/shared/protocol/references';
import { tableRow, type Row, type RowReader, type TableRow } from '@gainline/shared/protocol/rows';
import { sameValue } from '@gainline/shared/protocol/same-value';
import { ownersOf, readersOf } from '@gainline/shared/protocol/scope';
import { tableOf } from '@gainline/shared/protocol/tables';
import { inBatches } from '../db/batches';
import type { Transaction } from './transaction';
import type { Change } from './workspace';

/** A row whose coaches are not who they were. */
interface Handover extends Pick<TableRow, 'table' | 'row'> {
  gained: string[];
  lost: string[];
}

function changesScope({ table, before, after }: Change): boolean {
  const { through = [], coach } = tableOf(table).scope;
  const fields = coach ? [...through, coach] : through;
  return !!before && fields.some((field) => !sameValue(before[field], after[field]));
}

/** Looks rows up by id as they were before the changes. */
function asBefore(rows: RowReader, changes: readonly Change[]): RowReader {
  const firsts = new Map<string, Row | undefined>();
  for (const { table, before, after } of [...changes].reverse()) {
    firsts.set(table + after.id, before);
  }
  const get: RowReader['get'] = (table, id) =>
    (firsts.has(table + id) ? firsts.get(table + id) : rows.get(table, id)) as never;
  return { ...rows, get };
}

function handoversIn(rows: RowReader, changes: readonly Change[]): Handover[] {
  const rescoped = changes.filter(changesScope);
  if (rescoped.length === 0) return [];
  const earlier = asBefore(rows, changes);
  const affected = rescoped.flatMap(({ table, after: { id } }) => {
    const row = rows.get(table, id);
    // A row that all coaches receive stays on every device, so its children leave in its place.
    const children = linksTo(table)
      .filter(({ inScope }) => inScope && tableOf(table).scope.program)
      .flatMap((link) => rowsNaming(rows, link, id).map((child) => tableRow(link.from, child)));
    return row ? [tableRow(table, row), ...children] : [];
  });
  return [...new Map(affected.map((it) => [it.row, it])).values()].flatMap(({ table, row }) => {
    const before = earlier.get(table, row.id);
    if (!before) return [];
    const [were = [], are = []] = [ownersOf(earlier, table, before), ownersOf(rows, table, row)];
    const gained = are.filter((id) => !were.includes(id));
    return { table, row, gained, lost: were.filter((id) => !are.includes(id)) };
  });
}

/** An older cursor of these coaches starts afresh. */
async function resetViews(tx: Transaction, userIds: string[]): Promise<void> {
  const { programId } = tx;
  await inBatches(userIds, (batch) =>
    tx.db
      .insertInto('viewResets')
      .values(batch.map((userId) => ({ programId, userId, counter: ++tx.ledger.counter })))
      .onConflict((conflict) =>
        conflict
          .columns(['programId', 'userId'])
          .doUpdateSet(({ ref }) => ({ counter: ref('excluded.counter') })),
      )
      .execute(),
  );
}

/**
 * Makes the next pull add or remove the rows that joined or left a coach's view, although they did
 * not change. Returns the coaches who have something to pull.
 */
export async function updateViews(tx: Transaction): Promise<string[]> {
  const handovers = await tx.read((rows) => handoversIn(rows, tx.changes));
  const isShared = ({ table }: Handover): boolean => tableOf(table).scope.program === true;

  // Joining a team brings too much to send again to all its other coaches.
  const joined = [...new Set(handovers.filter(isShared).flatMap(({ gained }) => gained))];
  await resetViews(tx, joined);
  const owned = handovers.filter((handover) => !isShared(handover));
  for (const { table, row, lost } of owned) tx.withdraw({ table, id: row.id }, lost);
  const brought = await tx.read((rows) =>
    owned
      .filter(({ gained }) => gained.some((id) => !joined.includes(id)))
      .flatMap(({ table, row: { id } }) => descendantsOf(rows, { table, id }, (it) => it.inScope)),
  );
  for (const row of brought) tx.touch(row);

  const readers = await tx.read((rows) => {
    const lists = new Set(tx.changes.map(({ table, after }) => readersOf(rows, table, after)));
    return [...lists].flat();
  });
  return [...new Set([...readers, ...tx.withdrawnFrom])];
}

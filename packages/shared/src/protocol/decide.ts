import { apply, refuse, waitFor, type Outcome } from './outcome';
import type { RowReader } from './rows';
import type { Entry } from './sync';
import { parentOf, tableOf } from './tables';

/** Runs the table's rule on one entry. The phone calls it at the tap, the server with authority. */
export function decide(entry: Entry, rows: RowReader, userId: string, now: number): Outcome {
  const { op, payload } = entry;
  const table = tableOf(entry.table);
  const context = { rows, userId, now, entryId: entry.id, stamp: entry.stamp };
  const current = rows.get(entry.table, payload.id);

  if (op === 'update' && table.update) {
    return current ? table.update.run(payload, context, current) : waitFor(entry.table, payload.id);
  }

  const creating = op === 'update' ? undefined : table[op];
  if (!creating) return refuse('forbidden', 'This cannot be changed from the app.');
  if (current && op === 'insert' && !table.sharedIds) return apply();

  const outcome = creating.run(payload, context, current);
  const parent = outcome.status === 'applied' && parentOf(entry.table, payload);
  return parent && !rows.get(parent.table, parent.id) ? waitFor(parent.table, parent.id) : outcome;
}

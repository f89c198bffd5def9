import { refuse, type Outcome } from '@gainline/shared/protocol/outcome';
import type { RowReader, TableName } from '@gainline/shared/protocol/rows';
import type { Entry } from '@gainline/shared/protocol/sync';
import { parentOf } from '@gainline/shared/protocol/tables';
import type { Team } from '@gainline/shared/people/team';
import type { Transaction } from '../ledger/transaction';

/** How long after a restore phones may hand back rows as they recorded them. */
const RECOVERY_MS = 90 * 24 * 3_600_000;

/** The team at the top of a row's chain of parents, if it has one and the chain is whole. */
export function teamOf(rows: RowReader, table: TableName, row: { id: string }): Team | undefined {
  if (table === 'teams') return rows.get('teams', row.id);
  const ref = parentOf(table, row);
  const parent = ref && rows.get(ref.table, ref.id);
  return parent && teamOf(rows, ref.table, parent);
}

/** Refuses an entry that its author may not make. It runs before the rule, so nothing leaks. */
export function forbid(
  entry: Entry,
  userId: string,
  rows: RowReader,
  { ledger, now }: Transaction,
): Outcome | undefined {
  if (entry.op === 'restore' && (ledger.restoredAt ?? -Infinity) < now - RECOVERY_MS) {
    return refuse('forbidden', 'The server is not recovering from a restore.');
  }
  const touchesAnotherTeam = [rows.get(entry.table, entry.payload.id), entry.payload].some(
    (row) => {
      const team = row && teamOf(rows, entry.table, row);
      return team && !team.coachIds.includes(userId);
    },
  );
  return touchesAnotherTeam ? refuse('forbidden', 'You do not coach this team.') : undefined;
}

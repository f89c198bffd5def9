import { groupBy } from '../collections/group-by';
import { checkTeamSheet } from '../match/setup-commands';
import { Refusal, writing, type Command, type Write } from '../protocol/command';
import { describeWork } from '../protocol/describe-work';
import type { RowReader } from '../protocol/rows';
import { tableNames } from '../protocol/tables';
import type { WorkInWords } from '../protocol/wording';
import { writeOfParts } from '../protocol/write-of-parts';
import { keyOf, type Conflict } from './conflict';

/** The ordinary writes that would bring the coach's version back. */
function writesToPutBack(rows: RowReader, { rowId, lost }: Conflict): Write[] {
  const byTable = groupBy(
    lost.filter(({ json }) => json !== null),
    ({ table }) => table,
  );
  return tableNames.flatMap((table) => {
    const edits = byTable.get(table);
    const current = edits && rows.get(table, rowId);
    if (!current) return [];
    const values = edits.map(({ part, json }) => [part, JSON.parse(json ?? '')]);
    return writeOfParts(table, current, Object.fromEntries(values));
  });
}

export function describeConflict(
  rows: RowReader,
  conflict: Conflict,
): WorkInWords & { message: string } {
  const { coachId, winnerId } = conflict;
  const colleague = winnerId ? rows.get('users', winnerId)?.name : undefined;
  const whose = winnerId === coachId ? 'on your other device' : `by ${colleague ?? 'an admin'}`;
  const work = describeWork(rows, writesToPutBack(rows, conflict));
  return { ...work, message: `A later edit ${whose} replaced yours.` };
}

function dismissal({ id, lost }: Conflict): Write {
  return { table: 'conflicts', op: 'update', payload: { id, edits: lost.map(keyOf) } };
}

export function dismissConflict(conflict: Conflict): Command {
  return writing(dismissal(conflict));
}

export function putBack(conflict: Conflict): Command {
  return ({ rows }) => {
    const writes = writesToPutBack(rows, conflict);
    if (writes.length === 0) throw new Refusal('This is no longer on this device.');
    for (const write of writes) {
      if (write.table === 'matches' && write.op === 'update' && write.payload.sheet) {
        checkTeamSheet(rows, write.payload.id, write.payload.sheet);
      }
    }
    return [[...writes, dismissal(conflict)]];
  };
}

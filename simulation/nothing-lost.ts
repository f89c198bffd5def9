import { syncLimits } from '@gainline/shared/protocol/limits';
import { partsOf } from '@gainline/shared/protocol/revise';
import type { TableRow } from '@gainline/shared/protocol/rows';
import { stringify } from 'safe-stable-stringify';
import { confirmed, inSightOn, isErased, isInSight, type Check, type Ending } from './ending';
import type { Entered } from './entered';
import type { Deed } from './witness';

/** The server gives another shirt where two coaches gave out the same one. */
const textOf = (value: unknown): string | undefined =>
  stringify(value ?? null, (key, each) => (key === 'shirt' ? undefined : each));

const placeOf = ({ table, id, part }: Entered): string => `${table} ${id} ${part}`;

/** Whether the row has the value in its part, or is a notice that holds it for this coach. */
function holds({ table, row }: TableRow, entered: Entered, userId: string): boolean {
  const wanted = textOf(entered.value);
  if (table !== 'conflicts') {
    const isIt = table === entered.table && row.id === entered.id;
    return isIt && textOf(partsOf(table, row)[entered.part]) === wanted;
  }
  return (
    row.rowId === entered.id &&
    row.coachId === userId &&
    row.lost.some(
      ({ part, json }) => part === entered.part && json && textOf(JSON.parse(json)) === wanted,
    )
  );
}

function isFinal({ rows }: Ending, entered: Entered): boolean {
  const { table, id } = entered;
  const row = rows.get(table, id);
  return !!row && holds({ table, row } as TableRow, entered, '');
}

/** The values that someone replaced, or put away, with the value in front of them. */
function knowinglyReplaced({ witness }: Ending): Set<string> {
  const all = [...witness.deeds.flatMap(({ entered }) => entered), ...witness.enteredOnServer];
  return new Set(all.map((entered) => placeOf(entered) + textOf(entered.saw)));
}

/** After a rollback the promise covers what phones still hold. */
function wasBeyondRecovery(
  { witness }: Ending,
  deed: Deed,
  isIt: (held: TableRow) => boolean,
): boolean {
  const { forgotten, heldAtRollbacks } = witness;
  const since = heldAtRollbacks.slice(deed.rollbacksBefore);
  return forgotten.has(deed.entryId ?? '') && since.some((held) => !held.some(isIt));
}

/** All that a coach entered is final, or was replaced by someone who saw it, or is in a notice. */
export const nothingLost: Check = function* (ending) {
  const { witness, rows, receipts } = ending;
  const replaced = knowinglyReplaced(ending);
  const conflicts = rows.all('conflicts').map((row) => ({ table: 'conflicts', row }) as const);
  for (const deed of confirmed(witness)) {
    const { table, payload, label, device, entryId = '' } = deed;
    if (isInSight(deed) || isErased(ending, payload)) continue;
    const status = receipts.get(entryId) ?? (witness.forgotten.has(entryId) ? 'applied' : 'lost');
    if (status !== 'applied') yield `${label} was ${status} in silence`;

    const isItsRow = (held: TableRow): boolean =>
      held.table === table && held.row.id === payload.id;
    if (!rows.get(table, payload.id)) {
      const isShown = ending.devices.flatMap(inSightOn).some((it) => it.payload.id === payload.id);
      const isErasedSince = witness.heldAtRollbacks
        .flat()
        .some((it) => isItsRow(it) && isErased(ending, it.row));
      if (!isShown && !isErasedSince && !wasBeyondRecovery(ending, deed, isItsRow))
        yield `${label} left no row`;
      continue;
    }
    for (const entered of table === 'conflicts' ? [] : deed.entered) {
      const isHeldBy = (held: TableRow): boolean => holds(held, entered, device.userId);
      const isAccountedFor =
        isFinal(ending, entered) ||
        replaced.has(placeOf(entered) + textOf(entered.value)) ||
        conflicts.some(isHeldBy) ||
        isErased(ending, Object(entered.value)) ||
        wasBeyondRecovery(ending, deed, isHeldBy);
      if (!isAccountedFor) yield `${label} lost ${placeOf(entered)} = ${textOf(entered.value)}`;
    }
  }
};

/** Of all the edits to one part, the latest stands unless someone replaced it knowingly. */
export const latestEditWins: Check = function* (ending) {
  const { witness, receipts } = ending;
  const replaced = knowinglyReplaced(ending);
  const latest = new Map<string, { deed: Deed; entered: Entered }>();
  for (const deed of witness.deeds) {
    for (const entered of deed.table === 'conflicts' ? [] : deed.entered) {
      const { deed: other } = latest.get(placeOf(entered)) ?? {};
      if (!other || deed.stamp >= other.stamp) latest.set(placeOf(entered), { deed, entered });
    }
  }
  const serversOwn = new Set(witness.enteredOnServer.map(placeOf));
  for (const [place, { deed, entered }] of latest) {
    const isInDoubt = deed.aheadMs > syncLimits.clockToleranceMs || serversOwn.has(place);
    const wasTaken = receipts.get(deed.entryId ?? '') === 'applied';
    if (isInDoubt || !wasTaken || isErased(ending, deed.payload)) continue;
    if (isFinal(ending, entered) || replaced.has(place + textOf(entered.value))) continue;
    yield `${deed.label} gave way to an earlier edit of ${place}`;
  }
};

/** Whatever a phone held when the server went back is there again, or in sight on a phone. */
export const rowsComeBack: Check = function* (ending) {
  const shown = new Set(ending.devices.flatMap(inSightOn).map(({ payload }) => payload.id));
  for (const { table, row } of ending.witness.heldAtRollbacks.at(-1) ?? []) {
    if (ending.rows.get(table, row.id) || shown.has(row.id) || isErased(ending, row)) continue;
    yield `${table} ${row.id} never came back`;
  }
};

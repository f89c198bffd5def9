import type { TapContext, Write } from '@gainline/shared/protocol/command';
import { WHOLE } from '@gainline/shared/protocol/merge';
import { changedParts, partsOf } from '@gainline/shared/protocol/revise';
import type { Row, TableName } from '@gainline/shared/protocol/rows';
import { tableOf } from '@gainline/shared/protocol/tables';

/** One value that was put into one part of a row, and the value that its author saw there. */
export interface Entered {
  table: TableName;
  id: string;
  part: string;
  value: unknown;
  saw: unknown;
}

export function enteredBetween(
  table: TableName,
  before: Row | undefined,
  after: Row,
  restated: string[] = [],
): Entered[] {
  const [saw, values] = [partsOf(table, before), partsOf(table, after)];
  return [...new Set([...restated, ...changedParts(saw, values)])].map((part) => {
    return { table, id: after.id, part, value: values[part] ?? null, saw: saw[part] ?? null };
  });
}

/** What the write changes on its author's screen. It runs the rule alone, and none of the merge. */
export function enteredBy({ table, op, payload }: Write, tap: TapContext): Entered[] {
  const before = tap.rows.get(table, payload.id);
  const context = { ...tap, entryId: payload.id, now: tap.stamp };
  const outcome =
    op === 'update' && !before
      ? undefined
      : tableOf(table)[op]?.run(payload, context, before as Row);
  const changes = outcome?.status === 'applied' ? outcome.changes : [];
  return changes.flatMap(({ table: changed, row }) => {
    if (changed !== table) return [];
    if (before && 'lost' in before) return dismissedFrom(before);
    const whole = tableOf(table).merge.find(({ split }) => WHOLE in split(row));
    const namesWhole = whole?.fields.some((field) => field in payload);
    return enteredBetween(table, before, row, namesWhole ? [WHOLE] : []);
  });
}

/** A coach who dismisses a notice has read the values that it held. */
function dismissedFrom({ rowId: id, lost }: Row<'conflicts'>): Entered[] {
  return lost.flatMap(({ table, part, json }) =>
    json ? { table: table as TableName, id, part, value: undefined, saw: JSON.parse(json) } : [],
  );
}

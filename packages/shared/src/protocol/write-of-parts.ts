import type { Write } from './command';
import { pick, type Parts } from './merge';
import { partsOf, withParts } from './revise';
import type { Row, TableName } from './rows';
import { tableOf } from './tables';

/** The ordinary write that gives these parts of the row these values. */
export function writeOfParts(table: TableName, current: Row, values: Parts): Write {
  const { merge, update, payloadFor } = tableOf(table);
  const row = withParts(table, current, { ...partsOf(table, current), ...values });
  const isGiven = (part: string): boolean => part in values;
  const fields = merge.flatMap(({ fields, split }) => {
    const parts = Object.keys({ ...split(current), ...split(row) });
    return fields.filter((field) => (parts.includes(field) ? isGiven(field) : parts.some(isGiven)));
  });
  const payload = payloadFor?.(row) ?? (update ? pick(row, ['id', ...fields]) : row);
  return { table, op: update ? 'update' : 'insert', payload } as Write;
}

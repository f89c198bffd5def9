import { id } from './fields';
import type { RowReader } from './rows';
import type { Entry } from './sync';
import { tableOf } from './tables';
import { words, type WorkInWords } from './wording';

type Work = Pick<Entry, 'table' | 'op'> & { payload: object };

function textIn(value: unknown): string[] {
  if (typeof value === 'string') return id.safeParse(value).success ? [] : [value];
  return value instanceof Object ? Object.values(value).flatMap(textIn) : [];
}

function describe(rows: RowReader, { table, op, payload }: Work): WorkInWords {
  const { noun, describe } = tableOf(table).wording;
  if (op !== 'restore') return describe?.(payload as never, rows, op) ?? words([noun]);
  const content = { ...payload, revisions: undefined, signature: undefined };
  return words([noun, 'from before the server was restored'], textIn(content));
}

/** A group of writes as a coach would say it: "Try, 23:10, v Oakmere". */
export function describeWork(rows: RowReader, writes: readonly Work[]): WorkInWords {
  const all = writes.map((write) => describe(rows, write));
  const title = all[0]?.title ?? 'Work on an erased player';
  return { title, details: all.flatMap(({ details }) => details) };
}

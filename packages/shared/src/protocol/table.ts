import type { z } from 'zod';
import { refuse, type Outcome } from './outcome';
import type { RowReader, RowRef, TableName } from './rows';

export interface Authorship {
  entryId: string;
  userId: string;
  /** When the coach tapped, in server-corrected time. */
  stamp: number;
}

export interface RuleContext extends Authorship {
  rows: RowReader;
  /** The time of the decision: the tap on a phone, the arrival on the server. */
  now: number;
}

/** Accepts or refuses one kind of write, and says which rows it leaves behind. Pure. */
export interface Rule<Schema extends z.ZodType, Current> {
  payload: Schema;
  run(payload: unknown, context: RuleContext, current: Current): Outcome;
}

export function rule<Schema extends z.ZodType, Current>(
  payload: Schema,
  decide: (payload: z.output<Schema>, context: RuleContext, current: Current) => Outcome,
): Rule<Schema, Current> {
  return {
    payload,
    run(unchecked, context, current) {
      const checked = payload.safeParse(unchecked);
      if (checked.success) return decide(checked.data, context, current);
      return refuse('invalid', checked.error.issues[0]?.message ?? 'This is not valid.');
    },
  };
}

export interface Table<Stored extends { id: string }> {
  row: z.ZodObject;
  /** The row this one belongs to. The chain of parents decides which team may see it. */
  parent?: { table: TableName; key: keyof Stored & string };
  insert?: Rule<z.ZodType, Stored | undefined>;
  update?: Rule<z.ZodType, Stored>;
  /** Takes a row as a phone holds it, after the server was restored from a backup. */
  restore?: Rule<z.ZodType, Stored | undefined>;
  /**
   * Devices work out the same id on their own, so `insert` is shown a row that is already there.
   * In other tables a second insert changes nothing.
   */
  sharedIds?: true;
  /** Set where a row follows from its insert alone, which spares sending it back to its author. */
  rowFromInsert?(payload: unknown, author: Authorship): Stored;
  /** Other rows that must exist before this one can be restored, its parent aside. */
  needs?(row: Stored): RowRef[];
  /** Set on tables that grow with every season: phones load their old rows last. */
  history?: {
    /** The latest time that the row has to do with, which may be ahead. */
    dateOf(row: Stored, rows: RowReader): number;
    /** Whether the row still asks for attention, however old it is. */
    isUnfinished?(row: Stored, rows: RowReader): boolean;
    /** Set where either answer can change when only the row's parent does. */
    followsParent?: true;
    /** For rows that are stored together, rather than by their dates. */
    shardOf?(row: Stored): string;
  };
}

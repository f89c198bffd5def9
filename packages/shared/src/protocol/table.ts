import type { z } from 'zod';
import type { Merge } from './merge';
import { refuse, type Outcome } from './outcome';
import type { RowReader, TableName } from './rows';
import type { WorkInWords } from './wording';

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

type FieldOf<Stored> = keyof Stored & string;

/** A field that holds an id, a list of ids, or a list of items that each have one. */
export interface Reference<Stored> {
  table: TableName;
  /** For a list of items, the key under which each has its id. */
  item?: string;
  /** Whether this row goes with the one that it names, keeps the bare id, or is rewritten. */
  onErase: 'cascade' | 'keep' | ((row: Stored, erasedId: string, rows: RowReader) => Stored);
}

export interface Viewer {
  userId: string;
  /** The lanes in which the viewer's device still holds writes to a table that redacts. */
  unsent: readonly string[];
}

/** Whose a row is. Only they may write it, and only they receive it. */
export interface Scope<Stored> {
  /** It belongs to the coaches of any row that these references name. */
  through?: FieldOf<Stored>[];
  /** It belongs to no coach but those in this field. */
  coach?: FieldOf<Stored>;
  /** Every coach of the program receives it. */
  program?: true;
  /** What one of those coaches receives of the row, if anything. */
  redact?(row: Stored, rows: RowReader, viewer: Viewer): Stored | undefined;
  /** Further coaches whose own rows may name this one. */
  nameableBy?(row: Stored, rows: RowReader): string[];
}

interface Wording {
  /** One row, such as "Session plan". */
  noun: string;
  /** One write, from the payload of its rule. */
  describe?(payload: never, rows: RowReader, op: 'insert' | 'update'): WorkInWords;
}

export interface Table<Stored extends { id: string }> {
  row: z.ZodObject;
  /** Raise it when the row's shape changes. An updated app then fetches the rows again. */
  version: number;
  references: { [Field in FieldOf<Stored>]?: Reference<Stored> };
  scope: Scope<Stored>;
  /** Where two coaches' edits meet. A field that is in none of these is as the rule leaves it. */
  merge: Merge<Stored>[];
  wording: Wording;

  insert?: Rule<z.ZodType, Stored | undefined>;
  update?: Rule<z.ZodType, Stored>;
  /**
   * Devices work out the same id on their own, so `insert` is shown a row that is already there.
   * In other tables a second insert changes nothing.
   */
  idOf?(payload: never, userId: string): string;
  /** Writes in one lane apply in the order of their taps. A lane is otherwise one id. */
  lane?: FieldOf<Stored>;
  /** Set where a row follows from its insert alone, which spares sending it back to its author. */
  rowFromInsert?(payload: unknown, author: Authorship): Stored;
  /** The payload that leaves the row like this, where that is not simply its merged fields. */
  payloadFor?(row: Stored): object;
  /** Brings a row of an earlier version to this one, where the schema's defaults do not. */
  upgrade?(row: Stored): Stored;
  /** Merged fields that decide access. The journal keeps their edits, so no restore undoes one. */
  lasting?: FieldOf<Stored>[];
  /** Has the last word on a signed copy that a phone hands back, once it is merged. */
  restore?(
    merged: Stored,
    copies: { held: Stored; current: Stored | undefined },
    context: RuleContext,
  ): Outcome;
  /** Set where the rows are a coach's own business, and no part of a player's export. */
  unexported?: true;
  /** Set on tables that grow with every season: phones load their old rows last. */
  history?: {
    /** The latest time that the row has to do with, which may be ahead. */
    dateOf(row: Stored, rows: RowReader): number;
    /** Whether the row still asks for attention, however old it is. */
    isUnfinished?(row: Stored, rows: RowReader): boolean;
    /** The reference to a row whose change can alter either answer. */
    follows?: FieldOf<Stored>;
    /** For rows that are stored together, rather than by their dates. */
    shardOf?(row: Stored): string;
  };
}

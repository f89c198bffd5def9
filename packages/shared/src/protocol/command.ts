import type { z } from 'zod';
import { seenBy } from './decide';
import type { Row, RowReader, TableName } from './rows';
import type { Entry } from './sync';
import type { tables } from './tables';

type WriteTo<Name extends TableName, Op extends 'insert' | 'update'> =
  (typeof tables)[Name] extends Record<Op, { payload: infer Schema }>
    ? {
        table: Name;
        op: Op;
        payload: z.input<Schema>;
        /** The row as a form showed it, or null for none. Left out, it is the row as it stands. */
        opened?: Row<Name> | null;
      }
    : never;

export type Write = {
  [Name in TableName]: WriteTo<Name, 'insert'> | WriteTo<Name, 'update'>;
}[TableName];

export interface TapContext {
  /** The rows as they stand after every earlier tap. */
  rows: RowReader;
  userId: string;
  deviceId: string;
  stamp: number;
  newId(): string;
}

/**
 * One user action. It gives groups of writes: a group stands or falls together, so most commands
 * give one and a bulk action gives one a player. It gives none where there is nothing to do.
 */
export type Command = (context: TapContext) => Write[][];

/** Thrown by a command that cannot be carried out. The message is shown to the coach. */
export class Refusal extends Error {}

/** The command for writes that depend on nothing already stored. */
export function writing(...writes: Write[]): Command {
  return () => [writes];
}

/** Several commands as one tap. Each sees the rows as they stood before it. */
export function inOneTap(commands: readonly Command[]): Command {
  return (context) => commands.flatMap((command) => command(context));
}

/** The payload passes through JSON, so a rule sees at the tap just what it will see on the server. */
export function entryFor(
  { table, op, payload, opened }: Write,
  id: string,
  { rows, userId, stamp }: Pick<TapContext, 'rows' | 'userId' | 'stamp'>,
): Entry {
  const entry = { id, table, op, stamp, payload: JSON.parse(JSON.stringify(payload)) };
  const seen = seenBy(entry, rows, userId, opened);
  return seen ? { ...entry, seen } : entry;
}

import { z } from 'zod';
import { id, instant } from '../protocol/fields';
import { apply } from '../protocol/outcome';
import { ancestry, MOST_PARTS, partName } from '../protocol/revision';
import { rule, type Table } from '../protocol/table';

/** Room for the largest session plan. */
const LONGEST_VALUE = 1_200_000;

const lostEditSchema = z.object({
  table: z.string().max(40),
  part: partName,
  ids: ancestry,
  /** The value as JSON. It is dropped at the dismissal, and the rest stays so as not to tell twice. */
  json: z.string().max(LONGEST_VALUE).nullable(),
});
export type LostEdit = z.infer<typeof lostEditSchema>;

/** A coach's edits to one row that gave way to someone who had not seen them. */
const conflictSchema = z.object({
  id,
  coachId: id,
  /** An event and its match share an id, and so a conflict. */
  rowId: id,
  /** The player or else the team that the row belongs to. */
  playerId: id.nullable(),
  teamId: id.nullable(),
  /** Null where the server made the winning change. */
  winnerId: id.nullable(),
  lost: z.array(lostEditSchema).max(MOST_PARTS),
  createdAt: instant,
});
export type Conflict = z.infer<typeof conflictSchema>;

export const keyOf = ({ table, part, ids }: LostEdit): string => `${table}/${part}/${ids[0]}`;

export const isOpen = ({ lost }: Conflict): boolean => lost.some(({ json }) => json !== null);

export function without(conflict: Conflict, isSettled: (edit: LostEdit) => boolean): Conflict {
  const lost = conflict.lost.map((edit) => (isSettled(edit) ? { ...edit, json: null } : edit));
  return { ...conflict, lost };
}

/** Edits are only ever added and settled, so two copies join as all of both. */
function joined(one: Conflict, other: Conflict): Conflict {
  const both = [...one.lost, ...other.lost];
  const settled = new Set(both.filter(({ json }) => json === null).map(keyOf));
  const lost = [...new Map(both.map((edit) => [keyOf(edit), edit])).values()];
  return without({ ...one, lost }, (edit) => settled.has(keyOf(edit)));
}

/** It names what the coach read, since more may have been added while they were offline. */
const dismissalSchema = z.object({ id, edits: z.array(z.string().max(128)).max(MOST_PARTS) });

export const conflicts = {
  row: conflictSchema,
  version: 1,
  references: {
    coachId: { table: 'users', onErase: 'keep' },
    playerId: { table: 'players', onErase: 'cascade' },
    teamId: { table: 'teams', onErase: 'cascade' },
  },
  scope: { coach: 'coachId', through: ['playerId', 'teamId'] },
  merge: [],
  wording: { noun: 'Notice of a replaced edit' },
  unexported: true,
  history: { dateOf: (conflict) => conflict.createdAt, isUnfinished: isOpen },
  update: rule(dismissalSchema, ({ edits }, _, conflict: Conflict) =>
    apply({
      table: 'conflicts',
      row: without(conflict, (edit) => edits.includes(keyOf(edit))),
    }),
  ),
  restore: (_, { held, current }) =>
    apply({ table: 'conflicts', row: joined(current ?? held, held) }),
} satisfies Table<Conflict>;

declare module '../protocol/rows' {
  interface RowTypes {
    conflicts: Conflict;
  }
}

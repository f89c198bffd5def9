import { z } from 'zod';
import { displayName } from '../people/squad';
import { id } from '../protocol/fields';
import { byItem } from '../protocol/merge';
import { apply } from '../protocol/outcome';
import type { RowReader } from '../protocol/rows';
import { rule, type Table } from '../protocol/table';
import { words, type WorkInWords } from '../protocol/wording';

const MOST_PLAYERS = 200;

function listOf<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z.array(item).max(MOST_PLAYERS, `A register holds at most ${MOST_PLAYERS} players.`);
}

const markSchema = z.object({ playerId: id, here: z.boolean() });
const answerSchema = z.object({ playerId: id, available: z.boolean() });

const listsSchema = z.object({
  /** Those whom "All here" counted. A mark outranks this, so "All here" undoes no absence. */
  roll: listOf(id),
  marks: listOf(markSchema),
  /** In or Out, said beforehand by the player or for them. */
  answers: listOf(answerSchema),
});
export type RegisterLists = z.infer<typeof listsSchema>;

/** A register has its event's id. */
const registerSchema = listsSchema.extend({ id, eventId: id });
export type Register = z.infer<typeof registerSchema>;

export function emptyRegister(eventId: string): Register {
  return { id: eventId, eventId, roll: [], marks: [], answers: [] };
}

const changeSchema = listsSchema.partial().extend({ id, eventId: id });

const playerOf = ({ playerId }: { playerId: string }): string => playerId;

function withoutPlayer(register: Register, erasedId: string): Register {
  return {
    ...register,
    roll: register.roll.filter((playerId) => playerId !== erasedId),
    marks: register.marks.filter(({ playerId }) => playerId !== erasedId),
    answers: register.answers.filter(({ playerId }) => playerId !== erasedId),
  };
}

function describe(change: z.input<typeof changeSchema>, rows: RowReader): WorkInWords {
  const { id, roll, marks = [], answers = [] } = change;
  const line = (playerId: string, word: string): string =>
    `${displayName(rows, playerId)}: ${word}`;
  return words(
    [change.answers ? 'Availability' : 'Register', rows.get('events', id)?.title],
    [
      Boolean(roll?.length) && 'All here',
      ...marks.map(({ playerId, here }) => line(playerId, here ? 'here' : 'absent')),
      ...answers.map(({ playerId, available }) => line(playerId, available ? 'in' : 'out')),
    ],
  );
}

export const registers = {
  row: registerSchema,
  version: 1,
  references: {
    eventId: { table: 'events', onErase: 'cascade' },
    roll: { table: 'players', onErase: withoutPlayer },
    marks: { table: 'players', item: 'playerId', onErase: withoutPlayer },
    answers: { table: 'players', item: 'playerId', onErase: withoutPlayer },
  },
  scope: { through: ['eventId'] },
  merge: [byItem('roll'), byItem('marks', playerOf), byItem('answers', playerOf)],
  wording: { noun: 'Register', describe },
  history: {
    dateOf: ({ eventId }, rows) => rows.get('events', eventId)?.end ?? 0,
    follows: 'eventId',
  },
  idOf: ({ eventId }: Register) => eventId,
  insert: rule(changeSchema, (change, _, current: Register | undefined) =>
    apply({ table: 'registers', row: { ...(current ?? emptyRegister(change.id)), ...change } }),
  ),
} satisfies Table<Register>;

declare module '../protocol/rows' {
  interface RowTypes {
    registers: Register;
  }
}

import { z } from 'zod';
import { playerName } from '../people/squad';
import { id, instant, requiredText } from '../protocol/fields';
import { byField } from '../protocol/merge';
import { apply } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';
import { keySchema } from '../standard/pillar';

export const OBSERVATION_LIMIT = 500;

export const observationDetailsSchema = z.object({
  playerId: id,
  pillarKey: keySchema,
  text: requiredText(OBSERVATION_LIMIT, 'Say what you saw.'),
});
export type ObservationDetails = z.infer<typeof observationDetailsSchema>;

/** What a coach saw a player do. Screens call it a note. No other coach ever receives it. */
const observationSchema = observationDetailsSchema.extend({
  id,
  coachId: id,
  createdAt: instant,
  removed: z.boolean(),
});
export type Observation = z.infer<typeof observationSchema>;

export const observations = {
  row: observationSchema,
  version: 1,
  references: {
    playerId: { table: 'players', onErase: 'cascade' },
    coachId: { table: 'users', onErase: 'keep' },
  },
  scope: { through: ['playerId'], coach: 'coachId' },
  merge: [byField('removed')],
  wording: {
    noun: 'Note',
    describe: (note: Partial<Observation> & { id: string }, rows) =>
      words(
        [
          note.removed ? 'Remove a note' : 'Note',
          playerName(rows, note.playerId ?? rows.get('observations', note.id)?.playerId),
        ],
        [note.text],
      ),
  },
  history: { dateOf: ({ createdAt }) => createdAt },
  insert: rule(observationDetailsSchema.extend({ id }), (note, { userId, stamp }) =>
    apply({
      table: 'observations',
      row: { ...note, coachId: userId, createdAt: stamp, removed: false },
    }),
  ),
  update: rule(z.object({ id, removed: z.boolean() }), ({ removed }, _, note: Observation) =>
    apply({ table: 'observations', row: { ...note, removed } }),
  ),
} satisfies Table<Observation>;

declare module '../protocol/rows' {
  interface RowTypes {
    observations: Observation;
  }
}

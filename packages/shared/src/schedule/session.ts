import { z } from 'zod';
import { id, requiredText, text } from '../protocol/fields';
import { whole } from '../protocol/merge';
import { apply } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';
import { PILLAR_COUNT } from '../standard/pillar';
import { editedFields, lastEdit, withFirstRevision } from './last-edit';

export const MOST_BLOCKS = 12;
export const MOST_DRILLS = 12;
export const TOO_MANY_BLOCKS = `A session holds at most ${MOST_BLOCKS} blocks.`;
export const TOO_MANY_DRILLS = `A block holds at most ${MOST_DRILLS} drills.`;
const MINUTES = 'Enter minutes from 1 to 90.';

export const drillSchema = z.object({
  id,
  name: requiredText(80, 'Name the drill.'),
  minutes: z.int(MINUTES).min(1, MINUTES).max(90, MINUTES),
  points: text(1000),
  equipment: text(200).nullable(),
  /** The keys of the pillars that it trains. */
  pillars: z.array(text(40)).max(PILLAR_COUNT).optional(),
});
export type Drill = z.infer<typeof drillSchema>;

/** Blocks and drills run in the order of their arrays. */
export const blockSchema = z.object({
  id,
  name: requiredText(80, 'Name the block.'),
  drills: z.array(drillSchema).max(MOST_DRILLS, TOO_MANY_DRILLS),
});
export type Block = z.infer<typeof blockSchema>;

/** A session has its event's id, so two coaches who plan one offline write the same row. */
export const planSchema = z.object({
  id,
  eventId: id,
  title: requiredText(80, 'Enter a title.'),
  blocks: z.array(blockSchema).max(MOST_BLOCKS, TOO_MANY_BLOCKS),
});

const sessionSchema = planSchema.extend(editedFields);
export type Session = z.infer<typeof sessionSchema>;
export type Plan = Pick<Session, 'title' | 'blocks'>;

export const sessions = {
  row: sessionSchema,
  version: 2,
  upgrade: withFirstRevision,
  references: { eventId: { table: 'events', onErase: 'cascade' } },
  scope: { through: ['eventId'] },
  merge: [whole('title', 'blocks')],
  wording: {
    noun: 'Session plan',
    describe: ({ title, blocks }: Plan) =>
      words(
        ['Session plan', title],
        blocks
          .flatMap((block) => block.drills)
          .flatMap(({ name, minutes, points, equipment }) => [
            `${name}, ${minutes} min`,
            points,
            equipment,
          ]),
      ),
  },
  idOf: ({ eventId }: Session) => eventId,
  history: {
    dateOf: (session, rows) => rows.get('events', session.eventId)?.end ?? session.updatedAt,
    follows: 'eventId',
  },
  insert: rule(planSchema, (plan, context, current: Session | undefined) =>
    apply({ table: 'sessions', row: { ...plan, ...lastEdit(context, current) } }),
  ),
} satisfies Table<Session>;

declare module '../protocol/rows' {
  interface RowTypes {
    sessions: Session;
  }
}

import { z } from 'zod';
import { id, requiredText, text } from '../protocol/fields';
import { apply, supersede } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';
import { basedOnField, editedBy, editedFields, isLater } from './latest-wins';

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
  parent: { table: 'events', key: 'eventId' },
  sharedIds: true,
  history: {
    dateOf: (session, rows) => rows.get('events', session.eventId)?.end ?? session.updatedAt,
    followsParent: true,
  },
  insert: rule(
    planSchema.extend(basedOnField).refine((plan) => plan.id === plan.eventId),
    ({ basedOn, ...plan }, context, current: Session | undefined) =>
      !current || isLater(editedBy(context), current)
        ? apply({ table: 'sessions', row: { ...plan, ...editedBy(context) } })
        : supersede('A later change to this session replaced yours.'),
  ),
} satisfies Table<Session>;

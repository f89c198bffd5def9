import { z } from 'zod';
import { playerName } from '../people/squad';
import { id, instant, requiredText } from '../protocol/fields';
import { byField } from '../protocol/merge';
import { apply, refuse, waitFor, type Outcome } from '../protocol/outcome';
import type { RowReader } from '../protocol/rows';
import { rule, type RuleContext, type Table } from '../protocol/table';
import { words } from '../protocol/wording';
import { TAKE_LIMIT } from './player-take';

export const MOST_REPLIES = 20;

export const replyTextSchema = z.object({
  text: requiredText(TAKE_LIMIT, 'Write your reply first.'),
});
const newReplySchema = replyTextSchema.extend({ id, takeId: id });

/** A coach's answer to a player's take. The player and their other coaches read it. */
export const takeReplySchema = newReplySchema.extend({
  playerId: id,
  coachId: id,
  createdAt: instant,
  removed: z.boolean(),
});
export type TakeReply = z.infer<typeof takeReplySchema>;

/** Oldest first. */
export function repliesTo(rows: RowReader, takeId: string): TakeReply[] {
  return rows
    .where('replies', 'takeId', takeId)
    .filter(({ removed }) => !removed)
    .sort((a, b) => a.createdAt - b.createdAt);
}

function add(reply: z.infer<typeof newReplySchema>, { rows, userId, stamp }: RuleContext): Outcome {
  const take = rows.get('takes', reply.takeId);
  if (!take) return waitFor('takes', reply.takeId);
  if (repliesTo(rows, take.id).length >= MOST_REPLIES) {
    return refuse('invalid', `A take holds at most ${MOST_REPLIES} replies.`);
  }
  const author = { coachId: userId, createdAt: stamp };
  return apply({
    table: 'replies',
    row: { ...reply, ...author, playerId: take.playerId, removed: false },
  });
}

export const replies = {
  row: takeReplySchema,
  version: 1,
  references: {
    takeId: { table: 'takes', onErase: 'cascade' },
    playerId: { table: 'players', onErase: 'cascade' },
    coachId: { table: 'users', onErase: 'keep' },
  },
  scope: { through: ['takeId'] },
  merge: [byField('removed')],
  wording: {
    noun: 'Reply',
    describe({ id, takeId, text, removed }: Partial<TakeReply> & { id: string }, rows) {
      const about = takeId ? rows.get('takes', takeId) : rows.get('replies', id);
      return words(
        [removed ? 'Remove a reply' : 'Reply', playerName(rows, about?.playerId)],
        [text],
      );
    },
  },
  insert: rule(newReplySchema, add),
  update: rule(
    z.object({ id, removed: z.boolean() }),
    ({ removed }, { userId }, reply: TakeReply) =>
      reply.coachId === userId
        ? apply({ table: 'replies', row: { ...reply, removed } })
        : refuse('forbidden', 'This is not your reply.'),
  ),
} satisfies Table<TakeReply>;

declare module '../protocol/rows' {
  interface RowTypes {
    replies: TakeReply;
  }
}

import { z } from 'zod';
import { id, instant, requiredText } from '../protocol/fields';
import type { Table } from '../protocol/table';

export const TAKE_LIMIT = 1000;

/** A player's comment on a published evaluation. Coaches only read it. */
export const playerTakeSchema = z.object({
  id,
  playerId: id,
  evaluationId: id,
  text: requiredText(TAKE_LIMIT, 'Write your take first.'),
  createdAt: instant,
});
export type PlayerTake = z.infer<typeof playerTakeSchema>;

export const takes = {
  row: playerTakeSchema,
  version: 1,
  references: {
    playerId: { table: 'players', onErase: 'cascade' },
    evaluationId: { table: 'seals', onErase: 'cascade' },
  },
  scope: { through: ['playerId'] },
  merge: [],
  wording: { noun: 'Player’s take' },
} satisfies Table<PlayerTake>;

declare module '../protocol/rows' {
  interface RowTypes {
    takes: PlayerTake;
  }
}

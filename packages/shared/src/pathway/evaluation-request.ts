import { z } from 'zod';
import { id, instant, text } from '../protocol/fields';
import { apply, supersede } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';

/** Made by a player. Opening a window that names it makes it scheduled. */
export const evaluationRequestSchema = z.object({
  id,
  playerId: id,
  note: text(500).trim().nullable(),
  status: z.enum(['pending', 'scheduled', 'declined']),
  createdAt: instant,
});
export type EvaluationRequest = z.infer<typeof evaluationRequestSchema>;

export const requests = {
  row: evaluationRequestSchema,
  parent: { table: 'players', key: 'playerId' },
  update: rule(
    z.object({ id, status: z.literal('declined') }),
    ({ status }, _, request: EvaluationRequest) =>
      request.status === 'scheduled'
        ? supersede('A coach had already opened an evaluation for this request.')
        : apply({ table: 'requests', row: { ...request, status } }),
  ),
} satisfies Table<EvaluationRequest>;

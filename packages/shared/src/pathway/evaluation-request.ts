import { z } from 'zod';
import type { EvaluationWindow } from '../evaluation/window';
import { id, instant, text } from '../protocol/fields';
import { apply, refuse, supersede, type Outcome } from '../protocol/outcome';
import { rule, type RuleContext, type Table } from '../protocol/table';

/** Made by a player. Opening a window that names it makes it scheduled. */
export const evaluationRequestSchema = z.object({
  id,
  playerId: id,
  note: text(500).trim().nullable(),
  status: z.enum(['pending', 'scheduled', 'declined']),
  createdAt: instant,
});
export type EvaluationRequest = z.infer<typeof evaluationRequestSchema>;

const answerSchema = z.object({ id, status: z.enum(['declined', 'scheduled']) });

function answer(
  { status }: z.infer<typeof answerSchema>,
  { rows }: RuleContext,
  request: EvaluationRequest,
): Outcome {
  if (status === 'declined' && request.status === 'scheduled') {
    return supersede('A coach had already opened an evaluation for this request.');
  }
  const answersIt = ({ status, closesAt }: EvaluationWindow): boolean =>
    status !== 'cancelled' && closesAt >= request.createdAt;
  if (status === 'scheduled' && !rows.under('windows', request.playerId).some(answersIt)) {
    return refuse('outOfDate', 'This player has no open evaluation. Start a new one.');
  }
  return apply({ table: 'requests', row: { ...request, status } });
}

export const requests = {
  row: evaluationRequestSchema,
  parent: { table: 'players', key: 'playerId' },
  update: rule(answerSchema, answer),
} satisfies Table<EvaluationRequest>;

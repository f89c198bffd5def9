import { z } from 'zod';
import type { EvaluationWindow } from '../evaluation/window';
import { playerName } from '../people/squad';
import { id, instant, text } from '../protocol/fields';
import { apply, refuse, supersede, type Outcome } from '../protocol/outcome';
import { tableRow, type RowReader, type TableRow } from '../protocol/rows';
import { rule, type RuleContext, type Table } from '../protocol/table';
import { words } from '../protocol/wording';

/** Made by a player. Opening any window on them makes it scheduled, until that is cancelled. */
export const evaluationRequestSchema = z.object({
  id,
  playerId: id,
  note: text(500).trim().nullable(),
  status: z.enum(['pending', 'scheduled', 'declined']),
  createdAt: instant,
});
export type EvaluationRequest = z.infer<typeof evaluationRequestSchema>;

const couldAnswer = ({ status, closesAt }: EvaluationWindow, request: EvaluationRequest): boolean =>
  status !== 'cancelled' && closesAt >= request.createdAt;

export function pendingRequestOf(rows: RowReader, playerId: string): EvaluationRequest | undefined {
  return rows.where('requests', 'playerId', playerId).find(({ status }) => status === 'pending');
}

/** The request that becomes scheduled when this window opens, if there is one. */
export function requestNamedBy(rows: RowReader, opened: EvaluationWindow): TableRow[] {
  const request = opened.requestId ? rows.get('requests', opened.requestId) : undefined;
  return request?.playerId === opened.playerId
    ? [tableRow('requests', { ...request, status: 'scheduled' })]
    : [];
}

/** The requests that go back to pending when this window is cancelled. */
export function requestsLeftBy(rows: RowReader, cancelled: EvaluationWindow): TableRow[] {
  const others = rows
    .where('windows', 'playerId', cancelled.playerId)
    .filter(({ id }) => id !== cancelled.id);
  // A window that was open already answers a request without naming it.
  const isAnswered = (request: EvaluationRequest): boolean =>
    others.some((other) =>
      other.requestId === request.id
        ? other.status !== 'cancelled'
        : cancelled.requestId !== request.id && couldAnswer(other, request),
    );
  return rows
    .where('requests', 'playerId', cancelled.playerId)
    .filter((request) => request.status === 'scheduled' && !isAnswered(request))
    .map((request) => tableRow('requests', { ...request, status: 'pending' }));
}

const answerSchema = z.object({ id, status: z.enum(['declined', 'scheduled']) });

function answer(
  { status }: z.infer<typeof answerSchema>,
  { rows }: RuleContext,
  request: EvaluationRequest,
): Outcome {
  if (status === 'declined' && request.status === 'scheduled') {
    return supersede('A coach had already opened an evaluation for this request.');
  }
  const windows = rows.where('windows', 'playerId', request.playerId);
  if (status === 'scheduled' && !windows.some((window) => couldAnswer(window, request))) {
    return refuse('outOfDate', 'This player has no open evaluation. Start a new one.');
  }
  return apply({ table: 'requests', row: { ...request, status } });
}

export const requests = {
  row: evaluationRequestSchema,
  version: 1,
  references: { playerId: { table: 'players', onErase: 'cascade' } },
  scope: { through: ['playerId'] },
  merge: [],
  wording: {
    noun: 'Request for an evaluation',
    describe: ({ id, status }: z.input<typeof answerSchema>, rows) =>
      words([
        status === 'declined' ? 'Decline a request' : 'Accept a request',
        playerName(rows, rows.get('requests', id)?.playerId),
      ]),
  },
  update: rule(answerSchema, answer),
} satisfies Table<EvaluationRequest>;

declare module '../protocol/rows' {
  interface RowTypes {
    requests: EvaluationRequest;
  }
}

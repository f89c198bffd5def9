import { pathwaySchema } from '@gainline/shared/pathway/pathway';
import {
  answerSchema,
  goalProposalSchema,
  newRequestSchema,
  newTakeSchema,
} from '@gainline/shared/pathway/player-writes';
import { id } from '@gainline/shared/protocol/fields';
import { z } from 'zod';
import { signInOf } from '../accounts/guards';
import type { Routes } from '../http/routes';
import { write } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import { nudgePlayers } from './nudges';
import { addTake, answer, askForEvaluation, markRead, proposeGoal } from './player-writes';
import { LIST_LIMIT, readPathway } from './read-pathway';
import { playerSignInRoutes } from './sign-in-routes';

const config = { access: 'player', rateLimit: { max: 120 } } as const;

export const pathwayRoutes: Routes = async (app, services, io) => {
  await playerSignInRoutes(app, services, io);
  await nudgePlayers(app, services, io);

  app.get(
    '/api/pathway',
    {
      config,
      schema: { summary: 'Read your whole pathway', response: { 200: pathwaySchema } },
    },
    (request) => readPathway(services, signInOf(request)),
  );

  function accept<Body>(
    path: string,
    summary: string,
    body: z.ZodType<Body>,
    work: (tx: Transaction, playerId: string, body: Body) => Promise<void>,
  ): void {
    const schema = { summary, body, response: { 200: z.object({}) } };
    app.post(`/api/pathway/${path}`, { config, schema }, async (request) => {
      const { programId, subjectId } = signInOf(request);
      await write(services, programId, (tx) => work(tx, subjectId, request.body as Body));
      return {};
    });
  }

  accept('takes', 'Comment on one of your published evaluations', newTakeSchema, addTake);
  accept('goals', 'Propose a goal', goalProposalSchema, proposeGoal);
  accept('requests', 'Ask for an evaluation', newRequestSchema, askForEvaluation);
  accept('answers', 'Say whether you can come to an event', answerSchema, answer);
  accept(
    'read',
    'Mark your notifications as read',
    z.object({ ids: z.array(id).max(LIST_LIMIT) }),
    (tx, playerId, { ids }) => markRead(tx, playerId, ids),
  );
};

import {
  codeAnswerSchema,
  codeRequestSchema,
  dobAnswerSchema,
  playerSignedInSchema,
  ticketSchema,
} from '@gainline/shared/pathway/player-sign-in';
import { clientKind } from '@gainline/shared/people/account';
import { z } from 'zod';
import { startSignIn } from '../accounts/sign-ins';
import { handOverToken } from '../accounts/token-carriers';
import { afterReply, inBackground } from '../http/background';
import type { Routes } from '../http/routes';
import { checkCode, checkDob, issueCode, mailCode } from './sign-in';

/** By network address. A whole squad may sign in from the clubhouse. */
const config = { access: 'anyone', rateLimit: { max: 60 } } as const;

export const playerSignInRoutes: Routes = (app, services) => {
  const defer = inBackground(app, services);

  app.post(
    '/api/player/request-code',
    {
      config,
      schema: {
        summary: 'Mail a sign-in code. The reply is the same whether or not the address is known',
        body: codeRequestSchema,
        response: { 200: z.object({}) },
      },
    },
    async ({ body: { email } }, reply) => {
      const code = await issueCode(services, email);
      defer(afterReply(reply).then(() => mailCode(services, email, code)));
      return {};
    },
  );

  app.post(
    '/api/player/verify-code',
    {
      config,
      schema: {
        summary: 'Exchange the code for a ticket to the last step',
        body: codeRequestSchema.extend(codeAnswerSchema.shape),
        response: { 200: ticketSchema },
      },
    },
    async ({ body }) => ({ ticket: await checkCode(services, body.email, body.code) }),
  );

  app.post(
    '/api/player/verify-dob',
    {
      config,
      schema: {
        summary: 'Sign a player in with the ticket and their date of birth',
        body: codeRequestSchema.extend({
          ...ticketSchema.shape,
          ...dobAnswerSchema.shape,
          client: clientKind,
        }),
        response: { 200: playerSignedInSchema },
      },
    },
    async ({ body }, reply) => {
      const signIn = await checkDob(services, body);
      const token = await startSignIn(services, signIn);
      return { playerId: signIn.subjectId, ...handOverToken(reply, services, body.client, token) };
    },
  );
};

import { credentialsSchema, linkToken, recoverySchema } from '@gainline/shared/people/account';
import { z } from 'zod';
import { afterReply, inBackground } from '../http/background';
import { Problem } from '../http/problem';
import type { Routes } from '../http/routes';
import { countAttempt } from './attempts';
import { mailRecoveryLink } from './link-mail';
import { checkLink } from './one-time-links';

const LINKS_IN_WINDOW = 3;
const WINDOW_MS = 15 * 60_000;

const config = { access: 'anyone', rateLimit: { max: 60 } } as const;

export const recoveryRoutes: Routes = (app, services) => {
  const defer = inBackground(app, services);

  app.post(
    '/api/forgot-password',
    {
      config,
      schema: {
        summary: 'Mail a one-time link. The reply is the same whether or not the address is known',
        body: credentialsSchema.pick({ email: true }),
        response: { 200: recoverySchema },
      },
    },
    async ({ body: { email } }, reply) => {
      if ((await countAttempt(services, `recovery/${email}`, WINDOW_MS)) > LINKS_IN_WINDOW) {
        throw new Problem(429, 'tooManyTries', 'Too many links. Wait 15 minutes and ask again.');
      }
      defer(afterReply(reply).then(() => mailRecoveryLink(services, email)));
      return { sendsMail: Boolean(services.settings.smtpUrl) };
    },
  );

  app.post(
    '/api/check-link',
    {
      config,
      schema: {
        summary: 'Learn whether a one-time link still works, without using it',
        body: z.object({ token: linkToken }),
        response: { 200: z.object({}) },
      },
    },
    async ({ body }) => {
      await checkLink(services, body.token);
      return {};
    },
  );
};

import {
  clientKind,
  coachIdsSchema,
  credentialsSchema,
  linkToken,
  newPassword,
  setupSchema,
  signedInSchema,
  type ClientKind,
  type SignedIn,
} from '@gainline/shared/people/account';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { write } from '../ledger/ledger';
import {
  checkCredentials,
  findAccount,
  holdPassword,
  inProgram,
  replacePassword,
  type Account,
} from './credentials';
import { foundProgram } from './found-program';
import { coachOf } from './guards';
import { checkLink, redeemLink } from './one-time-links';
import { hashPassword } from './passwords';
import { recoveryRoutes } from './recovery-routes';
import { removedAmong } from './removed-among';
import { endSignIn, findCoach, startSignIn } from './sign-ins';
import { handOverToken, takeBackToken, tokenOf } from './token-carriers';

/** These hash a password, which is slow on purpose. A whole club may share one address. */
const rateLimit = { max: 60 };

const client = clientKind;
const token = linkToken;
const response = { 200: signedInSchema };

export const accountRoutes: Routes = async (app, services, io) => {
  const { db } = services;
  await recoveryRoutes(app, services, io);

  async function signIn(
    reply: FastifyReply,
    client: ClientKind,
    account: Omit<Account, 'removed'>,
  ): Promise<SignedIn> {
    const { userId, programId, name, email } = account;
    const token = await db.transaction().execute(async (tx) => {
      await holdPassword(tx, account);
      return startSignIn({ ...services, db: tx }, { programId, subjectId: userId, kind: 'coach' });
    });
    return { userId, name, email, ...handOverToken(reply, services, client, token) };
  }

  app.post(
    '/api/set-up',
    {
      config: { access: 'anyone', rateLimit },
      schema: {
        summary: 'Create a program, its first team and its admin, with a set-up link',
        body: setupSchema.extend({ token, client }),
        response,
      },
    },
    async ({ body: { token, client, password, ...setup } }, reply) => {
      const passwordHash = await hashPassword(password);
      const admin = await foundProgram(services, { ...setup, passwordHash, linkToken: token });
      return signIn(reply, client, { ...setup, ...admin, passwordHash });
    },
  );

  app.post(
    '/api/sign-in',
    {
      config: { access: 'anyone', rateLimit },
      schema: { summary: 'Sign a coach in', body: credentialsSchema.extend({ client }), response },
    },
    async ({ body, ip }, reply) =>
      signIn(reply, body.client, await checkCredentials(services, body, ip)),
  );

  app.get(
    '/api/sign-in',
    {
      config: { access: 'anyone' },
      schema: {
        summary:
          "Whether the caller holds a coach's sign-in, which a browser cannot see for itself",
        response: { 200: z.object({ isCoach: z.boolean() }) },
      },
    },
    async (request) => ({ isCoach: (await findCoach(services, tokenOf(request))) !== undefined }),
  );

  app.post(
    '/api/choose-password',
    {
      config: { access: 'anyone', rateLimit },
      schema: {
        summary: 'Set a password with a one-time link, and sign in',
        body: z.object({ token, client, password: newPassword }),
        response,
      },
    },
    async ({ body }, reply) => {
      const userId = (await checkLink(services, body.token, 'password')) ?? '';
      const account = inProgram(await findAccount(db, 'userId', userId));
      const passwordHash = await hashPassword(body.password);
      await write(services, account.programId, async (tx) => {
        await redeemLink(tx.db, body.token, 'password', tx.now);
        await replacePassword(tx, userId, passwordHash);
      });
      return signIn(reply, body.client, { ...account, passwordHash });
    },
  );

  app.post(
    '/api/change-password',
    {
      config: { access: 'coach', rateLimit },
      schema: {
        summary: 'Change your own password, which signs your other devices out',
        body: z.object({
          current: credentialsSchema.shape.password,
          password: newPassword,
          client,
        }),
        response,
      },
    },
    async (request, reply) => {
      const { current, password, client } = request.body;
      const { email } = inProgram(await findAccount(db, 'userId', coachOf(request).userId));
      const account = await checkCredentials(services, { email, password: current }, request.ip);
      const passwordHash = await hashPassword(password);
      await write(services, account.programId, async (tx) => {
        await holdPassword(tx.db, account);
        await replacePassword(tx, account.userId, passwordHash);
      });
      return signIn(reply, client, { ...account, passwordHash });
    },
  );

  app.post(
    '/api/removed-coaches',
    {
      config: { access: 'anyone', rateLimit },
      schema: {
        summary: 'Say which of these accounts were removed, so that a device can delete their data',
        body: coachIdsSchema,
        response: { 200: coachIdsSchema },
      },
    },
    async ({ body }) => ({ userIds: await removedAmong(services.db, body.userIds) }),
  );

  app.post(
    '/api/sign-out',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'End this sign-in, as a coach or a player',
        response: { 200: z.object({}) },
      },
    },
    async (request, reply) => {
      await endSignIn(db, tokenOf(request) ?? '');
      takeBackToken(reply);
      return {};
    },
  );
};

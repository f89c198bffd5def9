import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Socket } from 'socket.io';
import { Problem, signedOut } from '../http/problem';
import type { Services } from '../services';
import { endSignIn, findCoach, findSignIn, type Coach, type SignIn } from './sign-ins';
import { givenUpTokenOf, socketTokenOf, tokenOf } from './token-carriers';

type Access = 'anyone' | 'coach' | 'admin' | 'player';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route under /api must say who may call it. */
    access?: Access;
  }
  interface FastifyRequest {
    signIn?: SignIn;
  }
}

export const notAnAdmin = (): Problem =>
  new Problem(403, 'forbidden', 'Only an admin can do this.');

async function isAdmin({ db }: Services, { programId, subjectId }: SignIn): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .select('role')
    .where('programId', '=', programId)
    .where('id', '=', subjectId)
    .executeTakeFirst();
  return user?.role === 'admin';
}

/** Holds every route to its `access`, before its body is read. */
export function guardRoutes(app: FastifyInstance, services: Services): void {
  app.addHook('onRoute', ({ url, config }) => {
    if (url.startsWith('/api/') && !config?.access)
      throw new Error(`${url} does not set its access.`);
  });

  app.addHook('onRequest', async (request) => {
    const givenUp = givenUpTokenOf(request);
    if (givenUp) await endSignIn(services.db, givenUp);

    const { access = 'anyone' } = request.routeOptions.config;
    if (access === 'anyone') return;
    const signIn = await findSignIn(services, tokenOf(request));
    if (signIn?.kind !== (access === 'player' ? 'player' : 'coach')) throw signedOut();
    if (access === 'admin' && !(await isAdmin(services, signIn))) throw notAnAdmin();
    request.signIn = signIn;
  });
}

export function signInOf({ signIn }: FastifyRequest): SignIn {
  if (!signIn) throw signedOut();
  return signIn;
}

export function coachOf(request: FastifyRequest): Coach {
  const { subjectId, programId } = signInOf(request);
  return { userId: subjectId, programId };
}

/** Socket.IO middleware that lets only coaches in, and leaves `socket.data.coach`. */
export function identifyCoachSocket(app: FastifyInstance, services: Services) {
  return (socket: Socket, next: (error?: Error) => void): void => {
    findCoach(services, socketTokenOf(app, socket)).then((coach) => {
      socket.data.coach = coach;
      next(coach ? undefined : signedOut());
    }, next);
  };
}

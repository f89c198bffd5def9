import { SIGNED_OUT_COOKIE, type ClientKind } from '@gainline/shared/people/account';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Socket } from 'socket.io';
import type { Services } from '../services';

const COOKIE = 'gainline';
const COOKIE_SECONDS = 400 * 24 * 3600;

export function tokenOf({
  headers,
  cookies,
}: Pick<FastifyRequest, 'headers' | 'cookies'>): string | undefined {
  return (
    headers.authorization?.replace(/^Bearer /, '') ??
    (cookies[SIGNED_OUT_COOKIE] ? undefined : cookies[COOKIE])
  );
}

/** The token of a browser that has signed out, and may not have been able to say so. */
export function givenUpTokenOf({ cookies }: FastifyRequest): string | undefined {
  return cookies[SIGNED_OUT_COOKIE] && cookies[COOKIE];
}

export function socketTokenOf(app: FastifyInstance, { handshake }: Socket): string | undefined {
  const { auth, headers } = handshake;
  if (typeof auth.token === 'string') return auth.token;
  return tokenOf({ headers, cookies: app.parseCookie(headers.cookie ?? '') });
}

/** A browser gets the token as a cookie that scripts cannot read. A phone gets it in the reply. */
export function handOverToken(
  reply: FastifyReply,
  { settings }: Services,
  client: ClientKind,
  token: string,
): { token?: string } {
  if (client === 'phone') return { token };
  reply.clearCookie(SIGNED_OUT_COOKIE, { path: '/' });
  reply.setCookie(COOKIE, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.publicUrl.startsWith('https:'),
    maxAge: COOKIE_SECONDS,
  });
  return {};
}

export function takeBackToken(reply: FastifyReply): void {
  reply.clearCookie(COOKIE, { path: '/' });
}

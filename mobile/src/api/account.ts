import { recoverySchema, signedInSchema, type Setup } from '@gainline/shared/people/account';
import { z } from 'zod';
import { beginSession, currentDevice, forgetRemovedCoaches } from '@/lib/session';
import { client } from '@/lib/token';
import { ApiError } from './call-server';
import { callApi } from './client';

async function signInThrough(path: string, fields: object, chosenServer?: string): Promise<void> {
  const server = chosenServer ?? (await currentDevice()).server;
  const call = { server, body: { ...fields, client }, anonymous: chosenServer !== undefined };
  const { token, ...coach } = await callApi(path, signedInSchema, call);
  await beginSession(server, { kind: 'coach', ...coach }, token);
}

export async function signIn({
  server,
  ...credentials
}: {
  server: string;
  email: string;
  password: string;
}): Promise<void> {
  try {
    await signInThrough('/api/sign-in', credentials, server);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'noProgram')
      await forgetRemovedCoaches().catch(() => {});
    throw error;
  }
}

export function setUpProgram(token: string, setup: Setup): Promise<void> {
  return signInThrough('/api/set-up', { ...setup, token });
}

export function choosePassword(token: string, password: string): Promise<void> {
  return signInThrough('/api/choose-password', { token, password });
}

/** Resolves to whether the server sends mail at all. */
export async function askForLink({
  server,
  email,
}: {
  server: string;
  email: string;
}): Promise<boolean> {
  const call = { server, anonymous: true, body: { email } };
  return (await callApi('/api/forgot-password', recoverySchema, call)).sendsMail;
}

/** With no answer it says no, and the form finds out. */
export function isLinkUsed(token: string): Promise<boolean> {
  return callApi('/api/check-link', z.object({}), { anonymous: true, body: { token } }).then(
    () => false,
    (error: unknown) => error instanceof ApiError && error.code === 'linkUsed',
  );
}

export function changePassword(passwords: { current: string; password: string }): Promise<void> {
  return signInThrough('/api/change-password', passwords);
}

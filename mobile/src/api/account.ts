import { signedInSchema, type Setup } from '@gainline/shared/people/account';
import { beginSession, currentDevice, forgetLapsedCoach } from '@/lib/session';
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
      await forgetLapsedCoach(credentials.email);
    throw error;
  }
}

export function setUpProgram(token: string, setup: Setup): Promise<void> {
  return signInThrough('/api/set-up', { ...setup, token });
}

export function choosePassword(token: string, password: string): Promise<void> {
  return signInThrough('/api/choose-password', { token, password });
}

export function changePassword(passwords: { current: string; password: string }): Promise<void> {
  return signInThrough('/api/change-password', passwords);
}

import { z } from 'zod';
import { callServer } from '@/api/call-server';
import { defaultServer } from './server-address';
import { storage } from './storage';
import { client, readToken } from './token';

const replySchema = z.object({ isCoach: z.boolean() });

/** A browser cannot see its own cookie, so it asks. */
async function holdsSignIn(): Promise<boolean> {
  if (client === 'phone') return (await readToken()) !== undefined;
  return replySchema.parse(await callServer(defaultServer, '/api/sign-in')).isCoach;
}

/**
 * Android deletes a store that fails to open, and Safari one that goes unused. The keychain and
 * the cookie outlive both, so a sign-in beside an empty store means that work may have been lost.
 */
export async function storeHasVanished(): Promise<boolean> {
  return (await storage.keys()).length === 0 && holdsSignIn();
}

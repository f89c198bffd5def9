import { coachIdsSchema, MOST_COACHES_ON_DEVICE } from '@gainline/shared/people/account';
import { storedUserIds } from '@gainline/sync/user-folders';
import { callServer } from '@/api/call-server';
import type { Device } from './device';
import { storage } from './storage';

/** Of the coaches who have left anything on this device, those whose accounts were removed. */
export async function findRemovedCoaches({ server, session }: Device): Promise<string[]> {
  const signedIn = session?.kind === 'coach' ? session.userId : undefined;
  const others = (await storedUserIds(storage, server)).filter((id) => id !== signedIn);
  if (others.length === 0) return [];
  const body = { userIds: others.slice(0, MOST_COACHES_ON_DEVICE) };
  const reply = await callServer(server, '/api/removed-coaches', { body, anonymous: true });
  return coachIdsSchema.parse(reply).userIds;
}

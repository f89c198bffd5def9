import { randomUUID } from 'node:crypto';
import { signedInSchema, type SignedIn } from '@gainline/shared/people/account';
import { syncLimits } from '@gainline/shared/protocol/limits';
import {
  PROTOCOL_VERSION,
  syncReplySchema,
  type Entry,
  type SyncReply,
  type SyncRequest,
} from '@gainline/shared/protocol/sync';

export const PASSWORD = 'a long enough password';

export const setUpDetails = {
  programName: 'Harbour RFC',
  timeZone: 'Europe/London',
  teamName: 'U18',
  name: 'Alex Reid',
  email: 'alex@example.org',
  password: PASSWORD,
  client: 'phone',
};

export const tokenIn = (text: string): string | undefined => /token=(\S+)/.exec(text)?.[1];

/** A first sync that sends each entry as a group of its own. */
export function syncRequest(userId: string, entries: Entry[] = []): SyncRequest {
  return {
    protocol: PROTOCOL_VERSION,
    userId,
    stamp: 0,
    epoch: null,
    cursor: null,
    pageSize: syncLimits.rowsInPage,
    unsent: [],
    groups: entries.map((entry) => [entry]),
  };
}

export function newPlayerEntry(teamId: string, name: string): Entry {
  const payload = {
    id: randomUUID(),
    teamId,
    name,
    dob: '2010-03-04',
    email: null,
    position: null,
  };
  return { id: randomUUID(), table: 'players', op: 'insert', stamp: 1, payload };
}

export async function post(
  url: string,
  body: object,
  token = '',
): Promise<{ status: number; body: unknown }> {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
  const reply = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  return { status: reply.status, body: await reply.json() };
}

export async function syncOver(
  url: string,
  { userId, token }: Pick<SignedIn, 'userId' | 'token'>,
  entries: Entry[] = [],
  more: Partial<SyncRequest> = {},
): Promise<SyncReply> {
  const request = { ...syncRequest(userId, entries), ...more };
  return syncReplySchema.parse((await post(`${url}/api/sync`, request, token)).body);
}

/** Follows the set-up link that a new server printed. */
export async function setUp(server: {
  url: string;
  output: string;
}): Promise<SignedIn & { teamId: string }> {
  const details = { ...setUpDetails, token: tokenIn(server.output) };
  const admin = signedInSchema.parse((await post(`${server.url}/api/set-up`, details)).body);
  const { rows } = await syncOver(server.url, admin);
  return { ...admin, teamId: rows.teams?.[0]?.id ?? '' };
}

export async function signInAsAdmin(url: string): Promise<SignedIn> {
  return signedInSchema.parse((await post(`${url}/api/sign-in`, setUpDetails)).body);
}

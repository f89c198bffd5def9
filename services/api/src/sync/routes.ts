import { syncLimits } from '@gainline/shared/protocol/limits';
import { packList } from '@gainline/shared/protocol/packed-list';
import {
  PROTOCOL_VERSION,
  syncReplySchema,
  syncRequestSchema,
  type SyncReply,
} from '@gainline/shared/protocol/sync';
import { z } from 'zod';
import { dismissEndedSockets } from '../accounts/ended-sockets';
import { coachOf, identifyCoachSocket } from '../accounts/guards';
import { Problem } from '../http/problem';
import type { Routes } from '../http/routes';
import { sync } from './sync';
import { unpackGroups } from './unpack-groups';

const versioned = z.object({ protocol: z.int() });

/** Checked before the body's shape, which is what differs between versions. */
function requireOurProtocol(body: unknown): void {
  const protocol = versioned.safeParse(body).data?.protocol ?? PROTOCOL_VERSION;
  if (protocol < PROTOCOL_VERSION) {
    throw new Problem(
      426,
      'appTooOld',
      'Update the app to sync. Your work is safe on this device.',
    );
  }
  if (protocol > PROTOCOL_VERSION) {
    throw new Problem(
      426,
      'serverTooOld',
      'Ask your admin to update the server. Your work is safe.',
    );
  }
}

const list = z.instanceof(Array).catch([]);
const lists = z.object({ groups: list, unsent: list, mentioned: list });

/** Checked before each item is, which for a million of them would take seconds. */
function requireFewEnough(body: unknown): void {
  const { groups = [], unsent = [], mentioned = [] } = lists.safeParse(body).data ?? {};
  const sizeOf = (group: unknown): number => (Array.isArray(group) && group.length) || 1;
  const entries = groups.reduce((sum: number, group) => sum + sizeOf(group), 0);
  if (Math.max(entries, unsent.length, mentioned.length) > syncLimits.entries) {
    throw new Problem(413, 'tooLarge', `Send at most ${syncLimits.entries} entries at once.`);
  }
}

function packed({ verdicts, rows, ...reply }: SyncReply): object {
  const tables = Object.entries(rows).map(([table, list]) => [table, packList(list)]);
  return { ...reply, verdicts: packList(verdicts), rows: Object.fromEntries(tables) };
}

export const userRoom = (userId: string): string => `user:${userId}`;

export const syncRoutes: Routes = (app, services, io) => {
  app.post(
    '/api/sync',
    {
      config: { access: 'coach', rateLimit: { max: syncLimits.requestsPerMinute } },
      bodyLimit: syncLimits.bodyBytes,
      schema: {
        summary: "Push a device's outbox and pull what has changed",
        body: syncRequestSchema,
        response: { 200: syncReplySchema },
      },
      preValidation: async ({ body }) => {
        requireOurProtocol(body);
        unpackGroups(body);
        requireFewEnough(body);
      },
      // Every row was checked on its way in, and the device checks the reply.
      serializerCompiler: () => JSON.stringify,
    },
    async (request) => packed(await sync(services, coachOf(request), request.body)) as SyncReply,
  );

  io.use(identifyCoachSocket(app, services));
  dismissEndedSockets(app, services, io);
  io.on('connection', (socket) => void socket.join(userRoom(socket.data.coach.userId)));

  services.commitListeners.add(({ audience, counter, changes }) => {
    if (audience.length > 0) io.to(audience.map(userRoom)).emit('changed', counter);
    for (const { table, after } of changes) {
      if (table === 'users' && after.removed) io.in(userRoom(after.id)).disconnectSockets(true);
    }
  });
};

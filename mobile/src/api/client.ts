import type { z } from 'zod';
import { currentDevice } from '@/lib/session';
import { callServer, notOurServer, type Call } from './call-server';

/** Calls the device's server, or the one named, and checks the reply against `schema`. */
export async function callApi<Reply>(
  path: string,
  schema: z.ZodType<Reply>,
  call: Call & { server?: string } = {},
): Promise<Reply> {
  const body = await callServer(call.server ?? (await currentDevice()).server, path, call);
  const reply = schema.safeParse(body);
  if (!reply.success) throw notOurServer();
  return reply.data;
}

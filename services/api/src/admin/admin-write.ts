import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { coachOf } from '../accounts/guards';
import { Problem } from '../http/problem';
import { write } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import type { Services } from '../services';

export const config = { access: 'admin' } as const;
export const params = z.object({ id: z.uuid() });
export const done = { 200: z.object({}) };

/** Checks the caller again under the program's lock: they may have been removed while waiting. */
export async function writeAsAdmin(
  services: Services,
  request: FastifyRequest,
  work: (tx: Transaction) => Promise<unknown>,
): Promise<Record<string, never>> {
  const { userId, programId } = coachOf(request);
  await write(services, programId, async (tx) => {
    const user = await tx.read((rows) => rows.get('users', userId));
    if (user?.role !== 'admin' || user.removed) {
      throw new Problem(403, 'forbidden', 'Only an admin can do this.');
    }
    await work(tx);
  });
  return {};
}

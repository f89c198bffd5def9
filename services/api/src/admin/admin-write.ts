import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { coachOf, notAnAdmin } from '../accounts/guards';
import { write } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import type { Services } from '../services';

export const config = { access: 'admin' } as const;
export const params = z.object({ id: z.uuid() });
export const done = { 200: z.object({}) };

/** Checks the caller again under the program's lock: they may have been removed while waiting. */
export function writeAsAdmin<Result>(
  services: Services,
  request: FastifyRequest,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const { userId, programId } = coachOf(request);
  return write(services, programId, async (tx) => {
    const user = await tx.read((rows) => rows.get('users', userId));
    if (user?.role !== 'admin' || user.removed) throw notAnAdmin();
    return work(tx);
  });
}

/** For a write that has nothing to report. */
export const nothing = (): Record<string, never> => ({});

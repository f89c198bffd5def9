import { finished } from 'node:stream/promises';
import type { FastifyReply } from 'fastify';
import type { Services } from '../services';
import type { App } from './routes';

/** For work that no request waits for. Its faults are reported, and a shutdown waits for it. */
export function inBackground(
  app: App,
  { reportFault }: Services,
): (work: Promise<unknown>) => void {
  const running = new Set<Promise<unknown>>();
  app.addHook('onClose', () => Promise.all(running));
  return (work) => {
    const tracked: Promise<unknown> = work
      .catch(reportFault)
      .finally(() => running.delete(tracked));
    running.add(tracked);
  };
}

/** Resolves once the reply has gone, or the caller has, so that its timing gives nothing away. */
export function afterReply(reply: FastifyReply): Promise<unknown> {
  return Promise.allSettled([finished(reply.raw)]);
}

import type { Server } from 'socket.io';
import type { App } from '../http/routes';
import type { Services } from '../services';
import { endedAmong } from './sign-ins';
import { socketTokenOf } from './token-carriers';

const EVERY_MS = 2_000;

/**
 * Dismisses each coach's socket whose sign-in has ended, which makes an open app find out. It asks
 * the database, since a sign-in can be ended by another server or by the gainline command.
 */
export function dismissEndedSockets(app: App, services: Services, io: Server): void {
  const check = async (): Promise<void> => {
    const sockets = [...io.sockets.sockets.values()];
    const tokens = sockets.map((socket) => socketTokenOf(app, socket) ?? '');
    const ended = await endedAmong(services, tokens);
    sockets.forEach((socket, index) => ended.has(tokens[index] ?? '') && socket.disconnect(true));
  };

  let checking: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    // A database that is down is reported by the requests that it fails.
    checking ??= check()
      .catch(() => {})
      .finally(() => (checking = undefined));
  }, EVERY_MS).unref();
  app.addHook('preClose', async () => clearInterval(timer));
}

import type { Socket } from 'node:net';
import type { App } from './routes';

/** Cutting a request short loses nothing: the phone sends it again, and receipts stop a repeat. */
export const GRACE_MS = 5000;
const SWEEP_MS = 50;

/** Lets requests in hand finish on `close`, and stops a stalled or silent client from holding it up. */
export function closeGracefully(app: App): void {
  const { server } = app;
  // Node's own list leaves out connections that became WebSockets.
  const connections = new Set<Socket>();
  server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  app.addHook('preClose', async () => {
    if (!server.listening) return;
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
    const deadline = setTimeout(() => connections.forEach((each) => each.destroy()), GRACE_MS);
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}

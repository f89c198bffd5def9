import { Server } from 'socket.io';
import type { Services } from '../services';
import { postgresAdapter } from './postgres-adapter';
import type { App } from './routes';

/** Clients only ever send a token or a slug. */
const MESSAGE_BYTES = 2048;

export function attachSockets(app: App, { pool, reportFault }: Services): Server {
  const io: Server = new Server(app.server, {
    serveClient: false,
    // Polling would need sticky sessions in front of several servers.
    transports: ['websocket'],
    maxHttpBufferSize: MESSAGE_BYTES,
    ...(pool && { adapter: postgresAdapter(app, pool, () => io._nsps.keys(), reportFault) }),
  });

  // Dropping the connections, rather than dismissing the sockets, makes clients reconnect.
  app.addHook('preClose', async () => {
    io.engine.close();
    await Promise.all([...io._nsps.values()].map(({ adapter }) => adapter.close()));
  });
  return io;
}

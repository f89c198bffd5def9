import { Server, type Namespace } from 'socket.io';
import type { Services } from '../services';
import { postgresAdapter } from './postgres-adapter';
import type { App } from './routes';

/** Clients only ever send a token or a slug. */
const MESSAGE_BYTES = 2048;

export function attachSockets(app: App, { pool, reportFault }: Services): Server {
  const namespaces = new Map<string, Namespace>();
  const io = new Server(app.server, {
    serveClient: false,
    // Polling would need sticky sessions in front of several servers.
    transports: ['websocket'],
    maxHttpBufferSize: MESSAGE_BYTES,
    ...(pool && { adapter: postgresAdapter(app, pool, () => namespaces.keys(), reportFault) }),
  });
  namespaces.set('/', io.of('/'));
  io.on('new_namespace', (namespace) => namespaces.set(namespace.name, namespace));

  // Dropping the connections, rather than dismissing the sockets, makes clients reconnect.
  app.addHook('preClose', async () => {
    io.engine.close();
    await Promise.all([...namespaces.values()].map(({ adapter }) => adapter.close()));
  });
  return io;
}

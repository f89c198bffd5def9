import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { App } from './routes';

const CHANNEL_PREFIX = 'gainline';

/**
 * Passes broadcasts between servers. The adapter keeps one connection to listen on, and neither
 * handles its errors nor returns it once it breaks, so it gets one that is not from the pool.
 */
export function postgresAdapter(
  app: App,
  pool: pg.Pool,
  namespaces: () => Iterable<string>,
  errorHandler: (error: unknown) => void,
): ReturnType<typeof createAdapter> {
  let listener: pg.Client | undefined;
  let connected: Promise<unknown> | undefined;
  let closed = false;

  // The adapter does not say when it is listening, and a broadcast before then would be missed.
  app.addHook('onReady', async () => {
    await connected;
    for (const name of namespaces()) await listener?.query(`LISTEN "${CHANNEL_PREFIX}#${name}"`);
  });
  app.addHook('onClose', async () => {
    closed = true;
    await listener?.removeAllListeners('end').end();
  });

  async function connect(): Promise<unknown> {
    // A refusal would only make the adapter try again.
    if (closed) return new Promise(() => {});
    const client = (listener = new pg.Client(pool.options));
    // The adapter reconnects when the connection ends.
    client.on('error', () => {});
    connected = client.connect();
    await connected;
    return Object.assign(client, { release() {} });
  }

  const source = { connect, query: pool.query.bind(pool) };
  return createAdapter(source as pg.Pool, {
    errorHandler,
    channelPrefix: CHANNEL_PREFIX,
    tableName: 'broadcasts',
  });
}

import { Socket } from 'node:net';
import pg from 'pg';

/** When PostgreSQL gives up on a statement, or on a transaction that holds a program's lock. */
const SERVER_TIMEOUT_MS = 15_000;

/** When we give up on a connection. The pool closes idle ones sooner, so this one is stuck. */
const SILENCE_MS = SERVER_TIMEOUT_MS + 3000;

/** pg's `query_timeout` would put the stuck connection back in the pool. */
function socketWithDeadline(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_MS, () =>
    socket.destroy(new Error(`PostgreSQL has not answered for ${SILENCE_MS / 1000} s.`)),
  );
}

/** Set by a statement, since PgBouncer refuses these as start-up parameters. */
async function setServerTimeouts(client: pg.ClientBase): Promise<void> {
  const settings = ['statement_timeout', 'idle_in_transaction_session_timeout'];
  const statements = settings.map((name) => `set ${name} = ${SERVER_TIMEOUT_MS}`);
  await client.query(statements.join('; '));
}

export function createPool(connectionString: string, { timeouts }: { timeouts: boolean }): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 15_000,
    idleTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...(timeouts && { stream: socketWithDeadline, onConnect: setServerTimeouts }),
  });
  // A connection that breaks, idle or in use, is replaced. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    client.on('error', () => {});
    client.once('error', ({ message }) => {
      if (!pool.ending) console.error(`PostgreSQL connection lost: ${message}`);
    });
  });
  return pool;
}

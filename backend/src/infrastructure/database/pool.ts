import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;

/** TCP probes detect a server that vanished without closing the connection, as in a failover. */
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Creates a pool that replaces a lost connection. */
export function createPool(config: pg.PoolConfig, logger?: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...config,
  });
  // An `error` event with no listener ends the process. The pool repeats those of idle clients.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger?.warn({ err: error }, 'Database connection lost')),
  );
  pool.on('error', () => {});
  return pool;
}

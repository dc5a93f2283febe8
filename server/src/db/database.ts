import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '../folders';
import { isOutage } from './outage';

export function openPool(url: string, config: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 3000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...config,
  });
  // An unheard error would end the process. The query that was under way reports it to its own caller.
  const ignore = () => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

/** For a running server: neither it nor PostgreSQL waits for good on the other having gone silent. */
export const IMPATIENT = { query_timeout: 30_000, idle_in_transaction_session_timeout: 30_000 };

export function openDatabase(url: string, poolConfig?: pg.PoolConfig) {
  const options = { casing: 'snake_case' } as const;
  const db = drizzle(openPool(url, poolConfig), options);
  // Drizzle never releases a connection on which `begin` fails, so each outage would shrink the pool for good.
  db.transaction = async (work, config) => {
    const client = await db.$client.connect();
    try {
      const result = await drizzle(client, options).transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      client.release(isOutage(error));
      throw error;
    }
  };
  return db;
}

/** Its pool is `$client`. */
export type Database = ReturnType<typeof openDatabase>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Safe when several processes start at once. */
export async function migrateDatabase(url: string): Promise<void> {
  // One connection, whose end releases the lock whatever went wrong.
  const pool = openPool(url, { max: 1, idleTimeoutMillis: 0 });
  try {
    await pool.query(`select pg_advisory_lock(hashtext('perron.migrations'))`);
    await migrate(drizzle(pool), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    await pool.end();
  }
}

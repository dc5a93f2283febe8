import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '../folders';

export function openPool(url: string, max = 10): pg.Pool {
  const pool = new pg.Pool({ connectionString: url, max, connectionTimeoutMillis: 3000, keepAlive: true });
  // An unheard error would end the process. The query that was under way reports it to its own caller.
  const ignore = () => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export function openDatabase(url: string) {
  const options = { casing: 'snake_case' } as const;
  const db = drizzle(openPool(url), options);
  // Drizzle never releases a connection on which `begin` fails, so each outage would shrink the pool for good.
  db.transaction = async (work, config) => {
    const client = await db.$client.connect();
    return drizzle(client, options)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return db;
}

/** Its pool is `$client`. */
export type Database = ReturnType<typeof openDatabase>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Safe when several processes start at once. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('perron.migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    // Closing the connection releases the lock, whatever went wrong.
    client.release(true);
  }
}

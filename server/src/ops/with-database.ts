import { migrateDatabase, openDatabase, type Database } from '../db/database';
import { readSomeSettings } from '../settings';

/** Runs a command on the database at DATABASE_URL, which may be one that no server has started on yet. */
export async function withDatabase<T>(work: (db: Database) => Promise<T>): Promise<T> {
  const { DATABASE_URL } = readSomeSettings(process.env, ['DATABASE_URL']);
  await migrateDatabase(DATABASE_URL);
  const db = openDatabase(DATABASE_URL);
  try {
    return await work(db);
  } finally {
    await db.$client.end();
  }
}

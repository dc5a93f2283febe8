import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/perron_dev';

const sibling = (url: string, name: string) => Object.assign(new URL(url), { pathname: name }).href;
const nameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await run(url, 'select');
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === '3D000';
    if (!isMissing) throw error;
    const name = pg.escapeIdentifier(nameOf(url));
    await run(sibling(url, 'postgres'), `create database ${name} template template0 encoding 'UTF8'`);
  }
}

/** An empty database beside the development one, which stays untouched. */
export async function scratchDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `perron_test_${randomUUID().replaceAll('-', '')}`;
  const url = sibling(DEV_DATABASE_URL, name);
  await ensureDatabase(url);
  return { url, drop: () => run(sibling(url, 'postgres'), `drop database ${name} with (force)`) };
}

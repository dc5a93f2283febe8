import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { scratchDatabase } from '@perron/dev/database';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, onTestFinished, test } from 'vitest';
import journal from '../../../drizzle/meta/_journal.json';
import { MIGRATIONS_FOLDER } from '../../folders';
import { migrateDatabase, openDatabase } from '../database';

const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)('drizzle-kit/api');

test('the migrations lead to the tables that the code describes', async () => {
  const tables = Object.assign({}, ...Object.values(import.meta.glob('../../*/*tables.ts', { eager: true })));
  const snapshots = Object.values(
    import.meta.glob('../../../drizzle/meta/*_snapshot.json', { eager: true, import: 'default' }),
  );
  const described = generateDrizzleJson(tables, undefined, undefined, 'snake_case');
  expect(Object.keys(described.tables)).toContain('public.saved_trips');
  expect(await generateMigration(snapshots.at(-1), described)).toEqual([]);
});

/** A database as so many of the migrations leave it. */
async function databaseAfter(count) {
  const [{ url, drop }, folder] = [await scratchDatabase(), await mkdtemp(join(tmpdir(), 'perron-'))];
  const db = openDatabase(url);
  onTestFinished(async () => {
    await Promise.all([db.$client.end(), rm(folder, { recursive: true })]);
    await drop();
  });
  await cp(MIGRATIONS_FOLDER, folder, { recursive: true });
  await writeFile(
    join(folder, 'meta/_journal.json'),
    JSON.stringify({ entries: journal.entries.slice(0, count) }),
  );
  await migrate(db, { migrationsFolder: folder });
  return { url, query: async (text) => (await db.$client.query(text)).rows };
}

test('a trip and its waiting push from release 1.0.0 come through whole', async () => {
  const { url, query } = await databaseAfter(1);
  await query(`
    insert into users (email) values ('kim@example.com');
    insert into sessions (user_id, token_hash, used_at) select id, 'hash', now() from users;
    insert into saved_trips overriding system value
      select 1, id, gen_random_uuid(), 5, 0, true, 5, '{"repeatDays":[3]}', '2026-06-10', '2026-06-10',
        '08:05-08:35', 'outline', 'record', 0, 0, 9, null, 0, 'plan', null from users;
    insert into waiting_pushes
      select 1, id, gen_random_uuid(), '2026-06-10', 'delay', 'Alder → Birch', '6 min late' from sessions`);
  const read = () => Promise.all(['saved_trips', 'waiting_pushes'].map((name) => query(`table ${name}`)));
  const [[trip], [push]] = await read();

  await migrateDatabase(url);
  expect(await read()).toEqual([[{ ...trip, is_habit: false }], [{ ...push, has_failed: false }]]);
});

import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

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

/*
 * An import fills a new places table aside and swaps it in. Indexing a country's places at once takes a
 * fraction of the time that adding them to the index in use would, and does not slow the lookups.
 */
import { setTimeout as sleep } from 'node:timers/promises';
import { getTableColumns, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { KEYS_INDEX, places } from '../tables';
import { columnList } from './staging';

const ASIDE = sql.identifier('places_import');
export const NEXT_PLACES = sql`${ASIDE}.${places}`;

const LOCK_NOT_AVAILABLE = '55P03';
const LOCK_RETRY_MS = 5000;

export async function createNextPlaces(tx: Transaction): Promise<void> {
  await tx.execute(sql`create schema ${ASIDE}`);
  await tx.execute(sql`create table ${NEXT_PLACES} (like ${places} including all)`);
  await tx.execute(sql`drop index ${ASIDE}.${sql.identifier(KEYS_INDEX)}`);
}

export async function carryOverOtherFamilies(tx: Transaction): Promise<void> {
  const { id, ...columns } = getTableColumns(places);
  await tx.execute(sql`
    insert into ${NEXT_PLACES} (${columnList(columns)})
    select ${columnList(columns)} from ${places} former
    where not exists (select from ${NEXT_PLACES} merged where merged.family = former.family)`);
}

/** Lookups queue behind a waiting lock, so it steps back for as long as a backup holds the table. */
async function lockPlaces(tx: Transaction): Promise<void> {
  try {
    await tx.transaction((attempt) =>
      attempt.execute(sql`set local lock_timeout = '1500ms'; lock table ${places}`),
    );
  } catch (error) {
    if ((error as { cause?: { code?: string } }).cause?.code !== LOCK_NOT_AVAILABLE) throw error;
    await sleep(LOCK_RETRY_MS);
    await lockPlaces(tx);
  }
}

/** Lookups wait from here until the commit, so this comes last. */
export async function swapInNextPlaces(tx: Transaction): Promise<void> {
  await tx.execute(sql`create index ${sql.identifier(KEYS_INDEX)} on ${NEXT_PLACES} using gin (keys)`);
  await tx.execute(sql`analyze ${NEXT_PLACES} (id, family)`);
  const { rows } = await tx.execute<{ home: string }>(sql`select current_schema() as home`);
  await lockPlaces(tx);
  await tx.execute(sql`drop table ${places}`);
  await tx.execute(sql`alter table ${NEXT_PLACES} set schema ${sql.identifier(rows[0].home)}`);
  await tx.execute(sql`drop schema ${ASIDE}`);
}

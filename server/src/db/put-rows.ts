import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { rowsOf } from './bulk';
import type { Transaction } from './database';

/** Inserts whole rows in one statement, or overwrites those with the same id. */
export async function putRows(
  tx: Transaction,
  table: PgTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.generatedIdentity);
  const records = rows.map((row) =>
    Object.fromEntries(
      columns.map(([key, column]) => [
        key,
        column.dataType === 'custom' ? column.mapToDriverValue(row[key]) : row[key],
      ]),
    ),
  );
  const names = (prefix = '') => sql.raw(columns.map(([key]) => `${prefix}"${toSnakeCase(key)}"`).join());
  await tx.execute(sql`
    insert into ${table} (${names()}) select ${names()} from ${rowsOf(table, records)}
    on conflict (id) do update set (${names()}) = (${names('excluded.')})`);
}

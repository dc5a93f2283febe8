import { sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from './database';

/** Like `inArray`, with one parameter however long the list is. */
export const isAmong = (column: SQLWrapper, values: (string | number)[]) =>
  sql`${column} = any(${sql.param(values)})`;

/** Rows of a table to select from. One JSON parameter costs far less than a parameter for each value. */
export function rowsOf<Table extends PgTable>(table: Table, rows: Partial<Table['$inferSelect']>[]) {
  const columns = Object.keys(rows[0] ?? {}).map((field) => [field, toSnakeCase(field)]);
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const [field, column] of columns) record[column] = row[field];
    return record;
  });
  return sql`json_populate_recordset(null::${table}, ${JSON.stringify(records)})`;
}

/** Gives each row, found by its `ref`, its own new values in one statement. All must name the same fields. */
export async function updateEach<Table extends PgTable & { ref: SQLWrapper }>(
  tx: Transaction,
  table: Table,
  rows: (Partial<Table['$inferSelect']> & { ref: number })[],
): Promise<void> {
  if (rows.length === 0) return;
  const assignments = Object.keys(rows[0])
    .filter((field) => field !== 'ref')
    .map((field) => sql.identifier(toSnakeCase(field)))
    .map((column) => sql`${column} = given.${column}`);
  await tx.execute(sql`
    update ${table} set ${sql.join(assignments, sql`, `)}
    from ${rowsOf(table, rows)} as given where ${table.ref} = given.ref`);
}

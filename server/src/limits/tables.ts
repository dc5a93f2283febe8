import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** How much of a limit one caller has spent, in the period that began with their first use. */
export const allowances = pgTable('allowances', {
  key: text().primaryKey(),
  spent: integer().notNull(),
  lapsesAtMs: bigint({ mode: 'number' }).notNull(),
});

import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** The columns, and their order, are what rate-limiter-flexible expects. */
export const allowances = pgTable('allowances', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

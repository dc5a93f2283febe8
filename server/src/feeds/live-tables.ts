import { jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { bytea } from './tables';

/** The last good GTFS-Realtime message of each source. */
export const liveMessages = pgTable('live_messages', {
  /** A digest of the address, which may hold a key. */
  source: text().primaryKey(),
  /** New with each message, so that a reader can skip the one that it has. */
  revision: uuid().notNull(),
  bytes: bytea().notNull(),
  receivedAt: timestamp({ withTimezone: true }).notNull(),
  alertsSince: jsonb().$type<Record<string, number>>().notNull(),
  lastMatching: bytea(),
});

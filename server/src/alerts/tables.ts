import type { PushData } from '@perron/domain/saved-trip';
import type { Told } from '@perron/domain/trip-news';
import {
  bigint,
  boolean,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId, sessions } from '../accounts/tables';
import { tripRef } from '../saved-trips/tables';

/** What was pushed, per account and journey. It outlives the trip, so saving a journey again repeats nothing. */
export const pushRecords = pgTable(
  'push_records',
  {
    userId: ownerId(),
    recordKey: text().notNull(),
    told: json().$type<Told>().notNull(),
    arrivalMs: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.recordKey] })],
);

/** One for each trip and device: a newer push replaces it, and it is deleted with either. */
export const waitingPushes = pgTable(
  'waiting_pushes',
  {
    ref: tripRef(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The delivery job that carries it. */
    parcel: uuid().notNull(),
    /** The day that it is about, which a repeating trip may have left by now, or not yet reached. */
    day: text().notNull(),
    reason: text().$type<PushData['reason']>().notNull(),
    title: text().notNull(),
    text: text().notNull(),
    hasFailed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.ref, table.sessionId] }),
    index().on(table.sessionId),
    index().on(table.parcel),
  ],
);

/** The processes that take jobs. One that is no longer seen has been killed. */
export const jobRunners = pgTable('job_runners', {
  id: text().primaryKey(),
  seenAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

import type { Journey } from '@perron/domain/journey';
import type { JourneyQuery } from '@perron/domain/journey-query';
import type { Repetition } from '@perron/domain/repeats';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';

const wholeNumber = () => bigint({ mode: 'number' });

/** Kept narrow, because the delay checker reads and writes a row for each watched trip in every round. */
export const savedTrips = pgTable(
  'saved_trips',
  {
    /** The device makes `id`, so that is unique only within an account. */
    ref: wholeNumber().primaryKey().generatedAlwaysAsIdentity(),
    userId: ownerId(),
    id: uuid().notNull(),
    createdAtMs: wholeNumber().notNull(),
    /** Rises with every change, so that a check can tell that its row was changed meanwhile. */
    revision: integer().notNull(),

    notify: boolean().notNull(),
    thresholdMin: smallint().notNull(),
    repetition: json().$type<Repetition>().notNull(),

    /** The local date of the coming departure. */
    day: text().notNull(),
    /** The first day that a repeating trip has not left behind. A skipped day from here on can come back. */
    fromDay: text().notNull(),
    familiarMark: text().notNull(),
    isHabit: boolean().notNull().default(false),
    /** Trips with the same `outlineOf` are checked together. */
    outlineKey: text().notNull(),
    /** The journey's name in the record of pushes. */
    recordKey: text().notNull(),
    walkBeforeMs: wholeNumber().notNull(),
    walkAfterMs: wholeNumber().notNull(),
    /** The last known arrival. */
    arrivalMs: wholeNumber().notNull(),
    /** Null while the trip repeats. */
    expiresAtMs: wholeNumber(),

    /** When the checker next looks at it; null once there is nothing more to see. */
    dueAtMs: wholeNumber(),
    /** The last timetable whose changes have had their chance to be pushed. */
    planVersion: text().notNull(),
    checkedAtMs: wholeNumber(),
  },
  (table) => [
    unique('saved_trips_user_id_id_unique').on(table.userId, table.id),
    index().on(table.dueAtMs, table.outlineKey, table.ref).where(isNotNull(table.dueAtMs)),
  ],
);

export type TripRow = typeof savedTrips.$inferSelect;

export const hasExpired = ({ expiresAtMs }: Pick<TripRow, 'expiresAtMs'>, nowMs: number) =>
  expiresAtMs !== null && expiresAtMs <= nowMs;

/** The `dueAtMs` of a trip that is looked at in every round. One value keeps equal journeys together. */
export const EVERY_ROUND = 0;

/** The column of a row that is deleted with its trip. */
export const tripRef = () =>
  wholeNumber()
    .notNull()
    .references(() => savedTrips.ref, { onDelete: 'cascade' });

export const savedJourneys = pgTable('saved_journeys', {
  ref: tripRef().primaryKey(),
  query: json().$type<JourneyQuery>().notNull(),
  /** The journey on the trip's `day`. */
  journey: json().$type<Journey>().notNull(),
  /** The journey as saved, once a repeating trip has left that day. Every other day is made from it. */
  original: json().$type<Journey>(),
});

export type StoredTrip = TripRow & typeof savedJourneys.$inferSelect;

/** A deleted id stays deleted, however late a device replays its save. */
export const deletedTrips = pgTable('deleted_trips', { userId: ownerId(), id: uuid().notNull() }, (table) => [
  primaryKey({ columns: [table.userId, table.id] }),
]);

import { customType, doublePrecision, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The good GTFS files that the plan is built from. Days count from 1970. */
export const timetableFiles = pgTable('timetable_files', {
  hash: text().primaryKey(),
  /** 0 for the newest. */
  age: integer().notNull(),
  firstDay: integer().notNull(),
  lastDay: integer().notNull(),
  overrunDays: integer().notNull(),
});

/** A file is kept in small pieces, since decoding a large value would hold up every request. */
export const timetableChunks = pgTable(
  'timetable_chunks',
  {
    hash: text()
      .notNull()
      .references(() => timetableFiles.hash, { onDelete: 'cascade' }),
    position: integer().notNull(),
    bytes: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.hash, table.position] })],
);

/** The last good file from each address, so that a restart does not import it again. */
export const timetableSources = pgTable('timetable_sources', {
  /** A digest, since an address may hold a key. */
  source: text().primaryKey(),
  hash: text().notNull(),
});

/** Every id that a station has had, with the station that it last led to. */
export const knownStations = pgTable('known_stations', {
  id: text().primaryKey(),
  stationId: text().notNull(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
});

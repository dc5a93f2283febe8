import {
  bigint,
  customType,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Door } from './door';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
const bytewiseText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/** The indexes have the names that PostgreSQL gives them in a copy of the table, which each import swaps in. */
export const KEYS_INDEX = 'places_keys_idx';

/**
 * A street of one town with all its doors, or one named place. With a row for each street, and not for each
 * address, the text index is twenty times smaller.
 */
export const places = pgTable(
  'places',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Shared by the namesakes of one region, which an import merges with what it brings. */
    family: text().notNull(),
    type: text({ enum: ['address', 'poi'] }).notNull(),
    name: text().notNull(),
    town: text().notNull(),
    detail: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    /** How many doors it has. */
    size: integer().notNull(),
    keys: tsvector().notNull(),
    doors: json().$type<Door[]>().notNull(),
  },
  (table) => [index('places_family_idx').on(table.family), index(KEYS_INDEX).using('gin', table.keys)],
);
export type PlaceRow = Omit<typeof places.$inferSelect, 'id' | 'family' | 'keys'>;

/** Every key of a name or a town, for telling which corrections of a typing slip lead anywhere. */
export const placeWords = pgTable('place_words', { key: bytewiseText().primaryKey() });

export const placeCredits = pgTable('place_credits', {
  name: text().primaryKey(),
  url: text(),
  licence: text(),
  /** New with each import, which is how running servers notice one. */
  revision: uuid().notNull().defaultRandom(),
});

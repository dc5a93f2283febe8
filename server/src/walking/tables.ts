import { integer, json, pgTable } from 'drizzle-orm/pg-core';
import { bytea } from '../feeds/tables';

/** The walkable ways of one cell of the map. tile.ts knows the layout of the bytes. */
export const streetTiles = pgTable('street_tiles', {
  cell: integer().primaryKey(),
  names: json().$type<string[]>().notNull(),
  nodes: bytea().notNull(),
  segments: bytea().notNull(),
});
export type TileRow = typeof streetTiles.$inferSelect;

import { searchWords } from '@perron/domain/search-text';
import { sql, type Column } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

// PostgreSQL refuses a word of over 2 kB.
const wordsOf = (text: string) => searchWords(text).map((word) => word.replace(/^(.{100}).+/u, '$1'));

/** Takes any text and keeps its words, folded by us so that the database's locale does not matter. */
export const wordsColumn = customType<{ data: string }>({
  dataType: () => 'tsvector',
  toDriver: (text) => wordsOf(text).join(' '),
});

/** Every typed word begins a word of that column. No words, no condition. */
export function hasWords(column: Column, typed = '') {
  const prefixes = wordsOf(typed).map((word) => `${word}:*`);
  return prefixes.length > 0 ? sql`${column} @@ ${prefixes.join(' & ')}::tsquery` : undefined;
}

import { searchWords } from '@perron/domain/search-text';
import { withNeighboursSwapped } from '@perron/domain/slips';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { KEY_LENGTH, WORD_FIELDS, type Corrections } from './keys';
import { placeWords } from './tables';
import { mayHoldSlip } from './words';

const MOST_WORDS_CORRECTED = 3;

const startOf = (word: string) => word.slice(0, KEY_LENGTH);

/** Unicode keeps each alphabet within one block of 128. */
function alphabetOf(word: string): string[] {
  const first = word.charCodeAt(0) & ~127;
  const block = Array.from({ length: 128 }, (_, at) => String.fromCharCode(first + at));
  return [...new Set(searchWords(block.join(' ')))].filter((letter) => /^\p{L}$/u.test(letter));
}

/** The start of every word that this one could be a slip for. */
function guesses(word: string): string[] {
  const letters = ['', ...alphabetOf(word)];
  const edits = Array.from({ length: Math.min(word.length, KEY_LENGTH) }, (_, at) =>
    letters.flatMap((letter) =>
      [at, at + 1].map((resume) => word.slice(0, at) + letter + word.slice(resume)),
    ),
  );
  return [...new Set([...edits.flat(), ...withNeighboursSwapped(word)].map(startOf))];
}

async function knownAmong(db: Database, starts: string[]): Promise<Set<string>> {
  const keys = WORD_FIELDS.flatMap((field) => starts.map((start) => field + start));
  // As a subquery, the keys are not weighed one by one by the planner.
  const rows = await db
    .select()
    .from(placeWords)
    .where(sql`${placeWords.key} = any((select ${sql.param(keys)}::text[])::text[])`);
  return new Set(rows.map(({ key }) => key.slice(1)));
}

/** The typed words that no place has. */
export async function unknownWords(db: Database, typed: string[]): Promise<string[]> {
  const words = typed.filter(mayHoldSlip);
  const known = await knownAmong(db, words.map(startOf));
  return words.filter((word) => !known.has(startOf(word)));
}

export async function findCorrections(db: Database, typed: string[]): Promise<Corrections> {
  const suspects = typed.filter(mayHoldSlip).slice(0, MOST_WORDS_CORRECTED);
  const guessed = suspects.map(guesses);
  const known = await knownAmong(db, guessed.flat());
  return new Map(
    suspects.map((word, at) => {
      const found = guessed[at].filter((guess) => known.has(guess));
      return [word, found.filter((guess) => !found.includes(guess.slice(0, -1)))];
    }),
  );
}

import { distanceM, type Point } from '@perron/domain/geo';
import type { Place } from '@perron/domain/place';
import type { Database } from '../db/database';
import { findCandidates } from './candidates';
import { findCorrections, unknownWords } from './corrections';
import { nameQueries, wordQueries, type Corrections, type Query } from './keys';
import { placeMatcher, type Match } from './match';
import type { PlaceRow } from './tables';
import { hasDigit, houseNumberReadings, mayHoldSlip, typedWords, withoutNumbers } from './words';

const MOST_PLACES = 8;
const MOST_READINGS_ASKED = 4;
/** Beside the address that was typed, its neighbours are worth showing, but not other postcodes or spellings. */
const MOST_EXTRA_DOUBT = 4;

interface Whereabouts {
  /** Where the traveller is, or looks. */
  near?: Point;
  /** Where to begin when that is unknown. */
  hub?: Point;
}

type Ranked = Match & { score: number };

function score({ fit, doubt, place }: Match, row: PlaceRow, { near, hub }: Whereabouts): number {
  const remoteness = (from?: Point) =>
    from ? Math.min(3, Math.log10(1 + distanceM(from, place) / 1000)) : 0;
  const isTown = row.name === row.town;
  const standing = near ? -remoteness(near) : (Math.log10(row.size) - remoteness(hub) / 2) / 5;
  return fit - doubt + standing + Number(isTown) - Number(row.type === 'poi') / 4;
}

/** A long street may be stored in parts. */
const looksSame = (a: Place, b: Place) =>
  a.label === b.label &&
  (a.detail === b.detail || !a.detail || !b.detail) &&
  distanceM(a, b) < (a.type === 'poi' ? 200 : 3000);

function best(found: Ranked[]): Match[] {
  const shown: Match[] = [];
  for (const match of found.sort((a, b) => b.score - a.score)) {
    if (shown.length === MOST_PLACES || match.doubt > found[0].doubt + MOST_EXTRA_DOUBT) break;
    if (!shown.some(({ place }) => looksSame(place, match.place))) shown.push(match);
  }
  return shown;
}

/** For an address whose number or postcode the data lacks. */
function withFewerNumbers(words: string[]): string[][] {
  const readings = houseNumberReadings(words);
  const withoutOne = readings.length > MOST_READINGS_ASKED ? [] : readings.map(({ rest }) => rest);
  return [...withoutOne, withoutNumbers(words)].filter(({ length }) => length > 0 && length < words.length);
}

/** The addresses and named places that were meant, best first. It asks for less only while it finds too little. */
export async function findPlaces(db: Database, text: string, where: Whereabouts): Promise<Match[]> {
  const words = typedWords(text);
  if (words.length === 0) return [];
  const hasNumbers = words.some(hasDigit);
  const found: Ranked[] = [];

  async function ask(queries: Query[], matcher = placeMatcher(words)) {
    for (const row of await findCandidates(db, queries, where.near ?? where.hub, hasNumbers)) {
      found.push(...matcher(row).map((match) => ({ ...match, score: score(match, row, where) })));
    }
  }

  async function askAgainIfInDoubt(corrections?: Corrections) {
    if (found.some(({ doubt }) => doubt === 0)) return;
    await ask(withFewerNumbers(words).flatMap((rest) => wordQueries(rest, corrections)));
  }

  await ask(wordQueries(words));
  const unknown = found.length === 0 ? await unknownWords(db, words) : [];
  if (unknown.length === 0) await askAgainIfInDoubt();
  if (found.length === 0 && words.some(mayHoldSlip)) {
    // If every word is known, any of them may be the wrong one.
    const corrections = await findCorrections(db, unknown.length > 0 ? unknown : words);
    await ask(wordQueries(words, corrections));
    await askAgainIfInDoubt(corrections);
  }
  // A pasted address may name a district, a country or a floor that the data does not know.
  if (found.length === 0 && hasNumbers) await ask(nameQueries(words), placeMatcher(words, true));
  return best(found);
}

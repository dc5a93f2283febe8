import { distanceM, type Point } from '@perron/domain/geo';
import type { Place } from '@perron/domain/place';
import type { Database } from '../db/database';
import { findCandidates } from './candidates';
import { findCorrections } from './corrections';
import { nameQueries, wordQueries, type Corrections } from './keys';
import { placeMatcher, type Match } from './match';
import type { PlaceRow } from './tables';
import { hasDigit, houseNumberReadings, mayHoldSlip, typedWords, withoutNumbers } from './words';

const MOST_PLACES = 8;
const MOST_READINGS_ASKED = 3;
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

/** The addresses and named places that were meant, best first. It asks for less only while it finds too little. */
export async function findPlaces(db: Database, text: string, where: Whereabouts): Promise<Match[]> {
  const words = typedWords(text);
  if (words.length === 0) return [];
  const hasNumbers = words.some(hasDigit);
  const withFewerNumbers = hasNumbers
    ? [
        ...houseNumberReadings(words)
          .slice(0, MOST_READINGS_ASKED)
          .map(({ rest }) => rest),
        withoutNumbers(words),
      ].filter((rest) => rest.length > 0)
    : [];
  const found: Ranked[] = [];

  async function ask(queries: string[], matcher = placeMatcher(words)) {
    for (const row of await findCandidates(db, queries, where.near ?? where.hub, hasNumbers)) {
      found.push(...matcher(row).map((match) => ({ ...match, score: score(match, row, where) })));
    }
  }

  async function askWords(corrections?: Corrections) {
    await ask(wordQueries(words, corrections));
    if (found.every(({ doubt }) => doubt > 0))
      await ask(withFewerNumbers.flatMap((rest) => wordQueries(rest, corrections)));
  }

  await askWords();
  if (found.length === 0 && words.some(mayHoldSlip)) await askWords(await findCorrections(db, words));
  // A pasted address may name a district, a country or a floor that the data does not know.
  if (found.length === 0 && hasNumbers) await ask(nameQueries(words), placeMatcher(words, true));
  return best(found);
}

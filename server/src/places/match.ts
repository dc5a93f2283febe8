import type { Place } from '@perron/domain/place';
import { wordForms } from '@perron/domain/search-text';
import { cover } from './cover';
import { describePlace } from './labels';
import { DOUBT, matchDoors, postcodeDoubt } from './match-doors';
import type { PlaceRow } from './tables';
import { houseNumberReadings, runTogether, withoutNumbers, type Reading } from './words';

export interface Match {
  place: Place;
  /** How much of the place was typed. */
  fit: number;
  /** How much of what was typed had to be overlooked; 0 if nothing. */
  doubt: number;
  /** There is no doubt, and every word of the name was typed. */
  exact: boolean;
}

interface Forms {
  name: string[][];
  town: string[][];
}

/** Deals the words out to the name, then the town, then the postcode. */
function deal(words: string[], forms: Forms, forgiving: boolean) {
  const name = cover(forms.name, words, forgiving);
  const town = cover(forms.town, name.left, forgiving);
  const strays = withoutNumbers(town.left);
  return { name, town, strays, postcode: runTogether(town.left.filter((word) => !strays.includes(word))) };
}

/** Tries the words as they are, then with two of them run together ("haupt str"), and only then forgives slips. */
function explain(words: string[], forms: Forms): ReturnType<typeof deal> {
  const plain = deal(words, forms, false);
  if (plain.strays.length === 0) return plain;
  for (let at = 1; at < words.length; at++) {
    const pair = words[at - 1] + words[at];
    const dealt = deal(words.toSpliced(at - 1, 2, pair), forms, false);
    if (dealt.strays.length === 0 && !dealt.town.left.includes(pair)) return dealt;
  }
  return deal(words, forms, true);
}

/** Reads the typed words against one place after another. With `overlooking`, words may be left unexplained. */
export function placeMatcher(words: string[], overlooking = false): (row: PlaceRow) => Match[] {
  const readings: Reading[] = [...houseNumberReadings(words), { number: '', rest: words }];

  return (row) => {
    const forms = { name: wordForms(row.name), town: wordForms(row.town) };
    return readings.flatMap(({ number, rest }) => {
      const { name, town, strays, postcode } = explain(rest, forms);
      if (strays.length > 0 && !overlooking) return [];
      const hasPostcode = () =>
        postcode !== '' && row.doors.some((door) => postcodeDoubt(door[1], postcode) === 0);
      if (name.share === 0 && !hasPostcode()) return [];

      // The "b" of "81 b" is more likely a suffix than the start of Berlin.
      const likelihood =
        Number(name.hasEveryWord) + Number(name.hasFirstWord) / 2 + Number(/\D/.test(number)) / 2;
      const fit = 2 * name.share + 2 * town.share ** 2 + likelihood;
      const overlooked = (name.slips + town.slips) * DOUBT.slip + strays.length * DOUBT.strayWord;
      return matchDoors(row.doors, number, postcode)
        .filter(({ door }) => strays.length === 0 || door?.[0])
        .map(({ door, doubt }) => ({
          place: describePlace(row, door),
          fit,
          doubt: doubt + overlooked,
          exact: doubt + overlooked === 0 && name.hasEveryWord && (number !== '' || name.share === 1),
        }));
    });
  };
}

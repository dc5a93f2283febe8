import { distanceM, type Point } from './geo';
import { searchWords, wordForms } from './search-text';
import type { Station } from './station';
import { WordIndex } from './word-index';

type Searchable = Pick<Station, 'id' | 'code' | 'name' | 'names' | 'lat' | 'lon' | 'dailyDepartures'>;

interface SearchOptions {
  near?: Point;
  limit?: number;
}

interface StationMatch<S> {
  station: S;
  /** 0 if it fits as typed, 1 with a slip in a whole word, 2 with a slip in a word that is cut short as well. */
  doubt: number;
}

interface Name<S> {
  station: S;
  forms: string[][];
  /** How many words at the start only say "station". */
  lead: number;
}

/** A tenfold in departures, or in distance, weighs 1. */
const SCORE = { wholeName: 40, code: 20, startOfName: 2, wholeWords: 1, doubt: -100 };
const NEARBY_M = 3000;
const SHORT_WORD = 3;

const STATION_WORDS = /^(station|bahnhof|stazione|estacion|estacao|gare)( d[eiu]?)?(?= )/;
const leadOf = (words: string[]) => STATION_WORDS.exec(words.join(' '))?.[0].split(' ').length ?? 0;

function namesOf<S extends Searchable>(station: S): Name<S>[] {
  return [...new Set([station.name, ...Object.values(station.names)])].map((name) => {
    const forms = wordForms(name);
    const lead = leadOf(forms.map(([word = '']) => word));
    // Nobody runs "gare de" into the name, and thousands of words that start alike would slow each correction.
    return { station, forms: forms.map((own, at) => (at < lead ? own.slice(0, -1) : own)), lead };
  });
}

/** A row number that stands in for a code would be mistaken for a house number or a postcode. */
const hasOwnCode = ({ id, code }: Searchable) => code !== id || !/^\d{1,6}$/.test(code);

/** Negative unless each typed word starts another word of the name. Plain loops: it runs hundreds of times a key. */
function fit({ forms, lead }: Name<unknown>, longestFirst: string[]): number {
  let taken = 0;
  let wholeWords = 0;
  for (const typed of longestFirst) {
    let chosen = -1;
    for (let at = 0; at < forms.length; at++) {
      const own = forms[at];
      if (!own || taken & (1 << at)) continue;
      if (own.includes(typed)) {
        chosen = at;
        wholeWords++;
        break;
      }
      if (chosen < lead) for (const form of own) if (form.startsWith(typed)) chosen = at;
    }
    if (chosen < 0) return -1;
    taken |= 1 << chosen;
  }
  const allWhole = wholeWords === longestFirst.length;
  const runTogether = forms[lead]?.at(-1) === longestFirst[0];
  if (allWhole && (runTogether || taken >> lead === (1 << (forms.length - lead)) - 1)) return SCORE.wholeName;
  return (taken & (1 << lead) ? SCORE.startOfName : 0) + (allWhole ? SCORE.wholeWords : 0);
}

/** The highest scores, without sorting the thousands of stations that one letter finds. */
function best<S extends Searchable>(fits: Map<S, number>, limit: number, near?: Point): StationMatch<S>[] {
  const top: (StationMatch<S> & { score: number })[] = [];
  fits.forEach((fitting, station) => {
    const toBeat = top[limit - 1]?.score ?? -Infinity;
    let score = fitting + Math.log10(1 + station.dailyDepartures) - station.name.length / 1e6;
    if (near && score > toBeat) score -= Math.log10(1 + distanceM(near, station) / NEARBY_M);
    if (score <= toBeat) return;
    top.push({ station, doubt: Math.abs(Math.round(fitting / SCORE.doubt)), score });
    top.sort((a, b) => b.score - a.score).splice(limit);
  });
  return top;
}

/** Like `stationSearch`, and tells which stations were found only by forgiving a slip. */
export function stationMatcher<S extends Searchable>(stations: readonly S[]) {
  const busiestFirst = [...stations].sort((a, b) => b.dailyDepartures - a.dailyDepartures);
  const index = new WordIndex(busiestFirst.flatMap(namesOf), (name) => name.forms.flat());
  const codes = new WordIndex(stations.filter(hasOwnCode), ({ code }) => [`${searchWords(code).join('')} `]);

  return (text: string, { near, limit = 8 }: SearchOptions = {}): StationMatch<S>[] => {
    const typed = searchWords(text);
    const joined = typed.join('');
    if (!joined) return [];
    const fits = new Map(codes.startingWith(`${joined} `).map((station) => [station, SCORE.code]));

    function gather(words: string[], doubt = 0, leastFit = 0) {
      const longestFirst = [...words].sort((a, b) => b.length - a.length);
      const counts = words.map((word) => index.countStartingWith(word));
      const rarest = words[counts.indexOf(Math.min(...counts))] ?? '';
      for (const name of index.startingWith(rarest)) {
        const fitting = fit(name, longestFirst);
        const score = fitting + doubt * SCORE.doubt;
        if (fitting >= leastFit && score > (fits.get(name.station) ?? -Infinity))
          fits.set(name.station, score);
      }
    }

    gather(typed);
    if (typed.length > 1) gather([joined]);
    if (fits.size === 0 && leadOf(typed) > 0) gather(typed.slice(leadOf(typed)));

    // A slip in half a word, or in a very short one, fits so much that it is the last thing to assume.
    const nothingYet = fits.size === 0;
    const unknown = typed.filter((word) => index.countStartingWith(word) === 0);
    const suspects = fits.size < limit && joined.length > 1 ? typed : [];
    suspects.forEach((word, at) => {
      const isShort = word.length <= SHORT_WORD;
      if (unknown.some((other) => other !== word) || /^\d+$/.test(word)) return;
      if (isShort && typed.length > 1 && !nothingYet) return;
      const leastFit = isShort && typed.length === 1 ? SCORE.wholeName : 0;
      for (const correction of index.corrections(word, nothingYet && !isShort)) {
        const corrected = [...typed.slice(0, at), correction, ...typed.slice(at + 1)];
        gather(corrected, correction.length > word.length + 1 ? 2 : 1, leastFit);
      }
    });
    return best(fits, limit, near);
  };
}

/**
 * Indexes the stations once, and gives a search that is quick enough for every key. It finds a station by
 * its code or any of its names, whatever the case, accents, punctuation and word order; words may be cut
 * short, and one slip is forgiven.
 */
export function stationSearch<S extends Searchable>(stations: readonly S[]) {
  const match = stationMatcher(stations);
  return (typed: string, options?: SearchOptions): S[] => match(typed, options).map(({ station }) => station);
}

import { searchWords } from '@perron/domain/search-text';

const MOST_WORDS = 12;
const SUFFIX = /^(\p{L}{1,2}\d?|\d{1,3}|bis|ter|quater|hs|huis)$/u;

export const hasDigit = (word: string) => /\d/.test(word);
export const isNumber = (word: string) => /^\d/.test(word);

/** Numbers and short words are too easily turned into other ones. */
export const mayHoldSlip = (word: string) => word.length >= 4 && !hasDigit(word);

export const typedWords = (text: string) =>
  searchWords(text.replace(/(\p{L}{3})(\d)/gu, '$1 $2')).slice(0, MOST_WORDS);

/** "81 A" is "81a", but "12-14" is not "1214". */
export const runTogether = (words: string[]) =>
  words.reduce((text, word) => text + (/\d$/.test(text) && isNumber(word) ? '-' : '') + word, '');

/** A house number or a postcode, for comparing. */
export const compact = (text: string) => (/^\d*$/.test(text) ? text : runTogether(searchWords(text)));

/** Some towns register "12 bis" as "12 b". */
export const withShortSuffix = (number: string) =>
  number.replace(/(?<=\d)(bis|ter|quater)$/, (suffix) => suffix[0]);

/** The same for "Haupt-Straße" and "Hauptstr.". */
export const wholeName = (words: string[]) => words.join('').replace(/str(asse|aat)$/, 'str');

export interface Reading {
  number: string;
  rest: string[];
}

/** Each way to take a house number, with or without suffixes, out of what was typed. The longest comes first. */
export function houseNumberReadings(words: string[]): Reading[] {
  return words.flatMap((word, from) => {
    const readings: Reading[] = [];
    for (let to = from + 1; isNumber(word) && to <= from + 3; to++) {
      readings.unshift({
        number: runTogether(words.slice(from, to)),
        rest: words.toSpliced(from, to - from),
      });
      if (!SUFFIX.test(words[to] ?? '')) break;
    }
    return readings;
  });
}

/** Without house numbers, postcodes and the letters that belong to them. */
export const withoutNumbers = (words: string[]) =>
  words.filter((word, at) => !hasDigit(word) && !(SUFFIX.test(word) && isNumber(words[at - 1] ?? '')));

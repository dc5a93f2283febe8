/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Accents, and the vowel points of Hebrew and Arabic. Other scripts' marks are part of the spelling. */
const ACCENTS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/** The words of a name or of what was typed, without case, accents and punctuation. */
export function searchWords(text: string): string[] {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase().match(/[a-z\d]+/g) ?? [];
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[ʻʼ]/g, ' ')
    .replace(UNSPLIT, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return folded.match(WORD) ?? [];
}

const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** Each short form with what it may stand for. Those that only cut a word short need no entry. */
const ABBREVIATIONS: [string, ...string[]][] = [
  ['st', 'saint', 'sint', 'sankt', 'street'],
  ['ste', 'sainte'],
  ['hbf', 'hauptbahnhof'],
  ['bf', 'bahnhof'],
  ['cs', 'centraal'],
  ['bd', 'boulevard'],
  ['blvd', 'boulevard'],
  ['rd', 'road'],
  ['rte', 'route'],
  ['fbg', 'faubourg'],
  ['avda', 'avenida'],
];

const OTHER_FORMS = new Map<string, string[]>();
for (const [short, ...longs] of ABBREVIATIONS) {
  OTHER_FORMS.set(short, longs);
  for (const long of longs) OTHER_FORMS.set(long, [...(OTHER_FORMS.get(long) ?? []), short]);
}

const otherForms = (word: string) =>
  word.endsWith('str') ? [`${word}asse`, `${word}aat`] : (OTHER_FORMS.get(word) ?? []);

/**
 * For each word of a name: the word itself, the other ways that people write it, and last the name from there
 * on run together. "München Hbf" gives munchen, muenchen and munchenhbf, then hbf and hauptbahnhof.
 */
export function wordForms(name: string): string[][] {
  const spelledOut = name.replace(/[äöüøå]/gi, (letter) => DIGRAPHS[letter.toLowerCase()] ?? letter);
  const digraphs = spelledOut === name ? [] : searchWords(spelledOut);
  return searchWords(name).map((word, at, words) => [
    ...new Set([word, digraphs[at] ?? word, ...otherForms(word), words.slice(at).join('')]),
  ]);
}

/*
 * What goes into the text index, and the queries that find it again.
 *
 * Every start of a word is a key of its own. PostgreSQL's own prefix search reads all that matches before it
 * intersects, which for one letter is a tenth of the country; with whole keys it skips along the rarest one.
 * The cells that a place lies in are keys too, so that a search can begin nearby and widen until it has enough.
 * Keys hold only letters, digits and dashes, so they need no quoting.
 */
import type { Point } from '@perron/domain/geo';
import { searchWords, wordForms } from '@perron/domain/search-text';
import { doorPoint } from './door';
import { BLOCKS, Grid } from './grid';
import type { PlaceRow } from './tables';
import { compact, hasDigit, isNumber, runTogether, wholeName, withShortSuffix } from './words';

/** Longer words are cut to this, and told apart once their places are fetched. */
export const KEY_LENGTH = 10;
const WHOLE_NAME_LENGTH = 40;
const PROMINENT_DOORS = 100;

/** A key's first letter says what it is from. */
const [NAME, TOWN, DOOR, WHOLE_NAME, CELL, PROMINENT] = 'ntdwcp';
export const WORD_FIELDS = [NAME, TOWN];

const GRIDS = [BLOCKS, new Grid(32), new Grid(8), new Grid(2)];

const cellKey = (grid: Grid, cell: number) => `${CELL}${GRIDS.indexOf(grid)}${cell.toString(36)}`;
const wholeNameKey = (words: string[]) => WHOLE_NAME + cut(wholeName(words), WHOLE_NAME_LENGTH);

/** Never through the middle of a surrogate pair. */
const cut = (word: string, length: number) =>
  word.slice(0, (word.codePointAt(length - 1) ?? 0) > 0xffff ? length + 1 : length);

/** Once a start is there, so are all shorter ones. */
function addStarts(keys: Set<string>, field: string, word: string): void {
  for (let length = Math.min(word.length, KEY_LENGTH); length > 0; length--) {
    const key = field + cut(word, length);
    if (keys.has(key) && key.length === length + 1) return;
    keys.add(key);
  }
}

function addDoorText(keys: Set<string>, text: string): void {
  const whole = compact(text);
  addStarts(keys, DOOR, whole);
  if (whole !== text) for (const part of searchWords(text).filter(isNumber)) addStarts(keys, DOOR, part);
}

export function placeKeys({ name, town, doors, lat, lon }: PlaceRow): string {
  const keys = new Set([wholeNameKey(searchWords(name))]);
  for (const forms of wordForms(name)) for (const form of forms) addStarts(keys, NAME, form);
  for (const forms of wordForms(town)) for (const form of forms) addStarts(keys, TOWN, form);
  const [postcodes, cells] = [new Set<string>(), new Set<number>()];
  for (const door of doors) {
    const point = doorPoint(door);
    addDoorText(keys, door[0]);
    postcodes.add(door[1]);
    cells.add(BLOCKS.cellAt(point.lat, point.lon));
  }
  for (const postcode of postcodes) addDoorText(keys, postcode);
  for (const cell of cells) keys.add(cellKey(BLOCKS, cell));
  for (const grid of GRIDS) keys.add(cellKey(grid, grid.cellAt(lat, lon)));
  if (name === town || doors.length >= PROMINENT_DOORS) keys.add(PROMINENT);
  return [...keys].join(' ');
}

/** Conditions that must all hold. Each is a tsquery, and asks for any one of some keys. */
export type Query = string[];

const any = (keys: string[]) => [...new Set(keys)].join('|');

/** Ever wider surroundings. The last, null, is everywhere. */
export const surroundings = (centre?: Point) => [
  ...GRIDS.flatMap((grid) =>
    centre ? any(grid.around(grid.cellAt(centre.lat, centre.lon)).map((cell) => cellKey(grid, cell))) : [],
  ),
  // Far from all places, a letter or two finds enough here, and need not read a tenth of the country.
  PROMINENT,
  null,
];

export const withinQuery = (reachM: number, point: Point) =>
  any(
    [BLOCKS.cellAt(point.lat, point.lon), ...BLOCKS.within(reachM, point)].map((cell) =>
      cellKey(BLOCKS, cell),
    ),
  );

/** Any run of the words as a place's whole name. */
const wholeNameQuery = (words: string[]) =>
  any(
    words.flatMap((_, from) =>
      words.slice(from).map((_, more) => wholeNameKey(words.slice(from, from + more + 1))),
    ),
  );

/** By the typed word that they correct. */
export type Corrections = ReadonlyMap<string, string[]>;

/**
 * Queries for the places that have all these words. They are asked apart, lest every street of Berlin crowd
 * out the Bergstraße when "ber" is typed, or every Rue Paul Something the Rue Paul.
 */
export function wordQueries(words: string[], corrections?: Corrections): Query[] {
  const joinedFrom = (at: number) =>
    words[at]?.length < KEY_LENGTH && words[at + 1] ? [runTogether(words.slice(at, at + 2))] : [];
  const keysIn = (fields: string[]) =>
    words.map((word, at) =>
      [word, ...(corrections?.get(word) ?? []), ...joinedFrom(at - 1), ...joinedFrom(at)].flatMap((form) => [
        ...fields.map((field) => field + cut(form, KEY_LENGTH)),
        ...(hasDigit(form) ? [DOOR + cut(withShortSuffix(form), KEY_LENGTH)] : []),
      ]),
    );
  const someIn = (field: string) =>
    any(
      keysIn([field])
        .flat()
        .filter((key) => key.startsWith(field)),
    );
  const anywhere = keysIn(WORD_FIELDS).map(any);
  return [
    keysIn([NAME]).map(any),
    [wholeNameQuery(words), ...anywhere],
    ...(words.length > 1 ? [[someIn(TOWN), someIn(NAME), ...anywhere]] : []),
  ];
}

/** Queries for the places whose whole name is among these words, along with one of their numbers or their town. */
export const nameQueries = (words: string[]): Query[] =>
  words.map((word) => [wholeNameQuery(words), (hasDigit(word) ? DOOR : TOWN) + cut(word, KEY_LENGTH)]);

import { searchWords } from '@perron/domain/search-text';
import type { Door } from './door';
import { compact, withShortSuffix } from './words';

/** What it costs to overlook part of what was typed. Distance takes off up to 3, so it never outweighs most. */
export const DOUBT = {
  postcodeUnknown: 1,
  otherSuffix: 3.2,
  noSuchNumber: 3.5,
  numberCutShort: 3.6,
  postcodeCutShort: 3.8,
  slip: 5,
  otherPostcode: 6,
  strayWord: 6,
};
const MOST_DOORS = 3;

export function postcodeDoubt(postcode: string, typed: string): number {
  if (!compact(postcode).startsWith(typed)) return DOUBT.otherPostcode;
  return typed.length < searchWords(postcode)[0].length ? DOUBT.postcodeCutShort : 0;
}

/** By postcode. A door without one is taken to have that of its street. */
function postcodeDoubts(doors: Door[], typed: string): Map<string, number> {
  const doubts = new Map<string, number>();
  for (const [, own] of doors) if (own && !doubts.has(own)) doubts.set(own, postcodeDoubt(own, typed));
  const isHouseNumber = /^\d{1,3}\D*$/.test(typed);
  const ofStreet = doubts.size > 0 ? Math.min(...doubts.values()) : isHouseNumber ? DOUBT.otherPostcode : 0;
  return doubts.set('', ofStreet + DOUBT.postcodeUnknown);
}

function numberDoubt(number: string, typed: string, digits: string): number | undefined {
  const own = compact(number);
  if (withShortSuffix(own) === withShortSuffix(typed)) return 0;
  if (own.match(/(?<!\p{L}|\d)\d+/gu)?.includes(digits)) return DOUBT.otherSuffix;
  return own.startsWith(typed) ? DOUBT.numberCutShort : undefined;
}

interface DoorMatch {
  door?: Door;
  doubt: number;
}

/** The doors that were meant. If the number is not among them: also the street, where that number would be. */
export function matchDoors(doors: Door[], number: string, postcode: string): DoorMatch[] {
  const doubts = postcode ? postcodeDoubts(doors, postcode) : undefined;
  const leastDoubt = doubts ? Math.min(...doubts.values()) : 0;
  if (!number) return [{ doubt: leastDoubt === DOUBT.postcodeUnknown ? DOUBT.noSuchNumber : leastDoubt }];

  const wanted = parseInt(number);
  const digits = String(wanted);
  const asTyped = ({ door }: { door: Door }) => Number(compact(door[0]) === number);
  const matches = doors
    .filter((door) => door[0].includes(digits))
    .flatMap((door) => {
      const doubt = numberDoubt(door[0], number, digits);
      return doubt === undefined ? [] : { door, doubt: doubt + (doubts?.get(door[1]) ?? 0) };
    })
    .sort((a, b) => a.doubt - b.doubt || asTyped(b) - asTyped(a))
    .slice(0, MOST_DOORS);
  if (matches[0]?.doubt <= leastDoubt + DOUBT.postcodeUnknown) return matches;

  const gap = ([own]: Door) => Math.abs((parseInt(own) || Infinity) - wanted);
  const [own, , lat, lon] = doors.reduce((best, door) => (gap(door) < gap(best) ? door : best));
  return [...matches, { door: own ? ['', '', lat, lon] : undefined, doubt: leastDoubt + DOUBT.noSuchNumber }];
}

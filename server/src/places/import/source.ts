import type { Point } from '@perron/domain/geo';
import type { Credit } from '@perron/domain/network';
import type { Way } from '../../walking/tile';
import type { PlaceRow } from '../tables';

/** An address, a point on a named street, or a named place, as one file gives it. '' is unknown. */
export interface Spot extends Point {
  type: PlaceRow['type'];
  name: string;
  /** As in a `Door`. */
  number: string;
  postcode: string;
  town: string;
}

export type SourceCredit = Omit<Credit, 'subject'>;

/** What a reader makes of the next part of its file. */
export interface Batch {
  credit: SourceCredit;
  spots: Spot[];
  ways: Way[];
  /** Where in the file, and why. */
  skipped: { where: string; why: string }[];
}

export const emptyBatch = (credit: SourceCredit): Batch => ({ credit, spots: [], ways: [], skipped: [] });

/** Its message names the cause, for the operator. */
export class UnreadableFile extends Error {}

const LONGEST_TEXT = 150;

/** One line of printable text, short enough for a label. */
export function tidy(text = ''): string {
  if (text.length <= LONGEST_TEXT && !/[^ -~¡-ž]|^ | $| {2}/.test(text)) return text;
  return text
    .slice(0, LONGEST_TEXT)
    .normalize()
    .replace(/[\s\p{Cc}\p{Cs}\u200b]+/gu, ' ')
    .trim();
}

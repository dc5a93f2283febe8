import { FacilityDraft, ShopDraft } from '@perron/domain/editing';
import { MONDAY_FIRST, SPANS_PER_DAY, type OpeningSpan } from '@perron/domain/opening-hours';
import { searchWords } from '@perron/domain/search-text';
import { FacilityCategory } from '@perron/domain/station-content';
import { readDayHours } from '@perron/domain/typed-hours';
import type { z } from 'zod';
import { DAY_FIELDS, FACILITY, SHOP, type AtStation, type RecordKind } from '../record-kinds';
import type { Layout, SheetRow } from './read-sheet';

/** Notes a problem with one cell of the row being read. */
export type Complain = (column: string | undefined, message: string) => undefined;

export const quoted = (cell: string) => `"${cell.length > 60 ? `${cell.slice(0, 60)}…` : cell}"`;

/** A kind of record as the rows of a spreadsheet. `Own` is all that it holds but its station. */
export interface Sheet<Own> extends RecordKind<Own & AtStation>, Layout {
  name: string;
  Own: z.ZodType<Own>;
  /** The record's fields, from the columns that the file has. */
  fromCells(cells: SheetRow['cells'], complain: Complain): object;
  /** A row without an id stands for its station's record with the same key. */
  key(own: Own): string;
}

const between = (own: string[]) => ['station_id', 'station', ...own, 'remove', 'id', 'version'];

const singular = (text: string) => searchWords(text).join('').replace(/s$/, '');

export const FACILITY_SHEET: Sheet<Omit<FacilityDraft, 'stationId'>> = {
  ...FACILITY,
  name: 'facilities',
  columns: between(['category', 'description', 'location']),
  required: 'category',
  Own: FacilityDraft.omit({ stationId: true }),
  fromCells(cells) {
    const typed = singular(cells.category ?? '');
    return { ...cells, category: FacilityCategory.options.find((category) => singular(category) === typed) };
  },
  key: ({ category, location }) => `${category} ${location.toLowerCase()}`,
};

const DAY_COLUMNS = MONDAY_FIRST.map((day) => DAY_FIELDS[day]);

const hoursOf = (cells: SheetRow['cells'], complain: Complain): OpeningSpan[] =>
  MONDAY_FIRST.flatMap((day) => {
    const column = DAY_FIELDS[day];
    const cell = cells[column] ?? '';
    const spans = readDayHours(cell);
    if (spans && spans.length <= SPANS_PER_DAY) return spans.map((span) => ({ day, ...span }));
    if (spans) complain(column, `A day has at most ${SPANS_PER_DAY} opening times.`);
    else
      complain(column, `${quoted(cell)} is not clear. Write 24-hour times such as 09:00-17:30, or "closed".`);
    return [];
  });

export const SHOP_SHEET: Sheet<Omit<ShopDraft, 'stationId'>> = {
  ...SHOP,
  name: 'shops',
  columns: between(['name', 'category', ...DAY_COLUMNS]),
  required: 'name',
  together: DAY_COLUMNS,
  Own: ShopDraft.omit({ stationId: true }),
  fromCells: (cells, complain) =>
    'monday' in cells ? { ...cells, openingHours: hoursOf(cells, complain) } : cells,
  key: ({ name }) => name.toLowerCase(),
};

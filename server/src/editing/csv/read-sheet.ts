import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as otherRequests } from 'node:timers/promises';
import { IMPORT_LIMITS } from '@perron/domain/content-import';
import { searchWords } from '@perron/domain/search-text';
import { CsvError, parse } from 'csv-parse';
import { Refusal } from '../../http/refusal';
import { DAY_FIELDS } from '../record-kinds';
import { unmarked } from './cells';

const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN_LINES = 50;
const LONGEST_ROW = 20_000;
const LINES_PER_TURN = 500;

export interface Layout {
  columns: string[];
  /** Besides a station's name or id. */
  required: string;
  /** Columns that come all together or not at all. */
  together?: string[];
}

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Only of the columns that the file has. */
  cells: Partial<Record<string, string>>;
  /** It has text beyond the header's last column, so its cells may have shifted. */
  overflows: boolean;
}

const unreadable = (why: string) => new Refusal('invalid', why);

const squeezed = (text: string) => searchWords(text.slice(0, 100)).join('');

/** "Station ID" is `station_id`, and "Mon" is `monday`. */
function columnNamed(title: string, { columns }: Layout): string | undefined {
  const typed = squeezed(title);
  return columns.find(
    (column) => squeezed(column) === typed || (DAY_FIELDS.includes(column) && column.slice(0, 3) === typed),
  );
}

function linesOf(file: Uint8Array): string[] {
  if (!isUtf8(file)) {
    throw unreadable('This file is not UTF-8 text. In the spreadsheet, choose Save As and then "CSV UTF-8".');
  }
  const lines = new TextDecoder()
    .decode(file)
    .trimEnd()
    .split(/\r\n?|\n/, IMPORT_LIMITS.lines + 1);
  if (lines.length > IMPORT_LIMITS.lines) {
    const most = IMPORT_LIMITS.lines.toLocaleString('en');
    throw new Refusal('too_large', `This file has over ${most} lines. Import it in parts.`);
  }
  const tooLong = lines.findIndex((line) => line.length > LONGEST_ROW);
  if (tooLong >= 0) throw unreadable(`Line ${tooLong + 1} is too long for a row of a spreadsheet.`);
  if (lines.at(-1) === '') throw unreadable('This file is empty.');
  return lines;
}

/** Titles may stand above the header, so it is known by its names; they also tell the delimiter. */
function findHeader(lines: string[], layout: Layout) {
  for (const [index, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map((title) => columnNamed(title, layout));
      const hasStation = names.includes('station') || names.includes('station_id');
      if (hasStation && names.includes(layout.required)) return { index, delimiter };
    }
  }
  throw unreadable(
    `No header row was found. It needs the columns "${layout.required}" and "station" (or "station_id").`,
  );
}

async function* inTurns(lines: string[]) {
  for (let start = 0; start < lines.length; start += LINES_PER_TURN) {
    yield `${lines.slice(start, start + LINES_PER_TURN).join('\n')}\n`;
    await otherRequests();
  }
}

async function recordsOf(lines: string[], delimiter: string, firstRow: number): Promise<string[][]> {
  const parser = parse({
    delimiter,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    // No line is this long, so only an open quotation mark gets here.
    max_record_size: 4 * LONGEST_ROW,
  });
  try {
    return await Readable.from(inTurns(lines)).pipe(parser).toArray();
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(
      `Row ${firstRow + parser.info.records} has a quotation mark that is misplaced or never closed.`,
    );
  }
}

function checkColumns(columns: string[], { together = [] }: Layout): void {
  const repeated = columns.find((column, index) => columns.indexOf(column) < index);
  if (repeated) throw unreadable(`The header has the column "${repeated}" twice.`);
  const missing = together.filter((column) => !columns.includes(column));
  if (missing.length > 0 && missing.length < together.length) {
    throw unreadable(`The header has some of the week's days, but lacks ${missing.join(', ')}.`);
  }
}

/** Reads a CSV file as spreadsheets save it. A file that cannot be read at all is refused with the cause. */
export async function readSheet(file: Uint8Array, layout: Layout) {
  const lines = linesOf(file);
  const { index, delimiter } = findHeader(lines, layout);
  const [titles, ...records] = await recordsOf(lines.slice(index), delimiter, index + 1);
  const columns = titles.map((title) => columnNamed(title, layout));
  checkColumns(
    columns.filter((column) => column !== undefined),
    layout,
  );

  const known = columns.flatMap((column, at) => (column ? [{ column, at }] : []));
  const width = titles.findLastIndex(Boolean) + 1;
  const rows = records.flatMap((record, position): SheetRow[] => {
    const texts = record.map((cell) => cell.trim());
    if (!texts.some(Boolean)) return [];
    const cells = known.map(({ column, at }) => [column, unmarked(texts[at] ?? '')]);
    const overflows = texts.slice(width).some(Boolean);
    return [{ row: index + position + 2, cells: Object.fromEntries(cells), overflows }];
  });
  return { rows, ignoredColumns: titles.filter((title, at) => title && !columns[at]) };
}

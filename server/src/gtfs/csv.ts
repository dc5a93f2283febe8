import Papa from 'papaparse';
import { FEED_LIMITS } from './limits';
import { FeedError, type Problems } from './problems';

export interface Table<Column extends string> {
  file: string;
  needs: readonly Column[];
  may?: readonly Column[];
  /** For a column that goes by other names too. It is given each header name, trimmed and in lower case. */
  columnOf?: (headerName: string) => string;
}

/** A view of the row being read: trimmed, and '' where the file has nothing. Copy what must outlast the visit. */
export type Row<Column extends string> = Readonly<Record<Column, string>>;

/** Returns what is wrong with the row, if anything is. `hasSurplus` means values beyond the last column. */
export type Visit<Column extends string> = (
  row: Row<Column>,
  line: number,
  hasSurplus: boolean,
) => string | undefined;

const DELIMITER = /[,;\t|]/;
const MOST_LINES_ABOVE_HEADER = 20;
const LONGEST_QUOTED_VALUE = 10_000;

function hasValue(cells: string[], from: number): boolean {
  for (let index = from; index < cells.length; index++) if (cells[index].trim()) return true;
  return false;
}

/** Takes a table's text piece by piece and visits its rows, with their line numbers. */
export class CsvReader<Column extends string> {
  #unread = '';
  #line = 1;
  readonly #dialect = { delimiter: ',', newline: '\n' as const, fastMode: false };
  #width = 0;
  #cells: string[] = [];
  #row?: Row<Column>;
  #missing: readonly Column[];
  #hasText = false;

  constructor(
    private readonly table: Table<Column>,
    private readonly visit: Visit<Column>,
    private readonly problems: Problems,
  ) {
    this.#missing = table.needs;
  }

  write(piece: string): void {
    this.#unread += piece;
    // A return at the very end waits, since its line feed may come with the next piece.
    if (this.#unread.includes('\r')) this.#unread = this.#unread.replace(/\r\r?\n|\r(?!\r?$)/g, '\n');
    this.#readWholeLines(false);
    if (this.#unread.length > FEED_LIMITS.lineLength) {
      throw new FeedError(`${this.table.file} line ${this.#line} is over a million characters long.`);
    }
  }

  end(): void {
    this.#unread += '\n';
    this.#readWholeLines(true);
    if (!this.#row && this.#hasText) this.#refuseHeader();
  }

  #readWholeLines(atEnd: boolean): void {
    const row = (this.#row ??= this.#findHeader());
    if (!row) return;
    for (let error; (error = this.#readSoundRows(row));) {
      if (error.code === 'MissingQuotes' && !atEnd && this.#unread.length < LONGEST_QUOTED_VALUE) return;
      // A stray quote would swallow the rows after it, so its line is read by itself.
      this.#visitRow(row, this.#cellsOf(this.#takeLine() ?? ''));
      this.#line++;
    }
  }

  /** Reads up to the first row whose quotes are wrong, and gives that error. */
  #readSoundRows(row: Row<Column>): Papa.ParseError | undefined {
    // Papa would drop a leading byte-order mark without counting it.
    const unread = this.#unread.replace(/^\uFEFF+/, '');
    const text = unread.slice(0, unread.lastIndexOf('\n') + 1);
    const undecoded = text.indexOf('\uFFFD');
    let read = 0;
    let error: Papa.ParseError | undefined;
    Papa.parse<string[]>(text, {
      ...this.#dialect,
      step: ({ data, errors, meta: { cursor } }, parser) => {
        if ((error = errors.at(0))) return parser.abort();
        if (undecoded >= read && undecoded < cursor) {
          this.problems.add(this.table.file, this.#line, 'this text is not UTF-8. Save the file as UTF-8.');
        }
        this.#visitRow(row, data);
        for (; read < cursor; this.#line++) read = text.indexOf('\n', read) + 1;
      },
    });
    this.#unread = unread.slice(read);
    return error;
  }

  #visitRow(row: Row<Column>, cells: string[]): void {
    this.#cells = cells;
    const fault = hasValue(cells, 0) && this.visit(row, this.#line, hasValue(cells, this.#width));
    if (fault) this.problems.add(this.table.file, this.#line, fault);
  }

  #takeLine(): string | undefined {
    const end = this.#unread.indexOf('\n');
    if (end < 0) return undefined;
    const line = this.#unread.slice(0, end);
    this.#unread = this.#unread.slice(end + 1);
    return line;
  }

  #cellsOf(line: string): string[] {
    const { data, errors } = Papa.parse<string[]>(line, this.#dialect);
    const isUnclosed = errors.some(({ code }) => code === 'MissingQuotes');
    return isUnclosed ? line.replaceAll('"', '').split(this.#dialect.delimiter) : (data[0] ?? []);
  }

  /** Passes over what a spreadsheet may put above the header. */
  #findHeader(): Row<Column> | undefined {
    const { file, needs, may = [], columnOf = (name) => name } = this.table;
    for (let line; (line = this.#takeLine()) !== undefined;) {
      if (line.includes('\0')) throw new FeedError(`${file} is not UTF-8 text. Save it as UTF-8.`);
      if (this.#line++ > MOST_LINES_ABOVE_HEADER) this.#refuseHeader();
      this.#hasText ||= line.trim() !== '';

      this.#dialect.delimiter = DELIMITER.exec(line.trim())?.[0] ?? ',';
      const names = this.#cellsOf(line).map((name) =>
        columnOf(name.replaceAll('"', '').trim().toLowerCase()),
      );
      const missing = needs.filter((column) => !names.includes(column));
      if (missing.length < this.#missing.length) this.#missing = missing;
      const columns = [...needs, ...may];
      if (missing.length === 0 && columns.some((column) => names.includes(column))) {
        this.#width = names.length;
        return this.#viewOf(columns, names);
      }
    }
    return undefined;
  }

  #viewOf(columns: Column[], names: string[]): Row<Column> {
    const row = {} as Row<Column>;
    for (const column of columns) {
      const index = names.indexOf(column);
      Object.defineProperty(row, column, {
        get: index < 0 ? () => '' : () => this.#cells[index]?.trim() ?? '',
      });
    }
    return row;
  }

  #refuseHeader(): never {
    const lack = this.#missing.length > 0 ? `column ${this.#missing.join(', ')}` : 'header';
    throw new FeedError(`${this.table.file} has no ${lack}.`);
  }
}

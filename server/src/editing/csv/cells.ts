import { stringify } from 'csv-stringify/sync';

const FORMULA = /^[=+\-@\t\r＝＋－＠]/;
/** What a spreadsheet would turn into a number, a date or a truth value: 007, 7-11, 1e5, TRUE. */
const CONVERTED = /^([$€£]?\d+([.,:/-]\d+){0,2}(e[+-]?\d+)?%?|true|false)$/i;
/** These it shows and saves as they are. */
const PLAIN_NUMBER = /^(0|[1-9]\d{0,10})$/;

/** Looking past apostrophes keeps the marking reversible, and leaves 's-Hertogenbosch alone. */
function needsMark(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return FORMULA.test(bare) || (CONVERTED.test(bare) && !PLAIN_NUMBER.test(bare));
}

/** A leading apostrophe makes a spreadsheet take the cell as text. */
const marked = (text: string) => (needsMark(text) ? `'${text}` : text);

export const unmarked = (cell: string) => (cell.startsWith("'") && needsMark(cell) ? cell.slice(1) : cell);

export const writeCsv = (rows: string[][], delimiter: string) =>
  stringify(rows, {
    // Without the mark, Excel reads UTF-8 as the system's code page.
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    quoted_match: /[,;\t\n]/,
    cast: { string: marked },
  });

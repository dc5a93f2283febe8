import { pipeline, Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { joined } from '../labels';
import { findHeader, type Header } from './csv-header';
import { emptyBatch, tidy, UnreadableFile, type Batch, type Spot } from './source';

const ROWS_PER_BATCH = 5000;
const HEADER_WITHIN = 16_384;
const LONGEST_ROW = 65_536;

/** Either mark is the decimal one: no coordinate is large enough to have its thousands marked. */
function degrees(text: string | undefined, most: number): number | undefined {
  const value = Number(text?.trim().replace(',', '.').replace('−', '-') || NaN);
  return Math.abs(value) <= most ? value : undefined;
}

/** Registers write 0 or 99999 for a place without numbers, and data frames write 12 as 12.0. */
const houseNumber = (number: string, suffix: string) =>
  /^(0|99999)?$/.test(number) ? '' : joined([number.replace(/[.,]0+$/, ''), suffix], ' ');

/** The address, or why the row is none. */
function readRow(row: string[], { columns, width }: Header): Spot | string {
  if (row.length > width && row.slice(width).some(tidy)) return 'more values than the header has columns';
  const name = tidy(row[columns.street]);
  const lat = degrees(row[columns.lat], 90);
  const lon = degrees(row[columns.lon], 180);
  if (!name) return 'no street';
  if (lat === undefined || lon === undefined || (lat === 0 && lon === 0))
    return 'no latitude and longitude in degrees';
  const cell = (at: number) => (at < 0 ? '' : tidy(row[at]));
  const number = houseNumber(cell(columns.number), cell(columns.suffix));
  return {
    type: 'address',
    name,
    number,
    postcode: cell(columns.postcode),
    town: cell(columns.town),
    lat,
    lon,
  };
}

async function* decode(bytes: Readable): AsyncGenerator<string, void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for await (const chunk of bytes) {
    text += decoder.decode(chunk as Buffer, { stream: true });
    if (text.length < HEADER_WITHIN) continue;
    yield text;
    text = '';
  }
  yield text + decoder.decode();
}

/** Reads addresses as OpenAddresses and the French register publish them, also after a spreadsheet has had them. */
export async function* readAddressCsv(bytes: Readable): AsyncGenerator<Batch> {
  const text = decode(bytes);
  const start = (await text.next()).value ?? '';
  if (/^\s*[{[]/.test(start))
    throw new UnreadableFile('It is JSON. Take the CSV edition of these addresses.');
  const header = findHeader(start);
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: header.line + 1,
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: LONGEST_ROW,
  });
  parser.write(start);
  // The loop below meets the pipeline's error.
  pipeline(Readable.from(text), parser, () => undefined);

  let batch = emptyBatch(header.credit);
  let line = header.line;
  try {
    for await (const row of parser as AsyncIterable<string[]>) {
      const spot = readRow(row, header);
      line++;
      if (typeof spot !== 'string') batch.spots.push(spot);
      else if (row.some(tidy)) batch.skipped.push({ where: `line ${line}`, why: spot });
      if (line % ROWS_PER_BATCH > 0) continue;
      yield batch;
      batch = emptyBatch(header.credit);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const from = header.line + parser.info.records + 1;
    throw new UnreadableFile(
      `Line ${from} opens a quote that is never closed, or is over ${LONGEST_ROW} characters long.`,
    );
  }
  yield batch;
}

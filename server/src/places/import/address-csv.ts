import type { Readable } from 'node:stream';
import { searchWords } from '@perron/domain/search-text';
import { CsvReader, type Row } from '../../gtfs/csv';
import { FeedError, Problems } from '../../gtfs/problems';
import { emptyBatch, tidy, UnreadableFile, type Batch, type SourceCredit, type Spot } from './source';

const NEEDS = ['street', 'number', 'lat', 'lon'] as const;
const MAY = ['suffix', 'postcode', 'city'] as const;
type Column = (typeof NEEDS | typeof MAY)[number];

/** Columns go by OpenAddresses' names. These are the French register's, and others that people give them. */
const OTHER_NAMES: Record<Column, string[]> = {
  street: ['nom_voie', 'voie_nom', 'street_name', 'addr:street'],
  number: ['numero', 'house_number', 'addr:housenumber'],
  lat: ['latitude'],
  lon: ['long', 'lng', 'longitude'],
  suffix: ['rep', 'suffixe'],
  postcode: ['code_postal', 'postal_code', 'zip', 'addr:postcode'],
  city: ['nom_commune', 'commune_nom', 'town', 'addr:city'],
};

const FRENCH_REGISTER = {
  name: 'Base Adresse Nationale',
  url: 'https://adresse.data.gouv.fr',
  licence: 'Licence Ouverte',
};
/** Each of its sources has a licence of its own. */
const OPEN_ADDRESSES: SourceCredit = { name: 'OpenAddresses', url: 'https://openaddresses.io' };

const plain = (name: string) => searchWords(name).join('');

const columnOf = (name: string) =>
  Object.entries(OTHER_NAMES).find(([, others]) => others.map(plain).includes(plain(name)))?.[0] ??
  plain(name);

/** Either mark is the decimal one: no coordinate is large enough to have its thousands marked. */
function degrees(text: string, most: number): number | undefined {
  const value = Number(text) || Number(text.replace(',', '.').replace('−', '-') || NaN);
  return Math.abs(value) <= most ? value : undefined;
}

/** Spreadsheets and data frames take a postcode or a house number for an amount: 64,293 or 21.0. */
const code = (text: string) =>
  /[.,]/.test(text) ? text.replace(/^(\d{1,3})[.,](\d{3})\b/, '$1$2').replace(/[.,]0+$/, '') : text;

/** Registers write 0 or 99999 for a place without numbers. */
function houseNumber(number: string, suffix: string): string {
  if (number === '' || number === '0' || number === '99999') return '';
  return suffix ? `${number} ${suffix}` : number;
}

/** The address, or what the row lacks. */
function readRow(row: Row<Column>): Spot | string {
  const name = tidy(row.street);
  const lat = degrees(row.lat, 90);
  const lon = degrees(row.lon, 180);
  if (!name) return 'no street';
  if (lat === undefined || lon === undefined || (lat === 0 && lon === 0))
    return 'no latitude and longitude in degrees';
  const number = houseNumber(code(tidy(row.number)), tidy(row.suffix));
  return {
    type: 'address',
    name,
    number,
    postcode: code(tidy(row.postcode)),
    town: tidy(row.city),
    lat,
    lon,
  };
}

/** Reads addresses as OpenAddresses and the French register publish them, also after a spreadsheet has had them. */
export async function* readAddressCsv(bytes: Readable): AsyncGenerator<Batch> {
  let batch = emptyBatch(OPEN_ADDRESSES);
  function noteColumn(name: string): string {
    if (['nomvoie', 'voienom'].includes(plain(name))) batch.credit = FRENCH_REGISTER;
    return columnOf(name);
  }
  function visit(row: Row<Column>, line: number, hasSurplus: boolean): undefined {
    const spot = hasSurplus ? 'more values than the header has columns' : readRow(row);
    if (typeof spot === 'string') batch.skipped.push({ where: `line ${line}`, why: spot });
    else batch.spots.push(spot);
  }

  const csv = new CsvReader(
    { file: 'The CSV', needs: NEEDS, may: MAY, columnOf: noteColumn },
    visit,
    new Problems(),
  );
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of bytes) {
      csv.write(decoder.decode(chunk as Buffer, { stream: true }));
      yield batch;
      batch = emptyBatch(batch.credit);
    }
    csv.write(decoder.decode());
    csv.end();
  } catch (error) {
    throw error instanceof FeedError ? new UnreadableFile(error.message) : error;
  }
  yield batch;
}

import { searchWords } from '@perron/domain/search-text';
import { UnreadableFile, type SourceCredit } from './source';

/** What OpenAddresses calls each column, then the French register, then others; the first one present counts. */
const COLUMN_NAMES = {
  street: ['street', 'nom_voie', 'voie_nom', 'street_name', 'addr:street'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'long', 'lng', 'longitude'],
  number: ['number', 'numero', 'house_number', 'addr:housenumber'],
  suffix: ['rep', 'suffixe', 'suffix'],
  postcode: ['postcode', 'code_postal', 'postal_code', 'zip', 'addr:postcode'],
  town: ['city', 'nom_commune', 'commune_nom', 'town', 'addr:city'],
};
type Column = keyof typeof COLUMN_NAMES;
const REQUIRED: Column[] = ['street', 'number', 'lat', 'lon'];

const DELIMITERS = [',', ';', '\t', '|'];
/** Spreadsheets put a title, or "sep=;", above the header. */
const MOST_LINES_ABOVE = 20;

const FRENCH_REGISTER = {
  name: 'Base Adresse Nationale',
  url: 'https://adresse.data.gouv.fr',
  licence: 'Licence Ouverte',
};
// Each of its sources has a licence of its own.
const OPEN_ADDRESSES = { name: 'OpenAddresses', url: 'https://openaddresses.io' };

export interface Header {
  /** Counted from 1. */
  line: number;
  delimiter: string;
  /** -1 for a column that the file lacks. */
  columns: Record<Column, number>;
  width: number;
  credit: SourceCredit;
}

const plain = (name: string) => searchWords(name).join('');

function readHeader(text: string, line: number, delimiter: string): Header {
  const names = text.split(delimiter).map(plain);
  const find = (known: string[]) =>
    known.map((name) => names.indexOf(plain(name))).find((at) => at >= 0) ?? -1;
  const columns = Object.fromEntries(
    Object.entries(COLUMN_NAMES).map(([column, known]) => [column, find(known)]),
  );
  const credit = names.includes('numero') ? FRENCH_REGISTER : OPEN_ADDRESSES;
  return { line, delimiter, columns: columns as Header['columns'], width: names.length, credit };
}

export function findHeader(start: string): Header {
  const missing = ({ columns }: Header) => REQUIRED.filter((column) => columns[column] < 0);
  const [likeliest] = start
    .split(/\r\n|\r|\n/, MOST_LINES_ABOVE + 1)
    .flatMap((text, at) => DELIMITERS.map((delimiter) => readHeader(text, at + 1, delimiter)))
    .sort((a, b) => missing(a).length - missing(b).length);
  if (missing(likeliest).length === 0) return likeliest;
  const wanted = missing(likeliest).map((column) => COLUMN_NAMES[column].slice(0, 2).join(' or '));
  throw new UnreadableFile(
    `It is neither OpenStreetMap PBF nor a CSV of addresses: the header has no column ${wanted.join('; no ')}.`,
  );
}

import type { Database } from '@perron/server/db/database';
import { importPlaces, type ImportOptions } from '@perron/server/places/import/import-places';
import { stringify } from 'csv-stringify/sync';
import { withFiles, type Files } from '../feeds/with-files';

export const importFiles = (db: Database, files: Files, options?: ImportOptions) =>
  withFiles(files, (paths) => importPlaces(db, paths, options));

interface Address {
  street: string;
  number: string | number;
  postcode?: string;
  city?: string;
  lat: number;
  lon: number;
}

const COLUMNS = [
  'lon',
  'lat',
  'number',
  'street',
  'unit',
  'city',
  'district',
  'region',
  'postcode',
  'id',
  'hash',
];

/** As OpenAddresses publishes them. */
export const addressCsv = (addresses: Address[]) =>
  stringify(addresses, { header: true, columns: COLUMNS.map((key) => ({ key, header: key.toUpperCase() })) });

import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database';
import { streetTiles } from '../../walking/tables';
import { placeCredits, placeWords } from '../tables';
import { placeWriter } from './place-writer';
import { openPlacesFile, type PlacesFile } from './read-file';
import { UnreadableFile, type Batch, type SourceCredit } from './source';
import { streetWriter } from './street-writer';

export interface ImportOptions {
  /** Drops all that earlier imports brought. */
  replace?: boolean;
  /** In place of the credit that goes with each file's format. */
  credit?: SourceCredit;
  onProgress?: (step: string, share: number) => void;
}

export interface FileReport {
  path: string;
  credit?: SourceCredit;
  addresses: number;
  namedPlaces: number;
  ways: number;
  /** By the reason. */
  skipped: Map<string, { count: number; first: string }>;
}

function count(report: FileReport, { credit, spots, ways, skipped }: Batch): void {
  report.credit = credit;
  report.addresses += spots.filter(({ type, number }) => type === 'address' && number).length;
  report.namedPlaces += spots.filter(({ type }) => type === 'poi').length;
  report.ways += ways.length;
  for (const { where, why } of skipped) {
    const { count, first } = report.skipped.get(why) ?? { count: 0, first: where };
    report.skipped.set(why, { count: count + 1, first });
  }
}

function refuseIfEmpty({ path, addresses, namedPlaces, ways, skipped }: FileReport): void {
  if (addresses + namedPlaces + ways > 0) return;
  const reasons = [...skipped].map(([why, { first }]) => `; ${first} has ${why}`).join('');
  throw new UnreadableFile(`Cannot use ${path}. It holds no addresses, places or streets${reasons}.`);
}

async function recordCredit(tx: Transaction, { name, url, licence }: SourceCredit): Promise<void> {
  const set = { url: url ?? null, licence: licence ?? null, revision: sql`default` };
  await tx
    .insert(placeCredits)
    .values({ name, ...set })
    .onConflictDoUpdate({ target: placeCredits.name, set });
}

async function write(
  tx: Transaction,
  files: PlacesFile[],
  { replace = false, credit, onProgress }: ImportOptions,
) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('perron.import-places'))`);
  await tx.execute(sql`set local work_mem = '64MB'`);
  // Truncating would block lookups until the import ends.
  if (replace) for (const table of [placeWords, streetTiles, placeCredits]) await tx.delete(table);
  const spots = await placeWriter(tx, replace);
  const ways = await streetWriter(tx);

  const reports: FileReport[] = [];
  for (const { path, batches } of files) {
    const report: FileReport = { path, addresses: 0, namedPlaces: 0, ways: 0, skipped: new Map() };
    for await (const [batch, share] of batches()) {
      count(report, batch);
      await spots.add(batch.spots);
      await ways.add(batch.ways);
      onProgress?.(`Reading ${path}`, share);
    }
    refuseIfEmpty(report);
    report.credit = credit ?? report.credit;
    if (report.credit) await recordCredit(tx, report.credit);
    reports.push(report);
  }
  await ways.finish((share) => onProgress?.('Joining streets', share));
  await spots.finish((share) => onProgress?.('Indexing places', share));
  return reports;
}

/** All the files or, if anything fails, nothing: it is one transaction, and lookups see the old data until it ends. */
export async function importPlaces(
  db: Database,
  paths: string[],
  options: ImportOptions = {},
): Promise<FileReport[]> {
  const files: PlacesFile[] = [];
  for (const path of paths) files.push(await openPlacesFile(path));
  return db.transaction((tx) => write(tx, files, options));
}

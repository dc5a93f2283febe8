import { Command } from 'commander';
import { z } from 'zod';
import { importPlaces, type FileReport } from '../places/import/import-places';
import { progressLine } from './progress';
import { withDatabase } from './with-database';

interface Options {
  replace?: boolean;
  credit?: string;
  creditUrl?: string;
  licence?: string;
}

const count = (number: number) => number.toLocaleString('en');

function print({ path, credit, addresses, namedPlaces, ways, skipped }: FileReport): void {
  console.log(path);
  console.log(
    `  Addresses: ${count(addresses)}, named places: ${count(namedPlaces)}, walkable ways: ${count(ways)}`,
  );
  for (const [why, rows] of skipped)
    console.log(`  Left out, with ${why}: ${count(rows.count)} (first: ${rows.first})`);
  console.log(`  Credit: ${credit?.name}`);
}

const importCommand = new Command('import-places')
  .description('import addresses, named places and walkable streets')
  .argument(
    '<file...>',
    'OpenStreetMap PBF, or CSV (gzipped or not) from OpenAddresses or the French register',
  )
  .option('--replace', 'drop what earlier imports brought, instead of adding to it')
  .option('--credit <name>', 'whom the app credits for these files, if not the publisher of their format')
  .option('--credit-url <address>', 'the web page for --credit')
  .option('--licence <name>', 'the licence for --credit')
  .action(async (paths: string[], { replace, credit: name, creditUrl: url, licence }: Options) => {
    if (!name && (url || licence)) throw new Error('--credit-url and --licence need --credit.');
    if (url && !z.httpUrl().safeParse(url).success)
      throw new Error('--credit-url must be an http(s) address.');
    const credit = name ? { name, url, licence } : undefined;
    const progress = progressLine();
    const reports = await withDatabase((db) =>
      importPlaces(db, paths, { replace, credit, onProgress: progress.show }),
    ).finally(progress.clear);
    reports.forEach(print);
  });

export const placeCommands: Command[] = [importCommand];

import { StringDecoder } from 'node:string_decoder';
import { ZipReader, type FileEntry, type Reader } from '@zip.js/zip.js';
import { CsvReader, type Table, type Visit } from './csv';
import { FEED_LIMITS, megabytes } from './limits';
import { FeedError, Problems } from './problems';

export type Progress = (fraction: number) => void;

const REQUIRED = ['agency.txt', 'stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt'];
/** Without one of these, trains would be shown that do not run, or changes that cannot be made. */
const DECISIVE = ['calendar.txt', 'calendar_dates.txt', 'frequencies.txt', 'transfers.txt'];
const DISPENSABLE = ['translations.txt', 'stop_time_overrides.txt', 'feed_info.txt', 'attributions.txt'];
const SURPLUS = 'this row has more values than the header has columns. A value with a comma needs quotes.';
const SMALL_TABLE_BYTES = 16 * 2 ** 20;
/** The rows of a small piece die young, which costs the garbage collector next to nothing. */
const PIECE_BYTES = 16 * 1024;

/** Many tools write headers that disagree in small ways. The checksum is what proves a table whole. */
const ZIP_OPTIONS = { strictness: 'tolerant', checkSignature: true, useWebWorkers: false } as const;

const reasonOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** The tables by their base name, wherever in the zip their folder is. */
function findTables(entries: FileEntry[]): Map<string, FileEntry> {
  const files = entries.map((entry) => {
    const [, folder, name] = /^(.*[/\\]|)(.*)$/s.exec(entry.filename) ?? [];
    return { entry, folder, name: name.toLowerCase() };
  });
  const tables = files.filter(
    ({ folder, name }) =>
      !folder.includes('__MACOSX') && [...REQUIRED, ...DECISIVE, ...DISPENSABLE].includes(name),
  );
  const folders = tables.filter(({ name }) => name === 'stop_times.txt').map(({ folder }) => folder);
  if (folders.length > 1 && !folders.includes('')) {
    throw new FeedError(`The zip holds ${folders.length} feeds, each in a folder. Give each its own file.`);
  }
  const [home] = folders.sort();
  return new Map(
    tables.filter(({ folder }) => folder === (home ?? folder)).map(({ name, entry }) => [name, entry]),
  );
}

/** A GTFS zip, whose tables are streamed and never held whole. */
export class Archive {
  readonly problems = new Problems();
  #readBytes = 0;

  private constructor(
    private readonly tables: Map<string, FileEntry>,
    private readonly totalBytes: number,
    private readonly onProgress?: Progress,
  ) {}

  static async open(zip: Reader<unknown>, onProgress?: Progress): Promise<Archive> {
    if (zip.size > FEED_LIMITS.packedBytes) {
      throw new FeedError(`The file is over the limit of ${megabytes(FEED_LIMITS.packedBytes)}.`);
    }
    const entries = await new ZipReader(zip, ZIP_OPTIONS).getEntries().catch((error: unknown) => {
      throw new FeedError(`This is not a zip file, or only part of one (${reasonOf(error)}).`);
    });
    const tables = findTables(entries.filter((entry) => !entry.directory));
    const missing = REQUIRED.filter((file) => !tables.has(file));
    if (missing.length > 0) throw new FeedError(`The zip has no ${missing.join(', ')}.`);

    // The stated sizes can be trusted: zip.js stops at a table that turns out larger.
    let totalBytes = 0;
    for (const [file, { compressedSize, uncompressedSize }] of tables) {
      totalBytes += uncompressedSize;
      if (uncompressedSize > Math.max(SMALL_TABLE_BYTES, compressedSize * FEED_LIMITS.packingRatio)) {
        throw new FeedError(`${file} unpacks to over ${FEED_LIMITS.packingRatio} times its packed size.`);
      }
    }
    if (totalBytes > FEED_LIMITS.unpackedBytes) {
      throw new FeedError(`The tables unpack to over the limit of ${megabytes(FEED_LIMITS.unpackedBytes)}.`);
    }
    return new Archive(tables, totalBytes, onProgress);
  }

  has(file: string): boolean {
    return this.tables.has(file);
  }

  /** Visits each row. A table that is not there has none. */
  async read<Column extends string>(table: Table<Column>, visit: Visit<Column>): Promise<void> {
    const entry = this.tables.get(table.file);
    if (!entry) return;
    const csv = new CsvReader(
      { ...table, columnOf: (name) => name.replaceAll(' ', '_') },
      (row, line, hasSurplus) => visit(row, line, hasSurplus) ?? (hasSurplus ? SURPLUS : undefined),
      this.problems,
    );
    const decoder = new StringDecoder('utf8');
    const write = (bytes: Uint8Array) => {
      for (let from = 0; from < bytes.length; from += PIECE_BYTES) {
        csv.write(decoder.write(bytes.subarray(from, from + PIECE_BYTES)));
      }
      this.onProgress?.((this.#readBytes += bytes.length) / this.totalBytes);
    };
    try {
      await entry.getData(new WritableStream({ write }));
      csv.end();
    } catch (error) {
      const reason =
        error instanceof FeedError ? error.message : `${table.file} cannot be unpacked (${reasonOf(error)}).`;
      if (!DISPENSABLE.includes(table.file)) throw new FeedError(reason, { cause: error });
      this.problems.add(table.file, 1, reason);
    }
  }
}

import { and, eq, notInArray, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import type { KnownStation } from '../timetable/build/places';
import type { PlanStation } from '../timetable/timetable';
import { knownStations, timetableChunks, timetableFiles, timetableSources } from './tables';
import { spool, type GoodFile, type TimetableFile } from './timetable-file';

const CHUNK_BYTES = 256 * 1024;
const STATIONS_PER_INSERT = 200;

/** Newest first. */
export async function listFiles(db: Database | Transaction) {
  const { hash, age, firstDay, lastDay, overrunDays } = timetableFiles;
  return db.select({ hash, coverage: { firstDay, lastDay, overrunDays } }).from(timetableFiles).orderBy(age);
}

async function* chunksOf(db: Database, hash: string) {
  for (let position = 0; ; position++) {
    const [chunk] = await db
      .select({ bytes: timetableChunks.bytes })
      .from(timetableChunks)
      .where(and(eq(timetableChunks.hash, hash), eq(timetableChunks.position, position)));
    if (!chunk) return;
    yield chunk.bytes;
  }
}

/** Undefined when another process has dropped the file meanwhile. */
export async function fetchFile(db: Database, hash: string): Promise<TimetableFile | undefined> {
  const file = await spool(chunksOf(db, hash));
  if (file.hash === hash) return file;
  await file.zip.close();
  return undefined;
}

export const stationHistory = (db: Database): Promise<KnownStation[]> => db.select().from(knownStations);

/** By source. */
export async function lastGoodHashes(db: Database): Promise<Map<string, string>> {
  const rows = await db.select().from(timetableSources);
  return new Map(rows.map(({ source, hash }) => [source, hash]));
}

async function saveChunks(tx: Transaction, { hash, zip }: TimetableFile): Promise<void> {
  const buffer = Buffer.alloc(CHUNK_BYTES);
  for (let position = 0, offset = 0; ; position++) {
    const { bytesRead } = await zip.read(buffer, 0, CHUNK_BYTES, offset);
    if (bytesRead === 0) return;
    offset += bytesRead;
    await tx.insert(timetableChunks).values({ hash, position, bytes: buffer.subarray(0, bytesRead) });
  }
}

async function saveFiles(tx: Transaction, files: GoodFile[]): Promise<void> {
  const stored = await listFiles(tx);
  const hashes = files.map(({ hash }) => hash);
  await tx.delete(timetableFiles).where(notInArray(timetableFiles.hash, hashes));
  for (const [age, file] of files.entries()) {
    await tx
      .insert(timetableFiles)
      .values({ hash: file.hash, age, ...file.coverage })
      .onConflictDoUpdate({ target: timetableFiles.hash, set: { age, ...file.coverage } });
    if (!stored.some(({ hash }) => hash === file.hash)) await saveChunks(tx, file);
  }
}

async function saveStations(tx: Transaction, stations: PlanStation[]): Promise<void> {
  const rows = stations.flatMap(({ id: stationId, formerIds = [], name, lat, lon }) =>
    [stationId, ...formerIds].map((id) => ({ id, stationId, name, lat, lon })),
  );
  for (let from = 0; from < rows.length; from += STATIONS_PER_INSERT) {
    await tx
      .insert(knownStations)
      .values(rows.slice(from, from + STATIONS_PER_INSERT))
      .onConflictDoUpdate({
        target: knownStations.id,
        set: {
          stationId: sql`excluded.station_id`,
          name: sql`excluded.name`,
          lat: sql`excluded.lat`,
          lon: sql`excluded.lon`,
        },
      });
  }
}

interface Import {
  /** Newest first. Those that are not among them are dropped. */
  files: GoodFile[];
  stations: PlanStation[];
  /** Every source in use that has given a good file. */
  sources: (typeof timetableSources.$inferInsert)[];
}

/** All or nothing, so that a process that is killed meanwhile leaves the last import whole. */
export function saveImport(db: Database, { files, stations, sources }: Import): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('perron.timetable'))`);
    await saveFiles(tx, files);
    await saveStations(tx, stations);
    await tx.delete(timetableSources);
    await tx.insert(timetableSources).values(sources);
  });
}

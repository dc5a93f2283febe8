import type { FileHandle } from 'node:fs/promises';
import { Piscina } from 'piscina';
import { IMPORT_WORKER } from '../folders';
import type { Progress } from '../gtfs/archive';
import type { ImportResult, ImportTask } from '../timetable/import-files';
import { unpack, type Parcel } from '../timetable/parcel';

const HEAP_LIMIT_MB = 2048;

/** Imports in a thread of its own, which ends afterwards and so gives all its memory back. */
export async function importInWorker(
  task: ImportTask<FileHandle>,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: Progress } = {},
): Promise<ImportResult> {
  const pool = new Piscina<ImportTask<number>, Parcel>({
    filename: IMPORT_WORKER.href,
    minThreads: 0,
    maxThreads: 1,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
  });
  if (onProgress) pool.on('message', onProgress);
  try {
    const files = task.files.map(({ hash, zip, coverage }) => ({ hash, zip: zip.fd, coverage }));
    return (await unpack(await pool.run({ ...task, files }, { signal }))) as ImportResult;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    const reason = 'The import ran out of memory. Keep less with GTFS_AGENCIES.';
    return { used: [], refused: task.files.map(({ hash }) => ({ hash, reason })) };
  } finally {
    await pool.destroy();
  }
}

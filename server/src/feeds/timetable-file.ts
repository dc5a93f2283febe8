import { createHash, randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Coverage } from '../timetable/import-files';

/** A GTFS file on local disk. Closing `zip` frees the space. */
export interface TimetableFile {
  hash: string;
  zip: FileHandle;
}

export interface GoodFile extends TimetableFile {
  coverage: Coverage;
}

/** Writes to a file without a name, so that not even a killed process leaves it behind. */
export async function spool(chunks: AsyncIterable<Uint8Array>): Promise<TimetableFile> {
  const path = join(tmpdir(), `perron-${randomUUID()}.zip`);
  const zip = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    const digest = createHash('sha256');
    for await (const chunk of chunks) {
      digest.update(chunk);
      await zip.appendFile(chunk);
    }
    return { hash: digest.digest('hex'), zip };
  } catch (error) {
    await zip.close();
    throw error;
  }
}

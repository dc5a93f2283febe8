import { createHash } from 'node:crypto';
import { importFiles } from '@perron/server/timetable/import-files';
import type { Timetable } from '@perron/server/timetable/timetable';
import { Uint8ArrayReader } from '@zip.js/zip.js';
import { GtfsFeed } from '../feeds/gtfs-feed';

/** A feed as the importer takes it. */
export function fileOf(feed: GtfsFeed | Uint8Array) {
  const bytes = feed instanceof GtfsFeed ? feed.zip() : feed;
  return { hash: createHash('sha256').update(bytes).digest('hex'), zip: new Uint8ArrayReader(bytes) };
}

/** The plan of one feed, or of several with the newest first, without a thread or a database. */
export async function timetableOf(...feeds: (GtfsFeed | Uint8Array)[]): Promise<Timetable> {
  const { plan, refused } = await importFiles({ files: feeds.map(fileOf) });
  if (!plan || refused.length > 0) throw new Error(refused[0].reason);
  return plan;
}

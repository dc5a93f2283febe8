import { createHash } from 'node:crypto';
import type { Reader } from '@zip.js/zip.js';
import type { Progress } from '../gtfs/archive';
import { FeedError } from '../gtfs/problems';
import { readFeed, type Feed, type FeedReport } from '../gtfs/read-feed';
import type { Period } from '../gtfs/services';
import { buildTimetable } from './build/build-timetable';
import type { KnownStation } from './build/places';
import { DAY_SECONDS, daysServed } from './calendar';
import type { Timetable } from './timetable';

export interface Coverage extends Period {
  /** For how many days after its service day a train may still be under way. */
  overrunDays: number;
}

export interface ImportTask<Zip> {
  /** Newest first. With its `coverage` given, a file that is no longer needed is not even read. */
  files: { hash: string; zip: Zip; coverage?: Coverage }[];
  agencies?: string[];
  history?: KnownStation[];
  /** Without it, no file is dropped for being past. */
  today?: number;
}

export interface ImportResult {
  /** Undefined when every file was refused. */
  plan?: Timetable;
  /** Newest first. A file that is neither used nor refused is no longer needed. */
  used: { hash: string; coverage: Coverage; report: FeedReport }[];
  refused: { hash: string; reason: string }[];
}

function coverageOf({ firstDay, lastDay, calls }: Feed): Coverage {
  const latestTime = calls.departure.reduce((latest, time) => Math.max(latest, time), 0);
  return { firstDay, lastDay, overrunDays: Math.floor(latestTime / DAY_SECONDS) };
}

/** A search may start a day ago, and find a train of the day before that. */
function isNeeded(coverage: Coverage, newer: Period[], today = -Infinity): boolean {
  const earliestDay = today - 1 - Math.max(1, coverage.overrunDays);
  return newer.length === 0 || daysServed(coverage, newer).some((day) => day >= earliestDay);
}

/** Reads GTFS files into one plan, in which each service day comes from the newest file that covers it. */
export async function importFiles(
  { files, agencies, history = [], today }: ImportTask<Reader<unknown>>,
  onProgress?: Progress,
): Promise<ImportResult> {
  const feeds: Feed[] = [];
  const { used, refused }: ImportResult = { used: [], refused: [] };
  for (const { hash, zip, coverage: known } of files) {
    if (known && !isNeeded(known, feeds, today)) continue;
    // The files in use already make a plan, so refused newcomers leave nothing to do.
    if (known && feeds.length === 0 && !files[0].coverage) break;
    try {
      const feed = await readFeed(zip, { agencies, onProgress });
      const coverage = coverageOf(feed);
      // A plan has one time zone. Another means that the operator has pointed the server at another country.
      if (!isNeeded(coverage, feeds, today) || feed.timeZone !== (feeds[0] ?? feed).timeZone) continue;
      feeds.push(feed);
      used.push({ hash, coverage, report: feed.report });
    } catch (error) {
      if (!(error instanceof FeedError)) throw error;
      refused.push({ hash, reason: error.message });
    }
  }
  if (feeds.length === 0) return { used, refused };

  const contents = JSON.stringify([used.map(({ hash }) => hash), agencies]);
  const version = createHash('sha256').update(contents).digest('hex').slice(0, 16);
  return { plan: buildTimetable(feeds, version, history), used, refused };
}

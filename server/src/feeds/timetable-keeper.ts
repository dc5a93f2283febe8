import { createHash } from 'node:crypto';
import { localDay } from '@perron/domain/time';
import type { Context } from '../feature';
import { FEED_LIMITS } from '../gtfs/limits';
import { problemLine } from '../gtfs/problems';
import { dateOf, dayOf } from '../timetable/calendar';
import type { Timetable } from '../timetable/timetable';
import { Source, SourceError } from './source';
import { spool, type GoodFile, type TimetableFile } from './timetable-file';
import { importInWorker } from './timetable-import';
import { fetchFile, lastGoodHashes, listFiles, saveImport, stationHistory } from './timetable-store';

type Failure = 'source' | 'file';

interface Provider {
  source: Source;
  key: string;
  /** Not stored, since the next release of the server may well read that file. */
  refusedHash?: string;
}

const DOWNLOAD_SECONDS = 15 * 60;
/** The last zone to reach a date, for as long as the timetable's own is not known. */
const WESTERNMOST_ZONE = 'Etc/GMT+12';

const listOf = (files: { hash: string }[]) => files.map(({ hash }) => hash).join();

/** Keeps this process's plan in step with the stored files, and those with what the providers publish. */
export class TimetableKeeper {
  readonly #providers: Provider[];
  /** Every file that this process has on disk. */
  readonly #open = new Set<TimetableFile>();
  /** The stored files as last seen, newest first. */
  #stored: GoodFile[] = [];

  constructor(
    private readonly context: Context,
    private readonly onFailure: (failure: Failure) => void,
  ) {
    const { GTFS_URL, GTFS_AGENCIES, FEED_HEADERS } = context.settings;
    const options = {
      headers: FEED_HEADERS,
      maxBytes: FEED_LIMITS.packedBytes,
      timeoutSeconds: DOWNLOAD_SECONDS,
    };
    this.#providers = GTFS_URL.map((address, index) => ({
      source: new Source(address, options),
      // Other settings can make another plan of the same files, so those then count as new.
      key: createHash('sha256')
        .update(JSON.stringify([index, GTFS_URL, GTFS_AGENCIES]))
        .digest('hex'),
    }));
  }

  /** Loads the stored files if they have changed: after a start, or after another process's import. */
  async follow(signal: AbortSignal): Promise<void> {
    const listed = await listFiles(this.context.db);
    if (listed.length === 0 || listOf(listed) === listOf(this.#stored)) return;
    try {
      const files: GoodFile[] = [];
      for (const { hash, coverage } of listed) {
        const file =
          [...this.#open].find((held) => held.hash === hash) ?? (await fetchFile(this.context.db, hash));
        if (!file) return;
        this.#open.add(file);
        files.push({ ...file, coverage });
      }
      const { plan } = await this.#import(files, signal);
      this.#stored = files;
      if (plan) this.#serve(plan);
    } finally {
      await this.#closeAllBut(this.#stored);
    }
  }

  /** Reads every source, and imports what is new. */
  async refresh(signal: AbortSignal): Promise<void> {
    const lastGood = await lastGoodHashes(this.context.db);
    const arrivals = new Map<Provider, TimetableFile>();
    try {
      const reads = await Promise.all(this.#providers.map((provider) => this.#download(provider, signal)));
      this.#providers.forEach((provider, index) => {
        const file = reads[index];
        if (!file) return;
        if (file.hash !== lastGood.get(provider.key) && file.hash !== provider.refusedHash)
          arrivals.set(provider, file);
      });
      if (arrivals.size > 0) await this.#takeIn(arrivals, lastGood, signal);
    } catch (error) {
      for (const { source } of arrivals.keys()) source.forget();
      throw error;
    } finally {
      await this.#closeAllBut(this.#stored);
    }
  }

  close(): Promise<void> {
    return this.#closeAllBut([]);
  }

  async #download({ source }: Provider, signal: AbortSignal) {
    try {
      const file = await source.read(signal, spool);
      if (file) this.#open.add(file);
      return file;
    } catch (error) {
      if (signal.aborted || !(error instanceof SourceError)) throw error;
      this.context.log.warn(
        { source: source.name, reason: error.message },
        'The timetable could not be fetched',
      );
      this.onFailure('source');
      return undefined;
    }
  }

  async #takeIn(arrivals: Map<Provider, TimetableFile>, lastGood: Map<string, string>, signal: AbortSignal) {
    const { db, log, clock, snapshots } = this.context;
    // Of files that arrive together, the one listed last counts as the newest.
    const candidates = [...[...arrivals.values()].reverse(), ...this.#stored].filter(
      (file, index, all) => all.findIndex(({ hash }) => hash === file.hash) === index,
    );
    const timeZone = snapshots.ready ? snapshots.current().plan.timeZone : WESTERNMOST_ZONE;
    const { plan, used, refused } = await this.#import(
      candidates,
      signal,
      dayOf(localDay(clock.now(), timeZone)),
    );

    for (const [provider, { hash }] of arrivals) {
      if (refused.some((file) => file.hash === hash)) provider.refusedHash = hash;
      else lastGood.set(provider.key, hash);
      const report = used.find((file) => file.hash === hash)?.report;
      if (!report) continue;
      const problems = report.problems.slice(0, 10).map(problemLine);
      log[problems.length > 0 ? 'warn' : 'info'](
        { source: provider.source.name, ...report, problems },
        'A timetable file was read',
      );
    }
    if (!plan) return;

    const files = used.flatMap(({ hash, coverage }) =>
      candidates.filter((file) => file.hash === hash).map(({ zip }) => ({ hash, zip, coverage })),
    );
    const sources = [...lastGood]
      .filter(([source]) => this.#providers.some(({ key }) => key === source))
      .map(([source, hash]) => ({ source, hash }));
    await saveImport(db, { files, stations: plan.stations, sources });
    this.#stored = files;
    this.#serve(plan);
  }

  async #import(files: TimetableFile[], signal: AbortSignal, today?: number) {
    const { db, log, settings } = this.context;
    const task = { files, today, agencies: settings.GTFS_AGENCIES, history: await stationHistory(db) };
    const result = await importInWorker(task, { signal });
    for (const { hash, reason } of result.refused) {
      log.warn({ sha256: hash, reason }, 'A timetable file was refused');
      this.onFailure('file');
    }
    return result;
  }

  #serve(plan: Timetable): void {
    this.context.snapshots.setPlan(plan);
    const { version, files, stations, firstDay, lastDay } = plan;
    this.context.log.info(
      {
        version,
        files: files.length,
        stations: stations.length,
        validFrom: dateOf(firstDay),
        validUntil: dateOf(lastDay),
      },
      'The timetable is loaded',
    );
  }

  async #closeAllBut(kept: TimetableFile[]): Promise<void> {
    for (const file of this.#open) {
      if (kept.some(({ zip }) => zip === file.zip)) continue;
      this.#open.delete(file);
      await file.zip.close();
    }
  }
}

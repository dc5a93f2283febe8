import type { Clock } from '@perron/domain/time';
import CachePolicy from 'http-cache-semantics';
import { z } from 'zod';

export const TILE_LIMIT_MB = 100;

const INDEX = 'index.json';
const INDEX_DELAY_MS = 1000;

/** A flat folder, which the system may empty at any time. */
export interface TileFolder {
  /** Where the phone's map finds the files. */
  uri: string;
  list(): Promise<string[]>;
  bytes(name: string): Promise<Uint8Array<ArrayBuffer>>;
  text(name: string): Promise<string>;
  write(name: string, content: Uint8Array<ArrayBuffer> | string): Promise<void>;
  remove(name: string): Promise<void>;
}

const Entry = z.object({ size: z.number(), freshUntilMs: z.number(), etag: z.string().optional() });
type Entry = z.infer<typeof Entry>;
const Index = z.array(z.tuple([z.string(), Entry]));

type Download = (headers: Record<string, string>) => Promise<Response>;

/** Keeps tiles for as long as their provider allows, and evicts the least recently used past its limit. */
export class TileStore {
  /** In order of use, the oldest first. */
  private readonly entries = new Map<string, Entry>();
  private usedBytes = 0;
  private changes: Promise<unknown>;
  private indexTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly folder: TileFolder,
    private readonly clock: Clock,
    private readonly limitBytes = TILE_LIMIT_MB * 1e6,
  ) {
    this.changes = this.open().catch(() => undefined);
  }

  /** The tile's image, and whether it now lies in the folder. A stale tile is never given out unchecked. */
  async load(name: string, download: Download): Promise<{ image: Uint8Array<ArrayBuffer>; kept: boolean }> {
    await this.changes;
    const entry = this.entries.get(name);
    const held = entry && (await this.folder.bytes(name).catch(() => undefined));
    if (entry && held && entry.freshUntilMs > this.clock.now()) {
      await this.inTurn(() => this.touch(name));
      return { image: held, kept: true };
    }

    try {
      const response = await download(held && entry?.etag ? { 'If-None-Match': entry.etag } : {});
      const unchanged = response.status === 304 ? held : undefined;
      if (!unchanged && !response.ok) throw new Error(`The tile provider answered ${response.status}`);
      const image = unchanged ?? new Uint8Array(await response.arrayBuffer());
      const headers = { etag: unchanged && entry?.etag, ...Object.fromEntries(response.headers) };
      return { image, kept: await this.inTurn(() => this.keep(name, image, headers)).catch(() => false) };
    } catch (error) {
      await this.inTurn(() => this.drop(name));
      throw error;
    }
  }

  async sizeBytes(): Promise<number> {
    await this.changes;
    return this.usedBytes;
  }

  clear(): Promise<void> {
    return this.inTurn(async () => {
      for (const name of this.entries.keys()) await this.drop(name);
    });
  }

  /** Makes the index and the folder agree, since either may have lost what the other has. */
  private async open(): Promise<void> {
    const files = new Set(await this.folder.list());
    const index = await this.folder
      .text(INDEX)
      .then((text) => Index.parse(JSON.parse(text)))
      .catch(() => []);
    for (const [name, entry] of index) if (files.delete(name)) this.enter(name, entry);
    files.delete(INDEX);
    for (const stray of files) await this.folder.remove(stray);
  }

  /** Changes run one at a time, so that the folder is never over its limit. */
  private inTurn<Result>(change: () => Result | Promise<Result>): Promise<Result> {
    const result = this.changes.then(change);
    this.changes = result.catch(() => undefined);
    clearTimeout(this.indexTimer);
    this.indexTimer = setTimeout(() => {
      this.changes = this.changes
        .then(() => this.folder.write(INDEX, JSON.stringify([...this.entries])))
        .catch(() => undefined);
    }, INDEX_DELAY_MS);
    return result;
  }

  private async keep(name: string, image: Uint8Array<ArrayBuffer>, headers: { etag?: string }) {
    await this.drop(name);
    const policy = new CachePolicy({ headers: {} }, { headers }, { shared: false });
    if (!policy.storable() || image.length > this.limitBytes) return false;
    for (const oldest of this.entries.keys()) {
      if (this.usedBytes + image.length <= this.limitBytes) break;
      await this.drop(oldest);
    }
    await this.folder.write(name, image);
    const freshUntilMs = this.clock.now() + (policy.maxAge() - policy.age()) * 1000;
    this.enter(name, { size: image.length, freshUntilMs, etag: headers.etag });
    return true;
  }

  private enter(name: string, entry: Entry): void {
    this.entries.set(name, entry);
    this.usedBytes += entry.size;
  }

  private touch(name: string): void {
    const entry = this.entries.get(name);
    if (entry && this.entries.delete(name)) this.entries.set(name, entry);
  }

  private async drop(name: string): Promise<void> {
    const entry = this.entries.get(name);
    if (!entry) return;
    await this.folder.remove(name);
    this.entries.delete(name);
    this.usedBytes -= entry.size;
  }
}

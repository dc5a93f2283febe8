import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { DAY_MS } from '@perron/domain/time';
import { megabytes } from '../gtfs/limits';

interface SourceOptions {
  /** For each address prefix, the request headers with that provider's key. */
  headers: Record<string, Record<string, string>>;
  maxBytes: number;
  /** For the whole read. */
  timeoutSeconds: number;
}

/** What tells whether the content has changed since, as the headers that ask so. */
type Validators = Record<string, string>;

interface Opened {
  chunks: AsyncIterable<Uint8Array> | Uint8Array[];
  validators: Validators;
}

const USER_AGENT = 'Perron (rail journey planner)';
const LONGEST_SILENCE_MS = 30_000;
const MOST_REDIRECTS = 10;

/** Its code and message never hold the address, which may carry a key. */
export class SourceError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function asSourceError(error: unknown): SourceError {
  if (error instanceof SourceError) return error;
  const { code, cause } = error as { code?: unknown; cause?: { code?: unknown } };
  const known = [code, cause?.code].find((value) => typeof value === 'string') ?? 'unreadable';
  return new SourceError(known, `The source cannot be read (${known}).`);
}

/** A date is set against the provider's own clock, which may differ from ours. */
function retryAfterMs(headers: Headers): number {
  const value = headers.get('retry-after') ?? '';
  const sentAt = Date.parse(headers.get('date') ?? '') || Date.now();
  return Math.min(/^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - sentAt, DAY_MS) || 0;
}

/** A feed at an http(s) address or a path, which is read again only when it has changed. */
export class Source {
  /** Safe to log. */
  readonly name: string;
  readonly #url?: URL;
  #validators: Validators = {};
  #quietUntil = 0;

  constructor(
    private readonly address: string,
    private readonly options: SourceOptions,
  ) {
    this.#url = /^https?:\/\//i.test(address) && URL.canParse(address) ? new URL(address) : undefined;
    this.name = this.#url?.host ?? basename(address).replace(/\?.*/, '');
  }

  /** What `consume` makes of the content; undefined when it is unchanged, or the provider has asked for quiet. */
  async read<T>(
    stopping: AbortSignal,
    consume: (chunks: AsyncIterable<Uint8Array>) => Promise<T>,
  ): Promise<T | undefined> {
    if (performance.now() < this.#quietUntil) return undefined;
    stopping.throwIfAborted();
    const reading = new AbortController();
    const stop = () => reading.abort();
    const giveUp = () => reading.abort(new SourceError('timeout', 'The source took too long.'));
    const deadline = setTimeout(giveUp, this.options.timeoutSeconds * 1000);
    const silence = setTimeout(giveUp, LONGEST_SILENCE_MS);
    stopping.addEventListener('abort', stop);
    try {
      const opened = await (this.#url
        ? this.#request(this.#url, reading.signal)
        : this.#openFile(reading.signal));
      if (!opened) return undefined;
      const content = await consume(this.#watched(opened.chunks, silence));
      this.#validators = opened.validators;
      return content;
    } catch (error) {
      throw asSourceError(reading.signal.reason ?? error);
    } finally {
      clearTimeout(deadline);
      clearTimeout(silence);
      stopping.removeEventListener('abort', stop);
      // Lets go of a body that was not read to its end.
      stop();
    }
  }

  /** Makes the next read give the content, changed or not. */
  forget(): void {
    this.#validators = {};
  }

  async *#watched(chunks: Opened['chunks'], silence: NodeJS.Timeout) {
    let bytes = 0;
    for await (const chunk of chunks) {
      silence.refresh();
      this.#checkSize((bytes += chunk.length));
      yield chunk;
    }
  }

  #checkSize(bytes: number): void {
    const { maxBytes } = this.options;
    if (bytes > maxBytes)
      throw new SourceError('too_large', `The feed is over the limit of ${megabytes(maxBytes)}.`);
  }

  async #openFile(signal: AbortSignal): Promise<Opened | undefined> {
    const { ino, size, ctimeMs } = await stat(this.address);
    const stamp = [ino, size, ctimeMs].join();
    if (stamp === this.#validators.stamp) return undefined;
    this.#checkSize(size);
    return { chunks: createReadStream(this.address, { signal }), validators: { stamp } };
  }

  /** Redirects are followed here, because fetch would hand a provider's key on to any other host. */
  async #request(url: URL, signal: AbortSignal, redirects = 0): Promise<Opened | undefined> {
    const { status, ok, headers, body } = await fetch(url, {
      headers: this.#headersFor(url),
      redirect: 'manual',
      signal,
    });
    if (status === 304) return undefined;
    const location = status >= 300 && status < 400 && headers.get('location');
    if (location && redirects < MOST_REDIRECTS)
      return this.#request(new URL(location, url), signal, redirects + 1);
    if (!ok) {
      this.#quietUntil = performance.now() + retryAfterMs(headers);
      throw new SourceError(`http_${status}`, `The source answered with status ${status}.`);
    }

    this.#checkSize(Number(headers.get('content-length')));
    const validators: Validators = {};
    const [tag, modified] = [headers.get('etag'), headers.get('last-modified')];
    if (tag) validators['If-None-Match'] = tag;
    if (modified) validators['If-Modified-Since'] = modified;
    return { chunks: body ?? [], validators };
  }

  #headersFor(url: URL): Headers {
    // Left to itself, fetch adds "no-cache" to a conditional request, and some servers then never answer 304.
    const headers = new Headers({
      'User-Agent': USER_AGENT,
      'Cache-Control': 'max-age=0',
      ...this.#validators,
    });
    const providers = Object.entries(this.options.headers)
      .filter(([prefix]) => url.href.startsWith(new URL(prefix).href))
      .sort(([a], [b]) => a.length - b.length);
    for (const [name, value] of providers.flatMap(([, own]) => Object.entries(own))) headers.set(name, value);
    return headers;
  }
}

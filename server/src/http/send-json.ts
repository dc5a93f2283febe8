import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import type { Response } from 'express';

const LEAST_BYTES_PACKED = 1024;
/** Up to here, packing at once costs less than handing the work to another thread. */
const MOST_BYTES_PACKED_AT_ONCE = 256 * 1024;
const QUICK = { level: 2 };

/** An answer that is given to many callers, such as a board, is written out and packed once. */
const written = new WeakMap<object, { json: Buffer; packed?: Buffer }>();

export function writeOnce<Answer extends object>(answer: Answer): Answer {
  written.set(answer, { json: Buffer.from(JSON.stringify(answer)) });
  return answer;
}

const pack = (json: Buffer) =>
  (json.length > MOST_BYTES_PACKED_AT_ONCE ? promisify(gzip) : gzipSync)(json, QUICK);

export async function sendJson(response: Response, answer: unknown): Promise<void> {
  const forms = written.get(answer as object) ?? { json: Buffer.from(JSON.stringify(answer)) };
  const isPacked = forms.json.length >= LEAST_BYTES_PACKED && response.req.acceptsEncodings('gzip');
  const body = isPacked ? (forms.packed ??= await pack(forms.json)) : forms.json;
  if (isPacked) response.setHeader('Content-Encoding', 'gzip');
  // Answers are live or personal, so neither a proxy nor the phone's HTTP cache may keep one.
  response
    .setHeader('Cache-Control', 'no-store')
    .vary('Accept-Encoding')
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .end(body);
}

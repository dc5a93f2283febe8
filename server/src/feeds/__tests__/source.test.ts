import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../../http/listen';
import { Source } from '../source';

const { signal } = new AbortController();
const sourceAt = (address, options) =>
  new Source(address, { headers: {}, maxBytes: 100, timeoutSeconds: 30, ...options });

async function provider(answer) {
  const requests = [];
  const app = express().use((request, response) => answer(response, requests.push(request.headers)));
  const { port, close } = await listen(app, 0, '127.0.0.1');
  onTestFinished(close);
  return { url: `http://127.0.0.1:${port}/`, requests };
}

test('asks conditionally, and says who is asking', async () => {
  const { url, requests } = await provider((response, count) =>
    response.send(count < 3 ? 'first' : 'second'),
  );
  const source = sourceAt(url);
  const read = () => source.read(signal, text);
  expect([await read(), await read(), await read()]).toEqual(['first', undefined, 'second']);
  source.forget();
  expect(await read()).toBe('second');
  expect(requests[0]['user-agent']).toContain('Perron');
});

test('content that could not be taken in is given again', async () => {
  const source = sourceAt((await provider((response) => response.send('feed'))).url);
  await expect(source.read(signal, () => Promise.reject(new Error('Disk full')))).rejects.toThrow();
  expect(await source.read(signal, text)).toBe('feed');
});

test("a provider's key does not follow a redirect to another host", async () => {
  const mirror = await provider((response) => response.send('feed'));
  const origin = await provider((response) => response.redirect(mirror.url));
  expect(
    await sourceAt(origin.url, { headers: { [origin.url]: { 'X-Key': 'secret' } } }).read(signal, text),
  ).toBe('feed');
  expect([origin, mirror].map(({ requests }) => requests[0]['x-key'])).toEqual(['secret', undefined]);
});

test.each(['3600', new Date(Date.now() + 3_600_000).toUTCString()])(
  'keeps quiet after a Retry-After (%#)',
  async (wait) => {
    const { url, requests } = await provider((response) => response.set('Retry-After', wait).sendStatus(429));
    const source = sourceAt(`${url}?key=secret`);
    await expect(source.read(signal, text)).rejects.toMatchObject({ code: 'http_429' });
    expect(await source.read(signal, text)).toBeUndefined();
    expect(requests).toHaveLength(1);
    expect(source.name).not.toContain('secret');
  },
);

test('gives up on an answer that is too large, or never ends', async () => {
  const { url } = await provider((response) => response.write('x'.repeat(200)));
  await expect(sourceAt(url).read(signal, text)).rejects.toMatchObject({ code: 'too_large' });
  await expect(
    sourceAt(url, { maxBytes: 1000, timeoutSeconds: 0.1 }).read(signal, text),
  ).rejects.toMatchObject({ code: 'timeout' });
});

test('reads a path again once its file has changed', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'perron-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'feed');
  const source = sourceAt(path);
  await expect(source.read(signal, text)).rejects.toMatchObject({ code: 'ENOENT' });
  await writeFile(path, 'first');
  expect([await source.read(signal, text), await source.read(signal, text)]).toEqual(['first', undefined]);
  await writeFile(path, 'second');
  expect(await source.read(signal, text)).toBe('second');
});

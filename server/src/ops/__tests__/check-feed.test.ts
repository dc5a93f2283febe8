import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { expect, onTestFinished, test, vi } from 'vitest';
import { checkFeedCommand } from '../check-feed';

async function check(bytes) {
  const folder = await mkdtemp(join(tmpdir(), 'perron-'));
  const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  onTestFinished(() => rm(folder, { recursive: true }));
  onTestFinished(() => printed.mockRestore());
  await writeFile(join(folder, 'feed.zip'), bytes);
  await checkFeedCommand.parseAsync([join(folder, 'feed.zip')], { from: 'user' });
  return printed.mock.calls.join('\n');
}

test('reports counts, validity, and problems by file and line', async () => {
  const feed = new GtfsFeed().trip('IC1', 'A 08:00, B 09:00').trip('IC2', 'A 08:00, B 07:00');
  const report = await check(feed.zip());
  expect(report).toContain(
    'stop_times.txt line 5: the time goes back from 08:00:00 to 07:00:00. Trip "IC2" is skipped.',
  );
  expect(report).toMatch(/Valid +2026-01-01 to 2026-12-31/);
  expect(report).toMatch(/Stations +2\nRoutes +1\nTrips +1\n/);
});

test('fails on an unusable file, with the cause', async () => {
  await expect(check('<html></html>')).rejects.toThrow('The file is unusable. This is not a zip file');
});

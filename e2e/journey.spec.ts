import { readFile } from 'node:fs/promises';
import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { cancelled, delayed, runUpdate } from '@perron/dev/feeds/live-message';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { expect, test } from './support/fixtures';
import { cutFigures, doubleText } from './support/large-text';
import { button, options } from './support/planner';

const timetable = new GtfsFeed()
  .station('A', { stop_name: 'Alcobendas-San Sebastián de los Reyes' })
  .station('B', { stop_name: 'Steinach(b Rothenburg ob der Tauber)' })
  .station('C', { stop_name: 'Bilbao-Intermod. Abando Indalecio Prieto' })
  .trip('IC215', 'A/14a 23:00, Elm/1 23:10, Fenwick/2 23:20, B/3 23:40')
  .trip('BUS31', 'B/12 23:48, C/1 24:25');

const RESULTS = `/results?from=A&to=C&depart=${at('22:45')}`;
const lateAndMoved = runUpdate({
  tripId: 'IC215',
  day: TEST_DAY,
  calls: [
    { sequence: 1, delayMin: 7, assignedStopId: 'A/15b' },
    { sequence: 2, state: 'SKIPPED' },
  ],
});

test.use({ serverOptions: { timetable: timetable.platform('A/15b'), now: at('22:45') } });

test('follows a delay, a missed change and a cancellation by itself, and keeps the focus', async ({
  app,
  page,
  server,
}) => {
  await app.open(RESULTS);
  await options(page).first().click();
  await expect(page.getByRole('group', { name: /^8 min to change at Steinach/ })).toBeVisible();
  await button(page, '2 stops').click();

  async function happen(entity, news) {
    await server.publish(entity);
    await page.clock.fastForward(30_000);
    await expect(page.getByRole('log')).toContainText(news);
    await expect(button(page, '2 stops')).toBeFocused();
  }

  await happen(lateAndMoved, '7 minutes late, expected 23:07, platform 15b instead of 14a');
  await expect(page.getByText('Stop cancelled')).toBeVisible();
  await expect(page.getByText('If you miss it: Tomorrow 23:48')).toBeVisible();
  await app.look('journey-late');
  await happen(delayed('IC215', 12, TEST_DAY), 'is missed by 4 min');
  await happen(cancelled('BUS31', TEST_DAY), 'BUS 31 is cancelled');
  await expect(button(page, 'Find another journey')).toBeVisible();
  await app.look('journey-cancelled');
});

test('a ride opens the stops of its train, and Back returns to the journey', async ({ app, page }) => {
  await app.open(RESULTS);
  await options(page).first().click();
  await button(page, /^IC 215 to/).click();
  await expect(page.getByText(/^Yet to leave Alcobendas/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Save trip')).toBeVisible();
});

test('its shared link opens it on a phone that has never run the app, and again after a reload', async ({
  app,
  page,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open(RESULTS);
  await options(page).first().click();
  await button(page, 'Share').click();
  await app.look('journey-share');
  await button(page, 'Copy text').click();
  await expect(page.getByRole('alert')).toHaveText('Journey copied');
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain('00:25 (+1) Bilbao-Intermod. Abando Indalecio Prieto, platform 1');

  await page.addInitScript(() => localStorage.clear());
  await page.goto(/http\S+/.exec(text)[0]);
  await expect(button(page, /^Leave Alcobendas.* at 23:00/)).toBeVisible();
  await page.reload();
  await expect(button(page, /^Leave Alcobendas.* at 23:00/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Where to?' })).toBeVisible();
});

test('goes into the calendar as a file', async ({ app, page }) => {
  await app.open(RESULTS);
  await options(page).first().click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const download = await downloading;

  expect(download.suggestedFilename()).toBe(`perron-${TEST_DAY}.ics`);
  const lines = (await readFile(await download.path(), 'utf8')).replaceAll('\r\n ', '').split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'DTSTART:20260610T210000Z',
      'DTEND:20260610T222500Z',
      'LOCATION:Alcobendas-San Sebastián de los Reyes',
      expect.stringContaining(String.raw`\n23:48 Steinach(b Rothenburg ob der Tauber)\, platform 12\n`),
    ]),
  );
});

test.describe('in Dutch on a 320-point screen', () => {
  test.use({ locale: 'nl-NL', viewport: { width: 320, height: 900 } });

  test('no time or platform is cut, even at 200% text', async ({ app, page, server }) => {
    await server.publish(lateAndMoved);
    await app.open(RESULTS);
    await expect(options(page).first()).toHaveAccessibleName(
      /^23:07 tot 00:25, de volgende dag, 7 minuten vertraging/,
    );
    await app.look('results-narrow');
    await doubleText(page);
    expect(await cutFigures(page)).toEqual([]);
    await app.look('results-large-text');

    await options(page).first().click();
    await button(page, '2 tussenstops').click();
    await app.look('journey-narrow');
    // A browser reports no text scale, so a still narrower window calls up the layout for large text.
    await page.setViewportSize({ width: 296, height: 900 });
    await doubleText(page);
    expect(await cutFigures(page)).toEqual([]);
    await button(page, '2 tussenstops').scrollIntoViewIfNeeded();
    await app.look('journey-large-text');
  });
});

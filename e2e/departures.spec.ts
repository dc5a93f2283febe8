import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { cancelled, delayed, runUpdate } from '@perron/dev/feeds/live-message';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { expect, test } from './support/fixtures';
import { cutFigures, doubleText } from './support/large-text';
import { button } from './support/planner';

const timetable = new GtfsFeed()
  .station('Far', { stop_name: 'Alcobendas-San Sebastián de los Reyes' })
  .trip('IC215', 'Oak/1 07:30, Pine/2 07:45, Alder/4 07:58-08:00, Birch/1 08:20, Harbour/2 08:40')
  .trip('S31', 'Alder/1 08:03, Elm/1 08:20')
  .trip('IC217', 'Alder/14a 08:05, Birch/1 08:25, Far/2 08:45')
  .trip('BUS9', 'Alder 08:08, Far 09:10')
  .platform('Alder/6');
for (let minute = 10; minute < 50; minute++)
  timetable.trip(`S1${minute}`, `Alder/2 08:${minute}, Elm/1 09:${minute}`);

const intercity = (call) => runUpdate({ tripId: 'IC215', day: TEST_DAY, calls: [{ sequence: 3, ...call }] });
const BAD_MORNING = [
  intercity({ delayMin: 7, assignedStopId: 'Alder/6' }),
  cancelled('S31', TEST_DAY),
  runUpdate({
    tripId: 'IC217',
    day: TEST_DAY,
    calls: [
      { sequence: 1, delayMin: 2 },
      { sequence: 3, state: 'SKIPPED' },
    ],
  }),
  delayed('S110', 0, TEST_DAY),
];
const BOARD = '/departures?station=Alder';
const exactly = (row, text) => row.getByText(text, { exact: true });

test.use({ serverOptions: { timetable, now: at('07:55') } });

test('acceptance 3: a train 7 minutes late shows "+7" and its expected time', async ({
  app,
  page,
  server,
}) => {
  await server.publish(intercity({ delayMin: 7 }));
  await app.open();
  await app.tab('Departures');
  await app.look('departures-first');
  await button(page, 'Search a station').click();
  await page.getByRole('searchbox').fill('ald');
  await page.keyboard.press('Enter');

  const row = button(page, '08:00 IC 215 to Harbour, 7 minutes late, expected 08:07, platform 4.');
  await expect(exactly(row, '+7')).toBeVisible();
  await expect(exactly(row, '08:07')).toBeVisible();
  await expect(exactly(row, '08:00')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(page.getByText('Times are local to the station')).toBeVisible();

  await row.click();
  await expect(page.getByText('Next stop: Alder')).toBeVisible();
  await app.look('trip');
  await button(page, 'Birch at 08:20, 7 minutes late, expected 08:27, platform 1.').click();
  await button(page, 'All departures').click();
  await page.getByRole('radio', { name: 'Arrivals' }).click();
  await expect(button(page, /^08:20 IC 215 from Oak, 7 minutes late/)).toBeVisible();
});

test('acceptance 4: a new platform is highlighted, and the planned one struck through', async ({
  app,
  page,
  server,
}) => {
  await app.open(BOARD);
  const row = button(page, /^08:00 IC 215/);
  await expect(exactly(row, '4')).toHaveCSS('text-decoration-line', 'none');

  await server.publish(...BAD_MORNING);
  await button(page, 'Refresh').click();
  await expect(row).toHaveAccessibleName(/platform 6 instead of 4/);
  await expect(exactly(row, '6').locator('..')).toHaveCSS('background-color', 'rgb(253, 224, 71)');
  await expect(exactly(row, '4')).toHaveCSS('text-decoration-line', 'line-through');
  await app.look('departures');
});

test('the board refreshes itself only while in front, and keeps its place and the focus', async ({
  app,
  page,
  server,
}) => {
  let asked = 0;
  page.on('request', (request) => void (asked += Number(request.url().endsWith('/Alder/departures'))));
  await app.open(BOARD);
  const row = button(page, /^08:22 S 122/);
  await row.focus();
  const top = async () => (await row.boundingBox())?.y;
  const before = await top();

  // Three trains leave the top of the list.
  await app.setTime(at('08:06'));
  await server.publish(delayed('S122', 4, TEST_DAY));
  await page.clock.fastForward(30_000);
  await expect(exactly(row, '+4')).toBeVisible();
  await expect(button(page, /^08:00 IC 215/)).toHaveCount(0);
  await expect(row).toBeFocused();
  expect(await top()).toBe(before);

  await app.tab('Account');
  await expect(button(page, 'Feedback')).toBeVisible();
  const askedInFront = asked;
  await page.clock.fastForward(90_000);
  await server.publish(delayed('S122', 9, TEST_DAY));
  expect(asked).toBe(askedInFront);
  await app.tab('Departures');
  await expect(exactly(row, '+9')).toBeVisible();
});

test('after a restart without a network the last board is readable, and says how old it is', async ({
  app,
  page,
  server,
}) => {
  await server.publish(...BAD_MORNING);
  await app.open(BOARD);
  await expect(page.getByText('On time')).toBeVisible();
  await app.tab('Disruptions');
  await expect(page.getByText('No disruptions right now')).toBeVisible();
  await page.clock.runFor(2000);

  await app.setOffline(true);
  await app.setTime(at('08:30'));
  await app.open();
  await app.tab('Departures');
  await expect(page.getByRole('main').getByText(/^Offline · Last updated 07:5\d$/)).toBeVisible();
  await expect(button(page, /^08:00 IC 215 to Harbour, 7 minutes late/)).toBeVisible();
  await expect(page.getByText('On time')).toHaveCount(0);
  await app.look('departures-offline');

  await app.tab('Disruptions');
  await expect(page.getByText('Not known right now')).toBeVisible();
  await app.look('disruptions-offline');
});

test.describe('in Dutch on a small screen', () => {
  // A browser reports no text scale, so a window under 300 points calls up the layout for large text.
  test.use({ locale: 'nl-NL', viewport: { width: 296, height: 640 } });

  test('no time or platform is cut at 200% text', async ({ app, page, server }) => {
    await server.publish(...BAD_MORNING);
    await app.open(BOARD);
    const row = button(page, /^08:00 IC 215 naar Harbour, 7 minuten vertraging/);
    await row.waitFor();
    await doubleText(page);
    expect(await cutFigures(page)).toEqual([]);

    await row.click();
    await page.getByText('Volgende stop: Alder').waitFor();
    await doubleText(page);
    expect(await cutFigures(page)).toEqual([]);
  });
});

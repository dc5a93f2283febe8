import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { alert } from '@perron/dev/feeds/live-message';
import { at } from '@perron/dev/testing/test-day';
import { expect, test } from './support/fixtures';
import { button, options } from './support/planner';

const timetable = new GtfsFeed()
  .trip('IC215', 'Alder/4 08:00, Birch/1 08:20, Harbour/2 08:40')
  .trip('S31', 'Elm/1 08:03, Fenwick/1 08:20');

const works = (title, stopId) =>
  alert({
    title,
    advice: 'Take the replacement bus.',
    cause: 'MAINTENANCE',
    effect: 'NO_SERVICE',
    start: at('08:00'),
    end: at('16:00'),
    about: [{ stopId }],
  });

test.use({ serverOptions: { timetable } });

test('acceptance 9: the filter leaves only the work at a station that a saved trip passes', async ({
  app,
  page,
  server,
}) => {
  await server.publish(
    works('Track renewal at Birch', 'Birch'),
    works('New bridge at Elm', 'Elm'),
    alert({ title: 'Signal fault at Fenwick', about: [{ stopId: 'Fenwick' }] }),
    alert({ title: 'Storm expected' }),
  );
  await app.open(`/results?from=Alder&to=Harbour&depart=${at('07:55')}`);
  const banner = button(page, 'May not run: Track renewal at Birch.');
  await banner.waitFor();
  await app.look('results-disrupted');
  await options(page).first().click();
  await button(page, 'Save trip').waitFor();
  await app.look('journey-disrupted');
  await banner.click();
  await expect(page.getByRole('dialog')).toContainText('Take the replacement bus.');
  await app.look('disruption-sheet');
  await button(page, 'Close').click();
  await button(page, 'Save trip').click();

  await app.tab('Disruptions');
  const cards = page.getByRole('main').getByRole('group');
  await expect(cards).toHaveCount(2);
  await app.look('disruptions');
  await app.tab('Planned works (2)');
  await page.getByRole('switch', { name: 'My saved trips only' }).click();
  await expect(cards).toHaveText([/Affects your trip.*Track renewal at Birch.*Today 08:00 – 16:00/]);
  await app.look('disruptions-filtered');

  await app.tab('Current (0)');
  await expect(cards).toHaveCount(0);
  await expect(page.getByText('1 general notice is hidden')).toBeVisible();
});

import { at } from '@perron/dev/testing/test-day';
import { expect, test } from './support/fixtures';
import { button } from './support/planner';

const heading = (page, name) => page.getByRole('heading', { name });

test('a link to what is not there says so, and offers a way on', async ({ app, page }) => {
  for (const [name, path, title, action] of [
    ['broken-link', '/nowhere', 'This link leads nowhere', 'Plan a journey'],
    ['station-gone', '/station/nowhere', 'Station not found', 'Go back'],
    ['saved-trip-gone', '/saved-trip/none', 'This trip is no longer saved', 'Show saved trips'],
  ]) {
    await app.open(path);
    await expect(heading(page, title)).toBeVisible();
    await app.look(name);
    await button(page, action).click();
    await expect(page.getByRole('tab', { selected: true })).toBeVisible();
  }
});

test('an empty board names the next train, for departures and arrivals', async ({ app, page }) => {
  await app.setTime(at('02:30'));
  await app.open('/departures');
  await button(page, 'Search a station').click();
  await page.getByRole('searchbox').fill('hoorn');
  await app.look('station-search');
  await button(page, 'Hoorn').click();
  await expect(heading(page, 'No departures in the next 2 hours')).toBeVisible();
  await expect(page.getByText('Next departure · Today')).toBeVisible();
  await app.look('departures-empty');

  await page.getByText('Arrivals', { exact: true }).click();
  await expect(page.getByText('Next arrival · Today')).toBeVisible();
  await app.look('arrivals-empty');
});

test('disruptions that fail to load never look like an all-clear', async ({ app, page }) => {
  await page.route('**/v1/disruptions*', (route) => route.abort());
  await app.open('/disruptions');
  await expect(heading(page, 'That did not load')).toBeVisible();
  await app.look('disruptions-failed');

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(heading(page, 'No disruptions right now')).toBeVisible();
});

test('after a crash on a damaged station list, Retry starts without it', async ({ app, page }) => {
  await app.open();
  await page.waitForFunction(() => localStorage.getItem('perron.cache.stations.0'));
  await page.evaluate(() => {
    const kept = JSON.parse(localStorage['perron.cache.stations.0']);
    kept.clientState.queries[0].state.data[0] = null;
    localStorage['perron.cache.stations.0'] = JSON.stringify(kept);
  });
  await app.open();
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await app.look('crash');
  await button(page, 'Retry').click();
  await expect(heading(page, 'Where to?')).toBeVisible();
});

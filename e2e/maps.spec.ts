import { seedAddresses } from '@perron/dev/sample/addresses';
import { expect, test } from './support/fixtures';
import { button, choose, options } from './support/planner';

const IN_UTRECHT = { latitude: 52.0907, longitude: 5.1214 };

const tilesDrawn = async (page) => {
  await expect(page.locator('.leaflet-tile-loaded').last()).toBeVisible();
  await expect(page.locator('.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
};

test('acceptance 7: with location denied, Nearby shows the country and a search prompt', async ({
  app,
  page,
}) => {
  await page.context().grantPermissions([]);
  await app.open('/nearby');
  await expect(page.getByText(/Location is off for Perron/).first()).toBeVisible();
  const map = page.getByRole('group', { name: 'Map of stations' });
  await expect(map.getByRole('button', { name: /\d+ stations, zoom in/ }).nth(4)).toBeVisible();
  await tilesDrawn(page);
  await app.look('nearby-denied');

  await page.getByRole('button', { name: 'Search a station' }).click();
  await page.getByPlaceholder('Station name or code').fill('zwol');
  await page.getByRole('dialog').getByRole('button', { name: 'Zwolle' }).click();
  await expect(page).toHaveURL(/station\/ZL/);
});

test.describe('with location granted', () => {
  test.use({ permissions: ['geolocation'], geolocation: IN_UTRECHT });

  test('Nearby shows the traveller and the nearest stations, and a pin opens its station', async ({
    app,
    page,
  }) => {
    await app.open('/nearby');
    const map = page.getByRole('group', { name: 'Map of stations' });
    await expect(map.getByRole('img', { name: 'Your position' })).toBeVisible();
    await expect(page.getByRole('button', { name: /Utrecht Centraal 800.m/ })).toBeVisible();
    await expect(map.getByRole('button', { name: 'Houten' })).toBeVisible();
    await tilesDrawn(page);
    await app.look('nearby');
    await map.getByRole('button', { name: 'Houten' }).press('Enter');
    await expect(page).toHaveURL(/station\/HTN/);
  });
});

test('a cluster opens up into its stations', async ({ app, page }) => {
  await app.open('/nearby');
  const map = page.getByRole('group', { name: 'Map of stations' });
  const clusters = map.getByRole('button', { name: /stations, zoom in/ });
  await expect(clusters.nth(4)).toBeVisible();
  const before = await clusters.count();
  await map.getByRole('button', { name: '2 stations, zoom in', exact: true }).first().press('Enter');
  await expect.poll(() => clusters.count()).toBeLessThan(before);
});

test('tiles come from the device the second time, and the list stays when they cannot load', async ({
  app,
  page,
}) => {
  await app.open('/nearby');
  await tilesDrawn(page);
  await expect
    .poll(() => page.evaluate(async () => (await caches.match('/map-tiles/index.json'))?.text()))
    .toContain('.png');

  await page.route('**/dev/tiles/**', (route) => route.abort());
  await app.open('/nearby');
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();

  await page.getByRole('button', { name: 'Zoom in', exact: true }).click();
  await expect(page.getByText('The map cannot load right now')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'On this map' })).toBeVisible();
  await app.look('nearby-no-tiles');
});

test("Account shows the map cache's size, and clears it", async ({ app, page }) => {
  await app.open('/nearby');
  await tilesDrawn(page);
  await button(page, 'Back').click();
  await app.tab('Account');
  await button(page, /^Clear map cache 0\.\d MB of 100 MB/).click();
  await expect(button(page, /^Clear map cache 0 MB/)).toBeVisible();
  const files = await page.evaluate(async () =>
    (await (await caches.open('perron-map-tiles')).keys()).map(({ url }) => url),
  );
  expect(files.filter((file) => file.endsWith('.png'))).toEqual([]);
});

test('plans from a typed address to a point picked on the map', async ({ app, page, server }) => {
  await seedAddresses(server.context.db);
  await expect.poll(async () => (await server.api.get('/v1/network')).body.features.addresses).toBe(true);
  await app.open();
  await choose(page, 'From', 'Kerkstraat 12, Utrecht', 'kerkstr 12 utrecht');
  await choose(page, 'To', 'Zwolle');

  await button(page, /^To:/).click();
  await button(page, 'Pick on map').click();
  await tilesDrawn(page);
  const named = page.waitForResponse(/places\/reverse/);
  await page.getByRole('group', { name: 'Map to pick a point on' }).click({ position: { x: 90, y: 160 } });
  const { place } = await (await named).json();
  expect(place.label).toMatch(/ \d+, Zwolle$/);
  await expect(page.getByRole('dialog').getByText(place.label).first()).toBeVisible();
  await app.look('pick-on-map');
  await button(page, 'Choose this point').click();

  await button(page, 'Plan').click();
  await options(page).first().click();
  await expect(
    page.getByRole('img', { name: 'Map of the walk from Kerkstraat 12, Utrecht to Utrecht Centraal' }),
  ).toBeVisible();
  await expect(
    page.getByRole('img', { name: `Map of the walk from Zwolle to ${place.label}` }),
  ).toBeAttached();
  await app.look('door-to-door');
});

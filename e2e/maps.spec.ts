import { expect, test } from './support/fixtures';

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

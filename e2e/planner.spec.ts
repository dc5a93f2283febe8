import { SampleTraffic } from '@perron/dev/sample/traffic';
import { addressCsv, importFiles } from '@perron/dev/testing/import-files';
import { expect, test } from './support/fixtures';
import { button, choose, options, plan } from './support/planner';

test('acceptance 1: two stations give options with times, transfers and duration', async ({
  app,
  page,
  server,
}) => {
  await server.publish(...new SampleTraffic(server.clock).entities());
  await app.open();
  await expect(button(page, 'Plan')).toBeEnabled();
  await app.look('planner');
  await plan(page, 'Gouda', 'Geldermalsen');

  await expect(options(page).nth(4)).toBeVisible();
  for (const option of await options(page).all())
    await expect(option).toContainText(/\d\d:\d\d.*\d\d:\d\d.*\d+ min.*\d\stransfer/);
  await expect(options(page).first()).toContainText('+7');
  await app.look('results');
});

test('acceptance 2: the same station twice gets a message, and no request is sent', async ({ app, page }) => {
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));
  await app.open();
  await plan(page, 'Utrecht Centraal', 'Utrecht Centraal');

  await expect(page.getByRole('alert')).toContainText('From and To must be different');
  await app.look('planner-same-station');
  expect(asked.filter((url) => url.includes('/v1/journeys'))).toEqual([]);
});

test('arrives by a chosen time tomorrow, on the station’s clock, and pages both ways', async ({
  app,
  page,
}) => {
  await app.open();
  await button(page, 'Date and time: Now').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Arrive' }).click();
  await button(page, 'Tomorrow').click();
  await page.getByRole('combobox', { name: 'Hour' }).selectOption('14');
  await app.look('date-and-time');
  await button(page, 'Done').click();
  await plan(page, 'Gouda', 'Geldermalsen');

  await expect(button(page, 'Arrive Tomorrow 14:00')).toBeVisible();
  await expect(options(page).last()).toHaveAccessibleName(/^12:52 to 13:49, no live data/);
  for (const direction of ['Earlier', 'Later']) {
    const before = await options(page).count();
    await button(page, direction).click();
    await expect(options(page).nth(before + 4)).toBeVisible();
    await expect(button(page, direction)).toBeFocused();
  }
  const departures = (await options(page).allTextContents()).map((text) => text.slice(0, 5));
  expect(departures).toEqual([...new Set(departures)].sort());
});

test('a newcomer sets home from the Planner, and has it one tap away', async ({ app, page }) => {
  await app.open();
  await button(page, 'Set home').click();
  await page.getByRole('searchbox').fill('gouda');
  await button(page, 'Gouda').click();
  await button(page, 'Home').click();
  await expect(button(page, 'To: Gouda')).toBeVisible();
  await expect(button(page, 'Set home')).toBeHidden();
});

test('works by keyboard alone, and a sheet gives the focus back', async ({ app, page }) => {
  await app.open();
  for (const [field, typed, name] of [
    ['From', 'ut', 'Utrecht Centraal'],
    ['To', 'centraal amsterdm', 'Amsterdam Centraal'],
  ]) {
    await button(page, new RegExp(`^${field}:`)).press('Enter');
    await expect(page.getByRole('heading', { name: 'Main stations' })).toBeVisible();
    await page.keyboard.type(typed);
    await page.keyboard.press('Enter');
    await expect(button(page, `${field}: ${name}`)).toBeFocused();
  }
  for (const name of ['Arrive', 'Depart']) {
    await page.getByRole('radio', { name }).last().press('Space');
    await expect(page.getByRole('radio', { name }).last()).toBeChecked();
  }
  await page.keyboard.press('Escape');
  await button(page, 'Search options').press('Space');
  await page.getByRole('switch', { name: 'With a bike' }).press('Space');
  await expect(page.getByRole('switch', { name: 'With a bike' })).toBeChecked();
  await button(page, 'Done').press('Enter');
  await button(page, 'Plan').press('Enter');
  await options(page).first().press('Enter');
  await expect(button(page, 'Share')).toBeVisible();
});

test('after a restart offline, recents, favourites and options are there, and Plan says why it waits', async ({
  app,
  page,
}) => {
  await app.open();
  await button(page, 'Search options').click();
  await page.getByRole('switch', { name: 'Step-free' }).click();
  await app.look('search-options');
  await button(page, 'Done').click();
  await button(page, /^To:/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Set work' }).click();
  await button(page, 'Utrecht Centraal').click();
  await app.look('place-search');
  await button(page, 'Close').click();
  await plan(page, 'Gouda', 'Zwolle');
  await expect(options(page).first()).toContainText('Step-free: unknown');

  await app.setOffline(true);
  await expect(button(page, 'Later')).toBeDisabled();
  await app.look('results-offline');
  await app.open();
  await expect(button(page, 'Plan')).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('Planning needs a connection');
  for (const name of ['Gouda to Zwolle', 'Work', 'Options: Step-free'])
    await expect(button(page, name)).toBeVisible();
  await app.look('planner-offline');
});

test('a server that does not answer gets Retry after 10 seconds', async ({ app, page }) => {
  await page.route('**/v1/journeys', () => undefined, { times: 1 });
  await app.open();
  await plan(page, 'Gouda', 'Zwolle');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await app.look('results-loading');
  await expect(page.getByRole('alert')).toContainText('taking too long');
  await app.look('results-timeout');
  await button(page, 'Retry').click();
  await expect(options(page).first()).toBeVisible();
});

test('says which option is why nothing was found', async ({ app, page, server }) => {
  await app.open(`/results?from=GD&to=GDM&maxTransfers=0&depart=${server.query('GD', 'GDM').dateTime}`);
  await expect(page.getByRole('alert')).toContainText('without this search option: Direct only');
  await app.look('results-empty');
  await button(page, 'Change options').click();
  await button(page, 'Reset').click();
  await button(page, 'Done').click();
  await expect(options(page).first()).toBeVisible();
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 52.093, longitude: 5.119 } });

  test('plans from where the traveller is to a typed address', async ({ app, page, server }) => {
    const addresses = [
      { street: 'Neude', number: 11, city: 'Utrecht', lat: 52.093, lon: 5.119 },
      { street: 'Zwolseweg', number: 4, postcode: '8011 AB', city: 'Zwolle', lat: 52.51, lon: 6.094 },
    ];
    await importFiles(server.context.db, { 'addresses.csv': addressCsv(addresses) });
    await server.restart();
    await app.open();
    await button(page, 'Use my location').click();
    await expect(button(page, /^From: Neude 11/)).toBeVisible();
    await choose(page, 'To', 'Zwolseweg 4', 'zwolsew 4');
    await button(page, 'Plan').click();
    await expect(options(page).first()).toContainText(/\d\d:\d\d from Utrecht Centraal/);
    await app.look('results-door-to-door');
    await options(page).first().click();
    await expect(page.getByText(/^Walk about/)).toHaveCount(2);
    await app.look('journey-door-to-door');
  });
});

test('with location denied, the station search is still there', async ({ app, page }) => {
  await page.context().grantPermissions([]);
  await app.open();
  await button(page, 'Use my location').click();
  await expect(page.getByRole('alert')).toContainText('Location is off');
  await plan(page, 'Gouda', 'Zwolle');
  await expect(options(page).first()).toBeVisible();
});

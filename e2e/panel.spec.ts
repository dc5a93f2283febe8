import { seedContent } from '@perron/dev/sample/content';
import { SAMPLE_EDITOR } from '@perron/dev/sample/editor';
import { editorApi } from '@perron/dev/testing/editor';
import { at } from '@perron/dev/testing/test-day';
import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { revokeEditor } from '@perron/server/accounts/users';
import { expect, test } from './support/fixtures';
import { look } from './support/look';
import {
  addHours,
  addShop,
  askForCode,
  enterCode,
  openSection,
  openStation,
  pageTitle,
  press,
  signInToPanel,
} from './support/panel';

const KIOSK = {
  stationId: 'UT',
  name: 'Kiosk',
  category: 'Snacks',
  openingHours: [{ day: 3, open: '06:00', close: '20:00' }],
};

const shopsAt = async (server, id) =>
  (await server.api.get(`/v1/stations/${encodeURIComponent(id)}`)).body.shops;

async function chooseStation(page, label, typed, name) {
  await page.getByRole('combobox', { name: label }).fill(typed);
  await page.getByRole('option', { name }).click();
}

test('lets only editors in, and puts out one whose role is taken away', async ({ page, server }) => {
  const complaints = [];
  page.on(
    'console',
    (message) => /Content.Security.Policy/i.test(message.text()) && complaints.push(message.text()),
  );
  page.on(
    'request',
    (request) =>
      /^http/.test(request.url()) && !request.url().startsWith(server.url) && complaints.push(request.url()),
  );

  await page.goto(`${server.url}/admin`);
  await expect(pageTitle(page)).toHaveText('Sign in');
  await look(page, 'panel-sign-in');
  const code = await askForCode(page, server, 'traveller@mail.example');
  await enterCode(page, code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await look(page, 'panel-wrong-code');
  await enterCode(page, code);
  await expect(page.getByRole('alert')).toContainText('traveller@mail.example is not an editor');
  await look(page, 'panel-not-an-editor');

  await signInToPanel(page, server);
  await expect(page.getByRole('link', { name: 'Utrecht Centraal' })).toBeVisible();
  await revokeEditor(server.context.db, SAMPLE_EDITOR);
  await page.reload();
  await expect(pageTitle(page)).toHaveText('Sign in');
  await expect(page.getByRole('alert')).toContainText(`${SAMPLE_EDITOR} is not an editor`);
  expect(complaints).toEqual([]);
});

test('finds stations, and those without content', async ({ page, server }) => {
  await seedContent(server.context.db, new Date(at('06:00')));
  await signInToPanel(page, server);
  await expect(page.getByRole('link', { name: 'Utrecht Centraal' })).toBeVisible();
  await look(page, 'panel-stations');

  await page.getByRole('button', { name: 'No content yet' }).click();
  await expect(page.getByRole('link', { name: 'Utrecht Centraal' })).toBeHidden();
  await page.getByRole('searchbox').fill('rotterdm');
  await expect(page.getByRole('table').getByRole('link')).toHaveCount(2);
  await page.getByRole('searchbox').fill('atlantis');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await look(page, 'panel-no-match');
  await press(page, 'Show all');
  await expect(page.getByRole('searchbox')).toHaveValue('');

  await openStation(page, 'Utrecht Centraal');
  await expect(page.getByRole('link', { name: 'Leesvoer' })).toContainText('Closed · opens 08:00');
  await look(page, 'panel-station');
  for (const section of ['Facilities', 'Shops']) {
    await openSection(page, section);
    await expect(page.getByRole('row')).toHaveCount(26);
    await look(page, `panel-${section.toLowerCase()}`);
  }
});

test('adds a shop with hours copied across the week, and previews it', async ({ page, server }) => {
  await signInToPanel(page, server);
  await openStation(page, 'Baarn');
  await look(page, 'panel-station-empty');
  await page.getByRole('link', { name: 'Add shop' }).click();
  await addHours(page, { day: 1, open: '6', close: '25' });
  await press(page, 'Save');
  await expect(page.getByLabel('Name')).toHaveAccessibleDescription('Enter a name');
  await expect(page.getByLabel('Closes')).toHaveAccessibleDescription('Enter a time such as 09:00');
  await look(page, 'panel-shop-invalid');

  await page.getByLabel('Name').fill('Koffie & Co');
  await page.getByLabel('Closes').fill('1230');
  await addHours(page, { day: 1, open: '4pm', close: '1.00' });
  await press(page, 'Copy Monday to other days');
  await look(page, 'panel-copy-day');
  await page.getByRole('menuitem', { name: 'Copy to weekdays' }).click();
  const preview = page.getByRole('region', { name: 'What travellers see' });
  await expect(preview).toContainText('Open now · until 12:30');
  await expect(preview).toContainText('Friday06:00–12:30 16:00–01:00SaturdayClosed');
  await look(page, 'panel-shop');

  await press(page, 'Save');
  await expect(pageTitle(page)).toHaveText('Baarn');
  const [shop] = await shopsAt(server, 'BRN');
  expect(shop.openingHours).toEqual(
    [1, 2, 3, 4, 5].flatMap((day) => [
      { day, open: '06:00', close: '12:30' },
      { day, open: '16:00', close: '01:00' },
    ]),
  );
});

test('adds, changes and removes a facility, and logs who did', async ({ page, server }) => {
  await signInToPanel(page, server);
  await openSection(page, 'Facilities');
  await expect(page.getByText('No facilities yet')).toBeVisible();
  await look(page, 'panel-facilities-empty');
  await page.getByRole('link', { name: 'Add facility' }).click();
  await page.getByRole('combobox', { name: 'Station' }).fill('amsterdam');
  await expect(page.getByRole('option', { name: 'Amsterdam Zuid' })).toBeVisible();
  await look(page, 'panel-station-picker');
  await chooseStation(page, 'Station', 'gouda', 'Gouda');
  await page.getByRole('radio', { name: 'Lifts' }).check();
  await page.getByLabel('Description').fill('To all platforms');
  await page.getByLabel('Location').fill('Hall');
  await look(page, 'panel-facility');
  await press(page, 'Save');

  await page.getByRole('link', { name: 'Lifts' }).click();
  await page.getByLabel('Location').fill('Tunnel');
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.getByRole('link', { name: 'Cancel' }).click();
  await asked;
  await press(page, 'Save');
  await page.getByRole('link', { name: 'To all platforms · Tunnel' }).click();
  await press(page, 'Remove');
  await look(page, 'panel-remove');
  await press(page, 'Remove facility');
  await expect(page.getByRole('region', { name: 'Facilities' })).toContainText('None yet');

  await page.getByRole('radio', { name: 'Not step-free', exact: true }).check();
  await press(page, 'Save');
  await page.getByRole('link', { name: 'See 4 changes' }).click();
  await expect(page.getByRole('row')).toContainText([
    'When',
    'Step-free access',
    'Removed',
    'Hall → Tunnel',
    SAMPLE_EDITOR,
  ]);
  await look(page, 'panel-changes');
  expect((await server.api.get('/v1/stations/GD')).body).toMatchObject({
    station: { stepFree: 'no' },
    facilities: [],
  });
});

test('keeps what an editor typed through a conflict, a removal and a lost connection', async ({
  page,
  server,
}) => {
  const kim = await editorApi(server, 'kim@rail.example');
  const { body: kiosk } = await kim.post('/shops').send(KIOSK);
  await signInToPanel(page, server);
  await openSection(page, 'Shops');
  await page.getByRole('link', { name: 'Kiosk' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Kiosk Oost');

  const openingHours = [{ day: 3, open: '06:00', close: '22:00' }];
  await kim
    .put(`/shops/${kiosk.id}`)
    .send({ ...kiosk, name: 'Kiosk West', openingHours })
    .expect(200);
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('kim@rail.exampleNameKiosk → Kiosk West');
  await expect(page.getByLabel('Name')).toHaveValue('Kiosk Oost');
  await expect(page.getByLabel('Closes')).toHaveValue('22:00');
  await look(page, 'panel-conflict');

  await page.context().setOffline(true);
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await page.context().setOffline(false);
  await kim.delete(`/shops/${kiosk.id}`).expect(204);
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Someone removed this shop');
  await press(page, 'Save');
  await expect(pageTitle(page)).toHaveText('Utrecht Centraal');
  expect(await shopsAt(server, 'UT')).toMatchObject([{ name: 'Kiosk Oost', openingHours }]);

  await page.route('**/v1/admin/facilities*', (route) => route.abort());
  await openSection(page, 'Facilities');
  await expect(page.getByText('This did not load')).toBeVisible();
  await look(page, 'panel-failed');
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(page.getByText('No facilities yet')).toBeVisible();
});

test('writes planned work in the network’s time, which travellers then see', async ({ page, server }) => {
  await signInToPanel(page, server);
  await openStation(page, 'Gouda');
  await page.getByRole('link', { name: 'Write a disruption' }).click();
  await press(page, 'Planned work');
  await page.getByLabel('Title').fill('No trains at the weekend');
  await chooseStation(page, 'Stations', 'woer', 'Woerden');
  await page.getByLabel('Start date').fill('2026-06-13');
  await page.getByLabel('Start time').fill('1:30');
  await page.getByLabel('End date').fill('2026-06-12');
  await page.getByLabel('End time').fill('5');
  await page.getByLabel('Cause').fill('Track renewal');
  await page.getByLabel('Advice').fill('Allow 30 minutes more.');
  await page.getByLabel('Alternative transport').fill('Buses leave from the station square.');
  await page.getByLabel('may not run').check();
  await press(page, 'Save');
  await expect(page.getByLabel('End date')).toHaveAccessibleDescription('The end must come after the start');
  await page.getByLabel('End date').fill('2026-06-15');
  await pageTitle(page).scrollIntoViewIfNeeded();
  await look(page, 'panel-disruption');
  await press(page, 'Save');

  await expect(page.getByRole('row', { name: 'No trains' })).toContainText(
    'Sat 13 Jun, 01:30until Mon 15 Jun, 05:00',
  );
  await look(page, 'panel-disruptions');
  expect((await server.api.get('/v1/disruptions')).body.disruptions).toMatchObject([
    {
      kind: 'planned_work',
      route: 'Gouda – Woerden',
      mayNotRun: true,
      start: at('01:30', '2026-06-13'),
      end: at('05:00', '2026-06-15'),
    },
  ]);
});

test('shows markup as the text that was typed', async ({ page, server }) => {
  const markup = '<img src=x><b>%{bold}</b>';
  await signInToPanel(page, server);
  await addShop(page, { station: 'Delft', name: markup, category: markup, hours: [] });
  for (const section of ['Shops', 'Changes']) {
    await openSection(page, section);
    await expect(page.getByRole('link', { name: markup, exact: true })).toBeVisible();
    await expect(page.getByRole('main').locator('img, b')).toHaveCount(0);
  }
});

test('fits a phone, and has a state for loading and for a wrong address', async ({ page, server }) => {
  await seedContent(server.context.db, new Date(at('06:00')));
  await page.setViewportSize({ width: 360, height: 1400 });
  await signInToPanel(page, server);
  async function fits(name) {
    await look(page, name);
    expect(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(360);
  }

  await expect(page.getByRole('row')).toHaveCount(26);
  await fits('panel-narrow-list');
  await openStation(page, 'Gouda');
  await fits('panel-narrow-station');
  await page.getByRole('link', { name: 'Onderweg' }).click();
  await expect(pageTitle(page)).toHaveText('Edit shop');
  await fits('panel-narrow-shop');

  await page.goto(`${server.url}/admin/#/shops/unknown`);
  await expect(pageTitle(page)).toHaveText('Nothing here');
  await fits('panel-not-found');
  await page.route('**/v1/admin/disruptions*', () => undefined);
  await openSection(page, 'Disruptions');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await fits('panel-loading');
});

test.describe('a station that has gone', () => {
  const OLD = 'nl:Old/50%';
  const timetable = new GtfsFeed().trip('IC1', 'Alder 08:00, Old 08:30, Birch 09:00');
  for (const stop of timetable.tables.stops) {
    if (stop.stop_id === 'Old') stop.stop_id = OLD;
    if (stop.parent_station === 'Old') stop.parent_station = OLD;
  }
  test.use({ serverOptions: { timetable } });

  test('has its content moved to another', async ({ page, server }) => {
    await signInToPanel(page, server);
    await addShop(page, { station: 'Old', name: 'Kiosk', category: 'Snacks', hours: [] });
    await server.publishTimetable(new GtfsFeed().trip('IC1', 'Alder 08:00, Birch 09:00'));

    await openSection(page, 'Stations');
    await page.getByRole('button', { name: 'Gone from the timetable 1' }).click();
    await page.getByRole('link', { name: 'Old', exact: true }).click();
    await chooseStation(page, 'Move to', 'bir', 'Birch');
    await look(page, 'panel-station-gone');
    await press(page, 'Move content');
    await expect(pageTitle(page)).toHaveText('Birch');
    await expect(page.getByRole('region', { name: 'Shops' })).toContainText('Kiosk');
  });
});

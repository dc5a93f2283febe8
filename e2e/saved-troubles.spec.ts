import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { at } from '@perron/dev/testing/test-day';
import { sessions } from '@perron/server/accounts/tables';
import { expect, test } from './support/fixtures';
import { button } from './support/planner';
import { repeatTrip, savedTrips, saveTrip, signIn } from './support/saving';

const toggle = (page, name) => page.getByRole('switch', { name, exact: true });

test('a full phone keeps the trip for now, and says that it will not last', async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await saveTrip(app, 'UT', 'ASD', at('08:00'));
  await expect(page.getByText(/storage is full\. Make room/)).toBeVisible();
  await expect(savedTrips(page)).toHaveCount(1);
  await app.look('saved-storage-full');
});

test('a refused save says why, and can be tried again', async ({ app, page, server }) => {
  await app.open();
  await signIn(app, server, 'ada@example.com');
  // Without its journey, the server itself refuses the trip.
  await page.route('**/v1/saved-trips/*', (route) => route.continue({ postData: '{}' }), { times: 1 });
  await saveTrip(app, 'UT', 'ASD', at('08:00'));
  await expect(savedTrips(page)).toHaveAccessibleName(/did not accept this trip.*On this device/);
  await app.look('saved-refused');

  await toggle(page, 'Sync again for alerts').click();
  await expect(toggle(page, 'Alerts')).toBeChecked();
});

test('denied notifications lead to the system settings', async ({ app, page, server }) => {
  await page.addInitScript(() => localStorage.setItem('stand-in.push-refused', 'yes'));
  await saveTrip(app, 'UT', 'ASD', at('08:00'));
  await signIn(app, server, 'ada@example.com');
  await expect(button(page, 'Enable in system settings')).toBeVisible();
  await app.look('account-denied');
  await app.tab('Saved');
  await expect(toggle(page, 'Enable in system settings')).not.toBeChecked();
  await app.look('saved-denied');
});

test('a lapsed session keeps its trips, which another account takes only when asked', async ({
  app,
  page,
  server,
}) => {
  await saveTrip(app, 'UT', 'ASD', at('08:00'));
  const synced = page.waitForResponse('**/v1/saved-trips');
  await signIn(app, server, 'ada@example.com');
  await synced;
  await server.context.db.delete(sessions);
  await app.open('/saved');
  await expect(page.getByText('You were signed out. Your trips are kept')).toBeVisible();
  await app.look('saved-lapsed');
  await app.tab('Account');
  await app.look('account-lapsed');

  await signIn(app, server, 'bram@example.com');
  await app.tab('Saved');
  await expect(page.getByText('Saved under another account')).toBeVisible();
  await app.look('saved-other-account');
  await toggle(page, 'Add to this account').click();
  await expect(toggle(page, 'Alerts')).toBeChecked();
  await expect(savedTrips(page)).toHaveCount(1);
});

test.describe('after a new timetable', () => {
  test.use({ serverOptions: { timetable: new GtfsFeed().trip('IC215', 'Alder 08:00, Birch 08:30').zip() } });

  test('a repeating trip can keep its new times, and stops warning of them', async ({
    app,
    page,
    server,
  }) => {
    await saveTrip(app, 'Alder', 'Birch', at('07:55'));
    await repeatTrip(page);
    await server.publishTimetable(new GtfsFeed().trip('IC215', 'Alder 08:04, Birch 08:34'));
    await savedTrips(page).click();
    await button(page, 'Refresh').last().click();
    await expect(page.getByText('leaves at 08:04 instead of 08:00').last()).toBeVisible();
    await app.look('saved-retimed');
    await button(page, 'Keep the new times').click();
    await button(page, 'Back').click();
    await signIn(app, server, 'ada@example.com');

    await app.setTime(at('12:00'));
    await app.open('/saved');
    await expect(savedTrips(page)).toHaveAccessibleName(/Tomorrow, 08:04 to 08:34.*repeats Mon–Fri/);
    await expect(savedTrips(page)).not.toContainText('Timetable changed');
  });
});

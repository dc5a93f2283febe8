import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { cancelled, delayed } from '@perron/dev/feeds/live-message';
import { at } from '@perron/dev/testing/test-day';
import { pushesSettled } from '@perron/dev/testing/traveller';
import { savedTrips as tripRows } from '@perron/server/saved-trips/tables';
import { expect, test } from './support/fixtures';
import { button } from './support/planner';
import { pushBanner, savedTrips, saveTrip, signIn } from './support/saving';

const EMAIL = 'ada@example.com';

test.use({
  serverOptions: {
    timetable: new GtfsFeed()
      .trip('IC215', 'Alder/4 08:00, Birch/1 08:19-08:20, Harbour/2 08:40')
      .trip('IC217', 'Alder/5 08:30, Birch/1 08:49-08:50, Harbour/2 09:10')
      .trip('S31', 'Harbour/2 17:10, Alder/3 17:55')
      .zip(),
  },
});

const tripsOn = (server) => expect.poll(() => server.context.db.$count(tripRows));

async function watchMorningTrain(app, server) {
  await app.open();
  await signIn(app, server, EMAIL);
  const registered = app.page.waitForResponse('**/v1/me/push-token');
  await saveTrip(app, 'Alder', 'Harbour', at('07:55'));
  await registered;
  await tripsOn(server).toBe(1);
}

async function swipeAway(page, card) {
  const { x, y, width, height } = await card.boundingBox();
  await page.mouse.move(x + width - 20, y + height - 10);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height - 10, { steps: 10 });
  await page.mouse.up();
}

test('acceptance 5: a trip saved signed out is in Saved, also after a restart', async ({ app, page }) => {
  await app.open('/saved');
  await expect(page.getByText('No saved trips yet')).toBeVisible();
  await app.look('saved-empty');

  await saveTrip(app, 'Alder', 'Harbour', at('07:55'));
  await expect(savedTrips(page)).toHaveAccessibleName(/^Alder to Harbour, Today, 08:00 to 08:40/);

  await app.open();
  await app.tab('Saved');
  await expect(savedTrips(page)).toHaveAccessibleName(/^Alder to Harbour, Today, 08:00 to 08:40/);
  await app.look('saved-signed-out');
  await page.getByRole('switch', { name: 'Sign in for alerts' }).click();
  await expect(page.getByLabel('Email address')).toBeFocused();
});

test('acceptance 6: a delay of 6 minutes is pushed once, and 7 minutes is not', async ({
  app,
  page,
  server,
}) => {
  await watchMorningTrain(app, server);
  await server.publish(delayed('IC215', 6));
  await expect(pushBanner(page)).toContainText('6 min');
  await expect(savedTrips(page)).toContainText('Delayed by 6 min');
  await expect(page.getByText(/^Checked 07:0\d$/)).toBeVisible();
  await app.look('saved-push');

  await server.publish(delayed('IC215', 7));
  await pushesSettled(server);
  expect(server.pushes.sent).toHaveLength(1);

  await pushBanner(page).getByRole('button').first().click();
  await expect(page.getByRole('group', { name: /^08:07 to 08:47, 7 minutes late/ })).toBeVisible();
  await app.look('saved-trip');
});

test('acceptance 8: offline, trips are readable, planning says why not, and a delete waits', async ({
  app,
  page,
  server,
}) => {
  await watchMorningTrain(app, server);
  await saveTrip(app, 'Harbour', 'Alder', at('17:00'));
  await expect(page.getByText('Watching from 15:10')).toBeVisible();

  await app.setOffline(true);
  await app.open();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(button(page, 'Plan')).toBeDisabled();
  await app.tab('Saved');
  await expect(page.getByRole('alert').filter({ hasText: /Offline · Last updated 07:0\d/ })).toBeVisible();
  await expect(savedTrips(page)).toHaveCount(2);

  await swipeAway(page, savedTrips(page).first());
  await expect(button(page, 'Undo')).toBeVisible();
  await expect(savedTrips(page)).toHaveAccessibleName(/^Harbour to Alder/);
  await app.look('saved-offline');
  await app.open('/saved');
  await expect(savedTrips(page)).toHaveCount(1);
  await tripsOn(server).toBe(2);

  await app.setOffline(false);
  await tripsOn(server).toBe(1);
  await expect(savedTrips(page)).toHaveAccessibleName(/^Harbour to Alder/);
});

test('acceptance 12: a deleted account has no trips and gets no more pushes', async ({
  app,
  page,
  server,
}) => {
  await watchMorningTrain(app, server);
  await app.tab('Account');
  await app.look('account');
  await button(page, 'Delete account').click();
  await expect(page.getByRole('switch', { name: 'Also wipe this device' })).not.toBeChecked();
  await app.look('account-delete');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await app.look('account-signed-out');
  await tripsOn(server).toBe(0);

  await server.publish(cancelled('IC215'));
  await pushesSettled(server);
  expect(server.pushes.sent).toEqual([]);
  await app.open('/saved');
  await expect(savedTrips(page)).toHaveAccessibleName(/Cancelled.*On this device/);
});

test('a push tapped from a cold start opens its trip, with the Planner behind it', async ({
  app,
  page,
  server,
}) => {
  await watchMorningTrain(app, server);
  await page.goto('about:blank');
  await server.publish(cancelled('IC215'));
  await expect.poll(() => server.pushes.sent).toHaveLength(1);

  await app.open(`/?${new URLSearchParams({ 'tapped-push': JSON.stringify(server.pushes.sent[0].data) })}`);
  const boarding = button(page, /^IC 217 to Harbour: Leave Alder at 08:30/);
  await expect(boarding).toBeVisible();
  await app.look('way-out-cancelled');
  await boarding.click();
  await expect(page).toHaveURL(/station\/Alder/);
  await button(page, 'Back').click();
  await expect(boarding).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^On the way to Harbour, Cancelled, Take the 08:30 instead/)).toBeVisible();
  await app.look('on-the-way-cancelled');
});

test('signing in explains a wrong code, and sends a new one', async ({ app, page, server }) => {
  await app.open('/account');
  await button(page, 'Sign in').click();
  await page.getByLabel('Email address').fill(EMAIL);
  await app.look('sign-in');
  await page.keyboard.press('Enter');

  const code = page.getByLabel('Six-digit code');
  await expect(code).toBeFocused();
  await code.fill(server.inbox.codeFor(EMAIL).replace(/\d/, (digit) => String(9 - digit)));
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await app.look('sign-in-wrong-code');
  await button(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await code.fill(server.inbox.codeFor(EMAIL));
  await expect(page.getByText('Signed in as')).toBeVisible();
});

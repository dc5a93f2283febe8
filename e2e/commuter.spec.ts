import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { alert, cancelled, delayed } from '@perron/dev/feeds/live-message';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { pushesSettled } from '@perron/dev/testing/traveller';
import { shiftDay } from '@perron/domain/time';
import { expect, test } from './support/fixtures';
import { button } from './support/planner';
import { pushBanner, repeatTrip, savedTrips, saveTrip, signIn, tapPush } from './support/saving';

const [EVE, NEXT_DAY] = [shiftDay(TEST_DAY, -1), shiftDay(TEST_DAY, 1)];

test.use({
  serverOptions: {
    now: at('18:00', EVE),
    timetable: new GtfsFeed()
      .trip('IC215', 'Alder/4 08:00, Elm/1 08:12, Birch/1 08:26')
      .trip('IC217', 'Alder/4 08:30, Elm/1 08:42, Birch/1 08:56')
      .trip('S31', 'Birch/2 08:33, Harbour/3 09:00')
      .trip('S33', 'Birch/2 09:03, Harbour/3 09:30')
      .trip('S91', 'Harbour/3 22:10, Birch/2 22:40')
      .trip('S93', 'Harbour/3 22:40, Birch/2 23:10')
      .zip(),
  },
});

test("a commuter's bad morning", async ({ app, page, server }) => {
  test.slow();
  const onTheWay = button(page, /^On the way to Harbour/);

  await test.step('saves the trip for every working day', async () => {
    await saveTrip(app, 'Alder', 'Harbour', at('07:55'));
    await repeatTrip(page);
    await signIn(app, server, 'ada@example.com');
    await app.tab('Saved');
    await expect(savedTrips(page)).toHaveAccessibleName(/Tomorrow, 08:00 to 09:00.*repeats Mon–Fri/);
    await expect(page.getByText('Watching from 06:00')).toBeVisible();
  });

  await test.step('is warned of works the evening before', async () => {
    const works = { title: 'Track renewal at Elm', cause: 'MAINTENANCE', about: [{ stopId: 'Elm' }] };
    await server.publish(alert({ ...works, start: at('05:00'), end: at('12:00') }));
    await app.setTime(at('19:05', EVE));
    await expect(pushBanner(page)).toContainText(/works/i);
    await expect(savedTrips(page)).toContainText('Planned works');
    await button(page, 'Dismiss').click();
    await app.look('commuter-works');
  });

  await test.step('sees a tight change with its fallback, also in a tunnel', async () => {
    await app.setTime(at('07:50'));
    await server.publish(delayed('IC215', 5, TEST_DAY));
    await expect(pushBanner(page)).toContainText('5 min');
    await tapPush(page);
    await expect(page.getByText('If you miss it: 09:03, 30 min later').last()).toBeVisible();
    await app.look('commuter-tight');

    await app.setOffline(true);
    await app.setTime(at('08:14'));
    await app.open();
    await expect(onTheWay).toHaveAccessibleName(/Get off in 17 min, Next stop: Elm.*If you miss it: 09:03/);
    await app.look('commuter-tunnel');
    const listening = page.waitForResponse('**/dev/pushes');
    await app.setOffline(false);
    await listening;
  });

  await test.step('misses the change, and swaps for today only', async () => {
    await server.publish(delayed('IC215', 12, TEST_DAY));
    await expect(pushBanner(page)).toContainText(/miss your change at Birch.*09:03.*09:30/);
    await tapPush(page);
    await expect(page.getByText('Arrives 30 min later')).toBeVisible();
    await app.look('commuter-missed');
    await button(page, 'Save for this day only').click();
    await expect(page.getByRole('group', { name: /^08:12 to 09:30/ })).toBeVisible();

    await button(page, 'Back').click();
    await expect(onTheWay).toHaveAccessibleName(/Leave Birch at 09:03, platform 2/);
    await app.tab('Saved');
    await expect(savedTrips(page).first()).toHaveAccessibleName(/Today, 08:12 to 09:30/);
    await expect(savedTrips(page).last()).toHaveAccessibleName(/Tomorrow, 08:00 to 09:00.*repeats Mon–Fri/);
    await app.look('commuter-swapped');
    await pushesSettled(server);
  });

  await test.step('is watched again the next day', async () => {
    await app.setTime(at('07:30', NEXT_DAY));
    await server.publish(delayed('IC215', 5, NEXT_DAY));
    await expect(pushBanner(page)).toContainText('5 min');
    await button(page, 'Dismiss').click();
    await expect(savedTrips(page).first()).toHaveAccessibleName(
      /Today, 08:05 to 09:00, Delayed by 5 min.*repeats/,
    );
    await button(page, /^Trip settings/)
      .first()
      .click();
    await page.getByRole('checkbox', { name: 'Skip Tomorrow' }).click();
    await app.look('trip-settings');
  });

  const reasons = server.pushes.sent.map(({ data }) => data.reason);
  expect(reasons).toEqual(['works', 'delay', 'missed_change', 'delay']);
});

test("a late commuter is warned of tomorrow while today's ride is still ahead", async ({
  app,
  page,
  server,
}) => {
  await app.setTime(at('18:00'));
  await saveTrip(app, 'Harbour', 'Birch', at('22:00'));
  await repeatTrip(page);
  await signIn(app, server, 'ada@example.com');
  await app.tab('Saved');

  await server.publish(cancelled('S91', NEXT_DAY));
  await app.setTime(at('19:05'));
  await expect(pushBanner(page)).toContainText(/Thu 11 Jun.*22:10 to Birch is cancelled/);
  await expect(savedTrips(page)).toHaveAccessibleName(/Today, 22:10 to 22:40.*Tomorrow · S 91 is cancelled/);
  await app.look('commuter-tomorrow');

  await tapPush(page);
  await expect(button(page, 'Other options')).toBeVisible();
  await app.look('commuter-tomorrow-detail');
  await button(page, 'Other options').click();
  await expect(button(page, /^22:10 to 22:40, cancelled/).first()).toBeVisible();
  await expect(button(page, /^22:40 to 23:10/).first()).toBeVisible();
});

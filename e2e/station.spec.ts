import { at } from '@perron/dev/testing/test-day';
import { expect, test } from './support/fixtures';
import { addShop, signInToPanel } from './support/panel';
import { button } from './support/planner';

const NAME = '<b>Koffie</b> &amp; <img src=x onerror=alert(1)>';

test('acceptance 10: a shop added in the panel shows as typed, open or closed by the station’s clock', async ({
  app,
  browser,
  page,
  server,
}) => {
  const panel = await browser.newPage({ viewport: { width: 1280, height: 900 } });
  await signInToPanel(panel, server);
  await addShop(panel, {
    station: 'Utrecht Centraal',
    name: NAME,
    category: 'Coffee',
    hours: [
      { day: 1, open: '07:00', close: '21:00' },
      { day: 3, open: '06:30', close: '21:00' },
    ],
  });
  await panel.close();

  // It is Wednesday 07:00 at the station, and 01:00 on the phone.
  await app.open('/station/UT');
  await expect(page.getByText(NAME)).toBeVisible();
  await expect(page.getByText('No information yet')).toBeVisible();
  await app.look('station');
  await button(page, `${NAME}, Coffee, Open now · until 21:00.`).click();
  await expect(page.getByRole('group', { name: 'Today, Wednesday, 06:30 – 21:00.' })).toBeVisible();

  await app.setTime(at('21:00'));
  await page.clock.fastForward(15_000);
  await expect(page.getByText('Closed · opens Mon 07:00')).toBeVisible();
  await page.getByText('Sunday').scrollIntoViewIfNeeded();
  await app.look('station-hours');
});

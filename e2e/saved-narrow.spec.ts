import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { cancelled, runUpdate } from '@perron/dev/feeds/live-message';
import { at } from '@perron/dev/testing/test-day';
import { plannedJourney, signedInPhone } from '@perron/dev/testing/traveller';
import { expect, test } from './support/fixtures';
import { cutFigures, doubleText } from './support/large-text';
import { button } from './support/planner';
import { savedTrips } from './support/saving';

const EMAIL = 'annemarie.van.den.heuvel-jansen@spoorwegen.example';
const VIEWPORT = { width: 320, height: 900 };

test.use({
  locale: 'nl-NL',
  viewport: VIEWPORT,
  serverOptions: {
    now: at('07:50'),
    timetable: new GtfsFeed()
      .station('A', { stop_name: 'Alcobendas-San Sebastián de los Reyes' })
      .station('B', { stop_name: 'Steinach(b Rothenburg ob der Tauber)' })
      .station('C', { stop_name: 'Aéroport Charles de Gaulle 2 TGV' })
      .platform('A/14b')
      .trip('IC215', 'A/11a 08:00, B/12 08:26')
      .trip('S31', 'B/2 08:33, C/3 09:00')
      .trip('S33', 'B/2 09:03, C/3 09:30')
      .trip('S35', 'B/2 09:33, C/3 10:00')
      .zip(),
  },
});

test('in Dutch on a 320-point screen, no time or platform is cut, even at 200% text', async ({
  app,
  page,
  server,
}) => {
  test.slow();
  const otherPhone = await signedInPhone(server, { email: EMAIL });
  await otherPhone.save(await plannedJourney(server, 'IC215 S31', server.query('A', 'C')), {
    repeatDays: [1, 3, 5],
  });
  const broken = await otherPhone.save(await plannedJourney(server, 'S33', server.query('B', 'C')));
  const lateAndMoved = runUpdate({
    tripId: 'IC215',
    calls: [{ sequence: 1, delayMin: 5, assignedStopId: 'A/14b' }],
  });
  await server.publish(lateAndMoved, cancelled('S33'));

  await app.open('/account');
  await button(page, 'Inloggen').click();
  await page.getByLabel('E-mailadres').fill(EMAIL);
  await button(page, 'Stuur code').click();
  await page.getByLabel('Code van zes cijfers').waitFor();
  await page.getByLabel('Code van zes cijfers').fill(server.inbox.codeFor(EMAIL));
  await button(page, 'Sta meldingen toe').waitFor();
  await app.look('account-narrow');
  await button(page, 'Sta meldingen toe').click();

  await app.tab('Bewaard');
  await button(page, /^Reisinstellingen/)
    .first()
    .click();
  await page.getByRole('switch', { name: 'Pauzeer voor vakantie' }).click();
  await page.getByRole('combobox', { name: 'Datum' }).selectOption('2026-06-28');
  await expect(page.getByText(/^Volgende: ma.* 29 jun/)).toBeVisible();
  await app.look('trip-settings-narrow');
  await page.getByRole('switch', { name: 'Pauzeer voor vakantie' }).click();

  for (const [name, path, ready] of [
    ['saved', '/saved', savedTrips(page).filter({ hasText: '5 min vertraging' })],
    ['on-the-way', '/', button(page, /^Onderweg naar .*Als je hem mist/)],
    ['way-out', `/saved-trip/${broken}`, button(page, 'Bewaar deze reis')],
  ]) {
    await page.setViewportSize(VIEWPORT);
    await app.open(path);
    await ready.waitFor();
    await app.look(`${name}-narrow`);
    // A browser reports no text scale, so a still narrower window calls up the layout for large text.
    await page.setViewportSize({ ...VIEWPORT, width: 296 });
    await doubleText(page);
    expect(await cutFigures(page)).toEqual([]);
    await app.look(`${name}-large-text`);
  }
});

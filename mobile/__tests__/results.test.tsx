import { NO_ANSWER } from '@perron/dev-mobile/backend/memory-backend';
import { changingJourney, journeyOf, lateJourney, ride } from '@perron/dev-mobile/backend/sample-journeys';
import { at, STATIONS } from '@perron/dev-mobile/backend/sample-network';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { button, page, press, renderResults, spokenOptions } from './support/planning';
import { pass, setOnline } from './support/render-app';

const { alder, harbour } = STATIONS;
const TOMORROW = '2027-05-12';
const direct = (dep, arr, more, journey) =>
  journeyOf([ride('IC 1', alder, dep, harbour, arr, more)], journey);
const departures = () => spokenOptions().map((spoken) => spoken.slice(0, 5));

test('each option is spoken as a sentence, and their number is announced', async () => {
  await renderResults(() => page([lateJourney(), changingJourney()]));
  await pass(1000);
  expect(spokenOptions()).toEqual([
    '08:07 to 08:47, 7 minutes late, 40 minutes, Direct, IC 215, platform 6 instead of 4. Leaves in 12 min.',
    '08:11 to 09:10, no live data, 59 minutes, 1 transfer, S 31, S 44. Leaves in 16 min.',
  ]);
  expect(screen.getByText('08:00')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('2 journeys found', {
    queue: true,
  });
});

test.each([
  [1, 'On time', '08:00'],
  [2, '+2', '08:02'],
  [7, '+7', '08:07'],
])('a delay of %i minutes shows as "%s"', async (delayMin, tag, time) => {
  await renderResults(() => page([lateJourney(delayMin)]));
  expect(await screen.findByText(tag)).toBeOnTheScreen();
  expect(departures()).toEqual([time]);
});

test('marks cancellations, and tight and missed changes', async () => {
  const withChange = (minutes, state) => ({
    ...changingJourney(),
    id: state,
    changes: [{ stationId: 'birch', minutes, neededMin: 3, state }],
  });
  await renderResults(() =>
    page([
      direct('08:00', '08:30', { cancelled: true }, { status: 'cancelled' }),
      withChange(2, 'tight'),
      withChange(-4, 'missed'),
    ]),
  );
  for (const text of [
    'Cancelled',
    'Only 2 min to change at Birch',
    'Missed change',
    'The change at Birch is missed by 4 min',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a new day gets a divider, and an arrival on it "+1"', async () => {
  const overnight = direct('23:40', '00:20', { plannedArr: at('00:20', TOMORROW) });
  const morning = direct('06:00', '06:40', {
    plannedDep: at('06:00', TOMORROW),
    plannedArr: at('06:40', TOMORROW),
  });
  const { backend } = await renderResults(() => page([overnight, morning]));
  expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  expect(screen.getByText('+1')).toBeOnTheScreen();
  expect(spokenOptions()[0]).toContain('23:40 to 00:20, the next day');
  expect(screen.queryByText(/leaves on a later day/)).toBeNull();

  backend.on('POST /v1/journeys', () => page([morning]));
  await pass(31_000);
  expect(screen.getByText('The first journey leaves on a later day: Tomorrow 06:00.')).toBeOnTheScreen();
});

test('Earlier and Later add pages, and show an option that comes twice once', async () => {
  const [seven, eight, nine, ten] = ['07', '08', '09', '10'].map((hour) =>
    direct(`${hour}:00`, `${hour}:30`),
  );
  const pages = {
    first: page([eight, ten], { earlier: 'before', later: 'after' }),
    before: page([seven], { later: 'first' }),
    after: page([nine, ten], { earlier: 'first', later: 'more' }),
  };
  await renderResults(({ body }) => pages[body.cursor ?? 'first'] ?? NO_ANSWER);
  await press('Later');
  await press('Earlier');
  expect(departures()).toEqual(['07:00', '08:00', '09:00', '10:00']);
  expect(screen.getByText('No earlier journeys')).toBeOnTheScreen();

  await press('Later');
  expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();
  expect(departures()).toHaveLength(4);
});

test('a refresh keeps the list after Earlier has found nothing', async () => {
  await renderResults(({ body }) =>
    body.cursor
      ? page([], { notices: [{ code: 'no_service' }] })
      : page([lateJourney()], { earlier: 'before' }),
  );
  await press('Earlier');
  await pass(61_000);
  expect(departures()).toEqual(['08:07']);
});

test('offers Retry after 10 seconds without an answer', async () => {
  const { backend } = await renderResults(() => new Promise(() => undefined));
  await pass(9500);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  await pass(600);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  backend.on('POST /v1/journeys', () => page([lateJourney()]));
  await press('Retry');
  expect(departures()).toEqual(['08:07']);
});

test('keeps its options, with their age, when a refresh fails or the phone goes offline', async () => {
  const { backend } = await renderResults(() => page([lateJourney()], { earlier: 'before', later: 'after' }));
  await screen.findByText('+7');
  backend.on('POST /v1/journeys', () => NO_ANSWER);
  await pass(31_000);
  expect(screen.getByText('Could not refresh · Last updated 07:55')).toBeOnTheScreen();
  await setOnline(false);
  expect(screen.getByText('Offline · Last updated 07:55')).toBeOnTheScreen();
  expect(departures()).toEqual(['08:07']);
  expect(button('Earlier')).toBeDisabled();
  expect(button('Later')).toBeDisabled();
});

test.each([
  [{ code: 'no_service' }, /No trains connect these places/],
  [{ code: 'timetable_ends', date: '2027-12-11' }, /only known up to and including Sat 11 Dec/],
])('with no options it says why: %j', async (notice, reason) => {
  await renderResults(() => page([], { notices: [notice] }));
  expect(await screen.findByRole('heading', { name: 'No journeys found' })).toBeOnTheScreen();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('names the option that is why nothing was found, and plans again without it', async () => {
  const blocked = page([], { notices: [{ code: 'no_service', blockedBy: ['maxTransfers'] }] });
  await renderResults(({ body }) => (body.options.maxTransfers === 0 ? blocked : page([changingJourney()])), {
    options: { maxTransfers: 0, bike: true },
  });
  expect(
    await screen.findByText('There are journeys without this search option: Direct only.'),
  ).toBeOnTheScreen();
  await press('Change options');
  await press('Any', 'radio');
  await press('Done');
  expect(spokenOptions()).toEqual([expect.stringContaining('Bikes: unknown.')]);
});

test('suggests another mode where the walk is over 2 km', async () => {
  const notice = {
    code: 'walk_too_far',
    end: 'to',
    stationId: 'harbour',
    stationName: 'Harbour',
    distanceM: 7228,
  };
  await renderResults(() => page([lateJourney()], { notices: [notice] }), {
    to: { type: 'address', label: 'The Lighthouse', lat: 52.35, lon: 5.2 },
  });
  const advice = 'Times stop at Harbour, 7.2 km from The Lighthouse. Take a bike, bus or taxi from there.';
  expect(await screen.findByText(advice)).toBeOnTheScreen();
  await press(/^08:07/);
  expect(button('Share')).toBeOnTheScreen();
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

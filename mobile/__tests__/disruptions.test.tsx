import { NO_ANSWER } from '@perron/dev-mobile/backend/memory-backend';
import { backendWithBoards, disruption, FRESH } from '@perron/dev-mobile/backend/sample-boards';
import { lateJourney } from '@perron/dev-mobile/backend/sample-journeys';
import { at } from '@perron/dev-mobile/backend/sample-network';
import { screen } from '@testing-library/react-native';
import { button, press } from './support/planning';
import { pass, renderApp } from './support/render-app';
import { flip, storeTrip } from './support/saving';

const ALL_CLEAR = 'No disruptions right now';
const WEEKEND = { kind: 'planned_work', start: at('01:00', '2027-05-15'), end: at('05:00', '2027-05-17') };

const listOf = (...disruptions) => ({ ...FRESH, disruptions });
const renderWith = (answer, url = '/disruptions') =>
  renderApp(url, { backend: backendWithBoards().on('GET /v1/disruptions', () => answer) });
const spokenCards = () => screen.queryAllByRole('group').map(({ props }) => props['aria-label']);

test('a card reads route, period, cause, advice and alternative transport, and leads to its stations', async () => {
  const { pathname } = await renderWith(
    listOf(
      disruption('Signal fault', ['alder', 'birch'], {
        route: 'Alder – Birch',
        end: at('16:00', '2028-05-11'),
        cause: 'Lightning',
        advice: 'Travel via <b>Elm</b>.',
        alternativeTransport: 'Buses',
      }),
    ),
  );
  expect(spokenCards()).toEqual([
    'Disruption: Signal fault, Alder – Birch, Today 06:00 – Thu 11 May 2028 16:00, Cause: Lightning, Advice: Travel via <b>Elm</b>, Alternative transport: Buses.',
  ]);

  await press('Birch');
  expect(pathname()).toBe('/station/birch');
});

test('the filter keeps all along a saved trip, and marks only what also overlaps in time', async () => {
  await storeTrip(lateJourney());
  await renderWith(
    listOf(
      disruption('Storm', []),
      disruption('Cow on the line', ['elm']),
      disruption('New bridge', ['harbour'], WEEKEND),
      disruption('New lifts', ['birch'], { kind: 'planned_work' }),
    ),
  );
  expect(screen.getByRole('tab', { name: 'Current (3)' })).toBeOnTheScreen();
  await flip('My saved trips only');
  expect(screen.getByRole('tab', { name: 'Current (1)' })).toBeOnTheScreen();
  expect(screen.getByText('1 general notice is hidden')).toBeOnTheScreen();
  await press('Planned works (2)', 'tab');
  expect(spokenCards()).toEqual([
    'Affects your trip, Planned works: New lifts, Today 06:00, until further notice.',
    'Planned works: New bridge, Sat 15 May 01:00 – Mon 17 May 05:00.',
  ]);
});

test('a failed load is no all-clear, and shows no count', async () => {
  await renderWith(NO_ANSWER);
  await pass(2000);
  expect(button('Retry')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Current' })).toBeOnTheScreen();
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
});

test.each([
  ['a refresh fails', NO_ANSWER],
  ['the feed goes stale', { ...listOf(), live: { state: 'stale' } }],
])('the all-clear is withdrawn when %s', async (_, answer) => {
  const { backend } = await renderWith(listOf());
  expect(screen.getByText(ALL_CLEAR)).toBeOnTheScreen();
  backend.on('GET /v1/disruptions', () => answer);
  await pass(32_000);
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  expect(screen.getByText('Not known right now')).toBeOnTheScreen();
});

test('a station shows its own disruptions, and dates the works to come', async () => {
  await renderWith(
    listOf(
      disruption('Signal fault', ['alder']),
      disruption('Cow on the line', ['elm']),
      disruption('New bridge', ['alder'], { ...WEEKEND, mayNotRun: true }),
    ),
    '/station/alder',
  );
  expect(button('Disruption: Signal fault.')).toBeOnTheScreen();
  expect(button('Planned works · Sat 15 May 01:00: New bridge.')).toBeOnTheScreen();
});

import { NO_ANSWER } from '@perron/dev-mobile/backend/memory-backend';
import { backendWithBoards, departure, disruption, FRESH } from '@perron/dev-mobile/backend/sample-boards';
import { at, SAMPLE_DAY } from '@perron/dev-mobile/backend/sample-network';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { device } from './support/device';
import { button, press } from './support/planning';
import { pass, renderApp } from './support/render-app';

const BOARD = 'GET /v1/stations/:id/departures';

function renderBoard(board?) {
  const backend = backendWithBoards();
  if (board) backend.on(BOARD, () => ({ ...FRESH, ...board }));
  return renderApp('/departures?station=alder', { backend });
}

const spokenRows = () =>
  screen.queryAllByRole('button', { name: /^\d\d:\d\d / }).map(({ props }) => props.accessibilityLabel);

test('each row is one sentence that says what has changed', async () => {
  await renderBoard({
    departures: [
      departure('08:03', 'S 31', 'Elm', { cancelled: true, platformPlanned: '1' }),
      departure('08:05', 'IC 217', 'Harbour', { expectedTime: at('08:06'), endsAt: 'Birch' }),
      departure('08:08', 'X 9', 'Elm', { kind: 'bus', extra: true, platformActual: 'B' }),
    ],
  });
  expect(spokenRows()).toEqual([
    '08:03 S 31 to Elm, cancelled.',
    '08:05 IC 217 to Harbour, on time, Ends at Birch.',
    '08:08 Bus X 9 to Elm, no live data, platform B, extra service.',
  ]);
  expect(screen.queryByText('New platform')).toBeNull();
});

test('coupled portions are one row, and a train that now ends here does not seem to leave', async () => {
  await renderBoard({
    departures: [
      departure('08:03', 'S 31', 'Elm', { tripId: 'front' }),
      departure('08:03', 'S 31', 'Elm', { tripId: 'rear' }),
      departure('08:05', 'IC 217', 'Harbour', { expectedTime: at('08:05'), endsAt: 'Alder' }),
    ],
  });
  expect(spokenRows()).toEqual([
    '08:03 S 31 to Elm, no live data.',
    '08:05 IC 217 to Harbour, cancelled, Ends here.',
  ]);
});

test('a train’s stops say how far it has come, and where its live times end', async () => {
  const call = (name, more) => ({ stationId: name.toLowerCase(), name, cancelled: false, ...more });
  const calls = [
    call('Elm', { plannedDep: at('07:40') }),
    call('Alder', { plannedDep: at('08:00'), expectedDep: at('08:07') }),
    call('Harbour', { plannedArr: at('08:40') }),
  ];
  const { backend } = await renderBoard();
  const trip = { ...departure('08:00', 'IC 215', 'Harbour'), calls: calls.slice(1), throughCalls: calls };
  backend.on('GET /v1/trips/:id', () => ({ ...FRESH, trip, disruptions: [] }));
  await press(/^08:00 IC 215/);
  expect(screen.getByText('Next stop: Alder')).toBeOnTheScreen();
  expect(button(/^Elm at 07:40.*Already passed/)).toBeOnTheScreen();
  expect(screen.getByText('No live data')).toBeOnTheScreen();
});

test('a destination is named in the app’s language', async () => {
  device.language = 'nl-NL';
  await renderBoard();
  expect(spokenRows()[0]).toMatch(/^08:00 IC 215 naar Haven/);
});

test('an empty board names the next departure and its day', async () => {
  await renderBoard({
    departures: [],
    next: departure('05:30', 'S 1', 'Elm', { plannedTime: at('05:30', '2027-05-12') }),
  });
  expect(screen.getByText('No departures in the next 2 hours')).toBeOnTheScreen();
  expect(screen.getByText('Next departure · Tomorrow')).toBeOnTheScreen();
  expect(spokenRows()).toEqual(['05:30 S 1 to Elm, no live data.']);
});

test('after a failed refresh the rows stay with their age, and none is on time, to eye or ear', async () => {
  const { backend } = await renderBoard();
  expect(screen.getByText('On time')).toBeOnTheScreen();
  backend.on(BOARD, () => NO_ANSWER);
  await pass(32_000);
  expect(screen.getByText('Could not refresh · Last updated 07:55')).toBeOnTheScreen();
  expect(screen.queryByText('On time')).toBeNull();
  expect(spokenRows()).toEqual([
    '08:00 IC 215 to Harbour, 7 minutes late, expected 08:07, platform 6 instead of 4, may be out of date.',
    '08:12 S 31 to Elm, platform 1, may be out of date.',
  ]);
});

test('on a slow network, yesterday’s board does not pass for today’s', async () => {
  const { backend, clock, restart } = await renderBoard();
  backend.on(BOARD, () => new Promise(() => {}));
  clock.set(at('07:55', '2027-05-12'));
  await restart('/departures');
  expect(screen.getByText('Last updated Yesterday 07:55 · refreshing')).toBeOnTheScreen();
  expect(screen.queryByText('On time')).toBeNull();
});

test('says so when the live feed is stale', async () => {
  await renderBoard({ departures: [departure('08:03', 'S 31', 'Elm')], live: { state: 'stale' } });
  expect(screen.getByText(/^Live data is unavailable/)).toBeOnTheScreen();
});

test('a disruption at the station stands above its trains, and lesser works do not', async () => {
  const disruptions = [
    disruption('Signal fault', ['alder']),
    disruption('New roof', ['alder'], { kind: 'planned_work' }),
  ];
  const backend = backendWithBoards().on('GET /v1/disruptions', () => ({ ...FRESH, disruptions }));
  await renderApp('/departures?station=alder', { backend });
  expect(button('Disruption: Signal fault.')).toBeOnTheScreen();
});

test('a home that is an address opens the board of its nearest station', async () => {
  const home = { type: 'address', label: '12 Quay Street', lat: 52.29, lon: 5.2 };
  await AsyncStorage.setItem('perron.favourites.v1', JSON.stringify({ home, stations: [] }));
  const { backend } = await renderBoard();
  await press('Home');
  expect(backend.requestsTo(BOARD).at(-1).params.id).toBe('harbour');
});

test('a row asks for its own run, and keeps its title when the stops fail to load', async () => {
  const run = { tripId: 'a/b: 100%', startTime: '08:00:00' };
  const { backend } = await renderBoard({ departures: [departure('08:00', 'IC 215', 'Harbour', run)] });
  await press(/^08:00 IC 215/);
  expect(backend.requestsTo('GET /v1/trips/:id')[0]).toMatchObject({
    call: `GET /v1/trips/${encodeURIComponent(run.tripId)}`,
    params: { date: SAMPLE_DAY, startTime: run.startTime },
  });
  expect(screen.getByRole('heading', { name: 'IC 215 to Harbour' })).toBeOnTheScreen();
  expect(button('Retry')).toBeOnTheScreen();
});

import { refusal } from '@perron/dev-mobile/backend/memory-backend';
import { changingJourney, journeyOf, lateJourney, ride } from '@perron/dev-mobile/backend/sample-journeys';
import { at, STATIONS } from '@perron/dev-mobile/backend/sample-network';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Share } from 'react-native';
import { button, page, press, renderResults } from './support/planning';
import { pass, setOnline } from './support/render-app';

const { alder, birch, harbour } = STATIONS;
const BOARDING = 'Leave Alder at 08:00, 7 minutes late, expected 08:07, platform 6 instead of 4.';

async function renderJourney(journey, query) {
  const app = await renderResults(() => page([journey]), query);
  await press(/^\d\d:\d\d to/);
  return app;
}

const lastSearch = ({ backend }) => backend.requestsTo('POST /v1/journeys').at(-1).body;

async function sharedText() {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share');
  return share.mock.lastCall[0].message;
}

test('shows a ride with its train, platforms and stops, and a stop opens its station', async () => {
  const app = await renderJourney(lateJourney());
  expect(screen.getByText('IC 215 to Harbour')).toBeOnTheScreen();
  expect(button(BOARDING)).toBeOnTheScreen();
  expect(button('Arrive at Harbour at 08:40, 7 minutes late, expected 08:47, platform 2.')).toBeOnTheScreen();
  expect(screen.queryByText('Birch')).toBeNull();
  await press('1 stop');
  await press('Birch at 08:20, 7 minutes late, expected 08:27.');
  expect(app.pathname()).toBe('/station/birch');
});

test('shows a change with its minutes, and rides without live data as such', async () => {
  await renderJourney(changingJourney());
  expect(screen.getByRole('group', { name: '6 min to change at Birch.' })).toBeOnTheScreen();
  expect(screen.getAllByText('No live data')).toHaveLength(3);
  expect(screen.queryByText('On time')).toBeNull();
});

test('staying seated is drawn as one ride, which allows bikes only if each part does', async () => {
  const legs = [
    ride('IC 1', alder, '08:05', birch, '08:20', { bike: 'yes' }),
    ride('S 2', birch, '08:22', harbour, '08:50', { staySeated: true }),
  ];
  await renderJourney(journeyOf(legs), { options: { bike: true } });
  expect(screen.getAllByRole('button', { name: /^Leave / })).toHaveLength(1);
  expect(screen.getByText('Stay on board: it continues as S 2')).toBeOnTheScreen();
  expect(screen.queryByText(/to change/)).toBeNull();
  expect(screen.getByText('Bikes: unknown')).toBeOnTheScreen();
});

test('a step-free search shows yes or unknown at every train and station', async () => {
  await renderJourney(journeyOf([ride('IC 1', alder, '08:05', harbour, '08:50', { stepFree: 'yes' })]), {
    options: { stepFree: true },
  });
  expect(screen.getAllByText(/^Step-free:/).map(({ props }) => props.children)).toEqual([
    'Step-free: yes',
    'Step-free: yes',
    'Step-free: unknown',
  ]);
});

test('keeps itself up to date, announces only what changed, and leaves the stops unfolded', async () => {
  const { backend } = await renderJourney(lateJourney());
  await press('1 stop');
  await pass(1000);
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  await pass(30_000);
  expect(announce).not.toHaveBeenCalled();

  const moved = lateJourney();
  moved.legs[0].platformActual = '1';
  backend.on('POST /v1/journeys/refresh', () => page([moved]));
  await pass(30_000);
  expect(announce.mock.calls.map(([text]) => text)).toEqual([
    'IC 215: Leave Alder at 08:00, 7 minutes late, expected 08:07, platform 1 instead of 4.',
  ]);
  expect(button('1 stop')).toBeExpanded();
});

test('a cancelled ride offers another journey', async () => {
  const app = await renderJourney(
    journeyOf([ride('IC 1', alder, '08:05', harbour, '08:50', { cancelled: true })], { status: 'cancelled' }),
  );
  expect(screen.getByText('IC 1 is cancelled.')).toBeOnTheScreen();
  await press('Find another journey');
  expect(app.pathname()).toBe('/results');
  expect(lastSearch(app).dateTime).toBe(at('08:05'));
});

test('plans the return with the same options', async () => {
  const app = await renderJourney(lateJourney(), { options: { bike: true } });
  await press('Plan the return');
  await press('Plan');
  expect(lastSearch(app)).toMatchObject({
    from: { label: 'Harbour' },
    to: { label: 'Alder' },
    dateTime: at('11:00'),
    options: { bike: true },
  });
  await press('Back');
  expect(button(BOARDING)).toBeOnTheScreen();
});

test('shares as text', async () => {
  await renderJourney(lateJourney());
  expect((await sharedText()).split('\n')).toEqual([
    'Alder to Harbour',
    'Tue 11 May · 40 min · Direct',
    '',
    'IC 215 to Harbour',
    '08:00 Alder, expected 08:07, platform 6 instead of 4',
    '08:40 Harbour, expected 08:47, platform 2',
    '',
    expect.stringMatching(/^Live times in Perron: https?:\/\/\S+\/shared#\S+$/),
  ]);
});

describe('a shared link', () => {
  async function share() {
    const app = await renderJourney(lateJourney());
    // The server's page hands what follows the # to the app.
    const link = `/journey?${(await sharedText()).split('/shared#')[1]}`;
    await pass(3000);
    return { app, link };
  }

  async function openOnAnotherPhone(answer) {
    const { app, link } = await share();
    await AsyncStorage.clear();
    app.backend.on('POST /v1/journeys', () => answer);
    return app.restart(link);
  }

  test('opens the journey on a first start, with the Planner behind it', async () => {
    const app = await openOnAnotherPhone(page([changingJourney(), lateJourney()]));
    expect(await screen.findByRole('button', { name: BOARDING })).toBeOnTheScreen();
    await press('Back');
    expect(app.pathname()).toBe('/');
  });

  test('finds the same trains under other ids', async () => {
    await openOnAnotherPhone(page([changingJourney(), { ...lateJourney(), id: 'renumbered' }]));
    expect(await screen.findByRole('button', { name: BOARDING })).toBeOnTheScreen();
  });

  test.each([
    ['No longer offered', page([changingJourney()])],
    ['This journey is over', refusal('date_out_of_range')],
  ])('never shows another journey in its place: %s', async (name, answer) => {
    await openOnAnotherPhone(answer);
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    expect(button('Find another journey')).toBeOnTheScreen();
  });

  test('opens offline on a phone that has seen the journey', async () => {
    const { app, link } = await share();
    await setOnline(false);
    await app.restart(link);
    expect(button(BOARDING)).toBeOnTheScreen();
    expect(screen.getByText('Offline · Last updated 07:55')).toBeOnTheScreen();
  });
});

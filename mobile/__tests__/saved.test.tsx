import { NO_ANSWER, refusal } from '@perron/dev-mobile/backend/memory-backend';
import { sampleBackend } from '@perron/dev-mobile/backend/sample-backend';
import { changingJourney, journeyOf, lateJourney, ride } from '@perron/dev-mobile/backend/sample-journeys';
import { at, STATIONS } from '@perron/dev-mobile/backend/sample-network';
import { standInPush } from '@perron/dev-mobile/push';
import { SettableClock } from '@perron/dev/stand-ins/clock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { device } from './support/device';
import { press } from './support/planning';
import { pass, renderApp, setOnline } from './support/render-app';
import { ADDRESS, flip, renderWithAccounts, saveFirstOption, storeTrip, tripCards } from './support/saving';

const { alder, harbour } = STATIONS;
const card = () => tripCards()[0];

test('a trip saved signed out follows its train, asks for nothing, and is there after a restart offline', async () => {
  const app = await renderApp('/', { backend: sampleBackend({ delaysMin: [0, 0, 6, 7] }) });
  await saveFirstOption();
  expect(app.pathname()).toBe('/saved');
  expect(card()).toHaveAccessibleName(/Delayed by 6 min/);
  expect(screen.getByRole('switch', { name: 'Sign in for alerts' })).not.toBeChecked();
  expect(app.push.prompts()).toBe(0);

  await pass(30_000);
  device.online = false;
  await app.restart('/saved');
  expect(card()).toHaveAccessibleName(
    'Alder to Harbour, Today, 08:07 to 08:47, Delayed by 7 min, platform 6 instead of 4, Direct, On this device.',
  );
  expect(screen.getByText('Offline · Last updated 07:55')).toBeOnTheScreen();
});

test('the first save with alerts asks once, registers the phone, and shows that the trip is watched', async () => {
  const app = await renderWithAccounts('/', { clock: new SettableClock(at('05:00')) });
  await app.signIn();
  expect(app.push.prompts()).toBe(0);
  await saveFirstOption();
  expect(await screen.findByText('Watching from 06:00')).toBeOnTheScreen();
  expect(app.push.prompts()).toBe(1);
  expect(app.backend.requestsTo('PUT /v1/me/push-token')).toMatchObject([
    { body: { token: await app.push.currentToken(), platform: 'ios', locale: 'en' } },
  ]);

  act(() => app.push.emit({ event: 'token', token: 'rotated' }));
  await flip('Alerts');
  expect(app.backend.requestsTo('PUT /v1/me/push-token').at(-1).body.token).toBe('rotated');
  expect(app.accounts.tripsOf(ADDRESS)).toMatchObject([{ notify: false }]);
});

test('with notifications denied, the switch points to the system settings', async () => {
  await storeTrip(lateJourney());
  const app = await renderWithAccounts('/', { push: standInPush('denied') });
  await app.signIn();
  await press('Saved', 'tab');
  expect(screen.getByRole('switch', { name: 'Enable in system settings' })).not.toBeChecked();
  expect(app.accounts.tripsOf(ADDRESS)).toHaveLength(1);
});

test('a screen reader deletes a trip, and Undo brings it back into the account', async () => {
  await storeTrip(lateJourney(), { repeatDays: [2, 4] });
  const app = await renderWithAccounts('/');
  await app.signIn();
  await press('Saved', 'tab');
  fireEvent(card(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pass(50);
  expect(app.accounts.tripsOf(ADDRESS)).toEqual([]);

  await press('Undo');
  expect(card()).toHaveAccessibleName(/repeats Tue, Thu\.$/);
  expect(app.accounts.tripsOf(ADDRESS)).toMatchObject([{ repeatDays: [2, 4] }]);
});

test('a save that does not get through waits and is tried again; a refused one says why', async () => {
  const app = await renderWithAccounts('/');
  await app.signIn();
  app.backend.on('PUT /v1/saved-trips/:id', () => NO_ANSWER);
  await saveFirstOption();
  expect(card()).toHaveAccessibleName(/Waiting to sync/);

  app.backend.on('PUT /v1/saved-trips/:id', () => refusal('saved_trip_limit'));
  await pass(11_000);
  expect(card()).toHaveAccessibleName(/already holds 50 trips, On this device/);
});

test('the 51st trip is refused with the reason', async () => {
  for (let count = 0; count < 50; count++) await storeTrip(changingJourney());
  const app = await renderApp('/account');
  await saveFirstOption();
  expect(screen.getByText('You can keep up to 50 trips. Delete one to make room.')).toBeOnTheScreen();
  expect(app.pathname()).toBe('/journey');
});

test('damaged storage is reported above the trips that can be read', async () => {
  await AsyncStorage.setItem(`perron.saved-trip.v1.${await storeTrip(changingJourney())}`, '{"id');
  await storeTrip(lateJourney());
  await renderApp('/saved');
  expect(tripCards()).toHaveLength(1);
  await press('Remove the unreadable ones');
  expect(screen.queryByText(/Not all saved trips/)).toBeNull();
});

test('a retimed train shows at once', async () => {
  const timetableChange = { kind: 'retimed', formerDep: at('08:00'), formerArr: at('08:40') };
  await storeTrip(journeyOf([ride('IC 215', alder, '08:04', harbour, '08:44', { timetableChange })]));
  await renderApp('/saved');
  expect(card()).toHaveAccessibleName(/Timetable changed: IC 215 leaves at 08:04 instead of 08:00/);
});

test('signed out and offline, a trip repeats, skips a day, pauses, and moves on once it has arrived', async () => {
  await storeTrip(changingJourney());
  const app = await renderApp('/saved');
  await setOnline(false);
  await press(/^Trip settings/);
  await flip('Repeat');
  await press('Wednesday', 'checkbox');
  await press('Skip Today', 'checkbox');
  expect(screen.getByText('Next: Thu 13 May 08:11')).toBeOnTheScreen();
  await flip('Pause for a holiday');
  expect(screen.getByText('Next: Thu 20 May 08:11')).toBeOnTheScreen();
  await flip('Pause for a holiday');
  await press('Skip Today', 'checkbox');
  expect(screen.getByText('Next: Today 08:11')).toBeOnTheScreen();
  await press('Close');

  app.clock.set(at('10:15'));
  await pass(15_000);
  expect(card()).toHaveAccessibleName(/Thu 13 May, 08:11 to 09:10.*repeats Mon, Tue, Thu, Fri/);
});

test('a tap on a push opens its trip, also the tap that starts the app', async () => {
  const push = standInPush();
  const savedTripId = await storeTrip(lateJourney());
  push.emit({ event: 'tapped', data: { savedTripId, reason: 'delay' } });
  const app = await renderApp('/', { push });
  expect(app.pathname()).toBe(`/saved-trip/${savedTripId}`);

  await press('Trip settings');
  await press('Delete trip');
  expect(app.pathname()).toBe('/');
  act(() => push.emit({ event: 'tapped', data: { savedTripId, reason: 'delay' } }));
  expect(await screen.findByText('This trip is no longer saved')).toBeOnTheScreen();
});

test('a cancelled trip leads from the Planner to its replacement, which one tap saves in its place', async () => {
  const cancelled = journeyOf([ride('IC 9', alder, '08:02', harbour, '08:42', { cancelled: true })], {
    status: 'cancelled',
  });
  const backend = sampleBackend().on('POST /v1/journeys/plan-b', ({ body }) =>
    body.journey.id === cancelled.id
      ? { replacement: changingJourney(), fallbacks: [], lastOfDay: false }
      : { fallbacks: [], lastOfDay: true },
  );
  await storeTrip(cancelled);
  await renderApp('/', { backend });
  await press(/^On the way to Harbour, Cancelled, Take the 08:11 instead, IC 9 is cancelled/);
  expect(screen.getByText('Arrives 28 min later')).toBeOnTheScreen();
  await press('Save this instead');
  expect(await screen.findByText('This is the last connection of the day.')).toBeOnTheScreen();

  await press('Back');
  await press('Saved', 'tab');
  expect(tripCards()).toHaveLength(1);
  expect(card()).toHaveAccessibleName(/08:11 to 09:10/);
});

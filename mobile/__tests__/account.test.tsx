import { refusal } from '@perron/dev-mobile/backend/memory-backend';
import { sampleBackend } from '@perron/dev-mobile/backend/sample-backend';
import { lateJourney, SAMPLE_QUERY } from '@perron/dev-mobile/backend/sample-journeys';
import { NETWORK } from '@perron/dev-mobile/backend/sample-network';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { press } from './support/planning';
import { pass, renderApp, setOnline } from './support/render-app';
import { ADDRESS, flip, renderWithAccounts, storeTrip, tripCards, type } from './support/saving';

const offering = (features) =>
  sampleBackend().on('GET /v1/network', () => ({
    ...NETWORK,
    features: { ...NETWORK.features, ...features },
  }));

test('signing in explains a bad address and a wrong code, keeps what was typed, and survives a restart', async () => {
  const app = await renderWithAccounts('/sign-in');
  await type('Email address', 'ada@');
  await press('Send code');
  expect(screen.getByText('Enter an address like name@example.com')).toBeOnTheScreen();
  expect(app.backend.requestsTo('POST /v1/auth/code')).toEqual([]);

  await type('Email address', ' Ada@Example.com ');
  await press('Send code');
  await press('Change email');
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(ADDRESS);
  await press('Send code');
  const code = app.accounts.codeFor(ADDRESS);
  await type(
    'Six-digit code',
    code.replace(/\d/, (digit) => String(9 - digit)),
  );
  expect(screen.getByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  await type('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  await app.restart('/account');
  expect(screen.getByText(ADDRESS)).toBeOnTheScreen();
  expect(app.backend.requests.at(-1).headers.Authorization).toMatch(/^Bearer \d+$/);
});

test('a phone number is offered only where text messages are set up', async () => {
  const app = await renderWithAccounts('/sign-in', { backend: offering({ sms: true }) });
  await press('Text message', 'radio');
  await type('Mobile number', '+31 6 1234 5678');
  await press('Send code');
  expect(app.accounts.codeFor('+31612345678')).toBeDefined();
});

test('without pushes, nothing speaks of alerts', async () => {
  await storeTrip(lateJourney());
  const app = await renderWithAccounts('/account', { backend: offering({ push: false }) });
  expect(screen.getByText('Take your trips along')).toBeOnTheScreen();
  await app.signIn();
  expect(screen.queryByRole('switch')).toBeNull();
  await press('Saved', 'tab');
  expect(screen.queryByRole('switch')).toBeNull();
  expect(app.push.prompts()).toBe(0);
});

test('without mail or text messages, nothing offers to sign in', async () => {
  await renderApp('/account', { backend: offering({ mail: false }) });
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

test('the threshold moves the trips that had the old one, and a refused change goes back', async () => {
  await storeTrip(lateJourney());
  await storeTrip(lateJourney(), { thresholdMin: 15 });
  const app = await renderWithAccounts('/');
  await app.signIn();
  await press('10', 'radio');
  expect(
    app.accounts
      .tripsOf(ADDRESS)
      .map(({ thresholdMin }) => thresholdMin)
      .sort(),
  ).toEqual([10, 15]);

  app.backend.on('PATCH /v1/me', () => refusal('unavailable'));
  await flip('The evening before');
  expect(screen.getByText('That change was not saved')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'The evening before' })).toBeChecked();
});

test('a lapsed session says that the trips are kept', async () => {
  await storeTrip(lateJourney());
  const app = await renderWithAccounts('/');
  await app.signIn();
  app.accounts.lapseSessions();
  await app.restart('/account');
  expect(screen.getByText('You were signed out')).toBeOnTheScreen();
  await press('Saved', 'tab');
  expect(tripCards()).toHaveLength(1);
});

test('signing out offline holds at once, and reaches the server on reconnecting', async () => {
  const app = await renderWithAccounts('/');
  await app.signIn();
  await setOnline(false);
  expect(screen.getByRole('button', { name: /Delete account/ })).toBeDisabled();
  await press('Sign out');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(app.accounts.sessionCount()).toBe(1);
  await setOnline(true);
  await pass(50);
  expect(app.accounts.sessionCount()).toBe(0);
});

test.each([
  ['keeps what is on the phone', false, 1],
  ['wipes the phone when asked', true, 0],
])('deleting the account %s', async (_, wipe, left) => {
  await storeTrip(lateJourney());
  await AsyncStorage.setItem('perron.favourites.v1', JSON.stringify({ stations: [SAMPLE_QUERY.to] }));
  const app = await renderWithAccounts('/');
  await app.signIn();
  await press('Delete account');
  if (wipe) await flip('Also wipe this device');
  await press('Delete my account');
  expect(await screen.findByText(/^Your account is deleted/)).toBeOnTheScreen();
  expect(app.accounts.has(ADDRESS)).toBe(false);

  await press('Saved', 'tab');
  expect(tripCards()).toHaveLength(left);
  expect((await AsyncStorage.getAllKeys()).filter((key) => /saved-trip|favourites/.test(key))).toHaveLength(
    2 * left,
  );
});

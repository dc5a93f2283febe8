import { serveAccounts } from '@perron/dev-mobile/backend/memory-accounts';
import { sampleBackend } from '@perron/dev-mobile/backend/sample-backend';
import { SAMPLE_QUERY } from '@perron/dev-mobile/backend/sample-journeys';
import { SAMPLE_NOW } from '@perron/dev-mobile/backend/sample-network';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { openResults } from '../../lib/planner/links';
import { press } from './planning';
import { pass, renderApp } from './render-app';

export const ADDRESS = 'ada@example.com';

export async function flip(name: string) {
  const control = await screen.findByRole('switch', { name });
  fireEvent(control, 'valueChange', !control.props.value);
  await pass(50);
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass(50);
}

export const tripCards = () => screen.queryAllByRole('button', { name: /^Alder to Harbour,/ });

/** Puts a trip on the phone before the app starts. */
export async function storeTrip(journey, more = {}) {
  const id = randomUUID();
  const trip = {
    id,
    query: SAMPLE_QUERY,
    journey,
    notify: true,
    createdAt: SAMPLE_NOW,
    syncState: 'local',
    ...more,
  };
  await AsyncStorage.setItem(`perron.saved-trip.v1.${id}`, JSON.stringify({ disruptions: [], ...trip }));
  return id;
}

export async function saveFirstOption() {
  act(() => openResults(SAMPLE_QUERY));
  await press(/^08:0\d to 08:4\d/);
  await press('Save trip');
}

export async function renderWithAccounts(url: string, services = {}) {
  const backend = services.backend ?? sampleBackend();
  const accounts = serveAccounts(backend);
  async function signIn(address = ADDRESS) {
    await press('Account', 'tab');
    await press('Sign in');
    await type('Email address', address);
    await press('Send code');
    await type('Six-digit code', accounts.codeFor(address));
    await screen.findByText('Signed in as');
  }
  return { ...(await renderApp(url, { ...services, backend })), accounts, signIn };
}

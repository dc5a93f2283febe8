import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { pass, renderApp } from './support/render-app';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));

const tilesAnswering = (status) => ({
  name: 'Google Maps',
  fetchTile: jest.fn(async () => new Response('image', { status })),
  copyright: async () => 'Map data ©2027',
});

async function openMap(tiles, { hasKey = true } = {}) {
  Constants.expoConfig = { extra: { googleMaps: { ios: hasKey } } };
  const app = await renderApp('/nearby', { tiles });
  fireEvent(await screen.findByTestId('phone-map'), 'layout', { nativeEvent: { layout: { width: 360 } } });
  await act(async () => fireEvent(screen.getByTestId('phone-map'), 'regionChangeComplete'));
  await pass(100);
  await pass(100);
  return { ...app, map: screen.getByTestId('phone-map').props };
}

test("draws the stored tiles on a blank Google map, with Google's credit", async () => {
  const { map } = await openMap(tilesAnswering(200));
  expect(map).toMatchObject({ provider: 'google', mapType: 'none' });
  expect(screen.getByTestId('tile-layer').props.urlTemplate).toMatch(
    /^file:\/\/.*\/map-tiles\/light-en-\{z\}-\{x\}-\{y\}\.png$/,
  );
  expect(await screen.findByText('Google Maps · Map data ©2027')).toBeOnTheScreen();
});

test('hands over to the standard map when the quota is spent', async () => {
  const { map } = await openMap(tilesAnswering(429));
  expect(map).toMatchObject({ provider: 'google', mapType: 'standard' });
  expect(screen.queryByTestId('tile-layer')).toBeNull();
});

test("without a key it is the phone's own map, whose pins open their station", async () => {
  const tiles = tilesAnswering(200);
  const { map, pathname } = await openMap(tiles, { hasKey: false });
  expect([map.provider, map.mapType, tiles.fetchTile.mock.calls]).toEqual([undefined, 'standard', []]);
  fireEvent.press(screen.getAllByLabelText('Alder')[0]);
  expect(pathname()).toMatch(/^\/station\//);
});

import { DAY_MS } from '@perron/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { keepQueries, keptOnDevice } from '../kept-queries';

beforeEach(() => jest.useFakeTimers());

async function start() {
  const client = new QueryClient();
  await keepQueries(client);
  return client;
}

async function load(client, queryKey, queryFn, options = keptOnDevice(2)) {
  await client.prefetchQuery({ queryKey, queryFn, ...options });
  await jest.advanceTimersByTimeAsync(2000);
}

const keysIn = (client) =>
  client
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey.join(' '));

test('keeps the newest answers of each kind, and only those that ask for it', async () => {
  const client = await start();
  for (const id of ['alder', 'birch', 'elm']) await load(client, ['board', id], () => id);
  await load(client, ['places', 'quay'], () => [], {});
  expect(keysIn(await start())).toEqual(['board birch', 'board elm']);
});

test('the last board outlives a failed refresh, two restarts and a week offline', async () => {
  const client = await start();
  await load(client, ['board', 'alder'], () => 'rows');
  await load(client, ['board', 'alder'], () => Promise.reject(new Error()));
  await load(client, ['network'], () => 'first');
  await load(await start(), ['network'], () => 'second');
  await jest.advanceTimersByTimeAsync(8 * DAY_MS);
  expect((await start()).getQueryData(['board', 'alder'])).toBe('rows');
});

test('a station list of 3 MB is stored in rows that Android can read, and not again with each board', async () => {
  const stations = 'é🚉'.repeat(500_000);
  const client = await start();
  await load(client, ['stations'], () => stations);
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...rows.map(([, text]) => Buffer.byteLength(text)))).toBeLessThanOrEqual(1_000_000);
  expect(rows.every(([, text]) => text.isWellFormed())).toBe(true);

  AsyncStorage.multiSet.mockClear();
  await load(client, ['board', 'alder'], () => 'rows');
  expect(JSON.stringify(AsyncStorage.multiSet.mock.calls).length).toBeLessThan(2000);
  expect((await start()).getQueryData(['stations']) === stations).toBe(true);
});

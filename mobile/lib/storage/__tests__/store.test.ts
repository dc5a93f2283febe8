import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { readableItems, Store } from '../store';

const KEY = 'perron.numbers.v1';
const numbers = { name: 'numbers', version: 1, schema: readableItems(z.number()), initial: [] };

async function read(definition = numbers) {
  const store = new Store(definition);
  await new Promise((resolve) => store.subscribe(resolve));
  return store.snapshot().value;
}

test('a change made before the store is read builds on what was stored', async () => {
  await AsyncStorage.setItem(KEY, '[1]');
  const store = new Store(numbers);
  await Promise.all([2, 3].map((next) => store.update((list) => [...list, next])));
  expect(await read()).toEqual([1, 2, 3]);
});

test.each([
  ['[1,"two",3]', [1, 3]],
  ['[1,2', []],
  ['{}', []],
  ['', []],
])('reads what it can of %p', async (stored, expected) => {
  await AsyncStorage.setItem(KEY, stored);
  expect(await read()).toEqual(expected);
});

test('starts afresh when the row cannot be read', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big'));
  expect(await read()).toEqual([]);
});

test('with full storage it says so, carries on in memory and keeps what was stored', async () => {
  const store = new Store(numbers);
  expect(await store.update(() => [1])).toBe(true);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await store.update(() => [1, 2])).toBe(false);
  expect(store.snapshot().value).toEqual([1, 2]);
  expect(await read()).toEqual([1]);
});

test('a new version leaves the old one alone', async () => {
  await new Store(numbers).update(() => [1]);
  await new Store({ ...numbers, version: 2 }).update((list) => [...list, 2]);
  expect(await read()).toEqual([1]);
  expect(await read({ ...numbers, version: 2 })).toEqual([2]);
});

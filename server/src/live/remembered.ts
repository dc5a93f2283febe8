interface Store<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** The stored value, which is worked out and stored first if need be. */
export function remembered<Key, Value>(store: Store<Key, Value>, key: Key, work: (key: Key) => Value): Value {
  let value = store.get(key);
  if (value === undefined) store.set(key, (value = work(key)));
  return value;
}

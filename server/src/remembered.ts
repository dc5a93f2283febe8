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

/** Works a value out on first use, and keeps it for as long as its source lives. */
export function derived<Source extends object, T>(derive: (source: Source) => T): (source: Source) => T {
  const values = new WeakMap<Source, T>();
  return (source) => values.get(source) ?? remembered(values, source, derive);
}

/** Works a value out once for each number. Requests can name any day or time, so the memory has a bound. */
export function rememberingUpTo<T>(most: number, work: (key: number) => T): (key: number) => T {
  const known = new Map<number, T>();
  function learn(key: number) {
    if (known.size === most) known.clear();
    return remembered(known, key, work);
  }
  return (key) => known.get(key) ?? learn(key);
}

import type { Timetable } from './timetable';

/** Works a value out on first use, and keeps it for as long as its source lives. */
export function derived<Source extends object, T>(derive: (source: Source) => T): (source: Source) => T {
  const values = new WeakMap<Source, T>();
  return (source) => {
    let value = values.get(source);
    if (value === undefined) values.set(source, (value = derive(source)));
    return value;
  };
}

export const perPlan = <T>(derive: (plan: Timetable) => T) => derived(derive);

/** Works a value out once for each number. Requests can name any day or time, so the memory has a bound. */
export function rememberingUpTo<T>(most: number, work: (key: number) => T): (key: number) => T {
  const known = new Map<number, T>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size === most) known.clear();
      known.set(key, (value = work(key)));
    }
    return value;
  };
}

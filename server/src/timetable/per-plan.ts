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

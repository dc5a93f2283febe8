import type { Timetable } from './timetable';

/** Derives something from a plan on first use, and keeps it for as long as that plan lives. */
export function perPlan<T extends object>(derive: (plan: Timetable) => T): (plan: Timetable) => T {
  const derived = new WeakMap<Timetable, T>();
  return (plan) => {
    let value = derived.get(plan);
    if (!value) derived.set(plan, (value = derive(plan)));
    return value;
  };
}

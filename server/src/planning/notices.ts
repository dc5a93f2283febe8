import { SearchOptions, type JourneyQuery } from '@perron/domain/journey-query';
import type { PlanNotice } from '@perron/domain/planning';
import type { Snapshot } from '../live/snapshot';
import { dateOf, dayOrigin } from '../timetable/calendar';
import type { Timetable } from '../timetable/timetable';
import { nearestOption, searchOf, type Surroundings } from './search';

type OptionName = keyof SearchOptions;

const OPTION_NAMES = SearchOptions.keyof().options;

export const isPastTimetable = (plan: Timetable, sec: number) => sec >= dayOrigin(plan, plan.lastDay + 1);

/** The last day's trains may still be running in the night after it. */
export const isPastLastTrain = (plan: Timetable, sec: number) =>
  isPastTimetable(plan, sec) && sec > dayOrigin(plan, plan.lastDay) + plan.latestTime;

export const timetableEnds = (plan: Timetable): PlanNotice => ({
  code: 'timetable_ends',
  date: dateOf(plan.lastDay),
});

/** The options that each stand in the way alone or, failing those, the fewest that do so together. */
async function blockers(chosen: OptionName[], isServedWithout: (names: OptionName[]) => Promise<boolean>) {
  if (chosen.length === 0 || !(await isServedWithout(chosen))) return undefined;
  if (chosen.length === 1) return chosen;

  const alone: OptionName[] = [];
  for (const name of chosen) if (await isServedWithout([name])) alone.push(name);
  if (alone.length > 0) return alone;

  let together = chosen;
  for (const name of chosen) {
    const fewer = together.filter((other) => other !== name);
    if (fewer.length > 1 && (await isServedWithout(fewer))) together = fewer;
  }
  return together;
}

export async function noService(
  snapshot: Snapshot,
  query: JourneyQuery,
  surroundings: Surroundings,
): Promise<PlanNotice> {
  const chosen = OPTION_NAMES.filter((name) => (query.options?.[name] ?? false) !== false);
  const blockedBy = await blockers(chosen, async (names) => {
    const options = { ...query.options };
    for (const name of names) options[name] = undefined;
    const search = await searchOf(snapshot, { ...query, options }, surroundings);
    return (search.walk ?? (await nearestOption(search))) !== undefined;
  });
  return { code: 'no_service', blockedBy };
}

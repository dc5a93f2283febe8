import { distanceM } from '@perron/domain/geo';
import { groupBy } from '../../gtfs/columns';
import type { Spot } from '../timetable';

type Named = Omit<Spot, 'id'>;

const SAME_STATION_M = 500;

/** A name without its case, spaces and punctuation. */
export const nameKey = ({ name }: { name: string }) => name.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');

export const isClose = (a: Named, b: Named) => distanceM(a, b) <= SAME_STATION_M;

export const compareIds = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** Groups those of one name that are close to one another, or are so through a third. */
export function groupNamesakes<T extends Named>(items: Iterable<T>): T[][] {
  return [...groupBy(items, nameKey).values()].flatMap((namesakes) => {
    let groups: T[][] = [];
    for (const item of namesakes) {
      const joined = groups.filter((group) => group.some((other) => isClose(item, other)));
      groups = [...groups.filter((group) => !joined.includes(group)), [...joined.flat(), item]];
    }
    return groups;
  });
}

/** Finds the nearest of these that has a given one's name and is close to it. */
export function namesakeFinder<T extends Named>(items: Iterable<T>) {
  const byName = groupBy(items, nameKey);
  return (sought: Named): T | undefined =>
    byName
      .get(nameKey(sought))
      ?.filter((item) => isClose(item, sought))
      .sort((a, b) => distanceM(a, sought) - distanceM(b, sought))[0];
}

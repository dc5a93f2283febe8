import type { Journey } from '@perron/domain/journey';
import type { JourneyQuery } from '@perron/domain/journey-query';
import { journeyArrivalMs, journeyDepartureMs } from '@perron/domain/journey-state';
import type { JourneyPage } from '@perron/domain/planning';
import { localDay, toMs } from '@perron/domain/time';

const uniqueBy = <Item>(items: Item[], key: (item: Item) => string) => [
  ...new Map(items.map((item) => [key(item), item])).values(),
];

/** The pages as one list. An option that one page added because it works may come again on its own page. */
export function joinPages({ pages }: { pages: JourneyPage[] }) {
  const journeys = uniqueBy(
    pages.flatMap((page) => page.journeys),
    ({ id }) => id,
  ).sort((a, b) => toMs(a.plannedDeparture) - toMs(b.plannedDeparture));
  return {
    journeys,
    disruptions: uniqueBy(
      pages.flatMap((page) => page.disruptions),
      ({ id }) => id,
    ),
    notices: uniqueBy(
      pages.flatMap((page) => page.notices),
      (notice) => ('end' in notice ? notice.end : notice.code),
    ),
    live: pages.at(-1)?.live,
    /** Of the oldest option. */
    updatedAtMs: Math.min(...journeys.map(({ fetchedAt }) => toMs(fetchedAt))),
  };
}

export type JourneyList = ReturnType<typeof joinPages>;

/** When the option nearest to the asked time leaves (or arrives), if that is on another day than asked. */
export function nearestOnOtherDay(
  journeys: Journey[],
  { mode, dateTime }: JourneyQuery,
  zone: string,
): number | undefined {
  const askedMs = toMs(dateTime);
  const nearestMs =
    mode === 'depart'
      ? Math.min(...journeys.map(journeyDepartureMs).filter((ms) => ms >= askedMs))
      : Math.max(...journeys.map(journeyArrivalMs).filter((ms) => ms <= askedMs));
  return Number.isFinite(nearestMs) && localDay(nearestMs, zone) !== localDay(askedMs, zone)
    ? nearestMs
    : undefined;
}

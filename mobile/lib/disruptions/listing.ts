import type { Disruption } from '@perron/domain/disruption';
import { affectsJourney, alongJourneys, disruptionTabs } from '@perron/domain/disruption-filter';
import type { Journey } from '@perron/domain/journey';

export const DISRUPTION_TABS = ['current', 'planned'] as const;
export type DisruptionTab = (typeof DISRUPTION_TABS)[number];

/** The cards of both tabs. Those that touch a saved trip come first. */
export function listing(disruptions: Disruption[], saved: Journey[], filtered: boolean, nowMs: number) {
  function tabOf(all: Disruption[]) {
    const { shown, hiddenNotices } = filtered ? alongJourneys(all, saved) : { shown: all, hiddenNotices: 0 };
    const cards = shown
      .map((disruption) => ({
        disruption,
        affectsTrip: saved.some((trip) => affectsJourney(disruption, trip)),
      }))
      .sort((a, b) => Number(b.affectsTrip) - Number(a.affectsTrip));
    return { cards, hiddenNotices };
  }
  const { current, planned } = disruptionTabs(disruptions, nowMs);
  return { current: tabOf(current), planned: tabOf(planned) };
}

/** Those under way at a station, and those still to come. */
export function atStation(disruptions: Disruption[], stationId: string, nowMs: number) {
  const here = disruptions.filter(({ affectedStationIds }) => affectedStationIds.includes(stationId));
  const { current, planned } = disruptionTabs(here, nowMs);
  return { current, coming: planned.filter((work) => !current.includes(work)) };
}

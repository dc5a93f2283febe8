import type { Journey, Ride } from '@perron/domain/journey';
import { findRun } from '../live/find-run';
import type { Snapshot } from '../live/snapshot';
import { derived } from '../remembered';
import { refreshJourney } from './refresh';

/** The journey with the times that were last expected, also by a source that has since gone stale. */
export const lastKnownJourney = (snapshot: Snapshot, journey: Journey, nowMs: number) =>
  refreshJourney(asLastKnown(snapshot), journey, nowMs);

const asLastKnown = derived((snapshot: Snapshot) =>
  snapshot.lastKnown === snapshot.overlay ? snapshot : { ...snapshot, overlay: snapshot.lastKnown },
);

const agenciesHeardOf = derived(({ plan, overlay }: Snapshot) => {
  const fresh = [...overlay.values()].filter(({ isStale }) => !isStale);
  return new Set(
    fresh.map(({ trip, extra }) => (extra?.route ?? plan.routes[plan.trips.route[trip]]).agencyId),
  );
});

/**
 * What live data says of a refreshed ride's run. `omitted` means something only because a fresh feed
 * does speak of that agency's other trains; a stale or empty one is `silent`.
 */
export function feedWordOn(snapshot: Snapshot, ride: Ride): 'updated' | 'omitted' | 'silent' {
  const view = findRun(snapshot, ride);
  if (!view) return 'silent';
  const { live, train } = view;
  if (live) return live.isStale ? 'silent' : 'updated';
  return agenciesHeardOf(snapshot).has(train.route.agencyId) ? 'omitted' : 'silent';
}

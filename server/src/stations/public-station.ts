import type { Station } from '@perron/domain/station';
import type { Snapshot } from '../live/snapshot';
import type { Settings } from '../settings';

/** A station as the API shows it. What editors say about step-free access overrules the feed. */
export function publicStation({ plan, editorial }: Snapshot, index: number, settings: Settings): Station {
  const station = plan.stations[index];
  const edited = [station.id, ...(station.formerIds ?? [])]
    .map((id) => editorial.stepFree.get(id))
    .find(Boolean);
  return { ...station, stepFree: edited ?? station.stepFree, hasRealtime: settings.GTFS_RT_URLS.length > 0 };
}

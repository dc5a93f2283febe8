import { isAmong } from '../db/bulk';
import type { Context } from '../feature';
import { onTheDayAfter } from '../saved-trips/occurrence';
import { findTripsWhere } from '../saved-trips/store';
import { savedTrips, type StoredTrip } from '../saved-trips/tables';
import type { Check, Verdict } from './check';
import type { DueTrip } from './due-trips';
import { forEachTrip } from './for-each-trip';

/** By `ref`: these trips as they will be once today's ride has arrived, unless they were changed since the check. */
export async function tripsOfTheDayAfter({ db, log }: Context, { snapshot, nowMs }: Check, today: Verdict[]) {
  const verdicts = new Map(today.map((verdict) => [verdict.trip.ref, verdict]));
  const stored = await findTripsWhere(db, isAmong(savedTrips.ref, [...verdicts.keys()]));
  const trips = new Map<number, DueTrip & StoredTrip & Pick<Verdict, 'row'>>();
  await forEachTrip(stored, log, (trip) => {
    const verdict = verdicts.get(trip.ref);
    if (verdict?.row.revision !== trip.revision) return;
    const row = { ...verdict.row, revision: trip.revision + 1 };
    trips.set(trip.ref, { ...verdict.trip, ...onTheDayAfter(snapshot, trip, nowMs), row });
  });
  return trips;
}

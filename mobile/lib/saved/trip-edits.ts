import { isRide, type Journey } from '@perron/domain/journey';
import { isRepeating } from '@perron/domain/repeats';
import type { TripPreferences } from '@perron/domain/saved-trip';
import { DAY_MS, toInstant, toMs, type Clock } from '@perron/domain/time';
import { randomUUID } from 'expo-crypto';
import { isTrip, type DeviceTrip } from './device-trip';
import type { TripStore } from './trip-store';

type NewTrip = Omit<DeviceTrip, 'id' | 'createdAt' | 'syncState'>;

/** A trip holds only so many skipped days, and a commuter keeps one for years. */
const SKIPS_KEPT_MS = 7 * DAY_MS;

const UNSYNCED = { syncState: 'local', queued: undefined, refusal: undefined, checkedAt: undefined } as const;

/** All that the traveller does to saved trips. A change joins the queue of the account that owns the trip. */
export function tripEdits(store: TripStore, clock: Clock) {
  const queued = (trip: DeviceTrip): DeviceTrip =>
    trip.userId === undefined ? trip : { ...trip, queued: store.nextInQueue(), refusal: undefined };

  const ownedBy = (userId: string | undefined) =>
    store.snapshot().trips.filter((trip) => trip.userId === userId);

  /** Always under a new id, also to undo a delete, because a deleted id stays deleted. */
  function add(trip: NewTrip) {
    const id = randomUUID();
    const stored = store.commit([queued({ ...trip, ...UNSYNCED, id, createdAt: toInstant(clock.now()) })]);
    return { id, stored };
  }

  /** With no change, it offers a refused trip to the server again. */
  function change(id: string, preferences: Partial<TripPreferences> = {}) {
    const trip = store.trip(id);
    if (!trip) return store.commit([]);
    const { skipDates = [], ...changed } = { ...trip, ...preferences };
    const recent = skipDates.filter((day) => toMs(day) > clock.now() - SKIPS_KEPT_MS);
    return store.commit([queued({ ...changed, skipDates: recent })]);
  }

  function remove(id: string) {
    const userId = store.row(id)?.userId;
    if (userId === undefined) return store.commit([], [id]);
    // Also for a trip that never synced: its save may have arrived, and only the reply been lost.
    const deletion = { id, userId, syncState: 'pending_delete', queued: store.nextInQueue() } as const;
    const awaitingRoom = ownedBy(userId).filter(
      (trip) => trip.refusal === 'saved_trip_limit' && trip.id !== id,
    );
    return store.commit([deletion, ...awaitingRoom.map(queued)]);
  }

  return {
    add,
    change,
    remove,

    /** Saves another journey in a trip's place. A repeating trip gives way for that day only. */
    swap(trip: DeviceTrip, day: string, journey: Journey) {
      const { id, query, notify, thresholdMin, userId, skipDates = [] } = trip;
      void (isRepeating(trip) ? change(id, { skipDates: [...skipDates, day] }) : remove(id));
      return add({ query, journey, notify, thresholdMin, userId, disruptions: [], newsSeen: true });
    },

    /** Saves a retimed trip anew, so that its present times are the usual ones. */
    keepNewTimes(trip: DeviceTrip) {
      const legs = trip.journey.legs.map((leg) =>
        isRide(leg) && leg.timetableChange?.kind === 'retimed' ? { ...leg, timetableChange: undefined } : leg,
      );
      void remove(trip.id);
      return add({ ...trip, journey: { ...trip.journey, legs }, days: undefined, newsSeen: true });
    },

    /** Takes another account's trip off this phone, leaving it in that account, and gives this one a copy. */
    copyTo(userId: string, trip: DeviceTrip) {
      const copy = add({ ...trip, userId });
      void store.commit([], [trip.id]);
      return copy;
    },

    /** Gives the account the trips that belong to no other. */
    claim: (userId: string) => store.commit(ownedBy(undefined).map((trip) => queued({ ...trip, userId }))),

    /** The trips of a deleted account become the phone's own. */
    disown(userId: string) {
      const rows = store.rows().filter((row) => row.userId === userId);
      return store.commit(
        rows.filter(isTrip).map((trip) => ({ ...trip, ...UNSYNCED, userId: undefined })),
        rows.filter((row) => !isTrip(row)).map(({ id }) => id),
      );
    },

    /** As the server has just done, so that a waiting change does not put the former threshold back. */
    followThreshold: (userId: string, formerMin: number, thresholdMin: number) =>
      store.commit(
        ownedBy(userId)
          .filter((trip) => trip.thresholdMin === formerMin)
          .map((trip) => ({ ...trip, thresholdMin })),
      ),
  };
}

export type TripEdits = ReturnType<typeof tripEdits>;

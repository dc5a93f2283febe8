import { LIMITS } from '@perron/domain/limits';
import type { SaveRequest } from '@perron/domain/saved-trip';
import { toldBySeeing } from '@perron/domain/trip-news';
import { expiryMs } from '@perron/domain/watching';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { withAccount } from '../accounts/users';
import { pushRecords } from '../alerts/tables';
import type { Transaction } from '../db/database';
import type { Context } from '../feature';
import { Refusal } from '../http/refusal';
import { refreshJourney } from '../journeys/refresh';
import type { Snapshot } from '../live/snapshot';
import { departureDay, occurrence, onItsNextDay, zoneOf } from './occurrence';
import { deleteTrips, findTripsWhere, insertTrip, isDeleted, surplusExpired, updateTrips } from './store';
import { EVERY_ROUND, hasExpired, savedTrips } from './tables';

// Several times the longest real journey. The checker holds hundreds of trips at once.
const LARGEST_TRIP_CHARACTERS = 300_000;

function refuseUnlessPlausible({ query, journey }: SaveRequest): void {
  if (JSON.stringify(journey).length > LARGEST_TRIP_CHARACTERS) {
    throw new Refusal('invalid', 'journey: Too large to be saved');
  }
  const instants = [query.dateTime, ...journey.legs.flatMap((leg) => [leg.plannedDep, leg.plannedArr])];
  if (!instants.every((instant) => instant.startsWith('2'))) {
    throw new Refusal('date_out_of_range', 'A saved trip lies between the years 2000 and 2999.');
  }
}

async function refuseIfFull(tx: Transaction, userId: string, nowMs: number): Promise<void> {
  const isCurrent = or(isNull(savedTrips.expiresAtMs), gt(savedTrips.expiresAtMs, nowMs));
  if ((await tx.$count(savedTrips, and(eq(savedTrips.userId, userId), isCurrent))) >= LIMITS.savedTrips) {
    throw new Refusal('saved_trip_limit', `An account holds up to ${LIMITS.savedTrips} saved trips.`);
  }
}

function newTrip(snapshot: Snapshot, userId: string, id: string, request: SaveRequest, nowMs: number) {
  const journey = refreshJourney(snapshot, request.journey, nowMs);
  const day = departureDay(snapshot.plan, journey);
  return {
    ...occurrence(journey, day),
    userId,
    id,
    query: request.query,
    original: null,
    createdAtMs: nowMs,
    revision: 0,
    fromDay: day,
    familiarMark: '',
    isHabit: false,
    // It may have been planned on an earlier timetable.
    planVersion: '',
    checkedAtMs: null,
  };
}

/** Safe to replay: a known id takes only the request's preferences, and a deleted one stays deleted. */
export function saveTrip(
  { db, snapshots, clock }: Context,
  userId: string,
  id: string,
  request: SaveRequest,
) {
  refuseUnlessPlausible(request);
  const [snapshot, nowMs] = [snapshots.current(), clock.now()];
  const { notify, repeatDays, skipDates, pausedUntil } = request;
  const repetition = { repeatDays, skipDates, pausedUntil };

  return withAccount(db, userId, async (tx, account) => {
    const isThisTrip = and(eq(savedTrips.userId, userId), eq(savedTrips.id, id));
    const known = (await findTripsWhere(tx, isThisTrip).for('no key update')).at(0);
    if (!known && (await isDeleted(tx, userId, id)))
      throw new Refusal('deleted', 'This trip has been deleted.');

    const before = known
      ? onItsNextDay(snapshot, known, nowMs)
      : newTrip(snapshot, userId, id, request, nowMs);
    const changes = {
      notify,
      repetition,
      thresholdMin: request.thresholdMin ?? known?.thresholdMin ?? account.thresholdMin,
      expiresAtMs: expiryMs({ ...repetition, journey: before.journey }) ?? null,
      dueAtMs: EVERY_ROUND,
    };
    const trip = onItsNextDay(snapshot, { ...before, ...changes }, nowMs);

    const wasCounted = known && !hasExpired(known, nowMs);
    if (!wasCounted && !hasExpired(trip, nowMs)) await refuseIfFull(tx, userId, nowMs);
    await (known ? updateTrips(tx, [{ ...trip, ref: known.ref }]) : insertTrip(tx, trip));
    if (!known && request.newsSeen) {
      const { recordKey, arrivalMs, journey } = before;
      const told = toldBySeeing(request.journey, trip.thresholdMin, zoneOf(snapshot.plan, journey), nowMs);
      await tx.insert(pushRecords).values({ userId, recordKey, told, arrivalMs }).onConflictDoNothing();
    }
    if (hasExpired(trip, nowMs)) await deleteTrips(tx, userId, await surplusExpired(tx, userId, nowMs));
    return { trip, isNew: !known };
  });
}

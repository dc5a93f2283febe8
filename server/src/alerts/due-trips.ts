import type { PlannedJourney } from '@perron/domain/planning';
import { and, eq, getTableColumns, isNotNull, lte, ne, or, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { isAmong } from '../db/bulk';
import type { Database } from '../db/database';
import { savedJourneys, savedTrips, type TripRow } from '../saved-trips/tables';

const BATCH_SIZE = 500;

export type DueTrip = Awaited<ReturnType<typeof dueTrips>>[number];

/** The next batch after `last`. With `newPlanVersion`, also every trip that has yet to meet that timetable. */
export function dueTrips(db: Database, nowMs: number, last: TripRow | undefined, newPlanVersion?: string) {
  const { dueAtMs, outlineKey, ref, planVersion } = savedTrips;
  const isUnmatched = newPlanVersion === undefined ? undefined : ne(planVersion, newPlanVersion);
  const isNext =
    last && sql`(${dueAtMs}, ${outlineKey}, ${ref}) > (${last.dueAtMs}, ${last.outlineKey}, ${last.ref})`;
  return db
    .select({
      ...getTableColumns(savedTrips),
      accountNotify: users.notify,
      eveningBefore: users.eveningBefore,
    })
    .from(savedTrips)
    .innerJoin(users, eq(users.id, savedTrips.userId))
    .where(and(isNotNull(dueAtMs), or(lte(dueAtMs, nowMs), isUnmatched), isNext))
    .orderBy(dueAtMs, outlineKey, ref)
    .limit(BATCH_SIZE);
}

/** By `ref`. A trip that has just been deleted is missing. */
export type JourneysOf = (trips: TripRow[]) => Promise<Map<number, PlannedJourney>>;

export async function storedJourneysOf(db: Database, trips: TripRow[]) {
  const { ref, query, journey } = savedJourneys;
  const refs = trips.map((trip) => trip.ref);
  const rows =
    refs.length > 0
      ? await db.select({ ref, query, journey }).from(savedJourneys).where(isAmong(ref, refs))
      : [];
  return new Map(rows.map((row) => [row.ref, row]));
}

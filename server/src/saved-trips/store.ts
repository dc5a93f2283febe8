import { LIMITS } from '@perron/domain/limits';
import { and, count, desc, eq, getTableColumns, gt, lte, sql, type SQL } from 'drizzle-orm';
import { forgetUndelivered } from '../alerts/push-records';
import type { Database, Transaction } from '../db/database';
import { isAmong, updateEach } from '../db/bulk';
import { deletedTrips, savedJourneys, savedTrips, type StoredTrip } from './tables';

export const findTripsWhere = (db: Database | Transaction, condition: SQL | undefined) =>
  db
    .select({ ...getTableColumns(savedJourneys), ...getTableColumns(savedTrips) })
    .from(savedTrips)
    .innerJoin(savedJourneys, eq(savedJourneys.ref, savedTrips.ref))
    .where(condition);

export async function insertTrip(
  tx: Transaction,
  { query, journey, original, ...row }: Omit<StoredTrip, 'ref'>,
) {
  const [{ ref }] = await tx.insert(savedTrips).values(row).returning({ ref: savedTrips.ref });
  await tx.insert(savedJourneys).values({ ref, query, journey, original });
}

/** The caller holds the lock on these trips' rows. */
export async function updateTrips(tx: Transaction, trips: StoredTrip[]): Promise<void> {
  const halves = trips.map(({ query, journey, original, ...row }) => ({
    trip: { ...row, revision: row.revision + 1 },
    journeys: { ref: row.ref, query, journey, original },
  }));
  await updateEach(
    tx,
    savedTrips,
    halves.map(({ trip }) => trip),
  );
  await updateEach(
    tx,
    savedJourneys,
    halves.map(({ journeys }) => journeys),
  );
}

export const isDeleted = async (tx: Transaction, userId: string, id: string) =>
  (await tx.$count(deletedTrips, and(eq(deletedTrips.userId, userId), eq(deletedTrips.id, id)))) > 0;

/** Also marks an id that was never saved, since its save may still be on the way. */
export async function deleteTrips(tx: Transaction, userId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const trips = and(eq(savedTrips.userId, userId), isAmong(savedTrips.id, ids));
  await forgetUndelivered(tx, userId, trips);
  await tx.delete(savedTrips).where(trips);
  await tx
    .insert(deletedTrips)
    .values(ids.map((id) => ({ userId, id })))
    .onConflictDoNothing();
}

export async function moveThreshold(tx: Transaction, userId: string, fromMin: number, toMin: number) {
  if (fromMin === toMin) return;
  await tx
    .update(savedTrips)
    .set({ thresholdMin: toMin, revision: sql`${savedTrips.revision} + 1` })
    .where(and(eq(savedTrips.userId, userId), eq(savedTrips.thresholdMin, fromMin)));
}

/** The ids of an account's expired trips beyond the newest few. */
export async function surplusExpired(db: Database | Transaction, userId: string, nowMs: number) {
  const surplus = await db
    .select({ id: savedTrips.id })
    .from(savedTrips)
    .where(and(eq(savedTrips.userId, userId), lte(savedTrips.expiresAtMs, nowMs)))
    .orderBy(desc(savedTrips.expiresAtMs), desc(savedTrips.ref))
    .offset(LIMITS.expiredTrips);
  return surplus.map(({ id }) => id);
}

export const accountsWithSurplus = (db: Database, nowMs: number) =>
  db
    .select({ userId: savedTrips.userId })
    .from(savedTrips)
    .where(lte(savedTrips.expiresAtMs, nowMs))
    .groupBy(savedTrips.userId)
    .having(gt(count(), LIMITS.expiredTrips));

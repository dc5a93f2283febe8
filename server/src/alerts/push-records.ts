import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { isAmong } from '../db/bulk';
import type { Database, Transaction } from '../db/database';
import { savedTrips, type TripRow } from '../saved-trips/tables';
import { pushRecords, waitingPushes } from './tables';

/** Two trips of one account on the same journey share a record. */
export const recordIdOf = ({ userId, recordKey }: Pick<TripRow, 'userId' | 'recordKey'>) =>
  userId + recordKey;

/** What these accounts have been told, by `recordIdOf`. */
export async function recordsOf(db: Database, userIds: string[]) {
  const records = await db.select().from(pushRecords).where(isAmong(pushRecords.userId, userIds));
  return new Map(records.map((record) => [recordIdOf(record), record.told]));
}

/** For trips whose waiting pushes are about to be dropped. One that has not failed may be with the phone already. */
export async function forgetUndelivered(
  tx: Transaction,
  userId: string,
  trips: SQL | undefined,
): Promise<void> {
  const undelivered = tx
    .select({ recordKey: savedTrips.recordKey })
    .from(savedTrips)
    .innerJoin(waitingPushes, eq(waitingPushes.ref, savedTrips.ref))
    .where(and(trips, waitingPushes.hasFailed));
  await tx
    .delete(pushRecords)
    .where(and(eq(pushRecords.userId, userId), inArray(pushRecords.recordKey, undelivered)));
}

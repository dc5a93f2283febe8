import { isAmong } from '../db/bulk';
import type { Database } from '../db/database';
import type { TripRow } from '../saved-trips/tables';
import { pushRecords } from './tables';

/** Two trips of one account on the same journey share a record. */
export const recordIdOf = ({ userId, recordKey }: Pick<TripRow, 'userId' | 'recordKey'>) =>
  userId + recordKey;

/** What these accounts have been told, by `recordIdOf`. */
export async function recordsOf(db: Database, userIds: string[]) {
  const records = await db.select().from(pushRecords).where(isAmong(pushRecords.userId, userIds));
  return new Map(records.map((record) => [recordIdOf(record), record.told]));
}

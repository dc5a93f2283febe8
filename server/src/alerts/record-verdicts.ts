import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { isAmong, rowsOf, updateEach } from '../db/bulk';
import type { Database, Transaction } from '../db/database';
import { savedTrips } from '../saved-trips/tables';
import type { Verdict } from './check';
import { queuePushes, type Outgoing } from './delivery';
import { recordIdOf } from './push-records';
import { pushRecords } from './tables';

/** A trip that was changed, deleted or checked by another process since it was read waits for the next round. */
async function lockUnchanged(tx: Transaction, verdicts: Verdict[]): Promise<Verdict[]> {
  // Deleting an account locks it before its trips. Taking the same order rules out a deadlock.
  const userIds = verdicts.flatMap(({ trip, told }) => (told ? trip.userId : []));
  if (userIds.length > 0) await tx.select({}).from(users).where(isAmong(users.id, userIds)).for('key share');

  const { ref, revision } = savedTrips;
  const locked = await tx
    .select({ ref, revision })
    .from(savedTrips)
    .where(
      isAmong(
        ref,
        verdicts.map(({ trip }) => trip.ref),
      ),
    )
    .for('no key update', { skipLocked: true });
  const revisions = new Map(locked.map((row) => [row.ref, row.revision]));
  return verdicts.filter(({ trip }) => revisions.get(trip.ref) === trip.revision);
}

async function writeRecords(tx: Transaction, verdicts: Verdict[]): Promise<void> {
  const records = new Map<string, typeof pushRecords.$inferSelect>();
  for (const { trip, told, row } of verdicts) {
    const { userId, recordKey } = trip;
    if (told) records.set(recordIdOf(trip), { userId, recordKey, told, arrivalMs: row.arrivalMs });
  }
  if (records.size === 0) return;
  await tx.execute(sql`
    insert into ${pushRecords} select * from ${rowsOf(pushRecords, [...records.values()])}
    on conflict (user_id, record_key) do update set told = excluded.told, arrival_ms = excluded.arrival_ms`);
}

/** The record of a push and its delivery job are written together or not at all. */
export const recordVerdicts = (db: Database, verdicts: Verdict[], pushes: Map<number, Outgoing[]>) =>
  db.transaction(async (tx) => {
    const valid = await lockUnchanged(tx, verdicts);
    await updateEach(
      tx,
      savedTrips,
      valid.map(({ row }) => row),
    );
    await writeRecords(tx, valid);
    await queuePushes(
      tx,
      valid.flatMap(({ trip }) => pushes.get(trip.ref) ?? []),
    );
  });

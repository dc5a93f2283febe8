import { randomUUID } from 'node:crypto';
import { DAY_MS, daysBetween } from '@perron/domain/time';
import { and, eq, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import { sessions, users } from '../accounts/tables';
import { isAmong, rowsOf } from '../db/bulk';
import type { Transaction } from '../db/database';
import type { Context } from '../feature';
import { savedTrips } from '../saved-trips/tables';
import { addJob } from './job-queue';
import type { AlertMetrics } from './metrics';
import { PUSHES_PER_CALL, type Push, type PushOutcome } from './push-sender';
import { waitingPushes } from './tables';

export const DELIVERY_TASK = 'deliver_pushes';

const FIRST_RETRY_SECONDS = 2;
const LONGEST_RETRY_SECONDS = 30;
// FCM refuses a longer one.
const LONGEST_LIFETIME_SECONDS = 28 * 86_400;

const Delivery = z.object({ parcel: z.uuid(), failures: z.int() });

export type Outgoing = Omit<typeof waitingPushes.$inferSelect, 'parcel' | 'hasFailed'> &
  Pick<Push, 'platform'>;

/** Queues a job for each parcel of pushes. A job names only its parcel, so what is deleted is not sent. */
export async function queuePushes(tx: Transaction, pushes: Outgoing[]): Promise<void> {
  if (pushes.length === 0) return;
  const rows: (typeof waitingPushes.$inferSelect)[] = [];
  for (const platform of sessions.platform.enumValues) {
    const unpacked = pushes.filter((push) => push.platform === platform);
    while (unpacked.length > 0) {
      const parcel = randomUUID();
      rows.push(
        ...unpacked.splice(0, PUSHES_PER_CALL).map((push) => ({ ...push, parcel, hasFailed: false })),
      );
      await addJob(tx, DELIVERY_TASK, { parcel, failures: 0 });
    }
  }
  // The join leaves out a device that has signed out since it was looked up.
  await tx.execute(sql`
    insert into ${waitingPushes}
    select given.* from ${rowsOf(waitingPushes, rows)} as given
    join ${sessions} on ${sessions.id} = given.session_id for key share of ${sessions}
    on conflict (ref, session_id) do update
    set parcel = excluded.parcel, reason = excluded.reason, title = excluded.title, text = excluded.text,
      day = excluded.day`);
}

/** A parcel's contents. Those that are no longer wanted have no `push`. */
async function openParcel({ db, clock }: Context, parcel: string) {
  const rows = await db
    .select({
      waiting: waitingPushes,
      device: { token: sessions.pushToken, platform: sessions.platform },
      trip: {
        id: savedTrips.id,
        day: savedTrips.day,
        notify: savedTrips.notify,
        arrivalMs: savedTrips.arrivalMs,
      },
      accountNotify: users.notify,
    })
    .from(waitingPushes)
    .innerJoin(sessions, eq(sessions.id, waitingPushes.sessionId))
    .innerJoin(savedTrips, eq(savedTrips.ref, waitingPushes.ref))
    .innerJoin(users, eq(users.id, savedTrips.userId))
    .where(eq(waitingPushes.parcel, parcel));

  return rows.map(({ waiting, device: { token, platform }, trip, accountNotify }) => {
    const { ref, sessionId, day, reason, title, text } = waiting;
    const arrivalMs = trip.arrivalMs + daysBetween(trip.day, day) * DAY_MS;
    const secondsLeft = Math.ceil((arrivalMs - clock.now()) / 1000);
    const isWanted = trip.notify && accountNotify && trip.day <= day && secondsLeft > 0;
    if (!isWanted || !token) return { ref, sessionId };
    const lifetimeSeconds = Math.min(secondsLeft, LONGEST_LIFETIME_SECONDS);
    const push: Push = {
      token,
      platform,
      title,
      text,
      data: { savedTripId: trip.id, reason },
      lifetimeSeconds,
    };
    return { ref, sessionId, push };
  });
}

async function handOver({ push: sender, log }: Context, pushes: Push[]): Promise<Map<Push, PushOutcome>> {
  if (!sender || pushes.length === 0) return new Map();
  const outcomes = await sender.send(pushes).catch((err: unknown) => {
    log.warn({ err }, 'The push gateway cannot be reached');
    return pushes.map((): PushOutcome => 'failed');
  });
  return new Map(pushes.map((push, index) => [push, outcomes[index]]));
}

export async function deliverParcel(
  context: Context,
  metrics: AlertMetrics,
  payload: unknown,
): Promise<void> {
  const { db, log } = context;
  const { parcel, failures } = Delivery.parse(payload);
  const contents = await openParcel(context, parcel);
  const pushes = contents.flatMap(({ push }) => push ?? []);
  const outcomes = await handOver(context, pushes);
  const ended = (outcome: PushOutcome) => pushes.filter((push) => outcomes.get(push) === outcome);
  for (const outcome of new Set(outcomes.values())) metrics.pushes.inc({ outcome }, ended(outcome).length);

  const done = contents
    .filter(({ push }) => !push || outcomes.get(push) !== 'failed')
    .map(({ ref, sessionId }) => ({ ref, sessionId }));
  await db.execute(sql`
    delete from ${waitingPushes} where ${waitingPushes.parcel} = ${parcel}
    and (ref, session_id) in (select ref, session_id from ${rowsOf(waitingPushes, done)})`);

  const deadTokens = ended('dead_token').map(({ token }) => token);
  if (deadTokens.length > 0) {
    await db.update(sessions).set({ pushToken: null }).where(isAmong(sessions.pushToken, deadTokens));
  }
  const [mismatched, failed] = [ended('mismatch').length, ended('failed').length];
  if (mismatched > 0) log.warn({ mismatched }, "Push tokens do not fit the gateway's app or environment");
  if (failed > 0) {
    log.warn({ failed }, 'Pushes failed, and will be tried again');
    await db
      .update(waitingPushes)
      .set({ hasFailed: true })
      .where(and(eq(waitingPushes.parcel, parcel), not(waitingPushes.hasFailed)));
    // The library's own backoff soon grows to longer than a trip lasts.
    const waitSeconds = Math.min(FIRST_RETRY_SECONDS * 2 ** failures, LONGEST_RETRY_SECONDS);
    await addJob(db, DELIVERY_TASK, { parcel, failures: failures + 1 }, waitSeconds);
  }
}

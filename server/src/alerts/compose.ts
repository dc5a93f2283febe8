import type { Journey } from '@perron/domain/journey';
import { gravestReason } from '@perron/domain/trip-news';
import { and, isNotNull } from 'drizzle-orm';
import { isLiveSession } from '../accounts/sessions';
import { sessions } from '../accounts/tables';
import { isAmong } from '../db/bulk';
import type { Context } from '../feature';
import { groupBy } from '../gtfs/columns';
import { remembered } from '../remembered';
import type { Walking } from '../walking/walking';
import type { Check, Verdict } from './check';
import type { Outgoing } from './delivery';
import { forEachTrip } from './for-each-trip';
import { pushText } from './push-text';
import { findWayOn, needsWayOn } from './way-on';

/** By account. */
async function devicesOf({ db }: Context, userIds: string[], nowMs: number) {
  const { id, userId, platform, language, pushToken } = sessions;
  const rows = await db
    .select({ id, userId, platform, language })
    .from(sessions)
    .where(and(isAmong(userId, userIds), isNotNull(pushToken), isLiveSession(nowMs)));
  return groupBy(rows, (row) => row.userId);
}

/** A way on depends on the traveller's own ends and options, so it is searched once for each set of those. */
async function waysOn(context: Context, walking: Walking, check: Check, verdicts: Verdict[]) {
  const trips = verdicts.filter(needsWayOn).map(({ trip }) => trip);
  const saved = await check.journeysOf(trips);
  const searches = new Map<string, Promise<Journey | undefined>>();
  const found = new Map<number, Journey | undefined>();
  // Without a way on, the news itself still goes out.
  await forEachTrip(trips, context.log, async ({ ref, outlineKey }) => {
    const planned = saved.get(ref);
    if (!planned) return;
    const { from, to, options } = planned.query;
    const search = JSON.stringify([outlineKey, from, to, options]);
    found.set(ref, await remembered(searches, search, () => findWayOn(check, walking, planned)));
  });
  return found;
}

/** By trip: a push for each of the account's devices. A trip that has nobody to tell is left out. */
export async function composePushes(context: Context, walking: Walking, check: Check, verdicts: Verdict[]) {
  const pushes = new Map<number, Outgoing[]>();
  const withNews = verdicts.filter(({ news }) => news.length > 0);
  if (withNews.length === 0) return pushes;
  const devices = await devicesOf(
    context,
    withNews.map(({ trip }) => trip.userId),
    check.nowMs,
  );
  const heard = withNews.filter(({ trip }) => devices.has(trip.userId));
  const ways = await waysOn(context, walking, check, heard);

  const texts = new Map<string, ReturnType<typeof pushText>>();
  await forEachTrip(heard, context.log, ({ trip: { ref, day, userId, outlineKey }, sighting, news }) => {
    const wayOn = ways.get(ref);
    const story = JSON.stringify([outlineKey, news, wayOn?.id, wayOn?.plannedArrival]);
    const addressed = (devices.get(userId) ?? []).map(({ id: sessionId, platform, language }) => {
      const text = remembered(texts, language + story, () =>
        pushText(check, sighting, news, wayOn, language),
      );
      return { ref, day, sessionId, platform, reason: gravestReason(news), ...text };
    });
    pushes.set(ref, addressed);
  });
  return pushes;
}

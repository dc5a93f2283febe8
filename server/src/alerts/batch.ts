import { isRepeating } from '@perron/domain/repeats';
import { isAmong } from '../db/bulk';
import type { Context } from '../feature';
import { groupBy } from '../gtfs/columns';
import { onItsNextDay } from '../saved-trips/occurrence';
import { outlineOf } from '../saved-trips/outline';
import { findTripsWhere, updateTrips } from '../saved-trips/store';
import { savedTrips, type StoredTrip } from '../saved-trips/tables';
import type { Walking } from '../walking/walking';
import { judge, observe, type Check, type Verdict } from './check';
import { composePushes } from './compose';
import { tripsOfTheDayAfter } from './day-after';
import type { DueTrip } from './due-trips';
import { forEachTrip } from './for-each-trip';
import { recordIdOf, recordsOf } from './push-records';
import { recordVerdicts } from './record-verdicts';

/** Each distinct journey is read and brought up to date once, however many have saved it. */
async function judgeAll({ db, log }: Context, check: Check, trips: DueTrip[]): Promise<Verdict[]> {
  const companies = groupBy(trips, ({ outlineKey }) => outlineKey);
  const saved = await check.journeysOf([...companies.values()].map(([first]) => first));
  const records = await recordsOf(
    db,
    trips.map(({ userId }) => userId),
  );

  const verdicts: Verdict[] = [];
  await forEachTrip(companies.values(), log, (company) => {
    const journey = saved.get(company[0].ref)?.journey;
    if (!journey) return;
    const observation = observe(check, outlineOf(journey));
    for (const trip of company) {
      const verdict = judge(check, observation, trip, records.get(recordIdOf(trip)) ?? {});
      if (verdict.told) records.set(recordIdOf(trip), verdict.told);
      verdicts.push(verdict);
    }
  });
  return verdicts;
}

const moveToNextDay = ({ db, log }: Context, { snapshot, nowMs }: Check, refs: number[]) =>
  db.transaction(async (tx) => {
    const trips = await findTripsWhere(tx, isAmong(savedTrips.ref, refs)).for('no key update', {
      skipLocked: true,
    });
    const moved: StoredTrip[] = [];
    await forEachTrip(trips, log, (trip) => {
      const next = onItsNextDay(snapshot, trip, nowMs);
      // Due now, this round still comes to it: after downtime its new day may be today.
      if (next.day !== trip.day) moved.push({ ...next, dueAtMs: nowMs });
    });
    await updateTrips(tx, moved);
  });

async function findNews(context: Context, walking: Walking, check: Check, trips: DueTrip[]) {
  const verdicts = await judgeAll(context, check, trips);
  const pushes = await composePushes(context, walking, check, verdicts);
  // News that reaches no device is not recorded, so a phone that registers a moment later still hears it.
  const unlessUnheard = (verdict: Verdict) =>
    verdict.news.length > 0 && !pushes.has(verdict.trip.ref) ? { ...verdict, told: undefined } : verdict;
  return { verdicts: verdicts.map(unlessUnheard), pushes };
}

/** Only the record and the push are tomorrow's: the trip itself stays on its day. */
async function checkDayAfter(context: Context, walking: Walking, check: Check, today: Verdict[]) {
  const trips = await tripsOfTheDayAfter(context, check, today);
  const ahead = { ...check, journeysOf: () => Promise.resolve(trips) };
  const { verdicts, pushes } = await findNews(context, walking, ahead, [...trips.values()]);
  const told = verdicts.flatMap((verdict) => {
    const row = trips.get(verdict.trip.ref)?.row;
    return verdict.told && row ? { ...verdict, row } : [];
  });
  if (told.length > 0) await recordVerdicts(context.db, told, pushes);
}

export async function checkBatch(
  context: Context,
  walking: Walking,
  check: Check,
  trips: DueTrip[],
): Promise<void> {
  const { verdicts, pushes } = await findNews(context, walking, check, trips);
  const movesOn = ({ trip, row }: Verdict) => isRepeating(trip.repetition) && row.arrivalMs <= check.nowMs;
  const staying = verdicts.filter((verdict) => !movesOn(verdict));
  await recordVerdicts(context.db, staying, pushes);

  const arrived = verdicts.filter(movesOn).map(({ trip }) => trip.ref);
  if (arrived.length > 0) await moveToNextDay(context, check, arrived);

  // Tomorrow's push would take the place of today's, so it waits for the next look.
  const late = staying.filter(({ trip, isDayAfterDue }) => isDayAfterDue && !pushes.has(trip.ref));
  if (late.length > 0) await checkDayAfter(context, walking, check, late);
}

import { isRepeating } from '@perron/domain/repeats';
import type { Told } from '@perron/domain/trip-news';
import { isAmong } from '../db/bulk';
import type { Context } from '../feature';
import { groupBy } from '../gtfs/columns';
import { onItsNextDay } from '../saved-trips/occurrence';
import { outlineOf } from '../saved-trips/outline';
import { findTripsWhere, updateTrips } from '../saved-trips/store';
import { savedTrips } from '../saved-trips/tables';
import type { Walking } from '../walking/walking';
import { judge, observe, type Check, type Verdict } from './check';
import { composePushes } from './compose';
import { dueTrips, journeysOf, type DueTrip } from './due-trips';
import { inTurns } from './in-turns';
import { recordIdOf, recordVerdicts } from './record';

/** Each distinct journey is read and brought up to date once, however many have saved it. */
async function judgeAll({ db, log }: Context, check: Check, trips: DueTrip[]): Promise<Verdict[]> {
  const companies = groupBy(trips, ({ outlineKey }) => outlineKey);
  const saved = await journeysOf(
    db,
    [...companies.values()].map(([first]) => first),
  );

  const verdicts: Verdict[] = [];
  const justTold = new Map<string, Told>();
  await inTurns(companies.values(), log, (company) => {
    const journey = saved.get(company[0].ref)?.journey;
    if (!journey) return;
    const observation = observe(check, outlineOf(journey));
    for (const trip of company) {
      const verdict = judge(check, observation, trip, justTold.get(recordIdOf(trip)) ?? trip.told ?? {});
      if (verdict.told) justTold.set(recordIdOf(trip), verdict.told);
      verdicts.push(verdict);
    }
  });
  return verdicts;
}

const moveToNextDay = ({ db }: Context, { snapshot, nowMs }: Check, refs: number[]) =>
  db.transaction(async (tx) => {
    const trips = await findTripsWhere(tx, isAmong(savedTrips.ref, refs)).for('no key update', {
      skipLocked: true,
    });
    const moved = trips
      .map((trip) => onItsNextDay(snapshot, trip, nowMs))
      .filter(({ day }, index) => day !== trips[index].day)
      // Due now, this round still comes to them: after downtime their new day may be today.
      .map((trip) => ({ ...trip, dueAtMs: nowMs }));
    await updateTrips(tx, moved);
  });

async function checkBatch(context: Context, walking: Walking, check: Check, trips: DueTrip[]): Promise<void> {
  const verdicts = await judgeAll(context, check, trips);
  const movesOn = ({ trip, row }: Verdict) => isRepeating(trip.repetition) && row.arrivalMs <= check.nowMs;
  const pushes = await composePushes(context, walking, check, verdicts);
  // News that reaches no device is not recorded, so a phone that registers a moment later still hears it.
  const unlessUnheard = (verdict: Verdict) =>
    verdict.news.length > 0 && !pushes.has(verdict.trip.ref) ? { ...verdict, told: undefined } : verdict;
  await recordVerdicts(
    context.db,
    verdicts.filter((verdict) => !movesOn(verdict)).map(unlessUnheard),
    pushes,
  );

  const arrived = verdicts.filter(movesOn).map(({ trip }) => trip.ref);
  if (arrived.length > 0) await moveToNextDay(context, check, arrived);
}

/** Gives the function that runs one round of checks, and resolves to how many trips it looked at. */
export function createChecker(context: Context, walking: Walking) {
  const { db, clock, snapshots, settings } = context;
  let matchedVersion: string | undefined;

  return async function runRound(stopping?: AbortSignal): Promise<number> {
    const { version } = snapshots.current().plan;
    const round = {
      roundId: clock.now(),
      roundMs: settings.DELAY_CHECK_SECONDS * 1000,
      canPush: !!context.push,
    };
    let last: DueTrip | undefined;
    let checked = 0;
    while (!stopping?.aborted) {
      const trips = await dueTrips(db, clock.now(), last, version === matchedVersion ? undefined : version);
      last = trips.at(-1);
      if (!last) {
        matchedVersion = version;
        break;
      }
      await checkBatch(
        context,
        walking,
        { ...round, snapshot: snapshots.current(), nowMs: clock.now() },
        trips,
      );
      checked += trips.length;
    }
    return checked;
  };
}

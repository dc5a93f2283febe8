import type { Context } from '../feature';
import type { Walking } from '../walking/walking';
import { checkBatch } from './batch';
import { dueTrips, storedJourneysOf, type DueTrip, type JourneysOf } from './due-trips';

/** The rounds that take all coming trips after an import. The second finds those that the first found busy. */
const SWEEPS_PER_IMPORT = 2;

/** Gives the function that runs one round of checks. A batch that fails does not keep the others from it. */
export function createChecker(context: Context, walking: Walking) {
  const { db, clock, snapshots, settings, push } = context;
  const journeysOf: JourneysOf = (trips) => storedJourneysOf(db, trips);
  let swept = { version: '', times: 0 };

  return async function runRound(stopping?: AbortSignal): Promise<{ checked: number }> {
    const { version } = snapshots.current().plan;
    if (version !== swept.version) swept = { version, times: 0 };
    const newVersion = swept.times < SWEEPS_PER_IMPORT ? version : undefined;
    const round = { roundId: clock.now(), roundMs: settings.DELAY_CHECK_SECONDS * 1000, canPush: !!push };

    const failures: unknown[] = [];
    let trips: DueTrip[] = [];
    let checked = 0;
    while (!stopping?.aborted) {
      trips = await dueTrips(db, clock.now(), trips.at(-1), newVersion);
      if (trips.length === 0) break;
      const check = { ...round, journeysOf, snapshot: snapshots.current(), nowMs: clock.now() };
      await checkBatch(context, walking, check, trips).catch((error: unknown) => failures.push(error));
      checked += trips.length;
    }
    if (failures.length > 0) throw failures[0];
    swept.times++;
    return { checked };
  };
}

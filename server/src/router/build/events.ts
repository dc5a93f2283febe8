import { inTurns, takeTurn } from '../../in-turns';
import { findStation, plannedStop } from '../../timetable/lookup';
import { ALIGHTS, BOARDS, NO } from '../../timetable/timetable';
import {
  ENDS,
  NO_ALIGHTING,
  NO_BIKES,
  NO_BOARDING,
  STOP_HAS_STEPS,
  toFrameTime,
  TRAIN_HAS_STEPS,
  type Events,
  type Network,
  type Schedule,
} from '../network';
import type { TimedRun } from './runs-within';

/** A run's ends are kept even where nobody gets on or off, since it may go on as another run there. */
const isEvent = ({ calls, firstCall, lastCall }: TimedRun, call: number) =>
  (calls.flags[call] & (BOARDS | ALIGHTS)) !== 0 || call === firstCall || call === lastCall;

async function copied<Column extends Int32Array | Uint16Array>(from: Column, into: Column): Promise<Column> {
  await takeTurn();
  into.set(from);
  return into;
}

export async function extendRuns({ runs }: Network, added: TimedRun[]): Promise<Network['runs']> {
  const baseCount = runs.trip.length;
  const count = baseCount + added.length;
  const trip = await copied(runs.trip, new Int32Array(count));
  const day = await copied(runs.day, new Int32Array(count));
  const firstEvent = await copied(runs.firstEvent, new Int32Array(count + 1));
  await inTurns(baseCount, count, (from, until) => {
    for (let index = from; index < until; index++) {
      const run = added[index - baseCount];
      let end = firstEvent[index];
      for (let call = run.firstCall; call <= run.lastCall; call++) if (isEvent(run, call)) end++;
      trip[index] = run.trip;
      day[index] = run.day;
      firstEvent[index + 1] = end;
    }
  });
  return { trip, day, firstEvent };
}

/** STOP_HAS_STEPS or 0, by stop. What an editor says of a station overrules the feed for all its stops. */
function stepsByStop({ plan, editorial }: Schedule): Uint8Array {
  const edited = new Map<number | undefined, boolean>();
  for (const [id, stepFree] of editorial.stepFree) edited.set(findStation(plan, id), stepFree === 'no');
  return plan.stops.stepFree.map((stepFree, stop) =>
    (edited.get(plan.stops.station[stop]) ?? stepFree === NO) ? STOP_HAS_STEPS : 0,
  );
}

/** By place: 1 where a search can tell the platforms apart. Elsewhere the day's own is not worth looking up. */
function wherePlatformsMatter({ plan }: Schedule, steps: Uint8Array): Uint8Array {
  const matters = new Uint8Array(plan.stations.length + plan.passingPoints.length);
  matters.set(plan.transfers.particular);
  for (let stop = 0; stop < steps.length; stop++) if (steps[stop]) matters[plan.stops.place[stop]] = 1;
  return matters;
}

/** The base's events, then those of the added runs with `marks` among their flags. */
export async function extendEvents(
  schedule: Schedule,
  base: Network,
  { firstEvent }: Network['runs'],
  added: TimedRun[],
  marks: number,
): Promise<Events> {
  const { plan } = schedule;
  const baseCount = base.runs.trip.length;
  const count = firstEvent[baseCount + added.length];
  const events: Events = {
    place: await copied(base.events.place, new Int32Array(count)),
    stop: await copied(base.events.stop, new Int32Array(count)),
    arrival: await copied(base.events.arrival, new Int32Array(count)),
    departure: await copied(base.events.departure, new Int32Array(count)),
    flags: await copied(base.events.flags, new Uint16Array(count)),
    run: await copied(base.events.run, new Int32Array(count)),
    position: await copied(base.events.position, new Uint16Array(count)),
  };
  const steps = stepsByStop(schedule);
  const platformsMatter = wherePlatformsMatter(schedule, steps);
  const [direction, boards, alights, arrival, departure] = base.mirrored
    ? [-1, ALIGHTS, BOARDS, events.departure, events.arrival]
    : [1, BOARDS, ALIGHTS, events.arrival, events.departure];

  function write(index: number) {
    const run = added[index - baseCount];
    const { trip, day, calls, firstCall, lastCall } = run;
    const origin = toFrameTime(base, run.originSec);
    const ofRun =
      marks |
      (plan.trips.stepFree[trip] === NO ? TRAIN_HAS_STEPS : 0) |
      (plan.trips.bike[trip] === NO ? NO_BIKES : 0);
    const lastEvent = firstEvent[index + 1] - 1;
    let event = base.mirrored ? lastEvent : firstEvent[index];
    for (let call = firstCall; call <= lastCall; call++) {
      if (!isEvent(run, call)) continue;
      const place = plan.stops.place[calls.stop[call]];
      const stop =
        platformsMatter[place] && calls === plan.calls ? plannedStop(plan, call, day) : calls.stop[call];
      const allows = calls.flags[call];
      events.place[event] = place;
      events.stop[event] = stop;
      arrival[event] = origin + direction * calls.arrival[call];
      departure[event] = origin + direction * calls.departure[call];
      events.flags[event] =
        ofRun | steps[stop] | (allows & boards ? 0 : NO_BOARDING) | (allows & alights ? 0 : NO_ALIGHTING);
      events.run[event] = index;
      events.position[event] = call - firstCall;
      event += direction;
    }
    events.flags[lastEvent] |= ENDS;
  }

  await inTurns(baseCount, baseCount + added.length, (from, until) => {
    for (let index = from; index < until; index++) write(index);
  });
  return events;
}

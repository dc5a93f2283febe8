import { remembered } from '../live/remembered';
import { runKey } from '../live/snapshot';
import { findStation, plannedStop } from '../timetable/lookup';
import { onwardRuns } from '../timetable/through-runs';
import { ALIGHTS, BOARDS, NO } from '../timetable/timetable';
import { buildCorridors } from './build-corridors';
import { buildDepartures } from './build-departures';
import { buildHops, buildLines } from './build-lines';
import { inTurns } from './in-turns';
import {
  COMES_THROUGH,
  ENDS,
  GOES_ON,
  NO_ALIGHTING,
  NO_BIKES,
  NO_BOARDING,
  STOP_HAS_STEPS,
  toFrameTime,
  TRAIN_HAS_STEPS,
  type Events,
  type Frame,
  type Network,
} from './network';
import { runsWithin, type Schedule, type TimedRun } from './runs-within';

/** A run's ends are kept even where nobody gets on or off, since it may go on as another run there. */
const isEvent = ({ calls, firstCall, lastCall }: TimedRun, call: number) =>
  (calls.flags[call] & (BOARDS | ALIGHTS)) !== 0 || call === firstCall || call === lastCall;

async function indexRuns(runs: TimedRun[]): Promise<Network['runs']> {
  const trip = new Int32Array(runs.length);
  const day = new Int32Array(runs.length);
  const firstEvent = new Int32Array(runs.length + 1);
  await inTurns(runs.length, (from, until) => {
    for (let index = from; index < until; index++) {
      const run = runs[index];
      let count = 0;
      for (let call = run.firstCall; call <= run.lastCall; call++) if (isEvent(run, call)) count++;
      trip[index] = run.trip;
      day[index] = run.day;
      firstEvent[index + 1] = firstEvent[index] + count;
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

async function buildEvents(schedule: Schedule, frame: Frame, runs: TimedRun[], firstEvent: Int32Array) {
  const { plan } = schedule;
  const count = firstEvent[runs.length];
  const events: Events = {
    place: new Int32Array(count),
    stop: new Int32Array(count),
    arrival: new Int32Array(count),
    departure: new Int32Array(count),
    flags: new Uint16Array(count),
    run: new Int32Array(count),
    position: new Uint16Array(count),
  };
  const steps = stepsByStop(schedule);
  const platformsMatter = wherePlatformsMatter(schedule, steps);
  const [direction, boards, alights, arrival, departure] = frame.mirrored
    ? [-1, ALIGHTS, BOARDS, events.departure, events.arrival]
    : [1, BOARDS, ALIGHTS, events.arrival, events.departure];

  function write(index: number) {
    const run = runs[index];
    const { trip, day, calls, firstCall, lastCall } = run;
    const origin = toFrameTime(frame, run.originSec);
    const ofRun =
      run.version |
      (plan.trips.stepFree[trip] === NO ? TRAIN_HAS_STEPS : 0) |
      (plan.trips.bike[trip] === NO ? NO_BIKES : 0);
    const lastEvent = firstEvent[index + 1] - 1;
    let event = frame.mirrored ? lastEvent : firstEvent[index];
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

  await inTurns(runs.length, (from, until) => {
    for (let index = from; index < until; index++) write(index);
  });
  return events;
}

async function joinSeats({
  plan,
  mirrored,
  runs,
  events,
}: Pick<Network, 'plan' | 'mirrored' | 'runs' | 'events'>) {
  const { trip, day, firstEvent } = runs;
  const joinsByKey = new Map<number, number[]>();
  const seats = new Map<number, number[]>();
  const append = (lists: Map<number, number[]>, key: number, item: number) =>
    remembered(lists, key, (): number[] => []).push(item);

  await inTurns(trip.length, (from, until) => {
    for (let run = from; run < until; run++) {
      for (const next of onwardRuns(plan, trip[run], day[run])) {
        append(joinsByKey, runKey(next.trip, next.day), run);
      }
    }
  });
  await inTurns(joinsByKey.size > 0 ? trip.length : 0, (from, until) => {
    for (let run = from; run < until; run++) {
      for (const former of joinsByKey.get(runKey(trip[run], day[run])) ?? []) {
        const last = firstEvent[(mirrored ? run : former) + 1] - 1;
        const first = firstEvent[mirrored ? former : run];
        if (events.departure[first] < events.arrival[last]) continue;
        events.flags[last] |= GOES_ON;
        events.flags[first] |= COMES_THROUGH;
        append(seats, last, first);
        append(seats, first, last);
      }
    }
  });
  return seats;
}

export async function buildNetwork(schedule: Schedule, frame: Frame): Promise<Network> {
  const { plan } = schedule;
  const { mirrored, fromSec, untilSec } = frame;
  const timedRuns = await runsWithin(schedule, frame);
  const runs = await indexRuns(timedRuns);
  const events = await buildEvents(schedule, frame, timedRuns, runs.firstEvent);
  const placeCount = plan.stations.length + plan.passingPoints.length;
  const seats = await joinSeats({ plan, mirrored, runs, events });
  const departures = await buildDepartures({ fromSec, untilSec, placeCount, events });
  const timed = { placeCount, runs, events, seats };
  const lines = await buildLines(timed);
  const hops = await buildHops(timed, lines);
  const corridors = await buildCorridors(timed, lines);
  return { plan, mirrored, fromSec, untilSec, placeCount, runs, events, seats, departures, hops, corridors };
}

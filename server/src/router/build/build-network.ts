import type { Timetable } from '../../timetable/timetable';
import { changedRuns } from '../changed-runs';
import { AS_EXPECTED, AS_PLANNED, findRun, type Frame, type Network, type Schedule } from '../network';
import { extendCorridors } from './corridors';
import { extendDepartures } from './departures';
import { extendEvents, extendRuns } from './events';
import { addedLines, extendHops } from './lines';
import { expectedRunsWithin, plannedRunsWithin, type TimedRun } from './runs-within';
import { extendSeats } from './seats';

function emptyNetwork(plan: Timetable, { mirrored, fromSec, untilSec }: Frame): Network {
  const placeCount = plan.stations.length + plan.passingPoints.length;
  const [none, noFlags] = [new Int32Array(), new Uint16Array()];
  const byPlace = { first: new Int32Array(placeCount + 1), rows: none };
  return {
    plan,
    mirrored,
    fromSec,
    untilSec,
    placeCount,
    runs: { trip: none, day: none, firstEvent: Int32Array.of(0) },
    events: {
      place: none,
      stop: none,
      arrival: none,
      departure: none,
      flags: noFlags,
      run: none,
      position: noFlags,
    },
    seats: new Map(),
    departures: { first: byPlace.first, time: none, event: none },
    hops: byPlace,
    corridors: { places: { first: Int32Array.of(0), rows: none }, byPlace },
  };
}

async function extend(schedule: Schedule, base: Network, added: TimedRun[], marks: number): Promise<Network> {
  const runs = await extendRuns(base, added);
  const events = await extendEvents(schedule, base, runs, added, marks);
  const timed = { runs, events, seats: await extendSeats(base, { runs, events }) };
  const lines = await addedLines(base, timed);
  const goesSomewhereNew = added.some((run) => findRun(base.runs, run) === undefined);
  return {
    ...base,
    ...timed,
    departures: await extendDepartures(base, events),
    hops: await extendHops(base, timed, lines),
    corridors: goesSomewhereNew ? await extendCorridors(base, timed, lines) : base.corridors,
  };
}

export const plannedNetwork = async (schedule: Schedule, frame: Frame) =>
  extend(schedule, emptyNetwork(schedule.plan, frame), await plannedRunsWithin(schedule.plan, frame), 0);

/** A copy of a planned network in which each changed run stands twice: as planned, and as expected. */
export async function withLiveData(schedule: Schedule, planned: Network): Promise<Network> {
  const network = await extend(schedule, planned, expectedRunsWithin(schedule, planned), AS_EXPECTED);
  const { firstEvent } = planned.runs;
  for (const changed of changedRuns(schedule.overlay)) {
    const run = findRun(planned.runs, changed);
    if (run === undefined) continue;
    for (let event = firstEvent[run]; event < firstEvent[run + 1]; event++)
      network.events.flags[event] |= AS_PLANNED;
  }
  return network;
}

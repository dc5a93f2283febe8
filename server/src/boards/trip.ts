import { toMs } from '@perron/domain/time';
import type { Call, Trip } from '@perron/domain/trip';
import { disruptionIdsOf } from '../disruptions/affected';
import { joinedRuns, type Way } from '../live/joined-runs';
import { RunView } from '../live/run-view';
import type { Snapshot } from '../live/snapshot';
import { dateOf } from '../timetable/calendar';

/** The runs that make up the whole train, in order. */
function partsOfTrain(snapshot: Snapshot, view: RunView): RunView[] {
  const joined = (way: Way) => {
    const runs = joinedRuns(snapshot.plan, view, way).map((run) => new RunView(snapshot, run));
    const deleted = runs.findIndex(({ state }) => state === 'deleted');
    return deleted < 0 ? runs : runs.slice(0, deleted);
  };
  return [...joined('behind').reverse(), view, ...joined('ahead')];
}

/** Where two trips join, the arrival of the one and the departure of the other are one call. */
function throughCalls(parts: RunView[]): Call[] {
  const calls: Call[] = [];
  parts.forEach((part, index) => {
    const own = part.calls();
    const before = index > 0 ? parts[index - 1] : undefined;
    const arrival = before?.serves(before.last) && part.serves(0) ? calls.pop() : undefined;
    if (arrival) {
      const { plannedArr, expectedArr, cancelled } = arrival;
      own[0] = { ...own[0], plannedArr, expectedArr, cancelled: cancelled && own[0].cancelled };
    }
    calls.push(...own);
  });
  return calls;
}

export function describeTrip(snapshot: Snapshot, view: RunView): Trip {
  const parts = partsOfTrain(snapshot, view);
  return {
    ...view.label(0),
    cancelled: view.state !== 'running',
    stepFree: view.amenity('stepFree'),
    bike: view.amenity('bike'),
    calls: view.calls(),
    throughCalls: parts.length > 1 ? throughCalls(parts) : undefined,
  };
}

/** Of all that touches any part of the train. */
export const disruptionIdsOfTrain = (snapshot: Snapshot, view: RunView, nowMs: number) =>
  partsOfTrain(snapshot, view).flatMap((part) => {
    const passage = {
      train: part.train,
      serviceDate: dateOf(part.day),
      stationIds: part.calls().map(({ stationId }) => stationId),
      fromMs: toMs(part.plannedTime(0, 'departure')),
      untilMs: toMs(part.expectedTime(part.last, 'arrival') ?? part.plannedTime(part.last, 'arrival')),
    };
    return disruptionIdsOf(snapshot, passage, nowMs);
  });

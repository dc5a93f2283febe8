import type { Arrival, ArrivalBoard, Departure, DepartureBoard } from '@perron/domain/board';
import { minutesOffPlan } from '@perron/domain/delay';
import { LIMITS } from '@perron/domain/limits';
import { instantAt } from '../live/instants';
import { RunView } from '../live/run-view';
import type { Snapshot } from '../live/snapshot';
import { DAY_SECONDS, dayOrigin } from '../timetable/calendar';
import { ALIGHTS, BOARDS } from '../timetable/timetable';
import { stationCalls, type BoardEvent, type StationCall } from './station-calls';
import { farEnd } from './far-end';

/** How far an empty board looks for the next train. Some lines run only in summer. */
const NEXT_WITHIN_DAYS = 366;

/** Nothing where no traveller can get on (for arrivals: off), or the train goes no further (comes from nowhere). */
function rowOf(snapshot: Snapshot, call: StationCall, event: BoardEvent) {
  const { position } = call;
  const view = new RunView(snapshot, call);
  if (!view.serves(position, event === 'departure' ? BOARDS : ALIGHTS)) return undefined;
  const { planned, actual } = farEnd(snapshot, view, position, event === 'departure' ? 'ahead' : 'behind');
  if (planned === undefined) return undefined;

  const plannedTime = view.plannedTime(position, event);
  const cancelled = view.isCancelled(position);
  const expectedTime = cancelled ? undefined : view.expectedTime(position, event);
  const row = Object.assign(view.label(position), view.platforms(position), {
    stationId: view.station(position).id,
    plannedTime,
    expectedTime,
    delayMin: expectedTime ? minutesOffPlan(call.time * 1000, expectedTime) : 0,
    cancelled,
  });
  return { row, plannedEnd: planned, earlyEnd: cancelled || actual === planned ? undefined : actual };
}

function departureOf(snapshot: Snapshot, call: StationCall): Departure | undefined {
  const found = rowOf(snapshot, call, 'departure');
  return found && Object.assign(found.row, { endsAt: found.earlyEnd });
}

function arrivalOf(snapshot: Snapshot, call: StationCall): Arrival | undefined {
  const found = rowOf(snapshot, call, 'arrival');
  return found && Object.assign(found.row, { origin: found.plannedEnd, startsAt: found.earlyEnd });
}

function boardOf<Row extends Departure | Arrival>(
  event: BoardEvent,
  describe: (snapshot: Snapshot, call: StationCall) => Row | undefined,
  snapshot: Snapshot,
  station: number,
  atMs: number,
): { rows: Row[]; next?: Row } {
  const { plan } = snapshot;
  const from = Math.floor(atMs / 1000);
  const until = from + LIMITS.boardHours * 3600;
  const rows = stationCalls(snapshot, station, event, from, until)
    .map((call) => describe(snapshot, call))
    .filter((row) => row !== undefined);
  if (rows.length > 0) return { rows };

  const first = Math.max(until, dayOrigin(plan, plan.firstDay));
  const last = Math.min(
    first + NEXT_WITHIN_DAYS * DAY_SECONDS,
    dayOrigin(plan, plan.lastDay) + plan.latestTime,
  );
  for (let start = first; start <= last; start += DAY_SECONDS) {
    for (const call of stationCalls(snapshot, station, event, start, start + DAY_SECONDS)) {
      const next = describe(snapshot, call);
      if (next && !next.cancelled) return { rows, next };
    }
  }
  return { rows };
}

const stamp = ({ live }: Snapshot, nowMs: number) => ({
  updatedAt: instantAt(Math.floor(nowMs / 1000)),
  live,
});

export function departureBoard(
  snapshot: Snapshot,
  station: number,
  nowMs: number,
  atMs = nowMs,
): DepartureBoard {
  const { rows, next } = boardOf('departure', departureOf, snapshot, station, atMs);
  return { departures: rows, next, ...stamp(snapshot, nowMs) };
}

export function arrivalBoard(snapshot: Snapshot, station: number, nowMs: number, atMs = nowMs): ArrivalBoard {
  const { rows, next } = boardOf('arrival', arrivalOf, snapshot, station, atMs);
  return { arrivals: rows, next, ...stamp(snapshot, nowMs) };
}

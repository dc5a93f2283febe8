import type { Call, Platforms, RunLabel } from '@perron/domain/trip';
import type { Availability } from '@perron/domain/values';
import { dateOf, dayOrigin } from '../timetable/calendar';
import { plannedStop } from '../timetable/lookup';
import { ALIGHTS, BOARDS, NO, YES, type PlanStation, type Timetable } from '../timetable/timetable';
import { instantAt } from './instants';
import { destinationOf } from './joined-runs';
import { plannedCalls, trainOf } from './planned-run';
import { plannedPlatform } from './platforms';
import {
  EXPECTED,
  runKey,
  SKIPPED,
  type LiveRun,
  type Run,
  type RunCalls,
  type Snapshot,
  type Train,
} from './snapshot';

const AVAILABILITY: Record<number, Availability | undefined> = { [YES]: 'yes', [NO]: 'no' };

/** One run in a traveller's terms: the plan's, with live data over it. Calls are known by their position. */
export class RunView implements Run {
  readonly trip: number;
  readonly day: number;
  readonly live: LiveRun | undefined;
  readonly planned: RunCalls;
  readonly train: Train;
  readonly last: number;
  readonly #plan: Timetable;
  readonly #origin: number;

  constructor({ plan, overlay }: Snapshot, { trip, day }: Run) {
    this.trip = trip;
    this.day = day;
    this.live = overlay.get(runKey(trip, day));
    this.planned = this.live?.planned ?? plannedCalls(plan, trip);
    this.train = this.live?.extra ?? trainOf(plan, trip);
    this.last = this.planned.stop.length - 1;
    this.#plan = plan;
    this.#origin = dayOrigin(plan, day);
  }

  get state(): LiveRun['state'] {
    return this.live?.state ?? 'running';
  }

  /** Whether the timetable lets people on (`BOARDS`) or off (`ALIGHTS`) there; by default, either. */
  serves(position: number, flags = BOARDS | ALIGHTS): boolean {
    const possible = (position < this.last ? BOARDS : 0) | (position > 0 ? ALIGHTS : 0);
    return (this.planned.flags[position] & possible & flags) !== 0;
  }

  /** Only for a call that is served. */
  station(position: number): PlanStation {
    return this.#plan.stations[this.#plan.stops.station[this.planned.stop[position]]];
  }

  /** The stop, and so the platform, that the train is now to use. */
  stop(position: number): number {
    const plan = this.#plan;
    return (
      this.live?.stop[position] ?? plannedStop(plan, plan.trips.firstCall[this.trip] + position, this.day)
    );
  }

  isSkipped(position: number): boolean {
    return this.live !== undefined && (this.live.marks[position] & SKIPPED) !== 0;
  }

  isCancelled(position: number): boolean {
    return this.state !== 'running' || this.isSkipped(position);
  }

  plannedTime(position: number, event: 'arrival' | 'departure'): string {
    return instantAt(this.#origin + this.planned[event][position]);
  }

  expectedTime(position: number, event: 'arrival' | 'departure'): string | undefined {
    const { live } = this;
    const isExpected = live && (live.marks[position] & (EXPECTED | SKIPPED)) === EXPECTED;
    return isExpected ? instantAt(this.#origin + live[event][position]) : undefined;
  }

  platforms(position: number): Platforms {
    return (
      this.live?.platforms?.[position] ?? {
        platformPlanned: plannedPlatform(this.#plan, this, this.planned, position),
        platformActual: undefined,
      }
    );
  }

  /** Left out when unknown, as for every extra train. */
  amenity(name: 'stepFree' | 'bike'): Availability | undefined {
    return AVAILABILITY[this.#plan.trips[name][this.trip]];
  }

  /** With the destination that the train shows at that call. */
  label(position: number): Omit<RunLabel, 'cancelled'> {
    const { kind, tripId, startTime, routeName, trainType } = this.train;
    const extra = this.live?.extra;
    return {
      kind,
      tripId,
      serviceDate: dateOf(this.day),
      startTime,
      routeName,
      trainType,
      headsign: extra?.headsign ?? destinationOf(this.#plan, this, position),
      extra: (extra && !extra.isReplacement) || undefined,
    };
  }

  /** The calls that are served from one position to another, both included. */
  calls(from = 0, to = this.last): Call[] {
    const calls: Call[] = [];
    for (let position = from; position <= to; position++) {
      if (this.serves(position)) calls.push(this.#call(position));
    }
    return calls;
  }

  #call(position: number): Call {
    const { id, name } = this.station(position);
    const { platformPlanned, platformActual } = this.platforms(position);
    const [arrives, leaves] = [position > 0, position < this.last];
    return {
      stationId: id,
      name,
      plannedArr: arrives ? this.plannedTime(position, 'arrival') : undefined,
      plannedDep: leaves ? this.plannedTime(position, 'departure') : undefined,
      expectedArr: arrives ? this.expectedTime(position, 'arrival') : undefined,
      expectedDep: leaves ? this.expectedTime(position, 'departure') : undefined,
      platformPlanned,
      platformActual,
      cancelled: this.isCancelled(position),
    };
  }
}

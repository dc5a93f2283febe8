import type { End } from './lower-bounds';
import { firstFrom, NEVER } from './network';
import type { Sweep } from './sweep';
import type { Start } from './trace';

/** The departures from the stations where a search starts, in the order of setting out, latest first. */
export class Starts implements Start {
  boardings: number[] = [];
  /** No journey from these stations takes fewer. */
  readonly fewestTrains: number;
  readonly fewestSeconds: number;
  /** By end: the index of its latest departure that has not been taken. */
  readonly #next: number[];

  constructor(
    private readonly sweep: Sweep,
    private readonly ends: End[],
    latest: number,
  ) {
    const { first, time } = sweep.network.departures;
    const { trains, seconds } = sweep.bounds;
    const shift = sweep.via >= 0 ? sweep.network.placeCount : 0;
    this.fewestTrains = Math.max(1, Math.min(...ends.map(({ station }) => trains[shift + station])));
    this.fewestSeconds = Math.min(...ends.map(({ station }) => seconds[shift + station]));
    this.#next = ends.map(
      ({ station, seconds }) => firstFrom(time, first[station], first[station + 1], latest + seconds + 1) - 1,
    );
  }

  /** When to set out for the latest departure that is left; negative when there is none. */
  nextTime(): number {
    const { time } = this.sweep.network.departures;
    let latest = -NEVER;
    for (let end = 0; end < this.ends.length; end++) {
      latest = Math.max(latest, time[this.#next[end]] - this.ends[end].seconds);
    }
    return latest;
  }

  /** Moves on to the departures that are left and can be caught by setting out at `earliest`. */
  take(earliest: number): number[] {
    const { departures, events } = this.sweep.network;
    this.boardings = [];
    for (let end = 0; end < this.ends.length; end++) {
      while (departures.time[this.#next[end]] - this.ends[end].seconds >= earliest) {
        const event = departures.event[this.#next[end]--];
        if ((events.flags[event] & this.sweep.barsBoarding) === 0) this.boardings.push(event);
      }
    }
    return this.boardings;
  }

  walkM(boarding: number): number {
    const here = this.sweep.network.events.place[boarding];
    return this.ends.find(({ station }) => station === here)?.distanceM ?? 0;
  }
}

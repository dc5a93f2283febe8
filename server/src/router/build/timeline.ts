import { inTurns } from '../../in-turns';
import { changeTable } from '../change-table';
import { ENDS, GOES_ON, NEVER, NO_ALIGHTING, NO_BOARDING, type Network } from '../network';
import { areasOf } from './areas';
import { byDeparture } from './departures';

/**
 * A network's steps in order of time, where a step takes a train from one event to the next. Step n has two
 * nodes: 2n is being aboard for it, and 2n + 1 is waiting where it leaves, free to take it or a later one.
 *
 * It allows all that the search does and a little more: any train at a hub, after the quickest change there.
 */
export interface Timeline {
  /** By event: the step that leaves it, or 0 for none. */
  stepOf: Int32Array;
  /** By step: the event that it leaves, and when. */
  event: Int32Array;
  time: Int32Array;
  /** For each step, the nodes reached by STAY, CHANGE and WAIT. They belong to later steps. */
  links: Int32Array;
  islandOf: Int32Array;
  /** By island: its steps lie from `first` up to `end`. */
  first: Int32Array;
  end: Int32Array;
}

const STAY = 0;
export const CHANGE = 1;
export const WAIT = 2;

/** The nodes of step 0. A link is UNKNOWN where trains that take no time leave no order between two steps. */
const NOWHERE = 0;
export const UNKNOWN = 1;

/** Of steps added out of turn, or passed over for a change. Stopping short only makes the bounds weaker. */
const LONGEST_CHAIN = 500;

class Builder implements Timeline {
  readonly stepOf: Int32Array;
  readonly event: Int32Array;
  readonly time: Int32Array;
  readonly links: Int32Array;
  readonly islandOf: Int32Array;
  readonly first: Int32Array;
  readonly end: Int32Array;
  readonly #hubOf: Int32Array;
  /** By hub: the waiting node of the earliest step so far. */
  readonly #earliest: Int32Array;
  readonly #changeSeconds: Int32Array;

  constructor(
    private readonly network: Network,
    private readonly hidden: number,
  ) {
    const { placeCount, events, seats } = network;
    const { hubOf, islandOf, eventCounts } = areasOf(network);
    this.#hubOf = hubOf;
    this.islandOf = islandOf;
    this.#earliest = new Int32Array(placeCount);
    // No option but a shorter minimum makes a change quicker than it is in this table.
    const changes = changeTable(network, { walkSpeed: Infinity });
    this.#changeSeconds = changes.first
      .subarray(1)
      .map((end, station) =>
        changes.leastSeconds.subarray(changes.first[station], end).reduce((a, b) => Math.min(a, b)),
      );

    const room = eventCounts.slice();
    for (const [event, others] of seats) room[this.islandOf[events.place[event]]] += others.length - 1;
    let count = 1;
    this.end = room.map((steps) => (count += steps));
    this.first = this.end.slice();
    this.stepOf = new Int32Array(events.place.length);
    this.links = new Int32Array(3 * count);
    this.event = new Int32Array(count);
    this.time = new Int32Array(count);
    this.time[0] = NEVER;
  }

  /** Events come latest first. Within one second, a step that another leads to is added out of turn. */
  add(event: number, depth = 0): void {
    const { place, flags } = this.network.events;
    if (flags[event] & (ENDS | this.hidden) || this.stepOf[event] !== 0 || !this.#isInFrame(event)) return;
    this.stepOf[event] = -1;

    const next = event + 1;
    let stay = flags[next] & ENDS ? NOWHERE : this.#aboard(next, depth);
    if (flags[next] & GOES_ON) stay = this.#seated(next, depth);

    const hub = this.#hubOf[place[event]];
    const step = this.#step(event, stay, this.#changing(next), this.#earliest[hub]);
    this.stepOf[event] = step;
    if ((flags[event] & NO_BOARDING) === 0) this.#earliest[hub] = 2 * step + 1;
  }

  #isInFrame(event: number): boolean {
    const { events, fromSec, untilSec } = this.network;
    return events.departure[event] >= 0 && events.departure[event] <= untilSec - fromSec;
  }

  #step(event: number, stay: number, change: number, wait: number): number {
    const { place, departure } = this.network.events;
    const step = --this.first[this.islandOf[place[event]]];
    this.event[step] = event;
    this.time[step] = departure[event];
    this.links[3 * step + STAY] = stay;
    this.links[3 * step + CHANGE] = change;
    this.links[3 * step + WAIT] = wait;
    return step;
  }

  #aboard(event: number, depth: number): number {
    if (this.stepOf[event] === 0 && depth < LONGEST_CHAIN) this.add(event, depth + 1);
    if (this.stepOf[event] > 0) return 2 * this.stepOf[event];
    return this.#isInFrame(event) ? UNKNOWN : NOWHERE;
  }

  /** Where a train divides, a step that belongs to no event offers the choice between its portions. */
  #seated(last: number, depth: number): number {
    const { events, seats } = this.network;
    let node = NOWHERE;
    for (const first of seats.get(last) ?? []) {
      if (events.flags[first] & this.hidden) continue;
      const portion = this.#aboard(first, depth);
      node = node === NOWHERE ? portion : 2 * this.#step(last - 1, portion, NOWHERE, node) + 1;
    }
    return node;
  }

  #changing(event: number): number {
    const { place, arrival, departure, flags } = this.network.events;
    if (flags[event] & NO_ALIGHTING) return NOWHERE;
    const ready = arrival[event] + this.#changeSeconds[place[event]];
    if (ready >= NEVER) return NOWHERE;
    if (ready <= departure[event - 1]) return UNKNOWN;
    const { time, links } = this;
    let node = this.#earliest[this.#hubOf[place[event]]];
    for (let passed = 0; time[node >> 1] < ready && passed < LONGEST_CHAIN; passed++)
      node = links[3 * (node >> 1) + WAIT];
    return node;
  }
}

/** Without the runs that have the flag `hidden`. */
export async function buildTimeline(network: Network, hidden: number): Promise<Timeline> {
  const order = await byDeparture(network, network.events);
  const builder = new Builder(network, hidden);
  await inTurns(0, order.length, (from, until) => {
    for (let index = from; index < until; index++) builder.add(order[order.length - 1 - index]);
  });
  return builder;
}

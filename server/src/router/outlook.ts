import { CHANGE, UNKNOWN, WAIT, type Timeline } from './build/timeline';
import {
  AT_VIA,
  BEST_LABEL,
  BEST_RANK,
  changesOf,
  halfOf,
  halfWith,
  isAsGood,
  labelSteps,
  rankOf,
} from './labels';
import { firstFrom, NEVER, NO_ALIGHTING } from './network';
import type { Sweep } from './sweep';

/** A search that passes more departures than this has weak bounds, and is better off with its own marks. */
const MOST_PASSED = 8192;
/** Labelling a little ahead of need spares most departures a call of their own. */
const AHEAD_SECONDS = 900;

/** Searches take turns with these, as with their other buffers. Steps outside the range have no labels. */
const shared = { labels: new Int32Array(), from: 0, until: 0 };

/** The last distinct times before the limit, rising: from the best rank, which stands for all sooner, to none. */
function rankedTimes(goalTimes: Int32Array, limit: number): Int32Array {
  const ranked = new Int32Array(BEST_RANK + 1).fill(-NEVER);
  let index = BEST_RANK;
  ranked[index] = NEVER;
  for (let next = firstFrom(goalTimes, 1, goalTimes.length, limit) - 1; next > 0 && index > 1; next--) {
    if (goalTimes[next] < ranked[index]) ranked[--index] = goalTimes[next];
  }
  return ranked;
}

/**
 * Lower bounds that know the time of day, for a search with a via station. Such a journey is so long that the
 * usual bounds fall hours short, and the search would ride most trains in the country twice over.
 *
 * They hold for journeys with a change: a direct train has a limit of its own, which may be far later.
 */
export class Outlook {
  readonly #labels: Int32Array;
  readonly #goalTimes: Int32Array;
  readonly #limit: number;
  readonly #firstStep: number;
  /** The steps from this one, and from this time, have their labels. */
  #knownStep: number;
  #knownTime = NEVER;
  #passed = 0;

  constructor(
    private readonly sweep: Sweep,
    private readonly timeline: Timeline,
  ) {
    const { time, first, end, islandOf } = timeline;
    this.#limit = sweep.limits[2];
    this.#goalTimes = rankedTimes(sweep.bounds.goalTimes, this.#limit);
    this.#firstStep = first[islandOf[sweep.via]];
    this.#knownStep = firstFrom(time, this.#firstStep, end[islandOf[sweep.via]], this.#limit);

    if (shared.labels.length < 2 * time.length) shared.labels = new Int32Array(2 * time.length);
    this.#labels = shared.labels.fill(0, 2 * shared.from, 2 * shared.until);
    this.#labels[UNKNOWN] = BEST_LABEL;
    shared.from = shared.until = this.#knownStep;
  }

  /** Labels the steps back to this time. */
  extendTo(start: number): void {
    if (start >= this.#knownTime) return;
    const time = start - AHEAD_SECONDS;
    const step = firstFrom(this.timeline.time, this.#firstStep, this.#knownStep, time);
    this.#seedFrom(time);
    labelSteps(this.timeline.links, this.#labels, step, this.#knownStep);
    shared.from = Math.min(shared.from, step);
    this.#knownStep = step;
    this.#knownTime = time;
  }

  /** Whether to stay on the nth train as it leaves this event. */
  isWorthRiding(event: number, beforeVia: boolean, trains: number): boolean {
    const step = this.timeline.stepOf[event];
    return step < this.#knownStep || this.#roundOf(2 * step, beforeVia, trains, trains) < NEVER;
  }

  /** The first round, from this one on, in which to change here to the nth train; NEVER if there is no need. */
  roundToChange(alighting: number, beforeVia: boolean, trains: number, round: number): number {
    return this.#roundOf(this.#waitingAfter(alighting), beforeVia, trains, round);
  }

  /**
   * Has the search try the changes that are due in this round, and gives the round of those that are left: this
   * very round if it cannot tell.
   */
  change(alighting: number, beforeVia: boolean, trains: number, round: number): number {
    const { event, links } = this.timeline;
    const labels = this.#labels;
    const waiting = this.#waitingAfter(alighting);
    if (waiting === UNKNOWN || this.#passed > MOST_PASSED) return round;
    if (this.#roundOf(waiting, beforeVia, trains, round) === NEVER) return NEVER;

    const wanted = halfWith(this.#rankBefore(this.sweep.limits[round]), round - trains);
    for (
      let node = waiting;
      isAsGood(halfOf(labels[node], beforeVia), wanted);
      node = links[3 * (node >> 1) + WAIT]
    ) {
      if (isAsGood(halfOf(labels[node - 1], beforeVia), wanted))
        this.sweep.tryChange(alighting, event[node >> 1], beforeVia, trains);
      this.#passed++;
    }
    return this.#roundOf(waiting, beforeVia, trains, round + 1);
  }

  #rankBefore(time: number): number {
    return BEST_RANK + 1 - firstFrom(this.#goalTimes, 0, BEST_RANK, time);
  }

  #waitingAfter(alighting: number): number {
    const step = this.timeline.stepOf[alighting - 1];
    return step < this.#knownStep ? UNKNOWN : this.timeline.links[3 * step + CHANGE];
  }

  /** The fewest trains of a journey that has its nth at this node and may beat the limits, or else NEVER. */
  #roundOf(node: number, beforeVia: boolean, trains: number, atLeast: number): number {
    const half = halfOf(this.#labels[node], beforeVia);
    const total = Math.max(atLeast, trains + changesOf(half));
    return this.#goalTimes[BEST_RANK - rankOf(half)] < this.sweep.limits[total] ? total : NEVER;
  }

  /** A step into a station leaves before the train's call there does, so it has its seed in good time. */
  #seedFrom(time: number): void {
    const { goals, via, network } = this.sweep;
    const { arrival, flags } = network.events;
    for (const { station, seconds } of goals) {
      for (const event of this.#newEventsAt(station, time)) {
        const goalTime = arrival[event] + seconds;
        if (goalTime >= this.#limit || flags[event] & NO_ALIGHTING) continue;
        this.#seed(event - 1, halfWith(this.#rankBefore(goalTime + 1), 0));
      }
    }
    for (const event of this.#newEventsAt(via, time)) {
      this.#seed(event - 1, AT_VIA);
      this.#seed(event, AT_VIA);
    }
  }

  #newEventsAt(station: number, from: number): Int32Array {
    const { first, time, event } = this.sweep.network.departures;
    const end = firstFrom(time, first[station], first[station + 1], this.#knownTime);
    return event.subarray(firstFrom(time, first[station], end, from), end);
  }

  #seed(event: number, label: number): void {
    const step = event < 0 ? 0 : this.timeline.stepOf[event];
    if (step < this.#firstStep || step >= this.#knownStep) return;
    this.#labels[2 * step] |= label;
    shared.from = Math.min(shared.from, step);
  }
}

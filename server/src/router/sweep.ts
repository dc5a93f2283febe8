import type { SearchOptions } from '@perron/domain/journey-query';
import { changeTable, secondsBetween, type ChangeTable } from './change-table';
import { lowerBounds, MOST_TRAINS, type End, type LowerBounds } from './lower-bounds';
import {
  AS_EXPECTED,
  AS_PLANNED,
  ENDS,
  firstFrom,
  GOES_ON,
  NEVER,
  NO_ALIGHTING,
  NO_BIKES,
  NO_BOARDING,
  PASSES,
  STOP_HAS_STEPS,
  TRAIN_HAS_STEPS,
  type Network,
} from './network';
import { Outlook } from './outlook';
import { Stacks } from './stacks';
import { timelineDemand, type TimelineDemand } from './timeline-demand';

/** The traveller's options, with `via` as a station's index. */
export type Wishes = Omit<SearchOptions, 'via'> & { viaStation?: number };

/** The trains as the timetable has them, or as they are expected to run. */
export type Running = 'planned' | 'expected';

/** A search runs from start to end without a pause, so all of them can share these. */
const buffers = { reached: new Uint8Array(), unboarded: new Int32Array() };
const alightings = new Stacks(MOST_TRAINS + 1);
/** By round: the states from which a change has yet to be tried. */
const pending = new Stacks(MOST_TRAINS + 1);

/**
 * The search. Each call of `explore` sets out on some departures, earlier than those of the call before, and
 * follows them a round at a time: round n tries the changes that may lead to a journey of n trains. What a later
 * departure has reached with as few trains cannot be worth reaching again, so each call touches only what is new.
 *
 * A state is an event, plus the number of events while the via station is still ahead.
 */
export class Sweep {
  readonly changes: ChangeTable;
  readonly bounds: LowerBounds;
  readonly via: number;
  /** The flags that keep this traveller off a train, from boarding and from alighting. */
  readonly barsTrain: number;
  readonly barsBoarding: number;
  readonly barsAlighting: number;

  /** By number of trains: a journey is of use only if it arrives before this. It only ever falls. */
  readonly limits: number[];
  /** By state: the fewest trains with which the traveller has arrived there. */
  readonly reached: Uint8Array;
  /** By number of trains: the states at which the last `explore` could get off. */
  readonly alightings = alightings;
  /** As given to the last `explore`. */
  notBefore = 0;

  /** By station and number of trains: its departures from this index on have been dealt with. */
  readonly #unboarded: Int32Array;
  readonly #demand: TimelineDemand | undefined;
  #outlook: Outlook | undefined;
  #earliestStart = NEVER;
  #changesTried = 0;
  #round = 0;
  #soonest = NEVER;

  constructor(
    readonly network: Network,
    readonly goals: End[],
    readonly wishes: Wishes,
    running: Running,
    arriveBy: number,
  ) {
    const { viaStation, stepFree, bike, maxTransfers = MOST_TRAINS - 1 } = wishes;
    this.changes = changeTable(network, wishes);
    this.bounds = lowerBounds(network, this.changes, goals, viaStation);
    this.via = viaStation ?? -1;
    const hidden = running === 'planned' ? AS_EXPECTED : AS_PLANNED;
    this.barsTrain = hidden | (stepFree ? TRAIN_HAS_STEPS : 0) | (bike ? NO_BIKES : 0);
    const barred = this.barsTrain | (stepFree ? STOP_HAS_STEPS : 0);
    this.barsBoarding = NO_BOARDING | ENDS | barred;
    this.barsAlighting = NO_ALIGHTING | barred;
    this.limits = [];
    for (let trains = 0; trains <= 2 * MOST_TRAINS + 1; trains++) {
      this.limits.push(trains <= maxTransfers + 1 ? NEVER : -NEVER);
    }
    this.tighten(0, arriveBy + 1);

    const layers = viaStation === undefined ? 1 : 2;
    const states = layers * network.events.place.length;
    const slots = layers * network.placeCount * MOST_TRAINS;
    if (buffers.reached.length < states) buffers.reached = new Uint8Array(states);
    if (buffers.unboarded.length < slots) buffers.unboarded = new Int32Array(slots);
    this.reached = buffers.reached.fill(MOST_TRAINS + 1, 0, states);
    this.#unboarded = buffers.unboarded.fill(0, 0, slots);
    this.#demand = viaStation === undefined ? undefined : timelineDemand(network, hidden, wishes);
  }

  /** Journeys of this many trains or more must now arrive before `time`. */
  tighten(trains: number, time: number): void {
    const { limits } = this;
    if (limits[trains] <= time) return;
    // Where trains are few, the last one before that time is hours earlier, and so is the limit.
    const { goalTimes } = this.bounds;
    const limit = goalTimes[firstFrom(goalTimes, 1, goalTimes.length, time) - 1] + 1;
    for (let more = trains; limits[more] > limit; more++) limits[more] = limit;
  }

  /**
   * Boards at these events, and gives the arrival for each number of trains that beats its limit, fewest trains
   * first. No later train is boarded before `notBefore`.
   */
  explore(boardings: number[], notBefore = 0) {
    const { limits } = this;
    const arrivals: { trains: number; time: number }[] = [];
    alightings.clear();
    pending.clear();
    this.notBefore = notBefore;
    if (this.#demand && limits[2] > -NEVER) this.#lookAhead(this.#demand, boardings);

    for (let trains = 1; limits[trains] > -NEVER; trains++) {
      this.#soonest = NEVER;
      this.#round = trains;
      if (trains === 1) for (const event of boardings) this.#ride(event, this.via >= 0, 1);
      if (this.#outlook) this.#changeByOutlook(this.#outlook, trains);
      if (pending.sizes[trains] > 0) this.#change(trains);
      if (this.#soonest < limits[trains]) {
        arrivals.push({ trains, time: this.#soonest });
        this.tighten(trains, this.#soonest);
      }
      if (trains >= pending.highest) break;
    }
    return arrivals;
  }

  /** Extends the outlook to these events or, while there is no timeline for one, tells what it would have saved. */
  #lookAhead(demand: TimelineDemand, boardings: number[]): void {
    const covered = Math.min(this.#earliestStart, this.limits[2]);
    let start = covered;
    for (const event of boardings) start = Math.min(start, this.network.events.departure[event]);
    if (start === covered) return;

    if (demand.timeline) (this.#outlook ??= new Outlook(this, demand.timeline)).extendTo(start);
    else demand.note(this.via, this.#changesTried, covered - start);
    this.#earliestStart = start;
    this.#changesTried = 0;
  }

  callsAtVia(event: number): boolean {
    const { place, flags } = this.network.events;
    return place[event] === this.via && (flags[event] & PASSES) !== PASSES;
  }

  goalAt(station: number): End | undefined {
    for (const goal of this.goals) if (goal.station === station) return goal;
    return undefined;
  }

  #ride(event: number, beforeVia: boolean, trains: number): void {
    const { limits, reached, barsAlighting, network, via } = this;
    const { place, arrival, flags } = network.events;
    const { seconds: secondsLeft, trains: trainsLeft } = this.bounds;
    const { quickestSeconds } = this.changes;
    const outlook = this.#outlook;
    if (beforeVia && this.callsAtVia(event)) beforeVia = false;

    do {
      event++;
      let state = event;
      let node = place[event];
      if (node === via && this.callsAtVia(event)) beforeVia = false;
      if (beforeVia) {
        state += place.length;
        node += network.placeCount;
      }
      if (reached[state] <= trains) return;
      reached[state] = trains;

      const more = trainsLeft[node];
      if (outlook && (trains > 1 || more > 1) && !outlook.isWorthRiding(event - 1, beforeVia, trains)) return;
      const soonest = arrival[event] + secondsLeft[node] + more * quickestSeconds;
      if (soonest >= limits[trains + more]) {
        // Staying aboard saves one of the trains that are still needed from here.
        if (more === 0 || soonest - quickestSeconds >= limits[trains + more - 1]) return;
      } else if ((flags[event] & barsAlighting) === 0) {
        let round = Math.max(this.#round, trains + Math.max(1, more));
        if (outlook) round = outlook.roundToChange(event, beforeVia, trains + 1, round);
        if (round <= MOST_TRAINS) pending.push(round, state);
        if (round <= MOST_TRAINS || more === 0) alightings.push(trains, state);
        if (more === 0 && !beforeVia) {
          const walkSeconds = this.goalAt(node)?.seconds ?? NEVER;
          this.#arrive(trains, arrival[event] + walkSeconds);
        }
      }
    } while ((flags[event] & ENDS) === 0);

    if (flags[event] & GOES_ON) this.#staySeated(event, beforeVia, trains);
  }

  /** Lowers the limits for the rest of the round too, but leaves room for the journeys that tie. */
  #arrive(trains: number, time: number): void {
    if (time >= this.limits[trains]) return;
    this.#soonest = time;
    this.tighten(trains, time + 1);
  }

  #staySeated(last: number, beforeVia: boolean, trains: number): void {
    const { events, seats } = this.network;
    for (const first of seats.get(last) ?? []) {
      if ((events.flags[first] & this.barsTrain) === 0) this.#ride(first, beforeVia, trains);
    }
  }

  /** Boards every departure that this round's alightings newly bring within reach. */
  #change(round: number): void {
    const { limits, reached, barsBoarding, network, notBefore } = this;
    const { first: firstLink, to: linked, leastSeconds, mostSeconds, quickestSeconds } = this.changes;
    const { place, arrival, flags } = network.events;
    const { first, time, event: departing } = network.departures;
    const { seconds: secondsLeft, trains: trainsLeft } = this.bounds;
    const unboarded = this.#unboarded;

    while (pending.sizes[round] > 0) {
      const state = pending.pop(round);
      const trains = reached[state] + 1;
      const beforeVia = state >= place.length;
      const stateShift = beforeVia ? place.length : 0;
      const alighting = state - stateShift;
      this.#changesTried++;
      const here = place[alighting];

      for (let link = firstLink[here]; link < firstLink[here + 1]; link++) {
        const station = linked[link];
        const node = beforeVia ? station + network.placeCount : station;
        const ready = Math.max(notBefore, arrival[alighting] + leastSeconds[link]);
        const slots = node * MOST_TRAINS;
        let open = unboarded[slots + trains - 1];
        if (open > 0 && time[open - 1] < ready) continue;

        const more = Math.max(0, trainsLeft[node] - 1);
        const tooLate = limits[trains + more] - secondsLeft[node] - more * quickestSeconds;
        if (ready >= tooLate) continue;
        if (open === 0) open = firstFrom(time, first[station], first[station + 1], tooLate);
        while (time[open - 1] >= tooLate) open--;

        const surelyReady = arrival[alighting] + mostSeconds[link];
        for (let next = open - 1; time[next] >= ready; next--) {
          const boarding = departing[next];
          if ((flags[boarding] & barsBoarding) === 0 && reached[boarding + 1 + stateShift] > trains) {
            // A departure that this train's travellers cannot take stays open to those of another.
            if (time[next] < surelyReady && !this.allowsChange(alighting, boarding, link)) continue;
            this.#ride(boarding, beforeVia, trains);
          }
          if (next === open - 1) open = next;
        }
        for (let slot = slots + trains - 1; slot < slots + MOST_TRAINS; slot++) {
          if (unboarded[slot] !== 0 && unboarded[slot] <= open) break;
          unboarded[slot] = open;
        }
      }
    }
  }

  /** Lets the outlook pick the departures, up to the first state that it cannot judge. */
  #changeByOutlook(outlook: Outlook, round: number): void {
    const eventCount = this.network.events.place.length;
    for (let nextRound = NEVER; pending.sizes[round] > 0 && nextRound > round;) {
      const state = pending.pop(round);
      const beforeVia = state >= eventCount;
      nextRound = outlook.change(
        beforeVia ? state - eventCount : state,
        beforeVia,
        this.reached[state] + 1,
        round,
      );
      if (nextRound < NEVER) pending.push(nextRound, state);
    }
  }

  /** Takes this departure as the nth train, if the change can be made. */
  tryChange(alighting: number, boarding: number, beforeVia: boolean, trains: number): void {
    const { place, departure, flags } = this.network.events;
    const { first, to } = this.changes;
    if (this.reached[boarding + 1 + (beforeVia ? place.length : 0)] <= trains) return;
    if (flags[boarding] & this.barsBoarding || departure[boarding] < this.notBefore) return;
    for (let link = first[place[alighting]]; link < first[place[alighting] + 1]; link++) {
      if (to[link] === place[boarding] && this.allowsChange(alighting, boarding, link))
        this.#ride(boarding, beforeVia, trains);
    }
  }

  allowsChange(alighting: number, boarding: number, link: number): boolean {
    const { arrival, departure } = this.network.events;
    const seconds = departure[boarding] - arrival[alighting];
    if (seconds < this.changes.leastSeconds[link]) return false;
    if (seconds >= this.changes.mostSeconds[link]) return true;
    return seconds >= secondsBetween(this.network, alighting, boarding, this.wishes);
  }
}

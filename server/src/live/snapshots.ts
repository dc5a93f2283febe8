import { isDeepStrictEqual } from 'node:util';
import type { LiveState } from '@perron/domain/network';
import { toInstant, type Clock } from '@perron/domain/time';
import type { Timetable } from '../timetable/timetable';
import { UnusableMessageError } from './message';
import { mergeSources, unlessUnchanged } from './overlay';
import { matchesTimetable, readMessage, type LiveMessage, type Reading } from './reading';
import type { Editorial, Snapshot } from './snapshot';

export class NoTimetableError extends Error {}

/** A provider's clock may be this far ahead of ours. */
const MOST_AHEAD_SECONDS = 300;

/** Sources of alerts alone are often stamped rarely, so those with trip updates decide, if there are any. */
function liveState(readings: Reading[], fresh: Reading[]): LiveState {
  if (readings.length === 0) return { state: 'none' };
  const hasUpdates = (reading: Reading) => reading.updates > 0;
  const isLive = readings.some(hasUpdates) ? fresh.some(hasUpdates) : fresh.length > 0;
  const newest = Math.max(...readings.map(({ timestamp }) => timestamp));
  return { state: isLive ? 'live' : 'stale', updatedAt: toInstant(newest * 1000) };
}

/** A fault that shows only against this plan must cost the message, never the plan. */
function readAgain({ message }: Reading, plan: Timetable): Reading | undefined {
  try {
    return readMessage(message, plan);
  } catch {
    return undefined;
  }
}

/** Holds the current snapshot, and swaps in a whole new one when a part changes or a source goes stale. */
export class Snapshots {
  #plan?: Timetable;
  #editorial: Editorial = { disruptions: [], stepFree: new Map() };
  #readings: (Reading | undefined)[];
  /** The last snapshot, and what it was made of. */
  #made?: { snapshot: Snapshot; readings: unknown; freshness: boolean[] };
  readonly #planListeners: ((plan: Timetable) => void)[] = [];

  constructor(
    readonly clock: Clock,
    readonly live: { sources: string[]; staleSeconds: number },
  ) {
    this.#readings = live.sources.map(() => undefined);
  }

  get ready(): boolean {
    return this.#plan !== undefined;
  }

  /** What each source last said, in the order of `live.sources`. */
  get readings(): readonly (Reading | undefined)[] {
    return this.#readings;
  }

  current(): Snapshot {
    const [plan, readings, made] = [this.#plan, this.#readings, this.#made];
    if (!plan) throw new NoTimetableError();
    const freshness = readings.map((reading) => this.#isFresh(reading));
    if (made?.readings === readings && freshness.every((isFresh, at) => isFresh === made.freshness[at])) {
      return made.snapshot;
    }
    this.#made = { snapshot: this.#compose(plan, freshness), readings, freshness };
    return this.#made.snapshot;
  }

  /** The messages in hand are read again, against the new plan. */
  setPlan(plan: Timetable): void {
    this.#readings = this.#readings.map((reading) => reading && readAgain(reading, plan));
    this.#plan = plan;
    // Composing now lets go of the former plan, also while no request comes.
    this.current();
    for (const listener of this.#planListeners) listener(plan);
  }

  onPlan(listener: (plan: Timetable) => void): void {
    this.#planListeners.push(listener);
  }

  setEditorial(editorial: Editorial): void {
    this.#editorial = editorial;
    if (this.#made) this.#made.snapshot = { ...this.#made.snapshot, editorial };
  }

  /** Takes in what a provider has just sent, and gives the message to keep; nothing if it is no news. */
  receive(source: number, bytes: Uint8Array): LiveMessage | undefined {
    const held = this.#readings[source];
    if (held && Buffer.compare(held.message.bytes, bytes) === 0) return undefined;
    const alertsSince = Object.fromEntries(held?.alerts.map(({ id, since }) => [id, since]) ?? []);
    const lastMatching = held?.message.lastMatching ?? held?.message.bytes;
    const message = { bytes, receivedAt: Math.floor(this.clock.now() / 1000), alertsSince, lastMatching };
    return this.setMessage(source, message) ? this.#readings[source]?.message : undefined;
  }

  /** Replaces all that the source said, unless this is older. An unusable one throws, and changes nothing. */
  setMessage(source: number, message: LiveMessage): boolean {
    const reading = readMessage(message, this.#plan);
    const latest = this.clock.now() / 1000 + MOST_AHEAD_SECONDS;
    if (reading.timestamp > latest) throw new UnusableMessageError('Its timestamp is far in the future.');
    const held = this.#readings[source];
    // What is held can lie in the future after our own clock was put back. It must not shut out the rest.
    if (held && reading.timestamp < held.timestamp && held.timestamp <= latest) return false;
    this.#readings = this.#readings.with(source, reading);
    return true;
  }

  #isFresh(reading: Reading | undefined): boolean {
    if (!reading || !matchesTimetable(reading)) return false;
    return this.clock.now() / 1000 - reading.timestamp <= this.live.staleSeconds;
  }

  #compose(plan: Timetable, freshness: boolean[]): Snapshot {
    const readings = this.#readings.filter((reading) => reading !== undefined);
    const fresh = readings.filter((reading) => freshness[this.#readings.indexOf(reading)]);
    const stale = readings.filter((reading) => !fresh.includes(reading));
    const runsOf = (some: Reading[]) => some.flatMap(({ runs }) => runs);
    const merged = mergeSources(plan, runsOf(fresh), runsOf(stale));
    const alerts = [
      ...new Map(readings.flatMap((each) => each.alerts).map((each) => [each.id, each])).values(),
    ];

    const former = this.#made?.snapshot.plan === plan ? this.#made.snapshot : undefined;
    const overlay = unlessUnchanged(merged.overlay, former?.overlay);
    const isAllFresh = merged.lastKnown === merged.overlay;
    return {
      plan,
      overlay,
      lastKnown: isAllFresh ? overlay : unlessUnchanged(merged.lastKnown, former?.lastKnown),
      alerts: former && isDeepStrictEqual(alerts, former.alerts) ? former.alerts : alerts,
      editorial: this.#editorial,
      live: liveState(readings, fresh),
    };
  }
}

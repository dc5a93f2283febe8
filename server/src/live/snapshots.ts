import type { Clock } from '@perron/domain/time';
import type { Timetable } from '../timetable/timetable';
import type { Editorial, Snapshot } from './snapshot';

export class NoTimetableError extends Error {}

/** Holds the current snapshot, and swaps in a whole new one when a part changes. */
export class Snapshots {
  #plan?: Timetable;
  #editorial: Editorial = { disruptions: [], stepFree: new Map() };
  readonly #overlay = new Map();

  constructor(
    readonly clock: Clock,
    readonly live: { sources: string[]; staleSeconds: number },
  ) {}

  get ready(): boolean {
    return this.#plan !== undefined;
  }

  current(): Snapshot {
    if (!this.#plan) throw new NoTimetableError();
    return { plan: this.#plan, overlay: this.#overlay, editorial: this.#editorial, live: { state: 'none' } };
  }

  setPlan(plan: Timetable): void {
    this.#plan = plan;
  }

  setEditorial(editorial: Editorial): void {
    this.#editorial = editorial;
  }
}

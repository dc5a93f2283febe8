import { DAY_SECONDS } from '../timetable/calendar';
import type { Option, OptionsQuery } from './find-options';
import { NEVER } from './network';

/** Gathers a search's options, and narrows its `departures` once it has enough. Times are the frame's. */
export class Selection {
  readonly #options: { option: Option; leaves: number }[] = [];
  /** Falling. */
  readonly #counted: number[] = [];

  constructor(
    private readonly query: OptionsQuery,
    private readonly departures: { earliest: number; latest: number },
  ) {}

  add(option: Option, leaves: number): void {
    const { count, counts } = this.query;
    const counted = this.#counted;
    this.#options.push({ option, leaves });
    if (counts?.(option) === false) return;
    counted.splice(counted.findLastIndex((other) => other >= leaves) + 1, 0, leaves);
    if (counted.length >= count) this.departures.earliest = counted[count - 1];
  }

  /**
   * From now on, wants only options that leave among those found so far. While it has none, one that leaves
   * within a day will still do: a long journey that runs once a day may have just left.
   */
  close(): void {
    const isEmptyHanded = this.#counted.length === 0 && this.query.count < Infinity;
    const furthest = this.#options.reduce(
      (least, { leaves }) => Math.min(least, leaves),
      isEmptyHanded ? this.departures.latest - DAY_SECONDS : NEVER,
    );
    this.departures.earliest = Math.max(this.departures.earliest, furthest);
  }

  sorted(): Option[] {
    return this.#options
      .filter(({ leaves }) => leaves >= this.departures.earliest)
      .map(({ option }) => option)
      .sort((a, b) => a.departureSec - b.departureSec || a.arrivalSec - b.arrivalSec);
  }
}

import type { Point } from '@perron/domain/geo';
import { BLOCKS } from '../grid';
import type { Spot } from './source';

const REACH_CELLS = 6;

/** Guesses the town of a place that names none, from the addresses and town centres around it. */
export class Towns {
  readonly #byCell = new Map<number, { town: string; lead: number }>();

  /** A majority vote in each cell, so that one misspelt town does not spread. */
  note({ town, lat, lon }: Spot): void {
    if (!town) return;
    const cell = BLOCKS.cellAt(lat, lon);
    const vote = this.#byCell.get(cell);
    // A copy, or the name would keep alive the whole piece of the file that it was cut from.
    if (!vote?.lead) this.#byCell.set(cell, { town: structuredClone(town), lead: 1 });
    else vote.lead += vote.town === town ? 1 : -1;
  }

  at(point: Point): string {
    const own = BLOCKS.cellAt(point.lat, point.lon);
    for (let reach = 0; reach <= REACH_CELLS && this.#byCell.size > 0; reach++) {
      const [closest] = BLOCKS.around(own, reach, reach)
        .filter((cell) => this.#byCell.has(cell))
        .sort((a, b) => BLOCKS.gapM(a, point) - BLOCKS.gapM(b, point));
      const vote = this.#byCell.get(closest);
      if (vote) return vote.town;
    }
    return '';
  }
}

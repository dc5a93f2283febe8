import type { Journey } from '@perron/domain/journey';
import { works } from '@perron/domain/journey-state';
import { z } from 'zod';
import type { Option } from '../router/find-options';
import { alightingOf, boardingOf, journeyOf, walkAt, withWalks } from './parts';
import type { Search } from './search';

/** Of the asked time. A query's options form one list: all those before it, then all those after it. */
export const Side = z.enum(['before', 'after']);
export type Side = z.infer<typeof Side>;

/**
 * An option's place on its side: planned departure, planned arrival and changes. An alternative adds its
 * expected departure and arrival; the timetable's own add zeros, so that no delay moves them between two pages.
 */
export const Rank = z.tuple([z.int(), z.int(), z.int(), z.int(), z.int()]);
export type Rank = z.infer<typeof Rank>;

export const compareRanks = (a: Rank, b: Rank) =>
  a[0] - b[0] || a[1] - b[1] || a[2] - b[2] || a[3] - b[3] || a[4] - b[4];

/** The side whose options suit the traveller. */
export const askedSide = ({ mode }: Search): Side => (mode === 'depart' ? 'after' : 'before');

export const otherSide = (side: Side): Side => (side === 'after' ? 'before' : 'after');

const hasSameRides = ({ spans }: Option, { spans: others }: Option) =>
  spans.length === others.length &&
  spans.every(({ trip, day, from, to }, index) => {
    const other = others[index];
    return trip === other.trip && day === other.day && from === other.from && to === other.to;
  });

/** An option in a query's list. */
export class Listed {
  readonly side: Side;
  readonly rank: Rank;
  readonly expectedDepartureSec: number;
  readonly expectedArrivalSec: number;
  /** False when it suits the asked time only as planned. */
  readonly #keepsSide: boolean;
  #journey?: Journey;

  constructor(
    private readonly search: Search,
    readonly option: Option,
    readonly isAlternative: boolean,
  ) {
    const { snapshot, mode, askedSec } = search;
    const boarding = boardingOf(snapshot, option.spans[0]);
    const alighting = alightingOf(snapshot, option.spans[option.spans.length - 1]);
    const walkThere = walkAt(search.from, boarding.station)?.seconds ?? 0;
    const walkOn = walkAt(search.to, alighting.station)?.seconds ?? 0;
    const planned = [boarding.plannedSec - walkThere, alighting.plannedSec + walkOn] as const;
    const expected = [boarding.expectedSec - walkThere, alighting.expectedSec + walkOn] as const;
    const [suitsAsPlanned, suits] = [planned, expected].map(([departureSec, arrivalSec]) =>
      mode === 'depart' ? departureSec >= askedSec : arrivalSec <= askedSec,
    );

    [this.expectedDepartureSec, this.expectedArrivalSec] = expected;
    this.rank = [...planned, option.changes, ...(isAlternative ? expected : ([0, 0] as const))];
    this.#keepsSide = suits || isAlternative || !suitsAsPlanned;
    this.side = suits || !this.#keepsSide ? askedSide(search) : otherSide(askedSide(search));
  }

  get journey(): Journey {
    const { search, option, isAlternative } = this;
    return (this.#journey ??= journeyOf(search, withWalks(search, option.spans), isAlternative));
  }

  get works(): boolean {
    return this.#keepsSide && works(this.journey);
  }

  /** Whether this option of the timetable still does all that the alternative would. */
  matches(alternative: Listed): boolean {
    return (
      this.rank[0] === alternative.rank[0] &&
      this.expectedDepartureSec === alternative.expectedDepartureSec &&
      this.expectedArrivalSec === alternative.expectedArrivalSec &&
      this.option.changes === alternative.option.changes &&
      (hasSameRides(this.option, alternative.option) ||
        works(this.journey) ||
        this.journey.id === alternative.journey.id)
    );
  }
}

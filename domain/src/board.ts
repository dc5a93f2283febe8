import { z } from 'zod';
import { LiveState } from './network';
import { Platforms, RunLabel } from './trip';
import { Instant } from './values';

const BoardRow = RunLabel.extend({
  ...Platforms.shape,
  stationId: z.string(),
  plannedTime: Instant,
  expectedTime: Instant.optional(),
  /** Negative for a train that is early, and 0 without an expected time. */
  delayMin: z.int(),
});

export const Departure = BoardRow.extend({
  /** The last station that it still serves, when it will not reach its destination. */
  endsAt: z.string().optional(),
}).meta({ id: 'Departure' });
export type Departure = z.infer<typeof Departure>;

export const Arrival = BoardRow.extend({
  origin: z.string(),
  /** The first station that it still serves, when it does not come all the way. */
  startsAt: z.string().optional(),
}).meta({ id: 'Arrival' });
export type Arrival = z.infer<typeof Arrival>;

const Board = z.object({ updatedAt: Instant, live: LiveState });

export const DepartureBoard = Board.extend({ departures: z.array(Departure), next: Departure.optional() });
export type DepartureBoard = z.infer<typeof DepartureBoard>;

export const ArrivalBoard = Board.extend({ arrivals: z.array(Arrival), next: Arrival.optional() });
export type ArrivalBoard = z.infer<typeof ArrivalBoard>;

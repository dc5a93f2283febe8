import { z } from 'zod';
import { LiveState } from './network';
import { Platforms, RunLabel } from './trip';
import { Instant } from './values';

export const Departure = RunLabel.extend({
  ...Platforms.shape,
  stationId: z.string(),
  plannedTime: Instant,
  expectedTime: Instant.optional(),
  delayMin: z.int(),
}).meta({ id: 'Departure' });
export type Departure = z.infer<typeof Departure>;

export const Arrival = Departure.extend({ origin: z.string() }).meta({ id: 'Arrival' });
export type Arrival = z.infer<typeof Arrival>;

const Board = z.object({ updatedAt: Instant, live: LiveState });

export const DepartureBoard = Board.extend({ departures: z.array(Departure), next: Departure.optional() });
export type DepartureBoard = z.infer<typeof DepartureBoard>;

export const ArrivalBoard = Board.extend({ arrivals: z.array(Arrival), next: Arrival.optional() });
export type ArrivalBoard = z.infer<typeof ArrivalBoard>;

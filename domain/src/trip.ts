import { z } from 'zod';
import { Disruption } from './disruption';
import { LiveState } from './network';
import { Availability, Day, Id, Instant, Text } from './values';

export const RideKind = z.enum(['train', 'bus', 'tram', 'metro']);
export type RideKind = z.infer<typeof RideKind>;

export const Platforms = z.object({ platformPlanned: Text.optional(), platformActual: Text.optional() });
export type Platforms = z.infer<typeof Platforms>;

/** A platform that is announced where none was planned is no change. */
export const isPlatformChanged = ({ platformPlanned, platformActual }: Platforms) =>
  platformPlanned !== undefined && platformActual !== undefined && platformPlanned !== platformActual;

/** A train at a station. */
export const Call = Platforms.extend({
  stationId: Id,
  name: Text,
  plannedArr: Instant.optional(),
  plannedDep: Instant.optional(),
  expectedArr: Instant.optional(),
  expectedDep: Instant.optional(),
  cancelled: z.boolean(),
}).meta({ id: 'Call' });
export type Call = z.infer<typeof Call>;

/** What names a run and its train wherever it shows: in a leg, on a board and above its stops. */
export const RunLabel = z.object({
  kind: RideKind,
  tripId: Id,
  serviceDate: Day,
  /** Tells apart the runs of a trip that `frequencies.txt` repeats. */
  startTime: Text.optional(),
  routeName: Text,
  trainType: Text,
  headsign: Text,
  cancelled: z.boolean(),
  /** True for a train that is not in the timetable. */
  extra: z.boolean().optional(),
});
export type RunLabel = z.infer<typeof RunLabel>;

/** Left out when unknown. */
export const Amenities = z.object({ stepFree: Availability.optional(), bike: Availability.optional() });

export const Trip = RunLabel.extend({
  ...Amenities.shape,
  /** Those of this one GTFS trip. */
  calls: z.array(Call),
  /** When the train runs as several trips: all its calls, from its true origin to its true destination. */
  throughCalls: z.array(Call).optional(),
}).meta({ id: 'Trip' });
export type Trip = z.infer<typeof Trip>;

/** The stops of the train, as a traveller knows it. */
export const trainCalls = (trip: Trip) => trip.throughCalls ?? trip.calls;

export const TripAnswer = z.object({
  trip: Trip,
  /** Those that touch this train. */
  disruptions: z.array(Disruption),
  updatedAt: Instant,
  live: LiveState,
});
export type TripAnswer = z.infer<typeof TripAnswer>;

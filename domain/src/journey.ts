import { z } from 'zod';
import { Place } from './place';
import { Amenities, Call, Platforms, RunLabel } from './trip';
import { Id, Instant, Text } from './values';

const LegEnds = z.object({
  fromPlace: Place,
  toPlace: Place,
  plannedDep: Instant,
  expectedDep: Instant.optional(),
  plannedArr: Instant,
  expectedArr: Instant.optional(),
});

export const Walk = LegEnds.extend({
  kind: z.literal('walk'),
  cancelled: z.boolean(),
  distanceM: z.int().min(0),
  /** `[lat, lon]` pairs. */
  path: z.array(z.tuple([z.number(), z.number()])).optional(),
  /** The named streets along the path, in order. */
  streets: z.array(Text).optional(),
  /** True when the walk does not follow streets. */
  estimated: z.boolean().optional(),
}).meta({ id: 'Walk' });
export type Walk = z.infer<typeof Walk>;

/** How the timetable now differs from the one that a ride was planned on. */
const TimetableChange = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('retimed'), formerDep: Instant, formerArr: Instant }),
  z.object({ kind: z.literal('gone') }),
]);

/** Part of one GTFS trip. */
export const Ride = LegEnds.extend({
  ...RunLabel.shape,
  ...Platforms.shape,
  ...Amenities.shape,
  arrivalPlatformPlanned: Text.optional(),
  arrivalPlatformActual: Text.optional(),
  /** The calls between its ends. */
  stops: z.array(Call),
  /** True when the traveller stays aboard from the leg before. A join that is no stop has no `stationId`. */
  staySeated: z.boolean().optional(),
  /** True when the train now runs through the station where this leg joins the one before. */
  joinSkipped: z.boolean().optional(),
  /** Those of the journey's disruptions that touch this leg. */
  disruptionIds: z.array(Id).optional(),
  timetableChange: TimetableChange.optional(),
}).meta({ id: 'Ride' });
export type Ride = z.infer<typeof Ride>;

export const Leg = z.discriminatedUnion('kind', [Walk, Ride]);
export type Leg = z.infer<typeof Leg>;

export const isRide = (leg: Leg): leg is Ride => leg.kind !== 'walk';

export const Change = z
  .object({
    stationId: Id,
    minutes: z.int(),
    neededMin: z.number(),
    state: z.enum(['ok', 'tight', 'missed']),
  })
  .meta({ id: 'Change' });
export type Change = z.infer<typeof Change>;

export const Journey = z
  .object({
    /** The same whenever the same trains are found again. */
    id: Id,
    legs: z.array(Leg).min(1).max(100),
    plannedDeparture: Instant,
    plannedArrival: Instant,
    transfers: z.int().min(0),
    status: z.enum(['normal', 'delayed', 'cancelled', 'alternative']),
    /** True when it was offered only because of the live situation, whatever its status. */
    alternative: z.boolean().optional(),
    /** One per transfer. */
    changes: z.array(Change),
    disruptionIds: z.array(Id),
    fetchedAt: Instant,
  })
  .meta({ id: 'Journey' });
export type Journey = z.infer<typeof Journey>;

import { Disruption } from '@perron/domain/disruption';
import { isRide, type Leg } from '@perron/domain/journey';
import { isSamePlace } from '@perron/domain/place';
import type { PlannedJourney } from '@perron/domain/planning';
import { SaveRequest, type TripPreferences } from '@perron/domain/saved-trip';
import { toMs } from '@perron/domain/time';
import { Day, Instant } from '@perron/domain/values';
import { z } from 'zod';

/** A saved trip as the phone keeps it. What a refresh can bring back may be damaged without losing the trip. */
const DeviceTrip = SaveRequest.extend({
  id: z.uuid(),
  createdAt: Instant,
  /** The account that it belongs to, also while that is signed out. */
  userId: z.string().optional(),
  syncState: z.enum(['local', 'synced']),
  /** Its place in its account's queue, while a change waits for the server. */
  queued: z.int().optional(),
  /** The code with which the server refused it. */
  refusal: z.string().optional(),
  checkedAt: Instant.optional().catch(undefined),
  disruptions: z.array(Disruption).catch([]),
  /** Once a repeating trip has moved: the day it was saved for, and the first that it has not left behind. */
  days: z.object({ saved: Day, from: Day }).optional().catch(undefined),
});
export type DeviceTrip = z.infer<typeof DeviceTrip>;

const PendingDelete = z.object({
  id: z.uuid(),
  userId: z.string(),
  syncState: z.literal('pending_delete'),
  queued: z.int(),
});

export const TripRow = z.discriminatedUnion('syncState', [DeviceTrip, PendingDelete]);
export type TripRow = z.infer<typeof TripRow>;

export const isTrip = (row: TripRow): row is DeviceTrip => row.syncState !== 'pending_delete';

/** The server has it as the phone does, so the server's word on it holds. */
export const isSettled = (trip: DeviceTrip) => trip.syncState === 'synced' && trip.queued === undefined;

export const isAnothers = (trip: DeviceTrip, userId: string | undefined) =>
  userId !== undefined && trip.userId !== undefined && trip.userId !== userId;

export const preferencesOf = (trip: TripPreferences): TripPreferences => ({
  notify: trip.notify,
  thresholdMin: trip.thresholdMin,
  repeatDays: trip.repeatDays ?? [],
  skipDates: trip.skipDates ?? [],
  pausedUntil: trip.pausedUntil,
});

const legKey = (leg: Leg) =>
  [isRide(leg) && leg.routeName, leg.fromPlace.stationId, leg.toPlace.stationId, toMs(leg.plannedDep)].join();

/** Not by id, which a journey keeps when it is retimed, and shares with the same trains from another door. */
export const isSameJourney = (a: PlannedJourney, b: PlannedJourney) =>
  isSamePlace(a.query.from, b.query.from) &&
  isSamePlace(a.query.to, b.query.to) &&
  a.journey.legs.map(legKey).join() === b.journey.legs.map(legKey).join();

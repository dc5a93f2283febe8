import { z } from 'zod';
import { ThresholdMin } from './account';
import { PlannedJourney } from './planning';
import { Day, Instant, Weekday } from './values';

/** What saving a known id again may change. */
export const TripPreferences = z.object({
  notify: z.boolean(),
  thresholdMin: ThresholdMin.optional(),
  repeatDays: z.array(Weekday).max(7).optional(),
  /** Days on which a repeating trip is not made. */
  skipDates: z.array(Day).max(100).optional(),
  /** A repeating trip rests up to and including this day. */
  pausedUntil: Day.refine((day) => day < '3000', 'Too far ahead').optional(),
});
export type TripPreferences = z.infer<typeof TripPreferences>;

export const SaveRequest = PlannedJourney.extend({
  ...TripPreferences.shape,
  /** The traveller knows of the delay and the platforms that `journey` holds, so only what follows is pushed. */
  newsSeen: z.boolean().optional(),
});
export type SaveRequest = z.infer<typeof SaveRequest>;

export const SavedTrip = SaveRequest.omit({ newsSeen: true })
  .extend({
    id: z.uuid(),
    userId: z.string().optional(),
    thresholdMin: ThresholdMin,
    lastNotifiedDelayMin: z.int(),
    createdAt: Instant,
    syncState: z.enum(['local', 'synced', 'pending_delete']),
    expired: z.boolean(),
    checkedAt: Instant.optional(),
  })
  .meta({ id: 'SavedTrip' });
export type SavedTrip = z.infer<typeof SavedTrip>;

export const SaveAnswer = z.object({ savedTrip: SavedTrip });

export const SavedTripList = z.object({ savedTrips: z.array(SavedTrip) });

/** The Android notification channel that the app makes and every push names. */
export const PUSH_CHANNEL_ID = 'trips';

export const PushData = z.object({
  savedTripId: z.string(),
  reason: z.enum(['delay', 'cancelled', 'platform', 'missed_change', 'reinstated', 'timetable', 'works']),
});
export type PushData = z.infer<typeof PushData>;

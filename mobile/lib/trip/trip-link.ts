import { RunLabel } from '@perron/domain/trip';
import { Id, Instant } from '@perron/domain/values';
import { router } from 'expo-router';
import type { z } from 'zod';

/** The run, what its row called it, and the call that was tapped. */
export const TripLink = RunLabel.pick({
  tripId: true,
  serviceDate: true,
  startTime: true,
  kind: true,
  routeName: true,
  headsign: true,
}).extend({ stationId: Id, plannedTime: Instant });
export type TripLink = z.infer<typeof TripLink>;

export const openTrip = (row: TripLink) => router.push({ pathname: '/trip', params: TripLink.parse(row) });

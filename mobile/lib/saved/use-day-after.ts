import { dayOfJourney, movedToDay } from '@perron/domain/moved-journey';
import { nextTravelDay } from '@perron/domain/repeats';
import { localDay, shiftDay } from '@perron/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi } from '../api/use-api';
import type { OpenJourney } from '../journey/open-journey';
import { refreshed } from '../journey/use-journey';
import type { DeviceTrip } from './device-trip';
import { FAR_REFRESH_MS, SAVED_QUERIES } from './use-trip-updates';

/** Tomorrow's journey, for a repeating trip that is still on today's and is made tomorrow too. */
export function useDayAfter(trip: DeviceTrip, nowMs: number, timeZone: string): OpenJourney | undefined {
  const api = useApi();
  const { query, journey } = trip;
  const [day, tomorrow] = [dayOfJourney(journey, timeZone), shiftDay(localDay(nowMs, timeZone), 1)];
  const isMade = day < tomorrow && nextTravelDay(trip, day, tomorrow) === tomorrow;
  const { data } = useQuery({
    queryKey: [...SAVED_QUERIES.queryKey, trip.id, tomorrow],
    queryFn: () =>
      refreshed(api, { query, journey: movedToDay(journey, tomorrow, timeZone), disruptions: [] }),
    enabled: isMade,
    subscribed: useIsFocused(),
    refetchInterval: FAR_REFRESH_MS,
  });
  return isMade ? data : undefined;
}

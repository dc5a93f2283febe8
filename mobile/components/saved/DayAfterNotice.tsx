import { useJourneyWords } from '../../lib/journey/journey-words';
import { queryFinding } from '../../lib/journey/open-journey';
import { openResults } from '../../lib/planner/links';
import type { DeviceTrip } from '../../lib/saved/device-trip';
import { useDayAfter } from '../../lib/saved/use-day-after';
import { tripZone } from '../../lib/saved/use-saved-trips';
import { useStations } from '../../lib/stations/use-stations';
import { useNow } from '../../lib/use-now';
import { Notice } from '../ui';
import { dayAfterRemarks } from './trip-remarks';

export function DayAfterNotice({ trip }: { trip: DeviceTrip }) {
  const words = useJourneyWords();
  const dayAfter = useDayAfter(trip, useNow(), tripZone(trip.journey, useStations()));
  const remarks = dayAfterRemarks(trip, dayAfter, words);
  if (!dayAfter || remarks.length === 0) return null;

  const search = () => openResults(queryFinding(dayAfter));
  return (
    <Notice
      tone={remarks.some(({ tone }) => tone === 'critical') ? 'critical' : 'late'}
      text={remarks.map(({ text }) => text).join('\n')}
      action={{ label: words.t('saved.tomorrow.options'), onPress: search }}
    />
  );
}

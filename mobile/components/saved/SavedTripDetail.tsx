import { isRepeating } from '@perron/domain/repeats';
import { router } from 'expo-router';
import { useState } from 'react';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { goBack } from '../../lib/navigation';
import type { DeviceTrip } from '../../lib/saved/device-trip';
import { retimings } from '../../lib/saved/trip-words';
import { useTripActions } from '../../lib/saved/use-trip-actions';
import type { useTripUpdates } from '../../lib/saved/use-trip-updates';
import { JourneyScreen } from '../journey/JourneyScreen';
import { Button, FreshnessNotice, Notice, RefreshButton } from '../ui';
import { WayOut } from '../way-out/WayOut';
import { DayAfterNotice } from './DayAfterNotice';
import { TripSettingsSheet } from './TripSettingsSheet';

export function SavedTripDetail({
  trip,
  updates,
}: {
  trip: DeviceTrip;
  updates: ReturnType<typeof useTripUpdates>;
}) {
  const { query, journey, disruptions } = trip;
  const words = useJourneyWords();
  const [editing, setEditing] = useState(false);
  const { keepNewTimes } = useTripActions();
  const show = (id: string) => router.setParams({ id });
  const retimed = retimings(journey, words);
  const keep = { label: words.t('saved.retimed.keep'), onPress: () => show(keepNewTimes(trip)) };

  return (
    <JourneyScreen
      query={query}
      journey={journey}
      disruptions={disruptions}
      onRefresh={updates.refetch}
      refreshButton={<RefreshButton query={updates} />}
      notices={
        <>
          <FreshnessNotice query={updates} updatedAt={journey.fetchedAt} live={updates.live} />
          {retimed.length > 0 && (
            <Notice
              tone="late"
              icon="clock-edit-outline"
              text={retimed.join('\n')}
              action={isRepeating(trip) ? keep : undefined}
            />
          )}
          <WayOut query={query} journey={journey} trip={trip} onSwapped={show} />
          <DayAfterNotice trip={trip} />
        </>
      }
      action={
        <Button
          variant="secondary"
          icon="tune-variant"
          label={words.t('saved.settings.title')}
          onPress={() => setEditing(true)}
        />
      }
    >
      {editing && <TripSettingsSheet trip={trip} onClose={() => setEditing(false)} onDeleted={goBack} />}
    </JourneyScreen>
  );
}

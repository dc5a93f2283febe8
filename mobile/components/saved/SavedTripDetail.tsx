import { router } from 'expo-router';
import { useState } from 'react';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { goBack } from '../../lib/navigation';
import type { DeviceTrip } from '../../lib/saved/device-trip';
import { retimings } from '../../lib/saved/trip-words';
import type { useTripUpdates } from '../../lib/saved/use-trip-updates';
import { JourneyScreen } from '../journey/JourneyScreen';
import { Button, FreshnessNotice, Notice } from '../ui';
import { WayOut } from '../way-out/WayOut';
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

  return (
    <JourneyScreen
      query={query}
      journey={journey}
      disruptions={disruptions}
      onRefresh={updates.refetch}
      notices={
        <>
          <FreshnessNotice query={updates} updatedAt={journey.fetchedAt} live={updates.live} />
          {retimings(journey, words).map((text) => (
            <Notice key={text} tone="late" icon="clock-edit-outline" text={text} />
          ))}
          <WayOut query={query} journey={journey} trip={trip} onSwapped={(id) => router.setParams({ id })} />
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

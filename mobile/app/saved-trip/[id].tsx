import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { JourneySkeleton } from '../../components/journey/JourneySkeleton';
import { SavedTripDetail } from '../../components/saved/SavedTripDetail';
import { BlankState, Loaded, Screen } from '../../components/ui';
import { openSaved } from '../../lib/saved/links';
import { useSavedTrips } from '../../lib/saved/use-saved-trips';
import { useTripUpdates } from '../../lib/saved/use-trip-updates';
import { useNow } from '../../lib/use-now';

export default function SavedTripScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const updates = useTripUpdates(useNow(), useIsFocused());
  const trip = useSavedTrips().trips.find((saved) => saved.id === id);
  if (trip) return <SavedTripDetail trip={trip} updates={updates} />;

  // A push may name a trip that another phone saved, and that the sync under way will bring.
  const { sync } = updates;
  return (
    <Screen title={t('saved.missing.screen')}>
      <Loaded
        query={{ ...sync, data: sync.fetchStatus === 'idle' && sync.isSuccess ? sync.data : undefined }}
        skeleton={<JourneySkeleton rows={2} />}
      >
        {() => (
          <BlankState
            icon="bookmark-off-outline"
            title={t('saved.missing.title')}
            text={t('saved.missing.text')}
            action={{ label: t('saved.missing.action'), onPress: openSaved }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SavedNotices } from '../../components/saved/SavedNotices';
import { TripList } from '../../components/saved/TripList';
import { FreshnessNotice, RefreshButton, Screen } from '../../components/ui';
import { arrangeTrips } from '../../lib/saved/trip-list';
import { useSavedTrips } from '../../lib/saved/use-saved-trips';
import { useTripUpdates } from '../../lib/saved/use-trip-updates';
import { useDrawn } from '../../lib/use-drawn';
import { useNow } from '../../lib/use-now';

export default function SavedScreen() {
  const { t } = useTranslation();
  const nowMs = useNow();
  const drawn = useDrawn();
  const updates = useTripUpdates(nowMs, useIsFocused() && drawn);
  const { coming, past } = arrangeTrips(useSavedTrips().trips, nowMs);
  const first = coming[0] ?? past[0];

  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.saved')}
      actions={first && <RefreshButton query={updates} />}
    >
      <TripList coming={coming} past={past} nowMs={nowMs} onRefresh={updates.refetch}>
        {first && <FreshnessNotice query={updates} updatedAt={first.journey.fetchedAt} live={updates.live} />}
        <SavedNotices />
      </TripList>
    </Screen>
  );
}

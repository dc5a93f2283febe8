import { router } from 'expo-router';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { DeviceTrip } from '../../lib/saved/device-trip';
import { openSavedTrip } from '../../lib/saved/links';
import { tripZone } from '../../lib/saved/use-saved-trips';
import { useTripActions } from '../../lib/saved/use-trip-actions';
import { useStations } from '../../lib/stations/use-stations';
import { space } from '../../lib/theme';
import { BlankState, SectionHeading, usePullToRefresh, ZoneNotice } from '../ui';
import { TripCard } from './TripCard';
import { TripSettingsSheet } from './TripSettingsSheet';

interface Props extends PropsWithChildren {
  coming: DeviceTrip[];
  past: DeviceTrip[];
  nowMs: number;
  onRefresh(): Promise<unknown>;
}

/** Its children are notices, which stand above the trips. */
export function TripList({ coming, past, nowMs, onRefresh, children }: Props) {
  const { t } = useTranslation();
  const stations = useStations();
  const { remove } = useTripActions();
  const [editedId, setEditedId] = useState<string>();
  const trips = [...coming, ...past];
  const edited = trips.find(({ id }) => id === editedId);

  return (
    <>
      <FlatList
        data={trips}
        // A screenful first, so that 50 trips open as quickly as 3.
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        windowSize={5}
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<View style={styles.notices}>{children}</View>}
        ListFooterComponent={
          <ZoneNotice
            zones={[...new Set(trips.map(({ journey }) => tripZone(journey, stations)))]}
            at={nowMs}
          />
        }
        renderItem={({ item: trip }) => (
          <View style={styles.item}>
            {trip === past[0] && <SectionHeading title={t('saved.past')} />}

            <TripCard
              trip={trip}
              nowMs={nowMs}
              onOpen={() => openSavedTrip(trip.id)}
              onSettings={() => setEditedId(trip.id)}
              onDelete={() => remove(trip)}
            />
          </View>
        )}
        ListEmptyComponent={
          <BlankState
            icon="bookmark-outline"
            title={t('saved.empty.title')}
            text={t('saved.empty.text')}
            action={{ label: t('common.planJourney'), onPress: () => router.navigate('/') }}
          />
        }
      />
      {edited && <TripSettingsSheet trip={edited} onClose={() => setEditedId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingBottom: space.md },
  notices: { gap: space.sm },
  item: { gap: space.md, paddingVertical: space.sm },
});

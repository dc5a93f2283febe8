import { stationPlace } from '@perron/domain/station';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openStation } from '../../lib/navigation';
import type { LiveQuery } from '../../lib/query/use-live-query';
import { useStations } from '../../lib/stations/use-stations';
import { space } from '../../lib/theme';
import { useRoom } from '../../lib/use-room';
import { StarButton } from '../favourites/StarButton';
import { Icon, RefreshButton, Tappable, Text, UpdatedAt } from '../ui';

export function BoardHeading({ stationId, board }: { stationId: string; board: LiveQuery }) {
  const { t } = useTranslation();
  const { narrow } = useRoom();
  const { byId, nameOf, zoneOf } = useStations();
  const station = byId(stationId);
  return (
    <View style={styles.heading}>
      <Tappable onPress={() => openStation(stationId)} style={[styles.link, narrow && styles.ownLine]}>
        <View style={styles.line}>
          <Text variant="heading" style={styles.name}>
            {nameOf(stationId, t('station.title'))}
          </Text>
          <Icon name="chevron-right" color="muted" />
        </View>
        <UpdatedAt query={board} timeZone={zoneOf(stationId)} />
      </Tappable>
      {station && <StarButton station={stationPlace(station)} />}
      <RefreshButton query={board} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -space.sm,
  },
  link: { flexGrow: 1, flexBasis: '50%' },
  ownLine: { flexBasis: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', flexGrow: 1 },
  name: { flexShrink: 1 },
});

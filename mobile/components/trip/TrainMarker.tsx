import type { RideKind } from '@perron/domain/trip';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../lib/theme';
import { Icon, RailLine, RIDE_ICONS, Text } from '../ui';

/** The train itself, on the line between two stops. It is grey where that is only an estimate. */
export function TrainMarker({ kind, sure }: { kind: RideKind; sure: boolean }) {
  const { t } = useTranslation();
  const tone = sure ? 'accent' : 'neutral';
  return (
    <RailLine above="faded" below="ride">
      <View style={styles.line}>
        <View style={[styles.train, { backgroundColor: useColors()[tone].fill }]}>
          <Icon name={RIDE_ICONS[kind]} color={tone} size="medium" />
        </View>
        <Text variant="smallLabel" color={sure ? 'accentInk' : 'muted'}>
          {t('departures.trip.here')}
        </Text>
      </View>
    </RailLine>
  );
}

const styles = StyleSheet.create({
  // The margin moves the train from beside the line onto it.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginLeft: -space.xl,
    paddingVertical: space.sm,
  },
  train: {
    alignItems: 'center',
    justifyContent: 'center',
    width: space.xl,
    height: space.xl,
    borderRadius: radius.round,
  },
});

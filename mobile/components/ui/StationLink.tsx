import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { openStation } from '../../lib/navigation';
import { useStations } from '../../lib/stations/use-stations';
import { size, typography } from '../../lib/theme';
import { Tappable } from './design-system/Tappable';
import { Text } from './design-system/Text';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'color' | 'struck'> {
  stationId: string;
  /** Shown when the station list lacks this station. */
  name: string;
  /** What screen readers say in place of the name. */
  spoken?: string;
}

/** A station's name in the app's language, which opens Station. */
export function StationLink({ stationId, name, spoken, variant = 'label', ...text }: Props) {
  const stations = useStations();
  return (
    <Tappable aria-label={spoken} onPress={() => openStation(stationId)} style={styles.link}>
      <Text variant={variant} {...text}>
        {stations.nameOf(stationId, name)}
      </Text>
    </Tappable>
  );
}

// The padding keeps a long name's first line level with its time and platform.
const styles = StyleSheet.create({
  link: { justifyContent: 'center', paddingVertical: (size.touch - typography.label.lineHeight) / 2 },
});

import { StyleSheet, View } from 'react-native';
import { useJourneyWords } from '../../lib/journey/journey-words';
import type { Stop } from '../../lib/journey/stops';
import { size, space } from '../../lib/theme';
import { useRoom } from '../../lib/use-room';
import { LiveTime, PlatformSign, Text } from '../ui';

interface Props {
  stop: Stop;
  detail?: string;
  /** A time on a later day than this shows "+1". */
  sinceDay: string;
}

/** When, where and which platform, for one boarding or alighting. */
export function StopLine({ stop, detail, sinceDay }: Props) {
  const words = useJourneyWords();
  const stacked = useRoom().narrow;
  const place = (
    <View style={stacked ? styles.below : styles.beside}>
      <Text variant="label">{words.name(stop)}</Text>
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
  return (
    <View style={styles.line}>
      <LiveTime {...stop} timeZone={words.zone(stop)} sinceDay={sinceDay} />
      {!stacked && place}
      <PlatformSign platforms={stop} />
      {stacked && place}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.md,
    rowGap: space.xs,
  },
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 2 * size.touch, paddingTop: space.xs / 2 },
  below: { width: '100%' },
});

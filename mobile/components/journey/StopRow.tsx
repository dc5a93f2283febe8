import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Stop } from '../../lib/journey/stops';
import { useStations } from '../../lib/stations/use-stations';
import { size, typography } from '../../lib/theme';
import { LiveTime, PlatformSign, RailLine, Spoken, StationLink, Text, type Track } from '../ui';

interface Props extends PropsWithChildren {
  stop: Stop;
  spoken: string;
  /** The day on which the journey starts. */
  day: string;
  above?: Track;
  below?: Track;
  /** A stop on the way, where the traveller stays aboard. */
  minor?: boolean;
}

export function StopRow({ stop, spoken, day, above, below, minor, children }: Props) {
  const { zoneOf } = useStations();
  const skipped = minor && stop.cancelled;
  return (
    <RailLine
      above={above}
      below={below}
      marker={minor ? 'dot' : 'ring'}
      time={<LiveTime {...stop} timeZone={zoneOf(stop.stationId)} sinceDay={day} small={minor} />}
      trailing={!stop.cancelled && <PlatformSign platforms={stop} small={minor} />}
    >
      {stop.stationId === undefined ? (
        <Spoken text={spoken} style={styles.address}>
          <Text variant="label">{stop.name}</Text>
        </Spoken>
      ) : (
        <StationLink
          stationId={stop.stationId}
          name={stop.name}
          spoken={spoken}
          variant={minor ? 'small' : 'label'}
          color={skipped ? 'muted' : 'ink'}
          struck={skipped}
        />
      )}
      {children}
    </RailLine>
  );
}

const styles = StyleSheet.create({
  address: { paddingTop: (size.touch - typography.label.lineHeight) / 2, minHeight: size.touch },
});

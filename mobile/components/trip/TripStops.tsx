import type { Call, RideKind } from '@perron/domain/trip';
import { Fragment } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../lib/theme';
import { hasLiveTimes, type Progress } from '../../lib/trip/progress';
import { Card, RailLine, type Track } from '../ui';
import { TrainMarker } from './TrainMarker';
import { TripStop } from './TripStop';

interface Props {
  calls: Call[];
  kind: RideKind;
  day: string;
  /** The position of the call that the traveller came from. */
  tapped: number;
  progress: Progress | undefined;
  old: boolean;
  onListLayout: ViewProps['onLayout'];
  onStopLayout: ViewProps['onLayout'];
}

export function TripStops({ calls, kind, day, tapped, progress, old, onListLayout, onStopLayout }: Props) {
  const reached = progress?.position ?? 0;
  const lastServed = calls.findLastIndex(({ cancelled }) => !cancelled);

  function trackInto(position: number): Track | undefined {
    if (position === 0 || position === calls.length) return undefined;
    return position > reached && position <= lastServed ? 'ride' : 'faded';
  }

  return (
    <Card style={styles.card} onLayout={onListLayout}>
      {calls.map((call, position) => {
        const track = trackInto(position);
        const approached = position === reached && progress?.state === 'approaching';
        return (
          <Fragment key={position}>
            {approached ? (
              <TrainMarker kind={kind} sure={progress.live && !old} />
            ) : (
              track && (
                <RailLine above={track} below={track}>
                  <View style={styles.between} />
                </RailLine>
              )
            )}
            <TripStop
              call={call}
              day={day}
              old={old}
              tapped={position === tapped}
              end={position === 0 || position === calls.length - 1}
              liveEnds={position >= reached && hasLiveTimes(calls[position - 1]) && !hasLiveTimes(call)}
              passed={position < reached}
              above={approached ? 'ride' : track}
              below={trackInto(position + 1)}
              onLayout={position === tapped ? onStopLayout : undefined}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
  between: { height: space.xs },
});

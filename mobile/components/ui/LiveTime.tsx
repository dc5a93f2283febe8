import { delayMinutes, punctuality } from '@perron/domain/delay';
import { clockTime, daysBetween, localDay } from '@perron/domain/time';
import { StyleSheet, View } from 'react-native';
import { shownMoment, type Timing } from '../../lib/format/formatter';
import { Text } from './design-system/Text';

interface Props extends Timing {
  timeZone: string;
  /** The day (`YYYY-MM-DD`) that the reader has in mind. A time on a later one shows "+1". */
  sinceDay?: string;
  /** For stops along the way. */
  small?: boolean;
  /** For stops that are passed. */
  muted?: boolean;
}

export function LiveTime({ planned, expected, cancelled, timeZone, sinceDay, small, muted }: Props) {
  const shown = shownMoment({ planned, expected, cancelled });
  const daysLater = sinceDay ? daysBetween(sinceDay, localDay(shown, timeZone)) : 0;
  const ink = punctuality(delayMinutes(planned, expected)) === 'late' ? 'late' : 'ink';
  return (
    <View>
      <View style={styles.line}>
        <Text
          variant={small ? 'smallLabel' : 'time'}
          color={cancelled || muted ? 'muted' : ink}
          struck={cancelled}
          figures
        >
          {clockTime(shown, timeZone)}
        </Text>
        {daysLater > 0 && <Text variant="tab" color="muted">{`+${daysLater}`}</Text>}
      </View>
      {shown !== planned && (
        <Text variant={small ? 'caption' : 'small'} color="muted" struck figures>
          {clockTime(planned, timeZone)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'flex-start' } });

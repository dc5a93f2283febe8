import { localDay } from '@perron/domain/time';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { RowsCard, Text } from '../ui';
import { BoardRow } from './BoardRow';

/** The first train after an empty board, with its day. */
export function NextTrain(row: ComponentProps<typeof BoardRow>) {
  const { train, timeZone, words } = row;
  const day = words.format.day(localDay(train.plannedTime, timeZone), timeZone);
  return (
    <View style={styles.next}>
      <Text variant="smallLabel">
        {words.t(`departures.next.${train.origin ? 'arrivals' : 'departures'}`, { day })}
      </Text>
      <RowsCard>
        <BoardRow {...row} />
      </RowsCard>
    </View>
  );
}

const styles = StyleSheet.create({ next: { gap: space.sm } });

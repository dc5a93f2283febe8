import type { Walk } from '@perron/domain/journey';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { endOf, startOf } from '../../lib/journey/stops';
import { space } from '../../lib/theme';
import { WalkMap } from '../map/WalkMap';
import { Icon, RailLine, Text } from '../ui';
import { StopRow } from './StopRow';

interface Props {
  walk: Walk;
  day: string;
  /** A walk draws only the journey's own ends. The others belong to the rides beside it. */
  first: boolean;
  last: boolean;
}

export function WalkLeg({ walk, day, first, last }: Props) {
  const { t } = useTranslation();
  const words = useJourneyWords();
  const [start, end] = [startOf(walk), endOf(walk)];
  const streets = walk.streets?.join(', ');
  const directions = walk.estimated ? t('journey.estimate') : streets && t('journey.along', { streets });
  return (
    <>
      {first && (
        <StopRow
          stop={start}
          spoken={words.spokenStop(start, 'departs', { live: false })}
          day={day}
          below="walk"
        />
      )}
      <RailLine above="walk" below="walk">
        <View style={styles.walk}>
          <View accessible style={styles.line}>
            <Icon name="walk" color="muted" size="medium" />
            <View style={styles.words}>
              <Text variant="small">{words.walk(walk)}</Text>
              {directions ? (
                <Text variant="small" color="muted">
                  {directions}
                </Text>
              ) : null}
            </View>
          </View>
          <WalkMap walk={walk} />
        </View>
      </RailLine>
      {last && (
        <StopRow
          stop={end}
          spoken={words.spokenStop(end, 'arrives', { live: false })}
          day={day}
          above="walk"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  walk: { gap: space.sm, paddingVertical: space.sm },
  line: { flexDirection: 'row', gap: space.xs },
  words: { flex: 1 },
});

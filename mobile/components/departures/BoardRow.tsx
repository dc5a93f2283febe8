import { isPlatformChanged } from '@perron/domain/trip';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { trainWords } from '../../lib/departures/train-words';
import type { BoardTrain } from '../../lib/departures/use-board';
import type { JourneyWords } from '../../lib/journey/journey-words';
import { space } from '../../lib/theme';
import { openTrip } from '../../lib/trip/trip-link';
import { useRoom } from '../../lib/use-room';
import { Icon, LiveTime, PlatformSign, RIDE_ICONS, Row, StatusTag, Tag, Tappable, Text } from '../ui';

interface Props {
  train: BoardTrain;
  timeZone: string;
  /** An old board keeps its bad news, but no longer says "On time". */
  old: boolean;
  words: JourneyWords;
}

export const BoardRow = memo(function BoardRow({ train, timeZone, old, words }: Props) {
  const { t } = words;
  const { narrow } = useRoom();
  const { timing, delayMin, place, shortened, spoken } = trainWords(train, timeZone, old, words);
  const { cancelled } = timing;
  const platform = !cancelled && <PlatformSign platforms={train} />;

  return (
    <Tappable aria-label={spoken} onPress={() => openTrip(train)} style={styles.row}>
      <LiveTime {...timing} timeZone={timeZone} muted={old} />
      {narrow && platform}
      <View style={[styles.words, narrow && styles.ownLine]}>
        <Text variant="label" color={cancelled || shortened ? 'muted' : 'ink'} struck={Boolean(shortened)}>
          {place}
        </Text>
        {shortened ? (
          <Text variant="label" color="critical">
            {shortened}
          </Text>
        ) : null}
        <Row>
          {train.kind !== 'train' && <Icon name={RIDE_ICONS[train.kind]} size="medium" />}
          <Text variant="small" color={cancelled ? 'muted' : 'ink'} style={styles.service}>
            {words.service(train)}
          </Text>
          <StatusTag delayMin={delayMin} cancelled={cancelled} usual={old ? 'hidden' : 'plain'} />
          {!cancelled && isPlatformChanged(train) && (
            <Text variant="smallLabel">{t('departures.newPlatform')}</Text>
          )}
          {train.extra && <Tag label={t('departures.extra')} />}
        </Row>
      </View>
      {!narrow && platform}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xs,
  },
  // The padding puts the name on the time's baseline.
  words: { flexGrow: 1, flexBasis: '40%', paddingTop: 3, paddingLeft: space.sm },
  ownLine: { flexBasis: '100%', paddingLeft: 0 },
  service: { flexShrink: 1, paddingVertical: 2 },
});

import type { Change, Ride } from '@perron/domain/journey';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sentence } from '../../lib/format/formatter';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { space } from '../../lib/theme';
import { RailLine, Spoken, Tag, Text } from '../ui';

export const CHANGE_LOOKS = {
  ok: { tone: 'neutral', icon: 'swap-horizontal' },
  tight: { tone: 'late', icon: 'run-fast' },
  missed: { tone: 'critical', icon: 'alert-circle-outline' },
} as const;

export function ChangeRow({ change, before }: { change: Change; before: Ride }) {
  const { t } = useTranslation();
  const words = useJourneyWords();
  const duration = words.format.duration(Math.abs(change.minutes));
  const why =
    change.state !== 'ok' &&
    t(`journey.changeWhy.${change.state}`, {
      duration,
      needed: words.format.duration(Math.ceil(change.neededMin)),
    });
  return (
    <RailLine above="walk" below="walk">
      <Spoken text={sentence(words.change(change, before), why)} style={styles.change}>
        <Tag
          {...CHANGE_LOOKS[change.state]}
          label={change.state === 'missed' ? t('journey.missedTag') : t('journey.change', { duration })}
        />
        {why ? (
          <Text variant="small" color="muted">
            {why}
          </Text>
        ) : null}
      </Spoken>
    </RailLine>
  );
}

const styles = StyleSheet.create({
  change: { alignItems: 'flex-start', gap: space.xs, paddingVertical: space.md },
});

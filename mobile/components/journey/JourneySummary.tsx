import type { Journey } from '@perron/domain/journey';
import { journeyDelayMin } from '@perron/domain/journey-state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JourneyWords } from '../../lib/journey/journey-words';
import { durationMin, outlookOf, type Countdown } from '../../lib/journey/outlook';
import { outerStops, type Stop } from '../../lib/journey/stops';
import { space } from '../../lib/theme';
import { LiveTime, Row, StatusTag, Tag, Text } from '../ui';

interface Props {
  journey: Journey;
  countdown: Countdown;
  words: JourneyWords;
  /** In place of the journey's outlook. */
  tag?: ReactNode;
}

/** When it leaves and arrives, whether anything changed, and how long it takes. */
export function JourneySummary({ journey, countdown, words, tag }: Props) {
  const [start, end] = outerStops(journey);
  const day = words.day(journey);
  const time = (stop: Stop) => <LiveTime {...stop} timeZone={words.zone(stop)} sinceDay={day} />;
  // A narrow screen breaks the line between facts, and never inside one.
  const facts = [words.transfers(journey), words.countdown(countdown)].flatMap(
    (fact) => fact?.replaceAll(' ', '\u00A0') ?? [],
  );
  return (
    <View>
      <Row style={styles.top}>
        {time(start)}
        <Text variant="heading" color="muted">
          –
        </Text>
        {time(end)}
        <View style={styles.outlook}>{tag ?? <OutlookTag journey={journey} />}</View>
      </Row>
      <Text variant="small" color="muted">
        <Text variant="smallLabel">{words.format.duration(durationMin(journey))}</Text>
        {` · ${facts.join('\u00A0· ')}`}
      </Text>
    </View>
  );
}

function OutlookTag({ journey }: { journey: Journey }) {
  const { t } = useTranslation();
  const outlook = outlookOf(journey);
  if (outlook === 'on_foot') return null;
  if (outlook === 'missed') return <Tag tone="critical" label={t('journey.missedTag')} />;
  if (outlook === 'partly_known') return <Tag label={t('journey.partlyKnownTag')} />;
  return <StatusTag delayMin={journeyDelayMin(journey)} cancelled={outlook === 'cancelled'} />;
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start', marginBottom: space.xs },
  outlook: { marginLeft: 'auto', marginTop: space.xs / 2, maxWidth: '100%' },
});

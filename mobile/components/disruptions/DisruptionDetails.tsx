import type { Disruption } from '@perron/domain/disruption';
import { isGeneralNotice, periodsOf } from '@perron/domain/disruption-filter';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { periodText } from '../../lib/disruptions/period-text';
import { SEVERITY_LOOKS } from '../../lib/disruptions/severity';
import { sentence } from '../../lib/format/formatter';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { useStations } from '../../lib/stations/use-stations';
import { space } from '../../lib/theme';
import { useRoom } from '../../lib/use-room';
import { FoldButton, Icon, Row, Spoken, Tag, Tappable, Text, type IconName } from '../ui';

/** Feeds send advice of several pages, and works on dozens of nights. */
const FOLDED = { adviceLength: 280, lines: 4, periods: 2, stations: 2 };

const GENERAL_LOOK = { tone: 'neutral', icon: 'information-outline' } as const;

interface Props {
  disruption: Disruption;
  affectsTrip?: boolean;
  nowMs: number;
  onOpenStation(id: string): void;
}

export function DisruptionDetails({ disruption, affectsTrip, nowMs, onOpenStation }: Props) {
  const words = useJourneyWords();
  const { t } = words;
  const { byId, nameOf, zoneOf } = useStations();
  const { narrow } = useRoom();
  const [whole, setWhole] = useState(false);
  const [withStations, setWithStations] = useState(false);

  const { kind, title, route, advice, mayNotRun, affectedStationIds } = disruption;
  const general = kind === 'disruption' && isGeneralNotice(disruption) && !mayNotRun;
  const label = t(`disruptions.kind.${general ? 'general' : kind}`);
  const { tone, icon } = general ? GENERAL_LOOK : SEVERITY_LOOKS[kind];
  const stations = affectedStationIds.flatMap((id) => byId(id) ?? []);
  const manyStations = stations.length > FOLDED.stations;
  const allPeriods = periodsOf(disruption);
  const periods = allPeriods
    .slice(0, whole ? undefined : FOLDED.periods)
    .map((period) => periodText(period, zoneOf(affectedStationIds[0]), nowMs, words));
  if (allPeriods.length > periods.length)
    periods.push(t('disruptions.more', { count: allPeriods.length - periods.length }));
  const longAdvice = advice.length > FOLDED.adviceLength;
  const facts = (['cause', 'advice', 'alternativeTransport'] as const).filter(
    (fact) => disruption[fact] && disruption[fact] !== title,
  );

  const spoken = sentence(
    affectsTrip && t('disruptions.affectsTrip'),
    `${label}: ${title}`,
    mayNotRun && t('disruptions.trainsMayNotRun'),
    route,
    ...periods,
    ...facts.map((fact) => `${t(`disruptions.${fact}`)}: ${disruption[fact]?.replace(/\.$/, '')}`),
  );

  return (
    <View>
      <Spoken text={spoken} style={styles.facts}>
        <Row>
          <Tag tone={tone} icon={narrow ? undefined : icon} label={label} />
          {affectsTrip && <Tag tone="accent" icon="bookmark" label={t('disruptions.affectsTrip')} />}
        </Row>
        <Text variant={narrow ? 'label' : 'heading'}>{title}</Text>
        {route ? <Line icon="map-marker-path" text={route} /> : null}
        <Line icon="calendar-clock-outline" text={periods.join('\n')} />
        {mayNotRun && <Line icon="close-circle-outline" text={t('disruptions.trainsMayNotRun')} />}
        {facts.map((fact) => (
          <View key={fact}>
            <Text variant="smallLabel" color="muted">
              {t(`disruptions.${fact}`)}
            </Text>
            <Text numberOfLines={fact === 'advice' && longAdvice && !whole ? FOLDED.lines : undefined}>
              {disruption[fact]}
            </Text>
          </View>
        ))}
      </Spoken>
      <Row gap="lg">
        {(longAdvice || allPeriods.length > FOLDED.periods) && (
          <FoldButton label={t('disruptions.readAll')} unfolded={whole} onChange={setWhole} />
        )}
        {manyStations && (
          <FoldButton
            label={t('disruptions.stations', { count: stations.length })}
            unfolded={withStations}
            onChange={setWithStations}
          />
        )}
      </Row>
      {(withStations || !manyStations) && (
        <Row gap="md" style={styles.links}>
          {stations.map(({ id, name }) => (
            <Tappable key={id} onPress={() => onOpenStation(id)} style={styles.station}>
              <Text variant="smallLabel" color="link" style={styles.name}>
                {nameOf(id, name)}
              </Text>
              <Icon name="chevron-right" color="link" size="small" />
            </Tappable>
          ))}
        </Row>
      )}
    </View>
  );
}

function Line({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} color="muted" size="medium" />
      <Text variant="smallLabel" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm, paddingBottom: space.xs },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
  links: { rowGap: 0 },
  station: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  name: { flexShrink: 1 },
});

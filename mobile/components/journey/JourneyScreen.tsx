import type { Disruption } from '@perron/domain/disruption';
import { stationIdsOf } from '@perron/domain/journey-state';
import type { PlannedJourney } from '@perron/domain/planning';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { farWalks } from '../../lib/journey/far-walks';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { countdownOf } from '../../lib/journey/outlook';
import { useJourneyNews } from '../../lib/journey/use-journey-news';
import { useRouteTitle } from '../../lib/planner/use-route-title';
import { useStations } from '../../lib/stations/use-stations';
import { space } from '../../lib/theme';
import { useNow } from '../../lib/use-now';
import { Card, Screen, Spoken, ZoneNotice } from '../ui';
import { CancellationNotice } from './CancellationNotice';
import { FarWalkNotices } from './FarWalkNotices';
import { JourneyLegs } from './JourneyLegs';
import { JourneySummary } from './JourneySummary';
import { MoreActions } from './MoreActions';
import { ShareButton } from './ShareButton';

interface Props extends PlannedJourney, PropsWithChildren {
  disruptions: Disruption[];
  /** Between the summary and the legs. Children come after the legs. */
  notices?: ReactNode;
  /** The main button, beside Share. */
  action?: ReactNode;
  onRefresh?(): Promise<unknown>;
  /** Beside the title. */
  refreshButton?: ReactNode;
}

/** Journey detail, for a planned journey and a saved one alike. */
export function JourneyScreen({
  query,
  journey,
  disruptions,
  notices,
  action,
  onRefresh,
  refreshButton,
  children,
}: Props) {
  const words = useJourneyWords();
  const { zoneOf } = useStations();
  const { title, subtitle } = useRouteTitle(query);
  const countdown = countdownOf(journey, useNow());
  useJourneyNews(journey);

  return (
    <Screen
      title={title}
      subtitle={`${words.format.day(words.day(journey), zoneOf(query.from.stationId))} · ${subtitle}`}
      onRefresh={onRefresh}
      actions={refreshButton}
      footer={
        <View style={styles.buttons}>
          <View style={styles.main}>{action}</View>
          <ShareButton query={query} journey={journey} />
        </View>
      }
    >
      <Spoken text={words.spokenSummary(journey, [words.countdown(countdown)])}>
        <Card>
          <JourneySummary journey={journey} countdown={countdown} words={words} />
        </Card>
      </Spoken>
      <CancellationNotice query={query} journey={journey} />
      {notices}
      <FarWalkNotices query={query} notices={farWalks({ query, journey })} />
      <JourneyLegs query={query} journey={journey} disruptions={disruptions} />
      <ZoneNotice
        zones={[...new Set([...stationIdsOf(journey)].map(zoneOf))]}
        at={journey.plannedDeparture}
      />
      {children}
      <MoreActions query={query} journey={journey} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // Side by side, the main button takes the room. On a line of its own, so does Share.
  main: { flexGrow: 100, maxWidth: '100%' },
});

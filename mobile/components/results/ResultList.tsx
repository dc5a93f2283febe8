import type { Journey } from '@perron/domain/journey';
import type { JourneyQuery } from '@perron/domain/journey-query';
import { localDay } from '@perron/domain/time';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { needsOf } from '../../lib/journey/access';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { useOpenJourney } from '../../lib/journey/open-journey';
import { countdownOf, disruptionsOf } from '../../lib/journey/outlook';
import { zoneOfSearch } from '../../lib/planner/search';
import { nearestOnOtherDay, type JourneyList } from '../../lib/results/journey-list';
import type { Results } from '../../lib/results/use-results';
import { useStations } from '../../lib/stations/use-stations';
import { space } from '../../lib/theme';
import { useNow } from '../../lib/use-now';
import { DisruptionBanner } from '../disruptions/DisruptionBanner';
import { FarWalkNotices } from '../journey/FarWalkNotices';
import { FreshnessNotice, Notice, SectionHeading, ZoneNotice } from '../ui';
import { JourneyCard } from './JourneyCard';
import { PageButton } from './PageButton';

interface Props {
  query: JourneyQuery;
  list: JourneyList;
  results: Results;
}

export function ResultList({ query, list, results }: Props) {
  const { t } = useTranslation();
  const words = useJourneyWords();
  const stations = useStations();
  const nowMs = useNow();
  const openJourney = useOpenJourney();
  const { journeys, disruptions, notices, live } = list;
  const zone = zoneOfSearch(query, stations);
  const otherDayMs = nearestOnOtherDay(journeys, query, zone);
  const ends = notices.find((notice) => notice.code === 'timetable_ends');
  const days = journeys.map(words.day);
  const dated = new Set([...days, localDay(query.dateTime, zone)]).size > 1;

  const open = (journey: Journey) =>
    openJourney({ query, journey, live, disruptions: disruptionsOf(journey, disruptions) });

  return (
    <View style={styles.list}>
      <FreshnessNotice
        query={{ isError: results.isRefetchError, refetch: results.refetch }}
        updatedAt={list.updatedAtMs}
        live={live}
      />
      <DisruptionBanner disruptions={disruptions} />
      <FarWalkNotices query={query} notices={notices} />
      {otherDayMs !== undefined && (
        <Notice
          tone="late"
          icon="calendar-alert"
          text={t(`results.otherDay.${query.mode}`, { when: words.format.dayAndTime(otherDayMs, zone) })}
        />
      )}
      <PageButton direction="earlier" results={results} />
      {journeys.map((journey, index) => (
        <Fragment key={journey.id}>
          {dated && days[index] !== days[index - 1] && (
            <View style={styles.day}>
              <SectionHeading title={words.format.day(words.day(journey), zone)} />
            </View>
          )}
          <JourneyCard
            journey={journey}
            disruptions={disruptionsOf(journey, disruptions)}
            needs={needsOf(query.options)}
            countdown={countdownOf(journey, nowMs)}
            words={words}
            onPress={() => open(journey)}
          />
        </Fragment>
      ))}
      <PageButton direction="later" results={results} />
      {ends && <Notice text={t('results.timetableEnds', { date: words.format.date(ends.date) })} />}
      <ZoneNotice
        zones={[query.from, query.to].map(({ stationId }) => stations.zoneOf(stationId))}
        at={query.dateTime}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, marginTop: -space.sm },
  day: { paddingBottom: space.xs },
});

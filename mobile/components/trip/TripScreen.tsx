import { localDay } from '@perron/domain/time';
import { trainCalls } from '@perron/domain/trip';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { useIsOld } from '../../lib/query/use-live-query';
import { useStations } from '../../lib/stations/use-stations';
import { progressOf, tappedPosition } from '../../lib/trip/progress';
import type { TripLink } from '../../lib/trip/trip-link';
import { useScrollToStop } from '../../lib/trip/use-scroll-to-stop';
import { useTrip } from '../../lib/trip/use-trip';
import { useNow } from '../../lib/use-now';
import { useRoom } from '../../lib/use-room';
import { BoardSkeleton } from '../departures/BoardSkeleton';
import { DisruptionBanner } from '../disruptions/DisruptionBanner';
import { AccessTag } from '../journey/AccessTag';
import { FreshnessNotice, Loaded, RefreshButton, Row, Screen, ZoneNotice } from '../ui';
import { TripStops } from './TripStops';
import { Whereabouts } from './Whereabouts';

export function TripScreen({ link }: { link: TripLink }) {
  const words = useJourneyWords();
  const { low } = useRoom();
  const { zoneOf } = useStations();
  const { scrollRef, ...measures } = useScrollToStop();
  const query = useTrip(link);
  const old = useIsOld(query);
  const { data } = query;
  const timeZone = zoneOf(link.stationId);
  const calls = data ? trainCalls(data.trip) : [];
  const progress = progressOf(calls, useNow());

  const situation = data && (
    <>
      <Whereabouts query={query} train={link} progress={progress} timeZone={timeZone} />
      <DisruptionBanner disruptions={data.disruptions} />
    </>
  );

  return (
    <Screen
      title={words.ride(link)}
      actions={<RefreshButton query={query} />}
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      header={
        data && (
          <>
            <FreshnessNotice query={query} updatedAt={data.updatedAt} live={data.live} timeZone={timeZone} />
            {!low && situation}
          </>
        )
      }
    >
      {low && situation}
      <Loaded
        query={query}
        skeleton={<BoardSkeleton rows={6} />}
        offlineText={words.t('departures.trip.offline')}
      >
        {({ trip }) => (
          <>
            <TripStops
              calls={calls}
              kind={trip.kind}
              day={localDay(link.plannedTime, timeZone)}
              tapped={tappedPosition(calls, link)}
              progress={progress}
              old={old}
              {...measures}
            />
            {(trip.stepFree ?? trip.bike) && (
              <Row>
                {trip.stepFree && <AccessTag need="stepFree" state={trip.stepFree} />}
                {trip.bike && <AccessTag need="bike" state={trip.bike} />}
              </Row>
            )}
            <ZoneNotice zones={calls.map(({ stationId }) => zoneOf(stationId))} at={link.plannedTime} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

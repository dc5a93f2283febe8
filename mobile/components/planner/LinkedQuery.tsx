import type { JourneyQuery } from '@perron/domain/journey-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { queryFromParams, type Params } from '../../lib/planner/query-params';
import { useStations, useStationsQuery } from '../../lib/stations/use-stations';
import { JourneySkeleton } from '../journey/JourneySkeleton';
import { BrokenLink } from '../shell/BrokenLink';
import { Loaded, Screen } from '../ui';

interface Props {
  /** Until the search is known. */
  title: string;
  children(query: JourneyQuery, params: Params): ReactNode;
}

/** Reads the search in the route's parameters. On a first start that has to wait for the station list. */
export function LinkedQuery({ title, children }: Props) {
  const params = useLocalSearchParams<Record<string, string>>();
  const stations = useStations();
  const query = queryFromParams(params, stations);
  if (query) return children(query, params);
  return stations.all.length > 0 ? <BrokenLink /> : <AwaitingStations title={title} />;
}

function AwaitingStations({ title }: { title: string }) {
  const skeleton = <JourneySkeleton rows={3} />;
  return (
    <Screen title={title}>
      <Loaded query={useStationsQuery()} skeleton={skeleton}>
        {() => skeleton}
      </Loaded>
    </Screen>
  );
}

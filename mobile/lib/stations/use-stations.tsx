import { StationList } from '@perron/domain/station';
import { HOUR_MS } from '@perron/domain/time';
import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../api/use-api';
import { keptOnDevice } from '../query/kept-queries';
import { requiredContext } from '../required-context';
import { useNetwork } from '../use-network';
import { stationDirectory, type StationDirectory } from './station-directory';

const RETRY_MS = 15_000;

/** For screens that show the list's own loading and failure. Others call `useStations`. */
export function useStationsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['stations'],
    queryFn: async () => (await api.get('/v1/stations', StationList)).stations,
    staleTime: HOUR_MS,
    refetchInterval: ({ state }) => (state.data ? false : RETRY_MS),
    ...keptOnDevice(),
  });
}

const [StationsContext, useStations] = requiredContext<StationDirectory>('stations');
export { useStations };

export function StationsProvider({ children }: PropsWithChildren) {
  const { language } = useTranslation().i18n;
  const stations = useStationsQuery().data;
  const zone = useNetwork().data?.timeZone ?? stations?.[0]?.timeZone;
  const directory = useMemo(
    // The phone's zone serves only until the server has answered for the first time.
    () => stationDirectory(stations ?? [], language, zone ?? getCalendars()[0].timeZone ?? 'UTC'),
    [stations, language, zone],
  );
  return <StationsContext value={directory}>{children}</StationsContext>;
}

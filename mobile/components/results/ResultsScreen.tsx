import type { JourneyQuery, SearchOptions } from '@perron/domain/journey-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/use-format';
import { changeResults } from '../../lib/planner/links';
import { instantOf, searchOf, zoneOfSearch, type When } from '../../lib/planner/search';
import { useSearchOptions } from '../../lib/planner/search-options';
import { useRouteTitle } from '../../lib/planner/use-route-title';
import { useResults } from '../../lib/results/use-results';
import { useServices } from '../../lib/services';
import { useStations } from '../../lib/stations/use-stations';
import { useAnnouncement } from '../../lib/use-announcement';
import { JourneySkeleton } from '../journey/JourneySkeleton';
import { OptionsChip } from '../planner/OptionsChip';
import { OptionsSheet } from '../planner/OptionsSheet';
import { WhenSheet } from '../planner/WhenSheet';
import { Chip, ChipRow, Loaded, RefreshButton, Screen } from '../ui';
import { NoJourneys } from './NoJourneys';
import { ResultList } from './ResultList';

export function ResultsScreen({ query }: { query: JourneyQuery }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  const stations = useStations();
  const results = useResults(query);
  const [, rememberOptions] = useSearchOptions();
  const [sheet, setSheet] = useState<'when' | 'options'>();
  const closeSheet = () => setSheet(undefined);
  const { options = {} } = query;
  const count = results.data?.journeys.length;
  useAnnouncement(count ? t('results.found', { count }) : undefined);

  function changeWhen({ mode, at }: When) {
    changeResults(query, {
      mode,
      dateTime: instantOf(at, zoneOfSearch({ ...query, mode }, stations), clock.now()),
    });
  }

  function changeOptions(next: SearchOptions) {
    void rememberOptions(next);
    changeResults(query, { options: next });
  }

  return (
    <Screen {...useRouteTitle(query)} onRefresh={results.refetch} actions={<RefreshButton query={results} />}>
      <ChipRow>
        <Chip
          icon="clock-outline"
          label={t(`planner.when.${query.mode}`)}
          detail={format.dayAndTime(query.dateTime, zoneOfSearch(query, stations))}
          onPress={() => setSheet('when')}
        />
        <OptionsChip options={options} onPress={() => setSheet('options')} />
      </ChipRow>
      <Loaded query={results} skeleton={<JourneySkeleton rows={5} />} offlineText={t('planner.offline')}>
        {(list) =>
          list.journeys.length > 0 ? (
            <ResultList query={query} list={list} results={results} />
          ) : (
            <NoJourneys query={query} notices={list.notices} onChange={setSheet} />
          )
        }
      </Loaded>
      {sheet === 'when' && (
        <WhenSheet search={searchOf(query, stations)} onConfirm={changeWhen} onClose={closeSheet} />
      )}
      {sheet === 'options' && (
        <OptionsSheet options={options} onChange={changeOptions} onClose={closeSheet} />
      )}
    </Screen>
  );
}

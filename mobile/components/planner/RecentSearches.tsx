import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/use-format';
import {
  newestRoutes,
  recentSearches,
  searchAgain,
  type RecentSearch,
} from '../../lib/planner/recent-searches';
import { zoneOfSearch, type Search } from '../../lib/planner/search';
import { useOnline } from '../../lib/query/online';
import { useServices } from '../../lib/services';
import { useSnackbar } from '../../lib/snackbar';
import { useStations } from '../../lib/stations/use-stations';
import { useStore } from '../../lib/storage/use-store';
import { useNow } from '../../lib/use-now';
import { ListRow, RowsCard, SectionHeading, Text } from '../ui';
import { UsualPlacesOffer } from './UsualPlacesOffer';

export function RecentSearches({ onPick }: { onPick(search: Search): void }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  const stations = useStations();
  const nowMs = useNow();
  const online = useOnline();
  const showSnack = useSnackbar();
  const { value: recents, loaded, update } = useStore(recentSearches);
  const [newest] = recents;
  if (!loaded) return null;

  function clear() {
    void update(() => []);
    const undo = () => update((since) => newestRoutes([...since, ...recents]));
    showSnack({ text: t('planner.recent.cleared'), action: { label: t('common.undo'), onPress: undo } });
  }

  function row(recent: RecentSearch, position: number) {
    const { query } = recent;
    const [from, to] = [stations.placeName(query.from), stations.placeName(query.to)];
    const when =
      searchAgain(recent, stations, nowMs).at &&
      `${t(`planner.when.${query.mode}`)} · ${format.dayAndTime(query.dateTime, zoneOfSearch(query, stations))}`;
    return (
      <ListRow
        key={position}
        icon="history"
        title={to}
        detail={[t('planner.fromPlace', { name: from }), when].filter(Boolean).join('\n')}
        aria-label={[t('journey.fromTo', { from, to }), when].filter(Boolean).join(', ')}
        onPress={() => onPick(searchAgain(recent, stations, clock.now()))}
      />
    );
  }

  return (
    <>
      {!newest && <UsualPlacesOffer />}
      <SectionHeading
        title={t('planner.recent.title')}
        action={newest && { label: t('planner.recent.clear'), onPress: clear }}
      />
      {!(newest && online) && (
        <Text variant="small" color="muted">
          {newest
            ? t('planner.recent.lastUpdated', { time: format.moment(newest.usedAt) })
            : t('planner.recent.hint')}
        </Text>
      )}
      {newest && <RowsCard>{recents.map(row)}</RowsCard>}
    </>
  );
}

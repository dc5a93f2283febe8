import type { DisruptionList as Answer } from '@perron/domain/disruption';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { DISRUPTION_TABS, listing, type DisruptionTab } from '../../lib/disruptions/listing';
import { openStation } from '../../lib/navigation';
import { useIsOld, type LiveQuery } from '../../lib/query/use-live-query';
import { useSavedJourneys } from '../../lib/saved/use-saved-trips';
import { space } from '../../lib/theme';
import { useNow } from '../../lib/use-now';
import {
  Bone,
  Card,
  Loaded,
  Notice,
  RowsCard,
  SegmentedControl,
  Skeleton,
  SwitchRow,
  UpdatedAt,
  usePullToRefresh,
  ZoneNotice,
} from '../ui';
import { useStations } from '../../lib/stations/use-stations';
import { DisruptionDetails } from './DisruptionDetails';
import { NoDisruptions } from './NoDisruptions';

const SKELETON = (
  <Skeleton rows={3}>
    <Card>
      <Bone width="35%" height={space.lg} />
      <Bone width="85%" height={space.lg} />
      <Bone width="60%" />
      <Bone height={space.xxl} />
    </Card>
  </Skeleton>
);

export function DisruptionList({ query }: { query: LiveQuery<Answer> }) {
  const { t } = useTranslation();
  const { zoneOf } = useStations();
  const nowMs = useNow();
  const saved = useSavedJourneys();
  const [tab, setTab] = useState<DisruptionTab>('current');
  const [filtered, setFiltered] = useState(false);
  const all = query.data?.disruptions;
  const tabs = useMemo(() => listing(all ?? [], saved, filtered, nowMs), [all, saved, filtered, nowMs]);
  const { cards, hiddenNotices } = tabs[tab];
  const otherTab = tab === 'current' ? 'planned' : 'current';

  const stale = query.data?.live.state === 'stale';
  const sure = !useIsOld(query) && all !== undefined && !stale;

  const options = DISRUPTION_TABS.map((value) => {
    const count = tabs[value].cards.length;
    // "(0)" reads as an all-clear.
    return { value, label: t(`disruptions.tabs.${value}`) + (sure || count > 0 ? ` (${count})` : '') };
  });

  return (
    <FlatList
      data={cards}
      keyExtractor={({ disruption }) => disruption.id}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={7}
      refreshControl={usePullToRefresh(query.refetch)}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.above}>
          <SegmentedControl
            tabs
            label={t('common.tabs.disruptions')}
            options={options}
            value={tab}
            onChange={setTab}
          />
          <RowsCard>
            <SwitchRow
              label={t('disruptions.filter')}
              detail={
                hiddenNotices > 0 ? t('disruptions.hiddenNotices', { count: hiddenNotices }) : undefined
              }
              value={filtered}
              onChange={setFiltered}
            />
          </RowsCard>
          {stale ? (
            <Notice icon="access-point-off" text={t('disruptions.staleFeed')} />
          ) : (
            <UpdatedAt query={query} />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <Card style={styles.card}>
          <DisruptionDetails {...item} nowMs={nowMs} onOpenStation={openStation} />
        </Card>
      )}
      ListEmptyComponent={
        <Loaded query={query} skeleton={SKELETON} offlineText={t('disruptions.offline')}>
          {() => (
            <NoDisruptions
              query={query}
              tab={tab}
              filtered={filtered}
              otherTabHasCards={tabs[otherTab].cards.length > 0}
              onOtherTab={() => setTab(otherTab)}
              onShowAll={() => setFiltered(false)}
            />
          )}
        </Loaded>
      }
      ListFooterComponent={
        <ZoneNotice
          zones={[...new Set(cards.map(({ disruption }) => zoneOf(disruption.affectedStationIds[0])))]}
          at={nowMs}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingBottom: space.lg },
  above: { gap: space.sm, paddingBottom: space.sm },
  card: { marginBottom: space.sm, paddingBottom: space.sm },
});

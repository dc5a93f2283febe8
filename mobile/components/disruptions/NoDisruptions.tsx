import { useTranslation } from 'react-i18next';
import type { DisruptionTab } from '../../lib/disruptions/listing';
import { useIsOld, type LiveQuery } from '../../lib/query/use-live-query';
import { useSavedJourneys } from '../../lib/saved/use-saved-trips';
import { BlankState } from '../ui';

interface Props {
  query: LiveQuery;
  tab: DisruptionTab;
  filtered: boolean;
  otherTabHasCards: boolean;
  onOtherTab(): void;
  onShowAll(): void;
}

/** An empty tab. It gives the all-clear only on a fresh answer from a working feed. */
export function NoDisruptions({ query, tab, filtered, otherTabHasCards, onOtherTab, onShowAll }: Props) {
  const { t } = useTranslation();
  const old = useIsOld(query);
  const hasTrips = useSavedJourneys().length > 0;
  const feed = query.data?.live.state;
  const action = filtered ? { label: t('disruptions.showAll'), onPress: onShowAll } : undefined;

  if (filtered && !hasTrips) {
    return (
      <BlankState
        icon="bookmark-outline"
        title={t('disruptions.noTrips.title')}
        text={t('disruptions.noTrips.text')}
        action={action}
      />
    );
  }
  if (filtered && otherTabHasCards) {
    return (
      <BlankState
        icon="bookmark-outline"
        title={t(`disruptions.elsewhere.${tab}.title`)}
        action={{ label: t(`disruptions.elsewhere.${tab}.action`), onPress: onOtherTab }}
      />
    );
  }
  if (old || feed !== 'live') {
    const why = old ? 'old' : feed === 'stale' ? 'stale' : 'noFeed';
    return (
      <BlankState
        icon="help"
        title={t(`disruptions.unsure.${why}.title`)}
        text={t(`disruptions.unsure.${why}.text`)}
        action={action}
      />
    );
  }
  return (
    <BlankState icon="check" title={t(`disruptions.clear.${filtered ? 'saved' : tab}`)} action={action} />
  );
}

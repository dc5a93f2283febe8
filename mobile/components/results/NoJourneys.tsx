import type { JourneyQuery } from '@perron/domain/journey-query';
import type { PlanNotice } from '@perron/domain/planning';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/use-format';
import { optionLabels } from '../../lib/planner/search-options';
import { useStations } from '../../lib/stations/use-stations';
import { FarWalkNotices } from '../journey/FarWalkNotices';
import { Announced, BlankState } from '../ui';

interface Props {
  query: JourneyQuery;
  notices: PlanNotice[];
  onChange(what: 'when' | 'options'): void;
}

/** Says why nothing was found, and offers to change just that. */
export function NoJourneys({ query, notices, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const stations = useStations();
  const ends = notices.find((notice) => notice.code === 'timetable_ends');
  const blockedBy = notices.find((notice) => notice.code === 'no_service')?.blockedBy ?? [];
  const blocking = optionLabels(t, query.options ?? {}, stations, blockedBy);
  const remedy = blocking.length > 0 ? 'options' : 'when';

  function reason() {
    if (ends) return t('results.timetableEnds', { date: format.date(ends.date) });
    if (blocking.length > 0)
      return t('results.none.blocked', { count: blocking.length, options: blocking.join(', ') });
    return t('results.none.noService');
  }

  return (
    <>
      <FarWalkNotices query={query} notices={notices} />
      <Announced text={`${t('results.none.title')}. ${reason()}`}>
        <BlankState
          icon="sign-direction-remove"
          title={t('results.none.title')}
          text={reason()}
          action={{ label: t(`results.none.${remedy}`), onPress: () => onChange(remedy) }}
        />
      </Announced>
    </>
  );
}

import type { DisruptionList } from '@perron/domain/disruption';
import type { Station } from '@perron/domain/station';
import { useTranslation } from 'react-i18next';
import { atStation } from '../../lib/disruptions/listing';
import { useFormat } from '../../lib/format/use-format';
import type { LiveQuery } from '../../lib/query/use-live-query';
import { DisruptionBanner } from '../disruptions/DisruptionBanner';
import { Notice } from '../ui';

interface Props {
  station: Station;
  query: LiveQuery<DisruptionList>;
  nowMs: number;
}

export function StationDisruptions({ station, query, nowMs }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  if (query.isLoadingError) {
    return (
      <Notice
        text={t('station.disruptionsUnknown')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  const { current, coming } = atStation(query.data?.disruptions ?? [], station.id, nowMs);
  return (
    <>
      <DisruptionBanner disruptions={current} />
      {coming[0] && (
        <DisruptionBanner
          disruptions={coming}
          begins={format.dayAndTime(coming[0].start, station.timeZone)}
        />
      )}
    </>
  );
}

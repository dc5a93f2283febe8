import { punctuality } from '@perron/domain/delay';
import { useTranslation } from 'react-i18next';
import { Tag } from './design-system/Tag';

interface Props {
  /** Undefined when there is no live data. */
  delayMin: number | undefined;
  cancelled?: boolean;
}

export function StatusTag({ delayMin, cancelled }: Props) {
  const { t } = useTranslation();
  if (cancelled) return <Tag tone="critical" label={t('common.status.cancelled')} />;
  switch (punctuality(delayMin)) {
    case 'unknown':
      return <Tag label={t('common.status.noLiveData')} />;
    case 'on_time':
      return <Tag tone="onTime" label={t('common.status.onTime')} />;
    case 'slightly_late':
      return <Tag label={`+${delayMin}`} />;
    case 'late':
      return <Tag tone="late" label={`+${delayMin}`} />;
  }
}

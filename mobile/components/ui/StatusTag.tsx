import { punctuality } from '@perron/domain/delay';
import { useTranslation } from 'react-i18next';
import { Tag } from './design-system/Tag';
import { Text } from './design-system/Text';

interface Props {
  /** Undefined when there is no live data. */
  delayMin: number | undefined;
  cancelled?: boolean;
  /** How "On time" and "No live data" show. In a long list they are plain words, so that changes stand out. */
  usual?: 'tag' | 'plain' | 'hidden';
}

export function StatusTag({ delayMin, cancelled, usual = 'tag' }: Props) {
  const { t } = useTranslation();
  const state = punctuality(delayMin);
  if (cancelled) return <Tag tone="critical" label={t('common.status.cancelled')} />;
  if (state === 'late') return <Tag tone="late" label={`+${delayMin}`} />;
  if (state === 'slightly_late') return <Tag label={`+${delayMin}`} />;
  if (usual === 'hidden') return null;

  const tone = state === 'on_time' ? 'onTime' : 'neutral';
  const label = t(state === 'on_time' ? 'common.status.onTime' : 'common.status.noLiveData');
  if (usual === 'tag') return <Tag tone={tone} label={label} />;
  return (
    <Text variant="small" color={tone}>
      {label}
    </Text>
  );
}

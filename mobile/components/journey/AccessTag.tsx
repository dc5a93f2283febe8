import type { Availability } from '@perron/domain/values';
import { useTranslation } from 'react-i18next';
import type { Need } from '../../lib/journey/access';
import { Tag } from '../ui';

export const NEED_ICONS = { stepFree: 'wheelchair-accessibility', bike: 'bike' } as const;
const TONES = { yes: 'onTime', no: 'critical', unknown: 'neutral' } as const;

export function AccessTag({ need, state = 'unknown' }: { need: Need; state: Availability | undefined }) {
  const { t } = useTranslation();
  return <Tag icon={NEED_ICONS[need]} tone={TONES[state]} label={t(`journey.${need}.${state}`)} />;
}

import { useTranslation } from 'react-i18next';
import type { When } from '../../lib/planner/search';
import { SegmentedControl } from '../ui';

export function ModeControl({
  value,
  onChange,
}: {
  value: When['mode'];
  onChange(mode: When['mode']): void;
}) {
  const { t } = useTranslation();
  const options = (['depart', 'arrive'] as const).map((mode) => ({
    value: mode,
    label: t(`planner.when.${mode}`),
  }));
  return (
    <SegmentedControl label={t('planner.when.mode')} options={options} value={value} onChange={onChange} />
  );
}

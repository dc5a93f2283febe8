import { clockTime, type Moment } from '@perron/domain/time';
import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { Text } from './design-system/Text';

/** Says so when, at that moment, the clocks in any of these zones differ from the phone's. */
export function ZoneNotice({ zones, at }: { zones: string[]; at: Moment }) {
  const { t } = useTranslation();
  const phoneZone = useCalendars()[0].timeZone;
  if (!phoneZone || zones.every((zone) => clockTime(at, zone) === clockTime(at, phoneZone))) return null;
  return (
    <Text variant="caption" color="muted">
      {t('common.otherZone')}
    </Text>
  );
}

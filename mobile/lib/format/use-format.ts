import { spokenLanguage } from '@perron/domain/language';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { useStations } from '../stations/use-stations';
import { formatter } from './formatter';

export function useFormat() {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const zone = useStations().zoneOf();
  return useMemo(
    () => formatter(t, spokenLanguage([i18n.language]), zone, clock),
    [t, i18n.language, zone, clock],
  );
}

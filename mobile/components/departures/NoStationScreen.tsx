import { useTranslation } from 'react-i18next';
import { BlankState, Screen } from '../ui';
import { MapButton } from './MapButton';
import { StationChips } from './StationChips';

export function NoStationScreen({ onSearch }: { onSearch(): void }) {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('departures.side.departures')} actions={<MapButton />}>
      <StationChips />
      <BlankState
        icon="clock-outline"
        title={t('departures.choose.title')}
        text={t('departures.choose.text')}
        action={{ label: t('common.stationSearch.title'), onPress: onSearch }}
      />
    </Screen>
  );
}

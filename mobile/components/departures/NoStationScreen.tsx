import { useTranslation } from 'react-i18next';
import { chooseStation } from '../../lib/departures/use-board-choice';
import { useBusiestStations } from '../../lib/stations/use-station-suggestions';
import { useStations } from '../../lib/stations/use-stations';
import { BlankState, ListRow, RowsCard, Screen, SectionHeading } from '../ui';
import { MapButton } from './MapButton';
import { StationChips } from './StationChips';

const MAIN_STATIONS = 3;

export function NoStationScreen({ onSearch }: { onSearch(): void }) {
  const { t } = useTranslation();
  const { nameOf } = useStations();
  const busiest = useBusiestStations(MAIN_STATIONS);
  return (
    <Screen tab title={t('departures.side.departures')} actions={<MapButton />}>
      <StationChips />
      <BlankState
        icon="clock-outline"
        title={t('departures.choose.title')}
        text={t('departures.choose.text')}
        action={{ label: t('common.stationSearch.title'), onPress: onSearch }}
      />
      {busiest.length > 0 && (
        <>
          <SectionHeading title={t('common.stationSearch.busiest')} />
          <RowsCard>
            {busiest.map(({ id, name }) => (
              <ListRow
                key={id}
                icon="train"
                title={nameOf(id, name)}
                chevron
                onPress={() => chooseStation(id)}
              />
            ))}
          </RowsCard>
        </>
      )}
    </Screen>
  );
}

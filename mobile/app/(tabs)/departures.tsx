import { useState } from 'react';
import { BoardScreen } from '../../components/departures/BoardScreen';
import { NoStationScreen } from '../../components/departures/NoStationScreen';
import { StationSearchSheet } from '../../components/ui';
import { chooseStation, useBoardChoice } from '../../lib/departures/use-board-choice';
import { usePosition } from '../../lib/location/use-position';

export default function DeparturesScreen() {
  const { stationId, side, loaded } = useBoardChoice();
  const { position } = usePosition();
  const [searching, setSearching] = useState(false);
  const search = () => setSearching(true);

  return (
    <>
      {stationId ? (
        <BoardScreen stationId={stationId} side={side} onSearch={search} />
      ) : (
        loaded && <NoStationScreen onSearch={search} />
      )}
      {searching && (
        <StationSearchSheet
          near={position}
          onPick={({ id }) => chooseStation(id)}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}

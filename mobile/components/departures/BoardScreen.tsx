import { useTranslation } from 'react-i18next';
import { BOARD_SIDES, useBoard, type BoardSide } from '../../lib/departures/use-board';
import { chooseSide } from '../../lib/departures/use-board-choice';
import { useStations } from '../../lib/stations/use-stations';
import { useRoom } from '../../lib/use-room';
import { FreshnessNotice, Screen, SegmentedControl, ZoneNotice } from '../ui';
import { BoardDisruptions } from './BoardDisruptions';
import { BoardHeading } from './BoardHeading';
import { BoardList } from './BoardList';
import { MapButton } from './MapButton';
import { StationChips } from './StationChips';

interface Props {
  stationId: string;
  side: BoardSide;
  onSearch(): void;
}

export function BoardScreen({ stationId, side, onSearch }: Props) {
  const { t } = useTranslation();
  const { low } = useRoom();
  const timeZone = useStations().zoneOf(stationId);
  const board = useBoard(stationId, side);
  const { data } = board;

  const station = (
    <>
      <StationChips onSearch={onSearch} />
      <BoardHeading stationId={stationId} board={board} />
    </>
  );

  return (
    <Screen
      tab
      scroll={false}
      title={t(`departures.side.${side}`)}
      actions={<MapButton />}
      header={
        <>
          {!low && station}
          {data && (
            <FreshnessNotice query={board} updatedAt={data.updatedAt} live={data.live} timeZone={timeZone} />
          )}
        </>
      }
    >
      <BoardList stationId={stationId} side={side} board={board} timeZone={timeZone}>
        {low && station}
        <SegmentedControl
          label={t('departures.board')}
          options={BOARD_SIDES.map((value) => ({ value, label: t(`departures.side.${value}`) }))}
          value={side}
          onChange={chooseSide}
        />
        <BoardDisruptions stationId={stationId} />
        {data && <ZoneNotice zones={[timeZone]} at={data.updatedAt} />}
      </BoardList>
    </Screen>
  );
}

import { LIMITS } from '@perron/domain/limits';
import { StyleSheet } from 'react-native';
import { trainKey, type Board } from '../../lib/departures/use-board';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { useIsOld, type LiveQuery } from '../../lib/query/use-live-query';
import { space } from '../../lib/theme';
import { BoardRow } from '../departures/BoardRow';
import { BoardSkeleton } from '../departures/BoardSkeleton';
import { NextTrain } from '../departures/NextTrain';
import { ListRow, Row, RowsCard, Text, UpdatedAt } from '../ui';

interface Props {
  board: LiveQuery<Board>;
  rows: number;
  timeZone: string;
}

export function NextDepartures({ board, rows, timeZone }: Props) {
  const words = useJourneyWords();
  const old = useIsOld(board);
  const { t } = words;
  const { trains = [], next } = board.data ?? {};
  const whyNone = board.data
    ? t(`departures.${old ? 'wasEmpty' : 'empty'}.departures`, { hours: LIMITS.boardHours })
    : t('station.departuresUnknown');

  return (
    <>
      <Row spread style={styles.heading}>
        <Text variant="label" level={2}>
          {t('station.nextDepartures')}
        </Text>
        <UpdatedAt query={board} timeZone={timeZone} />
      </Row>
      {board.data || old ? (
        <RowsCard>
          {trains.map((train) => (
            <BoardRow key={trainKey(train)} train={train} timeZone={timeZone} old={old} words={words} />
          ))}
          {trains.length === 0 && <ListRow color="muted" title={whyNone} />}
        </RowsCard>
      ) : (
        <BoardSkeleton rows={rows} />
      )}
      {next && <NextTrain train={next} timeZone={timeZone} old={old} words={words} />}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: -space.xs } });

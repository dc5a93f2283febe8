import { LIMITS } from '@perron/domain/limits';
import { memo, useEffect, useRef, type ComponentProps, type PropsWithChildren } from 'react';
import { FlatList, View } from 'react-native';
import { trainKey, type Board, type BoardSide, type BoardTrain } from '../../lib/departures/use-board';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { useIsOld, type LiveQuery } from '../../lib/query/use-live-query';
import { radius, size, space, themedStyles } from '../../lib/theme';
import { BlankState, Loaded, usePullToRefresh } from '../ui';
import { BoardRow } from './BoardRow';
import { BoardSkeleton } from './BoardSkeleton';
import { NextTrain } from './NextTrain';

/** Keeps the rows in view where they are when trains leave the top of the list. Browsers do so by themselves. */
const ANCHORED = { minIndexForVisible: 0, autoscrollToTopThreshold: size.touch };

interface Props extends PropsWithChildren {
  stationId: string;
  side: BoardSide;
  board: LiveQuery<Board>;
  timeZone: string;
}

/** Its children stand above the trains, and scroll with them. */
export function BoardList({ stationId, side, board, timeZone, children }: Props) {
  const styles = useStyles();
  const words = useJourneyWords();
  const shared = { timeZone, words, old: useIsOld(board) };
  const trains = board.data?.trains ?? [];
  const list = useRef<FlatList<BoardTrain>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [stationId]);

  return (
    <FlatList
      ref={list}
      data={trains}
      keyExtractor={trainKey}
      initialNumToRender={9}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      windowSize={4}
      maintainVisibleContentPosition={ANCHORED}
      refreshControl={usePullToRefresh(board.refetch)}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<View style={styles.above}>{children}</View>}
      renderItem={({ item, index }) => (
        <FramedRow train={item} first={index === 0} last={index === trains.length - 1} {...shared} />
      )}
      ListEmptyComponent={
        <Loaded
          query={board}
          skeleton={<BoardSkeleton rows={7} />}
          offlineText={words.t('departures.offline')}
        >
          {({ next }) => (
            <View>
              <BlankState
                icon="clock-outline"
                title={words.t(`departures.${shared.old ? 'wasEmpty' : 'empty'}.${side}`, {
                  hours: LIMITS.boardHours,
                })}
                text={next ? undefined : words.t('departures.noneLater')}
              />
              {next && <NextTrain train={next} {...shared} />}
            </View>
          )}
        </Loaded>
      }
    />
  );
}

type FramedRowProps = ComponentProps<typeof BoardRow> & { first: boolean; last: boolean };

const FramedRow = memo(function FramedRow({ first, last, ...row }: FramedRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, first && styles.first, last && styles.last]}>
      <BoardRow {...row} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  list: { paddingHorizontal: space.md, paddingBottom: space.lg },
  above: { gap: space.sm, paddingBottom: space.sm },
  row: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.hairline, backgroundColor: colors.card },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));

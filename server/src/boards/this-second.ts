import { writeOnce } from '../http/send-json';
import type { Snapshot } from '../live/snapshot';
import { derived, remembered } from '../remembered';

/** Everyone at a station asks for the same board, so it is made at most once a second. */
export function boardsOfThisSecond<Board extends object>(
  boardOf: (snapshot: Snapshot, station: number, nowMs: number) => Board,
) {
  const cacheOf = derived((_snapshot: Snapshot) => ({ second: 0, boards: new Map<number, Board>() }));
  return (snapshot: Snapshot, station: number, nowMs: number): Board => {
    const [cache, second] = [cacheOf(snapshot), Math.floor(nowMs / 1000)];
    if (cache.second !== second) cache.boards.clear();
    cache.second = second;
    return remembered(cache.boards, station, () => writeOnce(boardOf(snapshot, station, nowMs)));
  };
}

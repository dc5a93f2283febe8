import { writeOnce } from '../http/send-json';
import { remembered } from '../live/remembered';
import type { Snapshot } from '../live/snapshot';
import { derived } from '../timetable/per-plan';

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

import { gzipSync } from 'node:zlib';
import type { Response } from 'express';
import { remembered } from '../live/remembered';
import type { Snapshot } from '../live/snapshot';
import { derived } from '../timetable/per-plan';

const LEAST_BYTES_PACKED = 1024;

interface Written<Board> {
  board: Board;
  json: Buffer;
  gzip?: Buffer;
}

/** Everyone at a station asks for the same board, so it is written out and packed at most once a second. */
export function boardsOfThisSecond<Board>(
  boardOf: (snapshot: Snapshot, station: number, nowMs: number) => Board,
) {
  const cacheOf = derived((_snapshot: Snapshot) => ({
    second: 0,
    boards: new Map<number, Written<Board>>(),
  }));
  return (snapshot: Snapshot, station: number, nowMs: number): Written<Board> => {
    const [cache, second] = [cacheOf(snapshot), Math.floor(nowMs / 1000)];
    if (cache.second !== second) cache.boards.clear();
    cache.second = second;
    return remembered(cache.boards, station, () => {
      const board = boardOf(snapshot, station, nowMs);
      return { board, json: Buffer.from(JSON.stringify(board)) };
    });
  };
}

export function sendWritten<Board>(response: Response, written: Written<Board>): Board {
  const isPacked = written.json.length >= LEAST_BYTES_PACKED && response.req.acceptsEncodings('gzip');
  if (isPacked) response.set('Content-Encoding', 'gzip');
  response.type('json').send(isPacked ? (written.gzip ??= gzipSync(written.json)) : written.json);
  return written.board;
}

import { distanceM } from '@perron/domain/geo';
import { inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { streetTiles } from '../../walking/tables';
import {
  cellOf,
  decodeTile,
  encodeTile,
  LONGEST_SEGMENT_M,
  segmentsOf,
  toPoint,
  type Position,
  type Way,
} from '../../walking/tile';
import { Staging } from './staging';

/** With points added on long straights. */
function* inShortSteps(points: Position[]): Generator<Position> {
  for (let at = 1; at < points.length; at++) {
    const [from, to] = [points[at - 1], points[at]];
    const steps = Math.ceil(distanceM(toPoint(...from), toPoint(...to)) / LONGEST_SEGMENT_M);
    for (let step = 1; step <= steps; step++) {
      const along = (axis: number) => Math.round(from[axis] + ((to[axis] - from[axis]) * step) / steps);
      yield [along(0), along(1)];
    }
  }
}

/** A segment that crosses from one cell to another is in both. */
function* byCell(points: Position[]): Generator<[number, Position[]]> {
  let stretch = [points[0]];
  let cell = cellOf(...points[0]);
  for (const point of inShortSteps(points)) {
    stretch.push(point);
    if (cellOf(...point) === cell) continue;
    yield [cell, stretch];
    [cell, stretch] = [cellOf(...point), stretch.slice(-2)];
  }
  if (stretch.length > 1) yield [cell, stretch];
}

/** Gathers an import's walkable ways, then merges them into the tiles that are there. */
export async function streetWriter(tx: Transaction) {
  const staging = await Staging.create<Way>(tx, 'staged_ways', ({ points }) => points.length);
  return {
    async add(ways: Way[]): Promise<void> {
      for (const way of ways) {
        for (const [cell, points] of byCell(way.points)) staging.add(String(cell), { ...way, points });
      }
      await staging.flushIfFull();
    },

    async finish(onProgress: (share: number) => void): Promise<void> {
      for await (const [cells, share] of staging.groups()) {
        const rows = await tx
          .delete(streetTiles)
          .where(inArray(streetTiles.cell, [...cells.keys()].map(Number)))
          .returning();
        const former = new Map(rows.map((row) => [String(row.cell), decodeTile(row)]));
        const tiles = [...cells].map(([cell, ways]) => {
          const tile = former.get(cell);
          return encodeTile(Number(cell), [...ways.reverse(), ...(tile ? segmentsOf(tile) : [])]);
        });
        await tx.insert(streetTiles).values(tiles);
        onProgress(share);
      }
    },
  };
}

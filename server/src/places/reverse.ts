import { distanceM, type Point } from '@perron/domain/geo';
import type { Place } from '@perron/domain/place';
import { getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { doorPoint } from './door';
import { withinQuery } from './keys';
import { describePlace } from './labels';
import { places } from './tables';

const REACH_M = 200;
/** An address says more than the shop at its door, and both say more than a street. */
const HANDICAP_M = { house: 0, poi: 25, street: 50 };

/** The address, named place or street that best tells where this point is. */
export async function placeAt(db: Database, point: Point): Promise<Place | undefined> {
  const { keys, ...columns } = getTableColumns(places);
  const rows = await db
    .select(columns)
    .from(places)
    .where(sql`${keys} @@ ${withinQuery(REACH_M, point)}::tsquery`);

  let best: Place | undefined;
  let leastM = REACH_M;
  for (const row of rows) {
    for (const door of row.doors) {
      const kind = row.type === 'poi' ? 'poi' : door[0] ? 'house' : 'street';
      const awayM = distanceM(point, doorPoint(door)) + HANDICAP_M[kind];
      if (awayM < leastM) [best, leastM] = [describePlace(row, door), awayM];
    }
  }
  return best;
}

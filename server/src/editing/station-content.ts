import { inArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Timetable } from '../timetable/timetable';
import { FACILITIES, SHOPS } from './collections';
import { loadRecords } from './edits';
import { idsOfStation } from './station-ids';
import { facilities, shops } from './tables';

/** "Platform 2" comes before "Platform 10". */
export const { compare: alphabetically } = new Intl.Collator('en', { numeric: true });

/** A station's facilities and shops in reading order, whichever of its ids they were written under. */
export async function contentOf(db: Database, plan: Timetable, stationId: string) {
  const ids = idsOfStation(plan, stationId);
  const [itsFacilities, itsShops] = await Promise.all([
    loadRecords(db, FACILITIES, plan, inArray(facilities.stationId, ids)),
    loadRecords(db, SHOPS, plan, inArray(shops.stationId, ids)),
  ]);
  return {
    facilities: itsFacilities
      .sort((a, b) => alphabetically(a.location, b.location) || alphabetically(a.description, b.description))
      .map(FACILITIES.toItem),
    shops: itsShops
      .sort((a, b) => alphabetically(a.name, b.name) || alphabetically(a.id, b.id))
      .map(SHOPS.toItem),
  };
}

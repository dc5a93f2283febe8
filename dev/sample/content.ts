import type { FacilityCategory } from '@perron/domain/station-content';
import { readDayHours } from '@perron/domain/typed-hours';
import type { Database } from '@perron/server/db/database';
import { saveEdits } from '@perron/server/editing/edits';
import { FACILITY, SHOP } from '@perron/server/editing/record-kinds';
import { editLog } from '@perron/server/editing/tables';
import { SAMPLE_EDITOR } from './editor';
import { sampleStation } from './stations';

const HUBS = ['ASD', 'UT', 'RTD', 'GVC', 'SHL'];
const LARGE = [...HUBS, 'EHV', 'LEDN', 'AH', 'AMF', 'ASDZ', 'HT', 'ZL'];
const MEDIUM = [...LARGE, 'ASS', 'BD', 'DT', 'DV', 'GD', 'GN', 'HLM', 'LW', 'MT', 'NM', 'TB'];

const FACILITIES: [stationIds: string[], FacilityCategory, description: string, location: string][] = [
  [MEDIUM, 'toilets', 'Toilets with baby changing, €0.70', 'Main hall'],
  [HUBS, 'toilets', 'Wheelchair-accessible toilet, free', 'Platform 1'],
  [MEDIUM, 'lifts', 'Lifts to all platforms', 'Passenger tunnel'],
  [LARGE, 'bike_parking', 'Guarded, first 24 hours free', 'Under the station square'],
  [MEDIUM, 'bike_parking', 'Covered racks', 'Rear entrance'],
  [MEDIUM, 'ticket_machines', 'Cards and coins', 'At both entrances'],
  [LARGE, 'assistance_point', 'Help with boarding; book an hour ahead', 'Service desk in the main hall'],
];

/** Invented shops, with their hours on weekdays, on Saturday and on Sunday. */
const SHOPS: [stationIds: string[], name: string, category: string, hours?: [string, string, string]][] = [
  [MEDIUM, 'Koffie & Co', 'Coffee', ['6:00-21:00', '7:00-21:00', '8:00-20:00']],
  [MEDIUM, 'Onderweg', 'Groceries', ['6:30-23:00', '7:00-23:00', '8:00-23:00']],
  [LARGE, 'Bakkerij De Wissel', 'Bakery', ['6:30-14:00, 16:00-19:00', '8:00-14:00', 'closed']],
  [LARGE, 'Leesvoer', 'Books and newspapers', ['8:00-20:00', '9:00-18:00', '11:00-18:00']],
  [HUBS, 'Frietkot Laatste Trein', 'Snacks', ['11:00-1:00', '11:00-3:00', '12:00-24:00']],
  [HUBS, 'Dag & Nacht', 'Convenience', ['all day', 'all day', 'all day']],
  [HUBS, 'Bloemenkar', 'Flowers'],
];

const week = ([weekday, saturday, sunday]: string[]) =>
  [sunday, ...Array<string>(5).fill(weekday), saturday].flatMap((typed, day) =>
    (readDayHours(typed) ?? []).map((times) => ({ day, ...times })),
  );

const additions = <Own>(stationIds: string[], own: Own) =>
  stationIds.map((stationId) => ({
    after: { ...own, stationId, stationName: sampleStation(stationId).name },
  }));

/** Fills the sample's larger stations, unless anything was ever edited in this database. */
export async function seedContent(db: Database, now = new Date()): Promise<void> {
  if ((await db.$count(editLog)) > 0) return;
  const by = { editor: SAMPLE_EDITOR, at: now, via: 'import' } as const;
  const facilities = FACILITIES.flatMap(([stationIds, category, description, location]) =>
    additions(stationIds, { category, description, location }),
  );
  const shops = SHOPS.flatMap(([stationIds, name, category, hours]) =>
    additions(stationIds, { name, category, openingHours: hours ? week(hours) : [] }),
  );
  await db.transaction(async (tx) => {
    await saveEdits(tx, FACILITY, facilities, by);
    await saveEdits(tx, SHOP, shops, by);
  });
}

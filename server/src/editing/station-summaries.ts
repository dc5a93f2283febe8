import type { NamedStation, StationSummary } from '@perron/domain/editing';
import { count } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Timetable } from '../timetable/timetable';
import { DISRUPTIONS } from './collections';
import { hasNotEnded } from './editorial-copy';
import { loadRecords } from './edits';
import { STEP_FREE } from './record-kinds';
import { planStation } from './station-ids';
import { stepFreeByStation } from './step-free';
import { facilities, shops } from './tables';

const countByStation = (db: Database, table: typeof facilities | typeof shops) =>
  db
    .select({ id: table.stationId, name: table.stationName, records: count() })
    .from(table)
    .groupBy(table.stationId, table.stationName);

/** The timetable's stations, and those that have gone but that content still names; by id. */
export async function stationSummaries(db: Database, plan: Timetable, now: Date) {
  const summaries = new Map<string, StationSummary>();

  function summaryOf(named: NamedStation): StationSummary {
    const station = planStation(plan, named.id);
    const { id, name } = station ?? named;
    const summary = summaries.get(id) ?? {
      id,
      name,
      code: station?.code ?? id,
      timeZone: station?.timeZone ?? plan.timeZone,
      gone: !station,
      dailyDepartures: station?.dailyDepartures ?? 0,
      facilityCount: 0,
      shopCount: 0,
      timetableStepFree: station?.stepFree ?? 'unknown',
      editedStepFree: null,
    };
    summaries.set(id, summary);
    return summary;
  }

  const [facilityCounts, shopCounts, states, disruptions] = await Promise.all([
    countByStation(db, facilities),
    countByStation(db, shops),
    loadRecords(db, STEP_FREE, plan),
    loadRecords(db, DISRUPTIONS, plan, hasNotEnded(now)),
  ]);
  const stepFree = stepFreeByStation(states);

  for (const station of [...plan.stations, ...disruptions.flatMap(DISRUPTIONS.stations)]) summaryOf(station);
  for (const counted of facilityCounts) summaryOf(counted).facilityCount += counted.records;
  for (const counted of shopCounts) summaryOf(counted).shopCount += counted.records;
  for (const station of states.flatMap(STEP_FREE.stations)) {
    summaryOf(station).editedStepFree = stepFree.get(station.id) ?? null;
  }
  return summaries;
}

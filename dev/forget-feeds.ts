import { migrateDatabase, openDatabase } from '@perron/server/db/database';
import { liveMessages } from '@perron/server/feeds/live-tables';
import { knownStations, timetableFiles, timetableSources } from '@perron/server/feeds/tables';

/** The last run may have been on another country's feed, which the server would keep beside this run's. */
export async function forgetFeeds(databaseUrl: string): Promise<void> {
  await migrateDatabase(databaseUrl);
  const db = openDatabase(databaseUrl);
  for (const table of [timetableFiles, timetableSources, knownStations, liveMessages]) await db.delete(table);
  await db.$client.end();
}

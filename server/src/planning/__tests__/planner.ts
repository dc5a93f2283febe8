import { GtfsFeed, type Row } from '@perron/dev/feeds/gtfs-feed';
import type { LiveEntity } from '@perron/dev/feeds/live-message';
import { estimatedWalking as walking } from '@perron/dev/testing/estimated-walking';
import { snapshotOf } from '@perron/dev/testing/snapshot-of';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { timetableOf } from '@perron/dev/testing/timetable-of';
import { isRide, type Journey } from '@perron/domain/journey';
import type { PageRequest } from '@perron/domain/journey-query';
import type { Place } from '@perron/domain/place';
import { stationPlace } from '@perron/domain/station';
import { clockTime, toMs } from '@perron/domain/time';
import type { Snapshot } from '../../live/snapshot';
import { knownStation } from '../ends';
import { planPage } from '../page';

export const oneDay = () => new GtfsFeed({ from: TEST_DAY, until: TEST_DAY });

/** A station's position, so many metres north of a point far from the stations that are not placed. */
export const north = (metres: number) => ({ stop_lat: 50 + metres / 111_195, stop_lon: 6 });

export const address = (label: string, metresNorth: number): Place => {
  const { stop_lat: lat, stop_lon: lon } = north(metresNorth);
  return { type: 'address', label, lat, lon };
};

/** Adds trains from a table with a column for each station. `rows` has more columns of trips.txt, by train. */
export function grid(table: string, feed = oneDay(), rows: Record<string, Row> = {}): GtfsFeed {
  const [[, ...stations], ...trains] = table
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/));
  for (const [id, ...times] of trains) {
    const calls = times.flatMap((time, column) => (time === '-' ? [] : `${stations[column]} ${time}`));
    feed.trip(id, calls.join(), rows[id]);
  }
  return feed;
}

const time = (instant: string) => clockTime(instant, 'Europe/Amsterdam');

/** With planned times. A train that is reached by staying seated has `=` before it. */
export const oneLine = ({ legs }: Journey) =>
  [
    legs[0].fromPlace.label,
    ...legs.flatMap((leg) => [
      time(leg.plannedDep),
      isRide(leg) ? `${leg.staySeated ? '=' : ''}${leg.tripId}` : 'walk',
      time(leg.plannedArr),
      leg.toPlace.label,
    ]),
  ].join(' ');

export const trainsOf = ({ legs }: Journey) =>
  legs.map((leg) => (isRide(leg) ? leg.tripId : 'walk')).join(' ');

export function plannerOn(snapshot: Snapshot, now = at('07:00')) {
  const { plan } = snapshot;
  const surroundings = { walking, nowMs: toMs(now), languages: [] };
  const placeOf = (end: string | Place) =>
    typeof end === 'string' ? stationPlace(plan.stations[knownStation(plan, end)]) : end;

  /** `when` is an instant, or `HH:mm` on the test day. */
  const query = (
    from: string | Place,
    to: string | Place,
    when = '07:30',
    more: Partial<PageRequest> = {},
  ): PageRequest => ({
    from: placeOf(from),
    to: placeOf(to),
    dateTime: when.includes('T') ? when : at(when),
    mode: 'depart',
    ...more,
  });
  const page = (...asked: Parameters<typeof query>) => planPage(snapshot, query(...asked), surroundings);
  return {
    snapshot,
    surroundings,
    query,
    page,
    lines: async (...asked: Parameters<typeof query>) => (await page(...asked)).journeys.map(oneLine),
    trains: async (...asked: Parameters<typeof query>) => (await page(...asked)).journeys.map(trainsOf),
  };
}

export const planner = async (feed: GtfsFeed, live: LiveEntity[] = [], now = at('07:00')) =>
  plannerOn(snapshotOf(await timetableOf(feed), live, now), now);

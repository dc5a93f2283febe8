import { localDay, shiftDay, type Moment } from '@perron/domain/time';
import { NO, YES } from '@perron/server/timetable/timetable';
import { GtfsFeed } from '../feeds/gtfs-feed';
import { SAMPLE_LINES } from './lines';
import { SAMPLE_STATIONS, sampleStation } from './stations';
import { SAMPLE_TRIPS } from './trips';

export const SAMPLE_ZONE = 'Europe/Amsterdam';

/** What is left out is unknown, as it is in most real feeds. */
const AMENITIES = {
  IC: { bikes_allowed: YES },
  SPR: { bikes_allowed: YES, wheelchair_accessible: YES },
  Night: {},
  Bus: { bikes_allowed: NO, wheelchair_accessible: NO },
};

const ENGLISH_NAMES = { GVC: 'The Hague Central', GV: 'The Hague HS' };

const gtfsTime = (minutes: number) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** The sample network as a GTFS feed that covers all the days on which one can plan. */
export function sampleTimetable(now: Moment): GtfsFeed {
  const today = localDay(now, SAMPLE_ZONE);
  const feed = new GtfsFeed({
    from: shiftDay(today, -7),
    until: shiftDay(today, 120),
    agency: { agency_name: 'Sample network', agency_timezone: SAMPLE_ZONE },
  });

  for (const { id, name, lat, lon } of SAMPLE_STATIONS) {
    const wheelchair_boarding = /Centraal|Centrum|Airport/.test(name) ? YES : undefined;
    feed.station(id, { stop_code: id, stop_name: name, stop_lat: lat, stop_lon: lon, wheelchair_boarding });
  }
  for (const [record_id, translation] of Object.entries(ENGLISH_NAMES)) {
    feed.add('translations', {
      table_name: 'stops',
      field_name: 'stop_name',
      language: 'en',
      record_id,
      translation,
    });
  }
  for (const { series, type, stations } of SAMPLE_LINES) {
    feed.add('routes', {
      route_id: series,
      agency_id: 'rail',
      route_short_name: type,
      route_long_name: [stations[0], stations[stations.length - 1]]
        .map((id) => sampleStation(id).name)
        .join(' – '),
      route_type: type === 'Bus' ? 714 : 2,
    });
  }
  for (const { id, number, line, calls } of SAMPLE_TRIPS) {
    feed.trip(
      id,
      calls
        .map((call) => `${call.stopId} ${gtfsTime(call.arrivalMin)}-${gtfsTime(call.departureMin)}`)
        .join(),
      {
        route_id: line.series,
        trip_short_name: number,
        ...AMENITIES[line.type],
      },
    );
  }
  return feed;
}

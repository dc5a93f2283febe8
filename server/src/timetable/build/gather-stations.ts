import { baseLanguage } from '@perron/domain/language';
import { groupBy } from '../../gtfs/columns';
import type { Feed } from '../../gtfs/read-feed';
import { serviceRunsOn, type Service } from '../../gtfs/services';
import type { Stop } from '../../gtfs/stops';
import { BOARDS, NO, YES, type PlanStation } from '../timetable';
import { compareIds, groupNamesakes, nameKey, namesakeFinder } from './namesakes';

const byPlatformNumber = new Intl.Collator('en', { numeric: true }).compare;

/** Stands beside a stop's call flags, so that a stop that is only passed counts as used too. */
const USED = 4;

/** The share of the feed's first year on which each service runs. */
function serviceShares({ services, firstDay, lastDay }: Feed): Map<Service, number> {
  const days = Array.from({ length: Math.min(lastDay - firstDay + 1, 365) }, (_, index) => firstDay + index);
  return new Map(
    [...services.values()].map((service) => [
      service,
      days.filter((day) => serviceRunsOn(service, day)).length / days.length,
    ]),
  );
}

function measureUse(feed: Feed) {
  const { stops, trips, calls } = feed;
  const shares = serviceShares(feed);
  const flags = new Uint8Array(stops.length);
  const departures = new Float64Array(stops.length);
  for (const { firstCall, endCall, service, starts } of trips) {
    const runsPerDay = (shares.get(service) ?? 0) * (starts?.length ?? 1);
    for (let call = firstCall; call < endCall; call++) {
      flags[calls.stop[call]] |= USED | calls.flags[call];
      if (calls.flags[call] & BOARDS && call < endCall - 1) departures[calls.stop[call]] += runsPerDay;
    }
  }
  return { flags, departures };
}

/** By base language. A second name in one language keeps its whole tag, so that it still finds the station. */
function translatedNames(feed: Feed, bearers: Stop[]): Record<string, string> {
  const translations = bearers.flatMap((stop) => [...feed.translate(stop)]);
  const names = new Map<string, string>();
  for (const [tag, name] of translations.sort(([a], [b]) => a.length - b.length)) {
    const base = baseLanguage(tag);
    if (!names.has(base)) names.set(base, name);
    else if (names.get(base) !== name && !names.has(tag)) names.set(tag, name);
  }
  return Object.fromEntries(names);
}

/** Where the station itself does not say, its platforms may agree. */
function stepFreeOf(head: Stop, stops: Stop[]): PlanStation['stepFree'] {
  const values = head.isStation && head.stepFree ? [head.stepFree] : stops.map(({ stepFree }) => stepFree);
  if (values.every((value) => value === YES)) return 'yes';
  return values.every((value) => value === NO) ? 'no' : 'unknown';
}

/** Sorts one feed's stops into stations and into points that trains only pass. The rest are left out. */
export function gatherStations(feed: Feed) {
  const use = measureUse(feed);
  const isUsed = ({ index }: Stop) => use.flags[index] > 0;
  const isServed = ({ index }: Stop) => use.flags[index] > USED;
  // A station counts among its own stops, since live data may name it in place of a platform.
  const families = groupBy(feed.stops, (stop) => stop.parent ?? stop);
  const stopsOf = (head: Stop) => families.get(head) ?? [];

  const served = new Set([...families.keys()].filter((head) => stopsOf(head).some(isServed)));
  const groups = groupNamesakes(served).map((heads) => heads.sort((a, b) => compareIds(a.id, b.id)));

  // Where a feed has no parents, an idle platform looks like a station of its own.
  const findGroup = namesakeFinder(
    groups.flatMap((group) => group.map(({ name, lat, lon }) => ({ name, lat, lon, group }))),
  );
  const passed: Stop[] = [];
  for (const head of families.keys()) {
    if (served.has(head)) continue;
    const group = findGroup(head)?.group;
    if (group) group.push(head);
    else if (stopsOf(head).some(isUsed)) passed.push(head);
  }

  const stations = groups.map((heads) => {
    const [head] = heads;
    const stops = heads.flatMap(stopsOf);
    const station: PlanStation = {
      id: head.id,
      code: heads.find((other) => other.code && served.has(other))?.code ?? head.id,
      name: head.name,
      names: translatedNames(feed, [...heads, ...stops.filter((stop) => nameKey(stop) === nameKey(head))]),
      lat: head.lat,
      lon: head.lon,
      platforms: [...new Set(stops.map(({ platform }) => platform))].filter(Boolean).sort(byPlatformNumber),
      timeZone: head.timeZone ?? feed.timeZone,
      stepFree: stepFreeOf(head, stops.filter(isServed)),
      dailyDepartures: Math.round(stops.reduce((sum, { index }) => sum + use.departures[index], 0)),
    };
    return { station, ids: heads.map(({ id }) => id), stops };
  });
  const passingPoints = groupNamesakes(passed).map((heads) => {
    const [{ id, name, lat, lon }] = heads;
    return { spot: { id, name, lat, lon }, stops: heads.flatMap(stopsOf) };
  });
  return { stations, passingPoints };
}

import { emptyCalls } from '../../gtfs/calls';
import { groupRows, IntList, Numbering } from '../../gtfs/columns';
import type { Feed } from '../../gtfs/read-feed';
import type { Service } from '../../gtfs/services';
import type { Trip } from '../../gtfs/trips';
import type { Timetable } from '../timetable';
import { compareIds } from './namesakes';

/** A trip of the plan: a trip of a feed, `shift` seconds later where it repeats by frequency. */
interface Entry {
  trip: Trip;
  file: number;
  shift: number;
}

interface Sources {
  feeds: Feed[];
  stopIndexes: Int32Array[];
  stops: Timetable['stops'];
}

function copyCalls(
  entries: Entry[],
  firstCall: Int32Array,
  { feeds, stopIndexes }: Sources,
  texts: Numbering<string>,
) {
  const count = firstCall[entries.length];
  const calls = { ...emptyCalls(count), trip: new Int32Array(count) };
  const headsigns = feeds.map((feed) => feed.headsigns.map((text) => texts.indexOf(text)));
  entries.forEach(({ trip, file, shift }, index) => {
    const source = feeds[file].calls;
    for (let from = trip.firstCall, to = firstCall[index]; from < trip.endCall; from++, to++) {
      calls.trip[to] = index;
      calls.stop[to] = stopIndexes[file][source.stop[from]];
      calls.arrival[to] = Math.max(0, source.arrival[from] + shift);
      calls.departure[to] = source.departure[from] + shift;
      calls.flags[to] = source.flags[from];
      calls.sequence[to] = source.sequence[from];
      calls.headsign[to] = headsigns[file][source.headsign[from]];
    }
  });
  return calls;
}

function copyPlatformOverrides(
  entries: Entry[],
  firstCall: Int32Array,
  { feeds, stopIndexes, stops }: Sources,
  services: Numbering<Service>,
) {
  const copied = { call: new IntList(), service: new IntList(), stop: new IntList() };
  const byCall = feeds.map(
    ({ platformOverrides: { call }, calls }) => call.length > 0 && groupRows(call, calls.stop.length),
  );
  entries.forEach(({ trip, file }, index) => {
    const grouping = byCall[file];
    if (!grouping) return;
    const { platformOverrides: overrides, calls, services: feedServices } = feeds[file];
    for (const row of grouping.rows.subarray(grouping.first[trip.firstCall], grouping.first[trip.endCall])) {
      const call = overrides.call[row];
      const stop = stopIndexes[file][overrides.stop[row]];
      const service = feedServices.get(overrides.serviceIds[overrides.service[row]]);
      if (!service || stops.place[stop] !== stops.place[stopIndexes[file][calls.stop[call]]]) continue;
      copied.call.push(firstCall[index] + call - trip.firstCall);
      copied.service.push(services.indexOf(service));
      copied.stop.push(stop);
    }
  });
  return {
    first:
      copied.call.length > 0
        ? groupRows(copied.call.filled, firstCall[entries.length]).first
        : new Int32Array(),
    service: copied.service.filled.slice(),
    stop: copied.stop.filled.slice(),
  };
}

/** The trips and calls of all feeds in one set of columns, and the plan's first index of each feed's trip. */
export function buildRuns(sources: Sources) {
  const entries: Entry[] = [];
  const tripIndexes = new Map<Trip, number>();
  sources.feeds.forEach(({ trips, calls }, file) => {
    for (const trip of trips) {
      tripIndexes.set(trip, entries.length);
      const departure = calls.departure[trip.firstCall];
      for (const start of trip.starts ?? [departure]) entries.push({ trip, file, shift: start - departure });
    }
  });
  const firstCall = new Int32Array(entries.length + 1);
  entries.forEach(
    ({ trip }, index) => (firstCall[index + 1] = firstCall[index] + trip.endCall - trip.firstCall),
  );

  const routes = new Numbering(sources.feeds.flatMap((feed) => feed.routes));
  const services = new Numbering<Service>();
  const texts = new Numbering(['']);
  const column = (valueOf: (trip: Trip) => number) => entries.map(({ trip }) => valueOf(trip));
  const ids = entries.map(({ trip }) => trip.id);
  const trips: Timetable['trips'] = {
    ids,
    byId: new Int32Array([...ids.keys()].sort((a, b) => compareIds(ids[a], ids[b]))),
    file: new Uint16Array(entries.map(({ file }) => file)),
    template: new Int32Array(column((trip) => (trip.starts && tripIndexes.get(trip)) ?? -1)),
    direction: new Int8Array(column(({ direction }) => direction)),
    route: new Int32Array(column(({ route }) => routes.indexOf(route))),
    service: new Int32Array(column(({ service }) => services.indexOf(service))),
    headsign: new Int32Array(column(({ headsign }) => texts.indexOf(headsign))),
    number: new Int32Array(column(({ number }) => texts.indexOf(number))),
    stepFree: new Uint8Array(column(({ stepFree }) => stepFree)),
    bike: new Uint8Array(column(({ bike }) => bike)),
    firstCall,
  };
  const calls = copyCalls(entries, firstCall, sources, texts);
  const platformOverrides = copyPlatformOverrides(entries, firstCall, sources, services);
  return {
    trips,
    calls,
    platformOverrides,
    routes: routes.items,
    services: services.items,
    texts: texts.items,
    tripIndexes,
  };
}

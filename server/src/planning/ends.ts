import { distanceM } from '@perron/domain/geo';
import type { SearchOptions } from '@perron/domain/journey-query';
import { LIMITS } from '@perron/domain/limits';
import type { Place } from '@perron/domain/place';
import type { PlanNotice } from '@perron/domain/planning';
import { stationPlace } from '@perron/domain/station';
import { estimatedWalkM, walkMinutes } from '@perron/domain/walking';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { Refusal } from '../http/refusal';
import type { End } from '../router/lower-bounds';
import { neighboursOf, walkBetween, walkSeconds } from '../timetable/changes';
import { findStation } from '../timetable/lookup';
import { perPlan } from '../timetable/per-plan';
import type { Timetable } from '../timetable/timetable';
import type { FoundWalk, Walking } from '../walking/walking';

/** A walk at the traveller's pace, traced in the direction of travel. */
export interface TimedWalk extends FoundWalk {
  seconds: number;
}

/** One end of a journey, with the stations that can be walked to from it. */
export interface JourneyEnd {
  place: Place;
  stations: (End & TimedWalk)[];
  notice?: PlanNotice;
}

export interface Walker {
  plan: Timetable;
  walking: Walking;
  options: SearchOptions;
}

const stationIndex = perPlan(({ stations }) => {
  const index = new KDBush(stations.length);
  for (const { lon, lat } of stations) index.add(lon, lat);
  return index.finish();
});

export function knownStation(plan: Timetable, id: string): number {
  const station = findStation(plan, id);
  if (station === undefined) throw new Refusal('unknown_station', 'The timetable has no such station');
  return station;
}

const estimated = () => ({ estimated: true });

const timed = ({ distanceM, trace }: FoundWalk, { walkSpeed }: SearchOptions): TimedWalk => ({
  seconds: walkMinutes(distanceM, walkSpeed) * 60,
  distanceM,
  trace,
});

const reversed = (walk: FoundWalk): FoundWalk => ({
  distanceM: walk.distanceM,
  trace() {
    const { path, streets, estimated } = walk.trace();
    return { path: path?.toReversed(), streets: streets?.toReversed(), estimated };
  },
});

export function neighbourWalk({ plan, options }: Omit<Walker, 'walking'>, from: number, to: number) {
  const walk = walkBetween(plan, from, to);
  return (
    walk && { seconds: walkSeconds(walk, options.walkSpeed), distanceM: walk.distanceM, trace: estimated }
  );
}

function stationEnd(walker: Walker, station: number, end: 'from' | 'to'): JourneyEnd {
  const stations: JourneyEnd['stations'] = [{ station, seconds: 0, distanceM: 0, trace: estimated }];
  for (const { station: other } of neighboursOf(walker.plan, station)) {
    const walk =
      end === 'from' ? neighbourWalk(walker, station, other) : neighbourWalk(walker, other, station);
    if (walk) stations.push({ station: other, ...walk });
  }
  return { place: stationPlace(walker.plan.stations[station]), stations };
}

export async function journeyEnd(walker: Walker, place: Place, end: 'from' | 'to'): Promise<JourneyEnd> {
  const { plan, walking, options } = walker;
  if (place.stationId !== undefined) return stationEnd(walker, knownStation(plan, place.stationId), end);

  const near = around(stationIndex(plan), place.lon, place.lat, Infinity, LIMITS.walkM / 1000);
  const targets = near.map((station) => plan.stations[station]);
  const walks = near.length > 0 ? await walking.from(place, targets, options) : [];
  const stations = walks.flatMap((walk, index) =>
    walk ? { station: near[index], ...timed(end === 'from' ? walk : reversed(walk), options) } : [],
  );
  if (stations.length > 0) return { place, stations };

  const [nearest] = around(stationIndex(plan), place.lon, place.lat, 1);
  const station = plan.stations[nearest];
  return {
    ...stationEnd(walker, nearest, end),
    notice: {
      code: 'walk_too_far',
      end,
      stationId: station.id,
      stationName: station.name,
      distanceM: estimatedWalkM(place, station),
    },
  };
}

/** The walk from one end to the other, if they are near enough. */
export async function wholeWalk(walker: Walker, from: Place, to: Place): Promise<TimedWalk | undefined> {
  const { plan, walking, options } = walker;
  if (from.stationId !== undefined && to.stationId !== undefined) {
    const walk = neighbourWalk(walker, knownStation(plan, from.stationId), knownStation(plan, to.stationId));
    if (walk) return walk;
  }
  if (distanceM(from, to) > LIMITS.walkM) return undefined;
  const [walk] = await walking.from(from, [to], options);
  return walk && timed(walk, options);
}

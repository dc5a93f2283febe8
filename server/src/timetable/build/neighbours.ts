import { estimatedWalkM } from '@perron/domain/walking';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { groupBy } from '../../gtfs/columns';
import type { Neighbour, PlanStation, TransferRule } from '../timetable';
import { isGeneral } from '../transfer-rules';

export const NEIGHBOUR_M = 600;

function nearbyStations(stations: PlanStation[]): Set<number>[] {
  const index = new KDBush(stations.length);
  for (const { lon, lat } of stations) index.add(lon, lat);
  index.finish();
  // Feeds put the stations whose position they do not know at 0, 0.
  return stations.map(
    ({ lat, lon }) => new Set(lat || lon ? around(index, lon, lat, Infinity, NEIGHBOUR_M / 1000) : []),
  );
}

export function buildNeighbours(stations: PlanStation[], rules: TransferRule[]): Neighbour[][] {
  const reached = nearbyStations(stations);
  const links = rules.filter(({ from, to }) => from.station !== to.station);
  for (const { from, to, seconds } of links) {
    if (seconds === Infinity) continue;
    reached[from.station].add(to.station);
    reached[to.station].add(from.station);
  }

  const linksByPair = groupBy(links, ({ from, to }) => from.station * stations.length + to.station);
  const between = (from: number, to: number) => linksByPair.get(from * stations.length + to) ?? [];
  const isBarred = (from: number, to: number) =>
    between(from, to).some(isGeneral) && between(from, to).every(({ seconds }) => seconds === Infinity);
  const statedSeconds = (from: number, to: number) => {
    const least = between(from, to).reduce(
      (min, { seconds }) => Math.min(min, seconds || Infinity),
      Infinity,
    );
    return least === Infinity ? 0 : least;
  };

  return reached.map((others, from) =>
    [...others]
      .filter((to) => to !== from && !(isBarred(from, to) && isBarred(to, from)))
      .map((to) => ({
        station: to,
        distanceM: estimatedWalkM(stations[from], stations[to]),
        feedSeconds: statedSeconds(from, to) || statedSeconds(to, from),
      })),
  );
}

import type { ChangeTable } from '../change-table';
import type { Network } from '../network';

/** Each is given by place, and known by one of its places. */
export interface Areas {
  /** Stations that a chain of walks links. */
  hubOf: Int32Array;
  /** Places that a chain of trains and walks links. No journey leaves its island. */
  islandOf: Int32Array;
}

export function areasOf({ plan, placeCount, hops }: Network, walks: ChangeTable): Areas {
  const leader = Int32Array.from({ length: placeCount }, (_, place) => place);
  function leaderOf(place: number) {
    while (leader[place] !== place) place = leader[place] = leader[leader[place]];
    return place;
  }

  for (let station = 0; station < plan.stations.length; station++) {
    for (let link = walks.first[station]; link < walks.first[station + 1]; link++)
      leader[leaderOf(station)] = leaderOf(walks.to[link]);
  }
  const hubOf = leader.map(leaderOf);

  for (let place = 0; place < placeCount; place++) {
    for (let hop = hops.first[place]; hop < hops.first[place + 1]; hop += 2)
      leader[leaderOf(place)] = leaderOf(hops.rows[hop]);
  }
  return { hubOf, islandOf: leader.map(leaderOf) };
}

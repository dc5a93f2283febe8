import { derived } from '../../remembered';
import type { Network } from '../network';

/** Hubs and islands are given by place, and each is known by one of its places. */
interface Areas {
  /** Stations that a chain of walks links. */
  hubOf: Int32Array;
  /** Places that a chain of trains and walks links. No journey leaves its island. */
  islandOf: Int32Array;
  /** By island. */
  eventCounts: Int32Array;
}

export const areasOf = derived(({ plan, placeCount, hops, departures }: Network): Areas => {
  const leader = Int32Array.from({ length: placeCount }, (_, place) => place);
  function leaderOf(place: number) {
    while (leader[place] !== place) place = leader[place] = leader[leader[place]];
    return place;
  }

  plan.neighbours.forEach((neighbours, here) => {
    for (const { station } of neighbours) leader[leaderOf(here)] = leaderOf(station);
  });
  const hubOf = leader.map(leaderOf);

  for (let place = 0; place < placeCount; place++) {
    for (let hop = hops.first[place]; hop < hops.first[place + 1]; hop += 2)
      leader[leaderOf(place)] = leaderOf(hops.rows[hop]);
  }
  const islandOf = leader.map(leaderOf);

  const eventCounts = new Int32Array(placeCount);
  islandOf.forEach(
    (island, place) => (eventCounts[island] += departures.first[place + 1] - departures.first[place] - 1),
  );
  return { hubOf, islandOf, eventCounts };
});

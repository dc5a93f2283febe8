import { rowsOf, type Grouping } from '../../gtfs/columns';
import { inTurns } from '../../in-turns';
import { COMES_THROUGH, GOES_ON, type Corridors, type Events, type Network } from '../network';
import type { Lines, Timed } from './lines';

const isJoin = ({ flags }: Events, event: number) => (flags[event] & (GOES_ON | COMES_THROUGH)) !== 0;

/** The places of each train that is made of several runs, of which one or more were added. */
async function throughTrains(base: Network, { runs: { firstEvent }, events, seats }: Timed) {
  const trains: number[][] = [];
  const isTaken = new Uint8Array(firstEvent.length);

  function gather(start: number): number[] {
    const places: number[] = [];
    const joined = [start];
    for (const run of joined) {
      if (isTaken[run]) continue;
      isTaken[run] = 1;
      for (let event = firstEvent[run]; event < firstEvent[run + 1]; event++) {
        places.push(events.place[event]);
        if (isJoin(events, event)) for (const other of seats.get(event) ?? []) joined.push(events.run[other]);
      }
    }
    return places;
  }

  await inTurns(base.runs.trip.length, firstEvent.length - 1, (from, until) => {
    for (let run = from; run < until; run++) {
      const isJoined = isJoin(events, firstEvent[run]) || isJoin(events, firstEvent[run + 1] - 1);
      if (isJoined && !isTaken[run]) trains.push(gather(run));
    }
  });
  return trains;
}

const unpacked = (lists: Grouping) =>
  Array.from(lists.first.subarray(1), (_, list) => Array.from(rowsOf(lists, list)));

function packed(lists: number[][]): Grouping {
  const first = new Int32Array(lists.length + 1);
  lists.forEach((list, index) => (first[index + 1] = first[index] + list.length));
  const rows = new Int32Array(first[lists.length]);
  lists.forEach((list, index) => rows.set(list, first[index]));
  return { first, rows };
}

/** Most lines lie wholly within another, or within their own way back, and are left out. */
export async function extendCorridors(base: Network, timed: Timed, lines: Lines): Promise<Corridors> {
  const candidates = (await throughTrains(base, timed))
    .concat(unpacked(base.corridors.places), unpacked(lines.places))
    .sort((a, b) => b.length - a.length);
  const corridors: number[][] = [];
  const byPlace = Array.from({ length: base.placeCount }, (): number[] => []);
  const lastSeenIn = new Int32Array(base.placeCount).fill(-1);

  function holds(corridor: number, candidate: number, count: number) {
    for (const place of corridors[corridor]) if (lastSeenIn[place] === candidate) count--;
    return count === 0;
  }

  await inTurns(0, candidates.length, (from, until) => {
    for (let candidate = from; candidate < until; candidate++) {
      const places: number[] = [];
      let rivals = byPlace[candidates[candidate][0]];
      for (const place of candidates[candidate]) {
        if (lastSeenIn[place] !== candidate) places.push(place);
        lastSeenIn[place] = candidate;
        if (byPlace[place].length < rivals.length) rivals = byPlace[place];
      }
      if (rivals.some((corridor) => holds(corridor, candidate, places.length))) continue;
      for (const place of places) byPlace[place].push(corridors.length);
      corridors.push(places);
    }
  });
  return { places: packed(corridors), byPlace: packed(byPlace) };
}

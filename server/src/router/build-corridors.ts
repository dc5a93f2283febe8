import { rowsOf, type Grouping } from '../gtfs/columns';
import { remembered } from '../live/remembered';
import type { Lines, Timed } from './build-lines';
import { inTurns } from './in-turns';
import type { Corridors } from './network';

/** The places of each train that is made of several runs, once for each mix of lines. */
function throughTrains({ runs: { firstEvent }, events, seats }: Timed, { lineOfRun, places }: Lines) {
  const trains = new Map<string, Int32Array>();
  const isTaken = new Uint8Array(lineOfRun.length);
  for (const event of seats.keys()) {
    const lines = new Set<number>();
    const joined = [event];
    for (const end of joined) {
      const run = events.run[end];
      if (isTaken[run]) continue;
      isTaken[run] = 1;
      lines.add(lineOfRun[run]);
      joined.push(...(seats.get(firstEvent[run]) ?? []), ...(seats.get(firstEvent[run + 1] - 1) ?? []));
    }
    if (lines.size < 2) continue;
    const mix = [...lines].sort();
    remembered(trains, mix.join(), () => Int32Array.from(mix.flatMap((line) => [...rowsOf(places, line)])));
  }
  return trains.values();
}

function packed(lists: number[][]): Grouping {
  const first = new Int32Array(lists.length + 1);
  lists.forEach((list, index) => (first[index + 1] = first[index] + list.length));
  const rows = new Int32Array(first[lists.length]);
  lists.forEach((list, index) => rows.set(list, first[index]));
  return { first, rows };
}

/** Most lines lie wholly within another, or within their own way back, and are left out. */
export async function buildCorridors(timed: Timed, lines: Lines): Promise<Corridors> {
  const candidates = Array.from(lines.places.first.subarray(1), (_, line) => rowsOf(lines.places, line))
    .concat([...throughTrains(timed, lines)])
    .sort((a, b) => b.length - a.length);
  const corridors: number[][] = [];
  const byPlace = Array.from({ length: timed.placeCount }, (): number[] => []);
  const lastSeenIn = new Int32Array(timed.placeCount).fill(-1);

  function holds(corridor: number, candidate: number, count: number) {
    for (const place of corridors[corridor]) if (lastSeenIn[place] === candidate) count--;
    return count === 0;
  }

  await inTurns(candidates.length, (from, until) => {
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

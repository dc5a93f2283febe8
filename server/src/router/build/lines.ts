import { groupRows, type Grouping } from '../../gtfs/columns';
import { inTurns } from '../../in-turns';
import { remembered } from '../../remembered';
import { COMES_THROUGH, NEVER, type Network } from '../network';

export type Timed = Pick<Network, 'runs' | 'events' | 'seats'>;

/** A line is a sequence of places that some run follows. */
export interface Lines {
  /** By line. An index into `places.rows` is a visit. */
  places: Grouping;
  /** By visit: the fewest seconds in which any run gets there from the place before; NEVER at the first. */
  hopSeconds: Int32Array;
}

/** The lines of the runs that the base does not have. */
export async function addedLines(
  base: Network,
  { runs: { firstEvent }, events: { place, arrival, departure } }: Timed,
): Promise<Lines> {
  const lineByHash = new Map<number, number>();
  const first = [0];
  const places = new Int32Array(place.length - base.events.place.length);
  const hopSeconds = new Int32Array(places.length).fill(NEVER);

  function follows(line: number, from: number, until: number) {
    if (first[line + 1] - first[line] !== until - from) return false;
    for (let event = from, visit = first[line]; event < until; event++, visit++) {
      if (places[visit] !== place[event]) return false;
    }
    return true;
  }

  function lineOf(from: number, until: number) {
    let hash = 0;
    for (let event = from; event < until; event++) hash = (Math.imul(hash, 8191) + place[event] + 1) | 0;
    const known = lineByHash.get(hash);
    if (known !== undefined && follows(known, from, until)) return known;
    const line = first.length - 1;
    let visit = first[line];
    for (let event = from; event < until; event++) places[visit++] = place[event];
    first.push(visit);
    lineByHash.set(hash, line);
    return line;
  }

  await inTurns(base.runs.trip.length, firstEvent.length - 1, (from, until) => {
    for (let run = from; run < until; run++) {
      let visit = first[lineOf(firstEvent[run], firstEvent[run + 1])] + 1;
      for (let event = firstEvent[run] + 1; event < firstEvent[run + 1]; event++, visit++) {
        hopSeconds[visit] = Math.min(hopSeconds[visit], arrival[event] - departure[event - 1]);
      }
    }
  });
  return {
    hopSeconds,
    places: { first: Int32Array.from(first), rows: places.subarray(0, first.at(-1)) },
  };
}

export async function extendHops(
  { placeCount, hops }: Network,
  { events, seats }: Timed,
  { places, hopSeconds }: Lines,
): Promise<Grouping> {
  const visits = groupRows(places.rows, placeCount);
  // The feed may join a run to one that starts somewhere else.
  const leaps = new Map<number, number[]>();
  for (const [event, formerEvents] of seats) {
    if ((events.flags[event] & COMES_THROUGH) === 0) continue;
    for (const former of formerEvents)
      remembered(leaps, events.place[event], (): number[] => []).push(events.place[former]);
  }

  const first = new Int32Array(placeCount + 1);
  const rows: number[] = [];
  const slotOf = new Int32Array(placeCount).fill(-1);
  function addHop(from: number, to: number, seconds: number) {
    if (slotOf[from] < first[to]) slotOf[from] = rows.push(from, seconds) - 1;
    else rows[slotOf[from]] = Math.min(rows[slotOf[from]], seconds);
  }

  await inTurns(0, placeCount, (from, until) => {
    for (let place = from; place < until; place++) {
      for (let hop = hops.first[place]; hop < hops.first[place + 1]; hop += 2) {
        addHop(hops.rows[hop], place, hops.rows[hop + 1]);
      }
      for (let index = visits.first[place]; index < visits.first[place + 1]; index++) {
        const visit = visits.rows[index];
        if (hopSeconds[visit] < NEVER) addHop(places.rows[visit - 1], place, hopSeconds[visit]);
      }
      for (const former of leaps.get(place) ?? []) addHop(former, place, 0);
      first[place + 1] = rows.length;
    }
  });
  return { first, rows: Int32Array.from(rows) };
}

import { groupRows } from '../gtfs/columns';
import { inTurns } from './in-turns';
import { COMES_THROUGH, NEVER, type Lines, type Network } from './network';

type Timed = Pick<Network, 'placeCount' | 'runs' | 'events' | 'seats'>;

/** Sorts the runs into lines, and finds the fewest seconds in which any of them gets to each visit. */
async function gatherLines({ runs: { trip, firstEvent }, events: { place, arrival, departure } }: Timed) {
  const lineOfRun = new Int32Array(trip.length);
  const lineByHash = new Map<number, number>();
  const first = [0];
  const places = new Int32Array(place.length);
  const hopSeconds = new Int32Array(place.length).fill(NEVER);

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

  await inTurns(trip.length, (from, until) => {
    for (let run = from; run < until; run++) {
      lineOfRun[run] = lineOf(firstEvent[run], firstEvent[run + 1]);
      let visit = first[lineOfRun[run]] + 1;
      for (let event = firstEvent[run] + 1; event < firstEvent[run + 1]; event++, visit++) {
        hopSeconds[visit] = Math.min(hopSeconds[visit], arrival[event] - departure[event - 1]);
      }
    }
  });
  const rows = places.slice(0, first.at(-1));
  return { lineOfRun, hopSeconds, places: { first: Int32Array.from(first), rows } };
}

function formerLines({ events, seats }: Timed, lineOfRun: Int32Array, lineCount: number) {
  const pairs = new Set<number>();
  for (const [event, formerEvents] of seats) {
    if (!(events.flags[event] & COMES_THROUGH)) continue;
    const line = lineOfRun[events.run[event]];
    for (const former of formerEvents) pairs.add(line * lineCount + lineOfRun[events.run[former]]);
  }
  const joins = [...pairs];
  const lines = Int32Array.from(joins, (join) => Math.floor(join / lineCount));
  const { first, rows } = groupRows(lines, lineCount);
  return { first, rows: rows.map((index) => joins[index] % lineCount) };
}

async function quickestHops(
  { places, lineOfVisit, visits, former }: Omit<Lines, 'hops'>,
  seconds: Int32Array,
) {
  const first = new Int32Array(visits.first.length);
  const rows: number[] = [];
  const slotOf = new Int32Array(first.length).fill(-1);

  function addHop(from: number, to: number, hopSeconds: number) {
    if (slotOf[from] < first[to]) slotOf[from] = rows.push(from, hopSeconds) - 1;
    else rows[slotOf[from]] = Math.min(rows[slotOf[from]], hopSeconds);
  }

  await inTurns(first.length - 1, (from, until) => {
    for (let place = from; place < until; place++) {
      for (let index = visits.first[place]; index < visits.first[place + 1]; index++) {
        const visit = visits.rows[index];
        const line = lineOfVisit[visit];
        if (visit > places.first[line]) {
          addHop(places.rows[visit - 1], place, seconds[visit]);
          continue;
        }
        for (let join = former.first[line]; join < former.first[line + 1]; join++) {
          addHop(places.rows[places.first[former.rows[join] + 1] - 1], place, 0);
        }
      }
      first[place + 1] = rows.length;
    }
  });
  return { first, rows: Int32Array.from(rows) };
}

export async function buildLines(timed: Timed): Promise<Lines> {
  const { places, lineOfRun, hopSeconds } = await gatherLines(timed);
  const lineCount = places.first.length - 1;
  const lineOfVisit = new Int32Array(places.rows.length);
  for (let line = 0; line < lineCount; line++) {
    lineOfVisit.fill(line, places.first[line], places.first[line + 1]);
  }
  const visits = groupRows(places.rows, timed.placeCount);
  const former = formerLines(timed, lineOfRun, lineCount);
  const hops = await quickestHops({ places, lineOfVisit, visits, former }, hopSeconds);
  return { places, lineOfVisit, visits, former, hops };
}

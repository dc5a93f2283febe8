import type { RunSpan } from '../live/snapshot';
import { COMES_THROUGH, type Network } from './network';
import type { Sweep } from './sweep';

export interface RideSpan extends RunSpan {
  /** True when the traveller stays aboard from the span before. */
  staySeated: boolean;
}

/** How the last `explore` set out. */
export interface Start {
  boardings: number[];
  walkM(boarding: number): number;
}

/** A change with this much time is as good as any longer one. */
const RELAXED_CHANGE_SECONDS = 600;

/** What tells equal journeys apart, weightiest first. All are sums, so they do not depend on the direction. */
interface Cost {
  walkM: number;
  haste: number;
  calls: number;
  /** Negative: a busy station has more shelter, and more other trains if things go wrong. */
  quietness: number;
}

/** The rest of a journey, from boarding at the event `from`. */
interface Way extends Cost {
  from: number;
  to: number;
  /** Whether the traveller stays seated into `rest`. */
  seated: boolean;
  rest: Way | undefined;
  /** Whether the journey must have called at the via station before `from`. */
  needsVia: boolean;
}

function spansOf({ mirrored, runs, events }: Network, whole: Way): RideSpan[] {
  const spans: RideSpan[] = [];
  let seated = false;
  for (let way: Way | undefined = whole; way; seated = way.seated, way = way.rest) {
    const run = events.run[way.from];
    spans.push({
      trip: runs.trip[run],
      day: runs.day[run],
      from: events.position[mirrored ? way.to : way.from],
      to: events.position[mirrored ? way.from : way.to],
      staySeated: mirrored ? way.seated : seated,
    });
  }
  return mirrored ? spans.reverse() : spans;
}

function isBetter(network: Network, a: Way, b: Way | undefined): boolean {
  if (!b) return true;
  const order = a.walkM - b.walkM || a.haste - b.haste || a.calls - b.calls || a.quietness - b.quietness;
  if (order !== 0) return order < 0;
  const [ours, theirs] = [spansOf(network, a), spansOf(network, b)];
  for (let index = 0; index < Math.min(ours.length, theirs.length); index++) {
    const [x, y] = [ours[index], theirs[index]];
    const spanOrder = x.trip - y.trip || x.day - y.day || x.from - y.from || x.to - y.to;
    if (spanOrder !== 0) return spanOrder < 0;
  }
  return false;
}

/** A way that is yet to be given its boarding: it gets off at `event`, and goes on by `rest`. */
const wayOff = (event: number, rest: Way | undefined, needsVia: boolean, seated = false): Way => ({
  from: event,
  to: event,
  seated,
  rest,
  needsVia,
  walkM: rest?.walkM ?? 0,
  haste: rest?.haste ?? 0,
  calls: rest?.calls ?? 0,
  quietness: rest?.quietness ?? 0,
});

/** Follows each way's train backwards, and gives a way for every event at which it may have been boarded. */
function withBoardings(sweep: Sweep, alightings: Way[], trains: number): Way[] {
  const { network, reached } = sweep;
  const { flags } = network.events;
  const boardings: Way[] = [];

  for (let way of alightings) {
    while (reached[way.from] === trains || (sweep.via >= 0 && reached[way.from + flags.length] === trains)) {
      const from = way.from - 1;
      const needsVia = way.needsVia && !sweep.callsAtVia(way.from) && !sweep.callsAtVia(from);
      const { to, seated, rest, walkM, haste, calls, quietness } = way;
      way = { from, to, seated, rest, needsVia, walkM, haste, calls: calls + 1, quietness };
      boardings.push(way);
    }
    if ((flags[way.from] & COMES_THROUGH) === 0 || flags[way.from] & sweep.barsTrain) continue;
    for (const last of network.seats.get(way.from) ?? []) {
      const through = wayOff(last, way, way.needsVia, true);
      const rival = alightings.findLast(
        ({ to, seated, needsVia }) => seated && to === last && needsVia === through.needsVia,
      );
      if (isBetter(network, through, rival)) alightings.push(through);
    }
  }
  return boardings;
}

/** By place, and all zero between uses. A station's boardings are chained, each known by its index plus one. */
const marks = { isNear: new Uint8Array(), lastBoarding: new Int32Array() };

/** Marks the stations of these boardings and their neighbours, and gives the boarding before each in its chain. */
function mark({ network, changes: { first, to } }: Sweep, boardings: Way[], isOn: 0 | 1): number[] {
  if (marks.isNear.length < network.placeCount) {
    marks.isNear = new Uint8Array(network.placeCount);
    marks.lastBoarding = new Int32Array(network.placeCount);
  }
  const { isNear, lastBoarding } = marks;
  return boardings.map(({ from }, index) => {
    const station = network.events.place[from];
    for (let link = first[station]; link < first[station + 1]; link++) isNear[to[link]] = isOn;
    const before = lastBoarding[station];
    lastBoarding[station] = isOn * (index + 1);
    return before;
  });
}

/** For each alighting from the nth train that leads to one of the boardings, the best way on. */
function withChanges(sweep: Sweep, boardings: Way[], trains: number): Way[] {
  const { network, changes, alightings, notBefore } = sweep;
  const { place, arrival, departure, flags } = network.events;
  const { stations } = network.plan;
  const open = boardings.filter(
    ({ from }) => !(flags[from] & sweep.barsBoarding) && departure[from] >= notBefore,
  );
  const before = mark(sweep, open, 1);
  const { isNear, lastBoarding } = marks;

  const ways: Way[] = [];
  for (let index = 0, states = alightings.items[trains]; index < alightings.sizes[trains]; index++) {
    const beforeVia = states[index] >= place.length;
    const event = beforeVia ? states[index] - place.length : states[index];
    if (!isNear[place[event]]) continue;
    let best: Way | undefined;
    for (let link = changes.first[place[event]]; link < changes.first[place[event] + 1]; link++) {
      const station = changes.to[link];
      for (let boarding = lastBoarding[station]; boarding > 0; boarding = before[boarding - 1]) {
        const rest = open[boarding - 1];
        if (beforeVia && rest.needsVia) continue;
        if (!sweep.allowsChange(event, rest.from, link)) continue;
        const way = wayOff(event, rest, rest.needsVia);
        way.walkM += changes.distanceM[link];
        way.haste += Math.max(0, RELAXED_CHANGE_SECONDS - (departure[rest.from] - arrival[event])) ** 2;
        way.quietness -= stations[place[event]].dailyDepartures + stations[station].dailyDepartures;
        if (isBetter(network, way, best)) best = way;
      }
    }
    if (best) ways.push(best);
  }
  mark(sweep, open, 0);
  return ways;
}

/**
 * The rides of the journey that the last `explore` found. Every journey with the same departure, arrival and
 * number of trains runs through that call's alightings, so walking them back from the goal finds the best.
 */
export function trace(sweep: Sweep, start: Start, found: { trains: number; time: number }): RideSpan[] {
  const { network, alightings, bounds } = sweep;
  const { place, arrival } = network.events;

  let ways: Way[] = [];
  for (let index = 0; index < alightings.sizes[found.trains]; index++) {
    const event = alightings.items[found.trains][index];
    const goal = event < place.length && bounds.trains[place[event]] === 0 && sweep.goalAt(place[event]);
    if (!goal || arrival[event] + goal.seconds !== found.time) continue;
    const way = wayOff(event, undefined, sweep.via >= 0);
    way.walkM = goal.distanceM;
    ways.push(way);
  }
  for (let trains = found.trains; trains > 1; trains--) {
    ways = withChanges(sweep, withBoardings(sweep, ways, trains), trains - 1);
  }

  let best: Way | undefined;
  for (const way of withBoardings(sweep, ways, 1)) {
    if (way.needsVia || !start.boardings.includes(way.from)) continue;
    way.walkM += start.walkM(way.from);
    if (isBetter(network, way, best)) best = way;
  }
  if (!best) throw new Error('A journey that was found cannot be traced');
  return spansOf(network, best);
}

import { groupBy } from '../../gtfs/columns';
import type { Stop } from '../../gtfs/stops';
import type { Transfer, TransferEnd } from '../../gtfs/transfers';
import type { RuleEnd, Timetable, TransferRule } from '../timetable';
import { ANY, byPrecedence, isGeneral, ruleKey } from '../transfer-rules';
import type { Draft } from './draft';

/** Summed over both ends, this gives the order of GTFS; a platform then beats its station. */
const weightOf = ({ trip, routeId, stop }: TransferEnd) =>
  (trip ? 30 : routeId ? 10 : 0) + (stop?.parent ? 1 : 0);

function rulesOfFile({ feeds, stopIndexes, tripIndexes, stops }: Draft, file: number): TransferRule[] {
  const feed = feeds[file];
  const planStop = ({ index }: Stop) => stopIndexes[file][index];
  const isServed = new Uint8Array(feed.stops.length);
  for (const { firstCall, endCall } of feed.trips) {
    for (let call = firstCall; call < endCall; call++)
      isServed[feed.calls.stop[call]] |= feed.calls.flags[call];
  }
  const kept = feed.stops.filter((stop) => stops.station[planStop(stop)] >= 0);
  const children = groupBy(kept, (stop) => stop.parent ?? stop);
  const served = groupBy(
    kept.filter(({ index }) => isServed[index]),
    (stop) => stops.station[planStop(stop)],
  );

  function endsOf({ stop, routeId = '', trip }: TransferEnd, usualCall: number): RuleEnd[] {
    const named = stop ?? feed.stops[feed.calls.stop[usualCall]];
    const covered = children.get(named) ?? [named];
    const station = stops.station[planStop(covered[0])];
    const index = trip ? tripIndexes.get(trip) : ANY;
    if (!(station >= 0) || index === undefined) return [];
    // A rule for every stop in use is one for the station, and so still holds after a change of platform.
    const isWhole = served.get(station)?.every((other) => covered.includes(other));
    return (isWhole ? [ANY] : covered.map(planStop)).map((stop) => ({ station, stop, routeId, trip: index }));
  }

  const rulesOf = ({ from, to, type, seconds }: Transfer) =>
    endsOf(from, (from.trip?.endCall ?? 0) - 1).flatMap((fromEnd) =>
      endsOf(to, to.trip?.firstCall ?? 0).map((toEnd) => ({
        file,
        from: fromEnd,
        to: toEnd,
        rank: weightOf(from) + weightOf(to),
        seconds: type === 'forbidden' ? Infinity : seconds,
        isTimed: type === 'timed',
      })),
    );
  return feed.transfers.filter(({ type }) => type !== 'seated').flatMap(rulesOf);
}

/** The general rules of stations that the files do not agree on. */
function disputed(rules: TransferRule[], fileCount: number): TransferRule[] {
  const alike = groupBy(rules.filter(isGeneral), ({ from, to, seconds, isTimed, rank }) =>
    [from.station, to.station, seconds, isTimed, rank].join(),
  );
  return [...alike.values()].filter((same) => new Set(same.map(({ file }) => file)).size < fileCount).flat();
}

export function buildTransfers(draft: Draft): Timetable['transfers'] {
  const { feeds, stations } = draft;
  const keyOf = ({ from }: TransferRule) => ruleKey(draft, from.station, from.stop, from.trip);
  const rules = feeds
    .flatMap((_, file) => rulesOfFile(draft, file))
    .sort((a, b) => keyOf(a) - keyOf(b) || byPrecedence(a, b));

  const ends = [...rules.filter((rule) => !isGeneral(rule)), ...disputed(rules, feeds.length)].flatMap(
    ({ from, to }) => [from, to],
  );
  const particular = new Uint8Array(stations.length);
  for (const { station } of ends) particular[station] = 1;

  return { rules, keys: new Float64Array(rules.map(keyOf)), particular };
}

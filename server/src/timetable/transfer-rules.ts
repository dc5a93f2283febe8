import { bisect } from '../gtfs/columns';
import type { RuleEnd, Timetable, TransferRule } from './timetable';

export const ANY = -1;

/** Rules are filed by what they ask of the arriving train, since a large station can have thousands. */
export const ruleKey = (
  { stations, stops }: Pick<Timetable, 'stations' | 'stops'>,
  station: number,
  stop: number,
  trip: number,
) => (trip + 1) * (stations.length + stops.ids.length) + (stop === ANY ? station : stations.length + stop);

/** The rules of one key lie in falling rank, so the first that fits is their best. */
function firstRule(
  { transfers: { keys, rules } }: Timetable,
  key: number,
  fits: (rule: TransferRule) => boolean,
) {
  for (
    let at = bisect(keys.length, (index) => keys[index] < key);
    at < keys.length && keys[at] === key;
    at++
  ) {
    if (fits(rules[at])) return rules[at];
  }
  return undefined;
}

const isOpen = ({ stop, routeId, trip }: RuleEnd) => stop === ANY && routeId === '' && trip === ANY;

/** Whether a rule holds for every train and platform of its stations. */
export const isGeneral = ({ from, to }: TransferRule) => isOpen(from) && isOpen(to);

export const ruleForStations = (plan: Timetable, fromStation: number, toStation: number) =>
  firstRule(
    plan,
    ruleKey(plan, fromStation, ANY, ANY),
    (rule) => rule.to.station === toStation && isGeneral(rule),
  );

/** The number by which rules know a trip. */
const ruleTrip = ({ trips }: Timetable, trip: number) =>
  trips.template[trip] >= 0 ? trips.template[trip] : trip;

const fitsTrain = (plan: Timetable, end: RuleEnd, stop: number, trip: number) =>
  end.station === plan.stops.station[stop] &&
  (end.stop === ANY || end.stop === stop) &&
  (end.trip === ANY || end.trip === ruleTrip(plan, trip)) &&
  (end.routeId === '' || end.routeId === plan.routes[plan.trips.route[trip]]?.id);

/** The most specific rule for this change, from the file that the arriving train comes from. */
export function ruleForTrains(
  plan: Timetable,
  fromStop: number,
  fromTrip: number,
  toStop: number,
  toTrip: number,
) {
  const file = plan.trips.file[fromTrip] ?? plan.trips.file[toTrip] ?? 0;
  const fits = (rule: TransferRule) =>
    rule.file === file &&
    fitsTrain(plan, rule.to, toStop, toTrip) &&
    fitsTrain(plan, rule.from, fromStop, fromTrip);

  let best: TransferRule | undefined;
  for (const trip of [ruleTrip(plan, fromTrip), ANY]) {
    for (const stop of [fromStop, ANY]) {
      const rule = firstRule(plan, ruleKey(plan, plan.stops.station[fromStop], stop, trip), fits);
      if (rule && (!best || byPrecedence(rule, best) < 0)) best = rule;
    }
  }
  return best;
}

/** Of two rules that are as specific, the more careful one holds. */
export const byPrecedence = (a: TransferRule, b: TransferRule) =>
  b.rank - a.rank || a.file - b.file || Number(b.seconds > a.seconds) - Number(a.seconds > b.seconds);

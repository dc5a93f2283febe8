import type { SearchOptions } from '@perron/domain/journey-query';
import { DEFAULTS } from '@perron/domain/limits';
import { walkMinutes } from '@perron/domain/walking';
import { groupBy } from '../gtfs/columns';
import { perPlan } from './per-plan';
import type { Neighbour, Timetable, TransferRule } from './timetable';
import { ruleForStations, ruleForTrains } from './transfer-rules';

type Demand = Pick<TransferRule, 'seconds' | 'isTimed'>;

type ChangeOptions = Pick<SearchOptions, 'minTransferMin' | 'walkSpeed' | 'stepFree'>;

/** The stations within 600 m, or linked by the feed. Each has this one as a neighbour in turn. */
export const neighboursOf = (plan: Timetable, station: number): readonly Neighbour[] =>
  plan.neighbours[station];

export const walkBetween = (plan: Timetable, fromStation: number, toStation: number) =>
  plan.neighbours[fromStation].find(({ station }) => station === toStation);

/** The feed knows the way better than a straight line does, so its time holds unless the traveller is slow. */
export function walkSeconds(
  { distanceM, feedSeconds }: Neighbour,
  speedKmh: number = DEFAULTS.walkSpeedKmh,
): number {
  const estimate = walkMinutes(distanceM, speedKmh) * 60;
  if (feedSeconds === 0) return estimate;
  const atOwnPace = Math.round((feedSeconds * DEFAULTS.walkSpeedKmh) / speedKmh);
  return Math.max(feedSeconds, Math.min(estimate, atOwnPace));
}

function neededSeconds(
  plan: Timetable,
  fromStation: number,
  toStation: number,
  rule: Demand | undefined,
  { minTransferMin, stepFree, walkSpeed }: ChangeOptions,
): number {
  const chosenMin = minTransferMin ?? (stepFree ? DEFAULTS.stepFreeTransferMin : undefined);
  const travellerMin = chosenMin ?? (rule?.isTimed ? 0 : DEFAULTS.minTransferMin);
  const seconds = Math.max(travellerMin * 60, rule?.seconds ?? 0);
  if (fromStation === toStation) return seconds;
  const walk = walkBetween(plan, fromStation, toStation);
  return walk ? Math.max(seconds, walkSeconds(walk, walkSpeed)) : Infinity;
}

/** What `changeSeconds` gives for every pair of trains, unless both stations are `transfers.particular`. */
export const stationChangeSeconds = (
  plan: Timetable,
  fromStation: number,
  toStation: number,
  options: ChangeOptions = {},
) => neededSeconds(plan, fromStation, toStation, ruleForStations(plan, fromStation, toStation), options);

/** For each pair of stations that has rules, the least and the most that any of them could ask. */
const extremesOf = perPlan(({ stations, transfers }) => {
  const byPair = groupBy(transfers.rules, ({ from, to }) => from.station * stations.length + to.station);
  const extremes = new Map<number, Demand[]>();
  for (const [pair, rules] of byPair) {
    extremes.set(pair, [
      { seconds: 0, isTimed: rules.some(({ isTimed }) => isTimed) },
      { seconds: rules.reduce((most, { seconds }) => Math.max(most, seconds), 0), isTimed: false },
    ]);
  }
  return extremes;
});

/** What `changeSeconds` gives for any two trains at these stations lies from the first of these to the second. */
export function changeSecondsRange(
  plan: Timetable,
  from: number,
  to: number,
  options: ChangeOptions,
): number[] {
  const { particular } = plan.transfers;
  const extremes =
    particular[from] && particular[to] && extremesOf(plan).get(from * plan.stations.length + to);
  const general = ruleForStations(plan, from, to);
  return (extremes || [general, general]).map((rule) => neededSeconds(plan, from, to, rule, options));
}

/**
 * The least time from one train's arrival to another's departure, any walk included; Infinity where the
 * change cannot be made. A trip past the plan's last is an extra train, which no rule names.
 */
export function changeSeconds(
  plan: Timetable,
  fromStop: number,
  fromTrip: number,
  toStop: number,
  toTrip: number,
  options: ChangeOptions = {},
): number {
  const from = plan.stops.station[fromStop];
  const to = plan.stops.station[toStop];
  if (from < 0 || to < 0) return Infinity;
  const { particular } = plan.transfers;
  if (!particular[from] || !particular[to]) return stationChangeSeconds(plan, from, to, options);
  return neededSeconds(plan, from, to, ruleForTrains(plan, fromStop, fromTrip, toStop, toTrip), options);
}

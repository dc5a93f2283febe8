import { rowsOf, type Grouping } from '../gtfs/columns';
import { dayOrigin, runsOn } from './calendar';
import { endOf, startOf } from './lookup';
import type { Continuation, Timetable } from './timetable';

type Runs = readonly { trip: number; day: number }[];

const NONE: Runs = [];

/** False for an extra train too, whose index lies past the plan's trips. */
const hasAny = ({ first }: Grouping, trip: number) =>
  trip < first.length - 1 && first[trip] < first[trip + 1];

function isMade(plan: Timetable, { from, to, daysLater }: Continuation, day: number): boolean {
  if (!runsOn(plan, to, day + daysLater)) return false;
  if (daysLater === 0) return true;
  // The night on which the clocks go forward is an hour short.
  return dayOrigin(plan, day + daysLater) + startOf(plan, to) >= dayOrigin(plan, day) + endOf(plan, from);
}

/** The runs that travellers reach by staying seated after this run's last call. A train that splits has several. */
export function onwardRuns(plan: Timetable, trip: number, day: number): Runs {
  const { all, onward } = plan.continuations;
  if (!hasAny(onward, trip)) return NONE;
  const made = Array.from(rowsOf(onward, trip), (row) => all[row]).filter((next) => isMade(plan, next, day));
  const stated = made.filter(({ isStated }) => isStated);
  return (stated.length > 0 ? stated : made.slice(0, 1))
    .filter(({ isSeated }) => isSeated)
    .map(({ to, daysLater }) => ({ trip: to, day: day + daysLater }));
}

/** The runs that go on as this one. */
export function formerRuns(plan: Timetable, trip: number, day: number): Runs {
  const { all, former } = plan.continuations;
  if (!hasAny(former, trip)) return NONE;
  return Array.from(rowsOf(former, trip), (row) => ({
    trip: all[row].from,
    day: day - all[row].daysLater,
  })).filter(
    (run) =>
      runsOn(plan, run.trip, run.day) &&
      onwardRuns(plan, run.trip, run.day).some((next) => next.trip === trip && next.day === day),
  );
}

import { plannedRun } from '../../live/planned-run';
import { runKey } from '../../live/snapshot';
import { remembered } from '../../remembered';
import { dayOrigin, runsOn } from '../../timetable/calendar';
import { changeSeconds } from '../../timetable/changes';
import { onwardRuns } from '../../timetable/through-runs';
import { ALIGHTS, BOARDS, NO } from '../../timetable/timetable';
import type { Option, OptionsQuery } from '../find-options';
import type { Schedule } from '../network';

type Question = Pick<
  OptionsQuery,
  'origins' | 'destinations' | 'wishes' | 'running' | 'slowerSeconds' | 'longestSeconds'
>;

export type Outcome = Omit<Option, 'spans'>;

/** Every call of every run that the traveller may use. */
function usableRuns({ plan, overlay, editorial }: Schedule, { wishes, running }: Question) {
  const runs = new Map(running === 'expected' ? overlay : []);
  for (let day = plan.firstDay; day <= plan.lastDay; day++) {
    for (const trip of plan.trips.ids.keys()) {
      if (runsOn(plan, trip, day) && !runs.has(runKey(trip, day))) {
        runs.set(runKey(trip, day), plannedRun(plan, { trip, day }));
      }
    }
  }
  const lacks = (trip: number) =>
    (wishes.stepFree && plan.trips.stepFree[trip] === NO) || (wishes.bike && plan.trips.bike[trip] === NO);
  return [...runs.values()]
    .filter(({ state, trip }) => state === 'running' && !lacks(trip))
    .map(({ trip, day, stop: stops, flags, arrival, departure }) =>
      Array.from(stops, (stop, position) => {
        const station = plan.stops.station[stop];
        const hasSteps = wishes.stepFree && editorial.stepFree.get(plan.stations[station]?.id) === 'no';
        return {
          trip,
          day,
          position,
          stop,
          station,
          arrivalSec: dayOrigin(plan, day) + arrival[position],
          departureSec: dayOrigin(plan, day) + departure[position],
          boards: (flags[position] & BOARDS) !== 0 && !hasSteps && position < stops.length - 1,
          alights: (flags[position] & ALIGHTS) !== 0 && !hasSteps && position > 0,
          isVia: flags[position] !== 0 && station === wishes.viaStation,
        };
      }),
    );
}

/** A plain search that tries every train after every other, to judge the router by. */
export function bruteForce(schedule: Schedule, question: Question) {
  const { plan } = schedule;
  const { origins, destinations, wishes, slowerSeconds, longestSeconds } = question;
  const runs = usableRuns(schedule, question);
  type Call = (typeof runs)[0][0];
  const boardings = runs.flat().filter(({ boards }) => boards);
  const byKey = new Map(runs.map((calls) => [runKey(calls[0].trip, calls[0].day), calls]));
  const callsOf = ({ trip, day }: { trip: number; day: number }) => byKey.get(runKey(trip, day)) ?? [];

  const staysSeatedTo = (last: Call) =>
    onwardRuns(plan, last.trip, last.day)
      .flatMap((run) => callsOf(run).slice(0, 1))
      .filter((first) => last === callsOf(last).at(-1) && first.departureSec >= last.arrivalSec);

  const changes = new Map<Call, Call[]>();
  const changesFrom = (off: Call) =>
    remembered(changes, off, () =>
      boardings.filter(
        (on) =>
          on.departureSec - off.arrivalSec >=
          changeSeconds(plan, off.stop, off.trip, on.stop, on.trip, wishes),
      ),
    );

  /** Adds each place to get off, with whether the via station can have been met by then. */
  function ride(on: Call, hasMetVia: boolean, alightings: Map<Call, boolean>, ridden: Call[] = []) {
    const calls = callsOf(on).slice(on.position);
    for (const call of calls) {
      hasMetVia ||= call.isVia;
      if (call !== on && call.alights) alightings.set(call, hasMetVia || alightings.get(call) === true);
    }
    for (const next of staysSeatedTo(calls[calls.length - 1])) {
      if (!ridden.includes(next)) ride(next, hasMetVia, alightings, [...ridden, next]);
    }
  }

  function outcomesFrom(first: Call, departureSec: number): Outcome[] {
    const outcomes: Outcome[] = [];
    let aboard = new Map([[first, wishes.viaStation === undefined]]);
    for (let count = 0; count <= (wishes.maxTransfers ?? 7); count++) {
      const alightings = new Map<Call, boolean>();
      for (const [on, hasMetVia] of aboard) ride(on, hasMetVia, alightings);
      aboard = new Map();
      let arrivalSec = Infinity;
      for (const [off, hasMetVia] of alightings) {
        const walk = destinations.find(({ station }) => station === off.station);
        if (walk && hasMetVia) arrivalSec = Math.min(arrivalSec, off.arrivalSec + walk.seconds);
        for (const on of changesFrom(off)) aboard.set(on, hasMetVia || aboard.get(on) === true);
      }
      if (arrivalSec - departureSec <= longestSeconds)
        outcomes.push({ departureSec, arrivalSec, changes: count });
    }
    return outcomes;
  }

  const all = origins.flatMap(({ station, seconds }) =>
    boardings
      .filter((on) => on.station === station)
      .flatMap((on) => outcomesFrom(on, on.departureSec - seconds)),
  );
  const distinct = [...new Map(all.map((outcome) => [JSON.stringify(outcome), outcome])).values()];
  const seconds = ({ departureSec, arrivalSec }: Outcome) => arrivalSec - departureSec;
  const ousts = (a: Outcome, b: Outcome) =>
    a !== b &&
    a.departureSec >= b.departureSec &&
    a.arrivalSec <= b.arrivalSec &&
    (a.changes <= b.changes || (b.changes > 0 && seconds(b) - seconds(a) > slowerSeconds));

  return {
    /** Every option worth showing, by departure. */
    options: distinct
      .filter((outcome) => !distinct.some((other) => ousts(other, outcome)))
      .sort((a, b) => a.departureSec - b.departureSec || a.arrivalSec - b.arrivalSec),

    /** What comes of travelling these spans, or nothing if that cannot be done. */
    travel(spans: Option['spans']): Outcome | undefined {
      const rides = spans.map((span) => callsOf(span).slice(span.from, span.to + 1));
      if (rides.some((calls) => calls.length < 2)) return undefined;
      const ends = rides.map((calls) => ({ on: calls[0], off: calls[calls.length - 1] }));
      const connects = ends.slice(1).every(({ on }, index) => {
        const { off } = ends[index];
        return spans[index + 1].staySeated
          ? staysSeatedTo(off).includes(on)
          : off.alights && changesFrom(off).includes(on);
      });
      const [{ on }, { off }] = [ends[0], ends[ends.length - 1]];
      const there = origins.find(({ station }) => station === on.station);
      const back = destinations.find(({ station }) => station === off.station);
      const meetsVia = wishes.viaStation === undefined || rides.flat().some(({ isVia }) => isVia);
      if (!there || !back || !on.boards || !off.alights || !connects || !meetsVia) return undefined;
      return {
        departureSec: on.departureSec - there.seconds,
        arrivalSec: off.arrivalSec + back.seconds,
        changes: spans.filter(({ staySeated }) => !staySeated).length - 1,
      };
    },
  };
}

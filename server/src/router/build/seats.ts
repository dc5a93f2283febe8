import { inTurns } from '../../in-turns';
import { formerRuns, onwardRuns } from '../../timetable/through-runs';
import { COMES_THROUGH, findRun, GOES_ON, type Network } from '../network';

/** The base's joins, and those of the added runs with each other and with the base's runs. */
export async function extendSeats(base: Network, { runs, events }: Pick<Network, 'runs' | 'events'>) {
  const { plan, mirrored } = base;
  const [baseCount, count] = [base.runs.trip.length, runs.trip.length];
  const seats = new Map(base.seats);

  function join(former: number | undefined, onward: number | undefined) {
    if (former === undefined || onward === undefined) return;
    const last = runs.firstEvent[(mirrored ? onward : former) + 1] - 1;
    const first = runs.firstEvent[mirrored ? former : onward];
    if (events.departure[first] < events.arrival[last]) return;
    events.flags[last] |= GOES_ON;
    events.flags[first] |= COMES_THROUGH;
    seats.set(last, [...(seats.get(last) ?? []), first]);
    seats.set(first, [...(seats.get(first) ?? []), last]);
  }

  await inTurns(baseCount, count, (from, until) => {
    for (let run = from; run < until; run++) {
      for (const onward of onwardRuns(plan, runs.trip[run], runs.day[run])) {
        join(run, findRun(runs, onward, 0, baseCount));
        join(run, findRun(runs, onward, baseCount, count));
      }
      if (baseCount === 0) continue;
      for (const former of formerRuns(plan, runs.trip[run], runs.day[run])) {
        join(findRun(runs, former, 0, baseCount), run);
      }
    }
  });
  return seats;
}

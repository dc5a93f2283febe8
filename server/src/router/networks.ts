import { DAY_SECONDS } from '../timetable/calendar';
import { buildNetwork } from './build-network';
import { isLiveDuring } from './live-periods';
import type { Frame, Network } from './network';
import type { Schedule } from './runs-within';

/** Today and tomorrow in both directions, with room for a few other days. */
const NETWORKS_KEPT = 8;
/** Frames start and end on this grid, so that searches at nearby times share one. */
const GRID_SECONDS = DAY_SECONDS / 2;

interface Kept extends Frame {
  stepFree: Schedule['editorial']['stepFree'];
  network: Promise<Network>;
}

/** Most recently used first. They go when their overlay does, or, without live data, their plan. */
const keptBySource = new WeakMap<object, Kept[]>();

const covers = (outer: Frame, inner: Frame) =>
  outer.mirrored === inner.mirrored && outer.fromSec <= inner.fromSec && outer.untilSec >= inner.untilSec;

/** A network that covers the frame. Searches that need the same one at once wait for one build. */
export function networkFor(schedule: Schedule, frame: Frame): Promise<Network> {
  const { stepFree } = schedule.editorial;
  const isLive = isLiveDuring(schedule, frame);
  const source = isLive ? schedule.overlay : schedule.plan;
  const kept = (keptBySource.get(source) ?? []).filter((entry) => entry.stepFree === stepFree);

  let chosen = kept.find((entry) => covers(entry, frame));
  if (!chosen) {
    const onGrid = {
      mirrored: frame.mirrored,
      fromSec: Math.floor(frame.fromSec / GRID_SECONDS) * GRID_SECONDS,
      untilSec: Math.ceil(frame.untilSec / GRID_SECONDS) * GRID_SECONDS,
    };
    chosen = {
      ...onGrid,
      stepFree,
      network: buildNetwork(isLive ? schedule : { ...schedule, overlay: new Map() }, onGrid),
    };
  }
  const others = kept.filter((entry) => !covers(chosen, entry));
  keptBySource.set(source, [chosen, ...others.slice(0, NETWORKS_KEPT - 1)]);
  return chosen.network;
}

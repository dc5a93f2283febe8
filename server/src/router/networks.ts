import { DAY_SECONDS } from '../timetable/calendar';
import { derived } from '../timetable/per-plan';
import { buildNetwork } from './build-network';
import { isLiveDuring } from './live-periods';
import type { Frame, Network } from './network';
import type { Schedule } from './runs-within';

/** Today and tomorrow in both directions, with room for another day. */
const NETWORKS_KEPT = 6;

interface Kept extends Frame {
  stepFree: Schedule['editorial']['stepFree'];
  network: Promise<Network>;
}

interface Shelf {
  /** Most recently used first. */
  kept: Kept[];
  lastBuild: Promise<void>;
}

/** Networks with live data go when their overlay does, and the others with their plan. */
const shelfOf = derived((_source: object): Shelf => ({ kept: [], lastBuild: Promise.resolve() }));

const covers = (outer: Frame, inner: Frame) =>
  outer.mirrored === inner.mirrored && outer.fromSec <= inner.fromSec && outer.untilSec >= inner.untilSec;

const inWholeDays = ({ mirrored, fromSec, untilSec }: Frame): Frame => ({
  mirrored,
  fromSec: Math.floor(fromSec / DAY_SECONDS) * DAY_SECONDS,
  untilSec: Math.ceil(untilSec / DAY_SECONDS) * DAY_SECONDS,
});

/** One at a time, or a burst of searches for different days would hold all their networks at once. */
function queueBuild(shelf: Shelf, schedule: Schedule, frame: Frame): Kept {
  const network = shelf.lastBuild.then(() => buildNetwork(schedule, frame));
  shelf.lastBuild = Promise.allSettled([network]).then(() => undefined);
  return { ...frame, stepFree: schedule.editorial.stepFree, network };
}

/** A network that covers the frame. Searches on the same days share one, also while it is being built. */
export function networkFor(schedule: Schedule, frame: Frame): Promise<Network> {
  const isLive = isLiveDuring(schedule, frame);
  const shelf = shelfOf(isLive ? schedule.overlay : schedule.plan);
  const valid = shelf.kept.filter(({ stepFree }) => stepFree === schedule.editorial.stepFree);
  const chosen =
    valid.find((kept) => covers(kept, frame)) ??
    queueBuild(shelf, isLive ? schedule : { ...schedule, overlay: new Map() }, inWholeDays(frame));
  shelf.kept = [chosen, ...valid.filter((kept) => !covers(chosen, kept))].slice(0, NETWORKS_KEPT);
  return chosen.network;
}

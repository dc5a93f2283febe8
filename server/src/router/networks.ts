import type { Overlay } from '../live/snapshot';
import { derived, remembered } from '../remembered';
import { DAY_SECONDS } from '../timetable/calendar';
import { perPlan } from '../timetable/per-plan';
import { plannedNetwork, withLiveData } from './build/build-network';
import { isLiveDuring } from './changed-runs';
import type { Frame, Network, Schedule } from './network';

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

const emptyShelf = (): Shelf => ({ kept: [], lastBuild: Promise.resolve() });

/** The days with live data have a shelf of their own, so that searches for far days never push them off. */
const shelvesOf = perPlan(() => ({ live: emptyShelf(), others: emptyShelf() }));

/** By planned network. They go when it does, or when their overlay does. */
const liveNetworksOf = derived((_overlay: Overlay) => new WeakMap<Network, Promise<Network>>());

const covers = (outer: Frame, inner: Frame) =>
  outer.mirrored === inner.mirrored && outer.fromSec <= inner.fromSec && outer.untilSec >= inner.untilSec;

const inWholeDays = ({ mirrored, fromSec, untilSec }: Frame): Frame => ({
  mirrored,
  fromSec: Math.floor(fromSec / DAY_SECONDS) * DAY_SECONDS,
  untilSec: Math.ceil(untilSec / DAY_SECONDS) * DAY_SECONDS,
});

/** One at a time, or a burst of searches for different days would hold all their networks at once. */
function queueBuild(shelf: Shelf, schedule: Schedule, frame: Frame): Kept {
  const network = shelf.lastBuild.then(() => plannedNetwork(schedule, frame));
  shelf.lastBuild = Promise.allSettled([network]).then(() => undefined);
  return { ...frame, stepFree: schedule.editorial.stepFree, network };
}

function plannedNetworkFor(shelf: Shelf, schedule: Schedule, frame: Frame): Promise<Network> {
  const valid = shelf.kept.filter(({ stepFree }) => stepFree === schedule.editorial.stepFree);
  const chosen = valid.find((kept) => covers(kept, frame)) ?? queueBuild(shelf, schedule, inWholeDays(frame));
  shelf.kept = [chosen, ...valid.filter((kept) => !covers(chosen, kept))].slice(0, NETWORKS_KEPT);
  return chosen.network;
}

/** A network that covers the frame. Searches on the same days share one, also while it is being built. */
export async function networkFor(schedule: Schedule, frame: Frame): Promise<Network> {
  const { live, others } = shelvesOf(schedule.plan);
  if (!isLiveDuring(schedule, frame)) return plannedNetworkFor(others, schedule, frame);
  const planned = await plannedNetworkFor(live, schedule, frame);
  return remembered(liveNetworksOf(schedule.overlay), planned, () => withLiveData(schedule, planned));
}

import { setImmediate as nextTurn } from 'node:timers/promises';
import type { SearchOptions } from '@perron/domain/journey-query';
import { DEFAULTS } from '@perron/domain/limits';
import { derived, remembered } from '../remembered';
import { areasOf } from './build/areas';
import { buildTimeline, type Timeline } from './build/timeline';
import type { Network } from './network';

/** How many steps an outlook labels in the time that a search without one takes to try a change. */
const STEPS_PER_CHANGE = 20;

/**
 * Has a timeline built in the background, once outlooks would have saved the network's searches more than they
 * cost. Where trains are few and journeys take many changes, that never happens.
 */
export class TimelineDemand {
  #savedSteps = 0;
  #building?: Promise<void>;
  #outcome?: PromiseSettledResult<Timeline>;

  constructor(
    private readonly network: Network,
    private readonly hidden: number,
  ) {}

  get timeline(): Timeline | undefined {
    if (this.#outcome?.status === 'rejected') throw this.#outcome.reason;
    return this.#outcome?.value;
  }

  /** A search by way of this station has tried so many changes, in going so much further back in time. */
  note(via: number, changes: number, seconds: number): void {
    const { events, fromSec, untilSec } = this.network;
    const { islandOf, eventCounts } = areasOf(this.network);
    const steps = (eventCounts[islandOf[via]] * seconds) / (untilSec - fromSec);
    this.#savedSteps += STEPS_PER_CHANGE * changes - steps;
    if (this.#savedSteps > events.place.length / 2) void this.build();
  }

  build(): Promise<void> {
    return (this.#building ??= nextTurn().then(async () => {
      [this.#outcome] = await Promise.allSettled([buildTimeline(this.network, this.hidden)]);
    }));
  }
}

const demandsOf = derived((_network: Network) => new Map<number, TimelineDemand>());

/** For searches that leave out the runs with the flag `hidden`. No timeline suits a shorter minimum change. */
export function timelineDemand(network: Network, hidden: number, { minTransferMin }: SearchOptions) {
  if (minTransferMin !== undefined && minTransferMin < DEFAULTS.minTransferMin) return undefined;
  return remembered(demandsOf(network), hidden, () => new TimelineDemand(network, hidden));
}

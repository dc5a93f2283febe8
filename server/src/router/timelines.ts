import { setImmediate as nextTurn } from 'node:timers/promises';
import type { SearchOptions } from '@perron/domain/journey-query';
import { DEFAULTS } from '@perron/domain/limits';
import { derived, remembered } from '../remembered';
import { buildTimeline, type Timeline } from './build/timeline';
import { changeTable } from './change-table';
import type { Network } from './network';

interface Build {
  outcome?: PromiseSettledResult<Timeline>;
}

/** By the flag of the runs that it hides. */
const buildsOf = derived((_network: Network) => new Map<number, Build>());

function startBuild(network: Network, hidden: number): Build {
  const build: Build = {};
  // No option but a shorter minimum makes a change quicker than it is in this table.
  const changes = changeTable(network, { walkSpeed: Infinity });
  const timeline = nextTurn().then(() => buildTimeline(network, changes, hidden));
  void Promise.allSettled([timeline]).then(([outcome]) => (build.outcome = outcome));
  return build;
}

/** A timeline only saves time, so no search waits for one: the first to ask has it built for those that follow. */
export function readyTimeline(
  network: Network,
  hidden: number,
  options: SearchOptions,
): Timeline | undefined {
  const { minTransferMin = DEFAULTS.minTransferMin } = options;
  if (minTransferMin < DEFAULTS.minTransferMin) return undefined;
  const { outcome } = remembered(buildsOf(network), hidden, () => startBuild(network, hidden));
  if (outcome?.status === 'rejected') throw outcome.reason;
  return outcome?.value;
}

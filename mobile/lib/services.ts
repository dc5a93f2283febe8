import type { Clock } from '@perron/domain/time';
import type { Backend } from './api/client';
import type { CrashReporter } from './crashes/crash-reporter';
import type { TileSource } from './map/tile-source';
import type { PushChannel } from './push/push-channel';
import { requiredContext } from './required-context';

/** Everything outside the app that it talks to. */
export interface Services {
  backend: Backend;
  clock: Clock;
  crashes: CrashReporter;
  push: PushChannel;
  /** Without one, the phone's standard map takes over. */
  tiles: TileSource | undefined;
}

export const [ServicesContext, useServices] = requiredContext<Services>('services');

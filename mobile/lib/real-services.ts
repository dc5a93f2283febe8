import { systemClock } from '@perron/domain/time';
import { deviceCrashReporter } from './crashes/device-crash-reporter';
import { googleTiles } from './map/google-tiles';
import { devicePush } from './push/device-push';
import type { Services } from './services';

export function realServices(): Services {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address when building the app.");
  return {
    backend: { url },
    clock: systemClock,
    crashes: deviceCrashReporter(),
    push: devicePush(),
    tiles: googleTiles(),
  };
}

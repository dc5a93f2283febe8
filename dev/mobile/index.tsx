import '@perron/mobile/lib/intl-polyfills';
import '@expo/metro-runtime';
import type { Services } from '@perron/mobile/lib/services';
import { Root } from '@perron/mobile/Root';
import { registerRootComponent } from 'expo';
import { standInPush } from './push';
import { PushBanner } from './PushBanner';
import { standInTiles } from './tiles';

const url = process.env.EXPO_PUBLIC_API_URL || window.location.origin;
const clockOffsetMs = Number(process.env.EXPO_PUBLIC_CLOCK_OFFSET_MS ?? 0);

const push = standInPush();

const standIns: Services = {
  backend: { url },
  clock: { now: () => Date.now() + clockOffsetMs },
  crashes: { record: (error) => console.error('Crash report:', error) },
  push,
  tiles: standInTiles(url),
};

registerRootComponent(() => (
  <>
    <Root services={standIns} />
    <PushBanner push={push} serverUrl={url} />
  </>
));

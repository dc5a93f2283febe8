import { systemClock } from '@perron/domain/time';
import { getLocales } from 'expo-localization';
import { mapTilesApi } from './map-tiles-api';
import type { TileSource } from './tile-source';

/** Undefined in a build without a key. */
export function googleTiles(): TileSource | undefined {
  const key = process.env.EXPO_PUBLIC_MAP_TILES_KEY;
  return key
    ? mapTilesApi({ key, region: getLocales()[0].regionCode ?? 'US', clock: systemClock })
    : undefined;
}

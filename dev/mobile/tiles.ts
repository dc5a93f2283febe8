import type { TileSource } from '@perron/mobile/lib/map/tile-source';

export const standInTiles = (_serverUrl: string): TileSource | undefined => undefined;

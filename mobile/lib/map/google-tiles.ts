import type { TileSource } from './tile-source';

export const googleTiles = (): TileSource | undefined => undefined;

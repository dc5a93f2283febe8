import type { TileSource } from '@perron/mobile/lib/map/tile-source';

export const standInTiles = (serverUrl: string): TileSource => ({
  name: 'Sample map',
  fetchTile: ({ z, x, y }, { scheme }, headers) =>
    fetch(`${serverUrl}/dev/tiles/${scheme}/${z}/${x}/${y}`, { headers }),
  copyright: async () => 'Natural Earth',
});

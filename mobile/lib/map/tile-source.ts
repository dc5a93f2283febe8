export interface TileSource {
  tileUrl(tile: { z: number; x: number; y: number }): Promise<string>;
}

import type { Viewport } from './bounds';
import type { Tile } from '@perron/domain/mercator';

export interface TileStyle {
  scheme: 'light' | 'dark';
  language: string;
}

/** A provider of map tiles. */
export interface TileSource {
  /** Shown on every map that it draws. */
  name: string;
  /** The provider's own answer, with its cache headers. `headers` may make the request conditional. */
  fetchTile(tile: Tile, style: TileStyle, headers: Record<string, string>): Promise<Response>;
  /** Whose data this view shows. */
  copyright(viewport: Viewport, style: TileStyle): Promise<string>;
}

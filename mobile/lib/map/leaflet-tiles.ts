import L from 'leaflet';
import type { Tiles } from './use-tiles';

/** A layer for the browser's map that takes its images from the tile store. */
export function storedTileLayer(tiles: Tiles): L.GridLayer {
  function createTile({ z, x, y }: L.Coords, done: L.DoneCallback): HTMLElement {
    const element = Object.assign(new Image(), { alt: '' });
    const show = async () => {
      const { image } = await tiles.load({ z, x, y });
      element.src = URL.createObjectURL(new Blob([image]));
      await element.decode().finally(() => URL.revokeObjectURL(element.src));
    };
    show().then(
      () => done(undefined, element),
      // Leaflet takes away the tiles that a zoom has made needless, which is no failure.
      (error: Error) => element.isConnected && done(error, element),
    );
    return element;
  }
  return new (L.GridLayer.extend({ createTile }))();
}

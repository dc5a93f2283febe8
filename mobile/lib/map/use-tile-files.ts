import { useEffect, useState } from 'react';
import { useOnline } from '../query/online';
import type { Viewport } from './bounds';
import { MAX_ZOOM, tilesCovering } from '@perron/domain/mercator';
import type { Tiles } from './use-tiles';

/**
 * The phone's map reads tiles from files and never says which it wants, so this stores the visible ones.
 * `batch` changes when the layer must be drawn anew; `failed` hands over to the standard map.
 */
export function useTileFiles(tiles: Tiles | undefined, viewport: Viewport | undefined) {
  const online = useOnline();
  const [outcome, setOutcome] = useState({ batch: '', failed: false });

  useEffect(() => {
    if (!tiles || !viewport) return;
    let current = true;
    // Between two levels, the map may draw either the one below or the nearest.
    const zoom = Math.min(viewport.zoom, MAX_ZOOM);
    const visible = [...new Set([Math.floor(zoom), Math.round(zoom)])].flatMap((z) =>
      tilesCovering(viewport.bounds, z),
    );
    void Promise.allSettled(visible.map(tiles.load)).then((results) => {
      const failed = results.some((result) => result.status === 'rejected' || !result.value.kept);
      if (current) setOutcome({ batch: tiles.fileTemplate() + JSON.stringify(visible), failed });
    });
    return () => {
      current = false;
    };
  }, [tiles, viewport, online]);

  return outcome;
}

import { systemClock } from '@perron/domain/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { useScheme } from '../theme';
import type { Viewport } from './bounds';
import type { Tile } from '@perron/domain/mercator';
import { tileFolder } from './tile-folder';
import { TileStore } from './tile-store';

let store: TileStore | undefined;

/** The device has one folder of tiles, so the app has one store. It opens when it is first needed. */
export const tileStore = () => (store ??= new TileStore(tileFolder(), systemClock));

export type Tiles = NonNullable<ReturnType<typeof useTiles>>;

/** The provider's tiles in the app's theme and language, through the store. Undefined without a provider. */
export function useTiles() {
  const source = useServices().tiles;
  const scheme = useScheme();
  const { language } = useTranslation().i18n;

  return useMemo(() => {
    if (!source) return undefined;
    const style = { scheme, language };
    const fileName = ({ z, x, y }: Record<keyof Tile, number | string>) =>
      `${scheme}-${language}-${z}-${x}-${y}.png`;
    return {
      provider: source.name,
      copyright: (viewport: Viewport) => source.copyright(viewport, style),
      load: (tile: Tile) =>
        tileStore().load(fileName(tile), (headers) => source.fetchTile(tile, style, headers)),
      fileTemplate: () => tileStore().folder.uri + fileName({ z: '{z}', x: '{x}', y: '{y}' }),
    };
  }, [source, scheme, language]);
}

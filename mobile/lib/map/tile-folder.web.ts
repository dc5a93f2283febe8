import type { TileFolder } from './tile-store';

const uri = '/map-tiles/';

/** The browser's cache storage. Where there is none, each call rejects and tiles are simply not kept. */
export function tileFolder(): TileFolder {
  const cache = async () => caches.open('perron-map-tiles');

  async function file(name: string): Promise<Response> {
    const response = await (await cache()).match(uri + name);
    if (!response) throw new Error('The tile is no longer stored');
    return response;
  }

  return {
    uri,
    list: async () => (await (await cache()).keys()).map(({ url }) => url.slice(url.lastIndexOf('/') + 1)),
    bytes: async (name) => new Uint8Array(await (await file(name)).arrayBuffer()),
    text: async (name) => (await file(name)).text(),
    write: async (name, content) => (await cache()).put(uri + name, new Response(content)),
    remove: async (name) => void (await (await cache()).delete(uri + name)),
  };
}

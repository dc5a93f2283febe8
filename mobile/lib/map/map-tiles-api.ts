import { MINUTE_MS, type Clock } from '@perron/domain/time';
import { z } from 'zod';
import { DARK_MAP_STYLE } from './dark-style';
import type { TileSource, TileStyle } from './tile-source';

const HOST = 'https://tile.googleapis.com';
const REST_AFTER_REFUSAL_MS = 15 * MINUTE_MS;

const Session = z.object({ session: z.string(), expiry: z.coerce.number() });
const Credit = z.object({ copyright: z.string() });
const Failure = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

async function isExpired(response: Response): Promise<boolean> {
  const failure = Failure.safeParse(await response.json().catch(() => undefined));
  return failure.data?.error.errors.some(({ reason }) => reason === 'expired') ?? false;
}

interface Options {
  key: string;
  /** The traveller's country, which decides how disputed borders are drawn. */
  region: string;
  clock: Clock;
  send?: (url: string, request: RequestInit) => Promise<Response>;
}

/** Google's Map Tiles API. */
export function mapTilesApi({ key, region, clock, send = fetch }: Options): TileSource {
  const sessions = new Map<string, Promise<z.infer<typeof Session>>>();
  let restUntilMs = 0;

  async function ask(path: string, params: Record<string, string | number>, request: RequestInit = {}) {
    if (clock.now() < restUntilMs) throw new Error('The tile provider refused a moment ago');
    const query = new URLSearchParams(
      Object.entries({ ...params, key }).map(([name, value]) => [name, String(value)]),
    );
    return send(`${HOST}${path}?${query}`, request);
  }

  /** A refused key or a spent quota does not mend itself at once, so the other tiles need not ask. */
  function noted(response: Response): Response {
    if (response.status === 403 || response.status === 429) restUntilMs = clock.now() + REST_AFTER_REFUSAL_MS;
    return response;
  }

  async function createSession({ scheme, language }: TileStyle) {
    const styles = scheme === 'dark' ? DARK_MAP_STYLE : undefined;
    const body = {
      mapType: 'roadmap',
      language,
      region,
      imageFormat: 'png',
      scale: 'scaleFactor2x',
      highDpi: true,
      styles,
    };
    const request = {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    };
    return Session.parse(await noted(await ask('/v1/createSession', {}, request)).json());
  }

  async function inSession(style: TileStyle, call: (session: string) => Promise<Response>, mayRenew = true) {
    const name = `${style.scheme} ${style.language}`;
    const held = sessions.get(name) ?? createSession(style);
    sessions.set(name, held);
    const forget = () => sessions.get(name) === held && sessions.delete(name);
    held.catch(forget);

    const { session, expiry } = await held;
    if (!mayRenew || expiry * 1000 > clock.now()) {
      const response = await call(session);
      if (!mayRenew || response.status < 400 || !(await isExpired(response))) return noted(response);
    }
    forget();
    return inSession(style, call, false);
  }

  return {
    name: 'Google Maps',
    fetchTile: ({ z, x, y }, style, headers) =>
      inSession(style, (session) => ask(`/v1/2dtiles/${z}/${x}/${y}`, { session }, { headers })),
    async copyright({ bounds, zoom }, style) {
      const params = { ...bounds, zoom: Math.round(zoom) };
      const response = await inSession(style, (session) => ask('/tile/v1/viewport', { session, ...params }));
      return Credit.parse(await response.json()).copyright;
    },
  };
}

import type { Timetable } from '@perron/server/timetable/timetable';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { sampleStreets } from '../sample/streets';
import { drawTile, type Atlas } from './draw-tile';
import { countryOutlines, railLines, shapeOf, type Shape } from './shapes';

const index = z.coerce.number().int().min(0);
const Params = z.object({ scheme: z.enum(['light', 'dark']), z: index, x: index, y: index });

let countries: Shape[] | undefined;
const atlases = new WeakMap<Timetable, Atlas>();

function atlasOf(plan: Timetable): Atlas {
  const atlas = atlases.get(plan) ?? {
    countries: (countries ??= countryOutlines()),
    rails: railLines(plan),
    stations: plan.stations.map((station) => shapeOf([station], station.name)),
    streets: sampleStreets().map(({ points, name }) => shapeOf(points, name)),
  };
  atlases.set(plan, atlas);
  return atlas;
}

/** Stands in for the tile provider, with a map drawn around whichever timetable is loaded. */
export const tileRoute =
  (plan: () => Timetable): RequestHandler =>
  async (request, response) => {
    const { scheme, ...tile } = Params.parse(request.params);
    const image = await drawTile(atlasOf(plan()), tile, scheme);
    response.type('png').set('Cache-Control', 'private, max-age=300, must-revalidate').send(image);
  };

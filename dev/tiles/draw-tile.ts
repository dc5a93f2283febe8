import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { TILE_POINTS, type Tile } from '@perron/domain/mercator';
import type { Shape } from './shapes';

const DENSITY = 2;
const STREETS_FROM_ZOOM = 12;
const STREET_NAMES_FROM_ZOOM = 15;
const STATION_NAMES_FROM_ZOOM = 10;
/** How far outside a tile a shape may lie and still reach into it with its label, in points. */
const OVERHANG = 160;

const COLOURS = {
  light: {
    sea: '#C5DDEB',
    land: '#E9EEDF',
    town: '#ECE6DA',
    border: '#B4BDB0',
    street: '#FFFFFF',
    rail: '#8C96A6',
    text: '#475569',
  },
  dark: {
    sea: '#0A1526',
    land: '#17232F',
    town: '#202A3C',
    border: '#39475C',
    street: '#3A4760',
    rail: '#6B7A91',
    text: '#A8B3C5',
  },
};

export interface Atlas {
  countries: Shape[];
  rails: Shape[];
  stations: Shape[];
  streets: Shape[];
}

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  'Inter',
);

export function drawTile(atlas: Atlas, tile: Tile, scheme: keyof typeof COLOURS): Promise<Buffer> {
  const colours = COLOURS[scheme];
  const canvas = createCanvas(TILE_POINTS * DENSITY, TILE_POINTS * DENSITY);
  const pen = canvas.getContext('2d');
  pen.scale(DENSITY, DENSITY);
  Object.assign(pen, { lineJoin: 'round', lineCap: 'round', textAlign: 'center', textBaseline: 'middle' });

  const across = (x: number) => (x * 2 ** tile.z - tile.x) * TILE_POINTS;
  const down = (y: number) => (y * 2 ** tile.z - tile.y) * TILE_POINTS;
  const near = (shapes: Shape[], margin = OVERHANG) =>
    shapes.filter(
      ({ left, top, right, bottom }) =>
        Math.min(across(right), down(bottom)) > -margin &&
        Math.max(across(left), down(top)) < TILE_POINTS + margin,
    );

  function trace(shapes: Shape[]) {
    pen.beginPath();
    for (const { points } of shapes) {
      points.forEach(({ x, y }, index) => pen[index === 0 ? 'moveTo' : 'lineTo'](across(x), down(y)));
    }
  }

  function stroke(shapes: Shape[], strokeStyle: string, lineWidth: number) {
    trace(shapes);
    Object.assign(pen, { strokeStyle, lineWidth }).stroke();
  }

  function write(text: string, at: Shape['points'][0], { size = 11, angle = 0, below = 0 }) {
    pen.save();
    pen.translate(across(at.x), down(at.y) + below);
    pen.rotate(angle);
    Object.assign(pen, {
      font: `${size}px Inter`,
      fillStyle: colours.text,
      strokeStyle: colours.town,
      lineWidth: 3,
    });
    pen.strokeText(text, 0, 0);
    pen.fillText(text, 0, 0);
    pen.restore();
  }

  pen.fillStyle = colours.sea;
  pen.fillRect(0, 0, TILE_POINTS, TILE_POINTS);
  pen.fillStyle = colours.land;
  trace(near(atlas.countries));
  pen.fill();
  stroke(near(atlas.countries), colours.border, 0.75);

  const townRadius = Math.max(1.5, 2 ** (tile.z - 6));
  pen.fillStyle = colours.town;
  for (const { left, top } of near(atlas.stations, townRadius)) {
    pen.beginPath();
    pen.arc(across(left), down(top), townRadius, 0, 2 * Math.PI);
    pen.fill();
  }

  const streets = tile.z >= STREETS_FROM_ZOOM ? near(atlas.streets) : [];
  stroke(streets, colours.street, Math.min(16, 1.8 ** (tile.z - STREETS_FROM_ZOOM)));
  stroke(near(atlas.rails), colours.rail, Math.max(1, (tile.z - 4) / 4));

  for (const { name = '', points } of tile.z >= STREET_NAMES_FROM_ZOOM ? streets : []) {
    // Mid-block, and on other blocks for the two directions, so that names do not cross.
    const angle = Math.atan((points[1].y - points[0].y) / (points[1].x - points[0].x));
    const [a, b] = points.slice(
      Math.floor((points.length - 1) * (Math.abs(angle) < Math.PI / 4 ? 0.35 : 0.65)),
    );
    write(name, { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, { size: 9, angle });
  }
  for (const { name = '', points } of tile.z >= STATION_NAMES_FROM_ZOOM ? near(atlas.stations) : []) {
    write(name, points[0], { below: 28 });
  }
  return canvas.encode('png');
}

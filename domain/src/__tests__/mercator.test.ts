import { expect, test } from 'vitest';
import { tilesCovering, zoomOf } from '../mercator';

test('finds the tiles in view', () => {
  const aroundTheOrigin = { south: -1, west: -1, north: 1, east: 1 };
  expect(tilesCovering(aroundTheOrigin, 2).map(({ x, y }) => `${x},${y}`)).toEqual([
    '1,1',
    '2,1',
    '1,2',
    '2,2',
  ]);
  expect(tilesCovering({ south: 52.37, west: 4.9, north: 52.37, east: 4.9 }, 10)).toEqual([
    { z: 10, x: 525, y: 336 },
  ]);
});

test('the whole world is one tile wide at zoom 0, and four at zoom 2', () => {
  const world = { south: -85, west: -180, north: 85, east: 180 };
  expect([zoomOf(world, 256), zoomOf(world, 1024)]).toEqual([0, 2]);
});

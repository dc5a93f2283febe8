import { distanceM, nearest } from '@perron/domain/geo';
import { groupBy } from '../../gtfs/columns';
import { BLOCKS } from '../grid';
import { joined } from '../labels';
import type { PlaceRow } from '../tables';
import { compact } from '../words';
import type { Spot } from './source';
import type { Towns } from './towns';

/** Sources put one address at its door, its roof or its plot. */
const SAME_SPOT_M = 100;
const SAME_TOWN_M = 500;

/** Spots in touching cells stay together, in their order. */
function neighbourhoods(spots: Spot[]): Iterable<Spot[]> {
  const cellOf = ({ lat, lon }: Spot) => BLOCKS.cellAt(lat, lon);
  const unseen = new Set(spots.map(cellOf));
  const firstCells = new Map<number, number>();
  for (const first of unseen) {
    const cells = [first];
    for (const cell of cells) {
      firstCells.set(cell, first);
      cells.push(...BLOCKS.around(cell).filter((next) => unseen.delete(next) && next !== first));
    }
  }
  return groupBy(spots, (spot) => firstCells.get(cellOf(spot))).values();
}

const agree = (a: string, b: string) => a === b || !a || !b || compact(a) === compact(b);

/** Of two spots with the same name and, on a street, the same number. */
function isSame(a: Spot, b: Spot): boolean {
  if (a.type === 'poi' || !a.number) return distanceM(a, b) < SAME_SPOT_M;
  return (
    agree(a.postcode, b.postcode) && ((a.town !== '' && a.town === b.town) || distanceM(a, b) < SAME_SPOT_M)
  );
}

/** The first of each stays, and learns from the others what it lacks. */
function withoutDoubles(spots: Spot[]): Spot[] {
  const alike = groupBy(spots, ({ type, number }) => (type === 'poi' ? '' : compact(number)));
  if (alike.size === spots.length) return spots;
  return [...alike.values()].flatMap((candidates) => {
    const kept: Spot[] = [];
    for (const spot of candidates) {
      const first = kept.find((other) => isSame(other, spot));
      if (!first) kept.push(spot);
      else for (const field of ['number', 'postcode', 'town'] as const) first[field] ||= spot[field];
    }
    return kept;
  });
}

const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

function toRow(spots: Spot[]): PlaceRow {
  const { type, name, town } = spots[0];
  const mean = (axis: 'lat' | 'lon') => spots.reduce((sum, spot) => sum + spot[axis], 0) / spots.length;
  const centre = { lat: mean('lat'), lon: mean('lon') };
  const { lat, lon, number } = nearest(spots, centre) ?? spots[0];
  // Where a postcode has two parts, the second changes along the street.
  const postcode =
    nearest(
      spots.filter((spot) => spot.postcode),
      centre,
    )?.postcode ?? '';
  const shared = spots.every((spot) => !spot.postcode || spot.postcode === postcode)
    ? postcode
    : postcode.replace(/ .*|(?<=^\d{4})\D+$/, '');
  return {
    type,
    name,
    town,
    detail: joined([type === 'poi' ? number : '', shared && joined([shared, town], ' ')], ', '),
    lat: rounded(lat),
    lon: rounded(lon),
    size: spots.length,
    doors: spots
      .toSorted((a, b) => (parseInt(a.number) || 0) - (parseInt(b.number) || 0))
      .map((spot) => [spot.number, spot.postcode, rounded(spot.lat), rounded(spot.lon)]),
  };
}

/** Makes streets, or named places, of spots that share a name. Where they disagree, the earlier one is right. */
export function mergeSpots(namesakes: Spot[], towns: Towns): PlaceRow[] {
  return [...neighbourhoods(namesakes)].flatMap((neighbours) => {
    const spots = withoutDoubles(neighbours);
    const inTown = spots.filter(({ town }) => town);
    for (const spot of spots) spot.town ||= nearest(inTown, spot, SAME_TOWN_M)?.town ?? towns.at(spot);
    const places =
      spots[0].type === 'poi'
        ? spots.map((spot) => [spot])
        : groupBy(spots, ({ town }) => town.toLowerCase()).values();
    return [...places].map(toRow);
  });
}

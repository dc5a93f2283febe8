import { distanceM, nearest } from '@perron/domain/geo';
import { groupBy } from '../../gtfs/columns';
import { doorAt } from '../door';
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
  if (unseen.size === 1) return [spots];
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

/** Where a postcode has two parts, the second changes along the street. */
function streetPostcode(spots: Spot[], middle: Spot): string {
  const postcode = middle.postcode || (spots.find((spot) => spot.postcode)?.postcode ?? '');
  const isShared = spots.every((spot) => !spot.postcode || spot.postcode === postcode);
  return isShared ? postcode : postcode.replace(/ .*|(?<=^\d{4})\D+$/, '');
}

/** The spot that is halfway along the street's longer side. */
function middleOf(spots: Spot[]): Spot {
  const lats = Float64Array.from(spots.map(({ lat }) => lat)).sort();
  const lons = Float64Array.from(spots.map(({ lon }) => lon)).sort();
  const [half, last] = [spots.length >> 1, spots.length - 1];
  const runsNorth = lats[last] - lats[0] > lons[last] - lons[0];
  return spots.find(({ lat, lon }) => (runsNorth ? lat === lats[half] : lon === lons[half])) ?? spots[0];
}

function toRow(spots: Spot[]): PlaceRow {
  const { type, name, town } = spots[0];
  const middle = middleOf(spots);
  const postcode = streetPostcode(spots, middle);
  const detail = joined(
    [type === 'poi' ? middle.number : '', postcode && joined([postcode, town], ' ')],
    ', ',
  );
  return {
    type,
    name,
    town,
    detail,
    lat: middle.lat,
    lon: middle.lon,
    size: spots.length,
    doors: spots.map(doorAt),
  };
}

/** Stretches that lie apart are still one street if the post says so. */
function joinStretches(stretches: Spot[][]): Spot[][] {
  const streets = groupBy(stretches, (stretch) => {
    const [{ postcode, town }] = stretch;
    return postcode && town ? `${postcode} ${town}` : stretch;
  });
  return [...streets.values()].map((own) => (own.length > 1 ? withoutDoubles(own.flat()) : own[0]));
}

/** Makes streets, or named places, of spots that share a name. Where they disagree, the earlier one is right. */
export function mergeSpots(namesakes: Spot[], towns: Towns): PlaceRow[] {
  const stretches = [...neighbourhoods(namesakes)].flatMap((neighbours) => {
    const spots = withoutDoubles(neighbours);
    const inTown = spots.filter(({ town }) => town);
    for (const spot of spots) spot.town ||= nearest(inTown, spot, SAME_TOWN_M)?.town ?? towns.at(spot);
    return [...groupBy(spots, ({ town }) => town).values()];
  });
  const places =
    namesakes[0].type === 'poi' ? stretches.flat().map((spot) => [spot]) : joinStretches(stretches);
  return places.map(toRow);
}

import type { Point } from '@perron/domain/geo';
import { streetLine } from '../labels';
import { tidy, type Spot } from './source';

export type Tags = Partial<Record<string, string>>;

const among = (values: string) => {
  const known = new Set(values.split(' '));
  return (value = '') => known.has(value);
};

const isStreet = among(
  'trunk trunk_link primary primary_link secondary secondary_link tertiary tertiary_link unclassified road ' +
    'residential living_street service pedestrian track footway path steps corridor cycleway bridleway platform elevator',
);
const isUnbuilt = among('proposed construction abandoned razed');
const allows = among('yes designated permissive destination official');
const forbids = among('no private use_sidepath');

export function isWalkable({ highway, railway, foot, access, motorroad }: Tags): boolean {
  if (allows(foot) && highway) return !isUnbuilt(highway);
  return (isStreet(highway) || railway === 'platform') && !forbids(foot ?? access) && motorroad !== 'yes';
}

/** Stairs without a ramp, and whatever else is marked as impossible in a wheelchair. */
export const hasSteps = (tags: Tags) =>
  tags.wheelchair === 'no' ||
  (tags.highway === 'steps' && tags.wheelchair !== 'yes' && tags['ramp:wheelchair'] !== 'yes');

const isTown = among('city town village');
const isPartOfTown = among('hamlet suburb quarter neighbourhood square');
const isAirport = among('aerodrome terminal');
const isStreetFurniture = among(
  'bench vending_machine waste_basket recycling post_box telephone atm charging_station parking_entrance ' +
    'parking_space bicycle_parking shelter information memorial boundary_stone vacant no',
);
const PLACE_KEYS = [
  'amenity',
  'shop',
  'tourism',
  'leisure',
  'office',
  'historic',
  'healthcare',
  'craft',
  'building',
];

/** Somewhere people travel to. Stations come from the timetable instead. */
function isDestination(tags: Tags): boolean {
  if (tags.railway || tags.public_transport || tags.building === 'train_station') return false;
  if (isTown(tags.place) || isPartOfTown(tags.place) || isAirport(tags.aeroway) || tags.natural === 'beach')
    return true;
  return PLACE_KEYS.some((key) => tags[key] && !isStreetFurniture(tags[key]));
}

const streetOf = (tags: Tags) => tidy(tags['addr:street'] ?? tags['addr:place']);

export const lacksStreet = (tags: Tags) => tags['addr:housenumber'] !== undefined && !streetOf(tags);

/** The addresses, the named place and the named street that these tags stand for. `locate` is dear. */
export function spotsOf(tags: Tags, isWay: boolean, locate: () => Point | undefined): Spot[] {
  if (!tags.name && !tags['addr:housenumber']) return [];
  const point = locate();
  if (!point) return [];
  const [name, street] = [tidy(tags.name), streetOf(tags)];
  const numbers = street ? (tags['addr:housenumber'] ?? '').split(/[;,]/).map(tidy).filter(Boolean) : [];
  const postcode = tidy(tags['addr:postcode']);
  const town = isTown(tags.place) ? name : tidy(tags['addr:city']);
  const spot = (type: Spot['type'], name: string, number: string) => ({
    type,
    name,
    number,
    postcode,
    town,
    ...point,
  });

  const spots = numbers.map((number) => spot('address', street, number));
  if (name && isWay && isStreet(tags.highway) && !tags.public_transport)
    spots.push(spot('address', name, ''));
  else if (name && isDestination(tags)) spots.push(spot('poi', name, streetLine(street, numbers[0] ?? '')));
  return spots;
}

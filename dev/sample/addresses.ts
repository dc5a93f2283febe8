import type { Point } from '@perron/domain/geo';
import type { Database } from '@perron/server/db/database';
import { importPlaces } from '@perron/server/places/import/import-places';
import { placeCredits } from '@perron/server/places/tables';
import { offset } from '../feeds/offset';
import { OsmMap, type OsmTags } from '../feeds/osm-pbf';
import { withFiles } from '../feeds/with-files';
import { sampleStreets } from './streets';

const HOUSES = 30;

/** By address. */
const NAMED_PLACES: Record<string, OsmTags | undefined> = {
  'Marktstraat 15': { name: 'Stadhuis', amenity: 'townhall' },
  'Kerkstraat 8': { name: 'Bibliotheek', amenity: 'library' },
  'Singel 20': { name: 'Ziekenhuis De Singel', amenity: 'hospital' },
  'Parklaan 11': { name: 'Stadsmuseum', tourism: 'museum' },
  'Hoogstraat 24': { name: 'Theater De Wissel', amenity: 'theatre' },
};

/** Odd and even numbers face each other. */
function house(crossings: Point[], number: number): Point {
  const along = ((Math.ceil(number / 2) - 0.5) / (HOUSES / 2)) * (crossings.length - 1);
  const [from, to] = crossings.slice(Math.floor(along));
  const onStreet = {
    lat: from.lat + (to.lat - from.lat) * (along % 1),
    lon: from.lon + (to.lon - from.lon) * (along % 1),
  };
  const sideways =
    Math.atan2(to.lat - from.lat, to.lon - from.lon) + (number % 2 === 0 ? -1 : 1) * (Math.PI / 2);
  return offset(onStreet, 12 * Math.cos(sideways), 12 * Math.sin(sideways));
}

function sampleMap(): OsmMap {
  const map = new OsmMap();
  for (const { name, town, postcode, points } of sampleStreets()) {
    map.way(points, { highway: 'residential', name });
    for (let number = 1; number <= HOUSES; number++) {
      map.node(house(points, number), {
        'addr:street': name,
        'addr:housenumber': String(number),
        'addr:postcode': postcode,
        'addr:city': town,
        ...NAMED_PLACES[`${name} ${number}`],
      });
    }
  }
  return map;
}

/** Imports invented streets, addresses and places around the sample's stations, unless the database has places. */
export async function seedAddresses(db: Database): Promise<void> {
  if ((await db.$count(placeCredits)) > 0) return;
  await withFiles({ 'sample.osm.pbf': sampleMap().pbf() }, (paths) =>
    importPlaces(db, paths, { credit: { name: 'Sample addresses (invented)' } }),
  );
}

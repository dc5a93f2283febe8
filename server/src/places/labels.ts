import type { Place } from '@perron/domain/place';
import { doorPoint, type Door } from './door';
import type { PlaceRow } from './tables';

/** French and English put the number before the street. */
const NUMBER_FIRST =
  /^(les?|rue|ruelle|avenue|boulevard|chemin|route|place|impasse|allées?|quai|cours?|square|passage|cité|villa|voie|sentier|montée|promenade|esplanade|résidence|lotissement|hameau|lieu.dit) | (rue|street|road|avenue|lane|drive|way|close|court|place|square|terrace|crescent|gardens|st|rd|ave|blvd|dr|ln)$/i;

export const joined = (parts: string[], separator: string) => parts.filter(Boolean).join(separator);

export const streetLine = (street: string, number: string) =>
  joined(NUMBER_FIRST.test(street) ? [number, street] : [street, number], ' ');

/** A named place or a street as a whole or, given one of the street's doors, that address. */
export function describePlace(row: PlaceRow, door?: Door): Place {
  const { type, name, town } = row;
  const [number, postcode] = door ?? ['', ''];
  const { lat, lon } = door ? doorPoint(door) : row;
  const isHouse = type === 'address' && number !== '';
  const detail = isHouse ? postcode && joined([postcode, town], ' ') : row.detail;
  const label = joined([isHouse ? streetLine(name, number) : name, name === town ? '' : town], ', ');
  return { type, label, ...(detail && { detail }), lat, lon };
}

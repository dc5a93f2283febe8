import { z } from 'zod';
import { OpeningHours } from './opening-hours';
import { Station } from './station';

/** In the order that a station shows them. */
export const FacilityCategory = z.enum(
  ['toilets', 'lifts', 'bike_parking', 'ticket_machines', 'assistance_point'],
  'Choose toilets, lifts, bike parking, ticket machines or assistance point',
);
export type FacilityCategory = z.infer<typeof FacilityCategory>;

/** `description` and `location` may be empty. */
export const Facility = z
  .object({
    id: z.string(),
    stationId: z.string(),
    category: FacilityCategory,
    description: z.string(),
    location: z.string(),
  })
  .meta({ id: 'Facility' });
export type Facility = z.infer<typeof Facility>;

export const Shop = z
  .object({
    id: z.string(),
    stationId: z.string(),
    name: z.string(),
    /** In the editor's own words; may be empty. */
    category: z.string(),
    /** Empty when the hours are unknown. */
    openingHours: OpeningHours,
  })
  .meta({ id: 'Shop' });
export type Shop = z.infer<typeof Shop>;

export const StationPage = z.object({
  station: Station,
  facilities: z.array(Facility),
  shops: z.array(Shop),
});
export type StationPage = z.infer<typeof StationPage>;

/** The categories that have something, each with its facilities. */
export const facilitiesByCategory = <F extends Facility>(facilities: readonly F[]) =>
  FacilityCategory.options
    .map((category) => ({ category, facilities: facilities.filter((one) => one.category === category) }))
    .filter((group) => group.facilities.length > 0);

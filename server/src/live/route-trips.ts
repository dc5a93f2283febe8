import { holdsId } from '../gtfs/id-digests';
import { derived } from '../remembered';
import type { Timetable } from '../timetable/timetable';
import type { TripDescriptor } from './message';

const tripsByRoute = derived(({ routes, trips }: Timetable) => {
  const byId = new Map(routes.map(({ id }) => [id, [] as number[]]));
  trips.route.forEach((route, trip) => byId.get(routes[route].id)?.push(trip));
  return byId;
});

/** Empty for a route that is not kept. */
export const tripsOfRoute = (plan: Timetable, routeId: string) => tripsByRoute(plan).get(routeId) ?? [];

const routesById = derived(
  ({ routes }: Timetable) => new Map(routes.toReversed().map((route) => [route.id, route])),
);

export const findRoute = (plan: Timetable, routeId: string) => routesById(plan).get(routeId);

/** Whether the file has this trip or its route, and the import left it out, as it does other agencies' buses. */
export const isDropped = ({ dropped }: Timetable, { tripId, routeId }: TripDescriptor) =>
  Boolean(
    (tripId && holdsId(dropped.trips, tripId.trim())) || (routeId && holdsId(dropped.routes, routeId.trim())),
  );

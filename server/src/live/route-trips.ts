import { derived } from '../timetable/per-plan';
import type { Timetable } from '../timetable/timetable';

const tripsByRoute = derived(({ routes, trips }: Timetable) => {
  const byId = new Map(routes.map(({ id }) => [id, [] as number[]]));
  trips.route.forEach((route, trip) => byId.get(routes[route].id)?.push(trip));
  return byId;
});

/** Empty for a route that is not kept. */
export const tripsOfRoute = (plan: Timetable, routeId: string) => tripsByRoute(plan).get(routeId) ?? [];

const routesById = derived(({ routes }: Timetable) => new Map(routes.map((route) => [route.id, route])));

export const findRoute = (plan: Timetable, routeId: string) => routesById(plan).get(routeId);

import { degreeM, type Point } from '@perron/domain/geo';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { surroundings, type Query } from './keys';
import { places, type PlaceRow } from './tables';

/** For each query. A place counts again in each wider surrounding, which still leaves eight different ones. */
const WANTED = 40;
/** Bounds the work when a surrounding holds very many. */
const MOST_COMPARED = 600;

/** PostgreSQL goes on to a wider surrounding only while it has too few. */
function nearestIds(query: Query, centre?: Point) {
  const { lat, lon } = centre ?? { lat: 0, lon: 0 };
  const { north, east } = degreeM(lat);
  // The index skips ahead between separate conditions far better than within one tsquery. As subqueries they
  // are hidden from the planner, which would read the whole table for common words that never come together.
  const conditions = query.map((keys) => sql` and keys @@ (select ${keys}::tsquery)`);
  return sql`(
    select id
    from unnest(${sql.param(surroundings(centre))}::tsquery[]) surrounding, lateral (
      select id
      from (
        select id, lat, lon from ${places}
        where keys @@ coalesce(surrounding, ${query[0]}) ${sql.join(conditions)}
        limit ${MOST_COMPARED}
      ) found
      order by point(lat, lon * ${east / north}) <-> point(${lat}, ${(lon * east) / north})
      limit ${WANTED}
    ) nearest
    limit ${WANTED})`;
}

/** The nearest places for each query. */
export async function findCandidates(
  db: Database,
  queries: Query[],
  centre: Point | undefined,
  withDoors: boolean,
): Promise<PlaceRow[]> {
  if (queries.length === 0) return [];
  const different = [...new Map(queries.map((query) => [query.join(), query])).values()];
  const ids = sql.join(
    different.map((query) => nearestIds(query, centre)),
    sql` union `,
  );
  const { rows } = await db.execute<PlaceRow>(sql`
    select type, name, town, detail, lat, lon, size, ${withDoors ? places.doors : sql`'[]'::json`} as doors
    from ${places}
    where id = any(array(${ids}))`);
  return rows;
}

import { degreeM, type Point } from '@perron/domain/geo';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { surroundings } from './keys';
import { places, type PlaceRow } from './tables';

/** For each query. A place counts again in each wider surrounding, which still leaves eight different ones. */
const WANTED = 40;
/** Bounds the work when a surrounding holds very many. */
const MOST_COMPARED = 600;

/** The nearest places for each query. PostgreSQL goes on to a wider surrounding only while it has too few. */
export async function findCandidates(
  db: Database,
  queries: string[],
  centre: Point | undefined,
  withDoors: boolean,
): Promise<PlaceRow[]> {
  if (queries.length === 0) return [];
  const { lat, lon } = centre ?? { lat: 0, lon: 0 };
  const { north, east } = degreeM(lat);
  const { rows } = await db.execute<PlaceRow>(sql`
    select type, name, town, detail, lat, lon, size, ${withDoors ? places.doors : sql`'[]'::json`} as doors
    from ${places}
    where id = any(array(
      select id
      from unnest(${sql.param([...new Set(queries)])}::tsquery[]) query, lateral (
        select id
        from unnest(${sql.param(surroundings(centre))}::tsquery[]) surrounding, lateral (
          select id
          from (
            select id, lat, lon from ${places}
            where keys @@ coalesce(query && surrounding, query)
            limit ${MOST_COMPARED}
          ) found
          order by point(lat, lon * ${east / north}) <-> point(${lat}, ${(lon * east) / north})
          limit ${WANTED}
        ) in_one_surrounding
        limit ${WANTED}
      ) for_one_query
    ))`);
  return rows;
}

import { JourneyQuery } from '@perron/domain/journey-query';
import { LIMITS } from '@perron/domain/limits';
import { isSamePlace } from '@perron/domain/place';
import { toMs } from '@perron/domain/time';
import { Instant } from '@perron/domain/values';
import { z } from 'zod';
import type { StationDirectory } from '../stations/station-directory';
import { defineStore, readableItems } from '../storage/store';
import { searchOf, type Search } from './search';

const schema = z.object({ query: JourneyQuery, usedAt: Instant });
export type RecentSearch = z.infer<typeof schema>;

export const recentSearches = defineStore({
  name: 'recent-searches',
  version: 1,
  schema: readableItems(schema),
  initial: [],
});

const isSameRoute = (a: JourneyQuery, b: JourneyQuery) =>
  isSamePlace(a.from, b.from) && isSamePlace(a.to, b.to);

/** Of searches listed newest first: each route once, up to the limit. */
export const newestRoutes = (searches: RecentSearch[]) =>
  searches
    .filter(({ query }, index) => searches.findIndex((other) => isSameRoute(other.query, query)) === index)
    .slice(0, LIMITS.recentSearches);

/** A search keeps its time while that is still ahead, and after that means "now". */
export const searchAgain = ({ query }: RecentSearch, stations: StationDirectory, nowMs: number): Search =>
  toMs(query.dateTime) > nowMs
    ? searchOf(query, stations)
    : { from: query.from, to: query.to, mode: 'depart' };

export const recentPlaces = (searches: RecentSearch[]) =>
  searches
    .flatMap(({ query }) => [query.to, query.from])
    .filter((place, index, all) => all.findIndex((other) => isSamePlace(other, place)) === index);

import { z } from 'zod';
import { LIMITS } from './limits';
import { isSamePlace, Place } from './place';
import { DAY_MS, toMs } from './time';
import { Id, Instant } from './values';

export const SearchOptions = z
  .object({
    via: Id.optional(),
    minTransferMin: z.int().min(0).max(120).optional(),
    maxTransfers: z.int().min(0).max(LIMITS.transfers).optional(),
    /** In km/h. */
    walkSpeed: z.number().min(1).max(10).optional(),
    stepFree: z.boolean().optional(),
    bike: z.boolean().optional(),
  })
  .meta({ id: 'SearchOptions' });
export type SearchOptions = z.infer<typeof SearchOptions>;

export const JourneyQuery = z
  .object({
    from: Place,
    to: Place,
    dateTime: Instant,
    mode: z.enum(['depart', 'arrive']),
    options: SearchOptions.optional(),
  })
  .meta({ id: 'JourneyQuery' });
export type JourneyQuery = z.infer<typeof JourneyQuery>;

export const PageRequest = JourneyQuery.extend({ cursor: z.string().max(500).optional() });
export type PageRequest = z.infer<typeof PageRequest>;

export function isPlannable(dateTime: string, nowMs: number): boolean {
  const daysAhead = (toMs(dateTime) - nowMs) / DAY_MS;
  return daysAhead >= -LIMITS.planDaysBack && daysAhead <= LIMITS.planDaysAhead;
}

/** Why a well-formed query cannot be planned. The app asks before sending, and the server on receiving. */
export function queryFault(
  query: JourneyQuery,
  nowMs: number,
): 'same_place' | 'date_out_of_range' | undefined {
  if (isSamePlace(query.from, query.to)) return 'same_place';
  if (!isPlannable(query.dateTime, nowMs)) return 'date_out_of_range';
  return undefined;
}

import { z } from 'zod';
import { Disruption } from './disruption';
import { Journey } from './journey';
import { JourneyQuery, SearchOptions } from './journey-query';
import { LIMITS } from './limits';
import { LiveState } from './network';
import { Day } from './values';

export const PlanNotice = z
  .discriminatedUnion('code', [
    z.object({
      code: z.literal('no_service'),
      /** The search options without which there would be a journey. */
      blockedBy: z.array(SearchOptions.keyof()).optional(),
    }),
    z.object({ code: z.literal('timetable_ends'), date: Day }),
    z.object({
      code: z.literal('walk_too_far'),
      end: z.enum(['from', 'to']),
      stationId: z.string(),
      stationName: z.string(),
      distanceM: z.int(),
    }),
  ])
  .meta({ id: 'PlanNotice' });
export type PlanNotice = z.infer<typeof PlanNotice>;

export const RefreshRequest = z.object({ journeys: z.array(Journey).max(LIMITS.journeysPerRefresh) });

export const RefreshedJourneys = z.object({
  journeys: z.array(Journey),
  disruptions: z.array(Disruption),
  live: LiveState,
});
export type RefreshedJourneys = z.infer<typeof RefreshedJourneys>;

export const JourneyPage = RefreshedJourneys.extend({
  earlier: z.string().optional(),
  later: z.string().optional(),
  notices: z.array(PlanNotice),
});
export type JourneyPage = z.infer<typeof JourneyPage>;

/** A journey with the query that found it, whose options hold for its replacements too. */
export const PlannedJourney = z.object({ query: JourneyQuery, journey: Journey });
export type PlannedJourney = z.infer<typeof PlannedJourney>;

export const PlanB = z.object({
  /** After a cancellation or a missed change: the rides already taken, then the best way on. */
  replacement: Journey.optional(),
  /** For each tight change, by its index in `changes`: the way on from that station if it is missed. */
  fallbacks: z.array(z.object({ changeIndex: z.int(), journey: Journey })),
  /** True when no later journey gets there before the next morning. */
  lastOfDay: z.boolean(),
});
export type PlanB = z.infer<typeof PlanB>;

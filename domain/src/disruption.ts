import { z } from 'zod';
import { LiveState } from './network';
import { Instant } from './values';

const Period = z.object({ start: Instant, end: Instant.optional() });
export type Period = z.infer<typeof Period>;

export const Disruption = z
  .object({
    id: z.string(),
    kind: z.enum(['disruption', 'planned_work']),
    title: z.string(),
    /** The affected line or stations, in words. */
    route: z.string(),
    cause: z.string(),
    advice: z.string(),
    alternativeTransport: z.string().optional(),
    /** Empty for a general notice. */
    affectedStationIds: z.array(z.string()),
    mayNotRun: z.boolean().optional(),
    /** Of the period under way, else of the next one. */
    start: Instant,
    end: Instant.optional(),
    /** All that have not ended, in order; left out when there is only one. */
    periods: z.array(Period).optional(),
    updatedAt: Instant,
  })
  .meta({ id: 'Disruption' });
export type Disruption = z.infer<typeof Disruption>;

export const DisruptionList = z.object({
  disruptions: z.array(Disruption),
  updatedAt: Instant,
  live: LiveState,
});
export type DisruptionList = z.infer<typeof DisruptionList>;

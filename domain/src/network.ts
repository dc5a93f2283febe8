import { z } from 'zod';
import { Bounds } from './geo';
import { Day, Instant } from './values';

export const LiveState = z
  .object({ state: z.enum(['live', 'stale', 'none']), updatedAt: Instant.optional() })
  .meta({ id: 'LiveState' });
export type LiveState = z.infer<typeof LiveState>;

export const Credit = z.object({
  subject: z.enum(['timetable', 'places']),
  name: z.string(),
  url: z.string().optional(),
  licence: z.string().optional(),
});
export type Credit = z.infer<typeof Credit>;

export const Network = z
  .object({
    name: z.string(),
    timeZone: z.string(),
    bounds: Bounds,
    validFrom: Day,
    validUntil: Day,
    /** The same on every server that has loaded the same files. */
    timetableVersion: z.string().optional(),
    now: Instant,
    live: LiveState,
    /** What the operator has set up. The app promises nothing that is off. */
    features: z.object({ mail: z.boolean(), sms: z.boolean(), push: z.boolean(), addresses: z.boolean() }),
    credits: z.array(Credit),
  })
  .meta({ id: 'Network' });
export type Network = z.infer<typeof Network>;

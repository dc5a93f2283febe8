import { z } from 'zod';

/** ISO 8601, with or without seconds. */
export const Instant = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    'Expected an instant such as 2027-03-01T08:15:00Z',
  )
  .meta({ id: 'Instant' });

/** A calendar day, `YYYY-MM-DD`. */
export const Day = z.iso.date();

/** 0 is Sunday. */
export const Weekday = z.int().min(0).max(6);

/** Text that PostgreSQL can store: it refuses NUL and half a surrogate pair. */
export const Text = z
  .string()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Contains an invalid character');

export const Id = Text.min(1).max(500);

/** Most feeds say nothing about access, and unknown must never pass for yes. */
export const Availability = z.enum(['yes', 'no', 'unknown']);
export type Availability = z.infer<typeof Availability>;

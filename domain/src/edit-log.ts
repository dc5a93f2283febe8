import { z } from 'zod';
import { Instant } from './values';

/** What an edit does to one record, in words. */
export const EditSummary = z.object({
  action: z.enum(['added', 'changed', 'removed', 'answered']),
  subject: z.enum(['facility', 'shop', 'step_free', 'disruption', 'feedback']),
  label: z.string(),
  /** Its station, or a disruption's route. */
  place: z.string(),
  fields: z.array(z.object({ name: z.string(), before: z.string(), after: z.string() })),
});
export type EditSummary = z.infer<typeof EditSummary>;

export const LoggedEdit = EditSummary.extend({
  id: z.int(),
  recordId: z.uuid(),
  at: Instant,
  editor: z.string(),
  /** Set when it was one of many. */
  via: z.enum(['import', 'move']).optional(),
}).meta({ id: 'LoggedEdit' });
export type LoggedEdit = z.infer<typeof LoggedEdit>;

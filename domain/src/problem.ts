import { z } from 'zod';

/** Every refusal's stable code, which the app translates, and its HTTP status. */
export const PROBLEM_STATUS = {
  malformed_request: 400,
  signed_out: 401,
  wrong_code: 401,
  not_an_editor: 403,
  not_found: 404,
  saved_trip_limit: 409,
  edit_conflict: 409,
  deleted: 410,
  too_large: 413,
  invalid: 422,
  same_place: 422,
  date_out_of_range: 422,
  unknown_station: 422,
  invalid_cursor: 422,
  address_refused: 422,
  sign_in_method_off: 422,
  too_many_requests: 429,
  too_many_codes: 429,
  too_much_feedback: 429,
  internal: 500,
  not_ready: 503,
  busy: 503,
  unavailable: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUS;

/** RFC 9457. */
export const Problem = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_STATUS) as ProblemCode[]),
    detail: z.string(),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Problem' });
export type Problem = z.infer<typeof Problem>;

import type { Problem, ProblemCode } from '@perron/domain/problem';

/** Thrown by a handler to answer with a problem document. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly more: { retryAfterSeconds?: number; errors?: Problem['errors'] } = {},
  ) {
    super(detail);
  }
}

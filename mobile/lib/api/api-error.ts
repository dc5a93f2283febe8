import type { ProblemCode } from '@perron/domain/problem';

type FailureCode = ProblemCode | 'timeout' | 'unreachable' | 'bad_answer';

/** Holds nothing of the request, since the query cache writes errors to storage. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: FailureCode,
    /** Set only when the server, or a proxy before it, refused. */
    readonly status?: number,
    readonly retryAfterSeconds?: number,
  ) {
    super(code);
  }

  /** Whether the same request may succeed later. */
  get temporary(): boolean {
    return this.status === undefined || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export const failureCode = (error: unknown) => (error instanceof ApiError ? error.code : undefined);

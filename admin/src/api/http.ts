import { Problem } from '@perron/domain/problem';
import { installId, session } from './session';

const UNREACHABLE = 'The server cannot be reached. Check your connection and try again.';

/** Its message is a sentence for the editor. Without a problem document, the server was not reached. */
export class ApiError extends Error {
  constructor(readonly problem?: Problem) {
    super(problem?.detail ?? UNREACHABLE);
  }
}

export const codeOf = (error: unknown) => (error instanceof ApiError ? error.problem?.code : undefined);

export interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, unknown>;
  /** Sent as JSON, unless it is a file. */
  body?: object;
}

export async function send(path: string, { method = 'GET', query = {}, body }: Call = {}): Promise<Response> {
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) => (value == null ? [] : [[name, String(value)]])),
  );
  const headers = new Headers({ 'X-Install-Id': installId() });
  if (session.token()) headers.set('Authorization', `Bearer ${session.token()}`);
  if (body) headers.set('Content-Type', body instanceof Blob ? 'text/csv' : 'application/json');

  const response = await fetch(`/v1/${path}?${search}`, {
    method,
    headers,
    body: body instanceof Blob ? body : JSON.stringify(body),
  }).catch(() => undefined);
  if (response?.ok) return response;
  throw new ApiError(Problem.safeParse(await response?.json().catch(() => undefined)).data);
}

export async function ask<Answer>(path: string, call?: Call): Promise<Answer> {
  const response = await send(path, call);
  return response.headers.has('Content-Type') ? response.json() : (undefined as Answer);
}

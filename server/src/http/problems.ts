import { STATUS_CODES } from 'node:http';
import { PROBLEM_STATUS, type Problem } from '@perron/domain/problem';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isOutage } from '../db/outage';
import { NoTimetableError } from '../live/snapshots';
import { Refusal } from './refusal';

function asRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof NoTimetableError) return new Refusal('not_ready', 'No timetable is loaded yet.');

  // Express and its body parser mark the client's faults with a status.
  const { status = 500 } = Object(error) as { status?: number };
  if (status === 404 || error instanceof URIError)
    return new Refusal('not_found', 'Nothing is served at this address.');
  if (status < 500) return new Refusal('malformed_request', 'The body cannot be read as JSON.');

  log.error({ err: error }, 'A request failed');
  return isOutage(error)
    ? new Refusal('unavailable', 'The database cannot be reached.')
    : new Refusal('internal', 'The server failed to answer.');
}

export function problemOf({ code, message, more }: Refusal): Problem {
  const status = PROBLEM_STATUS[code];
  return { title: STATUS_CODES[status] ?? code, status, code, detail: message, errors: more.errors };
}

export const answerWithProblem =
  (log: Logger): ErrorRequestHandler =>
  (error, _request, response, _next) => {
    const refusal = asRefusal(error, log);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const problem = problemOf(refusal);
    if (problem.status === 429 || problem.status === 503) {
      response.set('Retry-After', String(Math.ceil(refusal.more.retryAfterSeconds ?? 5)));
    }
    response.status(problem.status).type('application/problem+json').json(problem);
  };

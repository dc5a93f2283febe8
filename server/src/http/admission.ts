import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { problemOf } from './problems';
import { Refusal } from './refusal';

/** A burst this small is always served, however long one slow request has held it up. */
const ALWAYS_QUEUED = 100;
const MOST_QUEUED = 1000;
const LONGEST_WAIT_MS = 200;
const REFUSALS_PER_START = 6;
/** Keeps a turn short. Under ALWAYS_QUEUED, so that each start still finds a request waiting. */
const MOST_EXTRA_STARTS = 20;
const NEVER_QUEUED = ['/healthz', '/readyz'];

const BUSY = JSON.stringify(
  problemOf(new Refusal('busy', 'The server has more requests than it can answer.')),
);
const BUSY_HEADERS = {
  'Content-Type': 'application/problem+json',
  'Content-Length': BUSY.length,
  'Retry-After': '2',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': 'Retry-After',
};

/**
 * Starts one request per turn of the event loop. The rest then wait here, where their wait can be seen,
 * and not in the kernel; once it grows too long, the newest are refused before any work is spent on them.
 */
export function withAdmission(handler: RequestListener, onRefusal: () => void): RequestListener {
  const waiting: { request: IncomingMessage; response: ServerResponse; sinceMs: number }[] = [];
  let refusedThisTurn = 0;

  function startNext() {
    const [{ request, response }] = waiting.splice(0, 1);
    if (!request.socket.destroyed) handler(request, response);
  }

  function refuseSurplus() {
    const room = performance.now() - waiting[0].sinceMs > LONGEST_WAIT_MS ? ALWAYS_QUEUED : MOST_QUEUED;
    for (const { response } of waiting.splice(room)) {
      refusedThisTurn++;
      onRefusal();
      response.writeHead(503, BUSY_HEADERS).end(BUSY);
    }
  }

  function takeTurn() {
    refuseSurplus();
    // Refusing takes time too, and must not crowd out the work.
    const extra = Math.min(
      MOST_EXTRA_STARTS,
      waiting.length - 2,
      Math.floor(refusedThisTurn / REFUSALS_PER_START),
    );
    refusedThisTurn = 0;
    for (let count = 0; count < extra; count++) setImmediate(startNext);
    if (waiting.length > 1) setImmediate(takeTurn);
    startNext();
  }

  return (request, response) => {
    if (NEVER_QUEUED.includes(request.url ?? '')) {
      handler(request, response);
    } else if (waiting.push({ request, response, sinceMs: performance.now() }) === 1) {
      setImmediate(takeTurn);
    } else {
      refuseSurplus();
    }
  };
}

import type { RequestHandler } from 'express';
import { Histogram } from 'prom-client';
import type { Context } from '../feature';

/** Only the route's pattern is recorded: the address itself holds stations, positions and typed text. */
export function requestMetrics({ metrics, log }: Context): RequestHandler {
  const latency = new Histogram({
    name: 'perron_request_seconds',
    help: 'How long requests took to answer',
    labelNames: ['route', 'status'],
    buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5],
    registers: [metrics],
  });
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const pattern = (request.route as { path: string } | undefined)?.path;
      const labels = {
        route: pattern ? `${request.method} ${pattern}` : 'other',
        status: response.statusCode,
      };
      latency.observe(labels, (performance.now() - startMs) / 1000);
      log.debug(labels, 'Answered');
    });
    next();
  };
}

import express from 'express';
import { collectDefaultMetrics } from 'prom-client';
import type { Context } from './feature';
import { listen, type Listener } from './http/listen';

/** Metrics have a port of their own, so that no proxy rule is needed to keep them from the public. */
export async function serveMetrics({ settings, metrics }: Context): Promise<Listener | undefined> {
  if (settings.METRICS_PORT === undefined) return undefined;
  collectDefaultMetrics({ register: metrics });
  const app = express().get('/metrics', async (_request, response) => {
    response.type(metrics.contentType).send(await metrics.metrics());
  });
  return listen(app, settings.METRICS_PORT, settings.METRICS_HOST);
}

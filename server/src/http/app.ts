import type { RequestListener } from 'node:http';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { Counter } from 'prom-client';
import type { Context } from '../feature';
import { PANEL_FOLDER } from '../folders';
import { publicPages } from '../pages/pages';
import { withAdmission } from './admission';
import type { Endpoint } from './endpoint';
import { messageClassesFor, type MessageClasses } from './message-classes';
import { openApiDocument } from './openapi';
import { answerWithProblem } from './problems';
import { Refusal } from './refusal';
import { requestLimit } from './request-limit';
import { requestMetrics } from './request-metrics';

export interface App {
  handler: RequestListener;
  messageClasses: MessageClasses;
}

export function createApp(context: Context, endpoints: Endpoint[]): App {
  const { settings, log, snapshots, metrics } = context;
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);
  // Hashing live answers costs time and saves nothing; the station list sets its own tag.
  app.set('etag', false);
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));

  app.get('/healthz', (_request, response) => response.json({ status: 'alive' }));
  app.get('/readyz', (_request, response) => {
    snapshots.current();
    response.json({ status: 'ready' });
  });

  app.use(requestMetrics(context));
  // Any origin may call: sessions travel as bearer tokens, never as cookies.
  app.use(cors({ exposedHeaders: ['ETag', 'Retry-After'], maxAge: 7200 }));
  app.use(requestLimit(settings.REQUESTS_PER_MINUTE));

  for (const { method, path, handle } of endpoints) app[method](path, handle);

  app.use(compression());
  let document: object | undefined;
  app.get('/v1/openapi.json', (_request, response) =>
    response.json((document ??= openApiDocument(endpoints))),
  );
  app.use(publicPages(context));
  app.use('/admin', express.static(PANEL_FOLDER));

  app.use(() => {
    throw new Refusal('not_found', 'Nothing is served at this address.');
  });
  app.use(answerWithProblem(log));

  const shed = new Counter({
    name: 'perron_requests_shed_total',
    help: 'Requests refused because the server was overloaded',
    registers: [metrics],
  });
  return { handler: withAdmission(app, () => shed.inc()), messageClasses: messageClassesFor(app) };
}

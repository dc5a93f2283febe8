import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from '../feature';
import { PANEL_FOLDER } from '../folders';
import type { Endpoint } from './endpoint';
import { openApiDocument } from './openapi';
import { answerWithProblem } from './problems';
import { Refusal } from './refusal';
import { requestLimit } from './request-limit';

export function createApp({ settings, log, snapshots }: Context, endpoints: Endpoint[]): Express {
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

  // Any origin may call: sessions travel as bearer tokens, never as cookies.
  app.use(cors({ exposedHeaders: ['ETag', 'Retry-After'], maxAge: 7200 }));
  app.use(requestLimit(settings.REQUESTS_PER_MINUTE));
  app.use(compression());

  for (const { method, path, handle } of endpoints) app[method](path, handle);
  let document: object | undefined;
  app.get('/v1/openapi.json', (_request, response) =>
    response.json((document ??= openApiDocument(endpoints))),
  );
  app.use('/admin', express.static(PANEL_FOLDER));

  app.use(() => {
    throw new Refusal('not_found', 'Nothing is served at this address.');
  });
  app.use(answerWithProblem(log));
  return app;
}

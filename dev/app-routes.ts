import type { Push } from '@perron/server/alerts/push-sender';
import type { Context } from '@perron/server/feature';
import cors from 'cors';
import { Router } from 'express';
import type { PushStream } from './stand-ins/push-stream';
import { tileRoute } from './tiles/tile-route';

/** What the dev app's stand-ins call, under /dev. */
export function appRoutes(pushes: PushStream, context: () => Context): Router {
  return Router()
    .use(['/pushes', '/tiles'], cors({ exposedHeaders: ['ETag'] }))
    .get(
      '/tiles/:scheme/:z/:x/:y',
      tileRoute(() => context().snapshots.current().plan),
    )
    .get('/pushes', (_request, response) => {
      response.writeHead(200, { 'Content-Type': 'text/event-stream' }).write('retry: 500\n\n');
      const send = (push: Push) => response.write(`data: ${JSON.stringify(push)}\n\n`);
      pushes.on('push', send);
      response.on('close', () => pushes.off('push', send));
    });
}

import type { Push } from '@perron/server/alerts/push-sender';
import type { Context } from '@perron/server/feature';
import { Router } from 'express';
import type { PushStream } from './stand-ins/push-stream';

/** What the dev app's stand-ins call, under /dev. */
export function appRoutes(pushes: PushStream, _context: () => Context): Router {
  const routes = Router();
  routes.get('/pushes', (_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/event-stream', 'Access-Control-Allow-Origin': '*' });
    response.write('retry: 500\n\n');
    const send = (push: Push) => response.write(`data: ${JSON.stringify(push)}\n\n`);
    pushes.on('push', send);
    response.on('close', () => pushes.off('push', send));
  });
  return routes;
}

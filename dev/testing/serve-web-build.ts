import { listen } from '@perron/server/http/listen';
import express from 'express';

/** Serves an exported web app as a static host would: any path that is no file gets the app. */
export async function serveWebBuild(folder: string) {
  const host = express()
    .use(express.static(folder))
    .use((_request, response) => response.sendFile('index.html', { root: folder }));
  const listener = await listen(host, 0, '127.0.0.1');
  return { url: `http://127.0.0.1:${listener.port}`, close: () => listener.close() };
}

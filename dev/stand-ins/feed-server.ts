import type { Clock } from '@perron/domain/time';
import { listen } from '@perron/server/http/listen';
import express from 'express';
import { liveMessage, type LiveEntity } from '../feeds/live-message';

/** Stands in for the railway's feed provider, in real GTFS and GTFS-Realtime. Assign to change what it serves. */
export async function startFeedServer(clock: Clock, timetable: Uint8Array) {
  const app = express();
  const { port, close } = await listen(app, 0, '127.0.0.1');
  const feed = {
    timetableUrl: `http://127.0.0.1:${port}/gtfs.zip`,
    liveUrl: `http://127.0.0.1:${port}/live.pb`,
    timetable,
    live: (): LiveEntity[] => [],
    /** While true, every request is refused. */
    cut: false,
    livePolls: 0,
    close,
  };
  app.use((request, response, next) => {
    if (request.path === '/live.pb') feed.livePolls++;
    if (feed.cut) response.sendStatus(503);
    else next();
  });
  app.get('/gtfs.zip', (_request, response) => response.send(Buffer.from(feed.timetable)));
  app.get('/live.pb', (_request, response) => response.end(liveMessage(feed.live(), clock.now())));
  return feed;
}

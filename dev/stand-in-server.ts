import { createServer } from '@perron/server/create-server';
import { createLog } from '@perron/server/log';
import type { Services } from '@perron/server/services';
import { readSettings } from '@perron/server/settings';
import type { SettableClock } from './stand-ins/clock';
import { startFeedServer } from './stand-ins/feed-server';
import { Inbox } from './stand-ins/inbox';
import { PushStream } from './stand-ins/push-stream';

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

export const startStandIns = async (clock: SettableClock, timetable: Uint8Array) => ({
  clock,
  feed: await startFeedServer(clock, timetable),
  inbox: new Inbox(),
  pushes: new PushStream(),
});

/** The real server, with the stand-ins handed in. */
export function createStandInServer(
  { clock, feed, inbox, pushes }: StandIns,
  environment: Record<string, string | undefined>,
  overrides: Partial<Services> = {},
) {
  const settings = readSettings({
    GTFS_URL: feed.timetableUrl,
    GTFS_RT_URLS: environment.GTFS_URL ? undefined : feed.liveUrl,
    SMS_PREFIXES: '+316',
    ...environment,
  });
  const log = createLog(settings.LOG_LEVEL);
  return createServer({ settings, clock, log, mail: inbox.mail, sms: inbox.sms, push: pushes, ...overrides });
}

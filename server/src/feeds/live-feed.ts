import type { Context, Feature } from '../feature';
import { liveMetrics } from './live-metrics';
import { LivePoller } from './live-poller';
import type { ProviderLock } from './provider-lock';

/** The other processes look this often, so that a traveller gets the same times from each of them. */
const FOLLOW_SECONDS = 2;

export function liveFeed(context: Context, lock: ProviderLock): Feature {
  const { settings, schedule } = context;
  const { countFailedPoll } = liveMetrics(context);
  const pollers = settings.GTFS_RT_URLS.map(
    (_address, index) => new LivePoller(context, lock, index, () => countFailedPoll(index)),
  );
  return {
    async start() {
      // Before the server listens, so that no answer after a restart has forgotten a cancellation.
      await Promise.all(pollers.map((poller) => poller.load()));
      pollers.forEach((poller, index) => {
        const seconds = settings.GTFS_RT_POLL_SECONDS.at(index) ?? settings.GTFS_RT_POLL_SECONDS[0];
        schedule.every(seconds, 'live-poll', (stopping) => poller.poll(stopping));
        schedule.every(FOLLOW_SECONDS, 'live-follow', () => poller.follow());
      });
    },
    async stop() {
      await Promise.all(pollers.map((poller) => poller.flush()));
    },
  };
}

import { toMs, type Moment } from '@perron/domain/time';
import type { Snapshot } from '@perron/server/live/snapshot';
import { Snapshots } from '@perron/server/live/snapshots';
import type { Timetable } from '@perron/server/timetable/timetable';
import { liveMessage, type LiveEntity } from '../feeds/live-message';
import { at } from './test-day';

/** What the server knows at `now` when its one live source sent these entities at `sentAt`. */
export function snapshotOf(
  plan: Timetable,
  entities: LiveEntity[] = [],
  now: Moment = at('07:00'),
  sentAt: Moment = now,
): Snapshot {
  const snapshots = new Snapshots({ now: () => toMs(now) }, { sources: ['live.pb'], staleSeconds: 300 });
  snapshots.setPlan(plan);
  snapshots.receive(0, liveMessage(entities, sentAt));
  return snapshots.current();
}

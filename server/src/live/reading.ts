import type { Timetable } from '../timetable/timetable';
import { readAlert, type FeedAlert } from './feed-alert';
import { entitiesOf, timestampOf } from './message';
import { readTripUpdates, type RunNews } from './trip-updates';

/** A GTFS-Realtime message, with what another process needs to read it alike. Times are seconds since 1970. */
export interface LiveMessage {
  bytes: Uint8Array;
  receivedAt: number;
  /** By id, when each alert of the message before was first seen. */
  alertsSince: Record<string, number>;
}

/** All that one source says. */
export interface Reading extends RunNews {
  message: LiveMessage;
  timestamp: number;
  alerts: FeedAlert[];
}

/** Without a plan, the message is still checked from end to end. */
export function readMessage(message: LiveMessage, plan: Timetable | undefined): Reading {
  const { bytes, receivedAt, alertsSince } = message;
  const timestamp = timestampOf(bytes) ?? receivedAt;
  const firstSeen = (id: string) => alertsSince[id] ?? Math.min(timestamp, receivedAt);
  const alerts: FeedAlert[] = [];
  function* tripUpdates() {
    for (const { id, isDeleted, alert, tripUpdate } of entitiesOf(bytes)) {
      if (isDeleted) continue;
      if (alert) alerts.push(readAlert(id, alert, firstSeen));
      if (tripUpdate) yield tripUpdate;
    }
  }
  const news = plan
    ? readTripUpdates(plan, tripUpdates(), timestamp)
    : { runs: [], updates: Array.from(tripUpdates(), Boolean).length, matchedShare: 1 };
  return { ...news, message, timestamp, alerts };
}

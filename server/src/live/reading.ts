import type { Timetable } from '../timetable/timetable';
import { readAlert, type FeedAlert } from './feed-alert';
import { entitiesOf, timestampOf } from './message';
import { runKey, type LiveRun } from './snapshot';
import { readTripUpdates, type RunNews } from './trip-updates';

/** A GTFS-Realtime message, with what another process needs to read it alike. Times are seconds since 1970. */
export interface LiveMessage {
  bytes: Uint8Array;
  receivedAt: number;
  /** By id, when each alert of the message before was first seen. */
  alertsSince: Record<string, number>;
  /** The source's last message that matched the timetable, for as long as this one is not known to. */
  lastMatching?: Uint8Array;
}

/** All that one source says. */
export interface Reading extends RunNews {
  message: LiveMessage;
  timestamp: number;
  alerts: FeedAlert[];
}

export const matchesTimetable = ({ matchedShare }: RunNews) => matchedShare >= 0.5;

/** A message about another timetable withdraws nothing, so the runs that it leaves out stay as last known. */
function withFormerRuns(runs: LiveRun[], { lastMatching }: LiveMessage, plan: Timetable): LiveRun[] {
  const sentAt = lastMatching && timestampOf(lastMatching);
  if (!sentAt) return runs;
  const former = readMessage({ bytes: lastMatching, receivedAt: sentAt, alertsSince: {} }, plan);
  const named = new Set(runs.map(({ trip, day }) => runKey(trip, day)));
  return [...runs, ...former.runs.filter(({ trip, day, extra }) => extra || !named.has(runKey(trip, day)))];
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
  const reading = { ...news, message, timestamp, alerts };
  if (!plan) return reading;
  return matchesTimetable(news)
    ? { ...reading, message: { ...message, lastMatching: undefined } }
    : { ...reading, runs: withFormerRuns(news.runs, message, plan) };
}

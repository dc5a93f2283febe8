import { isDeepStrictEqual } from 'node:util';
import type { Disruption } from '@perron/domain/disruption';
import { toMs } from '@perron/domain/time';
import type { FeedAlert } from '../live/feed-alert';
import type { Snapshot } from '../live/snapshot';
import { remembered } from '../remembered';
import { describeNotice, isShown, noticesOf } from './notices';
import { inLanguage } from './wording';

/** Some feeds send an alert once for each language, under one id. A reader needs only the copy in theirs. */
function foreignCopies(alerts: FeedAlert[], languages: string[]): Set<FeedAlert | undefined> {
  const rank = ({ title }: FeedAlert) => {
    const best = languages.findIndex((tag) => inLanguage(title, tag));
    return best < 0 ? Infinity : best;
  };
  const isBetterCopy = (copy: FeedAlert, alert: FeedAlert) =>
    copy !== alert &&
    rank(copy) < rank(alert) &&
    !alert.title.some(({ language }) => inLanguage(copy.title, language)) &&
    isDeepStrictEqual([copy.selectors, copy.periods], [alert.selectors, alert.periods]);

  const byEntityId = new Map<string, FeedAlert[]>();
  for (const alert of alerts) remembered(byEntityId, alert.entityId, () => []).push(alert);
  return new Set(
    alerts.filter((alert) => byEntityId.get(alert.entityId)?.some((copy) => isBetterCopy(copy, alert))),
  );
}

/** Disruptions come first, the newest on top; then works, the soonest on top. */
function byUrgency(a: Disruption, b: Disruption): number {
  if (a.kind !== b.kind) return a.kind === 'disruption' ? -1 : 1;
  return (toMs(a.start) - toMs(b.start)) * (a.kind === 'disruption' ? -1 : 1);
}

export function listDisruptions(snapshot: Snapshot, languages: string[], nowMs: number): Disruption[] {
  const copies = foreignCopies(snapshot.alerts, languages);
  return [...noticesOf(snapshot).values()]
    .filter((notice) => isShown(notice, nowMs) && !copies.has(notice.alert))
    .map((notice) => describeNotice(snapshot.plan, notice, languages, nowMs))
    .sort(byUrgency);
}

import type { Disruption, Period } from '@perron/domain/disruption';
import { periodsOf } from '@perron/domain/disruption-filter';
import { baseLanguage } from '@perron/domain/language';
import { toMs } from '@perron/domain/time';
import type { FeedAlert, Span } from '../live/feed-alert';
import { instantAt } from '../live/instants';
import type { Snapshot } from '../live/snapshot';
import { derived } from '../remembered';
import { findStation } from '../timetable/lookup';
import type { Timetable } from '../timetable/timetable';
import { routeInWords } from './route-words';
import { affectedStations, isGeneral, targetOf, type Target } from './targets';
import { alertWords } from './wording';

/** An alert from a feed or a disruption from an editor, held against the timetable. */
export interface Notice {
  id: string;
  /** None for a general notice. */
  targets: Target[];
  periods: Span[];
  alert?: FeedAlert;
  /** All that does not depend on the time of asking. An empty `route` is filled in from the targets. */
  content(languages: string[]): Omit<Disruption, 'start' | 'end' | 'periods'>;
}

function fromFeed(snapshot: Snapshot, alert: FeedAlert): Notice | undefined {
  const { plan } = snapshot;
  const kept = alert.selectors.flatMap((selector) => targetOf(snapshot, selector) ?? []);
  if (kept.length === 0 && alert.selectors.length > 0) return undefined;
  const targets = kept.filter((target) => !isGeneral(target));
  let affectedStationIds: string[] | undefined;
  return {
    id: alert.id,
    targets,
    periods: alert.periods,
    alert,
    content: (languages) => ({
      id: alert.id,
      kind: alert.cause === 'MAINTENANCE' || alert.cause === 'CONSTRUCTION' ? 'planned_work' : 'disruption',
      ...alertWords(alert, languages),
      route: '',
      affectedStationIds: (affectedStationIds ??= affectedStations(plan, targets).map(
        (station) => plan.stations[station].id,
      )),
      mayNotRun: alert.mayNotRun || undefined,
      updatedAt: instantAt(alert.since),
    }),
  };
}

const fromEditor = (plan: Timetable, disruption: Disruption): Notice => ({
  id: disruption.id,
  targets: disruption.affectedStationIds
    .flatMap((id) => findStation(plan, id) ?? [])
    .map((station) => ({ station })),
  periods: periodsOf(disruption).map(({ start, end }) => ({
    start: toMs(start) / 1000,
    end: toMs(end ?? Infinity) / 1000,
  })),
  content: () => disruption,
});

/** By id. Ended ones are among them. */
export const noticesOf = derived((snapshot: Snapshot) => {
  const notices = [
    ...snapshot.editorial.disruptions.map((disruption) => fromEditor(snapshot.plan, disruption)),
    ...snapshot.alerts.flatMap((alert) => fromFeed(snapshot, alert) ?? []),
  ];
  return new Map(notices.map((notice) => [notice.id, notice]));
});

export const overlaps = (spans: Span[], fromMs: number, untilMs: number) =>
  spans.some(({ start, end }) => start * 1000 <= untilMs && end * 1000 > fromMs);

export const isShown = ({ periods, alert }: Notice, nowMs: number) =>
  overlaps(periods, nowMs, Infinity) && (!alert || overlaps(alert.shownDuring, nowMs, nowMs));

/** Only for a notice that is shown. `asked` are the caller's languages. */
export function describeNotice(plan: Timetable, notice: Notice, asked: string[], nowMs: number): Disruption {
  const content = notice.content([...asked, plan.language]);
  const ahead = notice.periods.filter(({ end }) => end * 1000 > nowMs);
  const periods = ahead.map(({ start, end }): Period => ({
    start: Number.isFinite(start) ? instantAt(start) : content.updatedAt,
    end: Number.isFinite(end) ? instantAt(end) : undefined,
  }));
  return {
    ...content,
    ...periods[0],
    periods: periods.length > 1 ? periods : undefined,
    kind: ahead[0].start * 1000 > nowMs ? 'planned_work' : content.kind,
    route: content.route || routeInWords(plan, notice.targets, baseLanguage(asked.at(0) ?? plan.language)),
  };
}

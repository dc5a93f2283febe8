import type { RunLabel } from '@perron/domain/trip';
import { dayOf } from '../timetable/calendar';
import { derived } from '../timetable/per-plan';
import type { ExtraTrain, LiveRun, Overlay } from './snapshot';

type ExtraRun = LiveRun & { extra: ExtraTrain };

export const extrasOf = derived((overlay: Overlay) =>
  [...overlay.values()].filter((run): run is ExtraRun => run.extra !== undefined),
);

export type RunName = Pick<RunLabel, 'tripId' | 'serviceDate' | 'startTime'>;

export const findExtra = (overlay: Overlay, { tripId, serviceDate, startTime }: RunName) =>
  extrasOf(overlay).find(
    ({ extra, day }) =>
      extra.tripId === tripId && extra.startTime === startTime && day === dayOf(serviceDate),
  );

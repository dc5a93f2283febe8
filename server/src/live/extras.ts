import type { RunLabel } from '@perron/domain/trip';
import { derived } from '../remembered';
import { dayOf } from '../timetable/calendar';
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

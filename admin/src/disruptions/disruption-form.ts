import { DisruptionDraft, type DisruptionRecord } from '@perron/domain/editing';
import type { FormKind } from '../forms/use-record-form';
import { instantOf, toLocalTime, type LocalTime } from './local-time';

export type DisruptionValues = Omit<DisruptionDraft, 'start' | 'end'> & { start: LocalTime; end: LocalTime };

export const KINDS = {
  disruption: { label: 'Disruption', tone: 'critical' },
  planned_work: { label: 'Planned work', tone: 'warning' },
} as const;

export const disruptionValues = (record: Partial<DisruptionRecord>, timeZone: string): DisruptionValues => ({
  kind: record.kind ?? 'disruption',
  title: record.title ?? '',
  affectedStationIds: record.affectedStationIds ?? [],
  route: record.route ?? '',
  start: toLocalTime(record.start, timeZone),
  end: toLocalTime(record.end, timeZone),
  cause: record.cause ?? '',
  advice: record.advice ?? '',
  alternativeTransport: record.alternativeTransport ?? '',
  mayNotRun: record.mayNotRun ?? false,
});

export const disruptionForm = (timeZone: string): FormKind<DisruptionRecord, DisruptionValues> => ({
  noun: 'disruption',
  schema: DisruptionDraft,
  toValues: (record) => disruptionValues(record, timeZone),
  toDraft: ({ start, end, ...values }) => ({
    ...values,
    start: instantOf(start, timeZone),
    end: instantOf(end, timeZone),
  }),
  homeOf: () => '/disruptions',
});

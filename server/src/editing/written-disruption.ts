import type { Disruption } from '@perron/domain/disruption';
import { routeInWords } from '@perron/domain/editing';
import { toInstant } from '@perron/domain/time';
import type { writtenDisruptions } from './tables';

export const describeWritten = (row: typeof writtenDisruptions.$inferSelect): Disruption => ({
  id: row.id,
  kind: row.kind,
  title: row.title,
  route: routeInWords(row),
  cause: row.cause,
  advice: row.advice,
  alternativeTransport: row.alternativeTransport || undefined,
  affectedStationIds: row.stations.map(({ id }) => id),
  mayNotRun: row.mayNotRun || undefined,
  start: toInstant(row.startsAt.getTime()),
  end: row.endsAt ? toInstant(row.endsAt.getTime()) : undefined,
  updatedAt: toInstant(row.updatedAt.getTime()),
});

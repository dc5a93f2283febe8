import type { Arrival, Departure } from './board';

type Row = Departure & Partial<Arrival>;

const SHOWN = ['routeName', 'headsign', 'origin', 'cancelled', 'endsAt', 'startsAt'] as const;

/** Without a train number, two rows that read alike may still be two trains. */
const readAlike = (a: Row, b: Row) =>
  a.plannedTime === b.plannedTime &&
  a.routeName !== a.trainType &&
  SHOWN.every((field) => a[field] === b[field]) &&
  (a.platformPlanned ?? b.platformPlanned) === (b.platformPlanned ?? a.platformPlanned);

/** Feeds give each portion of a coupled train its own trip. Where their rows read alike, one is enough. */
export function oncePerTrain<Each extends Row>(rows: Each[]): Each[] {
  const kept: Each[] = [];
  for (const row of rows) {
    const index = kept.findIndex((other) => readAlike(other, row));
    const twin = kept[index];
    if (!twin) {
      kept.push(row);
      continue;
    }
    const [main, other] = row.expectedTime && !twin.expectedTime ? [row, twin] : [twin, row];
    kept[index] = {
      ...main,
      platformPlanned: main.platformPlanned ?? other.platformPlanned,
      platformActual: main.platformActual ?? other.platformActual,
    };
  }
  return kept;
}

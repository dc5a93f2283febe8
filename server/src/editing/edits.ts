import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { EditSummary } from '@perron/domain/edit-log';
import { inArray, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { putRows } from '../db/put-rows';
import type { Timetable } from '../timetable/timetable';
import { logEdits, type Author } from './edit-log';
import type { RecordKind, Stored } from './record-kinds';
import { asOfToday } from './station-ids';

/** An addition has no `before`, and a removal no `after`. */
export type Edit<Values> =
  { before?: Stored<Values>; after: Values } | { before: Stored<Values>; after?: undefined };

// Other requests get their turn between batches.
const EDITS_PER_BATCH = 500;

/** The records that meet a condition, with their stations as the timetable has them today. */
export async function loadRecords<Values>(
  db: Database | Transaction,
  kind: RecordKind<Values>,
  plan: Timetable,
  condition?: SQL,
): Promise<Stored<Values>[]> {
  return asRecords(kind, plan, await db.select().from(kind.table).where(condition));
}

/** Drizzle cannot type the rows of a table that is chosen at run time; the kind can. */
export const asRecords = <Values>(kind: RecordKind<Values>, plan: Timetable, rows: unknown[]) =>
  (rows as Stored<Values>[]).map((row) => kind.withStations(row, asOfToday(plan)));

export function summarise<Values>(kind: RecordKind<Values>, edit: Edit<Values>): EditSummary {
  const [before, after] = [edit.before, edit.after].map((values) => (values ? kind.fields(values) : {}));
  const values = (edit.after ?? edit.before) as Values;
  return {
    action: !edit.before ? 'added' : edit.after ? 'changed' : 'removed',
    subject: kind.subject,
    label: kind.label(values),
    place: kind.place(values),
    fields: Object.keys({ ...before, ...after })
      .map((name) => ({ name, before: before[name] ?? '', after: after[name] ?? '' }))
      .filter((field) => field.before !== field.after),
  };
}

export const saysTheSame = <Values>(kind: RecordKind<Values>, one: Values, other: Values) =>
  isDeepStrictEqual([kind.fields(one), kind.stations(one)], [kind.fields(other), kind.stations(other)]);

async function saveBatch<Values>(
  tx: Transaction,
  kind: RecordKind<Values>,
  edits: Edit<Values>[],
  by: Author,
) {
  const saved: Stored<Values>[] = [];
  const removedIds: string[] = [];
  const entries = edits.map((edit) => {
    const { before, after } = edit;
    const id = before?.id ?? randomUUID();
    if (after) {
      const words = Object.values(kind.fields(after)).join(' ');
      const version = (before?.version ?? 0) + 1;
      saved.push({ ...after, id, version, updatedAt: by.at, updatedBy: by.editor, words });
    } else removedIds.push(id);
    const stations = [before, after].flatMap((values) => (values ? kind.stations(values) : []));
    return {
      ...summarise(kind, edit),
      recordId: id,
      stationIds: [...new Set(stations.map((one) => one.id))],
    };
  });

  if (removedIds.length > 0) await tx.delete(kind.table).where(inArray(kind.table.id, removedIds));
  if (saved.length > 0) await putRows(tx, kind.table, saved);
  await logEdits(tx, by, entries);
  return saved;
}

/** The one way that content changes, so that no edit goes without its version and its line in the log. */
export async function saveEdits<Values>(
  tx: Transaction,
  kind: RecordKind<Values>,
  edits: Edit<Values>[],
  by: Author,
): Promise<Stored<Values>[]> {
  const saved: Stored<Values>[] = [];
  for (let start = 0; start < edits.length; start += EDITS_PER_BATCH) {
    saved.push(...(await saveBatch(tx, kind, edits.slice(start, start + EDITS_PER_BATCH), by)));
  }
  return saved;
}

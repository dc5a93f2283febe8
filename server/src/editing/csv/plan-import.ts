import type { ImportCounts } from '@perron/domain/content-import';
import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database';
import { groupBy } from '../../gtfs/columns';
import { digest } from '../../limits/digest';
import type { Timetable } from '../../timetable/timetable';
import { loadRecords, saysTheSame, type Edit } from '../edits';
import type { AtStation, Stored } from '../record-kinds';
import { editLog } from '../tables';
import { readRows, type Holdings, type Wish } from './read-rows';
import type { SheetRow } from './read-sheet';
import type { Sheet } from './sheets';

async function loadHoldings<Own>(
  db: Database | Transaction,
  sheet: Sheet<Own>,
  plan: Timetable,
): Promise<Holdings<Own & AtStation>> {
  const records = await loadRecords(db, sheet, plan);
  const removals = await db
    .select({ id: editLog.recordId, editor: editLog.editor })
    .from(editLog)
    .where(and(eq(editLog.subject, sheet.subject), eq(editLog.action, 'removed')));
  return {
    plan,
    // In a fixed order, so that a preview and its import pair the same rows with the same records.
    records: new Map(records.sort((a, b) => (a.id < b.id ? -1 : 1)).map((record) => [record.id, record])),
    removers: new Map(removals.map(({ id, editor }) => [id, editor])),
  };
}

/** Gives each row without a record one of its station's with the same key, that no other row stands for. */
function pair<Values extends AtStation>(
  wishes: Wish<Values>[],
  records: Iterable<Stored<Values>>,
  key: (values: Values) => string,
): void {
  const unpaired = wishes.filter(({ record }) => !record);
  if (unpaired.length === 0) return;
  const keyOf = (values: Values) => `${values.stationId}\n${key(values)}`;
  const taken = new Set(wishes.map(({ record }) => record));
  const free = groupBy(
    [...records].filter((record) => !taken.has(record)),
    keyOf,
  );
  if (free.size === 0) return;
  for (const wish of unpaired) wish.record = free.get(keyOf(wish.valuesFor(undefined)))?.pop();
}

/** What these rows would change. Records that the file does not name are left alone. */
export async function planImport<Own>(
  db: Database | Transaction,
  sheet: Sheet<Own>,
  plan: Timetable,
  rows: SheetRow[],
) {
  type Values = Own & AtStation;
  const holdings = await loadHoldings(db, sheet, plan);
  const { wishes, problems } = await readRows(sheet, holdings, rows);
  pair(wishes, holdings.records.values(), (values) => JSON.stringify(sheet.fields(values)));
  pair(wishes, holdings.records.values(), sheet.key);

  const counts: ImportCounts = { added: 0, changed: 0, removed: 0, unchanged: 0 };
  const edits: (Edit<Values> & { row: number })[] = [];
  for (const { row, record: before, remove, valuesFor } of wishes) {
    const after = valuesFor(before);
    if (remove && before) {
      edits.push({ row, before });
      counts.removed++;
    } else if (remove) {
      problems.push({ row, column: 'remove', message: `There is no such ${sheet.subject} to remove.` });
    } else if (before && saysTheSame(sheet, before, after)) {
      counts.unchanged++;
    } else {
      edits.push({ row, before, after });
      counts[before ? 'changed' : 'added']++;
    }
  }
  problems.sort((a, b) => a.row - b.row);
  const effects = edits.map(({ before, after }) => [before?.id, before?.version, after]);
  return { counts, edits, problems, fingerprint: digest(JSON.stringify([effects, problems])) };
}

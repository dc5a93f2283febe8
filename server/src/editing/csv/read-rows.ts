import { setImmediate as otherRequests } from 'node:timers/promises';
import type { ImportProblem } from '@perron/domain/content-import';
import type { Timetable } from '../../timetable/timetable';
import { saysTheSame } from '../edits';
import type { AtStation, Stored } from '../record-kinds';
import type { SheetRow } from './read-sheet';
import { quoted, type Complain, type Sheet } from './sheets';
import { stationOfRow } from './station-cells';

const ROWS_PER_TURN = 250;

/** What a file is read against. */
export interface Holdings<Values> {
  plan: Timetable;
  records: Map<string, Stored<Values>>;
  /** For each record that has been removed, who did that. */
  removers: Map<string, string>;
}

/** What one row asks for. */
export interface Wish<Values> {
  row: number;
  remove: boolean;
  /** The stored record that the row stands for. */
  record?: Stored<Values>;
  /** What that record, or a new one, is to hold. Where the file lacks a column, a record keeps its value. */
  valuesFor(record: Values | undefined): Values;
}

function wantsRemoval({ remove = '' }: SheetRow['cells'], complain: Complain): boolean {
  if (/^(yes|y|x|true|1)$/i.test(remove)) return true;
  if (!/^(no|n|false|0)?$/i.test(remove)) {
    complain('remove', `${quoted(remove)} is not clear. Write "yes", or leave the cell empty.`);
  }
  return false;
}

const outdated = (editor: string, deed: string) =>
  `${editor} has ${deed} this since the export. Delete the row to keep it that way, or clear this cell to overrule them.`;

const idOf = ({ cells }: SheetRow) => cells.id?.toLowerCase() ?? '';

function readRow<Own>(
  sheet: Sheet<Own>,
  { plan, records, removers }: Holdings<Own & AtStation>,
  sheetRow: SheetRow,
  complain: Complain,
): Wish<Own & AtStation> | undefined {
  const { row, cells, overflows } = sheetRow;
  if (overflows) {
    return complain(
      undefined,
      'It has more cells than the header. Put quotation marks around text with a comma.',
    );
  }
  const record = records.get(idOf(sheetRow));
  const station = stationOfRow(plan, cells, record && sheet.stations(record)[0], complain);
  const given = sheet.fromCells(cells, complain);
  const { error } = sheet.Own.safeParse(given);
  for (const { path, message } of error?.issues ?? []) complain(String(path[0]), `${message}.`);
  const remove = wantsRemoval(cells, complain);
  if (!station || error) return undefined;

  const valuesFor = (former: Own | undefined) => ({
    ...sheet.Own.parse({ ...former, ...given }),
    stationId: station.id,
    stationName: station.name,
  });
  if (cells.version && Number(cells.version) !== record?.version) {
    const remover = removers.get(idOf(sheetRow));
    if (remover && !remove) complain('version', outdated(remover, 'removed'));
    if (record && (remove || !saysTheSame(sheet, record, valuesFor(record)))) {
      complain('version', outdated(record.updatedBy, 'changed'));
    }
  }
  return { row, remove, record, valuesFor };
}

/** Checks every row, and links those with an id to their record. */
export async function readRows<Own>(
  sheet: Sheet<Own>,
  holdings: Holdings<Own & AtStation>,
  rows: SheetRow[],
) {
  const rowsById = new Map<string, number>();
  const wishes: Wish<Own & AtStation>[] = [];
  const problems: ImportProblem[] = [];

  for (const [position, sheetRow] of rows.entries()) {
    if (position % ROWS_PER_TURN === 0) await otherRequests();
    const problemsBefore = problems.length;
    const complain: Complain = (column, message) =>
      void problems.push({ row: sheetRow.row, column, message });

    const id = idOf(sheetRow);
    const twin = rowsById.get(id);
    if (twin) complain('id', `Row ${twin} has the same id. Clear this cell to add a new ${sheet.subject}.`);
    else if (id) rowsById.set(id, sheetRow.row);

    const wish = readRow(sheet, holdings, sheetRow, complain);
    if (wish && problems.length === problemsBefore) wishes.push(wish);
  }
  return { wishes, problems };
}

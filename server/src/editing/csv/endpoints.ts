import { IMPORT_LIMITS, ImportCounts, ImportPreview } from '@perron/domain/content-import';
import type { Request } from 'express';
import { z } from 'zod';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { Refusal } from '../../http/refusal';
import type { Desk } from '../desk';
import { loadRecords, saveEdits, summarise } from '../edits';
import { alphabetically } from '../station-content';
import { writeCsv } from './cells';
import { planImport } from './plan-import';
import { readSheet } from './read-sheet';
import type { Sheet } from './sheets';

const upload = { type: 'text/csv', megabytes: IMPORT_LIMITS.megabytes };

/** Export, preview and import. */
export function csvEndpoints<Own>(
  { db, guard, edit, plan: currentPlan }: Desk,
  sheet: Sheet<Own>,
): Endpoint[] {
  const { name, columns } = sheet;
  const uploaded = (request: Request) =>
    readSheet((request.body as Buffer | undefined) ?? Buffer.of(), sheet);

  return [
    endpoint(
      {
        method: 'get',
        path: `/v1/admin/${name}/export`,
        summary: `All ${name} as CSV`,
        status: 200,
        guard,
        query: z.object({ delimiter: z.enum([',', ';']).default(',') }),
      },
      async ({ query, response }) => {
        const records = await loadRecords(db, sheet, currentPlan());
        const rows = records
          .sort(
            (a, b) =>
              alphabetically(a.stationName, b.stationName) || alphabetically(sheet.key(a), sheet.key(b)),
          )
          .map((record) => {
            const { id, stationId: station_id } = record;
            const cells: Record<string, string> = {
              ...sheet.fields(record),
              station_id,
              id,
              version: `${record.version}`,
            };
            return columns.map((column) => cells[column] ?? '');
          });
        response.attachment(`${name}.csv`).send(writeCsv([columns, ...rows], query.delimiter));
      },
    ),

    endpoint(
      {
        method: 'post',
        path: `/v1/admin/${name}/import/preview`,
        summary: `What a CSV file of ${name} would change, and its problems`,
        guard,
        upload,
        response: ImportPreview,
      },
      async ({ request }) => {
        const { rows, ignoredColumns } = await uploaded(request);
        const { edits, problems, ...outcome } = await planImport(db, sheet, currentPlan(), rows);
        // If not all fit, those that lose something matter most.
        const additionsLast = edits.toSorted((a, b) => Number(!a.before) - Number(!b.before));
        return {
          ...outcome,
          ignoredColumns,
          edits: additionsLast
            .slice(0, IMPORT_LIMITS.listed)
            .map((one) => ({ row: one.row, ...summarise(sheet, one) })),
          problems: problems.slice(0, IMPORT_LIMITS.listed),
          problemCount: problems.length,
        };
      },
    ),

    endpoint(
      {
        method: 'post',
        path: `/v1/admin/${name}/import`,
        summary: `Apply a previewed CSV file of ${name}, whole or not at all`,
        guard,
        upload,
        query: ImportPreview.pick({ fingerprint: true }),
        response: ImportCounts,
      },
      async ({ actor, query, request }) => {
        const { rows } = await uploaded(request);
        return edit(actor, async (tx, plan, by) => {
          const { counts, edits, problems, fingerprint } = await planImport(tx, sheet, plan, rows);
          if (fingerprint !== query.fingerprint) {
            throw new Refusal(
              'edit_conflict',
              `Some of these ${name} have changed since the preview. Nothing was imported.`,
            );
          }
          if (problems.length > 0) {
            throw new Refusal(
              'invalid',
              `Nothing was imported. Row ${problems[0].row}: ${problems[0].message}`,
            );
          }
          await saveEdits(tx, sheet, edits, { ...by, via: 'import' });
          return counts;
        });
      },
    ),
  ];
}

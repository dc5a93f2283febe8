import { z } from 'zod';
import { EditSummary } from './edit-log';

export const IMPORT_LIMITS = { megabytes: 10, lines: 50_000, listed: 10_000 } as const;

/** Rows count as a spreadsheet numbers them. A problem of the whole row has no column. */
const ImportProblem = z.object({ row: z.int(), column: z.string().optional(), message: z.string() });
export type ImportProblem = z.infer<typeof ImportProblem>;

export const ImportCounts = z.object({
  added: z.int(),
  changed: z.int(),
  removed: z.int(),
  unchanged: z.int(),
});
export type ImportCounts = z.infer<typeof ImportCounts>;

export const ImportPreview = z
  .object({
    counts: ImportCounts,
    edits: z.array(EditSummary.extend({ row: z.int() })),
    problems: z.array(ImportProblem),
    problemCount: z.int(),
    ignoredColumns: z.array(z.string()),
    /** Sent back with the file, so that an import does exactly what its preview showed. */
    fingerprint: z.string(),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof ImportPreview>;

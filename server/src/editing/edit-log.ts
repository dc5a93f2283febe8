import { EditSummary, LoggedEdit } from '@perron/domain/edit-log';
import { PageOf } from '@perron/domain/editing';
import { toInstant, type Clock } from '@perron/domain/time';
import { Id } from '@perron/domain/values';
import { and, arrayOverlaps, eq } from 'drizzle-orm';
import { z } from 'zod';
import { editorOnly } from '../accounts/guards';
import type { Caller } from '../accounts/sessions';
import type { Transaction } from '../db/database';
import { putRows } from '../db/put-rows';
import { hasWords } from '../db/word-search';
import type { Context } from '../feature';
import { endpoint } from '../http/endpoint';
import { listQuery, paged } from './paging';
import { idsOfStation } from './station-ids';
import { editLog } from './tables';

export interface Author {
  editor: string;
  at: Date;
  via?: LoggedEdit['via'];
}

export const authorOf = ({ user }: Caller, clock: Clock): Author => ({
  editor: user.email ?? user.id,
  at: new Date(clock.now()),
});

type Entry = EditSummary & { recordId: string; stationIds: string[] };

export async function logEdits(tx: Transaction, by: Author, entries: Entry[]): Promise<void> {
  const rows = entries.map((entry) => ({
    ...entry,
    ...by,
    words: `${by.editor} ${entry.label} ${entry.place}`,
  }));
  await putRows(tx, editLog, rows);
}

export const editLogEndpoint = (context: Context) =>
  endpoint(
    {
      method: 'get',
      path: '/v1/admin/changes',
      summary: 'Who changed what, and when',
      guard: editorOnly(context),
      query: listQuery(['at'], 'desc').extend({
        subject: EditSummary.shape.subject.optional(),
        recordId: z.uuid().optional(),
        stationId: Id.optional(),
      }),
      response: PageOf(LoggedEdit),
    },
    async ({ query }) => {
      const { db, snapshots } = context;
      const { subject, recordId, stationId, q } = query;
      const wanted = and(
        subject && eq(editLog.subject, subject),
        recordId ? eq(editLog.recordId, recordId) : undefined,
        stationId
          ? arrayOverlaps(editLog.stationIds, idsOfStation(snapshots.current().plan, stationId))
          : undefined,
        hasWords(editLog.words, q),
      );
      const [rows, total] = await Promise.all([
        paged(db.select().from(editLog).where(wanted).$dynamic(), [editLog.id], query),
        db.$count(editLog, wanted),
      ]);
      const items = rows.map(({ words, stationIds, at, via, ...entry }) => ({
        ...entry,
        at: toInstant(at.getTime()),
        via: via ?? undefined,
      }));
      return { items, total };
    },
  );

import { sql } from 'drizzle-orm';
import { editorOnly } from '../accounts/guards';
import type { Caller } from '../accounts/sessions';
import type { Transaction } from '../db/database';
import type { Context } from '../feature';
import type { Timetable } from '../timetable/timetable';
import { authorOf, type Author } from './edit-log';
import type { EditorialCopy } from './editorial-copy';

export type Desk = ReturnType<typeof openDesk>;

/** What the editors' endpoints work with. */
export function openDesk(context: Context, editorial: EditorialCopy) {
  const { db, clock, snapshots } = context;
  const plan = () => snapshots.current().plan;
  return {
    db,
    clock,
    plan,
    guard: editorOnly(context),

    /** Edits take turns, across processes too, so what `work` has read still holds when it writes. */
    async edit<T>(actor: Caller, work: (tx: Transaction, plan: Timetable, by: Author) => Promise<T>) {
      const result = await db.transaction(async (tx) => {
        await tx.execute(sql`select pg_advisory_xact_lock(hashtext('perron.editing'))`);
        return work(tx, plan(), authorOf(actor, clock));
      });
      await editorial.refresh();
      return result;
    },
  };
}

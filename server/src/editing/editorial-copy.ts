import { isDeepStrictEqual } from 'node:util';
import { gt, isNull, or } from 'drizzle-orm';
import type { Context } from '../feature';
import type { Editorial } from '../live/snapshot';
import { asRecords } from './edits';
import { DISRUPTION, STEP_FREE } from './record-kinds';
import { stepFreeByStation } from './step-free';
import { stepFreeStates, writtenDisruptions } from './tables';
import { describeWritten } from './written-disruption';

export const hasNotEnded = (now: Date) =>
  or(isNull(writtenDisruptions.endsAt), gt(writtenDisruptions.endsAt, now));

const unlessSame = <T>(former: T, next: T) => (isDeepStrictEqual(former, next) ? former : next);

/** Keeps what editors wrote in the snapshot, so that planning and boards need no database. */
export class EditorialCopy {
  #rows: { disruptions: unknown[]; stepFree: unknown[] } = { disruptions: [], stepFree: [] };
  #published: Editorial = { disruptions: [], stepFree: new Map() };
  #readsBegun = 0;
  #readInUse = 0;
  #isFailing = false;

  constructor(private readonly context: Context) {}

  /** Never rejects: while the database is away, the last copy stays. */
  async refresh(): Promise<void> {
    const { db, clock, log } = this.context;
    const read = ++this.#readsBegun;
    try {
      const disruptions = await db
        .select()
        .from(writtenDisruptions)
        .where(hasNotEnded(new Date(clock.now())))
        .orderBy(writtenDisruptions.startsAt, writtenDisruptions.id);
      const stepFree = await db.select().from(stepFreeStates);
      this.#isFailing = false;
      // A slow read from before an edit must not undo the quicker one after it.
      if (read < this.#readInUse) return;
      this.#readInUse = read;
      this.#rows = { disruptions, stepFree };
    } catch (err) {
      if (!this.#isFailing) log.warn({ err }, "Editors' content cannot be read; the last copy stays in use");
      this.#isFailing = true;
    }
    this.publish();
  }

  /** Caches are keyed by the identity of these parts, so each is replaced only when it differs. */
  publish(): void {
    const { snapshots } = this.context;
    if (!snapshots.ready) return;
    const { plan } = snapshots.current();
    const former = this.#published;
    const disruptions = asRecords(DISRUPTION, plan, this.#rows.disruptions).map(describeWritten);
    const stepFree = stepFreeByStation(asRecords(STEP_FREE, plan, this.#rows.stepFree));
    this.#published = unlessSame(former, {
      disruptions: unlessSame(former.disruptions, disruptions),
      stepFree: unlessSame(former.stepFree, stepFree),
    });
    if (this.#published !== former) snapshots.setEditorial(this.#published);
  }
}

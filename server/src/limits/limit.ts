import type { ProblemCode } from '@perron/domain/problem';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import type { Context } from '../feature';
import { Refusal } from '../http/refusal';
import type { Settings } from '../settings';
import { digest } from './digest';
import { allowances } from './tables';

const USUAL_REQUESTS_PER_MINUTE = 600;
const SMALLEST_WIDE_LIMIT = 5;

const { key, spent, lapsesAtMs } = allowances;

/** One caller's share of a limit. */
interface Allowance {
  key: string;
  times: number;
  perMs: number;
}

/** A limit that all processes count together. Call it with whatever tells one caller from another. */
export const sharedLimit =
  (name: string, times: number, perMs: number) =>
  (...caller: string[]): Allowance => ({ key: digest(name, ...caller), times, perMs });

/** A per-address or overall limit grows with REQUESTS_PER_MINUTE, and always leaves room for one person. */
export const scaled = (times: number, settings: Settings) =>
  Math.max(
    SMALLEST_WIDE_LIMIT,
    Math.ceil((times * settings.REQUESTS_PER_MINUTE) / USUAL_REQUESTS_PER_MINUTE),
  );

/** Not rate-limiter-flexible, which goes by the system's clock also when the server's is another. */
async function takeOne(tx: Transaction, allowance: Allowance, nowMs: number) {
  await tx.delete(allowances).where(and(eq(key, allowance.key), lte(lapsesAtMs, nowMs)));
  const [row] = await tx
    .insert(allowances)
    .values({ key: allowance.key, spent: 1, lapsesAtMs: nowMs + allowance.perMs })
    .onConflictDoUpdate({ target: key, set: { spent: sql`${spent} + 1` } })
    .returning();
  return row;
}

/** Takes one from each allowance, or refuses and takes none. It resolves to a function that gives them back. */
export async function spend({ db, clock }: Context, wanted: Allowance[], code: ProblemCode, detail: string) {
  const nowMs = clock.now();
  const taken: (typeof allowances.$inferSelect)[] = [];
  await db.transaction(async (tx) => {
    for (const allowance of wanted) {
      const row = await takeOne(tx, allowance, nowMs);
      if (row.spent > allowance.times) {
        throw new Refusal(code, detail, { retryAfterSeconds: (row.lapsesAtMs - nowMs) / 1000 });
      }
      taken.push(row);
    }
  });
  return async () => {
    for (const row of taken) {
      const inSamePeriod = and(eq(key, row.key), eq(lapsesAtMs, row.lapsesAtMs));
      await db
        .update(allowances)
        .set({ spent: sql`${spent} - 1` })
        .where(inSamePeriod);
    }
  };
}

export const dropLapsedAllowances = (db: Database, nowMs: number) =>
  db.delete(allowances).where(lte(lapsesAtMs, nowMs));

import type { ProblemCode } from '@perron/domain/problem';
import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { Refusal } from '../http/refusal';
import type { Settings } from '../settings';
import { digest } from './digest';
import { allowances } from './tables';

const USUAL_REQUESTS_PER_MINUTE = 600;
const SMALLEST_WIDE_LIMIT = 5;

/** One caller's share of a limit. */
export interface Allowance {
  limiter: RateLimiterPostgres;
  key: string;
}

/** A limit that all processes count together. Call it with whatever tells one caller from another. */
export function sharedLimit(db: Database, name: string, times: number, perMs: number) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(allowances),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: times,
    duration: perMs / 1000,
  });
  return (...caller: string[]): Allowance => ({ limiter, key: digest(...caller) });
}

/** A per-address or overall limit grows with REQUESTS_PER_MINUTE, and always leaves room for one person. */
export const scaled = (times: number, settings: Settings) =>
  Math.max(
    SMALLEST_WIDE_LIMIT,
    Math.ceil((times * settings.REQUESTS_PER_MINUTE) / USUAL_REQUESTS_PER_MINUTE),
  );

/** Takes one from each allowance, or refuses and takes none. It resolves to a function that gives them back. */
export async function spend(wanted: Allowance[], code: ProblemCode, detail: string) {
  const taken: Allowance[] = [];
  const giveBack = async () => {
    for (const { limiter, key } of taken) await limiter.reward(key);
  };
  for (const allowance of wanted) {
    const { consumedPoints, msBeforeNext } = await allowance.limiter.penalty(allowance.key);
    taken.push(allowance);
    if (consumedPoints > allowance.limiter.points) {
      await giveBack();
      throw new Refusal(code, detail, { retryAfterSeconds: msBeforeNext / 1000 });
    }
  }
  return giveBack;
}

// The limiter counts by the system's clock, also under replay.
export const dropLapsedAllowances = (db: Database) =>
  db.delete(allowances).where(lt(allowances.expire, Date.now()));

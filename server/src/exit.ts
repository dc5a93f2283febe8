import pg from 'pg';
import { isOutage } from './db/outage';

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const refusal = [error, error.cause].find((cause) => cause instanceof pg.DatabaseError);
  if (refusal) return `PostgreSQL, at DATABASE_URL, says: ${refusal.message}`;
  return isOutage(error)
    ? 'PostgreSQL cannot be reached. Check that it is running, and check DATABASE_URL.'
    : error.message;
}

/** Ends a program that cannot go on, with words for the person who started it. */
export function exitWith(error: unknown): never {
  console.error(explain(error));
  process.exit(1);
}

import type { Registry } from 'prom-client';
import type { Database } from './db/database';
import type { Endpoint } from './http/endpoint';
import type { Snapshots } from './live/snapshots';
import type { Schedule } from './schedule';
import type { Services } from './services';

/** What every feature is built from. */
export interface Context extends Services {
  db: Database;
  snapshots: Snapshots;
  schedule: Schedule;
  metrics: Registry;
}

export interface Feature {
  endpoints?: Endpoint[];
  /** Runs after the migrations. Slow work belongs on the schedule, since the server listens only after this. */
  start?(): Promise<void> | void;
  /** Runs once requests and scheduled work have ended, while the database is still open. */
  stop?(): Promise<void> | void;
}

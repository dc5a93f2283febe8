import { Registry } from 'prom-client';
import { accountsFeature } from './accounts/feature';
import { alertsFeature } from './alerts/feature';
import { boardsFeature } from './boards/feature';
import { IMPATIENT, migrateDatabase, openDatabase } from './db/database';
import { disruptionsFeature } from './disruptions/feature';
import { editingFeature } from './editing/feature';
import type { Context, Feature } from './feature';
import { feedbackFeature } from './feedback/feature';
import { liveFeed } from './feeds/live-feed';
import { ProviderLock } from './feeds/provider-lock';
import { timetableFeed } from './feeds/timetable-feed';
import { createApp, type App } from './http/app';
import { journeysFeature } from './journeys/feature';
import { Snapshots } from './live/snapshots';
import { placesFeature } from './places/feature';
import { planningFeature } from './planning/feature';
import { savedTripsFeature } from './saved-trips/feature';
import { Schedule } from './schedule';
import type { Services } from './services';
import { stationsFeature } from './stations/feature';
import { createWalking } from './walking/walking';

export interface Server extends App {
  context: Context;
  /** Ends background work and closes the database. Stop listening first. */
  stop(): Promise<void>;
}

/** Migrates the database and starts every feature. The timetable loads in the background. */
export async function createServer(services: Services): Promise<Server> {
  const { settings, clock, log } = services;
  await migrateDatabase(settings.DATABASE_URL);
  const db = openDatabase(settings.DATABASE_URL, IMPATIENT);

  const context: Context = {
    ...services,
    db,
    snapshots: new Snapshots(clock, {
      sources: settings.GTFS_RT_URLS,
      staleSeconds: settings.GTFS_RT_STALE_SECONDS,
    }),
    schedule: new Schedule(log),
    metrics: new Registry(),
  };
  const providerLock = new ProviderLock(context);
  const places = placesFeature(context);
  const walking = createWalking(places.imported);
  const features: Feature[] = [
    providerLock,
    timetableFeed(context, providerLock),
    liveFeed(context, providerLock),
    boardsFeature(context),
    planningFeature(context, walking),
    journeysFeature(context),
    disruptionsFeature(context),
    stationsFeature(context, places.credits),
    places,
    accountsFeature(context),
    savedTripsFeature(context),
    alertsFeature(context, walking, providerLock),
    feedbackFeature(context),
    editingFeature(context),
  ];
  for (const feature of features) await feature.start?.();

  return {
    context,
    ...createApp(
      context,
      features.flatMap((feature) => feature.endpoints ?? []),
    ),
    async stop() {
      await context.schedule.stop();
      for (const feature of features.toReversed()) await feature.stop?.();
      await db.$client.end();
    },
  };
}

import type { Departure } from '@perron/domain/board';
import { delayMinutes } from '@perron/domain/delay';
import { isRide } from '@perron/domain/journey';
import { clockTime } from '@perron/domain/time';
import { hasArrived, isWatched, watchedFromMs } from '@perron/domain/watching';
import { departureBoard } from '@perron/server/boards/board';
import type { Context } from '@perron/server/feature';
import { refreshJourney } from '@perron/server/journeys/refresh';
import { savedJourneys } from '@perron/server/saved-trips/tables';
import { findStation } from '@perron/server/timetable/lookup';
import { desc } from 'drizzle-orm';
import { SAMPLE_ZONE } from '../sample/timetable';

const NEWEST_TRIPS = 10;

function train(departure: Departure, note?: string) {
  const { plannedTime, routeName, headsign, cancelled, delayMin, platformActual, platformPlanned } =
    departure;
  const platform = platformActual ?? platformPlanned;
  const state = [
    cancelled && 'cancelled',
    delayMin && `+${delayMin}`,
    platform && `platform ${platform}`,
    note,
  ];
  return {
    ...departure,
    words: `${clockTime(plannedTime, SAMPLE_ZONE)} ${routeName} to ${headsign}`,
    state: state.filter(Boolean).join(' · '),
  };
}

export function trainsLeaving({ snapshots, clock }: Context, stationId: string) {
  const snapshot = snapshots.current();
  const station = findStation(snapshot.plan, stationId);
  return station === undefined
    ? []
    : departureBoard(snapshot, station, clock.now()).departures.map((row) => train(row));
}

export async function savedTrains({ db, snapshots, clock }: Context) {
  const rows = await db.select().from(savedJourneys).orderBy(desc(savedJourneys.ref)).limit(NEWEST_TRIPS);
  return rows
    .map(({ journey }) => refreshJourney(snapshots.current(), journey, clock.now()))
    .filter((journey) => !hasArrived(journey, clock.now()))
    .flatMap((journey) =>
      journey.legs.filter(isRide).map((ride) =>
        train(
          {
            ...ride,
            stationId: ride.fromPlace.stationId ?? '',
            plannedTime: ride.plannedDep,
            delayMin: delayMinutes(ride.plannedDep, ride.expectedDep) ?? 0,
          },
          isWatched(journey, clock.now())
            ? undefined
            : `no pushes before ${clockTime(watchedFromMs(journey), SAMPLE_ZONE)}`,
        ),
      ),
    );
}

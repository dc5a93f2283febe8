import { isRepeating } from '@perron/domain/repeats';
import { SaveAnswer, SavedTripList, type SavedTrip } from '@perron/domain/saved-trip';
import { toMs } from '@perron/domain/time';
import { hasArrived } from '@perron/domain/watching';
import { ApiError } from '../api/api-error';
import type { Api } from '../api/client';
import {
  isSameJourney,
  isSettled,
  isTrip,
  preferencesOf,
  type DeviceTrip,
  type TripRow,
} from './device-trip';
import type { TripEdits } from './trip-edits';
import type { TripStore } from './trip-store';

interface Round {
  api: Api;
  store: TripStore;
  edits: TripEdits;
  userId: string;
  /** Named in every call, so that a sign-in halfway cannot lend this queue another account's. */
  token: string;
  /** An answer that comes after the session has ended changes nothing. */
  isSignedIn(): boolean;
}

function fromServer(saved: SavedTrip, userId: string, own: DeviceTrip | undefined): DeviceTrip {
  const { id, query, journey, createdAt, checkedAt } = saved;
  const awaitsNextDay = isRepeating(saved) && hasArrived(journey, toMs(journey.fetchedAt));
  return {
    ...preferencesOf(saved),
    id,
    query,
    journey: own && awaitsNextDay ? own.journey : journey,
    createdAt,
    checkedAt,
    userId,
    syncState: 'synced',
    disruptions: own?.disruptions ?? [],
    days: own?.days,
  };
}

/** The server's copy, its refusal, or nothing after a delete. Rejects when it has to be sent again. */
async function send({ api, token }: Round, row: TripRow): Promise<SavedTrip | ApiError | undefined> {
  const path = `/v1/saved-trips/${row.id}`;
  try {
    if (!isTrip(row)) return void (await api.send('DELETE', path, { token }));
    const body = { query: row.query, journey: row.journey, newsSeen: row.newsSeen, ...preferencesOf(row) };
    return (await api.put(path, SaveAnswer, { token, body })).savedTrip;
  } catch (error) {
    if (error instanceof ApiError && !error.temporary && error.status !== 401) return error;
    throw error;
  }
}

async function replay(round: Round, row: TripRow) {
  const { store, userId } = round;
  const answer = await send(round, row);
  // A row that was changed meanwhile has a new place in the queue, and gets its turn there.
  if (!round.isSignedIn() || store.row(row.id)?.queued !== row.queued) return;

  const trip = store.trip(row.id);
  if (!trip || !answer || (answer instanceof ApiError && answer.status === 410)) {
    await store.commit([], [row.id]);
  } else if (answer instanceof ApiError) {
    await store.commit([{ ...trip, syncState: 'local', queued: undefined, refusal: answer.code }]);
  } else {
    await store.commit([fromServer(answer, userId, trip)]);
  }
}

export async function replayQueue(round: Round, upToQueued = Infinity): Promise<void> {
  while (round.isSignedIn()) {
    const [next] = round.store.queueOf(round.userId);
    if (!next || next.queued > upToQueued) return;
    await replay(round, next);
  }
}

const settledTrips = ({ store, userId }: Round) =>
  store.snapshot().trips.filter((trip) => trip.userId === userId && isSettled(trip));

async function takeList(round: Round) {
  const { api, store, token, userId } = round;
  const { savedTrips } = await api.get('/v1/saved-trips', SavedTripList, { token });
  if (!round.isSignedIn()) return;
  const settled = new Map(settledTrips(round).map((trip) => [trip.id, trip]));
  await store.commit(
    savedTrips
      .filter(({ id }) => settled.has(id) || !store.row(id))
      .map((saved) => fromServer(saved, userId, settled.get(saved.id))),
    [...settled.keys()].filter((id) => !savedTrips.some((saved) => saved.id === id)),
  );
}

const areTwins = (a: DeviceTrip, b: DeviceTrip) =>
  isSameJourney(a, b) && JSON.stringify(preferencesOf(a)) === JSON.stringify(preferencesOf(b));

/** Two phones may each have saved the same journey. Every phone keeps the one whose id sorts first. */
async function dropTwins(round: Round) {
  const trips = settledTrips(round);
  for (const trip of trips) {
    if (trips.some((other) => other.id < trip.id && areTwins(other, trip))) await round.edits.remove(trip.id);
  }
}

/** Replays the account's queue in order, then takes its list. Only one round may run at a time. */
export async function syncTrips(round: Round): Promise<void> {
  await round.edits.claim(round.userId);
  await replayQueue(round);
  if (round.isSignedIn()) await takeList(round);
  if (round.isSignedIn()) await dropTwins(round);
}

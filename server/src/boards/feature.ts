import { ArrivalBoard, DepartureBoard } from '@perron/domain/board';
import { localDay, toInstant, toMs } from '@perron/domain/time';
import { TripAnswer } from '@perron/domain/trip';
import { Day, Instant } from '@perron/domain/values';
import { z } from 'zod';
import { disruptionsOf } from '../disruptions/affected';
import type { Context, Feature } from '../feature';
import { callerLanguages } from '../http/caller';
import { endpoint } from '../http/endpoint';
import { Refusal } from '../http/refusal';
import { findRun } from '../live/find-run';
import type { Snapshot } from '../live/snapshot';
import { findStation } from '../timetable/lookup';
import { arrivalBoard, departureBoard } from './board';
import { boardsOfThisSecond } from './this-second';
import { describeTrip, disruptionIdsOfTrain } from './trip';

function boardEndpoint<Board extends object>(
  { snapshots, clock }: Context,
  name: 'departures' | 'arrivals',
  schema: z.ZodType<Board>,
  boardOf: (snapshot: Snapshot, station: number, nowMs: number, atMs?: number) => Board,
) {
  const currentBoard = boardsOfThisSecond(boardOf);
  return endpoint(
    {
      method: 'get',
      path: `/v1/stations/:id/${name}`,
      summary: `A station's ${name} in the two hours from \`at\`, or from now`,
      params: z.object({ id: z.string() }),
      query: z.object({ at: Instant.optional() }),
      response: schema,
    },
    ({ params, query }) => {
      const [snapshot, nowMs] = [snapshots.current(), clock.now()];
      const station = findStation(snapshot.plan, params.id);
      if (station === undefined) throw new Refusal('not_found', 'There is no station with this id.');
      if (query.at) return boardOf(snapshot, station, nowMs, toMs(query.at));
      return currentBoard(snapshot, station, nowMs);
    },
  );
}

const StartTime = z.string().regex(/^\d{1,3}:[0-5]\d:[0-5]\d$/, 'Expected a time such as 08:15:00');

const tripEndpoint = ({ snapshots, clock }: Context) =>
  endpoint(
    {
      method: 'get',
      path: '/v1/trips/:tripId',
      summary: "A train's stops on a service date, by default today",
      params: z.object({ tripId: z.string() }),
      query: z.object({ date: Day.optional(), startTime: StartTime.optional() }),
      response: TripAnswer,
    },
    ({ params: { tripId }, query: { date, startTime }, request }) => {
      const [snapshot, nowMs] = [snapshots.current(), clock.now()];
      const serviceDate = date ?? localDay(nowMs, snapshot.plan.timeZone);
      const view = findRun(snapshot, { tripId, serviceDate, startTime });
      if (!view || view.state === 'deleted') {
        throw new Refusal('not_found', 'No trip with this id runs on that date.');
      }
      const disruptionIds = disruptionIdsOfTrain(snapshot, view, nowMs);
      return {
        trip: describeTrip(snapshot, view),
        disruptions: disruptionsOf(snapshot, [{ disruptionIds }], callerLanguages(request), nowMs),
        updatedAt: toInstant(nowMs),
        live: snapshot.live,
      };
    },
  );

export const boardsFeature = (context: Context): Feature => ({
  endpoints: [
    boardEndpoint(context, 'departures', DepartureBoard, departureBoard),
    boardEndpoint(context, 'arrivals', ArrivalBoard, arrivalBoard),
    tripEndpoint(context),
  ],
});

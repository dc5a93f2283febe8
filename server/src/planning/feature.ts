import { PageRequest, queryFault, type JourneyQuery } from '@perron/domain/journey-query';
import { LIMITS } from '@perron/domain/limits';
import type { Place } from '@perron/domain/place';
import { JourneyPage, PlanB, PlannedJourney } from '@perron/domain/planning';
import type { Context, Feature } from '../feature';
import { callerLanguages } from '../http/caller';
import { endpoint } from '../http/endpoint';
import { Refusal } from '../http/refusal';
import { refreshJourney } from '../journeys/refresh';
import type { Timetable } from '../timetable/timetable';
import type { Walking } from '../walking/walking';
import { knownStation } from './ends';
import { planPage } from './page';
import { planB } from './plan-b';

const FAULTS = {
  same_place: 'From and to must differ',
  date_out_of_range: `The time must be from ${LIMITS.planDaysBack} day ago to ${LIMITS.planDaysAhead} days ahead`,
};

function checkQuery(plan: Timetable, query: JourneyQuery, nowMs: number): void {
  // Two ids may lead to one station.
  const current = ({ stationId, ...place }: Place) => ({
    ...place,
    stationId: stationId && plan.stations[knownStation(plan, stationId)].id,
  });
  const fault = queryFault({ ...query, from: current(query.from), to: current(query.to) }, nowMs);
  if (fault) throw new Refusal(fault, FAULTS[fault]);
}

export const planningFeature = ({ snapshots, clock }: Context, walking: Walking): Feature => ({
  endpoints: [
    endpoint(
      {
        method: 'post',
        path: '/v1/journeys',
        summary: 'A page of journeys between two places',
        body: PageRequest,
        response: JourneyPage,
      },
      ({ body, request }) => {
        const [snapshot, nowMs] = [snapshots.current(), clock.now()];
        checkQuery(snapshot.plan, body, nowMs);
        return planPage(snapshot, body, { walking, nowMs, languages: callerLanguages(request) });
      },
    ),
    endpoint(
      {
        method: 'post',
        path: '/v1/journeys/plan-b',
        summary: 'What to take if a journey has failed, or may fail',
        body: PlannedJourney,
        response: PlanB,
      },
      ({ body: { query, journey } }) => {
        const [snapshot, nowMs] = [snapshots.current(), clock.now()];
        return planB(
          snapshot,
          { query, journey: refreshJourney(snapshot, journey, nowMs) },
          { walking, nowMs },
        );
      },
    ),
  ],
});

import { PageOf, StationRecord, StationSummary } from '@perron/domain/editing';
import { searchWords } from '@perron/domain/search-text';
import { stationSearch } from '@perron/domain/station-search';
import { Id } from '@perron/domain/values';
import { z } from 'zod';
import { endpoint } from '../http/endpoint';
import { Refusal } from '../http/refusal';
import { perPlan } from '../timetable/per-plan';
import type { Timetable } from '../timetable/timetable';
import type { Desk } from './desk';
import { listQuery, pageOf } from './paging';
import { alphabetically, contentOf } from './station-content';
import { idsOfStation } from './station-ids';
import { stationSummaries } from './station-summaries';

const hasContent = ({ facilityCount, shopCount }: StationSummary) => facilityCount + shopCount > 0;

const STATES = {
  empty: (station: StationSummary) => !station.gone && !hasContent(station),
  gone: (station: StationSummary) => station.gone,
};

const Listing = listQuery(['match', 'name', 'dailyDepartures', 'facilityCount', 'shopCount'], 'asc').extend({
  state: z.enum(['empty', 'gone']).optional(),
});

const searchOf = perPlan((plan) => stationSearch(plan.stations));

/** Best match first, as travellers find them; then the gone stations whose words fit. */
function search(plan: Timetable, summaries: Map<string, StationSummary>, typed: string): StationSummary[] {
  const words = searchWords(typed);
  const fits = ({ id, name }: StationSummary) =>
    words.every((word) => searchWords(`${name} ${id}`).some((own) => own.startsWith(word)));
  const ids = [
    typed,
    ...searchOf(plan)(typed, { limit: plan.stations.length }).map(({ id }) => id),
    ...[...summaries.values()].filter((station) => station.gone && fits(station)).map(({ id }) => id),
  ];
  return [...new Set(ids)].flatMap((id) => summaries.get(id) ?? []);
}

function sorted(stations: StationSummary[], { sort, order, q }: z.infer<typeof Listing>) {
  if (sort === 'match') return q ? stations : stations.sort((a, b) => b.dailyDepartures - a.dailyDepartures);
  const direction = order === 'asc' ? 1 : -1;
  return stations.sort((a, b) =>
    sort === 'name'
      ? direction * alphabetically(a.name, b.name)
      : direction * (a[sort] - b[sort]) || alphabetically(a.name, b.name),
  );
}

export const stationEndpoints = ({ db, clock, guard, plan: currentPlan }: Desk) => [
  endpoint(
    {
      method: 'get',
      path: '/v1/admin/stations',
      summary: 'A page of stations, with how much content each has',
      guard,
      query: Listing,
      response: PageOf(StationSummary),
    },
    async ({ query }) => {
      const plan = currentPlan();
      const summaries = await stationSummaries(db, plan, new Date(clock.now()));
      const found = query.q ? search(plan, summaries, query.q) : [...summaries.values()];
      return pageOf(sorted(query.state ? found.filter(STATES[query.state]) : found, query), query);
    },
  ),

  endpoint(
    {
      method: 'get',
      path: '/v1/admin/stations/:id',
      summary: 'A station with all its content, also if the timetable no longer has it',
      guard,
      params: z.object({ id: Id }),
      response: StationRecord,
    },
    async ({ params }) => {
      const plan = currentPlan();
      const [id] = idsOfStation(plan, params.id);
      const summary = (await stationSummaries(db, plan, new Date(clock.now()))).get(id);
      if (!summary) throw new Refusal('not_found', 'There is no such station.');
      return { ...summary, ...(await contentOf(db, plan, id)) };
    },
  ),
];

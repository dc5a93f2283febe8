import { Network, type Credit } from '@perron/domain/network';
import { StationList } from '@perron/domain/station';
import { toInstant } from '@perron/domain/time';
import type { Context, Feature } from '../feature';
import { endpoint, type Endpoint } from '../http/endpoint';
import { dateOf } from '../timetable/calendar';
import { preparedStationList } from './station-list';

const networkEndpoint = (
  { snapshots, settings, clock, mail, sms, push }: Context,
  placeCredits: () => Credit[],
) =>
  endpoint(
    {
      method: 'get',
      path: '/v1/network',
      summary: 'The network, and what this server offers',
      response: Network,
    },
    () => {
      const { plan, live } = snapshots.current();
      const credits = placeCredits();
      return {
        name: settings.NETWORK_NAME ?? plan.name,
        timeZone: plan.timeZone,
        bounds: settings.MAP_BOUNDS ?? plan.bounds,
        validFrom: dateOf(plan.firstDay),
        validUntil: dateOf(plan.lastDay),
        timetableVersion: plan.version,
        now: toInstant(clock.now()),
        live,
        features: {
          mail: Boolean(mail),
          sms: Boolean(sms),
          push: Boolean(push),
          addresses: credits.length > 0,
        },
        credits: [...plan.credits, ...credits],
      };
    },
  );

function stationsEndpoint({ snapshots, settings }: Context): Endpoint {
  const listOf = preparedStationList(settings);
  return {
    method: 'get',
    path: '/v1/stations',
    summary: 'Every station, with an ETag',
    status: 200,
    response: StationList,
    async handle(request, response) {
      const { tag, bodies } = await listOf(snapshots.current());
      response.set({ ETag: tag, 'Cache-Control': 'no-cache' }).vary('Accept-Encoding');
      // Express's own check never says "fresh" to fetch, which sends "no-cache" with each conditional request.
      if (request.get('If-None-Match')?.includes(tag.replace('W/', '')))
        return void response.status(304).end();

      const encoding = (['br', 'gzip'] as const).find((name) => request.acceptsEncodings(name));
      if (encoding) response.set('Content-Encoding', encoding);
      response.type('json').send(bodies[encoding ?? 'identity']);
    },
  };
}

export const stationsFeature = (context: Context, placeCredits: () => Credit[]): Feature => ({
  endpoints: [networkEndpoint(context, placeCredits), stationsEndpoint(context)],
});

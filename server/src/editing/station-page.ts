import { StationPage } from '@perron/domain/station-content';
import { z } from 'zod';
import type { Context } from '../feature';
import { endpoint } from '../http/endpoint';
import { Refusal } from '../http/refusal';
import { publicStation } from '../stations/public-station';
import { findStation } from '../timetable/lookup';
import { contentOf } from './station-content';

export const stationPageEndpoint = ({ db, snapshots, settings }: Context) =>
  endpoint(
    {
      method: 'get',
      path: '/v1/stations/:id',
      summary: 'A station with its facilities and shops',
      params: z.object({ id: z.string() }),
      response: StationPage,
    },
    async ({ params }) => {
      const snapshot = snapshots.current();
      const index = findStation(snapshot.plan, params.id);
      if (index === undefined) throw new Refusal('not_found', 'There is no such station.');
      const station = publicStation(snapshot, index, settings);
      // Parsing leaves out what only editors may see, such as their addresses.
      return StationPage.parse({ station, ...(await contentOf(db, snapshot.plan, station.id)) });
    },
  );

import { ContentMove, type NamedStation } from '@perron/domain/editing';
import { Id } from '@perron/domain/values';
import { eq, inArray, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { endpoint } from '../http/endpoint';
import { Refusal } from '../http/refusal';
import { DISRUPTIONS, FACILITIES, SHOPS } from './collections';
import type { Desk } from './desk';
import { loadRecords, saveEdits } from './edits';
import { STEP_FREE, type RecordKind } from './record-kinds';
import { chosenStation, idsOfStation, planStation } from './station-ids';
import { stepFreeStates } from './tables';

export const moveEndpoint = ({ guard, edit }: Desk) =>
  endpoint(
    {
      method: 'post',
      path: '/v1/admin/stations/:id/move',
      summary: 'Move all content of a station that has gone to another',
      guard,
      params: z.object({ id: Id }),
      body: ContentMove,
      response: z.object({ moved: z.int() }),
    },
    ({ actor, params: { id: goneId }, body }) =>
      edit(actor, async (tx, plan, by) => {
        if (planStation(plan, goneId)) {
          throw new Refusal(
            'edit_conflict',
            'This station is in the timetable, so its content stays with it.',
          );
        }
        const target = chosenStation(plan, body.toStationId, 'toStationId');
        const replace = (station: NamedStation) => (station.id === goneId ? target : station);

        async function move<Values>(kind: RecordKind<Values>, condition?: SQL, { discard = false } = {}) {
          const records = await loadRecords(tx, kind, plan, condition);
          const edits = records.map((before) =>
            discard ? { before } : { before, after: kind.withStations(before, replace) },
          );
          await saveEdits(tx, kind, edits, { ...by, via: 'move' });
          return edits.length;
        }

        // What an editor said of the new station is surer than what held at the old one.
        const ownStates = await tx.$count(
          stepFreeStates,
          inArray(stepFreeStates.stationId, idsOfStation(plan, target.id)),
        );
        const moved =
          (await move(FACILITIES, FACILITIES.isAt([goneId]))) +
          (await move(SHOPS, SHOPS.isAt([goneId]))) +
          (await move(DISRUPTIONS, DISRUPTIONS.isAt([goneId]))) +
          (await move(STEP_FREE, eq(stepFreeStates.stationId, goneId), { discard: ownStates > 0 }));
        if (moved === 0) throw new Refusal('not_found', 'This station has no content left to move.');
        return { moved };
      }),
  );

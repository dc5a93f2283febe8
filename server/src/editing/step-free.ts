import { StepFreeChoice } from '@perron/domain/editing';
import { Id } from '@perron/domain/values';
import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import { endpoint } from '../http/endpoint';
import { Refusal } from '../http/refusal';
import type { Desk } from './desk';
import { loadRecords, saveEdits, type Edit } from './edits';
import { STEP_FREE, type Stored, type ValuesOf } from './record-kinds';
import { idsOfStation, planStation } from './station-ids';
import { stepFreeStates } from './tables';

type State = ValuesOf<typeof stepFreeStates>;

const oldestFirst = (states: Stored<State>[]) =>
  states.toSorted((a, b) => a.updatedAt.getTime() - b.updatedAt.getTime());

/** Two stations that have merged may each bring a state; the newer one holds. */
export const stepFreeByStation = (states: Stored<State>[]) =>
  new Map(oldestFirst(states).map(({ stationId, stepFree }) => [stationId, stepFree]));

export const stepFreeEndpoint = ({ guard, edit }: Desk) =>
  endpoint(
    {
      method: 'put',
      path: '/v1/admin/stations/:id/step-free',
      summary: "Overrule the timetable's step-free state of a station, or follow it again",
      guard,
      params: z.object({ id: Id }),
      body: StepFreeChoice,
    },
    ({ actor, params, body: { stepFree, was } }) =>
      edit(actor, async (tx, plan, by) => {
        const station = planStation(plan, params.id);
        if (!station) throw new Refusal('not_found', 'The timetable has no such station.');
        const here = inArray(stepFreeStates.stationId, idsOfStation(plan, station.id));
        const states = oldestFirst(await loadRecords(tx, STEP_FREE, plan, here));
        const current = states.at(-1);
        if ((current?.stepFree ?? null) === stepFree) return;
        if ((current?.stepFree ?? null) !== was) {
          throw new Refusal(
            'edit_conflict',
            'Another editor has just changed this. Check it, and choose again.',
          );
        }

        const edits: Edit<State>[] = states.map((before) => ({ before }));
        if (stepFree) {
          const after = { stationId: station.id, stationName: station.name, stepFree };
          edits.splice(-1, 1, { before: current, after });
        }
        await saveEdits(tx, STEP_FREE, edits, by);
      }),
  );

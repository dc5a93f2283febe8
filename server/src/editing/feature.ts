import type { Context, Feature } from '../feature';
import { collectionEndpoints } from './collection-endpoints';
import { DISRUPTIONS, FACILITIES, SHOPS } from './collections';
import { csvEndpoints } from './csv/endpoints';
import { FACILITY_SHEET, SHOP_SHEET } from './csv/sheets';
import { openDesk } from './desk';
import { editLogEndpoint } from './edit-log';
import { EditorialCopy } from './editorial-copy';
import { moveEndpoint } from './move';
import { stationEndpoints } from './station-endpoints';
import { stationPageEndpoint } from './station-page';
import { stepFreeEndpoint } from './step-free';

/** How soon this process hears of an edit that was made through another. */
const REFRESH_SECONDS = 2;

export function editingFeature(context: Context): Feature {
  const editorial = new EditorialCopy(context);
  const desk = openDesk(context, editorial);
  return {
    endpoints: [
      stationPageEndpoint(context),
      ...stationEndpoints(desk),
      stepFreeEndpoint(desk),
      moveEndpoint(desk),
      // Before the collections, which would take "export" for an id.
      ...csvEndpoints(desk, FACILITY_SHEET),
      ...csvEndpoints(desk, SHOP_SHEET),
      ...collectionEndpoints(desk, FACILITIES),
      ...collectionEndpoints(desk, SHOPS),
      ...collectionEndpoints(desk, DISRUPTIONS),
      editLogEndpoint(context),
    ],
    async start() {
      context.snapshots.onPlan(() => editorial.publish());
      await editorial.refresh();
      context.schedule.every(REFRESH_SECONDS, "editors' content", () => editorial.refresh());
    },
  };
}

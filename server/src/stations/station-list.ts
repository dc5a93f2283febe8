import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Editorial, Snapshot } from '../live/snapshot';
import { remembered } from '../remembered';
import type { Settings } from '../settings';
import { perPlan } from '../timetable/per-plan';
import { publicStation } from './public-station';

const STATIONS_PER_TURN = 1000;
/** The default of 11 takes seconds for a country, and saves little more. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

async function prepare(snapshot: Snapshot, settings: Settings) {
  const entries: string[] = [];
  for (const index of snapshot.plan.stations.keys()) {
    entries.push(JSON.stringify(publicStation(snapshot, index, settings)));
    if (entries.length % STATIONS_PER_TURN === 0) await nextTurn();
  }
  const identity = Buffer.from(`{"stations":[${entries.join()}]}`);
  const bodies = {
    br: await promisify(brotliCompress)(identity, BROTLI),
    gzip: await promisify(gzip)(identity),
    identity,
  };
  // The tag is weak because it stands for every encoding.
  return { bodies, tag: `W/"${createHash('sha256').update(identity).digest('base64url')}"` };
}

/** The answer to `GET /v1/stations`, written and compressed once for each plan and each change by editors. */
export function preparedStationList(settings: Settings) {
  const listsOf = perPlan(() => new WeakMap<Editorial['stepFree'], ReturnType<typeof prepare>>());
  return (snapshot: Snapshot) =>
    remembered(listsOf(snapshot.plan), snapshot.editorial.stepFree, () => prepare(snapshot, settings));
}

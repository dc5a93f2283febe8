import { setImmediate as nextTurn } from 'node:timers/promises';
import { searchWords } from '@perron/domain/search-text';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { doorAt, doorPoint } from '../door';
import { placeKeys, WORD_FIELDS } from '../keys';
import { places, placeWords, type PlaceRow } from '../tables';
import { wholeName } from '../words';
import { mergeSpots } from './merge-spots';
import { carryOverOtherFamilies, createNextPlaces, NEXT_PLACES, swapInNextPlaces } from './next-places';
import type { Spot } from './source';
import { insertMany, Staging } from './staging';
import { Towns } from './towns';

/** Spots that follow one another in a file, and differ only in their doors. */
type Run = Pick<PlaceRow, 'type' | 'name' | 'town' | 'doors'>;

const LONGEST_RUN = 30;
const ROWS_PER_TURN = 100;

/** A square degree at a time is merged, so that a country's commonest street name need not fit in memory. */
const squareOf = ({ lat, lon }: Spot) => Math.floor(lat) * 360 + Math.floor(lon);

function spotsOf(runs: Run[]): Spot[] {
  const spots = [];
  for (const { type, name, town, doors } of runs) {
    for (const door of doors) {
      const { lat, lon } = doorPoint(door);
      spots.push({ type, name, number: door[0], postcode: door[1], town, lat, lon });
    }
  }
  return spots;
}

/** Gathers an import's spots, then merges them with one another and, unless it replaces them, with the places that are there. */
export async function placeWriter(tx: Transaction, replace: boolean) {
  const staging = await Staging.create<Run>(tx, 'staged_spots', ({ doors }) => doors.length);
  const towns = new Towns();

  async function addFormerRuns(families: Map<string, Run[]>) {
    const { family, type, name, town, doors } = places;
    const rows = await tx
      .select({ family, type, name, town, doors })
      .from(places)
      .where(sql`${family} = any(${sql.param([...families.keys()])})`);
    for (const row of rows) families.get(row.family)?.unshift(row);
  }

  /** It pauses now and then, so that the insert that runs beside it gets sent. */
  async function merge(families: Map<string, Run[]>) {
    const rows = [];
    for (const [family, runs] of families) {
      for (const row of mergeSpots(spotsOf(runs.reverse()), towns)) {
        if (rows.push({ ...row, family, keys: placeKeys(row) }) % ROWS_PER_TURN === 1) await nextTurn();
      }
    }
    return rows;
  }

  return {
    async add(spots: Spot[]): Promise<void> {
      for (let from = 0, to = 0; from < spots.length; from = to) {
        const { type, name, town } = spots[from];
        const square = squareOf(spots[from]);
        const doors = [];
        for (; to < spots.length && doors.length < LONGEST_RUN; to++) {
          const spot = spots[to];
          if (spot.name !== name || spot.town !== town || spot.type !== type || squareOf(spot) !== square)
            break;
          towns.note(spot);
          doors.push(doorAt(spot));
        }
        staging.add(`${square} ${type} ${wholeName(searchWords(name))}`, { type, name, town, doors });
      }
      await staging.flushIfFull();
    },

    async finish(onProgress: (share: number) => void): Promise<void> {
      await createNextPlaces(tx);
      let merged: object[] = [];
      for await (const [families, share] of staging.groups()) {
        if (!replace) await addFormerRuns(families);
        [, merged] = await Promise.all([insertMany(tx, NEXT_PLACES, merged), merge(families)]);
        onProgress(share);
      }
      await insertMany(tx, NEXT_PLACES, merged);
      await tx.execute(sql`
        insert into ${placeWords}
        select distinct key from ${NEXT_PLACES}, unnest(tsvector_to_array(keys)) key
        where left(key, 1) = any(${sql.param(WORD_FIELDS)})
        on conflict do nothing`);
      if (!replace) await carryOverOtherFamilies(tx);
      await swapInNextPlaces(tx);
    },
  };
}

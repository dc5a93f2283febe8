import { searchWords } from '@perron/domain/search-text';
import { getTableColumns, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { placeKeys, WORD_FIELDS } from '../keys';
import { places, placeWords } from '../tables';
import { wholeName } from '../words';
import { mergeSpots } from './merge-spots';
import type { Spot } from './source';
import { insertMany, Staging } from './staging';
import { Towns } from './towns';

/** Without its field names, a spot takes half the room in the staging table. */
const pack = ({ type, name, number, postcode, town, lat, lon }: Spot) =>
  [type, name, number, postcode, town, lat, lon] as const;
type Packed = ReturnType<typeof pack>;
const unpack = ([type, name, number, postcode, town, lat, lon]: Packed): Spot => ({
  type,
  name,
  number,
  postcode,
  town,
  lat,
  lon,
});

/** Gathers an import's spots, then merges them into the places that are there. */
export async function placeWriter(tx: Transaction) {
  const staging = await Staging.create<Packed>(tx, 'staged_spots');
  const towns = new Towns();
  let last = { name: '', whole: '' };

  /** Takes these families out of the table, and puts their spots after the new ones. */
  async function reopen(families: Map<string, Packed[]>) {
    const { keys, ...columns } = getTableColumns(places);
    const rows = await tx
      .delete(places)
      .where(sql`${places.family} = any(${sql.param([...families.keys()])})`)
      .returning(columns);
    for (const { family, type, name, town, doors } of rows) {
      const spots = families.get(family);
      for (const [number, postcode, lat, lon] of doors)
        spots?.push([type, name, number, postcode, town, lat, lon]);
    }
  }

  return {
    async add(spots: Spot[]): Promise<void> {
      for (const spot of spots) {
        if (spot.name !== last.name) last = { name: spot.name, whole: wholeName(searchWords(spot.name)) };
        towns.note(spot);
        // A square degree at a time, so that a country's commonest street name need not fit in memory.
        staging.add(`${Math.floor(spot.lat)} ${Math.floor(spot.lon)} ${spot.type} ${last.whole}`, pack(spot));
      }
      await staging.flushIfFull();
    },

    async finish(onProgress: (share: number) => void): Promise<void> {
      for await (const [families, share] of staging.groups()) {
        for (const spots of families.values()) spots.reverse();
        await reopen(families);
        const rows = [...families].flatMap(([family, newestFirst]) =>
          mergeSpots(newestFirst.map(unpack), towns).map((row) => ({ ...row, family, keys: placeKeys(row) })),
        );
        await insertMany(tx, places, rows);
        onProgress(share);
      }
      await tx.execute(sql`
        insert into ${placeWords}
        select distinct key from ${places}, unnest(tsvector_to_array(keys)) key
        where left(key, 1) = any(${sql.param(WORD_FIELDS)})
        on conflict do nothing`);
    },
  };
}

import { Disruption } from '@perron/domain/disruption';
import {
  DisruptionDraft,
  DisruptionRecord,
  FacilityDraft,
  FacilityRecord,
  ShopDraft,
  ShopRecord,
  type NamedStation,
  type Stamp,
} from '@perron/domain/editing';
import { FacilityCategory } from '@perron/domain/station-content';
import { toInstant } from '@perron/domain/time';
import { and, eq, gt, inArray, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { hasNotEnded } from './editorial-copy';
import { DISRUPTION, FACILITY, SHOP, type RecordKind, type Stored, type ValuesOf } from './record-kinds';
import { facilities, shops, writtenDisruptions } from './tables';
import { describeWritten } from './written-disruption';

/** Refuses an id that is no station, naming the field at `path`. */
type StationChooser = (id: string, path: string) => NamedStation;

/** A kind of record as the API offers it. */
export interface Collection<Values, Draft, Item, Filter> extends RecordKind<Values> {
  name: string;
  Draft: z.ZodType<Draft>;
  Item: z.ZodType<Item>;
  Filter: z.ZodObject & z.ZodType<Filter>;
  /** The first is the default. */
  sorts: Record<string, SQLWrapper[]>;
  matches(filter: Filter, now: Date): SQL | undefined;
  isAt(stationIds: string[]): SQL | undefined;
  fromDraft(draft: Draft, choose: StationChooser): Values;
  toItem(record: Stored<Values>): Item;
}

const stampOf = ({ id, version, updatedAt, updatedBy }: Stored<unknown>): Stamp => ({
  id,
  version,
  updatedAt: toInstant(updatedAt.getTime()),
  updatedBy,
});

function atChosenStation<Draft extends { stationId: string }>(draft: Draft, choose: StationChooser) {
  const { id, name } = choose(draft.stationId, 'stationId');
  return { ...draft, stationId: id, stationName: name };
}

const caseless = (column: SQLWrapper) => sql`lower(${column})`;

const FacilityFilter = z.object({ category: FacilityCategory.optional() });

export const FACILITIES: Collection<
  ValuesOf<typeof facilities>,
  FacilityDraft,
  FacilityRecord,
  z.infer<typeof FacilityFilter>
> = {
  ...FACILITY,
  name: 'facilities',
  Draft: FacilityDraft,
  Item: FacilityRecord,
  Filter: FacilityFilter,
  sorts: {
    stationName: [caseless(facilities.stationName), facilities.category],
    category: [facilities.category, caseless(facilities.stationName)],
    updatedAt: [facilities.updatedAt],
  },
  matches: ({ category }) => category && eq(facilities.category, category),
  isAt: (stationIds) => inArray(facilities.stationId, stationIds),
  fromDraft: atChosenStation,
  toItem: (record) => FacilityRecord.parse({ ...record, ...stampOf(record) }),
};

export const SHOPS: Collection<ValuesOf<typeof shops>, ShopDraft, ShopRecord, object> = {
  ...SHOP,
  name: 'shops',
  Draft: ShopDraft,
  Item: ShopRecord,
  Filter: z.object({}),
  sorts: {
    stationName: [caseless(shops.stationName), caseless(shops.name)],
    name: [caseless(shops.name), caseless(shops.stationName)],
    category: [caseless(shops.category), caseless(shops.name)],
    updatedAt: [shops.updatedAt],
  },
  matches: () => undefined,
  isAt: (stationIds) => inArray(shops.stationId, stationIds),
  fromDraft: atChosenStation,
  toItem: (record) => ShopRecord.parse({ ...record, ...stampOf(record) }),
};

const DisruptionFilter = z.object({
  kind: Disruption.shape.kind.optional(),
  period: z.enum(['current', 'upcoming', 'ended']).optional(),
});

export const DISRUPTIONS: Collection<
  ValuesOf<typeof writtenDisruptions>,
  DisruptionDraft,
  DisruptionRecord,
  z.infer<typeof DisruptionFilter>
> = {
  ...DISRUPTION,
  name: 'disruptions',
  Draft: DisruptionDraft,
  Item: DisruptionRecord,
  Filter: DisruptionFilter,
  sorts: {
    start: [writtenDisruptions.startsAt],
    title: [caseless(writtenDisruptions.title)],
    updatedAt: [writtenDisruptions.updatedAt],
  },
  matches({ kind, period }, now) {
    const periods = {
      current: and(lte(writtenDisruptions.startsAt, now), hasNotEnded(now)),
      upcoming: gt(writtenDisruptions.startsAt, now),
      ended: lte(writtenDisruptions.endsAt, now),
    };
    return and(kind && eq(writtenDisruptions.kind, kind), period && periods[period]);
  },
  isAt: (stationIds) =>
    or(...stationIds.map((id) => sql`${writtenDisruptions.stations} @> ${JSON.stringify([{ id }])}`)),
  fromDraft: ({ affectedStationIds, start, end, ...texts }, choose) =>
    DISRUPTION.withStations(
      {
        ...texts,
        stations: affectedStationIds.map((id) => ({ id, name: '' })),
        startsAt: new Date(start),
        endsAt: end ? new Date(end) : null,
      },
      ({ id }) => choose(id, 'affectedStationIds'),
    ),
  toItem: (record) => ({
    ...describeWritten(record),
    ...stampOf(record),
    route: record.route,
    stations: record.stations,
  }),
};

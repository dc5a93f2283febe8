import { PageOf, Versioned } from '@perron/domain/editing';
import { Id } from '@perron/domain/values';
import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { hasWords } from '../db/word-search';
import { endpoint, type Endpoint } from '../http/endpoint';
import { Refusal } from '../http/refusal';
import type { Timetable } from '../timetable/timetable';
import type { Collection } from './collections';
import type { Desk } from './desk';
import { asRecords, loadRecords, saveEdits, saysTheSame } from './edits';
import { listQuery, paged } from './paging';
import { chosenStation, idsOfStation } from './station-ids';
import { RecordPath, requireVersion, SeenVersion } from './versions';

/** List, add, read, change and remove. */
export function collectionEndpoints<Values, Draft, Item, Filter>(
  { db, clock, guard, edit, plan: currentPlan }: Desk,
  kind: Collection<Values, Draft, Item, Filter>,
): Endpoint[] {
  const { name, subject, table, Draft, Item, Filter } = kind;
  const all = { path: `/v1/admin/${name}`, guard };
  const one = { path: `${all.path}/:id`, guard, params: RecordPath };
  const Listing = listQuery(Object.keys(kind.sorts), 'asc').extend({ stationId: Id.optional() });

  async function load(from: Database | Transaction, plan: Timetable, id: string) {
    const [record] = await loadRecords(from, kind, plan, eq(table.id, id));
    if (!record) throw new Refusal('not_found', `This ${subject} does not exist, or has been removed.`);
    return record;
  }

  return [
    endpoint(
      {
        ...all,
        method: 'get',
        summary: `A page of ${name}`,
        query: Filter.extend(Listing.shape) as typeof Listing,
        response: PageOf(Item),
      },
      async ({ query }) => {
        const plan = currentPlan();
        const wanted = and(
          kind.matches(Filter.parse(query), new Date(clock.now())),
          query.stationId ? kind.isAt(idsOfStation(plan, query.stationId)) : undefined,
          hasWords(table.words, query.q),
        );
        const [rows, total] = await Promise.all([
          paged(
            db.select().from(table).where(wanted).$dynamic(),
            [...kind.sorts[query.sort], table.id],
            query,
          ),
          db.$count(table, wanted),
        ]);
        return { items: asRecords(kind, plan, rows).map(kind.toItem), total };
      },
    ),

    endpoint(
      { ...all, method: 'post', summary: `Add a ${subject}`, status: 201, body: Draft, response: Item },
      ({ actor, body }) =>
        edit(actor, async (tx, plan, by) => {
          const after = kind.fromDraft(body, (id, path) => chosenStation(plan, id, path));
          const [saved] = await saveEdits(tx, kind, [{ after }], by);
          return kind.toItem(saved);
        }),
    ),

    endpoint({ ...one, method: 'get', summary: `One ${subject}`, response: Item }, async ({ params }) =>
      kind.toItem(await load(db, currentPlan(), params.id)),
    ),

    endpoint(
      { ...one, method: 'put', summary: `Change a ${subject}`, body: Versioned.and(Draft), response: Item },
      ({ actor, params, body }) =>
        edit(actor, async (tx, plan, by) => {
          const before = await load(tx, plan, params.id);
          const after = kind.fromDraft(body, (id, path) =>
            chosenStation(plan, id, path, kind.stations(before)),
          );
          if (saysTheSame(kind, before, after)) return kind.toItem(before);
          requireVersion(before, body.version);
          const [saved] = await saveEdits(tx, kind, [{ before, after }], by);
          return kind.toItem(saved);
        }),
    ),

    endpoint(
      { ...one, method: 'delete', summary: `Remove a ${subject}`, query: SeenVersion },
      ({ actor, params, query }) =>
        edit(actor, async (tx, plan, by) => {
          const before = await load(tx, plan, params.id);
          requireVersion(before, query.version);
          await saveEdits(tx, kind, [{ before }], by);
        }),
    ),
  ];
}

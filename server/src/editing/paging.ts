import { LIMITS } from '@perron/domain/limits';
import { Text } from '@perron/domain/values';
import { asc, desc, type SQLWrapper } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { z } from 'zod';

const Order = z.enum(['asc', 'desc']);

const Paging = z.object({
  q: Text.trim().max(LIMITS.searchLength).optional(),
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
  perPage: z.coerce.number().int().min(1).max(500).default(25),
  order: Order,
});
type Paging = z.infer<typeof Paging>;

/** What every list of the panel takes. The first of `sorts` is the default. */
export const listQuery = <const Sort extends string>(sorts: Sort[], order: Paging['order']) =>
  Paging.extend({ sort: z.enum(sorts).prefault(sorts[0]), order: Order.default(order) });

const skipped = ({ page, perPage }: Paging) => (page - 1) * perPage;

/** The last of `keys` must be unique, so that pages neither skip nor repeat. */
export const paged = <Query extends PgSelect>(query: Query, keys: SQLWrapper[], paging: Paging) =>
  query
    .orderBy(...keys.map(paging.order === 'asc' ? asc : desc))
    .limit(paging.perPage)
    .offset(skipped(paging));

export const pageOf = <Item>(sorted: Item[], paging: Paging) => ({
  items: sorted.slice(skipped(paging), skipped(paging) + paging.perPage),
  total: sorted.length,
});

import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../../db/database';

/** Sizes count the points that items hold. */
const SIZE_IN_MEMORY = 10_000;
const SIZE_PER_ROW = 200;
const ROWS_PER_FETCH = 300;

/** For a row whose fields are named as its columns are. */
export const columnList = (row: object) => sql.join(Object.keys(row).map(sql.identifier), sql`, `);

/** Sends the rows as one JSON value, which is many times quicker than a parameter for each field. */
export async function insertMany(tx: Transaction, table: SQLWrapper, rows: object[]): Promise<void> {
  if (rows.length === 0) return;
  const columns = columnList(rows[0]);
  await tx.execute(sql`
    insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`);
}

/** Groups more items than memory holds, by way of a temporary table that PostgreSQL sorts. */
export class Staging<Item> {
  readonly #openRows = new Map<string, { items: Item[]; size: number }>();
  #waiting: { key: string; turn: number; items: Item[] }[] = [];
  #waitingSize = 0;
  #rows = 0;

  private constructor(
    private readonly tx: Transaction,
    private readonly table: SQLWrapper,
    private readonly sizeOf: (item: Item) => number,
  ) {}

  static async create<Item>(
    tx: Transaction,
    name: string,
    sizeOf: (item: Item) => number,
  ): Promise<Staging<Item>> {
    const table = sql.identifier(name);
    await tx.execute(
      sql`create temporary table ${table} (key text collate "C", turn integer, items json) on commit drop`,
    );
    // Compressing what is read only once would take longer than writing it.
    await tx.execute(
      sql`alter table ${table} alter items set storage external, set (toast_tuple_target = 8160)`,
    );
    return new Staging(tx, table, sizeOf);
  }

  add(key: string, item: Item): void {
    let row = this.#openRows.get(key);
    if (!row || row.size >= SIZE_PER_ROW) {
      this.#openRows.set(key, (row = { items: [], size: 0 }));
      this.#waiting.push({ key, turn: this.#rows++, items: row.items });
    }
    row.items.push(item);
    row.size += this.sizeOf(item);
    this.#waitingSize += this.sizeOf(item);
  }

  async flushIfFull(): Promise<void> {
    if (this.#waitingSize >= SIZE_IN_MEMORY) await this.#flush();
  }

  /** Some whole groups at a time, each in the order of adding, with the share of the work that is then done. */
  async *groups(): AsyncGenerator<[Map<string, Item[]>, number]> {
    const { tx, table } = this;
    await this.#flush();
    await tx.execute(
      sql`declare ${table} no scroll cursor for select key, items from ${table} order by key, turn`,
    );
    let groups = new Map<string, Item[]>();
    for (let fetched = 0; fetched < this.#rows; fetched += ROWS_PER_FETCH) {
      const { rows } = await tx.execute<{ key: string; items: Item[] }>(
        sql`fetch ${sql.raw(String(ROWS_PER_FETCH))} from ${table}`,
      );
      let mayYield = groups.size > 0;
      for (const { key, items } of rows) {
        const group = groups.get(key);
        if (!group && mayYield) {
          yield [groups, fetched / this.#rows];
          [groups, mayYield] = [new Map(), false];
        }
        if (group) group.push(...items);
        else groups.set(key, items);
      }
    }
    await tx.execute(sql`close ${table}`);
    if (groups.size > 0) yield [groups, 1];
  }

  async #flush(): Promise<void> {
    await insertMany(this.tx, this.table, this.#waiting);
    this.#openRows.clear();
    this.#waiting = [];
    this.#waitingSize = 0;
  }
}

import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { Observable } from '../observable';
import { isTrip, TripRow, type DeviceTrip } from './device-trip';

/** The version is part of the key, so that a new shape never overwrites an old one. */
const KEY_PREFIX = 'perron.saved-trip.v1.';

export type KeyValueStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'>;

interface State {
  trips: DeviceTrip[];
  /** The last place given out in a queue. It rises with every change that a server should hear of. */
  lastQueued: number;
  /** Some row could not be read. It stays in storage until the traveller gives it up. */
  damaged: boolean;
  /** Some change could not be written. It holds in memory, and is tried again with the next. */
  full: boolean;
}

/** The saved trips and the queue, a row for each trip: one write holds both a change and its place in line. */
export class TripStore extends Observable<State> {
  private readonly byId = new Map<string, TripRow>();
  private readonly unreadable = new Set<string>();
  private readonly unwritten = new Set<string>();
  private lastQueued = 0;
  private writing = Promise.resolve(true);

  constructor(private readonly storage: KeyValueStorage) {
    super({ trips: [], lastQueued: 0, damaged: false, full: false });
  }

  async load(): Promise<void> {
    const keys = await this.storage.getAllKeys().catch(() => undefined);
    if (!keys) return this.publish({ damaged: true });
    const ids = keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
    // One by one, because on Android one oversized row fails a whole `multiGet`.
    await Promise.all(ids.map((id) => this.read(id).catch(() => this.unreadable.add(id))));
    this.show();
  }

  rows = () => [...this.byId.values()];

  row = (id: string) => this.byId.get(id);

  trip = (id: string) => this.snapshot().trips.find((trip) => trip.id === id);

  queueOf = (userId: string) =>
    this.rows()
      .filter((row): row is TripRow & { queued: number } => row.userId === userId && row.queued !== undefined)
      .sort((a, b) => a.queued - b.queued);

  nextInQueue = () => ++this.lastQueued;

  /** Shows the change at once. Resolves to whether it will also survive a restart. */
  commit(rows: TripRow[], droppedIds: string[] = []): Promise<boolean> {
    if (rows.length + droppedIds.length === 0) return this.writing;
    for (const row of rows) this.byId.set(row.id, row);
    for (const id of droppedIds) this.byId.delete(id);
    for (const id of [...rows.map((row) => row.id), ...droppedIds]) {
      this.unwritten.add(id);
      this.unreadable.delete(id);
    }
    this.show();
    return (this.writing = this.writing.then(() => this.flush()));
  }

  dropUnreadable = () => this.commit([], [...this.unreadable]);

  dropAll = () => this.commit([], [...this.byId.keys(), ...this.unreadable]);

  private async read(id: string) {
    const row = TripRow.parse(JSON.parse((await this.storage.getItem(KEY_PREFIX + id)) ?? ''));
    this.byId.set(id, { ...row, id });
    this.lastQueued = Math.max(this.lastQueued, row.queued ?? 0);
  }

  private write(id: string) {
    const row = this.byId.get(id);
    return row
      ? this.storage.setItem(KEY_PREFIX + id, JSON.stringify(row))
      : this.storage.removeItem(KEY_PREFIX + id);
  }

  private async flush() {
    const ids = [...this.unwritten];
    this.unwritten.clear();
    const failed = await this.writeEach(ids);
    // A delete further on may have made room.
    const stillFailed = await this.writeEach(failed);
    for (const id of stillFailed) this.unwritten.add(id);
    const full = stillFailed.length > 0;
    if (full !== this.snapshot().full) this.publish({ full });
    return !full;
  }

  private async writeEach(ids: string[]) {
    const failed: string[] = [];
    for (const id of ids) await this.write(id).catch(() => failed.push(id));
    return failed;
  }

  private show() {
    this.publish({
      trips: this.rows().filter(isTrip),
      lastQueued: this.lastQueued,
      damaged: this.unreadable.size > 0,
    });
  }
}

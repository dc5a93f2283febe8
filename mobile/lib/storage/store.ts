import AsyncStorage from '@react-native-async-storage/async-storage';
import { z, type ZodType } from 'zod';

export interface StoreDefinition<Value> {
  name: string;
  /** Part of the key, so that a new shape never overwrites an old one. */
  version: number;
  schema: ZodType<Value>;
  initial: NoInfer<Value>;
}

export const defineStore = <Value>(definition: StoreDefinition<Value>) => definition;

/** A list that loses only its damaged items. */
export const readableItems = <Item>(item: ZodType<Item>) =>
  z.array(z.unknown()).transform((items) =>
    items.flatMap((candidate) => {
      const parsed = item.safeParse(candidate);
      return parsed.success ? [parsed.data] : [];
    }),
  );

/** One value on the device. When storage is damaged or full, it carries on in memory. */
export class Store<Value> {
  private state: { value: Value; loaded: boolean };
  private readonly key: string;
  private readonly listeners = new Set<() => void>();
  private readonly loading: Promise<void>;

  constructor({ name, version, schema, initial }: StoreDefinition<Value>) {
    this.key = `perron.${name}.v${version}`;
    this.state = { value: initial, loaded: false };
    this.loading = AsyncStorage.getItem(this.key)
      .then((text) => (text === null ? initial : schema.parse(JSON.parse(text))))
      .catch(() => initial)
      .then((value) => this.show(value));
  }

  snapshot = () => this.state;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** The change shows at once. Resolves to whether it will also survive a restart. */
  update = async (change: (value: Value) => Value): Promise<boolean> => {
    if (!this.state.loaded) await this.loading;
    this.show(change(this.state.value));
    return AsyncStorage.setItem(this.key, JSON.stringify(this.state.value)).then(
      () => true,
      () => false,
    );
  };

  private show(value: Value) {
    this.state = { value, loaded: true };
    for (const listener of this.listeners) listener();
  }
}

import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { Store } from '../storage/store';

/** A random id, made at the first start, by which the server counts its limits. */
export async function readInstallId(): Promise<string> {
  const store = new Store({ name: 'install-id', version: 1, schema: z.uuid(), initial: randomUUID() });
  await store.update((id) => id);
  return store.snapshot().value;
}

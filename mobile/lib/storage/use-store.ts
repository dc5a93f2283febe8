import { useSyncExternalStore } from 'react';
import { requiredContext } from '../required-context';
import { Store, type StoreDefinition } from './store';

/** Opens each store once, so that every screen sees the same value. */
export function storeOpener() {
  const opened = new Map<StoreDefinition<unknown>, unknown>();
  function open<Value>(definition: StoreDefinition<Value>) {
    if (!opened.has(definition)) opened.set(definition, new Store(definition));
    return opened.get(definition) as Store<Value>;
  }
  const resetAll = () => Promise.all([...opened.keys()].map((each) => open(each).update(() => each.initial)));
  return Object.assign(open, { resetAll });
}

export const [StoresContext, useStoreOpener] = requiredContext<ReturnType<typeof storeOpener>>('stores');

export function useStore<Value>(definition: StoreDefinition<Value>) {
  const store = useStoreOpener()(definition);
  return { ...useSyncExternalStore(store.subscribe, store.snapshot), update: store.update };
}

import { useSyncExternalStore } from 'react';

/** State that lives outside React, and that screens follow with `useObserved`. */
export class Observable<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  snapshot = () => this.state;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  protected publish(change: Partial<State>): void {
    this.state = { ...this.state, ...change };
    for (const listener of this.listeners) listener();
  }
}

export const useObserved = <State>(source: Observable<State>) =>
  useSyncExternalStore(source.subscribe, source.snapshot);

import { useSyncExternalStore } from 'react';

export interface Observable<State> {
  get(): State;
  set(change: Partial<State>): void;
  subscribe(listener: () => void): () => void;
}

/** Given a name, it lasts through a reload of the tab. */
export function observable<State extends object>(
  initial: State,
  name?: string,
): Observable<State> {
  const listeners = new Set<() => void>();
  let state: State = {
    ...initial,
    ...JSON.parse((name && sessionStorage.getItem(name)) || '{}'),
  };
  return {
    get: () => state,
    set(change) {
      state = { ...state, ...change };
      if (name) {
        sessionStorage.setItem(name, JSON.stringify(state));
      }
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useObserved = <State>({
  subscribe,
  get,
}: Observable<State>): State => useSyncExternalStore(subscribe, get);

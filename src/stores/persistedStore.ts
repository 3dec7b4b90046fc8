import type { ZodType } from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '@/services/KeyValueStore';
import { useServices } from '@/services/useServices';

export interface PersistedStore<State> {
  /** Returns the one Zustand store that keeps this state in `keyValueStore`. */
  getInstance(keyValueStore: KeyValueStore): StoreApi<State>;
}

/** Stored state that fails `schema` is replaced by `defaults`; a missing field takes its default. */
export function definePersistedStore<State extends object>(
  name: string,
  schema: ZodType<State>,
  defaults: NoInfer<State>,
): PersistedStore<State> {
  const instances = new WeakMap<KeyValueStore, StoreApi<State>>();

  function createInstance(keyValueStore: KeyValueStore): StoreApi<State> {
    return createStore<State>()(
      persist(() => defaults, {
        name,
        storage: createJSONStorage(() => keyValueStore),
        merge: (storedState) =>
          schema.catch(defaults).parse(Object.assign({}, defaults, storedState)),
      }),
    );
  }

  return {
    getInstance(keyValueStore) {
      const instance = instances.get(keyValueStore) ?? createInstance(keyValueStore);
      instances.set(keyValueStore, instance);
      return instance;
    },
  };
}

/** Returns the state and Zustand's setState, which merges a partial state. */
export function usePersistedStore<State>(
  store: PersistedStore<State>,
): [State, StoreApi<State>['setState']] {
  const instance = store.getInstance(useServices().keyValueStore);
  return [useStore(instance), instance.setState];
}

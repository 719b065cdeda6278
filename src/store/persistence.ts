import type {Reducer, Store} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {PersistedState, Persistor} from 'redux-persist';
import * as v from 'valibot';
import {isRecord, parseJson} from '../rules/json';
import {draftSchema} from '../rules/note/schemas';
import {settingsSchema} from '../rules/settings';
import type {Queue} from '../services/queue';
import type {KeyValueStore} from '../types/device';
import {DamagedSettingsError} from './failure';

export type PersistedSlice = 'settings' | 'draft';

export interface Persistence {
  wrap<State>(slice: PersistedSlice, reducer: Reducer<State>): Reducer<State>;
  /** Rejects rather than give defaults, which redux-persist would then save over the data. */
  load(): Promise<{draftWasDamaged: boolean}>;
  /** Puts what was loaded into the store and saves every change from then on. */
  start(
    store: Store,
    onFailure: (slice: PersistedSlice, error: unknown) => void,
  ): Promise<void>;
  /** Resolves once the slice is in storage as it is now; rejects if it can't be. */
  flush(slice: PersistedSlice): Promise<void>;
}

/** redux-persist stores an object whose fields are each JSON again. */
function decodeSlice(value: string): unknown {
  const fields = parseJson(value);
  return (
    isRecord(fields) &&
    Object.fromEntries(
      Object.entries(fields).map(([name, json]) => [
        name,
        parseJson(String(json)),
      ]),
    )
  );
}

export function createPersistence(
  storage: KeyValueStore,
  queue: Queue,
): Persistence {
  const loaded: Partial<Record<PersistedSlice, object>> = {};
  const unsaved = new Map<PersistedSlice, string>();
  const failing = new Set<PersistedSlice>();
  let persistor: Persistor | undefined;
  let reportFailure: (slice: PersistedSlice, error: unknown) => void;

  /** Writes the latest value only, so that a slow disk builds no backlog. */
  const save = (slice: PersistedSlice): Promise<void> =>
    queue(async () => {
      const value = unsaved.get(slice);
      if (value === undefined) {
        return;
      }
      await storage.setItem(slice, value);
      failing.delete(slice);
      if (unsaved.get(slice) === value) {
        unsaved.delete(slice);
      }
    });

  function saveInBackground(
    slice: PersistedSlice,
    value: string,
  ): Promise<void> {
    unsaved.set(slice, value);
    return save(slice).catch(error => {
      if (!failing.has(slice)) {
        failing.add(slice);
        reportFailure(slice, error);
      }
    });
  }

  return {
    wrap: <State>(slice: PersistedSlice, reducer: Reducer<State>) =>
      persistReducer(
        {
          key: slice,
          keyPrefix: '',
          version: 1,
          timeout: 0,
          getStoredState: async () => loaded[slice] as PersistedState,
          storage: {
            getItem: storage.getItem,
            setItem: saveInBackground,
            removeItem: key => storage.removeMany([key]),
          },
        },
        reducer,
      ) as unknown as Reducer<State>,

    async load() {
      const {settings, draft} = await storage.getMany(['settings', 'draft']);
      if (typeof settings === 'string') {
        const check = v.safeParse(settingsSchema, decodeSlice(settings));
        if (!check.success) {
          throw new DamagedSettingsError();
        }
        loaded.settings = check.output;
      }
      const check = v.safeParse(draftSchema, decodeSlice(draft ?? ''));
      loaded.draft = check.success ? check.output : undefined;
      return {draftWasDamaged: typeof draft === 'string' && !check.success};
    },

    start: (store, onFailure) =>
      new Promise(resolve => {
        reportFailure = onFailure;
        if (persistor) {
          resolve();
        } else {
          persistor = persistStore(store, null, resolve);
        }
      }),

    async flush(slice) {
      await persistor?.flush();
      await save(slice);
    },
  };
}

import type {Reducer, Store} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {PersistedState, Persistor} from 'redux-persist';
import {isEmptySheet} from '../rules/note/note';
import {createQueue} from '../services/queue';
import {
  Unreadable,
  readValues,
  textOf,
  throwIfUnreadable,
} from '../services/storage/readValues';
import type {KeyValueStore} from '../types/device';
import type {Settings} from '../types/settings';
import {storedDraft, storedLanguage, storedSettings} from './storedSlices';

export type PersistedSlice = 'settings' | 'draft';

export type DraftFault = 'draftDamaged' | 'draftUnreadable';

export interface SaveListener {
  onSaved(slice: PersistedSlice): void;
  onFailed(slice: PersistedSlice, error: unknown): void;
}

export interface Persistence {
  wrap<State>(slice: PersistedSlice, reducer: Reducer<State>): Reducer<State>;
  /** Rejects rather than give defaults, which redux-persist would then save over the data. */
  load(): Promise<DraftFault | null>;
  /** The chosen language, for what shows before `start`. Null after it, or if it can't be read. */
  peekLanguage(): Promise<Settings['language'] | null>;
  /** Puts what was loaded into the store and saves every change from then on. */
  start(store: Store, listener: SaveListener): Promise<void>;
  /** Resolves once the slice is in storage as it is now; rejects if it can't be. */
  flush(slice: PersistedSlice): Promise<void>;
}

export function createPersistence(storage: KeyValueStore): Persistence {
  // Not the notes' queue: they share no key, and unlocking must not wait for an import.
  const queue = createQueue();
  const loaded: Partial<Record<PersistedSlice, object>> = {};
  const latest = new Map<PersistedSlice, string>();
  /** Null where that isn't known, as after a failed write. */
  let inStorage: Record<string, string | null> = {};
  let persistor: Persistor | undefined;
  let listener: SaveListener;
  /** A draft that can't be read may read next time, so only one with something on it may take its place. */
  let isDraftSetAside = false;

  async function write(slice: PersistedSlice, value: string): Promise<void> {
    inStorage[slice] = null;
    try {
      await storage.setItem(slice, value);
    } catch (error) {
      listener.onFailed(slice, error);
      throw error;
    }
    inStorage[slice] = value;
    listener.onSaved(slice);
  }

  /** Writes the latest value only, so that a slow disk builds no backlog. */
  const save = (slice: PersistedSlice): Promise<void> =>
    queue(async () => {
      const value = latest.get(slice);
      if (slice === 'draft' && isDraftSetAside) {
        const draft = storedDraft(value ?? '');
        if (!draft || isEmptySheet(draft)) {
          return;
        }
        isDraftSetAside = false;
      }
      if (value !== undefined && value !== inStorage[slice]) {
        await write(slice, value);
      }
    });

  function saveInBackground(
    slice: PersistedSlice,
    value: string,
  ): Promise<void> {
    latest.set(slice, value);
    // The listener has already reported the failure.
    return save(slice).catch(() => undefined);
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
      if (persistor) {
        return null;
      }
      const [settings, draft] = await readValues(storage, [
        'settings',
        'draft',
      ]);
      throwIfUnreadable(settings);
      inStorage = {settings, draft: textOf(draft)};
      loaded.settings =
        settings === null ? undefined : storedSettings(settings);
      loaded.draft = storedDraft(textOf(draft) ?? '');
      isDraftSetAside = draft instanceof Unreadable;
      if (draft === null || loaded.draft) {
        return null;
      }
      return isDraftSetAside ? 'draftUnreadable' : 'draftDamaged';
    },

    peekLanguage: () =>
      storage.getItem('settings').then(
        value => (persistor ? null : storedLanguage(value)),
        () => null,
      ),

    start: (store, saveListener) =>
      new Promise(resolve => {
        listener = saveListener;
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

import type {Reducer, Store} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {PersistedState, Persistor} from 'redux-persist';
import {isEmptySheet} from '../rules/note/note';
import {createQueue} from '../services/queue';
import {Unreadable, readValues, textOf} from '../services/storage/readValues';
import type {KeyValueStore} from '../types/device';
import type {Notice} from '../types/notice';
import type {Settings} from '../types/settings';
import {storedDraft, storedLanguage, storedSettings} from './storedSlices';

export type PersistedSlice = 'settings' | 'draft';

/** Without its settings the diary stays shut, so they are stored twice. */
const KEYS = {settings: ['settings', 'settings-copy'], draft: ['draft']};

export interface SaveListener {
  onSaved(slice: PersistedSlice): void;
  onFailed(slice: PersistedSlice, error: unknown): void;
}

export interface Persistence {
  wrap<State>(slice: PersistedSlice, reducer: Reducer<State>): Reducer<State>;
  /** Rejects rather than give defaults, which redux-persist would then save over the data. Gives what to tell of the draft. */
  load(): Promise<Notice['text'][]>;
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
      await storage.setMany(
        Object.fromEntries(KEYS[slice].map(key => [key, value])),
      );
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
        const draft = storedDraft(value ?? null)?.draft;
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
        return [];
      }
      const [draft, ...copies] = await readValues(storage, [
        ...KEYS.draft,
        ...KEYS.settings,
      ]);
      loaded.settings = storedSettings(copies);
      // Copies that differ are both written again, as soon as redux-persist starts.
      inStorage = {
        settings: copies[0] === copies[1] ? textOf(copies[0]) : null,
        draft: textOf(draft),
      };
      const left = storedDraft(draft);
      loaded.draft = left?.draft;
      isDraftSetAside = draft instanceof Unreadable;
      if (left || draft === null) {
        return left?.lost.map(part => `editor.lost.${part}` as const) ?? [];
      }
      return [
        isDraftSetAside ? 'editor.draftUnreadable' : 'editor.draftDamaged',
      ];
    },

    peekLanguage: () =>
      readValues(storage, KEYS.settings).then(
        copies => (persistor ? null : storedLanguage(copies)),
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

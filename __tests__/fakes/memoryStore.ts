// async-storage in memory: one setMany is one transaction, and any write can fail or be the last.
// Writes that overlap land in reverse order, as they can on Android.
const MOST_KEYS = 500;
const LARGEST_VALUE = 1024 * 1024;
const TICKS_IN_FLIGHT = 10;
const never = () => new Promise(() => {});

export const FAULTS = [
  'fails',
  'fails from then on',
  'fails though written',
  'stops before it',
  'stops after it',
];

export function createMemoryStore(initial = {}) {
  let run = 0;
  let planned = null;

  const store = {
    values: new Map(Object.entries(initial)),
    writes: 0,
    keysRead: [],
    /** How often all keys were listed. */
    listings: 0,
    isFull: false,
    /** Any call that names one of these keys rejects, until that key is written. */
    unreadable: new Set(),
    /** Called with the keys of each read; it may throw, or return a promise to hold the read. */
    onRead: null,
    /** The same for each write, before it lands. */
    onWrite: null,
    faultWasHit: false,

    /** Makes the nth write from now, counted from 0, go wrong in one of the FAULTS' ways. */
    breakWrite(nth, fault) {
      planned = {at: store.writes + nth, fault};
      store.faultWasHit = false;
    },
    /** No call of an earlier connection lands or returns any more. */
    kill() {
      run++;
    },
    mend() {
      Object.assign(store, {isFull: false, onRead: null, onWrite: null});
      store.unreadable.clear();
      planned = null;
    },
    reset(values = {}) {
      store.kill();
      store.mend();
      Object.assign(store, {
        values: new Map(Object.entries(values)),
        writes: 0,
        keysRead: [],
        listings: 0,
      });
    },
    snapshot: () => Object.fromEntries(store.values),

    connect() {
      const own = run;
      const inFlight = [];

      async function letLaterWritesPass(entries) {
        inFlight.push(entries);
        for (
          let tick = 0;
          tick < TICKS_IN_FLIGHT || inFlight.at(-1) !== entries;
          tick++
        ) {
          await null;
        }
        inFlight.pop();
      }

      async function read(keys, answer) {
        if (keys.length > MOST_KEYS) {
          throw new Error('too many SQL variables');
        }
        await store.onRead?.(keys);
        if (keys.some(key => store.unreadable.has(key))) {
          throw new Error('Failed to read large IndexedDB value');
        }
        store.keysRead.push(...keys);
        return own === run ? answer() : never();
      }

      async function write(entries) {
        await store.onWrite?.(entries.map(([key]) => key));
        await letLaterWritesPass(entries);
        if (own !== run) {
          return never();
        }
        if (
          entries.length > MOST_KEYS ||
          entries.some(([, value]) => value?.length > LARGEST_VALUE)
        ) {
          throw new Error('too big for SQLite');
        }
        const fault = planned?.at === store.writes++ ? planned.fault : null;
        store.faultWasHit ||= fault !== null;
        store.isFull ||= fault === 'fails from then on';
        if (store.isFull || fault === 'fails') {
          throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        }
        if (fault !== 'stops before it') {
          for (const [key, value] of entries) {
            store.unreadable.delete(key);
            value === null
              ? store.values.delete(key)
              : store.values.set(key, value);
          }
        }
        if (fault === 'fails though written') {
          throw new Error('disk I/O error');
        }
        if (fault) {
          store.kill();
          return never();
        }
      }

      const valueOf = key => store.values.get(key) ?? null;
      return {
        getItem: key => read([key], () => valueOf(key)),
        getMany: keys =>
          read(keys, () =>
            Object.fromEntries(keys.map(key => [key, valueOf(key)])),
          ),
        getAllKeys: () =>
          read([], () => {
            store.listings++;
            return [...store.values.keys()];
          }),
        setItem: (key, value) => write([[key, value]]),
        setMany: entries => write(Object.entries(entries)),
        removeMany: keys => write(keys.map(key => [key, null])),
      };
    },
  };
  return store;
}

/** The store behind the app in screen tests. */
export const phoneStore = createMemoryStore();

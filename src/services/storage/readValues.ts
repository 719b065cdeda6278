import {inBatches} from '../../rules/lists';
import type {KeyValueStore} from '../../types/device';
import {KEYS_PER_CALL} from './batches';
import {ROOT_KEY, SWEEP_KEY} from './keys';

/** A key that the store refused to read while others read. It may read next time. */
export class Unreadable {
  constructor(readonly reason: unknown) {}
}

/** Null for a key that isn't there. */
export type StoredValue = string | null | Unreadable;

export const textOf = (value: StoredValue): string | null =>
  value instanceof Unreadable ? null : value;

export function throwIfUnreadable(
  value: StoredValue,
): asserts value is string | null {
  if (value instanceof Unreadable) {
    throw value.reason;
  }
}

async function readEach(
  storage: KeyValueStore,
  keys: string[],
): Promise<StoredValue[]> {
  // Where neither of the smallest keys reads, the store has failed and no record is to blame.
  await storage.getItem(SWEEP_KEY).catch(() => storage.getItem(ROOT_KEY));
  return Promise.all(
    keys.map(key => storage.getItem(key).catch(error => new Unreadable(error))),
  );
}

/** The values in the order of their keys. One key that can't be read fails a whole call, so that call is then made key by key. */
export async function readValues(
  storage: KeyValueStore,
  keys: string[],
): Promise<StoredValue[]> {
  const values: StoredValue[] = [];
  for (const batch of inBatches(keys, KEYS_PER_CALL)) {
    values.push(
      ...(await storage.getMany(batch).then(
        found => batch.map(key => found[key] ?? null),
        () => readEach(storage, batch),
      )),
    );
  }
  return values;
}

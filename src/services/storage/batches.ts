import type {KeyValueStore} from '../../types/device';

/** SQLite binds one variable per key, so a call takes at most 500. */
export const KEYS_PER_CALL = 500;
/** Leaves room in one call for an index page per note. */
export const NOTES_PER_CALL = 200;

export function inBatches<Item>(items: Item[], size: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, batch) =>
    items.slice(batch * size, (batch + 1) * size),
  );
}

/** The values in the order of their keys. */
export async function readValues(
  storage: KeyValueStore,
  keys: string[],
): Promise<(string | null)[]> {
  const values: (string | null)[] = [];
  for (const batch of inBatches(keys, KEYS_PER_CALL)) {
    const found = await storage.getMany(batch);
    values.push(...batch.map(key => found[key] ?? null));
  }
  return values;
}

import {isRecord, parseJson} from '../../rules/json';
import type {KeyValueStore} from '../../types/device';
import {KEYS_PER_CALL, inBatches} from './batches';
import {ROOT_KEY, SWEEP_KEY, catalogueKey, generationOf} from './keys';

const STORAGE_FORMAT = 1;

export class NewerDiaryError extends Error {}

export const rootValue = (generation: number): string =>
  JSON.stringify({format: STORAGE_FORMAT, generation});

const generationsIn = (keys: string[]): number[] =>
  [...new Set(keys.map(generationOf))]
    .filter(generation => generation !== null)
    .sort((a, b) => a - b);

/** The generation that the root names. Null where it is missing or damaged. */
export async function namedGeneration(
  storage: KeyValueStore,
): Promise<number | null> {
  const root = parseJson(await storage.getItem(ROOT_KEY));
  if (!isRecord(root) || typeof root.format !== 'number') {
    return null;
  }
  if (root.format > STORAGE_FORMAT) {
    throw new NewerDiaryError();
  }
  return Number.isInteger(root.generation) ? (root.generation as number) : null;
}

/** The named generation if it has keys. Null for a diary that has never been written. */
export async function liveGeneration(
  storage: KeyValueStore,
): Promise<number | null> {
  const named = await namedGeneration(storage);
  const keys = await storage.getAllKeys();
  const present = generationsIn(keys);
  if (named !== null && present.includes(named)) {
    return named;
  }
  // A catalogue is written last, so it marks a whole generation.
  const whole = present.filter(each => keys.includes(catalogueKey(each)));
  return whole.pop() ?? present[0] ?? null;
}

export async function unusedGeneration(
  storage: KeyValueStore,
): Promise<number> {
  return Math.max(0, ...generationsIn(await storage.getAllKeys())) + 1;
}

/** Removes what a Replace left behind: the old diary, or its own unfinished work. */
export async function sweep(
  storage: KeyValueStore,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  if ((await storage.getItem(SWEEP_KEY)) === null) {
    return;
  }
  const live = await liveGeneration(storage);
  const dead = (await storage.getAllKeys()).filter(
    key => (generationOf(key) ?? live) !== live,
  );
  const batches = inBatches(dead, KEYS_PER_CALL);
  for (const [done, batch] of batches.entries()) {
    await storage.removeMany(batch);
    onProgress?.((done + 1) / batches.length);
  }
  await storage.removeMany([SWEEP_KEY]);
}

import {isRecord, parseJson} from '../../rules/json';
import {inBatches} from '../../rules/lists';
import type {KeyValueStore} from '../../types/device';
import {KnownError} from '../knownError';
import {KEYS_PER_CALL} from './batches';
import {ROOT_KEY, SWEEP_KEY, catalogueKey, generationOf} from './keys';
import {Unreadable, readValues, textOf, throwIfUnreadable} from './readValues';
import type {StoredValue} from './readValues';

const STORAGE_FORMAT = 1;

export const rootValue = (generation: number): string =>
  JSON.stringify({format: STORAGE_FORMAT, generation});

const generationsIn = (keys: string[]): number[] =>
  [...new Set(keys.map(generationOf))]
    .filter(generation => generation !== null)
    .sort((a, b) => a - b);

export interface Root {
  /** The generation that the root names. Null where it is missing, damaged or unreadable. */
  named: number | null;
  isSweepDue: boolean;
  value: StoredValue;
}

export async function readRoot(storage: KeyValueStore): Promise<Root> {
  const [value, sweepMark] = await readValues(storage, [ROOT_KEY, SWEEP_KEY]);
  const root = parseJson(textOf(value));
  const {format, generation} = isRecord(root)
    ? root
    : ({} as Record<string, unknown>);
  if (typeof format === 'number' && format > STORAGE_FORMAT) {
    throw new KnownError('newerDiary');
  }
  return {
    named:
      typeof format === 'number' && Number.isInteger(generation)
        ? Number(generation)
        : null,
    isSweepDue: sweepMark !== null,
    value,
  };
}

/** A diary that has never been written has the first. */
export function liveGeneration(
  {named, isSweepDue, value}: Root,
  keys: string[],
): number {
  const present = generationsIn(keys);
  // A catalogue is written last, so it marks a whole generation.
  const newestWhole = present
    .filter(each => keys.includes(catalogueKey(each)))
    .pop();
  if (named !== null && present.includes(named)) {
    // A damaged root can name the diary that a Replace has yet to clear away.
    return isSweepDue ? Math.max(named, newestWhole ?? named) : named;
  }
  // An unreadable root may be a later format's, so this is no empty diary.
  if (present.length === 0) {
    throwIfUnreadable(value);
  }
  return newestWhole ?? present[0] ?? 1;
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
  const root = await readRoot(storage);
  if (!root.isSweepDue || root.value instanceof Unreadable) {
    return;
  }
  const keys = await storage.getAllKeys();
  const live = liveGeneration(root, keys);
  const dead = keys.filter(key => (generationOf(key) ?? live) !== live);
  const batches = inBatches(dead, KEYS_PER_CALL);
  for (const [done, batch] of batches.entries()) {
    await storage.removeMany(batch);
    onProgress?.((done + 1) / batches.length);
  }
  await storage.removeMany([SWEEP_KEY]);
}

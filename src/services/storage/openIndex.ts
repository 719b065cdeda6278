import type {KeyValueStore} from '../../types/device';
import {liveGeneration, namedGeneration} from './generations';
import {decodeCatalogue} from './indexFormat';
import {catalogueKey} from './keys';
import {createLiveIndex} from './liveIndex';
import type {LiveIndex} from './liveIndex';
import {relistLostNotes} from './lostNotes';

/** Null where the generation has no catalogue with a line in it. */
async function storedIndex(
  storage: KeyValueStore,
  generation: number | null,
): Promise<LiveIndex | null> {
  if (generation === null) {
    return null;
  }
  const catalogue = decodeCatalogue(
    await storage.getItem(catalogueKey(generation)),
  );
  return catalogue?.length
    ? createLiveIndex(storage, generation, catalogue)
    : null;
}

async function indexOfNotes(
  storage: KeyValueStore,
  generation: number | null,
): Promise<LiveIndex> {
  const index = createLiveIndex(storage, generation ?? 1, []);
  if (generation !== null) {
    await relistLostNotes(storage, index);
  }
  return index;
}

/** Lists the keys only where the root leads to no notes. */
export async function openIndex(storage: KeyValueStore): Promise<LiveIndex> {
  const named = await storedIndex(storage, await namedGeneration(storage));
  if (named) {
    return named;
  }
  const generation = await liveGeneration(storage);
  return (
    (await storedIndex(storage, generation)) ??
    indexOfNotes(storage, generation)
  );
}

export const rebuildIndex = async (
  storage: KeyValueStore,
): Promise<LiveIndex> => indexOfNotes(storage, await liveGeneration(storage));

import type {KeyValueStore} from '../../types/device';
import {liveGeneration, readRoot} from './generations';
import {decodeCatalogue} from './indexFormat';
import {catalogueKey} from './keys';
import {createLiveIndex} from './liveIndex';
import type {LiveIndex} from './liveIndex';
import {mendIndex} from './mendIndex';
import {requireReadable} from './noteStatus';
import {readValues, textOf} from './readValues';

/** Null where the generation has no catalogue with a line in it. */
async function storedIndex(
  storage: KeyValueStore,
  generation: number | null,
): Promise<LiveIndex | null> {
  if (generation === null) {
    return null;
  }
  const [value] = await readValues(storage, [catalogueKey(generation)]);
  const catalogue = decodeCatalogue(textOf(value));
  return catalogue?.length
    ? createLiveIndex(storage, generation, catalogue)
    : null;
}

async function indexOfNotes(
  storage: KeyValueStore,
  generation: number | null,
  keys: string[],
): Promise<LiveIndex> {
  const index = createLiveIndex(storage, generation ?? 1, []);
  const setAsideIds = await mendIndex(index, keys);
  // Where no note reads, the read has failed: it must not show as an empty diary.
  if (index.catalogue.length === 0) {
    (await index.readNotes(setAsideIds)).forEach(requireReadable);
  }
  return index;
}

/** Lists the keys only where the root leads to no notes, or a Replace has left keys behind. */
export async function openIndex(storage: KeyValueStore): Promise<LiveIndex> {
  const root = await readRoot(storage);
  const named = !root.isSweepDue && (await storedIndex(storage, root.named));
  if (named) {
    return named;
  }
  const keys = await storage.getAllKeys();
  const generation = liveGeneration(root, keys);
  return (
    (await storedIndex(storage, generation)) ??
    indexOfNotes(storage, generation, keys)
  );
}

export async function rebuildIndex(storage: KeyValueStore): Promise<LiveIndex> {
  const keys = await storage.getAllKeys();
  return indexOfNotes(
    storage,
    liveGeneration(await readRoot(storage), keys),
    keys,
  );
}

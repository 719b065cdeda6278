import type {KeyValueStore} from '../../types/device';
import type {OnLeftOut, PageSummary} from '../../types/diary';
import {liveGeneration, readRoot} from './generations';
import {decodeCatalogue} from './indexFormat';
import {catalogueKey} from './keys';
import {createLiveIndex} from './liveIndex';
import type {LiveIndex} from './liveIndex';
import {mendIndex} from './mendIndex';
import {requireReadable} from './noteStatus';
import {readValues, textOf} from './readValues';

/** Null where it is missing, damaged or unreadable. */
async function storedCatalogue(
  storage: KeyValueStore,
  generation: number,
): Promise<PageSummary[] | null> {
  const [value] = await readValues(storage, [catalogueKey(generation)]);
  return decodeCatalogue(textOf(value));
}

export async function rebuildIndex(
  storage: KeyValueStore,
  onLeftOut: OnLeftOut,
): Promise<LiveIndex> {
  const keys = await storage.getAllKeys();
  const generation = liveGeneration(await readRoot(storage), keys);
  const index = createLiveIndex(storage, generation, []);
  const {setAsideIds} = await mendIndex(index, keys);
  if (index.catalogue.length === 0 && setAsideIds.length > 0) {
    // Where no note reads, the read has failed: it must not show as an empty diary.
    (await index.readNotes(setAsideIds)).forEach(requireReadable);
    // An empty index is rebuilt at every launch, but she is told only when it became empty.
    if ((await storedCatalogue(storage, generation))?.length === 0) {
      return index;
    }
    await index.mend(new Map());
  }
  onLeftOut(setAsideIds.length);
  return index;
}

/** Lists the keys only where the root leads to no notes, or a Replace has left keys behind. */
export async function openIndex(
  storage: KeyValueStore,
  onLeftOut: OnLeftOut,
): Promise<LiveIndex> {
  const root = await readRoot(storage);
  async function stored(generation: number): Promise<LiveIndex | null> {
    const catalogue = await storedCatalogue(storage, generation);
    return catalogue?.length
      ? createLiveIndex(storage, generation, catalogue)
      : null;
  }
  return (
    (!root.isSweepDue && root.named !== null && (await stored(root.named))) ||
    (await stored(liveGeneration(root, await storage.getAllKeys()))) ||
    rebuildIndex(storage, onLeftOut)
  );
}

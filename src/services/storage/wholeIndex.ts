import {
  catalogueWith,
  entryOf,
  placeEntries,
} from '../../rules/calendar/dayIndex';
import {storedNote} from '../../rules/note/noteCheck';
import type {KeyValueStore} from '../../types/device';
import type {IndexEntry} from '../../types/diary';
import {NOTES_PER_CALL, inBatches, readValues} from './batches';
import {liveGeneration} from './generations';
import {catalogueKey, noteKey, notePrefix} from './keys';
import {headValues, pageValues} from './liveIndex';

const PAGES_PER_CALL = 50;

/** Indexes a generation from nothing. Its last write makes that generation live. */
export async function writeWholeIndex(
  storage: KeyValueStore,
  generation: number,
  entries: IndexEntry[],
): Promise<void> {
  const pages = placeEntries([], new Map(), entries);
  for (const batch of inBatches([...pages], PAGES_PER_CALL)) {
    await storage.setMany(pageValues(generation, batch));
  }
  await storage.setMany(headValues(generation, catalogueWith([], pages)));
}

export async function rebuildIndex(storage: KeyValueStore): Promise<void> {
  const generation = (await liveGeneration(storage)) ?? 1;
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(notePrefix(generation)),
  );
  const entries: IndexEntry[] = [];
  for (const batch of inBatches(keys, NOTES_PER_CALL)) {
    (await readValues(storage, batch)).map(storedNote).forEach((note, i) => {
      if (note && noteKey(generation, note.id) === batch[i]) {
        entries.push(entryOf(note));
      }
    });
  }
  // Blanked first, so that a rebuild cut short starts again at the next launch.
  await storage.setItem(catalogueKey(generation), '');
  await writeWholeIndex(storage, generation, entries);
}

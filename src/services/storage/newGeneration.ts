import {
  catalogueWith,
  entryOf,
  placeEntries,
} from '../../rules/calendar/dayIndex';
import {inBatches} from '../../rules/lists';
import type {KeyValueStore} from '../../types/device';
import type {OnProgress} from '../../types/diary';
import type {Note} from '../../types/note';
import {NOTES_PER_CALL} from './batches';
import {confirmed} from './confirmedWrite';
import {rootValue, unusedGeneration} from './generations';
import {headValues, writePages} from './indexWrites';
import {ROOT_KEY} from './keys';
import {noteValues} from './noteChanges';

/** Its last write makes the generation live. */
export async function writeGeneration(
  storage: KeyValueStore,
  notes: Note[],
  onProgress: OnProgress,
): Promise<void> {
  const generation = await unusedGeneration(storage);
  const batches = inBatches(notes, NOTES_PER_CALL);
  for (const [done, batch] of batches.entries()) {
    await storage.setMany(noteValues(generation, batch));
    onProgress((done + 1) / batches.length);
  }
  const pages = placeEntries([], new Map(), notes.map(entryOf));
  await writePages(storage, generation, pages);
  await confirmed(
    storage.setMany(headValues(generation, catalogueWith([], pages))),
    async () => (await storage.getItem(ROOT_KEY)) === rootValue(generation),
  );
}
